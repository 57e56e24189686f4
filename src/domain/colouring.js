import chunk from 'lodash/chunk';
import findLast from 'lodash/findLast';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

export const PAGE_SIZE = 300;
const SEGMENTS_PER_CURVE = 8;

function flattenCurve(controlPoints) {
  return range(1, SEGMENTS_PER_CURVE + 1).map(step => {
    const after = step / SEGMENTS_PER_CURVE;
    const before = 1 - after;
    const weights = [
      before ** 3,
      3 * before ** 2 * after,
      3 * before * after ** 2,
      after ** 3,
    ];
    return [0, 1].map(axis =>
      weights.reduce(
        (sum, weight, index) => sum + weight * controlPoints[index][axis],
        0,
      ),
    );
  });
}

/** Returns a polygon for each subpath of `path`, which has only absolute M, L, C and Z. */
const flattenPath = memoize(path =>
  path.match(/M[^M]+/g).map(subpath => {
    const polygon = [];
    subpath.match(/[MLC][^MLCZ]+/g).forEach(command => {
      const points = chunk(command.slice(1).split(' ').map(Number), 2);
      const start = polygon[polygon.length - 1];
      polygon.push(
        ...(command[0] === 'C' ? flattenCurve([start, ...points]) : points),
      );
    });
    return polygon.map(([x, y]) => ({ x, y }));
  }),
);

/** The even-odd rule, with a ray to the right of the point. */
function isInPolygon({ x, y }, polygon) {
  let isInside = false;
  let from = polygon[polygon.length - 1];
  polygon.forEach(to => {
    if (
      from.y > y !== to.y > y &&
      x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)
    ) {
      isInside = !isInside;
    }
    from = to;
  });
  return isInside;
}

export function getRegions(page) {
  return page.shapes.filter(({ id }) => id);
}

/** Returns the id of the topmost region of `page` at `point`, or undefined outside the page. */
export function findRegionId(page, point) {
  return findLast(getRegions(page), ({ path }) =>
    flattenPath(path).some(polygon => isInPolygon(point, polygon)),
  )?.id;
}

/** Returns the ids of the regions without an entry in `fills`, which maps region ids to colour ids. */
export function getBlankRegionIds(page, fills) {
  return getRegions(page)
    .map(({ id }) => id)
    .filter(id => !fills[id]);
}
