import { screen } from '@testing-library/react-native';
import { answerParentGate, finishRound, pressTestId } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

test('launching, playing and opening the subscription sheet make no fetch or XHR call', async () => {
  global.fetch = jest.fn();
  global.XMLHttpRequest = jest.fn();

  await renderApp();
  await pressTestId('chapter-card-1');
  await pressTestId('game-count-objects');
  await pressTestId('play-next-stage');
  await finishRound();
  await pressTestId('back');
  await pressTestId('game-count-objects');
  await pressTestId('stage-count-objects.K2.2');
  await pressTestId('call-grown-up');
  await answerParentGate();
  await advanceTime(60_000);

  expect(screen.getByTestId('subscription')).toBeVisible();
  expect(global.fetch).not.toHaveBeenCalled();
  expect(global.XMLHttpRequest).not.toHaveBeenCalled();
});
