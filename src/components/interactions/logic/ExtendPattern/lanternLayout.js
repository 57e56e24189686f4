import max from 'lodash/max';

export const ARCHWAY_FRAME = { x: 0, y: 0, width: 320, height: 230 };

const AREA = { x: 12, y: 25, width: 296, height: 194 };
const LANTERN_ASPECT_RATIO = 0.7;
const MAXIMUM_PITCH = 88;
// Lanterns have transparent margins, so neighbours in a long row may overlap a little.
const MAXIMUM_WIDTH_RATIO = 1.1;

/**
 * Returns `stringYs`, the height of each row's string, and `hooks`, the
 * `{ lanternId, frame }` of each lantern or gap in reading order. Rows share their left edge.
 */
export function layOutLanterns(rows) {
  const columnCount = max(rows.map(row => row.length));
  const rowHeight = AREA.height / rows.length;
  const pitch = Math.min(MAXIMUM_PITCH, AREA.width / columnCount, rowHeight);
  const width = Math.min(
    pitch * MAXIMUM_WIDTH_RATIO,
    (rowHeight - 2) * LANTERN_ASPECT_RATIO,
  );
  const height = width / LANTERN_ASPECT_RATIO;
  const left = AREA.x + (AREA.width - pitch * columnCount) / 2;
  const stringYs = rows.map(
    (_, index) => AREA.y + index * rowHeight + (rowHeight - height) * 0.42,
  );
  return {
    stringYs,
    hooks: rows.flatMap((row, rowIndex) =>
      row.map((lanternId, column) => ({
        lanternId,
        frame: {
          x: left + (column + 0.5) * pitch - width / 2,
          y: stringYs[rowIndex],
          width,
          height,
        },
      })),
    ),
  };
}
