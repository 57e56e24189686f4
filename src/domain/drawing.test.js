import fc from 'fast-check';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import {
  MAXIMUM_MARK_COUNT,
  PAPER_HEIGHT,
  PAPER_WIDTH,
  decodeMarks,
  encodeMarks,
  getLayerRanges,
  mergeStrokes,
} from './drawing';

const pointArbitrary = fc.tuple(fc.nat(PAPER_WIDTH), fc.nat(PAPER_HEIGHT));
const markArbitrary = fc.oneof(
  fc.record({
    colorId: fc.constantFrom('red', 'lightBlue'),
    width: fc.constantFrom(10, 80),
    points: fc.array(pointArbitrary, { minLength: 1 }),
  }),
  fc.record({
    stampId: fc.constant('egg_tart'),
    points: fc.tuple(pointArbitrary),
  }),
);
const createDot = colorId => ({ colorId, width: 10, points: [[1, 2]] });
const countMarks = ({ start, end }) => end - start;

test('decoding returns the marks that were encoded', () => {
  fc.assert(
    fc.property(fc.array(markArbitrary, { minLength: 1 }), marks => {
      expect(decodeMarks(encodeMarks(marks))).toEqual(marks);
    }),
    { seed: 1 },
  );
});

test.each(['', 'red,26,0a1', 'red,26,', '{"marks":[]}'])(
  'decoding %j throws',
  text => {
    expect(() => decodeMarks(text)).toThrow('Invalid encoded mark');
  },
);

test('only consecutive strokes of one brush are merged, so their order is kept', () => {
  const shapes = mergeStrokes(['red', 'red', 'blue', 'red'].map(createDot));

  expect(shapes.map(({ colorId }) => colorId)).toEqual(['red', 'blue', 'red']);
});

test.each([0, 19, 20, 400, 2013])(
  'the layers of %i marks hold each once, in order',
  markCount => {
    const indexes = getLayerRanges(markCount).flatMap(({ start, end }) =>
      range(start, end),
    );

    expect(indexes).toEqual(range(markCount));
  },
);

test('a new mark repaints at most 400 marks, whatever the size of the drawing', () => {
  const repaintedCounts = range(MAXIMUM_MARK_COUNT).map(markCount =>
    differenceWith(
      getLayerRanges(markCount + 1),
      getLayerRanges(markCount),
      isEqual,
    )
      .map(countMarks)
      .reduce((sum, count) => sum + count),
  );

  expect(Math.max(...repaintedCounts)).toBe(400);
});
