import { TRACE_MAZE_GAME } from '../content/courses/logic/traceMaze';
import { listCells } from '../utils/gridCells';
import { driveTowards } from './maze';

/*
 * 0 - 1   2
 *     |   |
 * 3   4 - 5
 */
// prettier-ignore
const MAZE = { columnCount: 3, rowCount: 2, roads: [[0, 1], [1, 4], [4, 5], [5, 2]] };

test('a two-point drag across a wall stops at the wall', () => {
  expect(driveTowards(MAZE, 0, 2)).toEqual([1]);
});

test('a vehicle that faces a wall does not move', () => {
  expect(driveTowards(MAZE, 0, 3)).toEqual([]);
});

test('a finger that cuts a corner is followed round it', () => {
  expect(driveTowards(MAZE, 0, 4)).toEqual([1, 4]);
});

test('a tap on a distant cell does not find the route to it', () => {
  expect(driveTowards(MAZE, 0, 5)).toEqual([1]);
});

test('no jump of the finger leaves the road in any K3 maze', () => {
  TRACE_MAZE_GAME.items
    .at(-1)
    .getQuestions()
    .forEach(({ scene: { maze } }) => {
      const isRoad = (from, to) =>
        maze.roads.some(road => road.includes(from) && road.includes(to));
      const cells = listCells(maze);
      const illegalDrives = cells
        .flatMap(from =>
          cells.map(to => [from, ...driveTowards(maze, from, to)]),
        )
        .filter(drive =>
          drive.slice(1).some((cell, index) => !isRoad(drive[index], cell)),
        );
      expect(illegalDrives).toEqual([]);
    });
});
