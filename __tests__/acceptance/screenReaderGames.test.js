import { fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { getQuestions } from '../../src/content/catalog';
import { findRoute } from '../../src/domain/maze';
import { DIRECTIONS, getNeighbor } from '../../src/utils/gridCells';
import { revealQuestion } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

async function openFirstQuestion(contentId) {
  await renderApp({
    sample: 'premium',
    routeName: ROUTES.gamePlayer,
    params: { questionIds: [getQuestions(contentId)[0].id] },
  });
  return revealQuestion();
}

async function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(1);
}

function activateButton(name) {
  return performAction(screen.getByRole('button', { name }), 'activate');
}

test('the minibus is driven home by its direction buttons', async () => {
  const { scene } = await openFirstQuestion('trace-maze.K1.1');
  const home = scene.stops.find(({ id }) => id === 'home');
  const route = findRoute(scene.maze, scene.start, home.cell);

  for (const [index, cell] of route.slice(1).entries()) {
    const direction = DIRECTIONS.find(
      candidate => getNeighbor(scene.maze, route[index], candidate) === cell,
    );
    await activateButton(
      `Drive ${direction}${cell === home.cell ? ': home' : ''}`,
    );
  }

  expect(screen.getByTestId('dino-cheer')).toBeOnTheScreen();
});

test('an object in the attic is chosen by its name', async () => {
  const { choices, answer } = await openFirstQuestion('find-named-objects.N.1');

  await activateButton(choices.find(({ id }) => id === answer.value).label.en);

  expect(screen.getByTestId('dino-cheer')).toBeOnTheScreen();
});

test('VoiceOver’s double tap presses a button', async () => {
  const { answer } = await openFirstQuestion('count-objects.N.1');

  fireEvent(screen.getByTestId(`choice-${answer.value}`), 'accessibilityTap');
  await advanceTime(1);

  expect(screen.getByTestId('dino-cheer')).toBeOnTheScreen();
});

test('shapes are fitted by choosing each one and then the building site', async () => {
  await openFirstQuestion('compose-shapes.N.1');

  for (const piece of screen.getAllByTestId(/^piece-/)) {
    await performAction(piece, 'activate');
    await activateButton('Building site');
  }
  await performAction(screen.getByTestId('confirm'), 'activate');

  expect(screen.getByTestId('dino-cheer')).toBeOnTheScreen();
});

test('the clock reads out the time that an adjustment sets', async () => {
  await openFirstQuestion('set-clock.K3.1');
  const clock = screen.getByRole('adjustable', { name: 'Clock hands' });

  await performAction(clock, 'increment');

  expect(clock).toHaveAccessibilityValue({ text: 'half past 1' });
});

test('the wheel reads out the period that an adjustment selects', async () => {
  const { choices } = await openFirstQuestion('select-time-period.N.1');
  const wheel = screen.getByRole('adjustable', { name: 'Time wheel' });

  await performAction(wheel, 'increment');

  expect(choices.map(({ label }) => label.en)).toContain(
    wheel.props['aria-valuetext'],
  );
});
