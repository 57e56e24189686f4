import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../../utils/frames';
import { createSeededRandom, sampleItems } from '../../../../utils/random';

const TRAY_AREA = { x: 16, y: 22, width: 288, height: 226 };
const FULL_TRAY = { area: TRAY_AREA, count: 12, columnCount: 4, gap: 0 };
const SCATTERED_SIZE = 64;
const SCATTER_DISTANCE = 8;

function getColumnCount(count) {
  if (count <= 3) {
    return count;
  }
  return count <= 6 ? Math.ceil(count / 2) : 4;
}

function scatterFrames(count, random) {
  const getOffset = () => (random() - 0.5) * SCATTER_DISTANCE;
  return sampleItems(layOutGrid(FULL_TRAY), count, random).map(cell => {
    const { x, y } = getFrameCenter(cell);
    const center = { x: x + getOffset(), y: y + getOffset() };
    return createCenteredFrame(center, SCATTERED_SIZE);
  });
}

/** Returns `count` frames on the trolley's tray: in rows, or scattered according to `seed`. */
export function layOutTray({ count, isScattered, seed }) {
  return isScattered
    ? scatterFrames(count, createSeededRandom(seed))
    : layOutGrid({
        area: TRAY_AREA,
        count,
        columnCount: getColumnCount(count),
        gap: 0,
        maximumWidth: 110,
        maximumHeight: count > 6 ? 84 : 110,
      });
}
