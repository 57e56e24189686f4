import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Caption } from '../../../../components/parent/Caption';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { LADDER_LEVEL_COUNT } from '../../../../config/constants';
import { FONT_SIZES, PALETTE } from '../../../../config/theme';
import { PRACTICE_SUBJECTS } from '../../../../content/practice';
import { summarizeLadder } from '../../../../domain/completion';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { selectLadders } from '../../../../state/selectors/progressSelectors';
import { ProgressRow } from './ProgressRow';

function LadderRow({ subject, ladder }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { status, level, percentage, firstTryPercentage } =
    summarizeLadder(ladder);
  return (
    <ProgressRow
      testID={`ladder-progress-${subject.id}`}
      illustration={subject.illustration}
      title={getText(subject.title)}
      caption={t(`report.ladders.${status}`, {
        level,
        levelCount: LADDER_LEVEL_COUNT,
      })}
      percentage={percentage}
      color={PALETTE.green700}
    >
      {firstTryPercentage !== null && (
        <>
          <AppText isBold>{`${firstTryPercentage}%`}</AppText>
          <Caption size={FONT_SIZES.chart}>
            {t('report.ladders.firstTry')}
          </Caption>
        </>
      )}
    </ProgressRow>
  );
}

export function LadderProgress() {
  const { t } = useTranslation();
  const ladders = useSelector(selectLadders);
  return (
    <ParentCard testID="ladder-progress" title={t('report.ladders.title')}>
      {PRACTICE_SUBJECTS.map(subject => (
        <LadderRow
          key={subject.id}
          subject={subject}
          ladder={ladders[subject.id]}
        />
      ))}
      <Caption>{t('report.ladders.explanation')}</Caption>
    </ParentCard>
  );
}
