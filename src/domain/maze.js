import {
  DIRECTIONS,
  findShortestPath,
  getCellCoordinates,
  getNeighbor,
} from '../utils/gridCells';

/* A maze is a grid with `roads`, the pairs of adjacent cells that have no wall between them. */

function listConnectedCells({ roads }, cell) {
  return roads
    .filter(road => road.includes(cell))
    .map(([first, second]) => (first === cell ? second : first));
}

/** Returns the directions in which a road leaves `cell`. */
export function listOpenDirections(maze, cell) {
  const connectedCells = listConnectedCells(maze, cell);
  return DIRECTIONS.filter(direction =>
    connectedCells.includes(getNeighbor(maze, cell, direction)),
  );
}

export function findRoute(maze, start, goal) {
  return findShortestPath(start, goal, cell => listConnectedCells(maze, cell));
}

function driveStraight(maze, cell, direction, distance) {
  const nextCell = getNeighbor(maze, cell, direction);
  return distance > 0 && listConnectedCells(maze, cell).includes(nextCell)
    ? [nextCell, ...driveStraight(maze, nextCell, direction, distance - 1)]
    : [];
}

/**
 * Returns the cells that a vehicle on `cell` passes when the finger is on
 * `targetCell`. It drives straight and stops at the first wall. It takes a
 * corner only to a diagonally adjacent cell, so a tap on the goal cannot solve the maze.
 */
export function driveTowards(maze, cell, targetCell) {
  const from = getCellCoordinates(maze, cell);
  const to = getCellCoordinates(maze, targetCell);
  const columnDistance = Math.abs(to.column - from.column);
  const rowDistance = Math.abs(to.row - from.row);
  if (columnDistance === 1 && rowDistance === 1) {
    const route = findRoute(maze, cell, targetCell);
    return route?.length === 3 ? route.slice(1) : [];
  }
  return columnDistance >= rowDistance
    ? driveStraight(
        maze,
        cell,
        to.column > from.column ? 'right' : 'left',
        columnDistance,
      )
    : driveStraight(maze, cell, to.row > from.row ? 'down' : 'up', rowDistance);
}
