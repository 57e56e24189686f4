import { createWordChoice } from '../../questionParts';
import { definePrompt, splitIds } from '../cardQuestions';
import { createOrderQuestion } from '../orderQuestions';

const WORD_IDS = splitIds(
  'ball teddy_bear apple fish tree cake elephant star drum penguin',
);
const SCALE_SETS = [
  [0.4, 0.68, 1],
  [0.32, 0.52, 0.75, 1],
];
const SMALLEST_FIRST = definePrompt(
  '由最小排到最大。',
  'Put them in order, smallest first.',
  '由最細排到最大吖。',
);
const LARGEST_FIRST = definePrompt(
  '由最大排到最小。',
  'Put them in order, biggest first.',
  '由最大排到最細吖。',
);

export function createSizeOrderQuestions() {
  return WORD_IDS.flatMap((wordId, wordIndex) =>
    SCALE_SETS.map((scales, setIndex) => {
      const choices = scales.map((scale, index) => ({
        ...createWordChoice(wordId),
        id: `${wordId}_${index + 1}`,
        scale,
      }));
      return createOrderQuestion(
        (wordIndex + setIndex) % 2 === 0
          ? { ...SMALLEST_FIRST, choices }
          : { ...LARGEST_FIRST, choices: choices.reverse() },
      );
    }),
  );
}
