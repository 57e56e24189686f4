import chunk from 'lodash/chunk';

/*
 * A drawing is a list of marks. A mark is a stroke, `{ colorId, width, points }`,
 * or a stamp, `{ stampId, points }` with one point. A point is `[x, y]`, in
 * whole units of the paper.
 */
export const PAPER_WIDTH = 900;
export const PAPER_HEIGHT = 1000;
export const STAMP_SIZE = 190;

/** A longer stroke continues as a new mark, so no mark is costly to draw or store. */
export const MAXIMUM_POINT_COUNT = 300;
export const MAXIMUM_MARK_COUNT = 3000;
export const NEARLY_FULL_MARK_COUNT = MAXIMUM_MARK_COUNT - 100;
export const MAXIMUM_DRAWING_COUNT = 20;

const MARKS_PER_LAYER = 400;
const MARKS_PER_BATCH = 20;
const RADIX = 36;
const DIGITS_PER_COORDINATE = 2;
const MARK_PATTERN = /^(\w+),(\d*),((?:[0-9a-z]{4})+)$/;

function encodeMark({ colorId, stampId, width = '', points }) {
  const digits = points
    .flat()
    .map(value => value.toString(RADIX).padStart(DIGITS_PER_COORDINATE, '0'));
  return [colorId ?? stampId, width, digits.join('')].join(',');
}

function decodeMark(line) {
  const match = MARK_PATTERN.exec(line);
  if (!match) {
    throw new Error(`Invalid encoded mark "${line.slice(0, 40)}"`);
  }
  const [, id, width, digits] = match;
  const values = digits.match(/../g).map(pair => parseInt(pair, RADIX));
  const points = chunk(values, 2);
  return width
    ? { colorId: id, width: Number(width), points }
    : { stampId: id, points };
}

/** Returns one line per mark, such as 'red,26,0a1b0c1d': four characters a point. */
export function encodeMarks(marks) {
  return marks.map(encodeMark).join('\n');
}

/** Reverses encodeMarks, and throws if `text` is damaged. */
export function decodeMarks(text) {
  return text.split('\n').map(decodeMark);
}

/** Returns SVG path data that curves through the midpoints of `points`. One point gives a dot. */
export function formatStroke(points) {
  'worklet';
  const [startX, startY] = points[0];
  const curves = points.slice(1).map(([x, y], index) => {
    const [nextX, nextY] = points[Math.min(index + 2, points.length - 1)];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  // A dot needs some length for its round caps to be drawn.
  return `M${startX} ${startY}${curves.join('') || 'h0.1'}`;
}

/**
 * Returns what to draw for `marks`: each stamp, and one `{ colorId, width, path }`
 * for each run of strokes with the same brush, which saves native views.
 */
export function mergeStrokes(marks) {
  const shapes = [];
  marks.forEach(mark => {
    const { colorId, width, points } = mark;
    const previous = shapes[shapes.length - 1];
    if (mark.stampId) {
      shapes.push(mark);
    } else if (previous?.colorId === colorId && previous.width === width) {
      previous.path += formatStroke(points);
    } else {
      shapes.push({ colorId, width, path: formatStroke(points) });
    }
  });
  return shapes;
}

/**
 * Splits `markCount` marks into the `{ start, end }` ranges of stacked layers.
 * react-native-svg repaints a whole Svg when any child changes, and keeps a
 * bitmap for each. So a new mark changes only the small last layer, whose marks
 * join the one beneath in batches, and full layers never change again.
 */
export function getLayerRanges(markCount) {
  const batchedCount = markCount - (markCount % MARKS_PER_BATCH);
  const ranges = [];
  for (let start = 0; start < batchedCount; start += MARKS_PER_LAYER) {
    ranges.push({
      start,
      end: Math.min(start + MARKS_PER_LAYER, batchedCount),
    });
  }
  return [...ranges, { start: batchedCount, end: markCount }];
}
