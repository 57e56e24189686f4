import range from 'lodash/range';
import { createChangeQuestion } from '../../courses/timeAndMoney/exchangeCoins';
import {
  COIN_VALUES,
  SNACK_WORD_IDS,
  TOY_WORD_IDS,
  createCoinChoice,
  createPriceClip,
  createPriceLabel,
  createProduct,
  createProductPair,
  createPurse,
  getCoinIllustration,
} from '../../courses/timeAndMoney/money';
import { createPaymentQuestion } from '../../courses/timeAndMoney/payCoins';
import { MONEY_SKILLS } from '../../courses/timeAndMoney/skills';
import {
  addDistractors,
  createCardQuestion,
  createFallbackPrompt,
  definePrompt,
  getCyclicItem,
} from '../cardQuestions';
import {
  drawCell,
  drawImage,
  drawLatin,
  drawRow,
  drawSingle,
  drawStimulus,
  placeGrid,
} from '../drawings';
import { createNumberAnswer } from '../mathematics/numberChoices';

const PRODUCT_IDS = [...SNACK_WORD_IDS, ...TOY_WORD_IDS];

function createPriceChoice(amount) {
  return {
    id: amount,
    drawing: drawLatin(`$${amount}`),
    label: createPriceLabel(amount),
    audio: createPriceClip(amount),
  };
}

// prettier-ignore
const COIN_RIDDLES = [
  { prompt: definePrompt('哪一個的面值最大？', 'Which coin is worth the most?', '邊個銀仔最多錢呀？'), coinSets: [[10, 5, 2], [5, 2, 1]] },
  { prompt: definePrompt('哪一個的面值最小？', 'Which coin is worth the least?', '邊個銀仔最少錢呀？'), coinSets: [[1, 2, 10], [2, 5, 10]] },
  { prompt: definePrompt('哪一個有花邊？', 'Which coin has a wavy edge?', '邊個銀仔有花邊呀？'), coinSets: [[2, 1, 5, 10]] },
  { prompt: definePrompt('哪一個有兩種顏色？', 'Which coin has a gold middle?', '邊個銀仔中間金色，外面有個銀色圈呀？'), coinSets: [[10, 1, 2, 5]] },
];

function createQuestionsOnCoin(coin, coinIndex, random) {
  const coins = addDistractors(coin, COIN_VALUES, random);
  return [
    createCardQuestion({
      ...definePrompt(
        '聽一聽，是哪一個硬幣？',
        'Listen. Which coin is it?',
        '聽清楚，係邊個銀仔呀？',
      ),
      key: `hear-${coin}`,
      targetAudio: createPriceClip(coin),
      fallbackPrompt: createFallbackPrompt(createPriceLabel(coin)),
      choices: addDistractors(coin, COIN_VALUES, random, 4).map(
        createCoinChoice,
      ),
    }),
    createCardQuestion({
      ...definePrompt(
        '這個硬幣是多少錢？',
        'How much is this coin worth?',
        '呢個銀仔係幾多錢呀？',
      ),
      key: `value-${coin}`,
      stimulus: drawSingle(drawImage(getCoinIllustration(coin))),
      choices: coins.map(createPriceChoice),
    }),
    ...[
      ['sweet', 'rubber'],
      ['biscuit', 'pencil'],
      ['pineapple_bun', 'balloon'],
      ['ice_cream', 'toy_car'],
    ][coinIndex].map(wordId =>
      createCardQuestion({
        ...definePrompt(
          '用哪一個硬幣剛剛好？',
          'Which coin pays for it exactly?',
          '用邊個銀仔啱啱好呢？呢樣嘢賣',
        ),
        key: `buy-${wordId}`,
        targetAudio: createPriceClip(coin),
        stimulus: drawRow([
          drawImage(wordId),
          drawCell(drawLatin(`$${coin}`), 'yellow'),
        ]),
        choices: coins.map(createCoinChoice),
      }),
    ),
  ];
}

export function createCoinQuestions(random) {
  return [
    ...COIN_VALUES.flatMap((coin, index) =>
      createQuestionsOnCoin(coin, index, random),
    ),
    ...COIN_RIDDLES.flatMap(({ prompt, coinSets }) =>
      coinSets.map(coins =>
        createCardQuestion({
          ...prompt,
          key: coins.join('-'),
          choices: coins.map(createCoinChoice),
        }),
      ),
    ),
  ].map(question => ({ ...question, learningItem: MONEY_SKILLS.nameCoins }));
}

export function createDollarCountingQuestions(random) {
  const learningItem = MONEY_SKILLS.countDollars;
  return range(1, 11).flatMap(amount => {
    const coins = Array(amount).fill(drawImage(getCoinIllustration(1)));
    return [
      createCardQuestion({
        ...definePrompt(
          '數一數，一共有多少元？',
          'Count the coins. How many dollars?',
          '每個銀仔係一蚊。一共有幾多錢呀？',
          { 蚊: 'man1' },
        ),
        key: `count-${amount}`,
        stimulus: drawStimulus(
          placeGrid(coins, [10, 10, 268, 204], {
            columnCount: Math.min(amount, 4),
            maximumWidth: 64,
          }),
        ),
        answerId: amount,
        choices: createNumberAnswer(amount, 10, random).choices.map(({ id }) =>
          createPriceChoice(id),
        ),
        learningItem,
      }),
      createPaymentQuestion({
        products: [createProduct(SNACK_WORD_IDS[amount - 1], amount)],
        purse: createPurse({ 1: amount + 2 }),
        hasOutlines: amount <= 3,
        learningItem,
      }),
    ];
  });
}

/** Builds a question for each of `amounts` with each of `purses`, which force different combinations. */
export function createPayingQuestions({ amounts, purses }) {
  return amounts.flatMap((amount, amountIndex) =>
    purses.map((countsByCoin, purseIndex) =>
      createPaymentQuestion({
        products: [
          createProduct(
            getCyclicItem(
              PRODUCT_IDS,
              amountIndex + purseIndex * amounts.length,
            ),
            amount,
          ),
        ],
        purse: createPurse(countsByCoin),
        learningItem: MONEY_SKILLS.payToTen,
      }),
    ),
  );
}

export function createChangeQuestions() {
  const singles = range(1, 10).flatMap(price => [
    createChangeQuestion({
      products: [createProduct(SNACK_WORD_IDS[price], price)],
      hasTenFrame: true,
    }),
    createChangeQuestion({
      products: [createProduct(TOY_WORD_IDS[price], price)],
    }),
  ]);
  const pairs = [
    [4, 1],
    [6, 2],
    [7, 5],
    [9, 4],
  ].map(([cost, firstPrice], index) =>
    createChangeQuestion({
      products: createProductPair(
        [SNACK_WORD_IDS[index], SNACK_WORD_IDS[index + 4]],
        cost,
        firstPrice,
      ),
      hasTenFrame: true,
    }),
  );
  return [...singles, ...pairs];
}
