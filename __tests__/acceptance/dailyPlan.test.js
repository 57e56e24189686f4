import { screen } from '@testing-library/react-native';
import { DAY_MS, SAMPLE_PROFILE_ID } from '../../dev/samples/sampleActions';
import { loadStore } from '../../dev/samples';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { DAILY_PLAN_SPEECH } from '../../src/content/dailyPlan';
import { updateProfile } from '../../src/state/profilesSlice';
import { recordCompletion } from '../../src/state/progressSlices';
import { saveSchoolWordList } from '../../src/state/schoolWordsSlice';
import { getContentItems } from '../../src/content/catalog';
import { createBillingStandIns } from '../../dev/standIns/billingStandIns';
import {
  answerCorrectly,
  finishRound,
  getCurrentQuestion,
  pressTestId,
  setAppState,
} from '../support/actions';
import { listPlannedItems } from '../support/dailyPlan';
import {
  advanceTime,
  launchApp,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const PLAN_ROUTE = { routeName: ROUTES.dailyPlan };
const SPEECH_DURATION_MS = 20_000;

const openPlan = options => renderApp({ ...PLAN_ROUTE, ...options });
const countTicks = () => screen.queryAllByTestId('badge-completed').length;

async function readPlan(services) {
  return (await readStoredState(services)).dailyPlan[SAMPLE_PROFILE_ID];
}

/** Quits the app, applies `action` to its storage, and opens the plan again. */
async function reopenPlanAfter(services, action) {
  await readStoredState(services);
  screen.unmount();
  const { store, persistor } = await loadStore(services);
  store.dispatch(action);
  await persistor.flush();
  persistor.pause();
  await launchApp(services, PLAN_ROUTE);
}

test('daily plan: Home says where the plan is', async () => {
  const services = await renderApp();

  await advanceTime(SPEECH_DURATION_MS);

  expect(services.spokenKeys).toContain(
    getClipKey(DAILY_PLAN_SPEECH.invitation),
  );
});

test('daily plan: a new child gets a warm-up, Chinese, English, and maths or logic', async () => {
  await renderApp();

  await pressTestId('daily-plan-button');

  const labels = screen
    .getAllByTestId(/^plan-step-/)
    .map(step => step.props['aria-label']);
  expect(labels).toEqual(
    [/^Warm-up/, /^Chinese/, /^English/, /^(Maths|Logic)/].map(pattern =>
      expect.stringMatching(pattern),
    ),
  );
});

test('daily plan: the review asks the question that the child missed', async () => {
  const services = await openPlan({ sample: 'planWithReview' });
  const [weakItem] = Object.values(
    (await readStoredState(services)).weakItems.mei,
  );

  await pressTestId('plan-step-review');

  expect(getCurrentQuestion().id).toBe(weakItem.lastMissedQuestionId);
});

test('daily plan: a finished step is ticked off, also after a restart', async () => {
  const services = await openPlan({ sample: 'planWithReview' });

  await pressTestId('plan-step-review');
  await finishRound();
  await relaunchApp(services, PLAN_ROUTE);

  expect(screen.getByLabelText(/^Review.*completed$/)).toBeVisible();
  expect(countTicks()).toBe(1);
});

test('daily plan: a step that is left early is not ticked off', async () => {
  await openPlan({ sample: 'planWithSchoolWords' });

  await pressTestId('plan-step-chinese');
  await answerCorrectly();
  await pressTestId('back');

  expect(countTicks()).toBe(0);
});

test('daily plan: it stays the same all day, whatever else is played', async () => {
  const services = await openPlan();
  const { steps } = await readPlan(services);

  jest.setSystemTime(new Date(2027, 2, 10, 23));
  await reopenPlanAfter(
    services,
    recordCompletion({
      profileId: SAMPLE_PROFILE_ID,
      contentId: 'review-flashcards.fruit',
      endedAt: Date.now(),
    }),
  );

  expect((await readPlan(services)).steps).toEqual(steps);
});

test('daily plan: a step that runs past midnight is still ticked off', async () => {
  await openPlan({ sample: 'planWithReview' });
  await pressTestId('plan-step-review');

  jest.setSystemTime(new Date(2027, 2, 11, 0, 1));
  await finishRound();
  await pressTestId('back');

  expect(countTicks()).toBe(1);
});

test('daily plan: resuming the app on the next day starts a new plan', async () => {
  await openPlan({ sample: 'planDone' });

  await setAppState('background');
  jest.setSystemTime(Date.now() + DAY_MS);
  await setAppState('active');

  expect(screen.getAllByTestId(/^plan-step-/)).toHaveLength(4);
  expect(countTicks()).toBe(0);
});

test('daily plan: a class change keeps the finished steps and replaces the rest', async () => {
  const services = await openPlan({ sample: 'planHalfDone', classLevel: 'K3' });

  await reopenPlanAfter(
    services,
    updateProfile({ id: SAMPLE_PROFILE_ID, classLevel: 'K1' }),
  );

  const { steps } = await readPlan(services);
  expect(countTicks()).toBe(2);
  expect(
    listPlannedItems(steps.slice(2)).map(item => item.level),
  ).not.toContain('K3');
});

test('daily plan: premium steps are replaced when the subscription lapses', async () => {
  const completeFreeItems = getContentItems()
    .filter(({ tier }) => tier === 'free')
    .map(({ id }) =>
      recordCompletion({
        profileId: SAMPLE_PROFILE_ID,
        contentId: id,
        endedAt: Date.now(),
      }),
    );
  const services = await openPlan({
    sample: 'premium',
    actions: completeFreeItems,
  });
  const readTiers = async () =>
    listPlannedItems((await readPlan(services)).steps).map(item => item.tier);
  expect(await readTiers()).toContain('premium');

  Object.assign(services, createBillingStandIns({ isOwned: false }));
  await relaunchApp(services, PLAN_ROUTE);

  expect(await readTiers()).toEqual(['free', 'free', 'free', 'free']);
});

test('daily plan: school words saved during the day become a step that can be finished', async () => {
  const services = await openPlan();

  await reopenPlanAfter(
    services,
    saveSchoolWordList({ profileId: SAMPLE_PROFILE_ID, texts: ['cat'] }),
  );
  await pressTestId('plan-step-english');
  await finishRound();
  await pressTestId('back');

  expect(
    screen.getByLabelText('English, School words, completed'),
  ).toBeVisible();
});

test('daily plan: at the end Dino says goodbye and suggests a rest for the eyes', async () => {
  const services = await openPlan({ sample: 'planDone' });

  await advanceTime(SPEECH_DURATION_MS);

  expect(screen.getByText(/give your eyes a rest/)).toBeVisible();
  expect(services.spokenKeys.at(-1)).toBe(getClipKey(DAILY_PLAN_SPEECH.rest));
});

test.each([
  [['cat'], 1],
  [['xylophonist'], 0],
  [[], 0],
])(
  'daily plan: with the word list %j, Home has %i school words buttons',
  async (texts, expectedCount) => {
    await renderApp({
      actions: [saveSchoolWordList({ profileId: SAMPLE_PROFILE_ID, texts })],
    });

    expect(screen.queryAllByTestId('school-words-button')).toHaveLength(
      expectedCount,
    );
  },
);
