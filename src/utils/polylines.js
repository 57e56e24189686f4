/* A polyline is a list of one or more points, each `[x, y]`. */

/** SVG path data that draws nothing, for an animated path with no points yet. */
export const EMPTY_PATH = 'M0 0';

/** Returns SVG path data. A single point gives a dot under a round line cap. */
export function formatPolyline(points) {
  'worklet';
  const coordinates = points.map(point => point.join(' '));
  return `M${coordinates[0]}L${coordinates.join(' ')}`;
}

/** Returns the distance along the polyline to each of its points. */
export function measurePolyline(points) {
  let distance = 0;
  return points.map(([x, y], index) => {
    const [previousX, previousY] = points[Math.max(0, index - 1)];
    distance += Math.hypot(x - previousX, y - previousY);
    return distance;
  });
}

/** Returns the point at `fraction` of the polyline's length; `distances` is its measurePolyline. */
export function getPolylinePoint(points, distances, fraction) {
  'worklet';
  const distance = fraction * distances[distances.length - 1];
  const index = distances.findIndex(value => value >= distance);
  if (index <= 0) {
    return points[index === 0 ? 0 : points.length - 1];
  }
  const from = points[index - 1];
  const to = points[index];
  const ratio =
    (distance - distances[index - 1]) /
    (distances[index] - distances[index - 1]);
  return [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio,
  ];
}

/** Returns the point `distance` along the polyline, and the `angle` of travel there in degrees. */
export function getPolylineTangent(points, distance, lookBehind) {
  const distances = measurePolyline(points);
  const length = distances[distances.length - 1];
  const [x, y] = getPolylinePoint(points, distances, distance / length);
  const [fromX, fromY] = getPolylinePoint(
    points,
    distances,
    (distance - lookBehind) / length,
  );
  return { x, y, angle: (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI };
}
