import { sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  createNumberChoices,
  defineSkill,
  formatQuantity,
} from '../../questionParts';
import { getWord } from '../../vocabulary';

const DIM_SUM_IDS = [
  'har_gow',
  'siu_mai',
  'char_siu_bao',
  'egg_tart',
  'spring_roll',
  'sesame_ball',
  'pineapple_bun',
  'fish_ball',
];
const TRAY_CAPACITY = 12;
const LARGEST_NUMBER = 20;
const MAXIMUM_BY_CLASS = { N: 3, K1: 5, K2: 10, K3: 20 };

const COUNTING_SKILL = defineSkill({
  id: 'count-objects',
  name: { zhHant: '逐一點數', en: 'Counting things one by one' },
  homeTip: {
    zhHant: '吃水果時請孩子邊指邊數，再問「一共有多少？」',
    en: 'At snack time, touch and count each piece, then ask “How many altogether?”',
  },
});

const COUNTING_ON_SKILL = defineSkill({
  id: 'count-on',
  name: { zhHant: '由某個數接着數', en: 'Counting on from a number' },
  homeTip: {
    zhHant: '把十塊積木放進盒子，再逐塊加入，由「十」接着數。',
    en: 'Put ten blocks in a box, then add more one by one, counting on from ten.',
  },
});

/*
 * A task is `[total, steamerCount]`: the answer, and how many of them are in a
 * closed, labelled steamer. `mode` is 'count' (how many?), 'mixed' (how many
 * of one kind?) or 'serve' (pick out this many).
 */
const createTasks = totals => totals.map(total => [total, 0]);
// prettier-ignore
const STAGES_BY_CLASS = {
  N: [
    { mode: 'count', tasks: createTasks([1, 2, 1, 2, 2, 1, 2, 1]) },
    { mode: 'count', tasks: createTasks([3, 1, 3, 3, 1, 3, 3, 2]) },
    { mode: 'serve', tasks: createTasks([1, 2, 3, 1, 2, 3, 2, 3]) },
  ],
  K1: [
    { mode: 'count', tasks: createTasks([2, 3, 4, 5, 3, 4, 5, 1, 4]) },
    { mode: 'mixed', tasks: createTasks([2, 3, 4, 5, 3, 4, 5, 1, 3]) },
    { mode: 'serve', tasks: createTasks([2, 3, 4, 5, 3, 4, 5, 4, 5]) },
  ],
  K2: [
    { mode: 'count', tasks: createTasks([5, 6, 7, 8, 9, 10, 6, 7, 8, 9]) },
    { mode: 'mixed', tasks: createTasks([4, 5, 6, 7, 8, 9, 5, 6, 7, 8]) },
    { mode: 'serve', tasks: createTasks([5, 6, 7, 8, 9, 10, 6, 7, 8, 9]) },
  ],
  K3: [
    { mode: 'count', tasks: [[11, 10], [12, 10], [13, 10], [14, 10], [15, 10], [16, 10], [17, 10], [18, 10], [19, 10], [20, 10]] },
    { mode: 'count', tasks: [[11, 7], [12, 9], [13, 8], [14, 9], [15, 12], [16, 11], [17, 13], [18, 12], [19, 15], [20, 14]] },
    { mode: 'serve', tasks: [[11, 8], [12, 10], [13, 9], [14, 11], [15, 10], [16, 12], [17, 14], [18, 13], [17, 10], [18, 15]] },
  ],
};

function createPieces({ word, total, steamerCount, mode, random }) {
  const count = total - steamerCount;
  const pieces = Array(count).fill(word.id);
  if (mode === 'count') {
    return pieces;
  }
  const extraCount = Math.min(
    3,
    count + 1,
    TRAY_CAPACITY - count,
    LARGEST_NUMBER - total,
  );
  if (mode === 'serve') {
    return [...pieces, ...Array(extraCount).fill(word.id)];
  }
  const otherIds = DIM_SUM_IDS.filter(id => id !== word.id);
  return shuffleItems(
    [...pieces, ...sampleItems(otherIds, extraCount, random)],
    random,
  );
}

function createPrompt({ word, total, steamerCount, mode }) {
  const { chinese, english, spoken, spokenJyutping, measureWord } = word;
  const createClip = text =>
    createCantoneseClip(text, { [spoken]: spokenJyutping });
  const quantity = `${formatQuantity(total)}${measureWord}`;
  const steamerSpeech = `蒸籠入面有${formatQuantity(steamerCount)}${measureWord}${spoken}`;
  const englishQuantity = `${total} ${english}${total === 1 ? '' : 's'}`;
  const successAudio = createClip(`${quantity}${spoken}！`);

  if (mode === 'serve') {
    return {
      prompt: {
        zhHant: `客人${steamerCount ? '一共' : ''}要${quantity}${chinese}。`,
        en: `Serve ${englishQuantity}${steamerCount ? ' altogether' : ''}.`,
      },
      promptAudio: createClip(
        steamerCount
          ? `${steamerSpeech}，客人一共要${quantity}。幫手攞夠佢，再撳綠色掣。`
          : `客人要${quantity}${spoken}。攞夠咗就撳綠色掣啦。`,
      ),
      successAudio,
    };
  }
  return {
    prompt: {
      zhHant: `${steamerCount ? '一共' : ''}有多少${measureWord}${chinese}？`,
      en: `How many ${english}s${steamerCount ? ' altogether' : ''}?`,
    },
    promptAudio: createClip(
      steamerCount
        ? `${steamerSpeech}，跟住數落去，一共有幾多${measureWord}呀？`
        : `${mode === 'mixed' ? `淨係數${spoken}` : '數吓'}，有幾多${measureWord}${spoken}呀？`,
    ),
    successAudio,
  };
}

function createQuestions({ classLevel, stage, choiceCount, random }) {
  const { mode, tasks } = STAGES_BY_CLASS[classLevel][stage - 1];
  return tasks.map(([total, steamerCount], index) => {
    const word = getWord(DIM_SUM_IDS[index % DIM_SUM_IDS.length]);
    const maximum = MAXIMUM_BY_CLASS[classLevel];
    return {
      key: `${word.id}-${total}`,
      ...createPrompt({ word, total, steamerCount, mode }),
      scene: {
        mode,
        steamerCount,
        isScattered: classLevel === 'K2',
        targetWordId: word.id,
        pieceWordIds: createPieces({
          word,
          total,
          steamerCount,
          mode,
          random,
        }),
      },
      choices:
        mode === 'serve'
          ? []
          : createNumberChoices({ value: total, maximum, choiceCount, random }),
      answer: { rule: 'equals', value: total },
      learningItem: steamerCount ? COUNTING_ON_SKILL : COUNTING_SKILL,
    };
  });
}

export const COUNT_OBJECTS_GAME = defineGame({
  id: 'count-objects',
  subject: 'maths',
  title: { zhHant: '點心車', en: 'Dim Sum Trolley' },
  illustration: 'tile_count_objects',
  backdrop: 'backdrop_teahouse',
  interaction: 'countObjects',
  createQuestions,
});
