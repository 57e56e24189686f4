import { fireEvent, screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { getContentIdOfQuestion } from '../../src/content/defineQuestionSet';
import { INTERVIEW_SPEECH } from '../../src/content/interview/interviewSpeech';
import { pressTestId } from '../support/actions';
import {
  advanceTime,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const QUESTION_TEST_ID = /^interview-question-/;
const ANSWER_DURATION_MS = 600;
const ROUTE = { routeName: ROUTES.mockInterview };

const getQuestionId = () =>
  screen
    .getByTestId(QUESTION_TEST_ID)
    .props.testID.replace(QUESTION_TEST_ID, '');

async function startInterview(format = 'dss') {
  await pressTestId(`format-${format}`);
  await pressTestId('start-mock');
}

async function markQuestion(mark) {
  await advanceTime(ANSWER_DURATION_MS);
  await pressTestId(`mark-${mark}`);
}

/** Marks the first `practiceCount` questions for practice and the rest confident. Returns their ids. */
async function completeInterview({ format, practiceCount = 0 } = {}) {
  await startInterview(format);
  const questionIds = [];
  while (!screen.queryByTestId('mock-farewell')) {
    questionIds.push(getQuestionId());
    await markQuestion(
      questionIds.length <= practiceCount ? 'practiseAgain' : 'confident',
    );
  }
  return questionIds;
}

test('the teacher greets the child, asks 8 questions and says goodbye', async () => {
  const { spokenKeys } = await renderApp(ROUTE);

  const questionIds = await completeInterview();

  expect(uniq(questionIds)).toHaveLength(8);
  expect(spokenKeys[1]).toBe(getClipKey(INTERVIEW_SPEECH.greeting));
  expect(spokenKeys.at(-1)).toBe(getClipKey(INTERVIEW_SPEECH.farewell));
});

test('a free user is asked only from the free category', async () => {
  await renderApp(ROUTE);

  const questionIds = await completeInterview({ format: 'traditional' });

  expect(uniq(questionIds.map(getContentIdOfQuestion))).toEqual([
    'interview.self-introduction',
  ]);
});

test('a subscriber is asked from 8 categories', async () => {
  await renderApp({ ...ROUTE, sample: 'premium' });

  const questionIds = await completeInterview();

  expect(uniq(questionIds.map(getContentIdOfQuestion))).toHaveLength(8);
});

test('after a relaunch, the next interview repeats only the questions marked for practice', async () => {
  const services = await renderApp({ ...ROUTE, sample: 'premium' });
  const firstIds = await completeInterview({ practiceCount: 3 });

  await relaunchApp(services, ROUTE);
  const secondIds = await completeInterview();

  expect(secondIds.filter(id => firstIds.includes(id))).toEqual(
    firstIds.slice(0, 3),
  );
});

test('a double tap marks only one question', async () => {
  const services = await renderApp(ROUTE);
  await startInterview();
  const questionId = getQuestionId();

  await markQuestion('confident');
  // Unlike fireEvent.press, this goes through the button's own disabled check.
  fireEvent(screen.getByTestId('mark-confident'), 'accessibilityAction');

  expect((await readStoredState(services)).interviewMarks.mei).toEqual({
    [questionId]: 'confident',
  });
});

test('the parent can change a mark in the summary', async () => {
  const services = await renderApp(ROUTE);
  const questionIds = await completeInterview();
  await pressTestId('show-summary');

  await pressTestId('change-mark-practiseAgain');

  const { interviewMarks } = await readStoredState(services);
  expect(interviewMarks.mei[questionIds.at(-1)]).toBe('practiseAgain');
});

test('a mock interview records no score', async () => {
  const services = await renderApp(ROUTE);

  await completeInterview();

  const { sessions, dailyScores, results } = await readStoredState(services);
  expect([sessions, dailyScores, results]).toEqual([{}, {}, {}]);
});
