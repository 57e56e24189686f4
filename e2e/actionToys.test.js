const {
  collectRowsByTap,
  createToyQuery,
  enableReducedMotion,
  listBubbles,
  listPairIds,
  matchPairs,
  playUntilCelebration,
  popBubbles,
  tapFruitLane,
  touchTogether,
} = require('./support/actionToys');
const { getStartedAudio, openApp } = require('./support/browser');
const {
  dragThrough,
  getCenter,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');

const INFLATE_WAIT_MS = 1500;

async function openToy(screen, optionId) {
  const page = await openApp({
    query: { ...createToyQuery(screen), language: 'en', classLevel: 'K1' },
  });
  await tapTestId(page, `option-${optionId}`);
  await waitForTestId(page, 'guide-hand');
  return page;
}

async function openWithReducedMotion(screen, params) {
  const page = await openApp({ query: createToyQuery(screen, params) });
  await enableReducedMotion(page);
  await waitForTestId(page, 'guide-hand');
  return page;
}

const countCollectedWords = page => page.getByTestId(/^word-/).count();

test('memory match is played from its menu to the celebration and back', async () => {
  const page = await openToy('MemoryMatch', 'sea');
  await matchPairs(page, await listPairIds(page));
  await waitForTestId(page, 'toy-celebration');
  expect(await countCollectedWords(page)).toBe(3);
  await tapTestId(page, 'choose-another');
  await waitForTestId(page, 'menu-match-cards');
});

test('a third tap during a flip leaves only the third card open', async () => {
  const page = await openToy('MemoryMatch', 'sea');
  const testIds = (await listPairIds(page)).map(id => `card-${id}-0`);
  const points = await Promise.all(testIds.map(id => getCenter(page, id)));
  for (const point of points) {
    await touchTogether(page, [point]);
  }
  const openCards = page
    .getByTestId(/^card-/)
    .and(page.locator(':not([aria-label^="Card "])'));
  await openCards.and(page.getByTestId(testIds[2])).waitFor();
  expect(await openCards.count()).toBe(1);
});

test('three fingers pop three bubbles at once', async () => {
  const page = await openWithReducedMotion('BubblePop', {
    optionId: 'sea',
    voiceId: 'english',
  });
  await page.waitForTimeout(INFLATE_WAIT_MS);
  const poppedIds = (await popBubbles(page, 3)).map(({ id }) => id);
  await waitForTestId(page, 'bubble-8');
  const remainingIds = (await listBubbles(page)).map(({ id }) => id);
  expect(poppedIds).toHaveLength(3);
  expect(remainingIds.filter(id => poppedIds.includes(id))).toEqual([]);
});

test('drifting bubbles are popped, aloud, up to the celebration', async () => {
  const page = await openToy('BubblePop', 'fruit');
  const clipCountBefore = getStartedAudio(page).length;
  await playUntilCelebration(page, () => popBubbles(page, 3));
  expect(getStartedAudio(page).length).toBeGreaterThan(clipCountBefore + 3);
});

test('with reduced motion the bubbles stand still', async () => {
  const page = await openWithReducedMotion('BubblePop', {
    optionId: 'sea',
    voiceId: 'english',
  });
  await page.waitForTimeout(INFLATE_WAIT_MS);
  const bubbles = await listBubbles(page);
  await page.waitForTimeout(500);
  expect(bubbles).toHaveLength(6);
  expect(await listBubbles(page)).toEqual(bubbles);
});

test('a tap on its lane starts the race and collects the first fruit', async () => {
  const page = await openToy('Racing', 'taxi');
  await tapFruitLane(page, 0);
  await waitForTestId(page, 'fruit-basket');
  expect(await page.getByTestId('fruit-0').count()).toBe(0);
});

test('a drag steers the vehicle across the road', async () => {
  const page = await openToy('Racing', 'bus');
  const start = await getCenter(page, 'vehicle');
  await dragThrough(page, [start, { ...start, x: 40 }], 40);
  await page.waitForTimeout(1000);
  const { x, width } = await page.getByTestId('vehicle').boundingBox();
  expect(x + width / 2).toBeLessThan(start.x - 100);
});

test('with reduced motion the race is driven tap by tap to the celebration', async () => {
  const page = await openWithReducedMotion('Racing', { optionId: 'car' });
  await collectRowsByTap(page, 13);
  await touchTogether(page, [await getCenter(page, 'vehicle')]);
  await waitForTestId(page, 'toy-celebration');
  expect(await countCollectedWords(page)).toBe(8);
});

test('a child who touches the road only once still finishes with fruit', async () => {
  const page = await openApp({
    query: {
      ...createToyQuery('Racing', { optionId: 'car' }),
      classLevel: 'K3',
    },
  });
  await touchTogether(page, [await getCenter(page, 'vehicle')]);
  await playUntilCelebration(page, () => {});
  expect(await countCollectedWords(page)).toBeGreaterThan(0);
});
