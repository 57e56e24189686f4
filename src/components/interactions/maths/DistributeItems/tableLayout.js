import { STAGE_WIDTH } from '../../../../config/constants';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';

const TIN_BOTTOM = 306;
const TIN_COLUMN_COUNT = 5;
// The part of the table's width on which plates stay inside its slanted sides.
const TABLETOP_RATIO = 0.93;

/** Returns the frames of the tin and its treats, the table, and each guest's seat. */
export function layOutTable({ guestCount, treatCount }) {
  const rowCount = Math.ceil(treatCount / TIN_COLUMN_COUNT);
  const tinHeight = rowCount > 1 ? 130 : 88;
  const tinFrame = {
    x: 0,
    y: TIN_BOTTOM - tinHeight,
    width: STAGE_WIDTH,
    height: tinHeight,
  };
  const tableTop = tinFrame.y * 0.46;
  const tableHeight = tinFrame.y - tableTop;
  const zoneFrames = layOutGrid({
    area: { x: 0, y: 0, width: STAGE_WIDTH, height: tinFrame.y },
    count: guestCount,
    gap: 0,
  });
  return {
    tinFrame,
    tableFrame: { x: 0, y: tableTop, width: STAGE_WIDTH, height: tableHeight },
    treatFrames: layOutGrid({
      area: tinFrame,
      count: treatCount,
      columnCount: Math.ceil(treatCount / rowCount),
      gap: 0,
      maximumWidth: 80,
    }),
    seats: zoneFrames.map(frame => {
      const offsetX = getFrameCenter(frame).x - STAGE_WIDTH / 2;
      const x = STAGE_WIDTH / 2 + offsetX * TABLETOP_RATIO;
      const guestSize = Math.min(frame.width * 1.25, tableTop + 16);
      const plateWidth = Math.min(frame.width * TABLETOP_RATIO - 2, 132);
      return {
        frame,
        guestFrame: createCenteredFrame(
          { x, y: tableTop + 14 - guestSize / 2 },
          guestSize,
        ),
        plateFrame: createCenteredFrame(
          { x, y: tableTop + tableHeight * 0.47 },
          plateWidth,
          Math.min(plateWidth, tableHeight * 0.76),
        ),
      };
    }),
  };
}

/** Returns the frames of `count` treats on the plate at `plateFrame`. */
export function layOutPlate(plateFrame, count) {
  const { width, height } = plateFrame;
  return layOutGrid({
    area: createCenteredFrame(
      getFrameCenter(plateFrame),
      width * (count > 2 ? 0.78 : 0.9),
      height * 0.84,
    ),
    count,
    columnCount: Math.min(
      count,
      Math.ceil(Math.sqrt((count * width) / height)),
    ),
    gap: 0,
    maximumWidth: count > 2 ? 38 : 64,
  });
}
