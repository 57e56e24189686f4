import { describeSkill } from '../../../../domain/revisionEntries';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { HomeTip } from './HomeTip';

export function WeakSkill({ weakItem }) {
  const { getText } = useLocalizedText();
  const skill = describeSkill(weakItem);
  return (
    skill && (
      <HomeTip difficulty={getText(skill.name)} tip={getText(skill.homeTip)} />
    )
  );
}
