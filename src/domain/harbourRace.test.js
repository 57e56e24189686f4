import range from 'lodash/range';
import { createSeededRandom } from '../utils/random';
import {
  LANES,
  RACE_DISTANCE,
  countPassedRows,
  createFruitRows,
  getNearestLane,
  getRowDistance,
} from './harbourRace';

const createRows = seed =>
  createFruitRows([...'abcdefghij'], createSeededRandom(String(seed)));

test('fruit is never more than one lane from the fruit before it', () => {
  const laneChanges = range(50).flatMap(seed => {
    const lanes = createRows(seed)
      .slice(0, -1)
      .map(row => row.lanes[0]);
    return lanes.map((lane, index) => Math.abs(lane - (lanes[index - 1] ?? 0)));
  });
  expect(Math.max(...laneChanges)).toBe(1);
});

test('the last row has fruit in every lane', () => {
  expect(createRows(1).at(-1).lanes).toEqual(LANES);
});

test.each([
  [0, 0],
  [getRowDistance(0) - 0.01, 0],
  [getRowDistance(0) + 0.01, 1],
  [getRowDistance(4) + 0.01, 5],
])('at distance %d, %i rows are passed', (distance, expectedCount) => {
  expect(countPassedRows(distance)).toBe(expectedCount);
});

test('the finish lies beyond every row', () => {
  expect(countPassedRows(RACE_DISTANCE)).toBe(createRows(1).length);
});

test.each([
  [-3, -1],
  [-0.4, 0],
  [0.6, 1],
  [3, 1],
])('offset %d steers to lane %i', (offset, expectedLane) => {
  expect(getNearestLane(offset)).toBe(expectedLane);
});
