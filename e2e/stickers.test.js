const { openApp } = require('./support/browser');
const {
  dragTestId,
  dragThrough,
  getCenter,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { createScreenQuery } = require('./support/player');

const openHarbour = sample =>
  openApp({
    query: createScreenQuery('Stickers', { sceneId: 'harbour' }, { sample }),
  });

async function measureOffset(page, testId, point) {
  // A trial tap waits until the sticker has stopped moving.
  await page.getByTestId(testId).tap({ trial: true });
  const { x, y } = await getCenter(page, testId);
  return Math.hypot(x - point.x, y - point.y);
}

test('a dragged sticker stays where it is dropped', async () => {
  const page = await openHarbour('firstStickers');
  const target = await getCenter(page, 'sticker-scene');
  await dragThrough(page, [await getCenter(page, 'spare-sticker-cat'), target]);
  expect(await measureOffset(page, 'placed-sticker-cat', target)).toBeLessThan(
    16,
  );
});

test('a tapped sticker goes to the point that is tapped next', async () => {
  const page = await openHarbour('firstStickers');
  const center = await getCenter(page, 'sticker-scene');
  const target = { x: center.x + 80, y: center.y - 60 };
  await tapTestId(page, 'spare-sticker-cat');
  await waitForTestId(page, 'sticker-name');
  await page.touchscreen.tap(target.x, target.y);
  expect(await measureOffset(page, 'placed-sticker-cat', target)).toBeLessThan(
    2,
  );
});

test('a sticker dragged onto the sheet leaves the scene', async () => {
  const page = await openHarbour('placedStickers');
  await dragTestId(page, 'placed-sticker-cat', 'sticker-slot-cat');
  await waitForTestId(page, 'spare-sticker-cat');
  expect(await page.getByTestId('placed-sticker-cat').count()).toBe(0);
});
