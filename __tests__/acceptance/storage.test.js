import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { storeSample } from '../../dev/samples';
import { ROUTES } from '../../src/config/routeNames';
import { recordAttempt } from '../../src/state/progressSlices';
import { answerParentGate, pressTestId } from '../support/actions';
import {
  advanceTime,
  createTestServices,
  launchApp,
  readStoredState,
  renderApp,
} from '../support/renderApp';

async function createStoredFamily() {
  const services = createTestServices();
  await storeSample(services, { sample: 'progress', language: 'en' });
  return services;
}

function createMiss(index) {
  return recordAttempt({
    profileId: 'mei',
    questionId: 'count-objects.K2.1/har_gow-5',
    correct: false,
    firstTry: true,
    at: index,
    learningItem: { type: 'word', id: `word${index % 50}` },
  });
}

test('progress is intact after 20,000 attempts and a relaunch with a 2 MB row limit', async () => {
  const services = await renderApp({
    sample: 'progress',
    actions: range(20_000).map(createMiss),
  });

  expect(screen.getByLabelText('Stars: 5')).toBeVisible();
  const { weakItems } = await readStoredState(services);
  expect(weakItems.mei['word:word0'].missCount).toBe(400);
});

test('a read that rejects once offers a retry and overwrites nothing', async () => {
  const services = await createStoredFamily();
  const storedRows = new Map(services.storage.rows);
  jest
    .spyOn(services.storage, 'getMany')
    .mockRejectedValueOnce(new Error('Read failed'));

  await launchApp(services);
  await advanceTime(10_000);

  expect(screen.getByTestId('status-readError')).toBeVisible();
  expect(services.storage.rows).toEqual(storedRows);
  await pressTestId('retry');
  expect(screen.getByLabelText('Stars: 5')).toBeVisible();
});

test('a read that takes 6 s offers a retry, overwrites nothing and then opens', async () => {
  const services = await createStoredFamily();
  const keys = await services.storage.getAllKeys();
  const storedRows = new Map(services.storage.rows);
  jest
    .spyOn(services.storage, 'getAllKeys')
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 6000, keys)),
    );

  await launchApp(services);
  await advanceTime(5500);

  expect(screen.getByTestId('retry')).toBeVisible();
  expect(services.storage.rows).toEqual(storedRows);
  await advanceTime(1000);
  expect(screen.getByLabelText('Stars: 5')).toBeVisible();
});

test.each([
  ['a damaged row', 'state/results/mei', '{"count-objects'],
  ['state from a newer release', 'state/_persist', '{"version":999}'],
])('%s is left untouched', async (_description, key, value) => {
  const services = await createStoredFamily();
  services.storage.rows.set(key, value);
  const storedRows = new Map(services.storage.rows);
  // redux-persist logs a failed migration.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await launchApp(services);

  expect(screen.getByTestId('status-readError')).toBeVisible();
  expect(services.storage.rows).toEqual(storedRows);
  logError.mockRestore();
});

test('a failed write is shown to the parent, and a retry saves what it held', async () => {
  const services = await renderApp({ routeName: ROUTES.parentArea });
  await answerParentGate();
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));

  await pressTestId('volumeDown');
  await advanceTime(100);

  expect(screen.getByTestId('write-failed')).toBeVisible();
  await pressTestId('retry-write');
  expect(screen.queryByTestId('write-failed')).toBeNull();
  expect((await readStoredState(services)).settings.volumeLevel).toBe(4);
});

test('a crashed screen offers a way back to Home, with the stars kept', async () => {
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    sample: 'progress',
    routeName: ROUTES.gamePlayer,
    params: { contentId: 'unknown' },
  });
  expect(screen.getByTestId('status-crash')).toBeVisible();

  await pressTestId('retry');

  expect(screen.getByLabelText('Stars: 5')).toBeVisible();
  logError.mockRestore();
});
