import range from 'lodash/range';

/* A grid is `{ columnCount, rowCount }`, and a cell is its index in reading order. */
const OFFSETS = { left: [-1, 0], up: [0, -1], down: [0, 1], right: [1, 0] };

export const DIRECTIONS = Object.keys(OFFSETS);

export function listCells({ columnCount, rowCount }) {
  return range(columnCount * rowCount);
}

export function getCellCoordinates({ columnCount }, cell) {
  return { column: cell % columnCount, row: Math.floor(cell / columnCount) };
}

/** Returns the cell next to `cell` in `direction`, or null at the edge of `grid`. */
export function getNeighbor(grid, cell, direction) {
  const coordinates = getCellCoordinates(grid, cell);
  const column = coordinates.column + OFFSETS[direction][0];
  const row = coordinates.row + OFFSETS[direction][1];
  const isInside =
    column >= 0 && column < grid.columnCount && row >= 0 && row < grid.rowCount;
  return isInside ? row * grid.columnCount + column : null;
}

export function listNeighbors(grid, cell) {
  return DIRECTIONS.map(direction => getNeighbor(grid, cell, direction)).filter(
    neighbor => neighbor !== null,
  );
}

/** Returns the frame of `cell` when `grid` fills `area`. */
export function getCellFrame(grid, area, cell) {
  const { column, row } = getCellCoordinates(grid, cell);
  const width = area.width / grid.columnCount;
  const height = area.height / grid.rowCount;
  return {
    x: area.x + column * width,
    y: area.y + row * height,
    width,
    height,
  };
}

/** Returns the cell nearest to `point` when `grid` fills `area`. */
export function getCellAt(grid, area, point) {
  'worklet';
  const getIndex = (ratio, count) =>
    Math.max(0, Math.min(count - 1, Math.floor(ratio * count)));
  const column = getIndex((point.x - area.x) / area.width, grid.columnCount);
  const row = getIndex((point.y - area.y) / area.height, grid.rowCount);
  return row * grid.columnCount + column;
}

/** Returns a shortest list of cells from `start` to `goal`, both included, or null. */
export function findShortestPath(start, goal, listNextCells) {
  const visitedCells = new Set([start]);
  const paths = [[start]];
  while (paths.length > 0) {
    const path = paths.shift();
    if (path.at(-1) === goal) {
      return path;
    }
    for (const cell of listNextCells(path.at(-1))) {
      if (!visitedCells.has(cell)) {
        visitedCells.add(cell);
        paths.push([...path, cell]);
      }
    }
  }
  return null;
}
