/*
 * The strokes in progress on a drawing surface, one for each touch. A stroke is
 * `{ id, points, hasMoved }`, where `id` is the touch's. A point is `[x, y]`, on
 * a surface about 1000 units wide.
 */

const MINIMUM_POINT_DISTANCE = 5;
/** A touch that stays within this distance of its first point is a tap or a resting palm. */
const STATIONARY_DISTANCE = 40;

function getDistance([fromX, fromY], [toX, toY]) {
  'worklet';
  return Math.hypot(toX - fromX, toY - fromY);
}

export function startStroke(strokes, id, point) {
  'worklet';
  return [...strokes, { id, points: [point], hasMoved: false }];
}

/** Returns `stroke` with `point` appended, or `stroke` itself if `point` is too near its end. */
export function extendStroke(stroke, point) {
  'worklet';
  const { id, points, hasMoved } = stroke;
  if (getDistance(points[points.length - 1], point) < MINIMUM_POINT_DISTANCE) {
    return stroke;
  }
  return {
    id,
    points: [...points, point],
    hasMoved: hasMoved || getDistance(points[0], point) > STATIONARY_DISTANCE,
  };
}

/**
 * Lifts the touch `id`, and returns `{ endedStroke, remainingStrokes }`. A
 * stationary touch is discarded as a palm if it outlasts another stroke, or if
 * it lifts during a moving one, in which case `endedStroke` is null.
 */
export function endStroke(strokes, id) {
  'worklet';
  const stroke = strokes.find(other => other.id === id);
  if (!stroke) {
    return { endedStroke: null, remainingStrokes: strokes };
  }
  const remainingStrokes = strokes.filter(
    other => other !== stroke && other.hasMoved,
  );
  const isPalm = !stroke.hasMoved && remainingStrokes.length > 0;
  return { endedStroke: isPalm ? null : stroke, remainingStrokes };
}
