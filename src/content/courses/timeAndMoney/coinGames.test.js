import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { isCorrectResponse } from '../../../domain/answers';
import { findMissingCoins } from '../../../domain/coins';
import { getGameItems } from '../../defineGame';
import { EXCHANGE_COINS_GAME } from './exchangeCoins';
import { formatSpokenPrice } from './money';
import { PAY_COINS_GAME } from './payCoins';

const getClassQuestions = (game, classLevel) =>
  getGameItems(game, classLevel).flatMap(item => item.getQuestions());

/** Returns every distinct selection of coins from `purse`. */
function listSelections(purse) {
  return purse.reduce(
    (selections, coin) =>
      uniqBy(
        [...selections, ...selections.map(coins => [...coins, coin].sort())],
        String,
      ),
    [[]],
  );
}

/** Asserts that `question` accepts exactly the selections that `isValid` allows, and has one of each kind. */
function expectAcceptedSelections(question, isValid) {
  const { id, scene } = question;
  const selections = listSelections(scene.purse);
  const valid = selections.filter(isValid);

  expect({
    id,
    accepted: selections.filter(coins => isCorrectResponse(question, coins)),
  }).toEqual({
    id,
    accepted: valid,
  });
  expect({
    id,
    isPayable: valid.length > 0,
    canSpendAll: isValid(scene.purse),
  }).toEqual({
    id,
    isPayable: true,
    canSpendAll: false,
  });
}

test.each([
  [2, '兩蚊'],
  [10, '十蚊'],
  [12, '十二蚊'],
  [20, '二十蚊'],
])('$%d is said %s', (amount, expected) => {
  expect(formatSpokenPrice(amount)).toBe(expected);
});

describe.each([
  ['N', 3, [1]],
  ['K1', 3, [1]],
  ['K2', 10, [1, 2, 5]],
  ['K3', 20, [1, 2, 5, 10]],
])('Corner Shop %s', (classLevel, maximumAmount, denominations) => {
  const questions = getClassQuestions(PAY_COINS_GAME, classLevel);
  const getCost = ({ scene }) => sumBy(scene.products, 'price');

  test('every exact payment is accepted, and no other', () => {
    questions.forEach(question =>
      expectAcceptedSelections(
        question,
        coins => sum(coins) === getCost(question),
      ),
    );
  });

  test(`prices go up to $${maximumAmount}`, () => {
    expect(Math.max(...questions.map(getCost))).toBe(maximumAmount);
  });

  test(`the purse holds coins of ${denominations}`, () => {
    expect(new Set(questions.flatMap(({ scene }) => scene.purse))).toEqual(
      new Set(denominations),
    );
  });
});

describe('Coin Machine', () => {
  const getQuestions = classLevel =>
    getClassQuestions(EXCHANGE_COINS_GAME, classLevel);

  test('N accepts only the coins on the screen', () => {
    getQuestions('N').forEach(question => {
      const shownCoins = String([...question.scene.display.coins].sort());
      expectAcceptedSelections(
        question,
        coins => String([...coins].sort()) === shownCoins,
      );
    });
  });

  test('K1 accepts only the coin that is named or described', () => {
    const coinsByPhrase = {
      一蚊: 1,
      兩蚊: 2,
      五蚊: 5,
      十蚊: 10,
      最少錢: 1,
      花邊: 2,
      又厚: 5,
      金色: 10,
    };
    getQuestions('K1').forEach(question => {
      const phrase = Object.keys(coinsByPhrase).find(text =>
        question.promptAudio.text.includes(text),
      );
      expectAcceptedSelections(
        question,
        coins => coins.length === 1 && coins[0] === coinsByPhrase[phrase],
      );
    });
  });

  test('K2 accepts every equal value', () => {
    getQuestions('K2').forEach(question =>
      expectAcceptedSelections(
        question,
        coins => sum(coins) === sum(question.scene.display.coins),
      ),
    );
  });

  test('K2 cannot be answered by copying a coin on the screen', () => {
    const copyable = getQuestions('K2').filter(({ scene }) =>
      scene.display.coins.some(coin => scene.purse.includes(coin)),
    );

    expect(copyable.map(({ id }) => id)).toEqual([]);
  });

  test('K3 accepts every way to give the change from $10', () => {
    getQuestions('K3').forEach(question => {
      const cost = sumBy(question.scene.display.products, 'price');
      expectAcceptedSelections(question, coins => cost + sum(coins) === 10);
    });
  });
});

test('the hint of every coin question leads to an accepted answer', () => {
  const unsolved = [PAY_COINS_GAME, EXCHANGE_COINS_GAME]
    .flatMap(game => game.items.flatMap(item => item.getQuestions()))
    .filter(question => {
      const { answer, scene } = question;
      return !isCorrectResponse(
        question,
        findMissingCoins({ answer, purse: scene.purse, paidCoins: [] }),
      );
    });

  expect(unsolved.map(({ id }) => id)).toEqual([]);
});
