import uniqBy from 'lodash/uniqBy';
import { sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import { formatQuantity } from '../../questionParts';
import { drawDistinctQuestions } from '../drawDistinctQuestions';
import { OUTINGS_BY_CLASS, createItemChoice } from './outings';

const QUESTION_COUNT_BY_CLASS = { N: 8, K1: 10, K2: 12, K3: 10 };

/** By stage, `[suitable, unsuitable]` item counts. */
// prettier-ignore
const ITEM_COUNTS_BY_CLASS = {
  N: [[1, 1], [1, 2], [2, 1]],
  K1: [[1, 2], [2, 1], [2, 2]],
  K2: [[2, 1], [2, 2], [3, 1]],
  K3: [[1, 3], [2, 2], [3, 1]],
};

/** Returns `count` suitable items that Dino can have on together: never two hats. */
function sampleSuitableChoices({ suitableIds }, count, random) {
  const choices = shuffleItems(suitableIds, random).map(createItemChoice);
  return uniqBy(choices, ({ id, slot }) => slot ?? id).slice(0, count);
}

function createOutingQuestion(
  outing,
  [suitableCount, unsuitableCount],
  random,
) {
  const suitableChoices = sampleSuitableChoices(outing, suitableCount, random);
  const choices = [
    ...suitableChoices,
    ...sampleItems(outing.unsuitableIds, unsuitableCount, random).map(
      createItemChoice,
    ),
  ];
  return {
    key: [outing.id, ...choices.map(({ id }) => id).sort()].join('.'),
    prompt: { zhHant: outing.zhHant, en: outing.en },
    promptAudio: createCantoneseClip(outing.spoken, outing.readings),
    targetAudio: createCantoneseClip(
      `幫我揀${formatQuantity(suitableCount)}樣吖。`,
      { 樣: 'joeng6' },
    ),
    choices,
    scene: {
      illustration: outing.illustration,
      signalIllustration: outing.signalIllustration,
      rewardIllustration: outing.rewardIllustration ?? 'heart',
      itemCount: suitableCount,
    },
    answer: { rule: 'sameItems', value: suitableChoices.map(({ id }) => id) },
    successAudio: createCantoneseClip(outing.outcome),
    celebrationMs: 2000,
    learningItem: outing.learningItem,
  };
}

export const SELECT_WEATHER_ITEMS_GAME = defineGame({
  id: 'select-weather-items',
  subject: 'general-knowledge',
  title: { zhHant: '出門啦', en: 'Ready to Go' },
  illustration: 'tile_select_weather_items',
  backdrop: 'backdrop_hallway',
  interaction: 'selectWeatherItems',
  createQuestions: ({ classLevel, stage, random }) => {
    const outings = OUTINGS_BY_CLASS[classLevel];
    return drawDistinctQuestions(QUESTION_COUNT_BY_CLASS[classLevel], index =>
      createOutingQuestion(
        outings[index % outings.length],
        ITEM_COUNTS_BY_CLASS[classLevel][stage - 1],
        random,
      ),
    );
  },
});
