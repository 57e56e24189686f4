const sum = require('lodash/sum');
const computeAssignment = require('munkres-js');

const GRID_SIZE = 100;
// Keeps a flat character such as 一 from being stretched to fill the grid.
const MINIMUM_SPAN_RATIO = 0.45;

function getBox(points) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** Returns `[left, top, right, bottom]` of each median on the reference's 0 to 100 grid. */
function getNormalizedBoxes(medians) {
  const [left, top, right, bottom] = getBox(medians.flat());
  const centers = [(left + right) / 2, (top + bottom) / 2];
  const spans = [right - left, bottom - top];
  const minimumSpan = MINIMUM_SPAN_RATIO * Math.max(...spans);
  const normalizeValue = (value, axis) =>
    GRID_SIZE *
    (0.5 + (value - centers[axis]) / Math.max(spans[axis], minimumSpan));
  return medians.map(median =>
    getBox(median).map((value, index) => normalizeValue(value, index % 2)),
  );
}

/**
 * Returns, for each median, the index of the reference box that the minimum-cost
 * assignment gives it. The strokes are in reference order if that is the identity.
 */
function assignStrokes(medians, referenceBoxes) {
  const costs = getNormalizedBoxes(medians).map(box =>
    referenceBoxes.map(referenceBox =>
      sum(box.map((value, index) => (value - referenceBox[index]) ** 2)),
    ),
  );
  return computeAssignment(costs).map(([, boxIndex]) => boxIndex);
}

module.exports = { assignStrokes };
