import { pickInteger } from '../utils/random';

/** Returns two numbers whose units carry when added and whose sum has two digits. */
function pickAddends(random) {
  const firstUnits = pickInteger(2, 9, random);
  const secondUnits = pickInteger(11 - firstUnits, 9, random);
  const firstTens = pickInteger(1, 6, random);
  const secondTens = pickInteger(1, 8 - firstTens, random);
  return [10 * firstTens + firstUnits, 10 * secondTens + secondUnits];
}

/**
 * Returns a two-digit sum that needs carrying, or a difference that needs
 * borrowing. Its operator alternates, so it always differs from `previousProblem`.
 */
export function createGateProblem(random, previousProblem) {
  const [first, second] = pickAddends(random);
  const isSum = previousProblem
    ? previousProblem.operator !== '+'
    : random() < 0.5;
  return isSum
    ? { left: first, operator: '+', right: second, answer: first + second }
    : { left: first + second, operator: '−', right: second, answer: first };
}
