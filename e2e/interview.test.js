const { getStartedAudio, openApp } = require('./support/browser');
const {
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { completeMockInterview } = require('./support/interview');
const { createScreenQuery } = require('./support/player');

const openInterviewClass = () =>
  openApp({
    query: createScreenQuery('InterviewClass', {}, { language: 'en' }),
  });

test('a category speaks, asks a follow-up and resumes where it was left', async () => {
  const page = await openInterviewClass();
  const tile = 'category-interview.self-introduction';

  await tapTestId(page, tile);
  await tapTestId(page, 'next');
  await tapTestId(page, 'open-panel');
  await tapTestId(page, 'toggle-follow-up');
  await page.getByTestId('parent-panel').waitFor({ state: 'detached' });
  expect(await locateVisible(page, 'interview-caption').innerText()).toBe(
    'Who chose your name?',
  );
  await tapTestId(page, 'back');
  await tapTestId(page, tile);

  await waitForTestId(
    page,
    'interview-question-interview.self-introduction/name',
  );
  expect(getStartedAudio(page)).not.toEqual([]);
});

test('a mock interview ends in a summary of its 8 questions', async () => {
  const page = await openInterviewClass();

  await tapTestId(page, 'mock-interview');
  await completeMockInterview(page);
  await tapTestId(page, 'show-summary');
  await waitForTestId(page, 'mock-summary');

  expect(await page.getByTestId(/^summary-/).count()).toBe(8);
});
