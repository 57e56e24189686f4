import { act, screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { CHAPTERS } from '../../src/content/chapters';
import { getClipKey } from '../../src/content/clips';
import { createAudioService } from '../../src/services/AudioService/createAudioService';
import {
  answerCorrectly,
  getCurrentQuestion,
  pressTestId,
  revealQuestion,
  setAppState,
} from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

const startGame = services =>
  renderApp({
    routeName: ROUTES.gamePlayer,
    params: { contentId: 'count-objects.K2.1' },
    services,
  });
const getPromptKey = () => getClipKey(getCurrentQuestion().promptAudio);

test('the prompt is spoken before the answers appear', async () => {
  const { spokenKeys } = await startGame();

  expect(spokenKeys).toEqual([getPromptKey()]);
  expect(screen.getByTestId('show-answers')).toBeOnTheScreen();
});

test('the answers appear when the player reports the end of the prompt', async () => {
  await startGame();

  await act(async () => screen.getByTestId('audio-speech').props.onEnd());

  expect(screen.queryByTestId('show-answers')).toBeNull();
});

test('the answers appear even if the player never reports the end', async () => {
  const { audio } = await startGame();

  await advanceTime(
    audio.getDurationMs(getCurrentQuestion().promptAudio) + 1000,
  );

  expect(screen.queryByTestId('show-answers')).toBeNull();
});

test('a prompt that loads late still has its full duration', async () => {
  const { audio } = await startGame();
  const durationMs = audio.getDurationMs(getCurrentQuestion().promptAudio);
  const player = screen.getByTestId('audio-speech');
  await advanceTime(1000);

  await act(async () => player.props.onLoad());
  await advanceTime(durationMs);

  expect(player).toBeOnTheScreen();
});

test('an answer in mid-prompt replaces the prompt with one other voice', async () => {
  const { audio } = await startGame();
  const { answer } = await revealQuestion();

  await pressTestId(`choice-${answer.value}`);

  expect(screen.getAllByTestId('audio-speech')).toHaveLength(1);
  expect(audio.getChannels().speech.key).not.toBe(getPromptKey());
});

test('nothing of a game is spoken after Back', async () => {
  const { spokenKeys } = await renderApp({ routeName: ROUTES.chapter1 });
  await pressTestId('game-count-objects');
  await pressTestId('play-next-stage');
  const { answer } = await revealQuestion();
  await pressTestId(`choice-${answer.value}`);
  spokenKeys.length = 0;

  await pressTestId('back');
  await advanceTime(20_000);

  expect(spokenKeys).toEqual([getClipKey(CHAPTERS[1].greetingAudio)]);
});

test('the app is silent in the background', async () => {
  await startGame();

  await setAppState('background');

  expect(screen.queryByTestId(/^audio-/)).toBeNull();
});

test('the prompt is spoken again on return from the background', async () => {
  const { spokenKeys } = await startGame();

  await setAppState('background');
  await setAppState('active');

  expect(spokenKeys).toEqual([getPromptKey(), getPromptKey()]);
});

test('the same word tapped twice is played twice', async () => {
  const { spokenKeys } = await startGame();
  await revealQuestion();

  await pressTestId('dim-sum-0');
  const firstPlayer = screen.getByTestId('audio-speech');
  await pressTestId('dim-sum-0');

  expect(spokenKeys.at(-1)).toBe(spokenKeys.at(-2));
  expect(screen.getByTestId('audio-speech') === firstPlayer).toBe(false);
});

test('speech ignores the iPhone silent switch', async () => {
  await startGame();

  expect(screen.getByTestId('audio-speech')).toHaveProp(
    'ignoreSilentSwitch',
    'ignore',
  );
});

test('a missing clip greys the speaker and shows the text, and the question can be answered', async () => {
  await startGame({ audio: createAudioService({}) });
  const question = getCurrentQuestion();

  expect(screen.getByLabelText('Sound unavailable')).toBeDisabled();
  expect(screen.getByText(question.prompt.en)).toBeVisible();
  await answerCorrectly();
  expect(getCurrentQuestion()).not.toBe(question);
});
