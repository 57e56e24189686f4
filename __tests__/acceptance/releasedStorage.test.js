/* The fixture holds rows exactly as format version 1 wrote them. Never regenerate it. */
import { screen, within } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import VERSION_1_ROWS from '../fixtures/storageVersion1.json';
import {
  createTestServices,
  launchApp,
  readStoredState,
} from '../support/renderApp';

async function launchOnRows(rows, route) {
  const services = createTestServices();
  await services.storage.setMany(rows);
  await launchApp(services, route);
  return services;
}

test('every row of a child’s version 1 state opens whole', async () => {
  const state = await readStoredState(await launchOnRows(VERSION_1_ROWS));

  const profileKeys = Object.keys(VERSION_1_ROWS).filter(key =>
    /^state\/.*\/mei$/.test(key),
  );
  expect(profileKeys).not.toHaveLength(0);
  profileKeys.forEach(key => {
    expect(state[key.split('/')[1]].mei).toEqual(
      JSON.parse(VERSION_1_ROWS[key]),
    );
  });
});

test('a version 1 drawing opens', async () => {
  await launchOnRows(VERSION_1_ROWS, { routeName: ROUTES.drawingGallery });

  expect(
    within(screen.getByTestId('drawing-1')).getAllByTestId(/^stroke-/),
  ).not.toHaveLength(0);
});

test('state stored without the daily plan, sticker and word list slices opens with its stars', async () => {
  const rows = Object.entries(VERSION_1_ROWS).filter(
    ([key]) => !/^state\/(dailyPlan|stickers|schoolWordList)\//.test(key),
  );

  await launchOnRows(Object.fromEntries(rows));

  expect(screen.getByLabelText('Stars: 100')).toBeVisible();
});
