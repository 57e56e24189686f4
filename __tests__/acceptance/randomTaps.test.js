import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededRandom, pickItem } from '../../src/utils/random';
import { advanceTime, renderApp } from '../support/renderApp';

const TAPS_PER_CHILD = 1250;
const TIMEOUT_MS = 20 * 60_000;
const PAUSES_MS = [20, 20, 20, 100, 600, 1500];
// Keeps the child moving between screens, however many buttons one has.
const EXTRA_BACK_RATE = 0.03;
const FORBIDDEN_TEST_IDS = [
  'parent-area',
  'subscription',
  'report-card',
  'status-crash',
];
const EXIT_TEST_IDS = ['back', 'parent-button'];

/** Returns the host elements that are on the top screen. */
function listVisibleElements(element) {
  if (typeof element === 'string' || element.props['aria-hidden']) {
    return [];
  }
  const descendants = element.children.flatMap(listVisibleElements);
  return typeof element.type === 'string'
    ? [element, ...descendants]
    : descendants;
}

/** Taps a random button, and fails on a parent screen, a crash or a screen with no way out. */
async function tapRandomButton(random) {
  const elements = listVisibleElements(screen.UNSAFE_root);
  const testIds = elements.map(({ props }) => props.testID);
  expect(testIds.filter(testId => FORBIDDEN_TEST_IDS.includes(testId))).toEqual(
    [],
  );
  const exit = elements.findLast(({ props }) =>
    EXIT_TEST_IDS.includes(props.testID),
  );
  expect(exit ? 'an exit' : testIds.filter(Boolean)).toBe('an exit');

  const dialog = elements.findLast(({ type }) => type === 'Modal');
  const buttons = (dialog ? listVisibleElements(dialog) : elements).filter(
    ({ props }) => props.onAccessibilityAction && !props['aria-disabled'],
  );
  const isLeaving = !dialog && random() < EXTRA_BACK_RATE;
  fireEvent(
    isLeaving ? exit : pickItem(buttons, random),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'activate' },
    },
  );
  await advanceTime(pickItem(PAUSES_MS, random));
}

test.each([
  ['N', 'free'],
  ['K1', 'free'],
  ['K2', 'premium'],
  ['K3', 'premium'],
])(
  `${TAPS_PER_CHILD} random taps by a %s child with the %s sample meet no error, dead end or parent screen`,
  async (classLevel, sample) => {
    const logError = jest.spyOn(console, 'error');
    const random = createSeededRandom(classLevel);
    await renderApp({ sample, classLevel });

    for (let tapCount = 0; tapCount < TAPS_PER_CHILD; tapCount += 1) {
      await tapRandomButton(random);
    }

    expect(logError).not.toHaveBeenCalled();
    logError.mockRestore();
  },
  TIMEOUT_MS,
);
