import min from 'lodash/min';
import { getPiecePolygon } from '../../../../domain/skyline';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { measurePolygon } from '../../../../utils/tiling';

export const BOARD_FRAME = { x: 0, y: 0, width: 320, height: 244 };
export const TRAY_FRAME = { x: 0, y: 246, width: 320, height: 132 };

const GROUND_Y = 225;
const MAXIMUM_SKYLINE = { width: 288, height: 210, unit: 66 };
const TRAY_PADDING = 12;

/** Returns the largest scale at which `piece` fits in `frame`, in every turn if `canTurn`. */
function getFittedUnit(piece, frame, canTurn) {
  const { width, height } = measurePolygon(getPiecePolygon(piece));
  const longestSide = Math.max(width, height);
  return Math.min(
    (frame.width - TRAY_PADDING) / (canTurn ? longestSide : width),
    (frame.height - TRAY_PADDING) / (canTurn ? longestSide : height),
  );
}

/** Returns the board's and tray's scales in stage units per grid unit, their frames, and converters. */
export function layOutBoard({ width, height, pieces, canTurn }) {
  const unit = Math.min(
    MAXIMUM_SKYLINE.unit,
    MAXIMUM_SKYLINE.width / width,
    MAXIMUM_SKYLINE.height / height,
  );
  const origin = {
    x: (BOARD_FRAME.width - width * unit) / 2,
    y: GROUND_Y - height * unit,
  };
  // The last cell of the tray holds the tick.
  const cellCount = pieces.length + 1;
  const trayFrames = layOutGrid({
    area: TRAY_FRAME,
    count: cellCount,
    columnCount: cellCount > 5 ? Math.ceil(cellCount / 2) : cellCount,
    gap: 0,
    maximumWidth: 104,
    maximumHeight: 116,
  });
  return {
    unit,
    origin,
    trayFrames,
    trayUnit: min(
      pieces.map(piece => getFittedUnit(piece, trayFrames[0], canTurn)),
    ),
    confirmCenter: getFrameCenter(trayFrames.at(-1)),
    toStagePoint: ({ x, y }) => ({
      x: origin.x + x * unit,
      y: origin.y + y * unit,
    }),
    toGridPoint: ({ x, y }) => ({
      x: (x - origin.x) / unit,
      y: (y - origin.y) / unit,
    }),
  };
}
