import { FONTS } from '../../../config/fonts';
import { COLORS, PALETTE } from '../../../config/theme';
import {
  formatDocument,
  formatIllustration,
  formatText,
} from '../documentHtml';

/** The part of a page that holds the rows, in the units of PAGE_VIEW_BOX. */
export const WRITING_AREA = { x: 38, y: 118, width: 520, height: 688 };

/** Glyph strokes are defined in a square of this size. */
export const GLYPH_BOX_SIZE = 1024;

export const INK_COLORS = { model: COLORS.textPrimary, trace: PALETTE.gray700 };

const { x: LEFT, width: WIDTH } = WRITING_AREA;

export function formatLine({ from, to, color, isDashed = false }) {
  const dashes = isDashed ? ' stroke-dasharray="3 3"' : '';
  return `<path d="M${from}L${to}" stroke="${color}" stroke-width="${isDashed ? 0.5 : 0.8}"${dashes}/>`;
}

/** Draws `markup`, in glyph box units, in the square of `size` at `x`, `y`. */
export function formatGlyph(markup, { x, y, size }) {
  return `<g transform="translate(${x} ${y}) scale(${size / GLYPH_BOX_SIZE})">${markup}</g>`;
}

function formatLabel(fields) {
  return formatText({
    size: 11,
    color: COLORS.textSecondary,
    fontFamily: FONTS.chineseBold,
    anchor: 'start',
    ...fields,
  });
}

function formatBlank(label, y) {
  const x = LEFT + WIDTH - 170;
  return [
    formatLabel({ text: label, x, y, anchor: 'end' }),
    formatLine({
      from: [x + 6, y + 3],
      to: [LEFT + WIDTH, y + 3],
      color: COLORS.textSecondary,
    }),
  ];
}

/**
 * Returns the HTML of a one-page worksheet: a heading, blanks for the name and
 * date, and the SVG markup `rows`. `labels` is `{ title, instruction, name, date, footer }`.
 */
export function formatWorksheet({ rows, labels, language }) {
  const page = [
    formatIllustration({ id: 'dino_read', x: LEFT - 6, y: 30, width: 74 }),
    formatLabel({
      text: labels.title,
      x: LEFT + 74,
      y: 66,
      size: 22,
      color: COLORS.colorPrimary,
    }),
    formatLabel({ text: labels.instruction, x: LEFT + 74, y: 87 }),
    formatBlank(labels.name, 58),
    formatBlank(labels.date, 87),
    rows,
    formatLabel({
      text: labels.footer,
      x: LEFT + WIDTH,
      y: 816,
      size: 8,
      anchor: 'end',
    }),
  ];
  return formatDocument({
    title: labels.title,
    language,
    fontFamilies: [FONTS.chineseBold, FONTS.taughtLatin],
    pages: [page.flat(Infinity).join('')],
  });
}
