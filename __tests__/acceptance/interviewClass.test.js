import { screen } from '@testing-library/react-native';
import { SAMPLE_PROFILE_ID } from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { findContentItem } from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { createAudioService } from '../../src/services/AudioService/createAudioService';
import { saveInterviewPosition } from '../../src/state/interviewSlice';
import { deleteProfile, switchProfile } from '../../src/state/profilesSlice';
import { pressTestId, setAppState } from '../support/actions';
import {
  advanceTime,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const FREE_ID = 'interview.self-introduction';
const QUESTIONS = findContentItem(FREE_ID).getInterviewQuestions();
const LONGEST_SPEECH_MS = 20000;

const getFirstQuestion = contentId =>
  findContentItem(contentId).getInterviewQuestions()[0];
const createRoute = contentId => ({
  routeName: ROUTES.interviewCategory,
  params: { contentId },
});
const openCategory = (contentId, options) =>
  renderApp({ sample: 'premium', ...createRoute(contentId), ...options });
const createPositionAction = ({ id }) =>
  saveInterviewPosition({
    profileId: SAMPLE_PROFILE_ID,
    contentId: FREE_ID,
    questionId: id,
  });
const getQuestionView = ({ id }) =>
  screen.getByTestId(`interview-question-${id}`);

test('a free user sees twelve categories, eleven of them locked', async () => {
  await renderApp({ routeName: ROUTES.interviewClass });

  expect(screen.getAllByTestId(/^category-/)).toHaveLength(12);
  expect(screen.getAllByLabelText(/\d+ questions.*locked/s)).toHaveLength(11);
});

test('a subscriber sees no padlock', async () => {
  await renderApp({ sample: 'premium', routeName: ROUTES.interviewClass });

  expect(screen.queryByLabelText(/locked/)).toBeNull();
});

test('a locked category opens no question', async () => {
  await renderApp({ routeName: ROUTES.interviewClass });

  await pressTestId('category-interview.manners');

  expect(screen.getByTestId('ask-grown-up')).toBeVisible();
  expect(screen.queryByTestId(/^interview-question-/)).toBeNull();
});

test('the teacher speaks the title and the question, then listens', async () => {
  const { spokenKeys } = await openCategory(FREE_ID);
  expect(screen.getByTestId('teacher-speaking')).toBeVisible();

  await advanceTime(LONGEST_SPEECH_MS);

  expect(spokenKeys).toEqual([
    'cantonese|自我介紹',
    getClipKey(QUESTIONS[0].promptAudio),
  ]);
  expect(screen.getByTestId('teacher-listening')).toBeVisible();
});

test('an interrupted question is spoken again on return to the app', async () => {
  const { spokenKeys } = await openCategory(FREE_ID);
  await pressTestId('next');

  await setAppState('background');
  await setAppState('active');

  expect(spokenKeys.slice(-2)).toEqual(
    Array(2).fill(getClipKey(QUESTIONS[1].promptAudio)),
  );
});

test('an English question follows its Cantonese lead-in', async () => {
  const { spokenKeys } = await openCategory('interview.english-conversation');

  await advanceTime(LONGEST_SPEECH_MS);

  expect(spokenKeys).toEqual([
    'cantonese|英語對話',
    'cantonese|請你用英文答。',
    'english|Good morning! How are you today?',
  ]);
});

test('a reading sentence is spoken only when the parent asks', async () => {
  const sentenceKey = getClipKey(
    getFirstQuestion('interview.read-aloud').sentenceAudio,
  );
  const { spokenKeys } = await openCategory('interview.read-aloud');
  await advanceTime(LONGEST_SPEECH_MS);
  expect(spokenKeys).not.toContain(sentenceKey);

  await pressTestId('open-panel');
  await pressTestId('speak-sentence');

  expect(spokenKeys).toContain(sentenceKey);
});

test('the model answer and tip stay hidden until the parent reveals them', async () => {
  await openCategory(FREE_ID);
  expect(screen.queryByText(QUESTIONS[0].modelAnswer)).toBeNull();

  await pressTestId('open-panel');

  expect(screen.getByText(QUESTIONS[0].modelAnswer)).toBeVisible();
  expect(screen.getByText(QUESTIONS[0].tip.en)).toBeVisible();
});

test('the teacher asks the follow-up question on request', async () => {
  const { spokenKeys } = await openCategory(FREE_ID);

  await pressTestId('open-panel');
  await pressTestId('toggle-follow-up');

  expect(screen.getByTestId('interview-caption')).toHaveTextContent(
    QUESTIONS[0].followUp.en,
  );
  expect(spokenKeys.at(-1)).toBe(getClipKey(QUESTIONS[0].followUpAudio));
});

test('returning to a question asks it, not its follow-up', async () => {
  await openCategory(FREE_ID);

  for (const testId of ['open-panel', 'toggle-follow-up', 'next', 'previous']) {
    await pressTestId(testId);
  }

  expect(screen.getByTestId('interview-caption')).toHaveTextContent(
    QUESTIONS[0].prompt.en,
  );
});

test('with its audio missing, the question is shown and the speaker is disabled', async () => {
  await openCategory(FREE_ID, { services: { audio: createAudioService({}) } });

  expect(screen.getByText(QUESTIONS[0].prompt.en)).toBeVisible();
  expect(screen.getByLabelText('Sound unavailable')).toBeDisabled();
});

test('the position survives a relaunch', async () => {
  const services = await openCategory(FREE_ID);
  await pressTestId('next');
  await pressTestId('next');

  await relaunchApp(services, createRoute(FREE_ID));

  expect(getQuestionView(QUESTIONS[2])).toBeVisible();
});

test('the tile shows the position after going back', async () => {
  await renderApp({ routeName: ROUTES.interviewClass });

  for (const testId of [`category-${FREE_ID}`, 'next', 'back']) {
    await pressTestId(testId);
  }

  expect(screen.getByLabelText(/About Me, 2 of 30/)).toBeVisible();
});

test('each child has a separate position', async () => {
  await openCategory(FREE_ID, {
    sample: 'siblings',
    actions: [createPositionAction(QUESTIONS[5]), switchProfile('sibling1')],
  });

  expect(getQuestionView(QUESTIONS[0])).toBeVisible();
});

test('deleting a profile deletes its position', async () => {
  const services = await renderApp({
    sample: 'siblings',
    actions: [
      createPositionAction(QUESTIONS[5]),
      deleteProfile(SAMPLE_PROFILE_ID),
    ],
  });

  expect((await readStoredState(services)).interviewPositions).toEqual({});
});

test('the last question records completion and no scored session', async () => {
  const services = await openCategory(FREE_ID, {
    actions: [createPositionAction(QUESTIONS.at(-1))],
  });

  await pressTestId('next');

  const { results, sessions } = await readStoredState(services);
  expect(results[SAMPLE_PROFILE_ID]).toHaveProperty([FREE_ID]);
  expect(sessions).toEqual({});
});

test('a finished category replays from its first question', async () => {
  await openCategory(FREE_ID, {
    actions: [createPositionAction(QUESTIONS.at(-1))],
  });

  await pressTestId('next');
  await pressTestId('replay');

  expect(getQuestionView(QUESTIONS[0])).toBeVisible();
});
