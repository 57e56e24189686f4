import { layOutGrid } from '../../utils/frames';

/*
 * A drawing is data that the `chooseDrawing` interaction renders to fit a box.
 * Its `type` is 'image', 'text', 'jyutping', 'panel', 'gap', 'crop', 'clock' or
 * 'group'. A group has `width`, `height` and `parts`: drawings that have a `frame`.
 */

export const STIMULUS_WIDTH = 288;
const STIMULUS_HEIGHT = 224;
/** The height of a stimulus that leaves room for a row of speaker buttons. */
export const SHORT_STIMULUS_HEIGHT = 164;
const CARD_SIZE = 100;

/** A question mark, which the right choice replaces. */
export const GAP = { type: 'gap' };

/** `effects` may hold `isMirrored`, `isUpsideDown`, `isSilhouette` and `isCrossedOut`. */
export function drawImage(illustration, effects) {
  return { type: 'image', illustration, ...effects };
}

export function drawChinese(chinese, jyutping) {
  return { type: 'text', chinese, jyutping };
}

/** The box height at which drawJyutping gives 12-unit text. */
export const JYUTPING_HEIGHT = 15;

/** Draws one line of Jyutping, sized by the height of its box alone. */
export function drawJyutping(jyutping) {
  return { type: 'jyutping', jyutping };
}

/** Draws letters, numerals or operators. */
export function drawLatin(text) {
  return { type: 'text', english: String(text) };
}

/** `tone` is 'plain', 'blue', 'green', 'pink' or 'yellow'. */
export function drawPanel(tone = 'plain') {
  return { type: 'panel', tone };
}

export function placePart(drawing, [x, y, width, height = width]) {
  return { ...drawing, frame: { x, y, width, height } };
}

export function drawGroup(parts, width = CARD_SIZE, height = width) {
  return { type: 'group', width, height, parts: parts.flat() };
}

export function drawStimulus(parts, height = STIMULUS_HEIGHT) {
  return drawGroup(parts, STIMULUS_WIDTH, height);
}

/** Places `drawings` row by row in the box. `gridOptions` are those of layOutGrid. */
export function placeGrid(drawings, [x, y, width, height], gridOptions) {
  const area = { x, y, width, height };
  const frames = layOutGrid({
    area,
    count: drawings.length,
    gap: 4,
    ...gridOptions,
  });
  return drawings.map((drawing, index) => ({
    ...drawing,
    frame: frames[index],
  }));
}

/** Returns `drawing` on a panel. A gap is its own panel, and null leaves the panel empty. */
export function drawCell(drawing, tone, width = CARD_SIZE) {
  if (drawing === GAP) {
    return GAP;
  }
  return drawGroup(
    [
      placePart(drawPanel(tone), [0, 0, width, CARD_SIZE]),
      drawing ? placePart(drawing, [6, 6, width - 12, CARD_SIZE - 12]) : [],
    ],
    width,
    CARD_SIZE,
  );
}

/** Draws `count` copies of an illustration in a square, at the size that fits `capacity`. */
export function drawCopies(
  illustration,
  count,
  { capacity = count, ...effects } = {},
) {
  const columnCount = Math.ceil(Math.sqrt(capacity));
  const copies = Array(count).fill(drawImage(illustration, effects));
  return drawGroup(
    placeGrid(copies, [0, 0, CARD_SIZE, CARD_SIZE], {
      columnCount: Math.min(columnCount, count === 4 ? 2 : count),
      maximumWidth: CARD_SIZE / columnCount,
      gap: 1,
    }),
  );
}

/** Draws an illustration at `scale` of its box, standing on the bottom edge. */
export function drawScaled(illustration, scale) {
  const size = CARD_SIZE * scale;
  return drawGroup([
    placePart(drawImage(illustration), [
      (CARD_SIZE - size) / 2,
      CARD_SIZE - size,
      size,
    ]),
  ]);
}

/** Returns a stimulus that is `drawing` alone. */
export function drawSingle(drawing, height = STIMULUS_HEIGHT) {
  return drawStimulus([placePart(drawing, [16, 14, 256, height - 28])], height);
}

/** Returns a stimulus of `drawings` side by side, in squares. */
export function drawRow(drawings, height = SHORT_STIMULUS_HEIGHT) {
  const cellSize = Math.min(height - 24, 268 / drawings.length - 4);
  return drawStimulus(
    placeGrid(drawings, [8, 0, 272, height], { maximumWidth: cellSize }),
    height,
  );
}

// Each layout lists its parts from back to front; null stands for the animal.
// prettier-ignore
const POSITION_LAYOUTS = {
  onTable: [['position_table', [14, 38, 72, 62]], [null, [28, 2, 44]]],
  underTable: [['position_table', [6, 22, 88, 76]], [null, [28, 52, 44]]],
  besideTable: [['position_table', [0, 38, 60, 52]], [null, [58, 48, 42]]],
  inBox: [['position_box_back', [12, 24, 76]], [null, [22, 14, 56]], ['position_box_front', [12, 24, 76]]],
  onBed: [['bed', [6, 16, 88]], [null, [34, 18, 46]]],
};

/** Draws the illustration `animalId` at `position`, a key of POSITION_LAYOUTS. */
export function drawPosition(animalId, position) {
  return drawGroup(
    POSITION_LAYOUTS[position].map(([id, box]) =>
      placePart(drawImage(id ?? animalId), box),
    ),
  );
}
