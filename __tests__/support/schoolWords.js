import { fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { answerParentGate } from './actions';
import { advanceTime, renderApp } from './renderApp';

export async function typeText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime(1);
}

/** Opens the parent's word list with the renderApp `options`, and types `text` if given. */
export async function openWordList({ text, ...options } = {}) {
  const services = await renderApp({
    routeName: ROUTES.schoolWordList,
    ...options,
  });
  await answerParentGate();
  if (text !== undefined) {
    await typeText('word-list-input', text);
  }
  return services;
}
