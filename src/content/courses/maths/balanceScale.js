import range from 'lodash/range';
import sum from 'lodash/sum';
import { shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  createNumberChoice,
  createWordChoice,
  defineSkill,
  formatQuantity,
} from '../../questionParts';

// prettier-ignore
const SKILLS = {
  compare: defineSkill({
    id: 'compare-weights',
    name: { zhHant: '比較輕重', en: 'Telling heavy from light' },
    homeTip: { zhHant: '讓孩子兩手各拿一樣東西，説説哪樣比較重。', en: 'Put something in each of your child’s hands and ask which is heavier.' },
  }),
  balance: defineSkill({
    id: 'balance-equal-amounts',
    name: { zhHant: '令兩邊一樣重', en: 'Making two sides balance' },
    homeTip: { zhHant: '在衣架兩端各掛一個袋，逐塊加入積木，直至平衡。', en: 'Hang a bag on each end of a coat hanger and add blocks until it is level.' },
  }),
  combine: defineSkill({
    id: 'combine-two-numbers',
    name: { zhHant: '把兩個數合起來', en: 'Putting two numbers together' },
    homeTip: { zhHant: '説一個數，請孩子用兩隻手的手指，以不同方法湊出來。', en: 'Say a number and find different ways to show it on two hands.' },
  }),
};

/** `[heavier, lighter]` by stage. In stage 3, the lighter thing is about as large or larger. */
// prettier-ignore
const PAIRS_BY_STAGE = [
  [['watermelon', 'strawberry'], ['pineapple', 'cherry'], ['durian', 'lychee'], ['coconut', 'blueberry'], ['papaya', 'mushroom'], ['cake', 'sweet'], ['sweetcorn', 'fish_ball'], ['mango', 'biscuit']],
  [['watermelon', 'lemon'], ['pineapple', 'egg'], ['papaya', 'cherry'], ['apple', 'blueberry'], ['durian', 'tomato'], ['coconut', 'strawberry'], ['broccoli', 'sweet'], ['dragon_fruit', 'lychee']],
  [['apple', 'balloon'], ['potato', 'leaf'], ['milk', 'paper_bag'], ['orange', 'paper_plane'], ['stone', 'flower'], ['mango', 'plastic_bag'], ['pear', 'envelope'], ['coconut', 'kite']],
];

/** Goods by weight in oranges, so that larger fruit always weighs more. */
// prettier-ignore
const GOODS_IDS_BY_WEIGHT = {
  1: ['apple', 'pear'], 2: ['mango', 'sweetcorn'], 3: ['dragon_fruit', 'broccoli'], 4: ['papaya', 'grapes'],
  5: ['coconut', 'fish'], 6: ['pineapple', 'crab'], 7: ['pineapple', 'cake'], 8: ['durian', 'cake'],
  9: ['durian', 'watermelon'], 10: ['watermelon', 'durian'],
};

export const PAN_LABELS = {
  left: { zhHant: '天平的左邊', en: 'Left pan' },
  right: { zhHant: '天平的右邊', en: 'Right pan' },
};

const BALANCED_AUDIO = createCantoneseClip('兩邊一樣重喇！', { 重: 'cung5' });

function createComparisonQuestions({ stage, random }) {
  return PAIRS_BY_STAGE[stage - 1].map(([heavierId, lighterId], index) => {
    const isHeavierAsked = stage === 1 || (stage === 3 && index % 2 === 0);
    const answerId = isHeavierAsked ? heavierId : lighterId;
    const word = isHeavierAsked ? '重' : '輕';
    const readings = isHeavierAsked ? { 重: 'cung5' } : { 輕: 'heng1' };
    return {
      key: `${heavierId}-${lighterId}`,
      interaction: 'compareWeights',
      prompt: {
        zhHant: `放上天平，哪一樣比較${word}？`,
        en: `Weigh them. Which is ${isHeavierAsked ? 'heavier' : 'lighter'}?`,
      },
      promptAudio: createCantoneseClip(
        `將兩樣嘢放上天平，睇吓邊樣${word}啲？`,
        { ...readings, 上: 'soeng5' },
      ),
      successAudio: [
        createWordChoice(answerId).audio,
        createCantoneseClip(
          isHeavierAsked ? '重啲，所以沉咗落去！' : '輕啲，所以升咗上去！',
          readings,
        ),
      ],
      choices: shuffleItems(
        [
          {
            ...createWordChoice(heavierId),
            weight: 6,
            scale: stage === 3 ? 0.85 : 1,
          },
          {
            ...createWordChoice(lighterId),
            weight: 1,
            scale: stage === 3 ? 1 : 0.7,
          },
        ],
        random,
      ),
      answer: { rule: 'equals', value: answerId },
      learningItem: SKILLS.compare,
    };
  });
}

const createOranges = count =>
  range(count).map(id => ({ ...createWordChoice('orange'), id, weight: 1 }));

function createGoods(weights, variantIndex, hasTag) {
  return weights.map((weight, index) => ({
    ...createWordChoice(
      GOODS_IDS_BY_WEIGHT[weight][(variantIndex + index) % 2],
    ),
    weight,
    hasTag,
  }));
}

