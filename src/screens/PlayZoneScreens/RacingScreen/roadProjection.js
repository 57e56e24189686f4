import {
  VIEW_DISTANCE,
  getPerspectiveScale,
} from '../../../domain/harbourRace';

export const HORIZON_SCALE = getPerspectiveScale(VIEW_DISTANCE);
/** How far behind the vehicle a thing is still drawn. */
export const REAR_DISTANCE = 1;
const FADE_DISTANCE = 0.8;

/** Returns the road's geometry in window points. Ground drawn at scale s is at `vanishingY + s * depth`. */
export function getRoadLayout(width, height) {
  const horizonY = 0.31 * height;
  const vehicleY = 0.87 * height;
  const depth = (vehicleY - horizonY) / (1 - HORIZON_SCALE);
  return {
    width,
    height,
    horizonY,
    vehicleY,
    depth,
    vanishingY: vehicleY - depth,
    centerX: width / 2,
    laneWidth: Math.min(width / 3.2, height / 5),
  };
}

/** Projects the ground `offset` lane widths right of the middle and `distanceAhead` of the vehicle. */
export function projectRoadPoint(road, offset, distanceAhead) {
  'worklet';
  const distance = Math.max(
    -REAR_DISTANCE,
    Math.min(VIEW_DISTANCE, distanceAhead),
  );
  const scale = getPerspectiveScale(distance);
  return {
    x: road.centerX + offset * road.laneWidth * scale,
    y: road.vanishingY + road.depth * scale,
    scale,
    opacity:
      distance > -REAR_DISTANCE
        ? Math.min(1, (VIEW_DISTANCE - distance) / FADE_DISTANCE)
        : 0,
  };
}

/** Returns how far ahead the scenery at `position` is, when it returns to the horizon after passing. */
export function getLoopedDistance(position, distance) {
  'worklet';
  const period = VIEW_DISTANCE + REAR_DISTANCE;
  return ((((position - distance) % period) + period) % period) - REAR_DISTANCE;
}

/** Returns the offset, in lane widths, of the road under the window point `{ x, y }`. */
export function getRoadOffset(road, { x, y }) {
  'worklet';
  const scale = Math.max(HORIZON_SCALE, (y - road.vanishingY) / road.depth);
  return (x - road.centerX) / (road.laneWidth * scale);
}
