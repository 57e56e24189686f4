import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { ROUTES } from '../../src/config/routeNames';
import {
  answerParentGate,
  pressInOrder,
  pressTestId,
} from '../support/actions';
import { advanceTime, readStoredState, renderApp } from '../support/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Android sends the press to an open modal, and otherwise to BackHandler. */
async function pressAndroidBack() {
  const modal = screen.UNSAFE_queryByType(Modal);
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => (modal?.props.onRequestClose ?? handleBackPress)());
  await advanceTime(1);
}

/** Passes the gate to the Parent area, then presses each of `testIds`. */
async function openParentScreen(testIds, options) {
  const services = await renderApp({
    routeName: ROUTES.parentArea,
    ...options,
  });
  await answerParentGate();
  await pressInOrder(...testIds);
  return services;
}

test('back leaves the gate for Home', async () => {
  await renderApp({ routeName: ROUTES.parentArea });

  await pressAndroidBack();

  expect(screen.getByTestId('parent-button')).toBeVisible();
});

test('back from the Parent area locks the gate again', async () => {
  await openParentScreen([]);

  await pressAndroidBack();
  await pressTestId('parent-button');

  expect(screen.getByTestId('parent-gate')).toBeVisible();
});

test.each([
  ['profile-editor', 'parent-area', ['edit-profile-mei']],
  ['licences', 'parent-area', ['open-licences']],
  ['report-card', 'parent-area', ['open-reportCard']],
  ['certificate', 'report-card', ['open-reportCard', 'open-certificate']],
  ['subscription', 'parent-area', ['open-subscription']],
  ['legal-document', 'subscription', ['open-subscription', 'open-terms']],
  ['school-word-list', 'parent-area', ['open-schoolWordList']],
  [
    'vocabulary-picker',
    'school-word-list',
    ['open-schoolWordList', 'open-vocabulary-picker'],
  ],
])('back leaves %s for %s', async (screenId, expectedScreenId, testIds) => {
  await openParentScreen(testIds, { sample: 'progress' });
  expect(screen.getByTestId(screenId)).toBeVisible();

  await pressAndroidBack();

  expect(screen.getByTestId(expectedScreenId)).toBeVisible();
});

test('back closes the delete dialog and keeps the profile', async () => {
  const services = await openParentScreen([
    'edit-profile-mei',
    'delete-profile',
  ]);

  await pressAndroidBack();

  expect(screen.queryByTestId('confirm-dialog')).toBeNull();
  expect((await readStoredState(services)).profiles.list).toHaveLength(1);
});

describe.each([
  ['nickname', 'add-profile'],
  ['word-list-input', 'open-schoolWordList'],
])('with unsaved text in %s', (inputId, linkId) => {
  beforeEach(async () => {
    await openParentScreen([linkId]);
    fireEvent.changeText(screen.getByTestId(inputId), 'apple');
  });

  test('back asks, and discarding leaves', async () => {
    await pressAndroidBack();
    await pressTestId('dialog-confirm');

    expect(screen.getByTestId('parent-area')).toBeVisible();
  });

  test('a second back closes the dialog and keeps the text', async () => {
    await pressAndroidBack();
    await pressAndroidBack();

    expect(screen.queryByTestId('confirm-dialog')).toBeNull();
    expect(screen.getByTestId(inputId)).toHaveDisplayValue('apple');
  });
});

test('back from the vocabulary picker keeps the picks', async () => {
  await openParentScreen(['open-schoolWordList', 'open-vocabulary-picker']);
  fireEvent.changeText(screen.getByTestId('vocabulary-search'), 'apple');
  await pressTestId('pick-english-apple');

  await pressAndroidBack();

  expect(screen.getByTestId('word-list-input')).toHaveDisplayValue('apple');
});

test('back during a slow purchase does not lose the purchase', async () => {
  const services = await openParentScreen(['open-subscription', 'subscribe'], {
    billingOutcome: 'delay',
  });

  await pressAndroidBack();
  await advanceTime(60_000);

  expect((await readStoredState(services)).entitlement.active).toBe(true);
});
