import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { sampleItems } from '../utils/random';
import { getNumberWord, getWord } from './vocabulary';

/** Returns a picture choice that says the word's everyday Cantonese name. */
export function createWordChoice(wordId) {
  const { illustration, label, spokenAudio } = getWord(wordId);
  return {
    id: wordId,
    illustration,
    label,
    audio: spokenAudio,
  };
}

/** Returns a picture choice that says the word in English. */
export function createEnglishChoice(wordId) {
  return { ...createWordChoice(wordId), audio: getWord(wordId).englishAudio };
}

/** Returns the choice for `answerId` and `choiceCount - 1` others from `candidateIds`. */
export function createWordChoices({
  answerId,
  candidateIds,
  choiceCount,
  random,
}) {
  const distractorIds = candidateIds.filter(id => id !== answerId);
  return [answerId, ...sampleItems(distractorIds, choiceCount - 1, random)].map(
    createWordChoice,
  );
}

/** Returns a choice that shows the numeral with that many dots. Its id is the number. */
export function createNumberChoice(value) {
  const { label, chineseAudio } = getNumberWord(value);
  return {
    id: value,
    quantity: value,
    label,
    audio: chineseAudio,
  };
}

/**
 * Returns choices for a run of `choiceCount` consecutive numbers that contains
 * `value`, placed at random so that the answer is not always the middle one.
 */
export function createNumberChoices({
  value,
  minimum = 1,
  maximum,
  choiceCount,
  random,
}) {
  const center = value + (random() - 0.5) * choiceCount;
  const candidates = range(minimum, maximum + 1);
  return sortBy(candidates, candidate => Math.abs(candidate - center))
    .slice(0, choiceCount)
    .map(createNumberChoice);
}

/** Returns the numeral as it is said before a measure word: 兩 for 2. */
export function formatQuantity(value) {
  return value === 2 ? '兩' : getNumberWord(value).chinese;
}

/** Converts the pair `[zhHant, en]` to content text. */
export function createText([zhHant, en]) {
  return { zhHant, en };
}

/** Returns a learning item for a skill. The report card shows `name` and `homeTip`. */
export function defineSkill({ id, name, homeTip }) {
  return { type: 'skill', id, name, homeTip };
}

export function createWordItem(wordId) {
  return { type: 'word', id: wordId };
}
