import { TILE_ASPECT_RATIO } from '../../components/shared/PictureTile';

const MAXIMUM_PATH_WIDTH = 660;

/**
 * Places `stopCount` tiles in a zigzag. Each stop has its tile's `x` and `y`,
 * its `center`, the track's `entry` and `exit`, and `oppositeX`,
 * where a tile would be on the other side.
 */
export function layOutPath(stopCount, windowWidth) {
  const pathWidth = Math.min(windowWidth, MAXIMUM_PATH_WIDTH);
  const tileWidth = Math.max(120, pathWidth * 0.345);
  const tileHeight = tileWidth * TILE_ASPECT_RATIO;
  const leftX = (windowWidth - pathWidth) / 2 + pathWidth * 0.06;
  const rightX = windowWidth - leftX - tileWidth;
  const pitch = tileHeight * 0.92;
  const top = tileHeight * 0.2;

  const stops = Array.from({ length: stopCount }, (_, index) => {
    const isLeft = index % 2 === 0;
    const x = isLeft ? leftX : rightX;
    const y = top + index * pitch;
    return {
      x,
      y,
      isLeft,
      oppositeX: isLeft ? rightX : leftX,
      center: { x: x + tileWidth / 2, y: y + tileHeight / 2 },
      entry: { x: x + tileWidth / 2, y: y + tileHeight * 0.26 },
      exit: { x: x + tileWidth / 2, y: y + tileHeight * 0.74 },
    };
  });
  const height = top + (stopCount - 1) * pitch + tileHeight * 1.3;
  return { stops, tileWidth, tileHeight, height };
}
