import fc from 'fast-check';
import range from 'lodash/range';
import { HANDWRITING_CHARACTERS, getStrokeData } from '../content/characters';
import { HANDWRITING_LETTERS, getLetterStrokeData } from '../content/letters';
import { getPolylinePoint, measurePolyline } from '../utils/polylines';
import { createSeededRandom } from '../utils/random';
import { matchStroke } from './strokeMatching';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const TOUCH_SPACING = 12;

function listStrokes(glyphs, getData) {
  return glyphs.flatMap(({ char }) => {
    const { medians } = getData(char);
    return medians.map((median, strokeIndex) => {
      const length = measurePolyline(median).at(-1);
      return { char, medians, strokeIndex, median, length };
    });
  });
}

const LETTER_STROKES = listStrokes(HANDWRITING_LETTERS, getLetterStrokeData);
const ALL_STROKES = [
  ...listStrokes(HANDWRITING_CHARACTERS, getStrokeData),
  ...LETTER_STROKES,
];
// In denser characters, a stroke far off its guide lies on a neighbouring one.
const SPACIOUS_STROKES = ALL_STROKES.filter(
  ({ medians }) => medians.length <= 6,
);
const LONG_STROKES = ALL_STROKES.filter(({ length }) => length > 330);

/** Returns touch points along the median from fraction `from` to fraction `to`. */
function traceMedian({ median, length }, from = 0, to = 1) {
  const distances = measurePolyline(median);
  const stepCount = Math.ceil((length * (to - from)) / TOUCH_SPACING);
  return range(stepCount + 1).map(step =>
    getPolylinePoint(
      median,
      distances,
      from + ((to - from) * step) / stepCount,
    ),
  );
}

/** Moves each point by up to `amplitude` on each axis. */
function addTremor(points, amplitude, seed) {
  const random = createSeededRandom(String(seed));
  return points.map(point =>
    point.map(value => value + amplitude * (2 * random() - 1)),
  );
}

function matchPoints({ medians, strokeIndex }, points) {
  return matchStroke({ points, medians, strokeIndex });
}

const selectStroke = (char, strokeIndex) =>
  ALL_STROKES.find(
    stroke => stroke.char === char && stroke.strokeIndex === strokeIndex,
  );
const createStrokeArbitrary = strokes =>
  fc.noBias(fc.nat(strokes.length - 1)).map(index => strokes[index]);
const formatStroke = ({ char, strokeIndex }) => `${char}${strokeIndex}`;

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

test('every stroke of every glyph matches its own trace', () => {
  const rejected = ALL_STROKES.filter(
    stroke => !matchPoints(stroke, traceMedian(stroke)).isMatch,
  );
  expect(rejected.map(formatStroke)).toEqual([]);
});

test('no stroke matches backwards, except the dots of i and j', () => {
  const accepted = ALL_STROKES.filter(
    stroke =>
      matchPoints(stroke, traceMedian(stroke).reverse()).reason !==
      'wrongDirection',
  );
  expect(accepted.map(formatStroke)).toEqual(['i1', 'j1']);
});

test('no stroke matches the trace of another stroke of its glyph', () => {
  const accepted = ALL_STROKES.filter(stroke =>
    stroke.medians.some(
      median => median !== stroke.median && matchPoints(stroke, median).isMatch,
    ),
  );
  expect(accepted.map(formatStroke)).toEqual([]);
});

test('the middle stroke of 三 drawn first is in the wrong order', () => {
  const points = traceMedian(selectStroke('三', 1));
  expect(matchPoints(selectStroke('三', 0), points)).toEqual({
    isMatch: false,
    reason: 'wrongOrder',
  });
});

test('a flick of 8 points on a 600-point pad writes the first dot of 火', () => {
  const dot = selectStroke('火', 0);
  const [x, y] = dot.median[0];
  expect(
    matchPoints(dot, [
      [x, y],
      [x + 9, y + 10],
    ]).isMatch,
  ).toBe(true);
});

test('a tap writes the dot of i', () => {
  expect(matchPoints(selectStroke('i', 1), [[540, 240]]).isMatch).toBe(true);
});

test('a tap writes no stroke that has a direction', () => {
  const accepted = ALL_STROKES.filter(
    stroke => matchPoints(stroke, [stroke.median[0]]).isMatch,
  );
  expect(accepted.map(formatStroke)).toEqual(['i1', 'j1']);
});

test('a stroke far from its guide is in the wrong position', () => {
  const stroke = selectStroke('一', 0);
  const points = traceMedian(stroke).map(([x, y]) => [x, y + 350]);
  expect(matchPoints(stroke, points).reason).toBe('wrongPosition');
});

test('a shaky stroke matches', () => {
  assertProperty(
    createStrokeArbitrary(SPACIOUS_STROKES),
    fc.nat(),
    (stroke, seed) => {
      const points = addTremor(traceMedian(stroke), 20, seed);
      expect(matchPoints(stroke, points).reason).toBe('match');
    },
  );
});

test('a stroke up to 60 units off its guide matches', () => {
  const offset = fc.integer({ min: -42, max: 42 });
  assertProperty(
    createStrokeArbitrary(SPACIOUS_STROKES),
    offset,
    offset,
    (stroke, offsetX, offsetY) => {
      const points = traceMedian(stroke).map(([x, y]) => [
        x + offsetX,
        y + offsetY,
      ]);
      expect(matchPoints(stroke, points).reason).toBe('match');
    },
  );
});

test('a stroke that overshoots by up to 120 units matches', () => {
  assertProperty(
    createStrokeArbitrary(SPACIOUS_STROKES),
    fc.nat(120),
    (stroke, overshoot) => {
      const [[fromX, fromY], [x, y]] = traceMedian(stroke).slice(-2);
      const scale = overshoot / Math.hypot(x - fromX, y - fromY);
      const end = [x + (x - fromX) * scale, y + (y - fromY) * scale];
      expect(matchPoints(stroke, [...traceMedian(stroke), end]).reason).toBe(
        'match',
      );
    },
  );
});

test('half of a long stroke does not match', () => {
  assertProperty(
    createStrokeArbitrary(LONG_STROKES),
    fc.constantFrom(0, 0.25, 0.5),
    (stroke, from) => {
      expect(
        matchPoints(stroke, traceMedian(stroke, from, from + 0.5)).isMatch,
      ).toBe(false);
    },
  );
});

test('rubbing back and forth along a long stroke does not match', () => {
  assertProperty(createStrokeArbitrary(LONG_STROKES), stroke => {
    const forward = traceMedian(stroke);
    const points = [...forward, ...[...forward].reverse(), ...forward];
    expect(matchPoints(stroke, points).isMatch).toBe(false);
  });
});

test('a scribble over a stroke does not match', () => {
  assertProperty(
    createStrokeArbitrary(ALL_STROKES),
    fc.nat(),
    (stroke, seed) => {
      const [middle] = traceMedian(stroke, 0.5, 1);
      const points = addTremor(Array(14).fill(middle), 200, seed);
      expect(matchPoints(stroke, points).isMatch).toBe(false);
    },
  );
});
