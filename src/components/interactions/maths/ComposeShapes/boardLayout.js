import max from 'lodash/max';
import { getPiecePolygon } from '../../../../domain/skyline';
import { getFrameCenter, layOutGrid } from '../../../../utils/frames';
import { measurePolygon } from '../../../../utils/tiling';

export const BOARD_FRAME = { x: 0, y: 0, width: 320, height: 244 };
export const TRAY_FRAME = { x: 4, y: 246, width: 312, height: 134 };

const GROUND_Y = 225;
const MAXIMUM_SKYLINE = { width: 288, height: 210, unit: 66 };
const TRAY_PADDING = 8;

/** Returns the board's and tray's scales in stage units per grid unit, their frames, and converters. */
export function layOutBoard({ width, height, pieces }) {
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
    columnCount: cellCount > 4 ? Math.ceil(cellCount / 2) : cellCount,
    gap: 0,
    maximumWidth: 104,
  });
  const longestSide = max(
    pieces.flatMap(piece =>
      Object.values(measurePolygon(getPiecePolygon(piece))),
    ),
  );
  const cellSize = Math.min(trayFrames[0].width, trayFrames[0].height);
  return {
    unit,
    origin,
    trayFrames,
    trayUnit: (cellSize - TRAY_PADDING) / longestSide,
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
