import clamp from 'lodash/clamp';
import { layOutGrid } from '../../../../utils/frames';

const MAXIMUM_ROW_LENGTH = 3;
const MAXIMUM_ROW_LENGTH_WITHOUT_TRAM = 4;
const UPPER_DECK_AREA = { x: 14, y: 23, width: 292, height: 102 };
const BOTH_DECKS_AREA = { x: 14, y: 22, width: 292, height: 169 };
const ROW_AREA = { x: 8, y: 40, width: 304, height: 130 };

export const TRAM_FRAME = { x: 0, y: 0, width: 320, height: 214 };
export const TRAY_AREA = { x: 8, y: 216, width: 304, height: 156 };

function layOutSquares({ area, count, columnCount, gap }) {
  const rowCount = Math.ceil(count / columnCount);
  const maximumWidth = Math.min(
    (area.width - gap * (columnCount - 1)) / columnCount,
    (area.height - gap * (rowCount - 1)) / rowCount,
    136,
  );
  return layOutGrid({ area, count, columnCount, gap, maximumWidth });
}

function getColumnCount({ count, hasTram }) {
  const maximumRowLength = hasTram
    ? MAXIMUM_ROW_LENGTH
    : MAXIMUM_ROW_LENGTH_WITHOUT_TRAM;
  return count > maximumRowLength ? Math.ceil(count / 2) : count;
}

/** The tram drawings leave room for up to three, four or five slots. */
export function getTramIllustration(slotCount) {
  return `story_tram_${clamp(slotCount, 3, 5)}`;
}

/** Without the tram, up to four slots share one row, as the words of a sentence do. */
export function layOutSlots({ count, hasTram }) {
  if (!hasTram && count <= MAXIMUM_ROW_LENGTH_WITHOUT_TRAM) {
    return layOutSquares({ area: ROW_AREA, count, columnCount: count, gap: 4 });
  }
  const area = count > MAXIMUM_ROW_LENGTH ? BOTH_DECKS_AREA : UPPER_DECK_AREA;
  return layOutSquares({
    area,
    count,
    columnCount: getColumnCount({ count, hasTram }),
    gap: 5,
  });
}

export function layOutTray({ count, hasTram }) {
  return layOutSquares({
    area: TRAY_AREA,
    count,
    columnCount: getColumnCount({ count, hasTram }),
    gap: 4,
  });
}
