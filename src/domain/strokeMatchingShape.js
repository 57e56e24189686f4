/** Points that describe a stroke, evenly spaced along it. */
export const SAMPLE_COUNT = 12;

/** Movements shorter than this, in box units, are tremor and add no length. */
const TREMOR_DISTANCE = 40;

export function getDistance(first, second) {
  const deltaX = first[0] - second[0];
  const deltaY = first[1] - second[1];
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/**
 * Returns the `vertices` of `points` without tremor, and the `distances` to each
 * along the line. There are at least two vertices, even for a tap.
 */
function removeTremor(points) {
  const vertices = [points[0]];
  const distances = [0];
  const appendVertex = point => {
    const last = vertices.length - 1;
    distances.push(distances[last] + getDistance(vertices[last], point));
    vertices.push(point);
  };
  for (let index = 1; index < points.length - 1; index += 1) {
    const vertex = vertices[vertices.length - 1];
    if (getDistance(vertex, points[index]) >= TREMOR_DISTANCE) {
      appendVertex(points[index]);
    }
  }
  appendVertex(points[points.length - 1]);
  return { vertices, distances };
}

/** Returns the coordinates `xs` and `ys` of the samples along the line. */
function sampleLine({ vertices, distances }, length) {
  const xs = [];
  const ys = [];
  let end = 1;
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const distance = (length * index) / (SAMPLE_COUNT - 1);
    while (end < vertices.length - 1 && distances[end] < distance) {
      end += 1;
    }
    const from = vertices[end - 1];
    const to = vertices[end];
    const segmentLength = distances[end] - distances[end - 1];
    const fraction =
      segmentLength === 0 ? 0 : (distance - distances[end - 1]) / segmentLength;
    xs.push(from[0] + (to[0] - from[0]) * fraction);
    ys.push(from[1] + (to[1] - from[1]) * fraction);
  }
  return { xs, ys };
}

function getMean(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) {
    sum += values[index];
  }
  return sum / values.length;
}

/**
 * Describes the line through `points`: its `length`, `start`, `end` and `center`,
 * its samples `xs` and `ys` relative to the centre, and their `variance`.
 */
export function describeStroke(points) {
  const line = removeTremor(points);
  const length = line.distances[line.distances.length - 1];
  const { xs, ys } = sampleLine(line, length);
  const center = [getMean(xs), getMean(ys)];
  let variance = 0;
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    xs[index] -= center[0];
    ys[index] -= center[1];
    variance += (xs[index] * xs[index] + ys[index] * ys[index]) / SAMPLE_COUNT;
  }
  const start = points[0];
  const end = points[points.length - 1];
  return { length, start, end, center, xs, ys, variance };
}

/** Returns the distance from `point` to the nearest sample of a described `stroke`. */
export function getDistanceToStroke(point, { center, xs, ys }) {
  const offset = [point[0] - center[0], point[1] - center[1]];
  return Math.min(...xs.map((x, index) => getDistance(offset, [x, ys[index]])));
}

/**
 * Returns 1 if two described strokes have the same shape and direction, whatever
 * their size and position, down to -1 if they are opposite; 0 if either is a
 * point. With `isReversed`, `stroke` is read from its end.
 */
export function correlateStrokes(stroke, template, isReversed) {
  let sum = 0;
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const strokeIndex = isReversed ? SAMPLE_COUNT - 1 - index : index;
    sum +=
      stroke.xs[strokeIndex] * template.xs[index] +
      stroke.ys[strokeIndex] * template.ys[index];
  }
  const scale = SAMPLE_COUNT * Math.sqrt(stroke.variance * template.variance);
  return scale < 1 ? 0 : sum / scale;
}
