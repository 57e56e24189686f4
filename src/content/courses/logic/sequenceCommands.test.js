import { getGameItems } from '../../defineGame';
import { SEQUENCE_COMMANDS_GAME } from './sequenceCommands';

const MOVES = { left: [-1, 0], up: [0, -1], down: [0, 1], right: [1, 0] };

const listQuestions = classLevel =>
  getGameItems(SEQUENCE_COMMANDS_GAME, classLevel).flatMap(item =>
    item.getQuestions(),
  );

function listAllPrograms(length) {
  return length === 0
    ? [[]]
    : Object.keys(MOVES).flatMap(direction =>
        listAllPrograms(length - 1).map(rest => [direction, ...rest]),
      );
}

function reachesGoal(
  { columnCount, rowCount, start, goal, obstacles },
  program,
) {
  let x = start % columnCount;
  let y = Math.floor(start / columnCount);
  const isClear = program.every(direction => {
    x += MOVES[direction][0];
    y += MOVES[direction][1];
    return (
      x >= 0 &&
      x < columnCount &&
      y >= 0 &&
      y < rowCount &&
      !obstacles.includes(y * columnCount + x)
    );
  });
  return isClear && y * columnCount + x === goal;
}

describe.each([
  ['N', 1],
  ['K1', 2],
  ['K2', 4],
  ['K3', 6],
])('%s', (classLevel, length) => {
  test(`accepts exactly the programs of ${length} moves that reach the goal`, () => {
    const programs = listAllPrograms(length);
    listQuestions(classLevel).forEach(({ scene, answer }) => {
      expect(answer.value).not.toEqual([]);
      expect(answer.value).toEqual(
        programs.filter(program => reachesGoal(scene.board, program)),
      );
    });
  });

  test('offers every arrow that a solution needs', () => {
    listQuestions(classLevel).forEach(({ choices, answer }) => {
      expect(choices.map(({ id }) => id)).toEqual(
        expect.arrayContaining(answer.value.flat()),
      );
    });
  });
});

test('a program to repair is wrong, by at most two commands', () => {
  listQuestions('K3').forEach(({ scene, answer }) => {
    const changeCounts = answer.value.map(
      solution =>
        solution.filter(
          (direction, index) => direction !== scene.program[index],
        ).length,
    );
    expect([1, 2]).toContain(Math.min(...changeCounts));
  });
});
