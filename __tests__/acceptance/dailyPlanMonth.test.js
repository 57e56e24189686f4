import { screen } from '@testing-library/react-native';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { loadStore } from '../../dev/samples';
import {
  DAY_MS,
  SAMPLE_PROFILE_ID,
  recordSampleSession,
} from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { findQuestion, getQuestions } from '../../src/content/catalog';
import { getLockReason } from '../../src/domain/access';
import { createAttempt } from '../../src/domain/attempts';
import { recordAttempt } from '../../src/state/progressSlices';
import { sampleItems } from '../../src/utils/random';
import { listPlannedItems, listWritingItems } from '../support/dailyPlan';
import { launchApp, readStoredState, renderApp } from '../support/renderApp';

const DAY_COUNT = 30;
const ROUND_LENGTH = 5;
const MISS_RATE = 0.2;
const MONTH_TIMEOUT_MS = 120_000;
const PLAN_ROUTE = { routeName: ROUTES.dailyPlan };

/** Returns the actions of playing `step` to its end, with some misses. */
function listPlayActions({ params }, random) {
  const { contentId = null, questionIds } = params;
  const questions =
    questionIds?.map(findQuestion) ??
    sampleItems(getQuestions(contentId), ROUND_LENGTH, random);
  const attempts = questions.flatMap(question =>
    (random() < MISS_RATE ? [false, true] : [true]).map((correct, missCount) =>
      recordAttempt({
        ...createAttempt({
          question,
          response: question.answer.value,
          missCount,
          at: Date.now(),
        }),
        profileId: SAMPLE_PROFILE_ID,
        correct,
      }),
    ),
  );
  return [
    ...attempts,
    recordSampleSession({ contentId, stars: 2, endedAt: Date.now() }),
  ];
}

async function playSteps(services, steps) {
  const { store, persistor } = await loadStore(services);
  steps
    .flatMap(step => listPlayActions(step, services.random))
    .forEach(action => store.dispatch(action));
  await persistor.flush();
  persistor.pause();
}

/** Opens the plan on each day and plays none to all of its steps. Returns each day's `{ steps, lockedItems }`. */
async function simulateMonth({ sample, classLevel }) {
  const services = await renderApp({ sample, classLevel, ...PLAN_ROUTE });
  const days = [];
  for (const dayIndex of range(DAY_COUNT)) {
    const { dailyPlan, results, ladders } = await readStoredState(services);
    const { steps } = dailyPlan.mei;
    const access = {
      hasPremium: sample === 'premium',
      results: results.mei ?? {},
      ladders: ladders.mei ?? {},
    };
    const lockedItems = listPlannedItems(steps).filter(item =>
      getLockReason(item, access),
    );
    days.push({ steps, lockedItems });
    screen.unmount();
    await playSteps(
      services,
      steps.slice(0, [0, 0, 4, 4, 4, 2, 4][dayIndex % 7]),
    );
    jest.setSystemTime(Date.now() + DAY_MS);
    await launchApp(services, PLAN_ROUTE);
  }
  return days;
}

const listParams = ({ steps }) => steps.map(step => step.params);

test.each([
  ['free', 'N', false],
  ['free', 'K1', false],
  ['premium', 'K1', false],
  ['premium', 'K3', true],
])(
  'daily plan: a month for a %s %s child is unlocked, suits the class and differs each day',
  async (sample, classLevel, expectsWriting) => {
    const days = await simulateMonth({ sample, classLevel });

    const items = uniqBy(
      listPlannedItems(days.flatMap(day => day.steps)),
      'id',
    );
    const repeatedDays = days
      .slice(1)
      .filter((day, index) =>
        isEqual(listParams(day), listParams(days[index])),
      );
    expect(days.flatMap(day => day.lockedItems)).toEqual([]);
    expect(repeatedDays).toEqual([]);
    expect(
      items.filter(({ level }) => ![classLevel, 'all'].includes(level)),
    ).toEqual([]);
    expect(listWritingItems(items).length > 0).toBe(expectsWriting);
  },
  MONTH_TIMEOUT_MS,
);
