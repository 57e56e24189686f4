const { dispatchTouch, getCenter, waitForTestId } = require('./gestures');
const {
  createQuestionQuery,
  revealQuestion,
  waitForRetry,
} = require('./player');

/** Returns the screenshot `name` of the first question of `contentId`, after `act(page, question)`. */
function defineQuestionScreenshot(name, contentId, act) {
  return {
    name,
    query: createQuestionQuery(contentId, [0, 1, 2, 3]),
    prepare: async page => {
      const question = await revealQuestion(page);
      await act?.(page, question);
    },
  };
}

/** Returns an `act` that answers with `solve` and waits for the celebration. */
function createSuccessAction({ solve }) {
  return async (page, question) => {
    await solve(page, question);
    await waitForTestId(page, 'dino-cheer');
  };
}

/** Returns an `act` that answers twice with `miss`, which brings up the hint. */
function createHintAction({ miss }) {
  return async (page, question) => {
    await miss(page, question);
    await waitForRetry(page);
    await miss(page, question);
    await waitForTestId(page, 'guide-hand');
  };
}

/** Returns an `act` that leaves a finger on `testId`, `offsetY` pixels below its centre. */
function createPressAction(testId, offsetY = 0) {
  return async page => {
    const { x, y } = await getCenter(page, testId);
    await dispatchTouch(page, 'touchStart', [{ x, y: y + offsetY }]);
  };
}

module.exports = {
  createHintAction,
  createPressAction,
  createSuccessAction,
  defineQuestionScreenshot,
};
