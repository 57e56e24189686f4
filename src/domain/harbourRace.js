import range from 'lodash/range';
import { pickItem, sampleItems } from '../utils/random';

/* A distance is measured along the road, in seconds of travel at speed 1. */
export const LANES = [-1, 0, 1];
export const ROW_SPACING = 2.2;
export const VIEW_DISTANCE = 6;
export const SPEED_BY_CLASS = { N: 0.75, K1: 0.85, K2: 1, K3: 1.15 };

const FRUIT_KIND_COUNT = 8;
const ROW_COUNT = 13;
const FIRST_ROW_DISTANCE = 1.3;
const CAMERA_DISTANCE = 2;

export const RACE_DISTANCE = ROW_COUNT * ROW_SPACING + FIRST_ROW_DISTANCE;

export function getRowDistance(rowIndex) {
  return FIRST_ROW_DISTANCE + rowIndex * ROW_SPACING;
}

/**
 * Returns the rows of fruit, `{ word, lanes }`. Each lies one lane from the row
 * before it, and the last fills the road, so that no basket ends empty.
 */
export function createFruitRows(fruitWords, random) {
  const words = sampleItems(fruitWords, FRUIT_KIND_COUNT, random);
  let lane = 0;
  return range(ROW_COUNT).map(rowIndex => {
    lane =
      lane === 0 ? pickItem([-1, 1], random) : pickItem([0, 0, lane], random);
    return {
      word: words[rowIndex % words.length],
      lanes: rowIndex === ROW_COUNT - 1 ? LANES : [lane],
    };
  });
}

/** Returns how many rows lie at or behind `distance`. */
export function countPassedRows(distance) {
  'worklet';
  return Math.min(
    ROW_COUNT,
    Math.floor((distance - FIRST_ROW_DISTANCE) / ROW_SPACING) + 1,
  );
}

/** Returns the lane nearest to `offset`, given in lane widths from the middle of the road. */
export function getNearestLane(offset) {
  'worklet';
  return Math.abs(offset) < 0.5 ? 0 : Math.sign(offset);
}

/** Returns the drawn scale of what is `distanceAhead` of the vehicle, whose own scale is 1. */
export function getPerspectiveScale(distanceAhead) {
  'worklet';
  return CAMERA_DISTANCE / (CAMERA_DISTANCE + distanceAhead);
}
