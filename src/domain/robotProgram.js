import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import takeWhile from 'lodash/takeWhile';
import { getNeighbor } from '../utils/gridCells';

/* A program is a list of directions. A board is a grid with `start`, `goal` and `obstacles`. */

const CLOCKWISE_DIRECTIONS = {
  up: 'right',
  right: 'down',
  down: 'left',
  left: 'up',
};

/** Returns the cells that the robot enters. It stops before an obstacle or the edge of `board`. */
export function runProgram(board, program) {
  const cells = [];
  for (const direction of program) {
    const cell = getNeighbor(board, cells.at(-1) ?? board.start, direction);
    if (cell === null || board.obstacles.includes(cell)) {
      break;
    }
    cells.push(cell);
  }
  return cells;
}

export function turnClockwise(direction) {
  return CLOCKWISE_DIRECTIONS[direction];
}

/** Returns the longest start of `program` that one of `solutions` shares. */
export function getValidPrefix(program, solutions) {
  return maxBy(
    solutions.map(solution =>
      takeWhile(program, (direction, index) => direction === solution[index]),
    ),
    'length',
  );
}

/** Returns the one of `solutions` that differs from `program` in the fewest commands. */
export function findNearestSolution(program, solutions) {
  return minBy(
    solutions,
    solution =>
      program.filter((direction, index) => direction !== solution[index])
        .length,
  );
}
