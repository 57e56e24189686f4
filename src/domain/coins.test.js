import { findMissingCoins, findPayment, removeCoins } from './coins';

test('removing a coin leaves the others of its value', () => {
  expect(removeCoins([1, 1, 2, 5], [1, 5])).toEqual([1, 2]);
});

test('a payment uses the largest coins that work', () => {
  expect(findPayment([1, 1, 1, 2, 5], 8)).toEqual([5, 2, 1]);
});

test('a payment leaves out a large coin that would strand the rest', () => {
  expect(findPayment([2, 2, 2, 5], 6)).toEqual([2, 2, 2]);
});

test('an amount that the purse cannot make has no payment', () => {
  expect(findPayment([2, 2, 5], 8)).toBeNull();
});

describe('findMissingCoins', () => {
  const purse = [2, 2, 2, 5];
  const findForSum = paidCoins =>
    findMissingCoins({ answer: { rule: 'sum', value: 6 }, purse, paidCoins });
  const findForMatch = paidCoins =>
    findMissingCoins({
      answer: { rule: 'sameItems', value: [2, 5] },
      purse,
      paidCoins,
    });

  test('completes a short payment', () => {
    expect(findForSum([2])).toEqual([2, 2]);
  });

  test('is null when no coin left can complete the payment', () => {
    expect(findForSum([5])).toBeNull();
  });

  test('lists the coins that are still to be matched', () => {
    expect(findForMatch([5])).toEqual([2]);
  });

  test('is null when a coin has been matched too often', () => {
    expect(findForMatch([2, 2])).toBeNull();
  });
});
