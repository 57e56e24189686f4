import maxBy from 'lodash/maxBy';

/** One wrong choice may be a slip. */
const MINIMUM_CHOSEN_COUNT = 2;

/**
 * Returns the wrong choice made most often for `weakItem`, as `{ expectedId,
 * chosenId, chosenCount, askedCount }`, or undefined if none was repeated.
 */
export function findMainConfusion({ confusions }) {
  const pairs = Object.entries(confusions).flatMap(
    ([expectedId, { askedCount, chosenCounts }]) =>
      Object.entries(chosenCounts).map(([chosenId, chosenCount]) => ({
        expectedId,
        chosenId,
        chosenCount,
        askedCount,
      })),
  );
  return maxBy(
    pairs.filter(({ chosenCount }) => chosenCount >= MINIMUM_CHOSEN_COUNT),
    'chosenCount',
  );
}
