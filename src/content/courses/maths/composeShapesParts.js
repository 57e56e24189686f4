import range from 'lodash/range';
import round from 'lodash/round';
import { createCantoneseClip } from '../../clips';

const ARC_STEP_DEGREES = 10;

/** Returns points on the unit circle around (1, 1), clockwise from its left. */
function createArc(degrees) {
  return range(0, degrees + 1, ARC_STEP_DEGREES).map(angle => {
    const radians = (angle * Math.PI) / 180;
    return [round(1 - Math.cos(radians), 3), round(1 - Math.sin(radians), 3)];
  });
}

const createName = (zhHant, en) => ({
  label: { zhHant, en },
  audio: createCantoneseClip(zhHant),
});

const NAMES = {
  square: createName('正方形', 'square'),
  rectangle: createName('長方形', 'rectangle'),
  triangle: createName('三角形', 'triangle'),
  circle: createName('圓形', 'circle'),
  semicircle: createName('半圓形', 'semicircle'),
  trapezium: createName('梯形', 'trapezium'),
  parallelogram: createName('平行四邊形', 'parallelogram'),
};

/**
 * `points` is the polygon in grid units, y down, with its bounding box at the
 * origin. `turnCount` is how many of the four quarter turns look different.
 */
// prettier-ignore
export const SHAPES = {
  square: { ...NAMES.square, turnCount: 1, points: [[0, 0], [2, 0], [2, 2], [0, 2]] },
  slab: { ...NAMES.rectangle, turnCount: 2, points: [[0, 0], [2, 0], [2, 1], [0, 1]] },
  tower: { ...NAMES.rectangle, turnCount: 2, points: [[0, 0], [2, 0], [2, 3], [0, 3]] },
  podium: { ...NAMES.rectangle, turnCount: 2, points: [[0, 0], [4, 0], [4, 2], [0, 2]] },
  roof: { ...NAMES.triangle, turnCount: 4, points: [[1, 0], [2, 1], [0, 1]] },
  spire: { ...NAMES.triangle, turnCount: 4, points: [[1, 0], [2, 2], [0, 2]] },
  ramp: { ...NAMES.triangle, turnCount: 4, points: [[0, 0], [2, 2], [0, 2]] },
  dome: { ...NAMES.semicircle, turnCount: 4, points: createArc(180) },
  globe: { ...NAMES.circle, turnCount: 1, points: createArc(360 - ARC_STEP_DEGREES) },
  mansard: { ...NAMES.trapezium, turnCount: 4, points: [[0.4, 0], [1.6, 0], [2, 1], [0, 1]] },
  smallSquare: { ...NAMES.square, turnCount: 1, points: [[0, 0], [1, 0], [1, 1], [0, 1]] },
  smallRamp: { ...NAMES.triangle, turnCount: 4, points: [[0, 0], [1, 1], [0, 1]] },
  parallelogram: { ...NAMES.parallelogram, turnCount: 2, points: [[1, 0], [2, 0], [1, 1], [0, 1]] },
};
