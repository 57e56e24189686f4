import { useTranslation } from 'react-i18next';
import { getPracticeItemId } from '../../content/schoolWords/practiceItems';
import { findWordByEnglish } from '../../content/schoolWords/wordLookup';
import { classifyCharacters } from '../../domain/schoolWords';
import { useIsContentOpen } from '../../hooks/useSchoolWordActivities';
import { Caption } from './Caption';
import { ParentCard } from './ParentCard';
import { WorksheetPrinter } from './WorksheetPrinter';

const LATIN_LETTER = /[a-z]/i;

/** Any spelling can be printed, but the picture of a locked word is not. */
function createWorksheetWord(text, isOpen) {
  const word = findWordByEnglish(text);
  const hasPicture = word && isOpen(getPracticeItemId(word.id, 'english'));
  return { text, illustration: hasPicture ? word.illustration : undefined };
}

function OmittedCharacters({ reason, characters }) {
  const { t } = useTranslation();
  return (
    characters.length > 0 && (
      <Caption testID={`worksheet-${reason}`}>
        {t(`schoolWords.worksheet.${reason}`, {
          characters: characters.join(' '),
        })}
      </Caption>
    )
  );
}

/**
 * A card that prints worksheets of the Chinese `characters` and the English
 * `words` (spellings). It names each character that it leaves out, and renders
 * nothing if both lists are empty. `caption` replaces the card's own.
 */
export function WorksheetButtons({ characters = [], words = [], caption }) {
  const { t } = useTranslation();
  const isOpen = useIsContentOpen();
  const { open, locked, unverified } = classifyCharacters(characters, isOpen);
  const worksheetWords = words
    .filter(text => LATIN_LETTER.test(text))
    .map(text => createWorksheetWord(text, isOpen));

  if (characters.length === 0 && worksheetWords.length === 0) {
    return null;
  }
  return (
    <ParentCard
      testID="worksheets"
      title={t('schoolWords.worksheet.title')}
      caption={caption ?? t('schoolWords.worksheet.caption')}
    >
      {open.length > 0 && <WorksheetPrinter subject="chinese" items={open} />}
      <OmittedCharacters reason="locked" characters={locked} />
      <OmittedCharacters reason="unverified" characters={unverified} />
      {worksheetWords.length > 0 && (
        <WorksheetPrinter subject="english" items={worksheetWords} />
      )}
    </ParentCard>
  );
}
