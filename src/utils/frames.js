/* A frame is `{ x, y, width, height }` and a point is `{ x, y }`. */

export function getFrameCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredFrame(center, width, height = width) {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns the distance from `point` to the nearest edge of `frame`, or 0 inside it. */
export function getDistanceToFrame(point, frame) {
  return Math.hypot(
    Math.max(frame.x - point.x, 0, point.x - frame.x - frame.width),
    Math.max(frame.y - point.y, 0, point.y - frame.y - frame.height),
  );
}

/**
 * Returns `count` frames centred in `area`, row by row, each as large as fits
 * up to `maximumWidth` by `maximumHeight`. A short last row is centred.
 */
export function layOutGrid({
  area,
  count,
  columnCount = count,
  gap = 8,
  maximumWidth = Infinity,
  maximumHeight = maximumWidth,
}) {
  const rowCount = Math.ceil(count / columnCount);
  const fitCells = (length, cellCount) =>
    (length - gap * (cellCount - 1)) / cellCount;
  const width = Math.min(maximumWidth, fitCells(area.width, columnCount));
  const height = Math.min(maximumHeight, fitCells(area.height, rowCount));
  const center = getFrameCenter(area);
  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columnCount);
    const rowLength = Math.min(columnCount, count - row * columnCount);
    const column = index % columnCount;
    return createCenteredFrame(
      {
        x: center.x + (column - (rowLength - 1) / 2) * (width + gap),
        y: center.y + (row - (rowCount - 1) / 2) * (height + gap),
      },
      width,
      height,
    );
  });
}
