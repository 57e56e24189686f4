import { screen, within } from '@testing-library/react-native';
import { climbSampleLadder } from '../../dev/samples/practiceSamples';
import { ROUTES } from '../../src/config/routeNames';
import { getQuestions } from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { PRACTICE_SUBJECTS } from '../../src/content/practice';
import { SPEECH } from '../../src/content/sounds';
import {
  answerCorrectly,
  answerWrongly,
  finishRound,
  pressTestId,
  revealQuestion,
} from '../support/actions';
import { advanceTime, readStoredState, renderApp } from '../support/renderApp';

const CHINESE_ITEMS = PRACTICE_SUBJECTS[0].items;

const openLadder = ({ correctCount = 0, sample = 'free' } = {}) =>
  renderApp({
    sample,
    actions: climbSampleLadder({
      subjectId: 'chinese',
      correctCount,
      now: Date.now(),
    }),
    routeName: ROUTES.practiceLadder,
    params: { subjectId: 'chinese' },
  });

const openQuestions = questions =>
  renderApp({
    sample: 'practiceComplete',
    routeName: ROUTES.gamePlayer,
    params: { questionIds: questions.map(({ id }) => id) },
  });

test('acceptance check 4: at level 1 with passedCount 4, one right answer unlocks level 2 and passedCount is 0', async () => {
  const services = await openLadder({ correctCount: 4 });
  await pressTestId('level-1-current');

  await answerCorrectly();

  const { ladders } = await readStoredState(services);
  expect(ladders.mei.chinese).toMatchObject({
    unlockedLevel: 2,
    passedCount: 0,
  });
});

test('a set has five questions, and its end screen celebrates the unlock', async () => {
  const services = await openLadder();
  await pressTestId('level-1-current');

  await finishRound();

  expect(screen.getByText('Level 2 is open!')).toBeVisible();
  expect((await readStoredState(services)).attempts.mei).toHaveLength(5);
});

test('a miss keeps the progress and marks the word as weak', async () => {
  const services = await openLadder({ correctCount: 3 });
  await pressTestId('level-1-current');
  const { answer } = await revealQuestion();

  await answerWrongly();

  const { ladders, weakItems } = await readStoredState(services);
  expect(ladders.mei.chinese).toMatchObject({
    unlockedLevel: 1,
    passedCount: 3,
  });
  expect(Object.values(weakItems.mei)).toMatchObject([
    { itemType: 'word', itemId: answer.value },
  ]);
});

test('the room shows the position on each ladder', async () => {
  await renderApp({
    sample: 'practiceClimbing',
    routeName: ROUTES.practiceRoom,
  });

  expect(
    screen.getAllByTestId(/^subject-/).map(tile => tile.props['aria-label']),
  ).toEqual([
    'Chinese, Level 3 of 12',
    'English, Level 2 of 12',
    'Maths, Level 7 of 12',
    expect.stringContaining('Logic, Top of the ladder!'),
    'Our world, Level 9 of 12',
    'Time and money, Level 1 of 12',
  ]);
});

test('Dino stands on the current rung, beside the progress towards the next', async () => {
  await openLadder({ correctCount: 13, sample: 'premium' });

  expect(
    within(screen.getByTestId('rung-3')).getByTestId('dino-idle'),
  ).toBeVisible();
  expect(
    within(screen.getByTestId('level-3-current')).getByTestId('passed-count-3'),
  ).toBeVisible();
});

test('a passed level tells a screen reader its stars', async () => {
  await renderApp({
    sample: 'practiceClimbing',
    routeName: ROUTES.practiceLadder,
    params: { subjectId: 'chinese' },
  });

  expect(screen.getByTestId('level-1-passed')).toHaveAccessibleName(/stars/i);
});

test('a rung says the name of its level', async () => {
  const services = await openLadder();

  await pressTestId('rung-7');

  expect(services.spokenKeys.at(-1)).toBe(
    getClipKey(CHINESE_ITEMS[6].titleAudio),
  );
});

test('an unreached level says what to do first and opens nothing', async () => {
  const services = await openLadder();

  await pressTestId('level-2-unreached');
  await advanceTime(10_000);

  expect(services.spokenKeys.at(-1)).toBe(getClipKey(SPEECH.playEarlierFirst));
  expect(screen.getByTestId('practice-ladder')).toBeVisible();
});

test('a reached premium level asks for a grown-up on the free tier', async () => {
  await openLadder({ correctCount: 5 });

  await pressTestId('level-2-subscription');

  expect(screen.getByTestId('ask-grown-up')).toBeVisible();
});

test('replaying a passed level does not climb', async () => {
  const services = await openLadder({ correctCount: 7, sample: 'premium' });
  await pressTestId('level-1-passed');

  await answerCorrectly();

  expect((await readStoredState(services)).ladders.mei.chinese).toMatchObject({
    unlockedLevel: 2,
    passedCount: 2,
  });
});

test('a speaker says its card without answering', async () => {
  const [question] = getQuestions('practice-english.6');
  const services = await openQuestions([question]);
  await revealQuestion();

  await pressTestId('listen-dog');

  expect(services.spokenKeys.at(-1)).toMatch(/^english\|dog/);
  expect(screen.getByTestId('dino-idle')).toBeVisible();
});

test('a letter to blend says its sound', async () => {
  const services = await openQuestions([getQuestions('practice-english.8')[0]]);
  await revealQuestion();

  await pressTestId('listen-part-1');

  expect(services.spokenKeys.at(-1)).toBe('phoneme|æ');
});

test.each([
  ['a sum', 'practice-mathematics.8'],
  ['a cropped picture', 'practice-logic.8'],
  ['a clock', 'practice-time-money.9'],
])(
  'a question that draws %s is answered by tapping a card',
  async (_, contentId) => {
    await openQuestions([getQuestions(contentId)[0]]);

    await finishRound();

    expect(screen.getByTestId('earned-stars-3')).toBeVisible();
  },
);
