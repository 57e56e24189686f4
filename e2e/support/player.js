const { STAGE_WIDTH } = require('../../src/config/constants');
const { findQuestion, getQuestions } = require('../../src/content/catalog');
const { openApp } = require('./browser');
const { locateVisible, tapTestId } = require('./gestures');

const QUESTION_TEST_ID = /^question-/;
const MISS_DEBOUNCE_MS = 600;

/** Returns the preview query that opens the route `screen` with `params`. */
function createScreenQuery(screen, params = {}, overrides = {}) {
  return {
    sample: 'premium',
    seed: 'e2e',
    screen,
    params: JSON.stringify(params),
    ...overrides,
  };
}

/** Returns the preview query that plays the questions at `questionIndexes` of `contentId`. */
function createQuestionQuery(contentId, questionIndexes = [0], overrides = {}) {
  const questions = getQuestions(contentId);
  const questionIds = questionIndexes.map(index => questions[index].id);
  return createScreenQuery('GamePlayer', { questionIds }, overrides);
}

function openQuestions(contentId, questionIndexes) {
  return openApp({ query: createQuestionQuery(contentId, questionIndexes) });
}

/** Skips the spoken prompt with a tap, and returns the question on the stage. */
async function revealQuestion(page) {
  const stage = locateVisible(page, QUESTION_TEST_ID);
  const testId = await stage.getAttribute('data-testid');
  // Dino's side of the prompt row has no control, should the prompt end first.
  const { x, y } = await stage.boundingBox();
  await page.touchscreen.tap(x + 30, y - 30);
  await page.getByTestId('show-answers').waitFor({ state: 'detached' });
  return findQuestion(testId.replace(QUESTION_TEST_ID, ''));
}

/** Returns a function that converts a stage point to page pixels. */
async function getStageConverter(page) {
  const box = await locateVisible(page, QUESTION_TEST_ID).boundingBox();
  const scale = box.width / STAGE_WIDTH;
  return ({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale });
}

/** Waits until a wrong answer has been shown and the next answer will count. */
async function waitForRetry(page) {
  await page.getByTestId('dino-think').waitFor();
  await page.waitForTimeout(MISS_DEBOUNCE_MS);
}

/**
 * Plays to the end screen and returns its stars. `solve(page, question)` gives
 * the right answer; `miss(page, question)`, if given, first gets question 1 wrong.
 */
async function playRound(page, { solve, miss }) {
  const endStars = page.getByTestId(/^earned-stars-/);
  let isFirstQuestion = true;
  do {
    const question = await revealQuestion(page);
    if (miss && isFirstQuestion) {
      await miss(page, question);
      await waitForRetry(page);
    }
    isFirstQuestion = false;
    await solve(page, question);
    await page
      .getByTestId(`question-${question.id}`)
      .waitFor({ state: 'detached' });
  } while ((await endStars.count()) === 0);
  return Number((await endStars.getAttribute('data-testid')).at(-1));
}

function tapRightChoice(page, { answer }) {
  return tapTestId(page, `choice-${answer.value}`);
}

function tapWrongChoice(page, { answer, choices }) {
  const { id } = choices.find(choice => choice.id !== answer.value);
  return tapTestId(page, `choice-${id}`);
}

async function passParentGate(page) {
  const problem = await locateVisible(page, 'gate-problem').textContent();
  const [left, operator, right] = problem.split(' ');
  const answer = Number(left) + (operator === '+' ? 1 : -1) * Number(right);
  for (const key of [...String(answer), 'submit']) {
    await tapTestId(page, `gate-key-${key}`);
  }
}

module.exports = {
  createQuestionQuery,
  createScreenQuery,
  getStageConverter,
  openQuestions,
  passParentGate,
  playRound,
  revealQuestion,
  tapRightChoice,
  tapWrongChoice,
  waitForRetry,
};
