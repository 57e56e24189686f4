import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';
import { pickInteger, pickItem } from '../../../utils/random';
import { createCantoneseClip } from '../../clips';
import { defineGame } from '../../defineGame';
import {
  COIN_VALUES,
  SNACK_WORD_IDS,
  createPriceClip,
  createPriceLabel,
  createProduct,
  createProductPair,
  createProductsKey,
  createPurse,
  createPurseChoices,
  formatSpokenPrice,
  formatSpokenPrices,
  getCoinIllustration,
} from './money';
import { MONEY_SKILLS } from './skills';

const TENDERED_COIN = 10;
const CHANGE_PURSE = createPurse({ 1: 5, 2: 4, 5: 1 });

/** `display` is what the machine's screen shows, and `prizeIllustrations` what drops out. */
function createMachineQuestion({
  purse,
  display,
  prizeIllustrations = ['prize_capsule'],
  ...fields
}) {
  return {
    interaction: 'exchangeCoins',
    backdrop: 'backdrop_arcade',
    choices: createPurseChoices(purse),
    scene: { purse, display, prizeIllustrations },
    celebrationMs: 2000,
    ...fields,
  };
}

/** Returns a purse with `count` of each of `coins`. */
const repeatCoins = (coins, count) =>
  coins.flatMap(coin => Array(count).fill(coin));

/** Returns `create(coin, otherCoin)` for each ordered pair of different denominations. */
const mapCoinPairs = create =>
  COIN_VALUES.flatMap(coin =>
    without(COIN_VALUES, coin).map(otherCoin => create(coin, otherCoin)),
  );

function createMatchingQuestions({ stage }) {
  return mapCoinPairs((coin, otherCoin) => {
    const secondCoin = coin < otherCoin ? otherCoin : coin;
    const coins = [[coin], [coin, secondCoin], [coin, otherCoin, coin]][
      stage - 1
    ];
    return createMachineQuestion({
      key: `${coins.join('-')}.beside-${otherCoin}`,
      purse: repeatCoins([coin, otherCoin], stage),
      display: { coins },
      prompt: {
        zhHant: '投入一樣的硬幣。',
        en: 'Put in the same coins.',
      },
      promptAudio: createCantoneseClip('入一模一樣嘅銀仔，再拉手掣。'),
      answer: { rule: 'sameItems', value: coins },
      learningItem: MONEY_SKILLS.matchCoins,
    });
  });
}

// prettier-ignore
const COIN_RIDDLES = [
  { coin: 2, zhHant: '哪個硬幣有花邊？', en: 'Which coin has a wavy edge?', spoken: '邊個銀仔有花邊呀？' },
  { coin: 10, zhHant: '哪個硬幣有兩種顏色？', en: 'Which coin has a gold middle?', spoken: '邊個銀仔中間金色，外面有個銀色圈呀？' },
  { coin: 5, zhHant: '哪個硬幣最厚？', en: 'Which coin is the thickest?', spoken: '邊個銀仔又圓又厚，寫住個五字呀？' },
  { coin: 1, zhHant: '哪個硬幣的面值最小？', en: 'Which coin is worth the least?', spoken: '邊個銀仔最少錢呀？' },
];

/** Stage 1 shows the value, stage 2 only says it, and stage 3 describes the coin. */
function createNamingPrompt(coin, stage) {
  const label = createPriceLabel(coin);
  const namedPrompt = {
    zhHant: `投入一個${label.zhHant}硬幣。`,
    en: `Put in one ${label.en} coin.`,
  };
  const promptAudio = createCantoneseClip(
    `入一個${formatSpokenPrice(coin)}銀仔，再拉手掣。`,
  );
  if (stage === 1) {
    return { prompt: namedPrompt, promptAudio, display: { label } };
  }
  if (stage === 2) {
    return {
      prompt: {
        zhHant: '聽一聽，要投入哪個硬幣？',
        en: 'Listen. Which coin goes in?',
      },
      fallbackPrompt: namedPrompt,
      promptAudio,
      display: {},
    };
  }
  const { zhHant, en, spoken } = COIN_RIDDLES.find(
    riddle => riddle.coin === coin,
  );
  return {
    prompt: { zhHant, en },
    promptAudio: createCantoneseClip(spoken),
    display: {},
  };
}

function createNamingQuestions({ stage }) {
  return mapCoinPairs((coin, absentCoin) =>
    createMachineQuestion({
      key: `${coin}.without-${absentCoin}`,
      purse: without(COIN_VALUES, absentCoin),
      ...createNamingPrompt(coin, stage),
      answer: { rule: 'sameItems', value: [coin] },
      successAudio: createPriceClip(coin),
      learningItem: MONEY_SKILLS.nameCoins,
    }),
  );
}

