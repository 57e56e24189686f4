import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import {
  DIRECTIONS,
  getCellCoordinates,
  getNeighbor,
  listCells,
} from '../../../utils/gridCells';
import { pickItem, sampleItems } from '../../../utils/random';

function getManhattanDistance(grid, from, to) {
  const [first, second] = [from, to].map(cell =>
    getCellCoordinates(grid, cell),
  );
  return (
    Math.abs(first.column - second.column) + Math.abs(first.row - second.row)
  );
}

/** Returns every program of exactly `length` moves that leads from `cell` to the board's goal. */
function listPrograms(board, cell, length) {
  if (
    cell === null ||
    board.obstacles.includes(cell) ||
    getManhattanDistance(board, cell, board.goal) > length
  ) {
    return [];
  }
  return length === 0
    ? [[]]
    : DIRECTIONS.flatMap(direction =>
        listPrograms(
          board,
          getNeighbor(board, cell, direction),
          length - 1,
        ).map(rest => [direction, ...rest]),
      );
}

function addBugs(solution, { bugCount, firstBugIndex, random }) {
  const bugIndexes = sampleItems(
    range(firstBugIndex, solution.length),
    bugCount,
    random,
  );
  return solution.map((direction, index) =>
    bugIndexes.includes(index)
      ? pickItem(
          DIRECTIONS.filter(other => other !== direction),
          random,
        )
      : direction,
  );
}

/** Draws one board. Returns `{ board, solutions, program }`, or null if it does not meet `settings`. */
export function tryCreatePuzzle(settings) {
  const { columnCount, rowCount, length, random, bugCount, directionCount } =
    settings;
  const {
    distance = length,
    obstacleCount = 0,
    maximumSolutionCount = Infinity,
    directions = DIRECTIONS,
  } = settings;
  const grid = { columnCount, rowCount };
  const [start, ...otherCells] = sampleItems(
    listCells(grid),
    1 + obstacleCount,
    random,
  );
  const goal = pickItem(
    listCells(grid).filter(
      cell => getManhattanDistance(grid, start, cell) === distance,
    ),
    random,
  );
  if (goal === undefined) {
    return null;
  }
  const board = { ...grid, start, goal, obstacles: otherCells };
  const solutions = listPrograms(board, start, length);
  const isSuitable =
    solutions.length > 0 &&
    solutions.length <= maximumSolutionCount &&
    listPrograms(board, start, length - 2).length === 0 &&
    directions.includes(solutions[0][0]) &&
    (!directionCount || uniq(solutions[0]).length === directionCount);
  if (!isSuitable) {
    return null;
  }
  const program = bugCount
    ? addBugs(pickItem(solutions, random), settings)
    : [];
  return solutions.some(solution => isEqual(solution, program))
    ? null
    : { board, solutions, program };
}
