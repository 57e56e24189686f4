import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { FONTS } from '../../../config/fonts';
import { PALETTE } from '../../../config/theme';
import {
  GUIDE_LINES,
  findHandwritingLetter,
  getLetterStrokeData,
} from '../../../content/letters';
import { formatIllustration, formatText } from '../documentHtml';
import {
  GLYPH_BOX_SIZE,
  INK_COLORS,
  WRITING_AREA,
  formatGlyph,
  formatLine,
} from './worksheetPage';

export const WORDS_PER_PAGE = 6;

const BLOCK_HEIGHT = WRITING_AREA.height / WORDS_PER_PAGE;
const ROW_HEIGHT = BLOCK_HEIGHT / 2;
const GLYPH_SIZE = 48;
const PICTURE_SIZE = 60;
const PICTURE_OFFSET = (ROW_HEIGHT + GLYPH_SIZE - PICTURE_SIZE) / 2;
const LINES_X = WRITING_AREA.x + PICTURE_SIZE + 10;
const LINES_RIGHT = WRITING_AREA.x + WRITING_AREA.width;
const INDENT = 8;
const TEXT_WIDTH = LINES_RIGHT - LINES_X - 2 * INDENT;

// In glyph box units.
const LETTER_GAP = 130;
const WORD_GAP = 520;
const SYMBOL_WIDTH = 220;
const SYMBOL_FONT_SIZE = 560;

/** Returns `{ width, formatAt(x, color) }`. Anything but a to z and A to Z is set in type. */
function measureLetter(char) {
  if (!findHandwritingLetter(char)) {
    return {
      width: SYMBOL_WIDTH,
      formatAt: (x, color) =>
        formatText({
          text: char,
          x: x + SYMBOL_WIDTH / 2,
          y: GUIDE_LINES.base,
          size: SYMBOL_FONT_SIZE,
          color,
          fontFamily: FONTS.taughtLatin,
        }),
    };
  }
  const { strokes, medians, lineWidth } = getLetterStrokeData(char);
  const xValues = medians.flat().map(([x]) => x);
  const left = Math.min(...xValues);
  return {
    width: Math.max(...xValues) - left,
    formatAt: (x, color) =>
      `<path transform="translate(${x - left})" d="${strokes.join('')}" fill="none" stroke="${color}" stroke-width="${lineWidth * 0.8}" stroke-linecap="round" stroke-linejoin="round"/>`,
  };
}

function measureLetters(letters) {
  return sumBy(letters, ({ width }) => width + LETTER_GAP);
}

function formatLetters(letters, startX, color) {
  return letters
    .map((letter, index) =>
      letter.formatAt(startX + measureLetters(letters.slice(0, index)), color),
    )
    .join('');
}

function formatFourLines(y, size) {
  return Object.entries(GUIDE_LINES).map(([name, boxY]) => {
    const lineY = y + (boxY * size) / GLYPH_BOX_SIZE;
    return formatLine({
      from: [LINES_X, lineY],
      to: [LINES_RIGHT, lineY],
      color: name === 'base' ? PALETTE.coral500 : PALETTE.blue500,
      isDashed: name === 'middle',
    });
  });
}

/** A word without a picture gets an empty frame in which the child can draw one. */
function formatDrawingFrame(y) {
  return `<rect x="${WRITING_AREA.x}" y="${y + PICTURE_OFFSET}" width="${PICTURE_SIZE}" height="${PICTURE_SIZE}" rx="10" fill="none" stroke="${INK_COLORS.trace}" stroke-dasharray="3 3"/>`;
}

function formatEmptyBlock(y, size = GLYPH_SIZE) {
  return [y, y + ROW_HEIGHT].map(rowY => formatFourLines(rowY, size));
}

/** The first row has the model and as many copies to trace as fit; the second is blank. */
function formatWordBlock({ text, illustration }, y) {
  const letters = Array.from(text, measureLetter);
  const wordWidth = measureLetters(letters);
  const size = Math.min(GLYPH_SIZE, (TEXT_WIDTH / wordWidth) * GLYPH_BOX_SIZE);
  const rowWidth = (TEXT_WIDTH / size) * GLYPH_BOX_SIZE;
  const copyCount = Math.max(
    1,
    Math.floor((rowWidth + WORD_GAP) / (wordWidth + WORD_GAP)),
  );
  const copies = range(copyCount).map(index =>
    formatLetters(
      letters,
      index * (wordWidth + WORD_GAP),
      index === 0 ? INK_COLORS.model : INK_COLORS.trace,
    ),
  );
  return [
    formatEmptyBlock(y, size),
    formatGlyph(copies.join(''), { x: LINES_X + INDENT, y, size }),
    illustration
      ? formatIllustration({
          id: illustration,
          x: WRITING_AREA.x,
          y: y + PICTURE_OFFSET,
          width: PICTURE_SIZE,
        })
      : formatDrawingFrame(y),
  ];
}

/**
 * Returns the SVG markup, as nested arrays, of one page of up to WORDS_PER_PAGE
 * `words`, each `{ text, illustration? }`. Spare rows are left for free practice.
 */
export function formatEnglishRows(words) {
  return range(WORDS_PER_PAGE).map(index => {
    const y = WRITING_AREA.y + index * BLOCK_HEIGHT;
    return words[index]
      ? formatWordBlock(words[index], y)
      : formatEmptyBlock(y);
  });
}
