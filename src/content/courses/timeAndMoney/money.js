import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { createCantoneseClip } from '../../clips';
import { formatQuantity } from '../../questionParts';
import { getWord } from '../../vocabulary';

/* Amounts are whole Hong Kong dollars, from 1 to 20. A coin is its value. */

export const COIN_VALUES = [1, 2, 5, 10];
const MAXIMUM_AMOUNT = 20;

/** Returns the price as it is said: 兩蚊, 十二蚊. */
export function formatSpokenPrice(amount) {
  return `${formatQuantity(amount)}蚊`;
}

/** Returns the price as it is written: 2元. */
export function createPriceLabel(amount) {
  return { zhHant: `${amount}元`, en: `$${amount}` };
}

export function createPriceClip(amount) {
  return createCantoneseClip(formatSpokenPrice(amount), { 蚊: 'man1' });
}

/** The running total that is spoken as each coin is paid, by amount. */
export const TOTAL_CLIPS = Object.fromEntries(
  range(1, MAXIMUM_AMOUNT + 1).map(amount => [amount, createPriceClip(amount)]),
);

export function getCoinIllustration(coin) {
  return coin === 1 ? 'coin_1_dollar' : `coin_${coin}_dollars`;
}

/** Returns a choice that shows the coin and says its value. Its id is the value. */
export function createCoinChoice(coin) {
  return {
    id: coin,
    illustration: getCoinIllustration(coin),
    label: createPriceLabel(coin),
    audio: createPriceClip(coin),
  };
}

/** Returns one choice for each denomination in `purse`, smallest first. */
export function createPurseChoices(purse) {
  return sortBy(uniq(purse)).map(createCoinChoice);
}

/** Expands `{ 1: 2, 5: 1 }` to the purse `[1, 1, 5]`. */
export function createPurse(countsByCoin) {
  return COIN_VALUES.flatMap(coin => Array(countsByCoin[coin] ?? 0).fill(coin));
}

/** Returns a product on sale: the word's picture and name, with its `price`. */
export function createProduct(wordId, price) {
  const { illustration, label, spokenAudio } = getWord(wordId);
  return {
    wordId,
    illustration,
    label,
    price,
    clips: [spokenAudio, createPriceClip(price)],
  };
}

/** Splits `amount` into two prices of at least a dollar, for the words `wordIds`. */
export function createProductPair(wordIds, amount, firstPrice) {
  return [
    createProduct(wordIds[0], firstPrice),
    createProduct(wordIds[1], amount - firstPrice),
  ];
}

export function createProductsKey(products) {
  return products.map(({ wordId, price }) => `${wordId}-${price}`).join('.');
}

/** Returns the spoken prices of two products as one sentence part: 一樣三蚊，一樣兩蚊. */
export function formatSpokenPrices(products) {
  return products
    .map(({ price }) => `一樣${formatSpokenPrice(price)}`)
    .join('，');
}

// prettier-ignore
export const SNACK_WORD_IDS = [
  'pineapple_bun', 'egg_tart', 'biscuit', 'sweet', 'juice', 'milk', 'ice_cream', 'fish_ball', 'egg_waffle', 'sandwich',
];

// prettier-ignore
export const TOY_WORD_IDS = [
  'ball', 'balloon', 'kite', 'toy_car', 'spinning_top', 'crayon', 'rubber_duck', 'skipping_rope', 'pencil_case', 'robot',
];
