import { fireEvent, screen } from '@testing-library/react-native';
import { recordSampleSession } from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import {
  answerParentGate,
  getGateProblem,
  pressTestId,
} from '../support/actions';
import { readStoredState, relaunchApp, renderApp } from '../support/renderApp';

async function openParentArea(options) {
  const services = await renderApp(options);
  await pressTestId('parent-button');
  await answerParentGate();
  return services;
}

async function deleteProfile(profileId) {
  await pressTestId(`edit-profile-${profileId}`);
  await pressTestId('delete-profile');
  await pressTestId('dialog-confirm');
}

test('acceptance check 3: a wrong answer at the parent gate brings a new question and no purchase sheet', async () => {
  await renderApp({
    routeName: ROUTES.gamePlayer,
    params: { contentId: 'count-objects.K2.2' },
  });
  await pressTestId('call-grown-up');
  const firstProblem = getGateProblem();

  await answerParentGate(1);

  expect(getGateProblem()).not.toBe(firstProblem);
  expect(screen.queryByTestId('subscription')).toBeNull();
});

test('acceptance check 12: deleting one of two profiles removes its stored rows and leaves the other’s unchanged', async () => {
  const services = await openParentArea({
    sample: 'siblings',
    actions: [
      recordSampleSession({
        profileId: 'sibling1',
        contentId: 'count-objects.K2.1',
        stars: 1,
        endedAt: Date.now(),
      }),
    ],
  });
  const getRowsOf = profileId =>
    [...services.storage.rows].filter(([key]) => key.endsWith(`/${profileId}`));
  const siblingRows = getRowsOf('sibling1');
  expect(getRowsOf('mei')).not.toHaveLength(0);

  await deleteProfile('mei');

  const { profiles } = await readStoredState(services);
  expect(profiles).toMatchObject({
    activeId: 'sibling1',
    list: [{ id: 'sibling1' }],
  });
  expect(getRowsOf('mei')).toEqual([]);
  expect(getRowsOf('sibling1')).toEqual(siblingRows);
});

test('cancelling a deletion keeps the profile', async () => {
  const services = await openParentArea();

  await pressTestId('edit-profile-mei');
  await pressTestId('delete-profile');
  await pressTestId('dialog-cancel');

  expect((await readStoredState(services)).profiles.list).toHaveLength(1);
});

test('deleting the last profile returns to first launch and keeps the entitlement', async () => {
  const services = await openParentArea({ sample: 'premium' });

  await deleteProfile('mei');

  expect(screen.getByTestId('first-launch')).toBeVisible();
  expect((await readStoredState(services)).entitlement.active).toBe(true);
});

test('leaving the parent area locks the gate again', async () => {
  await openParentArea();

  await pressTestId('back');
  await pressTestId('parent-button');

  expect(screen.getByTestId('parent-gate')).toBeVisible();
});

test('an added child appears in the list and becomes the current one', async () => {
  await openParentArea();

  await pressTestId('add-profile');
  fireEvent.changeText(screen.getByTestId('nickname'), 'Ka Ho');
  await pressTestId('save-profile');

  expect(screen.getByRole('radio', { name: 'Ka Ho' })).toBeChecked();
});

test('a seventh child is refused with a message', async () => {
  await openParentArea({ sample: 'fullFamily' });

  expect(screen.queryByTestId('add-profile')).toBeNull();
  expect(screen.getByText(/up to 6 children/)).toBeVisible();
});

test('switching child shows that child’s stars on Home', async () => {
  await openParentArea({ sample: 'siblings' });

  await pressTestId('switch-profile-sibling1');
  await pressTestId('back');

  expect(screen.getByLabelText('Stars: 0')).toBeVisible();
});

test('changing class changes the course and keeps the stars', async () => {
  await openParentArea({ sample: 'progress' });

  await pressTestId('edit-profile-mei');
  await pressTestId('class-K3');
  await pressTestId('save-profile');
  await pressTestId('back');
  await pressTestId('chapter-card-1');

  expect(screen.getByText('K3 course')).toBeVisible();
  expect(screen.getByLabelText('Stars: 5')).toBeVisible();
});

test('leaving the editor with a typed nickname asks first', async () => {
  await openParentArea();
  await pressTestId('add-profile');
  fireEvent.changeText(screen.getByTestId('nickname'), 'Ka Ho');

  await pressTestId('back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('the interface language survives a restart', async () => {
  const services = await openParentArea();

  await pressTestId('language-zhHant');
  await relaunchApp(services);

  expect(screen.getByText('早晨，美美！')).toBeVisible();
});

test('the volume setting reaches the player', async () => {
  await openParentArea();

  await pressTestId('volumeDown');

  expect(screen.getByTestId('audio-speech')).toHaveProp('volume', 0.8);
});