/** A task is `[goodsWeights, startCount]`; `startCount` oranges begin on the right pan. */
// prettier-ignore
const ORANGE_TASKS = {
  K1: [
    [[[1], 0], [[1], 0], [[2], 0], [[2], 0], [[3], 0], [[3], 0], [[1, 1], 0], [[2], 1]],
    [[[4], 0], [[4], 0], [[1, 3], 0], [[1, 1, 1], 0], [[1, 2], 0], [[2, 2], 0], [[3, 1], 0], [[2, 1], 0]],
    [[[1], 3], [[2], 4], [[3], 1], [[4], 2], [[3], 5], [[2], 3], [[4], 1], [[4], 5]],
  ],
  K2: [
    [[[5], 0], [[6], 0], [[7], 0], [[8], 0], [[9], 0], [[10], 0], [[4], 0], [[5], 0]],
    [[[6], 3], [[7], 4], [[8], 5], [[9], 6], [[10], 7], [[5], 8], [[7], 10], [[6], 9]],
    [[[3, 2], 0], [[4, 2], 0], [[5, 2], 0], [[4, 3], 0], [[5, 3], 0], [[6, 3], 0], [[5, 4], 0], [[6, 4], 0]],
  ],
};

function createOrangeQuestions({ classLevel, stage }) {
  const hasTag = classLevel === 'K2';
  return ORANGE_TASKS[classLevel][stage - 1].map(
    ([weights, startCount], index) => {
      const goods = createGoods(weights, index, hasTag);
      const total = sum(weights);
      return {
        key: [...goods.map(({ id }) => id), total, startCount].join('-'),
        prompt: startCount
          ? {
              zhHant: '加或減橙，令兩邊一樣重。',
              en: 'Add or take away oranges to balance it.',
            }
          : {
              zhHant: '放上橙，令兩邊一樣重。',
              en: 'How many oranges will balance it?',
            },
        promptAudio: createCantoneseClip(
          startCount
            ? '加啲橙，或者攞走啲橙，等兩邊一樣重，再撳綠色掣。'
            : '逐個橙放上去，等兩邊一樣重，再撳綠色掣。',
          { 橙: 'caang2', 重: 'cung5' },
        ),
        successAudio: [
          createCantoneseClip(`${formatQuantity(total)}個橙！`, {
            橙: 'caang2',
          }),
          BALANCED_AUDIO,
        ],
        scene: { goods, startCount, oranges: createOranges(hasTag ? 10 : 6) },
        answer: { rule: 'sum', value: total },
        learningItem: SKILLS.balance,
      };
    },
  );
}

/** A task is `[goodsWeights, offeredWeights]`. No offered weight balances the goods alone. */
// prettier-ignore
const WEIGHT_TASKS_BY_STAGE = [
  [[[3], [1, 2, 4, 5]], [[4], [1, 2, 3, 5]], [[4], [2, 2, 5, 6]], [[5], [1, 2, 3, 4]], [[5], [2, 3, 4, 6]], [[5], [1, 3, 4, 7]], [[6], [1, 2, 4, 5]], [[6], [3, 3, 4, 5]], [[7], [2, 3, 4, 5]], [[7], [1, 3, 5, 6]]],
  [[[7], [2, 4, 5, 8]], [[8], [2, 3, 5, 6]], [[8], [4, 4, 5, 7]], [[8], [1, 4, 6, 7]], [[9], [3, 4, 5, 6]], [[9], [2, 5, 7, 8]], [[10], [3, 4, 6, 7]], [[10], [2, 5, 7, 8]], [[10], [5, 5, 6, 8]], [[10], [1, 4, 7, 9]]],
  [[[3, 2], [1, 4, 6, 7]], [[3, 3], [2, 4, 5, 7]], [[5, 1], [2, 3, 4, 8]], [[4, 3], [1, 2, 5, 6]], [[6, 2], [3, 4, 5, 7]], [[4, 4], [1, 2, 6, 7]], [[5, 4], [2, 3, 6, 7]], [[7, 2], [1, 4, 5, 6]], [[6, 4], [2, 3, 7, 8]], [[5, 5], [3, 4, 6, 9]]],
];

function createWeightQuestions({ stage }) {
  return WEIGHT_TASKS_BY_STAGE[stage - 1].map(
    ([weights, offeredWeights], index) => {
      const total = sum(weights);
      const spokenWeights = weights.map(
        weight => createNumberChoice(weight).label.zhHant,
      );
      return {
        key: `${weights.join('.')}-${offeredWeights.join('.')}`,
        prompt: {
          zhHant: '選砝碼，令兩邊一樣重。',
          en: 'Which weights together will balance it?',
        },
        promptAudio: createCantoneseClip(
          `呢邊係${spokenWeights.join('加')}。揀兩個砝碼，加埋要一樣重。`,
          { 重: 'cung5' },
        ),
        successAudio: BALANCED_AUDIO,
        scene: {
          goods: createGoods(weights, index, true),
          startCount: 0,
          oranges: [],
        },
        choices: offeredWeights.map((weight, weightIndex) => ({
          ...createNumberChoice(weight),
          id: `weight-${weightIndex}`,
          weight,
        })),
        answer: { rule: 'sum', value: total },
        learningItem: SKILLS.combine,
      };
    },
  );
}

const QUESTION_CREATORS = {
  N: createComparisonQuestions,
  K1: createOrangeQuestions,
  K2: createOrangeQuestions,
  K3: createWeightQuestions,
};

export const BALANCE_SCALE_GAME = defineGame({
  id: 'balance-scale',
  subject: 'maths',
  title: { zhHant: '街市天平', en: 'Market Scales' },
  illustration: 'tile_balance_scale',
  backdrop: 'backdrop_wet_market',
  interaction: 'balanceScale',
  createQuestions: options => QUESTION_CREATORS[options.classLevel](options),
});
