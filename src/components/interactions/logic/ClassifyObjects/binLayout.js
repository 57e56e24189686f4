import { getFrameCenter, layOutGrid } from '../../../../utils/frames';

export const BIN_AREA = { x: 6, y: 148, width: 308, height: 228 };
const CRATE_COUNT = 4;
const CRATE_SIZE = { width: 150, height: 82 };
const MAXIMUM_BIN_SIZE = 140;
const SMALL_BIN_RATIO = 0.64;
const PLACED_SIZE = 64;
const STACK_STEP = 44;

function getBinSize(bin, frame) {
  const size =
    Math.min(frame.width, MAXIMUM_BIN_SIZE) *
    (bin.isSmall ? SMALL_BIN_RATIO : 1);
  return { width: size, height: size };
}

/**
 * Returns `bins` as drop zones. Each has its `frame`, which includes the space
 * above the container, and the container's `size`. Four bins are wide crates
 * in two rows; fewer stand in one row.
 */
export function layOutBins(bins) {
  const isCrate = bins.length === CRATE_COUNT;
  const frames = layOutGrid({
    area: BIN_AREA,
    count: bins.length,
    columnCount: isCrate ? 2 : bins.length,
    gap: 2,
  });
  return bins.map((bin, index) => ({
    ...bin,
    isCrate,
    frame: frames[index],
    size: isCrate ? CRATE_SIZE : getBinSize(bin, frames[index]),
  }));
}

/** Returns the frame of the `index`th of `count` pieces in `zone`: side by side in a crate, else piled up. */
export function getPlacedFrame({ frame, size, isCrate }, index, count) {
  const rimY = frame.y + frame.height - size.height * 0.7;
  const offsetX = isCrate
    ? (index - (count - 1) / 2) * (110 / Math.max(count, 2))
    : 0;
  const offsetY = isCrate ? 0 : -index * STACK_STEP;
  return {
    x: getFrameCenter(frame).x - PLACED_SIZE / 2 + offsetX,
    y: rimY - PLACED_SIZE * 0.85 + offsetY,
    width: PLACED_SIZE,
    height: PLACED_SIZE,
  };
}
