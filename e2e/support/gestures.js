/* Real touch input, sent through the DevTools protocol. Points are page pixels. */
const MOVE_STEP_PIXELS = 12;
const sessionsByPage = new WeakMap();

/** `type` is touchStart, touchMove or touchEnd; see Input.dispatchTouchEvent. */
async function dispatchTouch(page, type, touchPoints) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  const session = sessionsByPage.get(page);
  await session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Locates `testId` on the screen in view; screens beneath it stay in the page, hidden. */
function locateVisible(page, testId) {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

async function getCenter(page, testId) {
  const locator = locateVisible(page, testId);
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps `testId` once it is still, enabled and uncovered. */
function tapTestId(page, testId) {
  return locateVisible(page, testId).tap();
}

async function tapTestIds(page, testIds) {
  for (const testId of testIds) {
    await tapTestId(page, testId);
  }
}

function waitForTestId(page, testId) {
  return locateVisible(page, testId).waitFor();
}

/** Moves a finger through `points`, in steps of at most `stepPixels`. */
async function dragThrough(page, points, stepPixels = MOVE_STEP_PIXELS) {
  await dispatchTouch(page, 'touchStart', [points[0]]);
  for (const [index, end] of points.slice(1).entries()) {
    const start = points[index];
    const distance = Math.hypot(end.x - start.x, end.y - start.y);
    const stepCount = Math.max(1, Math.ceil(distance / stepPixels));
    for (let step = 1; step <= stepCount; step += 1) {
      const ratio = step / stepCount;
      await dispatchTouch(page, 'touchMove', [
        {
          x: start.x + (end.x - start.x) * ratio,
          y: start.y + (end.y - start.y) * ratio,
        },
      ]);
    }
  }
  await dispatchTouch(page, 'touchEnd', []);
}

async function dragTestId(page, fromTestId, toTestId) {
  const points = [
    await getCenter(page, fromTestId),
    await getCenter(page, toTestId),
  ];
  await dragThrough(page, points, 3 * MOVE_STEP_PIXELS);
}

/** `moves` are `[pieceId, zoneId]`. */
async function dragPieces(page, moves) {
  for (const [pieceId, zoneId] of moves) {
    await dragTestId(page, `piece-${pieceId}`, `zone-${zoneId}`);
  }
}

module.exports = {
  dispatchTouch,
  dragPieces,
  dragTestId,
  dragThrough,
  getCenter,
  locateVisible,
  tapTestId,
  tapTestIds,
  waitForTestId,
};
