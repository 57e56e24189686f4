import { fireEvent, screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { pressTestId, setAppState } from '../support/actions';
import { readStoredState, renderApp } from '../support/renderApp';

const openJigsaw = classLevel =>
  renderApp({
    classLevel,
    routeName: ROUTES.jigsaw,
    params: { pictureId: 'story_buns_2' },
  });

async function movePiece(pieceId, spaceId = pieceId) {
  fireEvent(screen.getByTestId(`piece-${pieceId}`), 'accessibilityAction');
  await pressTestId(`zone-${spaceId}`);
}

async function finishJigsaw() {
  while (!screen.queryByTestId('jigsaw-finished')) {
    const [piece] = screen.getAllByTestId(/^piece-/);
    await movePiece(piece.props.testID.replace('piece-', ''));
  }
}

test.each([
  ['N', 4],
  ['K1', 6],
  ['K2', 12],
  ['K3', 20],
])('class %s finishes with %i pieces', async (classLevel, pieceCount) => {
  await openJigsaw(classLevel);

  await finishJigsaw();

  expect(screen.getAllByTestId(/^placed-piece-/)).toHaveLength(pieceCount);
});

test('a piece does not stay in the wrong space', async () => {
  await openJigsaw('N');

  await movePiece(0, 3);

  expect(screen.queryByTestId(/^placed-piece-/)).toBeNull();
});

test('the hand returns after two misses', async () => {
  await openJigsaw('N');
  await movePiece(0);

  await movePiece(1, 3);
  expect(screen.queryByTestId('guide-hand')).toBeNull();
  await movePiece(1, 2);

  expect(screen.getByTestId('guide-hand')).toBeOnTheScreen();
});

test('the hand stops while the app is in the background', async () => {
  await openJigsaw('N');

  await setAppState('background');

  expect(screen.queryByTestId('guide-hand')).toBeNull();
});

test('Next starts the following picture', async () => {
  await openJigsaw('N');
  await finishJigsaw();

  await pressTestId('next-jigsaw');

  expect(screen.getByText('Dim Sum Trolley')).toBeVisible();
  expect(screen.getAllByTestId(/^piece-/)).toHaveLength(4);
});

test('a finished jigsaw records no progress', async () => {
  const services = await openJigsaw('N');
  const stateBefore = await readStoredState(services);

  await finishJigsaw();

  expect(await readStoredState(services)).toEqual(stateBefore);
});
