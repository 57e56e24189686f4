import { sampleItems } from '../../utils/random';
import { createCantoneseClip } from '../clips';
import {
  createText,
  createWordChoices,
  createWordItem,
} from '../questionParts';
import { getWord } from '../vocabulary';

export const CHOICE_COUNT = 3;

/** Returns the `prompt` and `promptAudio` fields of a question. */
export function definePrompt(zhHant, en, spoken, readings) {
  return {
    prompt: { zhHant, en },
    promptAudio: createCantoneseClip(spoken, readings),
  };
}

/** Splits a list of ids that is written as one space-separated string. */
export function splitIds(text) {
  return text.trim().split(/\s+/);
}

/** Returns the element at `index`, wrapping round the end of `items`. */
export function getCyclicItem(items, index) {
  return items[index % items.length];
}

/** Returns `answer` followed by other elements of `candidates`, `count` in all. */
export function addDistractors(
  answer,
  candidates,
  random,
  count = CHOICE_COUNT,
) {
  const others = candidates.filter(candidate => candidate !== answer);
  return [answer, ...sampleItems(others, count - 1, random)];
}

/**
 * Builds a single-choice question whose answer is `answerId`, by default the
 * first of `choices`. `hasSpeakers` lets the child hear each choice before
 * answering, and needs a stimulus of at most SHORT_STIMULUS_HEIGHT.
 */
export function createCardQuestion({
  choices,
  answerId = choices[0].id,
  stimulus,
  hasSpeakers,
  ...fields
}) {
  return {
    key: String(answerId),
    scene: { stimulus, hasSpeakers },
    choices,
    answer: { rule: 'equals', value: answerId },
    ...fields,
  };
}

/** Returns the `fallbackPrompt` that names what a missing `targetAudio` would have said. */
export function createFallbackPrompt(label) {
  return createText([`找出「${label.zhHant}」。`, `Find “${label.en}”.`]);
}

const LISTEN_PROMPT = definePrompt(
  '聽一聽，是哪一幅圖？',
  'Listen. Which picture is it?',
  '聽清楚，係邊幅圖呀？',
);

/** Builds one question per word: hear its clip `audioField`, and pick its picture. */
export function createListeningQuestions({
  wordIds,
  audioField = 'spokenAudio',
  getFallbackLabel = word => word.label,
  random,
}) {
  return wordIds.map(getWord).map(word =>
    createCardQuestion({
      ...LISTEN_PROMPT,
      interaction: 'chooseCard',
      targetAudio: word[audioField],
      fallbackPrompt: createFallbackPrompt(getFallbackLabel(word)),
      choices: createWordChoices({
        answerId: word.id,
        candidateIds: wordIds,
        choiceCount: CHOICE_COUNT,
        random,
      }).map(choice => ({ ...choice, audio: getWord(choice.id)[audioField] })),
      learningItem: createWordItem(word.id),
    }),
  );
}
