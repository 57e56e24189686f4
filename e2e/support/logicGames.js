/* For each logic game, `solve` and `miss` answer one question by touch, as playRound expects. */
const { findRoute } = require('../../src/domain/maze');
const {
  findNearestSolution,
  turnClockwise,
} = require('../../src/domain/robotProgram');
const { getFrameCenter } = require('../../src/utils/frames');
const { getCellFrame } = require('../../src/utils/gridCells');
const { dragThrough, locateVisible, tapTestId } = require('./gestures');

const MINIBUS_TEST_ID = /^minibus-/;
const DRAG_STEP_PIXELS = 30;

const extendPattern = {
  async solve(page, { answer }) {
    for (const id of answer.value) {
      await tapTestId(page, `piece-${id}`);
    }
    await tapTestId(page, 'confirm');
  },
  async miss(page, { answer, choices }) {
    for (const rightId of answer.value) {
      const { id } = choices.find(choice => choice.id !== rightId);
      await tapTestId(page, `piece-${id}`);
    }
    await tapTestId(page, 'confirm');
  },
};

async function getMinibusCell(page) {
  const testId = await page
    .getByTestId(MINIBUS_TEST_ID)
    .getAttribute('data-testid');
  return Number(testId.replace(MINIBUS_TEST_ID, ''));
}

async function dragThroughCells(
  page,
  maze,
  cells,
  stepPixels = DRAG_STEP_PIXELS,
) {
  const area = await locateVisible(page, 'road-map').boundingBox();
  const points = cells.map(cell =>
    getFrameCenter(getCellFrame(maze, area, cell)),
  );
  await dragThrough(page, points, stepPixels);
}

async function driveToStop(page, { maze, stops }, stopId) {
  const { cell } = stops.find(({ id }) => id === stopId);
  await dragThroughCells(
    page,
    maze,
    findRoute(maze, await getMinibusCell(page), cell),
  );
  await page.getByTestId(`minibus-${cell}`).waitFor();
}

const traceMaze = {
  async solve(page, { scene, answer }) {
    for (const stopId of answer.value) {
      await driveToStop(page, scene, stopId);
    }
  },
  miss: (page, { scene, answer }) =>
    driveToStop(
      page,
      scene,
      scene.stops.find(({ id }) => id !== answer.value[0]).id,
    ),
};

async function repairProgram(page, { scene, answer }) {
  const solution = findNearestSolution(scene.program, answer.value);
  const program = [...scene.program];
  for (const [index, direction] of solution.entries()) {
    while (program[index] !== direction) {
      await tapTestId(page, `choice-command-${index}`);
      program[index] = turnClockwise(program[index]);
    }
  }
}

async function queueCommands(page, directions) {
  for (const direction of directions) {
    await tapTestId(page, `choice-${direction}`);
  }
}

const sequenceCommands = {
  async solve(page, question) {
    await (question.scene.program.length > 0
      ? repairProgram(page, question)
      : queueCommands(page, question.answer.value[0]));
    await tapTestId(page, 'confirm');
  },
  async miss(page, { scene, choices, answer }) {
    if (scene.program.length === 0) {
      const { id } = choices.find(choice =>
        answer.value.every(([first]) => first !== choice.id),
      );
      await queueCommands(page, Array(scene.length).fill(id));
    }
    await tapTestId(page, 'confirm');
  },
};

module.exports = {
  dragThroughCells,
  driveToStop,
  extendPattern,
  getMinibusCell,
  sequenceCommands,
  traceMaze,
};
