import { layOutGrid } from '../../utils/frames';

/* Frames on the stage. */
export const BOARD = { x: 24, y: 8, width: 272, height: 272 };
export const BOARD_MOUNT = { x: 17, y: 1, width: 286, height: 286 };
export const TRAY = { x: 4, y: 293, width: 312, height: 86 };
export const TRAY_SLOTS = layOutGrid({ area: TRAY, count: 4, gap: 0 });
