import {
  SAMPLE_COUNT,
  correlateStrokes,
  describeStroke,
  getDistance,
  getDistanceToStroke,
} from './strokeMatchingShape';

/* Lengths and costs are in units of the 1024 box. docs/handwriting.md explains them. */

const SHAPE_COST_WEIGHT = 2;
const LENGTH_COST_WEIGHT = 40;
const DIRECTION_COST_WEIGHT = 100;
/** Added to both lengths before their ratio is taken, which steadies it for dots. */
const LENGTH_PADDING = 40;
/** Another stroke must cost this much less before the order counts as wrong. */
const EARLIER_STROKE_MARGIN = 15;
const LATER_STROKE_MARGIN = 35;
const MAXIMUM_CENTER_DISTANCE = 260;
const MINIMUM_CORRELATION = 0.6;

/** A template this short, the dot of i or j, has no direction. */
const MAXIMUM_POINT_LENGTH = 10;
const MAXIMUM_POINT_DISTANCE = 130;
/** A template this short is a dot (點) or a tick, which any flick in its direction completes. */
const MAXIMUM_DOT_LENGTH = 280;
const MINIMUM_DOT_CORRELATION = 0.2;

/** A stroke with both ends this near the template is being traced, so must cover more of it. */
const TRACING_DISTANCE = 60;
const MINIMUM_TRACED_LENGTH_RATIO = 0.57;
const MINIMUM_FREEHAND_LENGTH_RATIO = 0.3;
const MAXIMUM_LENGTH_RATIO = 1.5;
const OVERSHOOT_LENGTH = 250;

const templatesByMedians = new WeakMap();

function getTemplates(medians) {
  if (!templatesByMedians.has(medians)) {
    templatesByMedians.set(medians, medians.map(describeStroke));
  }
  return templatesByMedians.get(medians);
}

/** Sums how far `stroke` is from `template` in position, shape, length and direction. */
function getCost(stroke, template) {
  const correlation = correlateStrokes(stroke, template, false);
  const covariance =
    correlation * Math.sqrt(stroke.variance * template.variance);
  const shapeDistance = Math.sqrt(
    Math.max(0, stroke.variance + template.variance - 2 * covariance),
  );
  const lengthRatio =
    (stroke.length + LENGTH_PADDING) / (template.length + LENGTH_PADDING);
  return (
    getDistance(stroke.center, template.center) +
    SHAPE_COST_WEIGHT * shapeDistance +
    LENGTH_COST_WEIGHT * Math.abs(Math.log(lengthRatio)) +
    DIRECTION_COST_WEIGHT * Math.sqrt(Math.max(0, 1 - correlation))
  );
}

function isIncomplete(stroke, template) {
  // The samples of a long template are further apart than TRACING_DISTANCE.
  const tolerance = Math.max(TRACING_DISTANCE, template.length / SAMPLE_COUNT);
  const isTraced =
    getDistanceToStroke(stroke.start, template) < tolerance &&
    getDistanceToStroke(stroke.end, template) < tolerance;
  const minimumRatio = isTraced
    ? MINIMUM_TRACED_LENGTH_RATIO
    : MINIMUM_FREEHAND_LENGTH_RATIO;
  return stroke.length < template.length * minimumRatio;
}

function isOtherStroke(stroke, templates, strokeIndex) {
  const expectedCost = getCost(stroke, templates[strokeIndex]);
  return templates.some((template, index) => {
    const margin =
      index < strokeIndex ? EARLIER_STROKE_MARGIN : LATER_STROKE_MARGIN;
    return getCost(stroke, template) + margin < expectedCost;
  });
}

function getReason(stroke, templates, strokeIndex) {
  const template = templates[strokeIndex];
  if (
    stroke.length >
    template.length * MAXIMUM_LENGTH_RATIO + OVERSHOOT_LENGTH
  ) {
    return 'tooLong';
  }
  const distance = getDistance(stroke.center, template.center);
  if (template.length <= MAXIMUM_POINT_LENGTH) {
    return distance <= MAXIMUM_POINT_DISTANCE ? 'match' : 'wrongPosition';
  }
  const correlation = correlateStrokes(stroke, template, false);
  if (correlation < correlateStrokes(stroke, template, true)) {
    return 'wrongDirection';
  }
  const isDot = template.length <= MAXIMUM_DOT_LENGTH;
  if (!isDot && isIncomplete(stroke, template)) {
    return 'tooShort';
  }
  if (isOtherStroke(stroke, templates, strokeIndex)) {
    return 'wrongOrder';
  }
  if (correlation < (isDot ? MINIMUM_DOT_CORRELATION : MINIMUM_CORRELATION)) {
    return 'wrongShape';
  }
  return distance <= MAXIMUM_CENTER_DISTANCE ? 'match' : 'wrongPosition';
}

/**
 * Decides whether `points` (one or more) are stroke `strokeIndex` of the glyph
 * whose centre lines are `medians`. Points are [x, y] in a 1024 box, y down.
 * Returns `{ isMatch, reason }`; `reason` is the first test that failed, of
 * 'tooLong', 'wrongDirection', 'tooShort', 'wrongOrder', 'wrongShape' and
 * 'wrongPosition', or else 'match'.
 */
export function matchStroke({ points, medians, strokeIndex }) {
  const stroke = describeStroke(points);
  const reason = getReason(stroke, getTemplates(medians), strokeIndex);
  return { isMatch: reason === 'match', reason };
}
