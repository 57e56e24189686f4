import { fireEvent, screen } from '@testing-library/react-native';
import { recordSampleSession } from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { getQuestions } from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { STICKER_SPEECH, getSticker } from '../../src/content/stickers';
import {
  answerCorrectly,
  answerWrongly,
  finishRound,
  pressTestId,
} from '../support/actions';
import {
  advanceTime,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const SPEECH_DURATION_MS = 15_000;
const HARBOUR = { routeName: ROUTES.stickers, params: { sceneId: 'harbour' } };

function startRound(questionCount, options) {
  const questionIds = getQuestions('count-objects.K2.1')
    .slice(0, questionCount)
    .map(({ id }) => id);
  return renderApp({
    routeName: ROUTES.gamePlayer,
    params: { questionIds },
    ...options,
  });
}

async function tapScene(point) {
  fireEvent(screen.getByTestId('sticker-scene'), 'touchEnd', point);
  await advanceTime(1);
}

async function readPlacements(services) {
  return (await readStoredState(services)).stickers.mei.placements;
}

test('stickers: a one-star round earns a sticker, shown on the end screen', async () => {
  await startRound(1);

  await answerWrongly();
  await finishRound();

  expect(screen.getByTestId('earned-stars-1')).toBeOnTheScreen();
  expect(screen.getByLabelText('New sticker: ferry')).toBeOnTheScreen();
});

test('stickers: a replay earns the next sticker', async () => {
  await startRound(1);
  await finishRound();

  await pressTestId('replay');
  await finishRound();

  expect(screen.getByLabelText('New sticker: sun')).toBeOnTheScreen();
});

test('stickers: a round that is left early earns none', async () => {
  const services = await startRound(2);

  await answerCorrectly();
  await pressTestId('back');

  expect((await readStoredState(services)).stickers).toEqual({});
});

test('stickers: once all are earned, a round earns another copy', async () => {
  const services = await startRound(1, { sample: 'allStickers' });

  await finishRound();

  expect(screen.getByLabelText('New sticker: ship')).toBeOnTheScreen();
  expect((await readStoredState(services)).stickers.mei.counts.ship).toBe(2);
});

test('stickers: an empty album shows and says how to earn one', async () => {
  const services = await renderApp();

  await pressTestId('stickers-button');

  expect(screen.getByText('Finish a round to earn a sticker!')).toBeVisible();
  expect(services.spokenKeys.at(-1)).toBe(getClipKey(STICKER_SPEECH.howToEarn));
});

test('stickers: a tapped sticker says its name in Cantonese and then in English', async () => {
  const services = await renderApp({ sample: 'firstStickers', ...HARBOUR });

  await pressTestId('spare-sticker-cat');
  await advanceTime(SPEECH_DURATION_MS);

  expect(services.spokenKeys.slice(-2)).toEqual(
    getSticker('cat').audio.map(getClipKey),
  );
});

test('stickers: a sticker placed by tap then tap is still there after a restart', async () => {
  const services = await renderApp({ sample: 'firstStickers' });
  await pressTestId('stickers-button');
  await pressTestId('scene-harbour');

  await pressTestId('spare-sticker-cat');
  await tapScene({ x: 120, y: 200 });
  await relaunchApp(services, HARBOUR);

  expect(screen.getByTestId('placed-sticker-cat')).toBeOnTheScreen();
  expect(screen.queryByTestId('spare-sticker-cat')).toBeNull();
});

test('stickers: a sticker moved to the corner stays wholly on the scene', async () => {
  const services = await renderApp({ sample: 'placedStickers', ...HARBOUR });

  await pressTestId('placed-sticker-cat');
  await tapScene({ x: 9, y: 5 });

  expect((await readPlacements(services)).at(-1)).toMatchObject({
    stickerId: 'cat',
    x: 44,
    y: 40,
  });
});

test('stickers: tapping a placed sticker and then the sheet takes it back', async () => {
  await renderApp({ sample: 'placedStickers', ...HARBOUR });

  await pressTestId('placed-sticker-cat');
  await pressTestId('sticker-slot-sun');

  expect(screen.queryByTestId('placed-sticker-cat')).toBeNull();
  expect(screen.getByTestId('spare-sticker-cat')).toBeOnTheScreen();
});

test('stickers: one that is not yet earned cannot be placed', async () => {
  const services = await renderApp({ sample: 'firstStickers', ...HARBOUR });

  await pressTestId('sticker-slot-balloon');
  await tapScene({ x: 120, y: 200 });

  expect(await readPlacements(services)).toEqual([]);
});

test('stickers: a sibling’s round does not add to this child’s album', async () => {
  await renderApp({
    sample: 'siblings',
    actions: [
      recordSampleSession({
        profileId: 'sibling1',
        contentId: null,
        stars: 1,
        endedAt: Date.now(),
      }),
    ],
    routeName: ROUTES.stickers,
  });

  expect(screen.getByText('2 of 80')).toBeVisible();
});
