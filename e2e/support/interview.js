const { locateVisible, tapTestId, waitForTestId } = require('./gestures');

const QUESTION_COUNT = 8;

async function startMockInterview(page) {
  await tapTestId(page, 'format-dss');
  await tapTestId(page, 'start-mock');
}

/** Marks the first question for practice and the rest confident, up to the farewell. */
async function completeMockInterview(page) {
  await startMockInterview(page);
  for (let index = 0; index < QUESTION_COUNT; index += 1) {
    const questionTestId = await locateVisible(
      page,
      /^interview-question-/,
    ).getAttribute('data-testid');
    await tapTestId(
      page,
      index === 0 ? 'mark-practiseAgain' : 'mark-confident',
    );
    await page.getByTestId(questionTestId).waitFor({ state: 'detached' });
  }
  await waitForTestId(page, 'mock-farewell');
}

module.exports = { completeMockInterview, startMockInterview };
