import range from 'lodash/range';
import { FONTS } from '../../../config/fonts';
import { COLORS, PALETTE } from '../../../config/theme';
import {
  findHandwritingCharacter,
  getStrokeData,
} from '../../../content/characters';
import { formatText } from '../documentHtml';
import {
  INK_COLORS,
  WRITING_AREA,
  formatGlyph,
  formatLine,
} from './worksheetPage';

export const CHARACTERS_PER_PAGE = 8;

const SQUARE_COUNT = 10;
const TRACING_SQUARE_COUNT = 4;
const SQUARE_SIZE = WRITING_AREA.width / SQUARE_COUNT;
const SQUARE_PADDING = 4;
const ROW_HEIGHT = WRITING_AREA.height / CHARACTERS_PER_PAGE;
const STEPS_HEIGHT = 26;
const MAXIMUM_STEP_SIZE = 24;

const getSquareX = index => WRITING_AREA.x + index * SQUARE_SIZE;

function formatStrokes(strokes, color) {
  return strokes.map(path => `<path d="${path}" fill="${color}"/>`).join('');
}

/** Returns a row of 田字格: squares with a dashed cross. */
function formatSquares(y) {
  const half = SQUARE_SIZE / 2;
  const guide = { color: PALETTE.green500, isDashed: true };
  return range(SQUARE_COUNT)
    .map(getSquareX)
    .map(x => [
      formatLine({
        from: [x, y + half],
        to: [x + SQUARE_SIZE, y + half],
        ...guide,
      }),
      formatLine({
        from: [x + half, y],
        to: [x + half, y + SQUARE_SIZE],
        ...guide,
      }),
      `<rect x="${x}" y="${y}" width="${SQUARE_SIZE}" height="${SQUARE_SIZE}" fill="none" stroke="${PALETTE.teal500}" stroke-width="0.8"/>`,
    ]);
}

/** Each step adds one stroke, darker than the earlier ones so that it shows in greyscale. */
function formatSteps(strokes, y) {
  const size = Math.min(
    MAXIMUM_STEP_SIZE,
    (WRITING_AREA.width - SQUARE_SIZE) / strokes.length,
  );
  return strokes.map((stroke, index) =>
    formatGlyph(
      formatStrokes(strokes.slice(0, index), INK_COLORS.trace) +
        formatStrokes([stroke], INK_COLORS.model),
      {
        x: getSquareX(1) + index * size,
        y: y + MAXIMUM_STEP_SIZE - size,
        size,
      },
    ),
  );
}

function formatLesson(char, y) {
  const { strokes } = getStrokeData(char);
  return [
    formatText({
      text: findHandwritingCharacter(char).jyutping,
      x: WRITING_AREA.x + SQUARE_SIZE / 2,
      y: y + STEPS_HEIGHT - 7,
      size: 13,
      color: COLORS.colorPrimaryDark,
      fontFamily: FONTS.taughtLatin,
    }),
    formatSteps(strokes, y),
    range(TRACING_SQUARE_COUNT + 1).map(index =>
      formatGlyph(
        formatStrokes(
          strokes,
          index === 0 ? INK_COLORS.model : INK_COLORS.trace,
        ),
        {
          x: getSquareX(index) + SQUARE_PADDING,
          y: y + STEPS_HEIGHT + SQUARE_PADDING,
          size: SQUARE_SIZE - 2 * SQUARE_PADDING,
        },
      ),
    ),
  ];
}

/**
 * Returns the SVG markup, as nested arrays, of one page of up to
 * CHARACTERS_PER_PAGE verified `characters`. Spare rows are left for free practice.
 */
export function formatCharacterRows(characters) {
  const rowsPerCharacter = Math.floor(CHARACTERS_PER_PAGE / characters.length);
  const getRowY = index => WRITING_AREA.y + index * ROW_HEIGHT;
  return [
    range(CHARACTERS_PER_PAGE).map(index =>
      formatSquares(getRowY(index) + STEPS_HEIGHT),
    ),
    characters.map((char, index) =>
      formatLesson(char, getRowY(index * rowsPerCharacter)),
    ),
  ];
}
