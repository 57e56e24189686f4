import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { AppText } from '../../../../components/shared/AppText';
import { PALETTE } from '../../../../config/theme';
import { getContentItems } from '../../../../content/catalog';
import { CHAPTERS } from '../../../../content/chapters';
import {
  getCompletionPercentage,
  summarizeChapter,
} from '../../../../domain/completion';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { selectResults } from '../../../../state/selectors/progressSelectors';
import { ProgressRow } from './ProgressRow';

const APPEARANCE_BY_CHAPTER = {
  1: { illustration: 'blocks', color: PALETTE.yellow700 },
  2: { illustration: 'tram', color: PALETTE.pink700 },
  3: { illustration: 'ship', color: PALETTE.blue700 },
};

export function ChapterProgress({ classLevel }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const results = useSelector(selectResults);

  return (
    <ParentCard title={t('report.progress.title')}>
      {Object.values(CHAPTERS).map(({ number, title }) => {
        const summary = summarizeChapter({
          items: getContentItems(),
          results,
          chapter: number,
          classLevel,
        });
        const percentage = getCompletionPercentage(summary);
        return (
          <ProgressRow
            key={number}
            testID={`chapter-progress-${number}`}
            {...APPEARANCE_BY_CHAPTER[number]}
            title={getText(title)}
            caption={t('report.progress.summary', summary)}
            percentage={percentage}
          >
            <AppText isBold>{`${percentage}%`}</AppText>
          </ProgressRow>
        );
      })}
    </ParentCard>
  );
}
