import {
  findNearestSolution,
  getValidPrefix,
  runProgram,
} from './robotProgram';

const BOARD = {
  columnCount: 3,
  rowCount: 3,
  start: 0,
  goal: 8,
  obstacles: [4],
};
const SOLUTIONS = [
  ['right', 'right', 'down', 'down'],
  ['down', 'down', 'right', 'right'],
];

test('the robot stops before an obstacle', () => {
  expect(runProgram(BOARD, ['right', 'down', 'right'])).toEqual([1]);
});

test('the robot does not wrap round the edge of the board', () => {
  expect(runProgram(BOARD, ['right', 'right', 'right'])).toEqual([1, 2]);
});

test('getValidPrefix keeps the commands that start any solution', () => {
  expect(getValidPrefix(['down', 'down', 'up', 'right'], SOLUTIONS)).toEqual([
    'down',
    'down',
  ]);
});

test('findNearestSolution needs the fewest changes', () => {
  expect(
    findNearestSolution(['right', 'down', 'right', 'right'], SOLUTIONS),
  ).toBe(SOLUTIONS[1]);
});
