import { getTargetFrame } from './getTargetFrame';

const SMALL_FRAME = { x: 100, y: 100, width: 26, height: 26 };

test('a small piece gets a 64-unit target around its centre', () => {
  expect(getTargetFrame(SMALL_FRAME)).toEqual({
    x: 81,
    y: 81,
    width: 64,
    height: 64,
  });
});

test('a large piece is its own target', () => {
  const frame = { x: 10, y: 10, width: 80, height: 70 };

  expect(getTargetFrame(frame)).toEqual(frame);
});

test('a target stays within its bounds', () => {
  expect(getTargetFrame(SMALL_FRAME, { x: 96, width: 64 }).x).toBe(96);
});
