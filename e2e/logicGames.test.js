const { getQuestions } = require('../src/content/catalog');
const { openApp } = require('./support/browser');
const { dragThrough, getCenter, tapTestId } = require('./support/gestures');
const {
  dragThroughCells,
  extendPattern,
  getMinibusCell,
  sequenceCommands,
  traceMaze,
} = require('./support/logicGames');
const {
  createQuestionQuery,
  getStageConverter,
  playRound,
  revealQuestion,
} = require('./support/player');

test.each([
  ['extend-pattern.K2.3', extendPattern],
  ['trace-maze.K1.2', traceMaze],
  ['trace-maze.K3.1', traceMaze],
  ['sequence-commands.K1.2', sequenceCommands],
  ['sequence-commands.K3.1', sequenceCommands],
])('%s is completed after a miss', async (contentId, gestures) => {
  const page = await openApp({ query: createQuestionQuery(contentId) });
  expect(await playRound(page, gestures)).toBe(1);
});

async function dragLanternToArchway(page, { answer }) {
  const convertPoint = await getStageConverter(page);
  const start = await getCenter(page, `piece-${answer.value[0]}`);
  await dragThrough(page, [start, convertPoint({ x: 200, y: 170 })]);
  await tapTestId(page, 'confirm');
}

test('a lantern is hung by dragging it to the gap', async () => {
  const page = await openApp({
    query: createQuestionQuery('extend-pattern.N.1'),
  });
  expect(await playRound(page, { solve: dragLanternToArchway })).toBe(3);
});

/** Whether the road from the start runs one cell to the right and then meets a wall. */
function hasWallAhead({ scene: { maze, start } }) {
  const isRoad = (from, to) =>
    maze.roads.some(road => road.includes(from) && road.includes(to));
  return isRoad(start, start + 1) && !isRoad(start + 1, start + 2);
}

test('a two-point drag across a wall stops the minibus at the wall', async () => {
  const contentId = 'trace-maze.K2.2';
  const questionIndex = getQuestions(contentId).findIndex(hasWallAhead);
  const page = await openApp({
    query: createQuestionQuery(contentId, [questionIndex]),
  });
  const { maze, start } = (await revealQuestion(page)).scene;
  await dragThroughCells(
    page,
    maze,
    [start, start + maze.columnCount - 1],
    Infinity,
  );
  await page.getByTestId(`minibus-${start}`).waitFor({ state: 'detached' });
  expect(await getMinibusCell(page)).toBe(start + 1);
});
