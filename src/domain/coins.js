/* A coin is its value in whole dollars, and a purse is a list of coins. */

/** Returns `coins` less one occurrence of each of `removedCoins`. */
export function removeCoins(coins, removedCoins) {
  return removedCoins.reduce((remainingCoins, removedCoin) => {
    const removedIndex = remainingCoins.indexOf(removedCoin);
    return remainingCoins.filter((_, index) => index !== removedIndex);
  }, coins);
}

/** Returns coins of `purse` that add up to `amount`, largest first, or null if none do. */
export function findPayment(purse, amount) {
  if (amount === 0) {
    return [];
  }
  if (amount < 0 || purse.length === 0) {
    return null;
  }
  const coin = Math.max(...purse);
  const otherCoins = findPayment(removeCoins(purse, [coin]), amount - coin);
  return otherCoins
    ? [coin, ...otherCoins]
    : findPayment(
        purse.filter(value => value !== coin),
        amount,
      );
}

/**
 * Returns the coins of `purse` that complete `paidCoins` for `answer`, whose
 * rule is 'sum' or 'sameItems', or null if a paid coin must be taken back.
 */
export function findMissingCoins({ answer, purse, paidCoins }) {
  if (answer.rule === 'sum') {
    const balance = paidCoins.reduce((rest, coin) => rest - coin, answer.value);
    return findPayment(removeCoins(purse, paidCoins), balance);
  }
  const hasWrongCoin = removeCoins(paidCoins, answer.value).length > 0;
  return hasWrongCoin ? null : removeCoins(answer.value, paidCoins);
}
