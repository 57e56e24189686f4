import { fitFontSize } from './fitFontSize';

const WIDTH = 180;
const HEIGHT = 100;
const MAXIMUM_SIZE = 26;

test('a caption with room to spare has the maximum size', () => {
  expect(fitFontSize('一共有多少個叉燒包？', WIDTH, HEIGHT, MAXIMUM_SIZE)).toBe(
    MAXIMUM_SIZE,
  );
});

test('a Chinese caption shrinks so that its last character has no line of its own', () => {
  const text = '有多少個叉燒包？';

  const size = fitFontSize(text, WIDTH, HEIGHT, MAXIMUM_SIZE);

  expect(size * text.length).toBeLessThanOrEqual(WIDTH);
});
