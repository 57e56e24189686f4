import { layOutGrid } from '../../../../utils/frames';

export const BOAT_FRAME = { x: 0, y: 0, width: 320, height: 150 };
export const SAIL_FRAME = { x: 230, y: 21, width: 74, height: 74 };
/** Where the line leaves the rod in fishing_boat. */
export const ROD_TIP = { x: 22, y: 14 };

const SEA_AREA = { x: 4, y: 158, width: 312, height: 220 };
const FISH_SIZE = { width: 152, height: 101 };
const STAGGER_DISTANCE = 56;
const MOUTH_RATIOS = { x: 0.06, y: 0.58 };
const RESTING_HOOK = { x: ROD_TIP.x, y: 140 };
const RAISED_HOOK = { x: ROD_TIP.x, y: 76 };

/** The success progress at which the hook reaches the fish, starts to rise, and stops. */
export const CATCH_PHASES = [0, 0.3, 0.45, 1];

/** Returns a frame for each of `count` fish. Two fish swim on a diagonal, and more in rows of two. */
export function layOutFish(count) {
  const isDiagonal = count === 2;
  return layOutGrid({
    area: SEA_AREA,
    count,
    columnCount: 2,
    maximumWidth: FISH_SIZE.width,
    maximumHeight: FISH_SIZE.height,
  }).map((frame, index) => ({
    ...frame,
    y: frame.y + (isDiagonal ? (1 - 2 * index) * STAGGER_DISTANCE : 0),
  }));
}

function getMouth({ x, y, width, height }) {
  return { x: x + width * MOUTH_RATIOS.x, y: y + height * MOUTH_RATIOS.y };
}

/** Returns the hook's position at each of CATCH_PHASES, when it catches the fish on `frame`. */
export function getHookPath(frame) {
  return [RESTING_HOOK, getMouth(frame), getMouth(frame), RAISED_HOOK];
}

/** Returns how far the fish on `frame` travels when it is reeled in. */
export function getReelOffset(frame) {
  const mouth = getMouth(frame);
  return { x: RAISED_HOOK.x - mouth.x, y: RAISED_HOOK.y - mouth.y };
}
