import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { findQuestion } from '../../src/content/catalog';
import { advanceTime } from './renderApp';

const QUESTION_TEST_ID = /^question-/;
const POLL_INTERVAL_MS = 500;
const MAXIMUM_POLL_COUNT = 120;
const MISS_DEBOUNCE_MS = 600;

/** Presses the topmost element with `testId`, and lets the result render. */
export async function pressTestId(testId) {
  fireEvent.press(screen.getAllByTestId(testId).at(-1));
  await advanceTime(1);
}

export async function pressInOrder(...testIds) {
  for (const testId of testIds) {
    await pressTestId(testId);
  }
}

/** Advances the clock until `isMet()` is true. */
export async function waitUntil(isMet) {
  for (let pollCount = 0; !isMet(); pollCount += 1) {
    if (pollCount === MAXIMUM_POLL_COUNT) {
      throw new Error(`Condition not met in ${pollCount} polls: ${isMet}`);
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
}

/** Sends the app to `state`, 'background' or 'active', as the system does. */
export function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  return act(async () => listeners.forEach(listener => listener(state)));
}

export function getCurrentQuestion() {
  const { testID } = screen.getByTestId(QUESTION_TEST_ID).props;
  return findQuestion(testID.replace(QUESTION_TEST_ID, ''));
}

/** Skips the spoken prompt, and returns the question on the stage. */
export async function revealQuestion() {
  if (screen.queryByTestId('show-answers')) {
    await pressTestId('show-answers');
  }
  return getCurrentQuestion();
}

/** Taps a wrong card of a single-choice question. */
export async function answerWrongly() {
  const { choices, answer } = await revealQuestion();
  const { id } = choices.find(choice => choice.id !== answer.value);
  await pressTestId(`choice-${id}`);
  await advanceTime(MISS_DEBOUNCE_MS);
}

/** Taps the right card of a single-choice question, and waits for what follows. */
export async function answerCorrectly() {
  const { id, answer } = await revealQuestion();
  await pressTestId(`choice-${answer.value}`);
  await waitUntil(() => !screen.queryByTestId(`question-${id}`));
}

/** Answers the remaining single-choice questions correctly, up to the end screen. */
export async function finishRound() {
  while (!screen.queryByTestId('round-end')) {
    await answerCorrectly();
  }
}

export function getGateProblem() {
  return screen.getByTestId('gate-problem').props.children;
}

/** Enters the gate's answer plus `error`. */
export async function answerParentGate(error = 0) {
  const [left, operator, right] = getGateProblem().split(' ');
  const answer = Number(left) + (operator === '+' ? 1 : -1) * Number(right);
  for (const key of [...String(answer + error), 'submit']) {
    await pressTestId(`gate-key-${key}`);
  }
}
