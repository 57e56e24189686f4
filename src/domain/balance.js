import sumBy from 'lodash/sumBy';

const MINIMUM_TILT = 0.45;
const TILT_PER_UNIT = 0.14;

/**
 * Returns the beam's tilt, from -1 (left pan down) to 1 (right pan down). Any
 * difference tilts by at least MINIMUM_TILT, so that it never looks level.
 */
export function getTilt(leftWeight, rightWeight) {
  const difference = rightWeight - leftWeight;
  const magnitude = MINIMUM_TILT + TILT_PER_UNIT * (Math.abs(difference) - 1);
  return Math.sign(difference) * Math.min(1, magnitude);
}

export function sumWeights(loads) {
  return sumBy(loads, 'weight');
}

/** Returns a subset of `loads` whose weights add up to `total`, or null if there is none. */
export function findLoadSubset(loads, total) {
  if (total === 0) {
    return [];
  }
  if (total < 0 || loads.length === 0) {
    return null;
  }
  const [first, ...others] = loads;
  const subset = findLoadSubset(others, total - first.weight);
  return subset ? [first, ...subset] : findLoadSubset(others, total);
}
