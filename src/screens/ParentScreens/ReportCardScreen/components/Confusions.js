import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { selectConfusions } from '../../../../state/selectors/reportSelectors';
import { ExpandableList } from './ExpandableList';
import { HomeTip } from './HomeTip';

const INITIAL_CONFUSION_COUNT = 3;

export function Confusions() {
  const { t } = useTranslation();
  const confusions = useSelector(selectConfusions);
  if (confusions.length === 0) {
    return null;
  }
  return (
    <ParentCard
      title={t('report.confusions.title')}
      caption={t('report.confusions.caption')}
    >
      <ExpandableList
        testID="confusions"
        items={confusions}
        initialCount={INITIAL_CONFUSION_COUNT}
        renderItem={confusion => (
          <HomeTip
            key={`${confusion.expected} ${confusion.chosen}`}
            difficulty={t('report.confusions.summary', confusion)}
            tip={t(`report.confusions.tips.${confusion.itemType}`, confusion)}
          />
        )}
      />
    </ParentCard>
  );
}
