import { findLoadSubset, getTilt } from './balance';

const createLoads = weights => weights.map(weight => ({ weight }));

test('equal weights leave the beam level', () => {
  expect(getTilt(4, 4)).toBeCloseTo(0);
});

test('a difference of one tilts visibly towards the heavier side', () => {
  expect(getTilt(9, 10)).toBeGreaterThan(0.4);
  expect(getTilt(10, 9)).toBeLessThan(-0.4);
});

test('the tilt stops at 1', () => {
  expect(getTilt(1, 30)).toBe(1);
});

test('findLoadSubset skips a load that leads to no solution', () => {
  expect(findLoadSubset(createLoads([4, 2, 3]), 5)).toEqual(
    createLoads([2, 3]),
  );
});

test('findLoadSubset returns null if no subset has the total', () => {
  expect(findLoadSubset(createLoads([2, 4]), 5)).toBeNull();
});
