import { layOutGrid } from '../../../../utils/frames';

export const SCENE_FRAME = { x: 0, y: 0, width: 320, height: 304 };
export const TOOLBAR_AREA = { x: 4, y: 308, width: 312, height: 70 };
const BASELINES_BY_ROW = { back: 150, front: 292 };
const ROW_WIDTH = 312;

/** Returns `spots`, each with the `frame` on which it stands in its `row`. */
export function layOutSpots(spots) {
  const size = spots.length > 3 ? 104 : 128;
  return Object.entries(BASELINES_BY_ROW).flatMap(([row, baseline]) => {
    const rowSpots = spots.filter(spot => spot.row === row);
    const frames = layOutGrid({
      area: { x: 4, y: baseline - size, width: ROW_WIDTH, height: size },
      count: rowSpots.length,
      gap: rowSpots.length > 2 ? 0 : 32,
      maximumWidth: size,
    });
    return rowSpots.map((spot, index) => ({ ...spot, frame: frames[index] }));
  });
}
