import max from 'lodash/max';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

/*
 * Shapes lie on a square grid. The diagonals cut each cell into four sectors,
 * and a polygon covers the sectors whose sample point it contains. A position
 * is `{ shapeId, turn, x, y, sectors }`: `turn` counts clockwise quarter turns,
 * and (x, y) is the top left of the turned shape's bounding box.
 */
// prettier-ignore
const SAMPLE_OFFSETS = [[0.5, 0.15], [0.85, 0.5], [0.5, 0.85], [0.15, 0.5]];
const MAXIMUM_ROW_COUNT = 10;

export function measurePolygon(points) {
  return {
    width: max(points.map(([x]) => x)),
    height: max(points.map(([, y]) => y)),
  };
}

export function turnPolygon(points, turn) {
  const { height } = measurePolygon(points);
  return turn === 0
    ? points
    : turnPolygon(
        points.map(([x, y]) => [height - y, x]),
        turn - 1,
      );
}

/** Even-odd ray casting. */
function containsPoint(points, [x, y]) {
  const crossings = points.filter(([x1, y1], index) => {
    const [x2, y2] = points[(index + 1) % points.length];
    return y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
  });
  return crossings.length % 2 === 1;
}

const getFirstSector = (x, y) =>
  (x * MAXIMUM_ROW_COUNT + y) * SAMPLE_OFFSETS.length;

/** Returns the ascending ids of the sectors that `points` covers when moved by (`left`, `top`). */
export function listSectors(points, left = 0, top = 0) {
  const { width, height } = measurePolygon(points);
  return range(width).flatMap(x =>
    range(height).flatMap(y =>
      SAMPLE_OFFSETS.flatMap(([offsetX, offsetY], index) =>
        containsPoint(points, [x + offsetX, y + offsetY])
          ? [getFirstSector(left + x, top + y) + index]
          : [],
      ),
    ),
  );
}

/** Returns every position of the shape `shapeId` that lies wholly inside the polygon `outline`. */
export function listPositions(shapeId, { points, turnCount }, outline) {
  const outlineSectors = new Set(listSectors(outline));
  const { width, height } = measurePolygon(outline);
  return range(turnCount).flatMap(turn => {
    const originSectors = listSectors(turnPolygon(points, turn));
    return range(width)
      .flatMap(x =>
        range(height).map(y => ({
          shapeId,
          turn,
          x,
          y,
          sectors: originSectors.map(id => id + getFirstSector(x, y)),
        })),
      )
      .filter(({ sectors }) => sectors.every(id => outlineSectors.has(id)));
  });
}

/** Returns the `positions` that share no sector with any of `takenPositions`. */
export function listFreePositions(positions, takenPositions) {
  const takenSectors = new Set(
    takenPositions.flatMap(({ sectors }) => sectors),
  );
  return positions.filter(
    ({ sectors }) => !sectors.some(id => takenSectors.has(id)),
  );
}

/** Returns the one of `positions` nearest to the point `corner`, if it is within `maximumDistance`. */
export function findNearestPosition(positions, corner, maximumDistance) {
  const getDistance = ({ x, y }) => Math.hypot(x - corner.x, y - corner.y);
  return minBy(
    positions.filter(position => getDistance(position) <= maximumDistance),
    getDistance,
  );
}

/**
 * Covers exactly `sectors` with some of `pieces`, each `{ id, shapeId }`, on
 * the given `positions`. Returns `[{ pieceId, position }]`, or null if impossible.
 */
export function solveTiling({ sectors, pieces, positions }) {
  if (sectors.length === 0) {
    return [];
  }
  for (const position of positions) {
    const piece = pieces.find(({ shapeId }) => shapeId === position.shapeId);
    if (piece && position.sectors.includes(sectors[0])) {
      const remainder = solveTiling({
        sectors: sectors.filter(id => !position.sectors.includes(id)),
        pieces: pieces.filter(other => other !== piece),
        positions: listFreePositions(positions, [position]),
      });
      if (remainder) {
        return [{ pieceId: piece.id, position }, ...remainder];
      }
    }
  }
  return null;
}
