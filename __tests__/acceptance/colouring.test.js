import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { TRAM_PAGE } from '../../src/content/playZone/colouringPages/tram';
import { getWord } from '../../src/content/vocabulary';
import { getRegions } from '../../src/domain/colouring';
import { saveColouring } from '../../src/state/artToysSlice';
import { pressTestId } from '../support/actions';
import {
  advanceTime,
  readStoredState,
  relaunchApp,
  renderApp,
} from '../support/renderApp';
import { restPalm, touchGesture } from '../support/touchGesture';

const TRAM = { routeName: ROUTES.colouring, params: { pageId: 'tram' } };

const touchSky = () => touchGesture('colouring-gesture', [{ x: 2, y: 2 }]);

test('a filled region survives a restart, for that profile only', async () => {
  const services = await renderApp({ ...TRAM, sample: 'siblings' });
  await pressTestId('tool-blue');
  await touchSky();

  await relaunchApp(services, TRAM);

  expect(screen.getByTestId('finish-picture')).toBeEnabled();
  expect((await readStoredState(services)).colourings).toEqual({
    mei: { tram: { sky: 'blue' } },
  });
});

test('a finger fills a region while a palm rests on the page', async () => {
  const services = await renderApp(TRAM);

  await restPalm('colouring-gesture', { x: 200, y: 200 }, touchSky);

  expect((await readStoredState(services)).colourings.mei.tram.sky).toBe('red');
});

test('undo restores the previous colour', async () => {
  const services = await renderApp(TRAM);
  await touchSky();
  await pressTestId('tool-blue');
  await touchSky();

  await pressTestId('undo');

  expect((await readStoredState(services)).colourings.mei.tram).toEqual({
    sky: 'red',
  });
});

test('a crayon says its colour in Cantonese and then in English', async () => {
  const services = await renderApp(TRAM);
  const { spokenAudio, englishAudio } = getWord('green');

  await pressTestId('tool-green');
  await advanceTime(5000);

  expect(services.spokenKeys.slice(-2)).toEqual(
    [spokenAudio, englishAudio].map(getClipKey),
  );
});

test('filling the last blank region shows the finished picture', async () => {
  const filledRegions = getRegions(TRAM_PAGE).filter(({ id }) => id !== 'sky');
  const fills = Object.fromEntries(
    filledRegions.map(({ id }) => [id, 'green']),
  );
  await renderApp({
    ...TRAM,
    actions: [saveColouring({ profileId: 'mei', pageId: 'tram', fills })],
  });

  await touchSky();

  expect(screen.getByTestId('finished-picture')).toBeVisible();
});
