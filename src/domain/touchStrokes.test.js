import { endStroke, extendStroke, startStroke } from './touchStrokes';

const createStroke = (id, ...points) =>
  points.slice(1).reduce(extendStroke, startStroke([], id, points[0])[0]);

const LINE = createStroke(0, [100, 100], [400, 100]);
const OTHER_LINE = createStroke(1, [100, 500], [400, 500]);
const TAP = createStroke(2, [500, 200]);
const PALM = createStroke(3, [800, 900], [810, 915]);

test('a point next to the previous one is skipped', () => {
  expect(extendStroke(TAP, [501, 201])).toBe(TAP);
});

test('a stroke that returns to its first point has still moved', () => {
  expect(extendStroke(LINE, LINE.points[0]).hasMoved).toBe(true);
});

test.each([
  ['line', LINE],
  ['tap', TAP],
])('a %s ends beside a palm, and the palm is discarded', (_, stroke) => {
  expect(endStroke([PALM, stroke], stroke.id)).toEqual({
    endedStroke: stroke,
    remainingStrokes: [],
  });
});

test('a palm that lifts during a line is discarded, and the line continues', () => {
  expect(endStroke([LINE, PALM], PALM.id)).toEqual({
    endedStroke: null,
    remainingStrokes: [LINE],
  });
});

test('two lines end independently', () => {
  expect(endStroke([LINE, OTHER_LINE], LINE.id)).toEqual({
    endedStroke: LINE,
    remainingStrokes: [OTHER_LINE],
  });
});

test('lifting a discarded touch leaves the other strokes unchanged', () => {
  expect(endStroke([TAP], PALM.id)).toEqual({
    endedStroke: null,
    remainingStrokes: [TAP],
  });
});
