import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { WorksheetButtons } from '../../../../components/parent/WorksheetButtons';
import { describeWord } from '../../../../domain/revisionEntries';
import { selectRevisionItemsByType } from '../../../../state/selectors/reportSelectors';

const MAXIMUM_ITEM_COUNT_PER_TYPE = 24;

/** Worksheets of the characters and words that the child misses most often. */
export function RevisionWorksheets() {
  const { t } = useTranslation();
  const itemsByType = useSelector(selectRevisionItemsByType);
  const listItems = type =>
    (itemsByType[type] ?? []).slice(0, MAXIMUM_ITEM_COUNT_PER_TYPE);
  const words = listItems('word').map(describeWord).filter(Boolean);
  const chineseTexts = [
    ...listItems('char').map(({ itemId }) => itemId),
    ...words.filter(({ jyutping }) => jyutping).map(({ text }) => text),
  ];
  return (
    <WorksheetButtons
      characters={Array.from(chineseTexts.join(''))}
      words={uniq(words.filter(({ ipa }) => ipa).map(({ text }) => text))}
      caption={t('schoolWords.worksheet.revisionCaption')}
    />
  );
}
