import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { ROUTES } from '../config/routeNames';
import {
  HANDWRITING_GAME,
  findHandwritingCharacter,
} from '../content/characters';
import { FLASHCARD_GAME } from '../content/flashcards';
import { standardizeChinese } from '../content/schoolWords/characterVariants';
import {
  PRACTICE_ROUND_LENGTH,
  PRACTICE_SUBJECTS,
  getPracticeItemId,
  getPracticeQuestionId,
} from '../content/schoolWords/practiceItems';

export const MAXIMUM_SCHOOL_WORD_COUNT = 60;

/** Returns the distinct characters of the Chinese `entries`, in the Bureau's code points. */
export function listCharacters(entries) {
  return uniq(
    entries
      .filter(({ subject }) => subject === 'chinese')
      .flatMap(({ text }) => Array.from(standardizeChinese(text))),
  );
}

/**
 * Divides `characters` into `open`, `locked` and `unverified`.
 * `isOpen(contentId)` tells whether the child may open a content item.
 */
export function classifyCharacters(characters, isOpen) {
  const [verified, unverified] = partition(
    uniq(characters),
    findHandwritingCharacter,
  );
  const [open, locked] = partition(verified, char =>
    isOpen(findHandwritingCharacter(char).contentId),
  );
  return { open, locked, unverified };
}

/**
 * Divides the result of parseWordList into `open` and `locked`, each
 * `{ entries, characters }`, and the `unknownEntries` that the vocabulary lacks.
 * The verified characters of an unknown word can still be written.
 */
export function classifyEntries(entries, isOpen) {
  const [knownEntries, unknownEntries] = partition(entries, 'word');
  const [openEntries, lockedEntries] = partition(
    knownEntries,
    ({ word, subject }) => isOpen(getPracticeItemId(word.id, subject)),
  );
  const characters = classifyCharacters(listCharacters(entries), isOpen);
  return {
    open: { entries: openEntries, characters: characters.open },
    locked: { entries: lockedEntries, characters: characters.locked },
    unknownEntries,
  };
}

/** Divides `items` into the fewest rounds, of nearly equal length. */
function divideIntoRounds(items) {
  const roundCount = Math.ceil(items.length / PRACTICE_ROUND_LENGTH);
  return chunk(items, Math.ceil(items.length / roundCount));
}

/** Returns one activity for each of `paramsList`, numbered if there are several. */
function createActivities(name, { source, paramsList, ...fields }) {
  const { title, titleAudio, illustration } = source;
  return paramsList.map((params, index) => {
    const suffix = paramsList.length > 1 ? ` ${index + 1}` : '';
    return {
      id: `school-words.${name}.${index + 1}`,
      title: { zhHant: title.zhHant + suffix, en: title.en + suffix },
      titleAudio,
      illustration,
      isWriting: false,
      params,
      ...fields,
    };
  });
}

function createDeck(entries) {
  const wordIds = uniq(entries.map(({ word }) => word.id));
  const hasChinese = entries.some(({ subject }) => subject === 'chinese');
  return createActivities('flashcards', {
    source: FLASHCARD_GAME,
    subject: hasChinese ? 'chinese' : 'english',
    routeName: ROUTES.flashcards,
    paramsList: wordIds.length > 0 ? [{ wordIds }] : [],
  });
}

function createPracticeRounds(entries, subject) {
  const allQuestionIds = entries
    .filter(entry => entry.subject === subject)
    .map(({ word }) => getPracticeQuestionId(word.id, subject));
  return createActivities(`${subject}-practice`, {
    source: PRACTICE_SUBJECTS[subject],
    subject,
    routeName: ROUTES.gamePlayer,
    paramsList: divideIntoRounds(allQuestionIds).map(questionIds => ({
      questionIds,
    })),
  });
}

function createHandwritingSets(allCharacters) {
  return createActivities('handwriting', {
    source: HANDWRITING_GAME,
    subject: 'chinese',
    isWriting: true,
    routeName: ROUTES.handwritingPad,
    paramsList: divideIntoRounds(allCharacters).map(characters => ({
      characters,
    })),
  });
}

/**
 * Returns the deck, the practice rounds and the handwriting sets of known
 * `entries` and verified `characters`, each
 * `{ id, title, titleAudio, illustration, subject, isWriting, routeName, params }`.
 */
export function listActivities({ entries, characters }) {
  return [
    ...createDeck(entries),
    ...createPracticeRounds(entries, 'chinese'),
    ...createPracticeRounds(entries, 'english'),
    ...createHandwritingSets(characters),
  ];
}
