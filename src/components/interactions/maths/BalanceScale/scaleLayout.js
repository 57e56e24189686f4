import range from 'lodash/range';
import { createCenteredFrame } from '../../../../utils/frames';

export const PIVOT = { x: 160, y: 186 };
export const MAXIMUM_ANGLE = 12;
export const LEFT = -1;
export const RIGHT = 1;
export const CRATE_FRAME = { x: 0, y: 300, width: 320, height: 80 };

const ARM_LENGTH = 88;
const PAN_WIDTH = 140;
const PAN_HEIGHT = 64;
const PAN_TOP = PIVOT.y - 59;
const RIM_Y = PAN_TOP + 7;
const ROW_OVERLAP = 0.2;

export const MAXIMUM_PAN_OFFSET =
  ARM_LENGTH * Math.sin((MAXIMUM_ANGLE * Math.PI) / 180);

const getPanX = side => PIVOT.x + side * ARM_LENGTH;

/** Returns the frame of the level pan on `side`, which is LEFT or RIGHT. */
export function getPanFrame(side) {
  return {
    x: getPanX(side) - PAN_WIDTH / 2,
    y: PAN_TOP,
    width: PAN_WIDTH,
    height: PAN_HEIGHT,
  };
}

/** Returns the drop zone of the pan on `side`, including the space above it. */
export function getPanZoneFrame(side) {
  return { ...getPanFrame(side), y: 20, height: PIVOT.y - 10 };
}

/** Returns the frames of `count` loads of `size`, piled as a pyramid on the pan on `side`. */
export function layOutPile({ side, tilt, count, size }) {
  const baseLength = Math.min(count, Math.floor(PAN_WIDTH / size));
  const bottom = RIM_Y + side * tilt * MAXIMUM_PAN_OFFSET;
  return range(count)
    .flatMap(row => {
      const rowLength = Math.max(1, baseLength - row);
      return range(rowLength).map(column =>
        createCenteredFrame(
          {
            x: getPanX(side) + (column - (rowLength - 1) / 2) * size * 0.94,
            y: bottom - size / 2 - row * size * (1 - ROW_OVERLAP),
          },
          size,
        ),
      );
    })
    .slice(0, count);
}
