import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import {
  BUBBLE_TOY,
  MEMORY_TOY,
  RACE_FRUIT,
  RACING_TOY,
} from '../../src/content/playZone/actionToys';
import { getWord } from '../../src/content/vocabulary';
import { createFruitRows } from '../../src/domain/harbourRace';
import { createSeededRandom } from '../../src/utils/random';
import { pressTestId, setAppState, waitUntil } from '../support/actions';
import { advanceTime, readStoredState, renderApp } from '../support/renderApp';
import { restPalm, touchGesture } from '../support/touchGesture';

const listCards = () => screen.getAllByTestId(/^card-/);
const countClosedCards = () => screen.queryAllByLabelText(/^Card \d+$/).length;
const getMotion = testId =>
  getAnimatedStyle(screen.getByTestId(testId)).transform;
const waitForCelebration = () =>
  waitUntil(() => screen.queryByTestId('toy-celebration'));

function listPairIds() {
  return screen
    .getAllByTestId(/^card-.*-0$/)
    .map(({ props }) => props.testID.slice('card-'.length, -2));
}

async function matchAllPairs() {
  for (const wordId of listPairIds()) {
    await pressTestId(`card-${wordId}-0`);
    await pressTestId(`card-${wordId}-1`);
  }
  await waitForCelebration();
}

test.each([MEMORY_TOY, BUBBLE_TOY, RACING_TOY])(
  '$id introduces itself and its round aloud to a free user',
  async toy => {
    const { spokenKeys } = await renderApp({
      routeName: toy.routeName,
      params: { contentId: toy.id },
    });
    await pressTestId(`option-${toy.options[0].id}`);
    await waitUntil(() => spokenKeys.includes(getClipKey(toy.speech.start)));
    expect(spokenKeys.slice(-3)).toEqual(
      [toy.speech.menu, toy.options[0].audio, toy.speech.start].map(getClipKey),
    );
  },
);

describe('memory match', () => {
  async function openCards(classLevel, ...settingTestIds) {
    const services = await renderApp({
      routeName: ROUTES.memoryMatch,
      classLevel,
    });
    for (const testId of [...settingTestIds, 'option-farm']) {
      await pressTestId(testId);
    }
    return services;
  }

  test.each([
    ['N', 4],
    ['K3', 16],
  ])('class %s starts with %i cards', async (classLevel, expectedCount) => {
    await openCards(classLevel);
    expect(listCards()).toHaveLength(expectedCount);
  });

  test('the plus button adds a pair', async () => {
    await openCards('N', 'more-cards');
    expect(listCards()).toHaveLength(6);
  });

  test('a character card shows its Jyutping', async () => {
    await openCards('N', 'setting-character');
    const { id, jyutping } = getWord(listPairIds()[0]);
    expect(screen.getByTestId(`card-${id}-1`)).toHaveTextContent(jyutping, {
      exact: false,
    });
  });

  test('a flipped card speaks', async () => {
    const { spokenKeys } = await openCards('N');
    const { id, chineseAudio } = getWord(listPairIds()[0]);
    await pressTestId(`card-${id}-0`);
    expect(spokenKeys.at(-1)).toBe(getClipKey(chineseAudio));
  });

  test('a mismatch turns back by itself', async () => {
    await openCards('N');
    for (const wordId of listPairIds()) {
      await pressTestId(`card-${wordId}-0`);
    }
    expect(countClosedCards()).toBe(2);
    await advanceTime(2000);
    expect(countClosedCards()).toBe(4);
  });

  test('Play again deals closed cards', async () => {
    await openCards('N');
    await matchAllPairs();
    await pressTestId('replay');
    expect(countClosedCards()).toBe(4);
  });

  test('a finished round records nothing', async () => {
    const services = await openCards('N');
    const stateBefore = await readStoredState(services);
    await matchAllPairs();
    expect(await readStoredState(services)).toEqual(stateBefore);
  });
});

describe('bubble pop', () => {
  async function openBubbles(voiceId = 'cantonese') {
    const services = await renderApp({ routeName: ROUTES.bubblePop });
    await pressTestId(`setting-${voiceId}`);
    await pressTestId('option-farm');
    return services;
  }

  test.each([
    ['cantonese', 'chineseAudio'],
    ['english', 'englishAudio'],
  ])(
    'three bubbles popped together each speak in %s',
    async (voiceId, audioField) => {
      const { spokenKeys } = await openBubbles(voiceId);
      const bubbles = screen.getAllByTestId(/^bubble-\d/).slice(0, 3);
      const expectedKeys = bubbles.map(({ props }) =>
        getClipKey(getWord(props['aria-label'])[audioField]),
      );
      bubbles.forEach(bubble => fireEvent.press(bubble));
      await waitUntil(() => spokenKeys.includes(expectedKeys[2]));
      expect(spokenKeys.slice(-3)).toEqual(expectedKeys);
    },
  );

  test('bubbles stop in the background and drift again afterwards', async () => {
    await openBubbles();
    await advanceTime(2000);
    await setAppState('background');
    await advanceTime(100);
    const pausedMotion = getMotion('bubble-3');
    await advanceTime(1000);
    expect(getMotion('bubble-3')).toEqual(pausedMotion);
    await setAppState('active');
    await advanceTime(500);
    expect(getMotion('bubble-3')).not.toEqual(pausedMotion);
  });
});

describe('racing', () => {
  const [FIRST_ROW] = createFruitRows(RACE_FRUIT, createSeededRandom('race'));

  /** Steers to the first fruit, as a screen reader would, which starts the race. */
  async function startRace() {
    const services = await renderApp({
      routeName: ROUTES.racing,
      classLevel: 'K3',
      params: { optionId: 'taxi' },
      services: { random: createSeededRandom('race') },
    });
    fireEvent(screen.getByTestId('road'), 'accessibilityAction', {
      nativeEvent: {
        actionName: FIRST_ROW.lanes[0] > 0 ? 'increment' : 'decrement',
      },
    });
    await advanceTime(100);
    return services;
  }

  test('collected fruit is named aloud', async () => {
    const { spokenKeys } = await startRace();
    await waitUntil(() => screen.queryByTestId('fruit-basket'));
    expect(spokenKeys.at(-1)).toBe(getClipKey(FIRST_ROW.word.chineseAudio));
  });

  test('a finger steers away from the lane of a resting palm', async () => {
    await renderApp({ routeName: ROUTES.racing, params: { optionId: 'taxi' } });

    await restPalm('steering-gesture', { x: 5000, y: 700 }, () =>
      touchGesture('steering-gesture', [{ x: 0, y: 700 }]),
    );
    await advanceTime(500);

    expect(getMotion('vehicle')[0].translateX).toBeLessThan(0);
  });

  test('a touch on the road shows a ripple', async () => {
    await renderApp({ routeName: ROUTES.racing, params: { optionId: 'taxi' } });

    await touchGesture('steering-gesture', [{ x: 200, y: 700 }]);

    expect(
      getAnimatedStyle(screen.getByTestId('touch-ripple')).opacity,
    ).toBeGreaterThan(0);
  });

  test('the race waits in the background', async () => {
    await startRace();
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');
    await advanceTime(100);
    expect(screen.getAllByTestId(/^fruit-\d/).at(0)).toHaveProp(
      'testID',
      'fruit-2',
    );
  });
});
