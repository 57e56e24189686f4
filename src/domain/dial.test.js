import { getAngleOfPoint, getPointAtAngle, getShortestRotation } from './dial';

const CENTER = { x: 10, y: 20 };

test('a point to the right of the centre is at 90 degrees', () => {
  expect(getAngleOfPoint({ x: 50, y: 20 }, CENTER)).toBeCloseTo(90);
});

test('getPointAtAngle is the inverse of getAngleOfPoint', () => {
  expect(getAngleOfPoint(getPointAtAngle(250, 30, CENTER), CENTER)).toBeCloseTo(
    250,
  );
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
])(
  'the rotation from %d to %d across the top is %d',
  (fromAngle, toAngle, expected) => {
    expect(getShortestRotation(fromAngle, toAngle)).toBe(expected);
  },
);
