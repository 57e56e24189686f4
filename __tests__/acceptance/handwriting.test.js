import { screen, within } from '@testing-library/react-native';
import { BOX_SIZE } from '../../src/components/tracing/GlyphSvg';
import { InkLayer } from '../../src/components/tracing/InkLayer';
import { FONTS } from '../../src/config/fonts';
import { ROUTES } from '../../src/config/routeNames';
import {
  findHandwritingCharacter,
  getStrokeData,
} from '../../src/content/characters';
import {
  MISS_SPEECH,
  TRACING_SPEECH,
} from '../../src/content/characters/tracingSpeech';
import { getClipKey } from '../../src/content/clips';
import {
  findHandwritingLetter,
  getLetterStrokeData,
} from '../../src/content/letters';
import { pressTestId, waitUntil } from '../support/actions';
import {
  advanceTime,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { restPalm, touchGesture } from '../support/touchGesture';

const NUMBERS_ROUTE = {
  routeName: ROUTES.handwritingPad,
  params: { contentId: 'trace-characters.numbers' },
};

function openCharacters(characters, sample = 'premium') {
  return renderApp({
    sample,
    routeName: ROUTES.handwritingPad,
    params: { characters: [...characters] },
  });
}

const waitForPhase = phase =>
  waitUntil(() => screen.queryByTestId(`pad-${phase}`));
const queryCardText = text =>
  within(screen.getByTestId('glyph-card')).queryByText(text);

async function drawStrokes(strokes) {
  for (const points of strokes) {
    const scale = screen.UNSAFE_getByType(InkLayer).props.size / BOX_SIZE;
    await touchGesture(
      'tracing-gesture',
      points.map(([x, y]) => ({ x: x * scale, y: y * scale })),
    );
  }
}

async function writeGlyph({ medians }) {
  await drawStrokes(medians);
  await waitForPhase('tracing');
  await drawStrokes(medians);
}

test('acceptance check 9: a character opens in the Kai typeface with its tone number, and the stroke demonstration plays', async () => {
  const services = await renderApp({ routeName: ROUTES.handwritingSets });

  await pressTestId('set-trace-characters.numbers');

  expect(queryCardText('一')).toHaveStyle({ fontFamily: FONTS.kai });
  expect(screen.getByTestId('glyph-reading')).toHaveTextContent('jat1');
  expect(
    within(screen.getByTestId('pad-demonstration')).getByTestId(
      'stroke-animation',
    ),
  ).toBeVisible();
  expect(services.spokenKeys).toContain(
    getClipKey(findHandwritingCharacter('一').audio),
  );
});

test('the child is invited to trace once the demonstration and its introduction end', async () => {
  const services = await renderApp(NUMBERS_ROUTE);

  await advanceTime(10_000);

  expect(screen.getByTestId('pad-tracing')).toBeVisible();
  expect(services.spokenKeys).toEqual(
    [
      findHandwritingCharacter('一').audio,
      TRACING_SPEECH.watch,
      TRACING_SPEECH.trace,
    ].map(getClipKey),
  );
});

test('a stroke out of order shows the right stroke again', async () => {
  const services = await openCharacters('三');

  await drawStrokes([getStrokeData('三').medians[2]]);

  expect(
    within(screen.getByTestId('pad-hint')).getByTestId('stroke-animation'),
  ).toBeVisible();
  expect(services.spokenKeys.at(-1)).toBe(getClipKey(MISS_SPEECH.wrongOrder));
});

test('the first dot of 火 drawn backwards three times is completed with assistance, and no failure is recorded', async () => {
  const services = await openCharacters('火');
  const stateBefore = await readStoredState(services);
  const backwardDot = [...getStrokeData('火').medians[0]].reverse();

  await drawStrokes(Array(3).fill(backwardDot));
  expect(screen.getByTestId('pad-assistance')).toBeVisible();
  await waitForPhase('tracing');

  expect(screen.getByLabelText('Strokes written: 1 of 4')).toBeVisible();
  expect(await readStoredState(services)).toEqual(stateBefore);
});

test('a stroke beside a resting palm counts, and the palm is not a miss', async () => {
  await openCharacters('三');

  await restPalm('tracing-gesture', { x: 280, y: 300 }, () =>
    drawStrokes([getStrokeData('三').medians[0]]),
  );

  expect(screen.getByLabelText('Strokes written: 1 of 3')).toBeVisible();
  expect(screen.getByTestId('pad-tracing')).toBeVisible();
});

test('the second pass has no stroke cue until a miss', async () => {
  await openCharacters('二');
  const { medians } = getStrokeData('二');
  await drawStrokes(medians);
  await waitForPhase('tracing');
  expect(screen.queryByTestId('stroke-cue')).toBeNull();

  await drawStrokes([medians[1]]);

  expect(screen.getByTestId('stroke-cue')).toBeOnTheScreen();
});

test('a set resumes at its first unwritten character after a relaunch', async () => {
  const services = await renderApp(NUMBERS_ROUTE);
  await writeGlyph(getStrokeData('一'));

  await relaunchApp(services, NUMBERS_ROUTE);

  expect(queryCardText('二')).toBeVisible();
});

test('any character of the set can be chosen', async () => {
  await renderApp(NUMBERS_ROUTE);

  await pressTestId('choose-glyph');
  await pressTestId('glyph-五');

  expect(queryCardText('五')).toBeVisible();
});

test('only the last letter of a set completes it, and with no score', async () => {
  const contentId = 'trace-letters.zigzags';
  const services = await renderApp({
    sample: 'premium',
    routeName: ROUTES.letterPad,
    params: { contentId },
  });

  for (const char of 'vwxz') {
    expect(
      (await readStoredState(services)).results.mei?.[contentId],
    ).toBeUndefined();
    await writeGlyph(getLetterStrokeData(char));
    await pressTestId('next-glyph');
  }

  expect(screen.getByTestId('set-complete')).toBeVisible();
  const { results, sessions } = await readStoredState(services);
  expect(results.mei[contentId]).toMatchObject({ stars: 0 });
  expect(sessions).toEqual({});
});

test('a letter is introduced by its name, its sound and its example word', async () => {
  const services = await renderApp({
    routeName: ROUTES.letterPad,
    params: { characters: ['t'] },
  });
  const { audio, soundAudio, word } = findHandwritingLetter('t');

  await advanceTime(10_000);

  expect(services.spokenKeys.slice(0, 3)).toEqual(
    [audio, soundAudio, word.englishAudio].map(getClipKey),
  );
});

test('the IPA of the example word is one tap away', async () => {
  await renderApp({
    routeName: ROUTES.letterPad,
    params: { characters: ['j'] },
  });

  await pressTestId('glyph-details');

  expect(
    within(screen.getByTestId('word-panel')).getByText('/dʒuːs/'),
  ).toBeVisible();
});

test('an ad hoc set skips locked, untaught and repeated characters', async () => {
  await openCharacters('山三花三十', 'free');

  await pressTestId('choose-glyph');

  const buttons = within(screen.getByTestId('glyph-picker')).getAllByTestId(
    /^glyph-.$/,
  );
  expect(buttons.map(button => button.props.testID)).toEqual([
    'glyph-三',
    'glyph-十',
  ]);
});

test('an ad hoc set of locked characters asks for a grown-up', async () => {
  await openCharacters('山水', 'free');

  expect(screen.getByTestId('ask-grown-up')).toBeVisible();
});

test('an ad hoc set with no taught character says so', async () => {
  await openCharacters('花');

  expect(screen.getByTestId('nothing-to-write')).toBeVisible();
});

test('a premium set asks a free user for a grown-up', async () => {
  await renderApp({ routeName: ROUTES.letterSets });

  await pressTestId('set-trace-letters.robots');

  expect(screen.getByTestId('ask-grown-up')).toBeVisible();
});
