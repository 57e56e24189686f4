import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { DAY_MS } from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { answerParentGate, pressTestId, setAppState } from '../support/actions';
import {
  advanceTime,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const PREMIUM_GAME = {
  routeName: ROUTES.gamePlayer,
  params: { contentId: 'count-objects.K2.3' },
};
const RETRY_MESSAGE = 'That did not go through. Please try again.';

async function openSheet(options) {
  const services = await renderApp({
    routeName: ROUTES.subscription,
    ...options,
  });
  await answerParentGate();
  return services;
}

test('acceptance check 10: in airplane mode the sheet asks for a connection and calls no store', async () => {
  const billing = createFakeBilling({ outcome: 'offline' });
  const storeCalls = ['getPlans', 'getEntitlement', 'restore'].map(name =>
    jest.spyOn(billing, name),
  );

  await openSheet({ billingOutcome: 'offline', services: { billing } });
  expect(
    screen.getByText('Connect to the internet to subscribe'),
  ).toBeVisible();
  await pressTestId('restore');

  expect(screen.getByTestId('billing-offline')).toBeVisible();
  storeCalls.forEach(storeCall => expect(storeCall).not.toHaveBeenCalled());
});

test('acceptance check 11: a purchase unlocks the courses and the interview categories without a restart', async () => {
  await openSheet();

  await pressTestId('subscribe');
  await pressTestId('back');
  await pressTestId('chapter-card-1');
  await pressTestId(`room-${ROUTES.interviewClass}`);
  expect(screen.queryByTestId('badge-locked')).toBeNull();
  await pressTestId('back');
  await pressTestId('game-count-objects');
  await pressTestId('stage-count-objects.K2.3');

  expect(screen.getByTestId('game-player')).toBeVisible();
});

test('the chosen plan is the one bought', async () => {
  const services = await openSheet();

  await pressTestId('plan-sub_month');
  await pressTestId('subscribe');

  expect((await readStoredState(services)).entitlement.productId).toBe(
    'sub_month',
  );
});

test('a double tap makes one purchase', async () => {
  const { billing } = await openSheet({ billingOutcome: 'delay' });
  const purchase = jest.spyOn(billing, 'purchase');
  const button = screen.getByTestId('subscribe');

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1);

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a cancelled purchase returns to the sheet silently', async () => {
  await openSheet({ billingOutcome: 'cancelled' });

  await pressTestId('subscribe');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByTestId('subscribe')).toBeEnabled();
});

test('a failed purchase shows the retry message', async () => {
  await openSheet({ billingOutcome: 'failed' });

  await pressTestId('subscribe');

  expect(screen.getByText(RETRY_MESSAGE)).toBeVisible();
});

test('the outcome of a purchase cannot scroll out of view', async () => {
  await openSheet({ billingOutcome: 'failed' });
  await pressTestId('subscribe');

  const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);

  expect(within(scrollView).getByTestId('subscribe')).toBeVisible();
  expect(within(scrollView).queryByText(RETRY_MESSAGE)).toBeNull();
});

test('a slow purchase disables the buttons, and counts as failed after 20 s', async () => {
  await openSheet({ billingOutcome: 'delay' });

  await pressTestId('subscribe');
  await advanceTime(19_000);
  expect(screen.getByTestId('subscribe')).toBeDisabled();
  expect(screen.getByTestId('restore')).toBeDisabled();
  await advanceTime(1000);

  expect(screen.getByText(RETRY_MESSAGE)).toBeVisible();
});

test.each(['delay', 'pending'])(
  'with outcome %s, approval after 45 s unlocks without a restart',
  async billingOutcome => {
    await openSheet({ billingOutcome });
    await pressTestId('subscribe');
    expect(screen.queryByTestId('status-subscribed')).toBeNull();

    await advanceTime(45_000);

    expect(screen.getByTestId('status-subscribed')).toBeVisible();
    expect(screen.queryByText(RETRY_MESSAGE)).toBeNull();
  },
);

test('a restore that finds nothing says so', async () => {
  await openSheet();

  await pressTestId('restore');

  expect(screen.getByText('No subscription found')).toBeVisible();
});

test('a restore that throws shows the retry message and keeps a valid cache', async () => {
  await openSheet({ sample: 'premium', billingOutcome: 'failed' });

  await pressTestId('restore');

  expect(screen.getByText(RETRY_MESSAGE)).toBeVisible();
  expect(screen.getByTestId('status-subscribed')).toBeVisible();
});

test('a subscription that renewed while the app was closed stays unlocked past the old expiry plus 3 days', async () => {
  const services = await renderApp({ sample: 'premium' });
  const { entitlement } = await readStoredState(services);

  jest.setSystemTime(entitlement.expiresAt + 4 * DAY_MS);
  await relaunchApp(services, PREMIUM_GAME);

  expect(screen.getByTestId('game-player')).toBeVisible();
});

test.each([
  [2.9, 'game-player'],
  [3.1, 'ask-grown-up'],
])(
  'offline, %f days after the expiry, premium content shows %s',
  async (dayCount, expectedTestId) => {
    const services = await renderApp({
      sample: 'premium',
      billingOutcome: 'offline',
    });
    const { entitlement } = await readStoredState(services);

    jest.setSystemTime(entitlement.expiresAt + dayCount * DAY_MS);
    await relaunchApp(services, PREMIUM_GAME);

    expect(screen.getByTestId(expectedTestId)).toBeVisible();
  },
);

test('a definite "none" at launch ends the subscription', async () => {
  await openSheet({
    sample: 'premium',
    services: { billing: createFakeBilling() },
  });

  expect(screen.getByTestId('status-expired')).toBeVisible();
});

test('the store’s own dialog does not lock the gate', async () => {
  await openSheet();

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByTestId('subscription')).toBeVisible();
});

test('plans that failed to load can be loaded again', async () => {
  const billing = createFakeBilling();
  jest
    .spyOn(billing, 'getPlans')
    .mockRejectedValueOnce(new Error('Store unavailable'));
  await openSheet({ services: { billing } });

  await pressTestId('reload-plans');

  expect(screen.getByText('HK$198 a year')).toBeVisible();
});

test.each([
  ['terms', 'Renewal and cancelling'],
  ['privacy', 'We collect nothing'],
])('the %s page opens offline', async (document, expectedHeading) => {
  await openSheet({ billingOutcome: 'offline' });

  await pressTestId(`open-${document}`);

  expect(screen.getByText(expectedHeading)).toBeVisible();
});
