/* Geometry of things that turn. Angles are degrees, clockwise from the top. */

/** Returns `value` modulo `period`, from 0 up to `period` for negative values too. */
export function wrapValue(value, period) {
  'worklet';
  return ((value % period) + period) % period;
}

export function getAngleOfPoint(point, center) {
  'worklet';
  const radians = Math.atan2(point.x - center.x, center.y - point.y);
  return wrapValue((radians * 180) / Math.PI, 360);
}

export function getPointAtAngle(angle, radius, center) {
  'worklet';
  const radians = (angle * Math.PI) / 180;
  return {
    x: center.x + radius * Math.sin(radians),
    y: center.y - radius * Math.cos(radians),
  };
}

/** Returns the signed rotation, of at most half a turn, from `fromAngle` to `toAngle`. */
export function getShortestRotation(fromAngle, toAngle) {
  'worklet';
  return wrapValue(toAngle - fromAngle + 180, 360) - 180;
}

export function roundToStep(value, step) {
  'worklet';
  return Math.round(value / step) * step;
}

export function getPointDistance(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns points along the arc of `rotation` degrees that begins at `startAngle`. */
export function getArcPoints({ startAngle, rotation, radius, center }) {
  const segmentCount = 8;
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getPointAtAngle(
      startAngle + (rotation * index) / segmentCount,
      radius,
      center,
    ),
  );
}
