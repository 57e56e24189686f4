import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';

export const BOARD_FRAME = { x: 70, y: 2, width: 180, height: 180 };
export const BOARD_CENTER = getFrameCenter(BOARD_FRAME);
export const GLYPH_FRAME = createCenteredFrame(BOARD_CENTER, 140);
export const SIDE_FRAME = { x: 1, y: 72, width: 68, height: 68 };

const SLOT_AREA = { x: 14, y: 196, width: 292, height: 72 };

/** Returns `count` frames in a row on the workbench, with room for a sign between them. */
export function layOutBench(count) {
  return layOutGrid({ area: SLOT_AREA, count, gap: 32, maximumWidth: 72 });
}
