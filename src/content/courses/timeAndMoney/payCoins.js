import sumBy from 'lodash/sumBy';
import { pickInteger, sampleItems, shuffleItems } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  SNACK_WORD_IDS,
  TOY_WORD_IDS,
  createPriceClip,
  createPriceLabel,
  createProduct,
  createProductPair,
  createProductsKey,
  createPurse,
  createPurseChoices,
  formatSpokenPrices,
} from './money';
import { MONEY_SKILLS } from './skills';

// prettier-ignore
const BAKERY_WORD_IDS = [
  'pineapple_bun', 'char_siu_bao', 'egg_tart', 'bread', 'cake', 'biscuit', 'sandwich', 'sesame_ball',
];

function createPaymentPrompt(products) {
  if (products.length > 1) {
    return {
      prompt: {
        zhHant: '兩件一起買，要付多少錢？',
        en: 'Buy both. How much do you pay?',
      },
      promptAudio: createCantoneseClip(`${formatSpokenPrices(products)}。`),
      targetAudio: createCantoneseClip('兩樣一齊買，要俾幾多錢呀？'),
    };
  }
  const [{ price }] = products;
  const { zhHant, en } = createPriceLabel(price);
  return {
    prompt: { zhHant: `請付${zhHant}。`, en: `Please pay ${en}.` },
    promptAudio: createCantoneseClip('買呢樣嘢，唔該你俾'),
    targetAudio: createPriceClip(price),
  };
}

/**
 * Builds a question in which one or two `products` (see createProduct) are paid
 * for exactly from `purse`, a list of at most 12 coins. Every combination with
 * the right sum is accepted. `hasOutlines` marks a spot for each $1 coin.
 */
export function createPaymentQuestion({
  products,
  purse,
  hasOutlines = false,
  learningItem,
}) {
  const amount = sumBy(products, 'price');
  return {
    key: createProductsKey(products),
    interaction: 'payCoins',
    backdrop: 'backdrop_corner_shop',
    ...createPaymentPrompt(products),
    choices: createPurseChoices(purse),
    hasFixedChoiceOrder: true,
    scene: { products, purse, outlineCount: hasOutlines ? amount : 0 },
    answer: { rule: 'sum', value: amount },
    successAudio: [createPriceClip(amount), createCantoneseClip('多謝幫襯！')],
    celebrationMs: 1900,
    learningItem,
  };
}

/** Each bun costs one coin, so the child matches coins to buns without counting. */
function createOneCoinEachQuestions({ stage }) {
  return BAKERY_WORD_IDS.map((wordId, index) => {
    const productCount = stage === 1 ? 1 : stage - (index % 3 === 2 ? 1 : 0);
    const products = Array(productCount).fill({
      ...createProduct(wordId, 1),
      isPricedInCoins: true,
    });
    return {
      ...createPaymentQuestion({
        products,
        purse: createPurse({ 1: stage + 1 }),
        hasOutlines: true,
        learningItem: MONEY_SKILLS.oneCoinEach,
      }),
      prompt: { zhHant: '買一件，付一個硬幣。', en: 'Pay one coin for each.' },
      promptAudio: createCantoneseClip('買一件，就俾一個銀仔。我哋買'),
      targetAudio: products[0].clips[0],
    };
  });
}

/*
 * A stage has one question for each of `amounts`, taking `purses` in rotation.
 * With `isPair`, the amount is split between two products.
 */
// prettier-ignore
const STAGES_BY_CLASS = {
  K1: [
    { amounts: [1, 2, 3, 2, 3, 1, 2, 3, 2], purses: [{ 1: 4 }], hasOutlines: true },
    { amounts: [2, 3, 1, 3, 2, 3, 1, 2, 3], purses: [{ 1: 5 }] },
    { amounts: [2, 3, 3, 2, 3, 3, 2, 3], purses: [{ 1: 5 }], isPair: true },
  ],
  K2: [
    { amounts: [2, 3, 4, 5, 3, 4, 5, 2, 4, 5], purses: [{ 1: 5, 2: 3 }] },
    { amounts: [5, 6, 7, 8, 9, 10, 6, 7, 8, 9], purses: [{ 1: 5, 2: 4, 5: 2 }] },
    { amounts: [4, 6, 7, 8, 9, 10, 6, 7, 8, 9], purses: [{ 1: 1, 2: 4, 5: 1 }], isPair: true },
  ],
  K3: [
    { amounts: [10, 11, 12, 13, 14, 15, 11, 12, 13, 14], purses: [{ 1: 4, 2: 4, 5: 2, 10: 1 }] },
    { amounts: [16, 17, 18, 19, 20, 13, 18, 16, 17, 19], purses: [{ 1: 2, 2: 4, 5: 2, 10: 1 }, { 2: 5, 5: 3, 10: 1 }] },
    { amounts: [11, 12, 13, 14, 15, 16, 17, 18, 19, 20], purses: [{ 2: 5, 5: 3, 10: 1 }, { 1: 1, 2: 3, 5: 2, 10: 1 }], isPair: true },
  ],
};

const SKILLS_BY_CLASS = {
  K1: MONEY_SKILLS.countDollars,
  K2: MONEY_SKILLS.payToTen,
  K3: MONEY_SKILLS.payToTwenty,
};

function createPricedQuestions({ classLevel, stage, random }) {
  const { amounts, purses, isPair, hasOutlines } =
    STAGES_BY_CLASS[classLevel][stage - 1];
  const wordIds = shuffleItems(
    classLevel === 'K3' ? TOY_WORD_IDS : SNACK_WORD_IDS,
    random,
  );
  const createPair = (wordId, amount) => {
    const otherWordIds = wordIds.filter(id => id !== wordId);
    return createProductPair(
      [wordId, ...sampleItems(otherWordIds, 1, random)],
      amount,
      pickInteger(Math.max(1, amount - 10), Math.min(10, amount - 1), random),
    );
  };
  return amounts.map((amount, index) =>
    createPaymentQuestion({
      products: isPair
        ? createPair(wordIds[index], amount)
        : [createProduct(wordIds[index], amount)],
      purse: createPurse(purses[index % purses.length]),
      hasOutlines,
      learningItem: SKILLS_BY_CLASS[classLevel],
    }),
  );
}

export const PAY_COINS_GAME = defineGame({
  id: 'pay-coins',
  subject: 'money',
  title: { zhHant: '士多買嘢', en: 'Corner Shop' },
  illustration: 'tile_pay_coins',
  backdrop: 'backdrop_corner_shop',
  interaction: 'payCoins',
  createQuestions: options =>
    options.classLevel === 'N'
      ? createOneCoinEachQuestions(options)
      : createPricedQuestions(options),
});
