import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { getGameItems } from '../../defineGame';
import { TRACE_MAZE_GAME } from './traceMaze';

const QUESTIONS = TRACE_MAZE_GAME.items.flatMap(item => item.getQuestions());
const countRoadsByCell = ({ roads }) => countBy(roads.flat());

/** Flood fill along the roads. */
function listReachableCells(roads, cells) {
  const road = roads.find(
    ([first, second]) => cells.includes(first) !== cells.includes(second),
  );
  return road ? listReachableCells(roads, [...cells, ...road]) : cells;
}

test('every stop can be reached from the start', () => {
  QUESTIONS.forEach(({ scene: { maze, start, stops } }) => {
    expect(listReachableCells(maze.roads, [start])).toEqual(
      expect.arrayContaining(stops.map(({ cell }) => cell)),
    );
  });
});

test('every road joins two adjacent cells', () => {
  QUESTIONS.forEach(({ scene: { maze } }) => {
    const getRow = cell => Math.floor(cell / maze.columnCount);
    maze.roads.forEach(([first, second]) => {
      expect(Math.abs(first - second)).toBe(
        getRow(first) === getRow(second) ? 1 : maze.columnCount,
      );
    });
  });
});

test('every stop ends a road, so no stop blocks the way to another', () => {
  QUESTIONS.forEach(({ scene: { maze, stops } }) => {
    expect(
      stops.filter(({ cell }) => countRoadsByCell(maze)[cell] !== 1),
    ).toEqual([]);
  });
});

test('the key is the passengers by number, then home', () => {
  QUESTIONS.forEach(({ scene, answer }) => {
    const passengers = sortBy(
      scene.stops.filter(({ number }) => number),
      'number',
    );
    expect(answer.value).toEqual([...passengers.map(({ id }) => id), 'home']);
  });
});

test.each([
  ['N', 0],
  ['K1', 1],
  ['K2', 3],
])('%s has %i forks', (classLevel, forkCount) => {
  getGameItems(TRACE_MAZE_GAME, classLevel)
    .flatMap(item => item.getQuestions())
    .forEach(({ scene }) => {
      expect(
        Object.values(countRoadsByCell(scene.maze)).filter(count => count > 2),
      ).toHaveLength(forkCount);
    });
});
