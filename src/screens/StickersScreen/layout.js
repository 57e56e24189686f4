import clamp from 'lodash/clamp';
import { STAGE_WIDTH } from '../../config/constants';
import { createCenteredFrame, layOutGrid } from '../../utils/frames';

/* Frames are in stage units. Stored placements refer to SCENE_FRAME. */
export const BOARD_HEIGHT = 474;
export const SCENE_FRAME = { x: 8, y: 4, width: 304, height: 330 };
export const SHEET_FRAME = { x: 0, y: 340, width: STAGE_WIDTH, height: 134 };

const PLACED_SIZE = 72;
const SLOT_SIZE = 64;

export const SLOT_FRAMES = layOutGrid({
  area: SHEET_FRAME,
  count: 10,
  columnCount: 5,
  gap: 0,
  maximumWidth: SLOT_SIZE,
});

export function getPlacementFrame(placement) {
  return createCenteredFrame(placement, PLACED_SIZE);
}

export function isOverSheet(point) {
  return point.y >= SHEET_FRAME.y;
}

/** Returns the centre nearest to `point` at which a sticker lies wholly on the scene. */
export function clampToScene(point) {
  const { x, y, width, height } = SCENE_FRAME;
  const inset = PLACED_SIZE / 2;
  return {
    x: Math.round(clamp(point.x, x + inset, x + width - inset)),
    y: Math.round(clamp(point.y, y + inset, y + height - inset)),
  };
}