/* Each entry is the machine's coins, and the purse of other coins to swap for them. */
// prettier-ignore
const SWAPS_BY_STAGE = [
  [[[2], { 1: 4 }], [[2, 2], { 1: 6 }], [[5], { 1: 7 }], [[2, 2, 2], { 1: 8 }], [[5, 2], { 1: 9 }], [[10], { 1: 12 }], [[1, 1], { 2: 3 }], [[1, 1, 1, 1], { 2: 4 }]],
  [[[5], { 1: 3, 2: 3 }], [[5], { 1: 1, 2: 4 }], [[10], { 5: 3 }], [[10], { 2: 7 }], [[5, 1], { 2: 5 }], [[2, 2, 1], { 5: 2, 10: 1 }], [[5, 5], { 2: 2, 10: 2 }], [[2, 2, 2], { 1: 3, 5: 2 }]],
  [[[10], { 1: 1, 2: 3, 5: 1 }], [[10], { 1: 6, 5: 1 }], [[10], { 1: 3, 2: 4 }], [[10], { 1: 3, 2: 2, 5: 1 }], [[5, 5], { 1: 4, 2: 4 }], [[5, 1, 1, 1], { 2: 5 }], [[2, 2, 2, 2], { 1: 4, 5: 2 }], [[2, 2, 2, 2, 2], { 1: 5, 5: 2 }]],
];

function createSwapQuestions({ stage }) {
  return SWAPS_BY_STAGE[stage - 1].map(([coins, countsByCoin]) => {
    const purse = createPurse(countsByCoin);
    return createMachineQuestion({
      key: `${coins.join('-')}.from-${purse.join('-')}`,
      purse,
      hasFixedChoiceOrder: true,
      display: { coins },
      prizeIllustrations: coins.map(getCoinIllustration),
      prompt: {
        zhHant: '投入一樣多的錢來交換。',
        en: 'Swap for these. Put in the same amount.',
      },
      promptAudio: createCantoneseClip('想換部機啲銀仔，就要入一樣咁多錢。'),
      targetAudio: stage === 1 ? createPriceClip(sum(coins)) : undefined,
      answer: { rule: 'sum', value: sum(coins) },
      successAudio: [
        createCantoneseClip('兩邊都係'),
        createPriceClip(sum(coins)),
      ],
      learningItem: MONEY_SKILLS.swapCoins,
    });
  });
}

/**
 * Builds a question in which the child gives the change from $10 for one or two
 * `products` (see createProduct) that cost $9 or less in all. `hasTenFrame`
 * shows ten dots with the price crossed out.
 */
export function createChangeQuestion({ products, hasTenFrame = false }) {
  const cost = sumBy(products, 'price');
  const change = TENDERED_COIN - cost;
  return createMachineQuestion({
    key: createProductsKey(products),
    purse: CHANGE_PURSE,
    hasFixedChoiceOrder: true,
    display: {
      coins: [TENDERED_COIN],
      products,
      spentCount: hasTenFrame ? cost : 0,
    },
    prizeIllustrations: products.map(({ illustration }) => illustration),
    prompt: {
      zhHant: '付了10元，要找回多少錢？',
      en: 'The customer paid $10. Put in the change.',
    },
    promptAudio: createCantoneseClip(
      products.length > 1
        ? `${formatSpokenPrices(products)}。`
        : `呢樣嘢賣${formatSpokenPrice(cost)}。`,
    ),
    targetAudio: createCantoneseClip('客人俾咗十蚊，要找返幾多錢呀？'),
    answer: { rule: 'sum', value: change },
    successAudio: [createCantoneseClip('找返'), createPriceClip(change)],
    learningItem: MONEY_SKILLS.giveChange,
  });
}

const COSTS_BY_STAGE = [
  [9, 8, 7, 6, 5, 9, 8, 7, 6, 5],
  [1, 2, 3, 4, 5, 6, 7, 8, 3, 4],
  [3, 4, 5, 6, 7, 8, 9, 6, 7, 8],
];

function createChangeQuestions({ stage, random }) {
  return COSTS_BY_STAGE[stage - 1].map((cost, index) => {
    const wordId = SNACK_WORD_IDS[index];
    const products =
      stage === 3
        ? createProductPair(
            [wordId, pickItem(without(SNACK_WORD_IDS, wordId), random)],
            cost,
            pickInteger(1, cost - 1, random),
          )
        : [createProduct(wordId, cost)];
    return createChangeQuestion({ products, hasTenFrame: stage === 1 });
  });
}

const QUESTION_CREATORS = {
  N: createMatchingQuestions,
  K1: createNamingQuestions,
  K2: createSwapQuestions,
  K3: createChangeQuestions,
};

export const EXCHANGE_COINS_GAME = defineGame({
  id: 'exchange-coins',
  subject: 'money',
  title: { zhHant: '錢箱找換', en: 'Coin Machine' },
  illustration: 'tile_exchange_coins',
  backdrop: 'backdrop_arcade',
  interaction: 'exchangeCoins',
  createQuestions: options => QUESTION_CREATORS[options.classLevel](options),
});
