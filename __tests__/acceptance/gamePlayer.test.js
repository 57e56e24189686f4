import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { ROUTES } from '../../src/config/routeNames';
import {
  answerCorrectly,
  answerWrongly,
  finishRound,
  getCurrentQuestion,
  pressTestId,
  revealQuestion,
  setAppState,
  waitUntil,
} from '../support/actions';
import { advanceTime, readStoredState, renderApp } from '../support/renderApp';

const CONTENT_ID = 'count-objects.K2.1';
const ROUND_LENGTH = 6;

const startGame = () =>
  renderApp({
    routeName: ROUTES.gamePlayer,
    params: { contentId: CONTENT_ID },
  });

async function answerAllButLast() {
  for (let index = 1; index < ROUND_LENGTH; index += 1) {
    await answerCorrectly();
  }
}

test('acceptance check 5: every answer right first time earns 3 stars and a score of 100', async () => {
  const services = await startGame();

  await finishRound();

  expect(screen.getByTestId('earned-stars-3')).toBeVisible();
  const { sessions } = await readStoredState(services);
  expect(sessions.mei).toMatchObject([
    { contentId: CONTENT_ID, stars: 3, score: 100 },
  ]);
});

test('acceptance check 6: a miss invites another try, with no timer, and the round ends with fewer than 3 stars', async () => {
  await startGame();
  const question = getCurrentQuestion();

  await answerWrongly();
  await advanceTime(60_000);

  expect(getCurrentQuestion()).toBe(question);
  expect(screen.getByLabelText(`1 of ${ROUND_LENGTH}`)).toBeVisible();
  await finishRound();
  expect(screen.getByTestId('earned-stars-2')).toBeVisible();
});

test('ten taps on the right answer in 500 ms make one attempt and one advance', async () => {
  const services = await startGame();
  const { id, answer } = await revealQuestion();

  for (let tapCount = 0; tapCount < 10; tapCount += 1) {
    await pressTestId(`choice-${answer.value}`);
    await advanceTime(49);
  }
  await waitUntil(() => getCurrentQuestion().id !== id);

  expect((await readStoredState(services)).attempts.mei).toHaveLength(1);
  expect(screen.getByLabelText(`2 of ${ROUND_LENGTH}`)).toBeVisible();
  await answerCorrectly();
  expect(screen.getByLabelText(`3 of ${ROUND_LENGTH}`)).toBeVisible();
});

test('fingers on every answer at once give one answer', async () => {
  const services = await startGame();
  await revealQuestion();

  screen.getAllByTestId(/^choice-/).forEach(card => fireEvent.press(card));

  expect((await readStoredState(services)).attempts.mei).toHaveLength(1);
});

test('a hint shows after the second miss, and not after the first', async () => {
  await startGame();

  await answerWrongly();
  expect(screen.queryByTestId('guide-hand')).toBeNull();
  await answerWrongly();

  expect(screen.getByTestId('guide-hand')).toBeOnTheScreen();
});

test('a hand demonstrates the first question only', async () => {
  await startGame();

  await revealQuestion();
  expect(screen.getByTestId('guide-hand')).toBeOnTheScreen();
  await answerCorrectly();
  await revealQuestion();

  expect(screen.queryByTestId('guide-hand')).toBeNull();
});

test('the Android back button in mid-round keeps the attempts and writes no session', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const services = await startGame();
  await answerCorrectly();

  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());

  expect(screen.queryByTestId('game-player')).toBeNull();
  const { attempts, sessions } = await readStoredState(services);
  expect(attempts.mei).toHaveLength(1);
  expect(sessions.mei).toBeUndefined();
});

test('leaving during the last celebration keeps the session', async () => {
  const services = await startGame();
  await answerAllButLast();
  const { answer } = await revealQuestion();

  await pressTestId(`choice-${answer.value}`);
  await pressTestId('back');

  expect((await readStoredState(services)).sessions.mei).toHaveLength(1);
});

test('phone calls in mid-round and on the end screen lose nothing and write one session', async () => {
  const services = await startGame();
  const takePhoneCall = async () => {
    await setAppState('background');
    await advanceTime(30_000);
    await setAppState('active');
  };

  await answerCorrectly();
  await takePhoneCall();
  await finishRound();
  await takePhoneCall();

  const { attempts, sessions } = await readStoredState(services);
  expect(attempts.mei).toHaveLength(ROUND_LENGTH);
  expect(sessions.mei).toMatchObject([{ stars: 3 }]);
});

test('a weaker replay keeps the best stars', async () => {
  const services = await startGame();
  await finishRound();

  await pressTestId('replay');
  await answerWrongly();
  await finishRound();

  const { results, sessions } = await readStoredState(services);
  expect(sessions.mei.map(session => session.stars)).toEqual([3, 2]);
  expect(results.mei[CONTENT_ID].stars).toBe(3);
});

test('a miss makes the skill a weak item', async () => {
  const services = await startGame();

  await answerWrongly();

  expect((await readStoredState(services)).weakItems.mei).toMatchObject({
    'skill:count-objects': { state: 'weak', missCount: 1 },
  });
});
