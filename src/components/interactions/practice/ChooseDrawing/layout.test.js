import { drawImage, drawLatin } from '../../../../content/practice/drawings';
import { getFaceSize } from './layout';

const cardFrame = { x: 0, y: 0, width: 104, height: 114 };

test('Latin choices of different lengths get the same width per letter', () => {
  const choices = ['go', 'got'].map(text => ({ drawing: drawLatin(text) }));

  const widths = choices.map(
    ({ drawing }) => getFaceSize({ drawing, choices, cardFrame }).width,
  );

  expect(widths).toEqual([60, 90]);
});

test('an image fills its card up to the inset', () => {
  const drawing = drawImage('apple');

  const size = getFaceSize({ drawing, choices: [{ drawing }], cardFrame });

  expect(size).toEqual({ width: 90, height: 100 });
});
