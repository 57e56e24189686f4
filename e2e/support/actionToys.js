const {
  dispatchTouch,
  getCenter,
  tapTestId,
  waitForTestId,
} = require('./gestures');
const { createScreenQuery } = require('./player');

const POLL_INTERVAL_MS = 100;

/** Returns the preview query that opens the toy route `screen` with `params`. */
function createToyQuery(screen, params = {}) {
  return createScreenQuery(screen, params, { sample: 'free', seed: 'toys' });
}

async function enableReducedMotion(page) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
}

/** Returns the word ids of the dealt pairs. */
async function listPairIds(page) {
  await waitForTestId(page, 'memory-round');
  return page
    .getByTestId(/^card-.*-0$/)
    .evaluateAll(cards =>
      cards.map(card => card.dataset.testid.slice('card-'.length, -2)),
    );
}

async function matchPairs(page, wordIds) {
  for (const wordId of wordIds) {
    await tapTestId(page, `card-${wordId}-0`);
    await tapTestId(page, `card-${wordId}-1`);
  }
}

/** Returns `{ id, x, y }` for the centre of each inflated bubble that a finger can reach. */
async function listBubbles(page) {
  const bubbles = await page.getByTestId(/^bubble-\d+$/).evaluateAll(elements =>
    elements.map(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return {
        id: Number(element.dataset.testid.split('-')[1]),
        x: x + width / 2,
        y: y + height / 2,
        width,
      };
    }),
  );
  return bubbles
    .filter(({ y, width }) => width > 64 && y < page.viewportSize().height)
    .map(({ id, x, y }) => ({ id, x, y }));
}

/** Puts a finger on each of `points` at the same instant, and lifts them. */
async function touchTogether(page, points) {
  await dispatchTouch(page, 'touchStart', points);
  await dispatchTouch(page, 'touchEnd', []);
}

/** Pops up to `fingerCount` bubbles at once, and returns them. */
async function popBubbles(page, fingerCount) {
  const bubbles = (await listBubbles(page)).slice(-fingerCount);
  if (bubbles.length > 0) {
    await touchTogether(page, bubbles);
  }
  return bubbles;
}

/** Taps the lane of the fruit in row `rowIndex`. */
async function tapFruitLane(page, rowIndex) {
  const { width, height } = page.viewportSize();
  const { x } = await getCenter(page, `fruit-${rowIndex}`);
  const lane = Math.sign(Math.round(x - width / 2));
  await touchTogether(page, [
    { x: width / 2 + (lane * width) / 3, y: height * 0.8 },
  ]);
}

/** Repeats `act` until the round is over. */
async function playUntilCelebration(page, act) {
  while (!(await page.getByTestId('toy-celebration').isVisible())) {
    await act();
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
}

/** Collects the rows of fruit before `rowCount`, one a tap, as reduced motion allows. */
async function collectRowsByTap(page, rowCount) {
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    await tapFruitLane(page, rowIndex);
    await page
      .getByTestId(`fruit-${rowIndex}`)
      .first()
      .waitFor({ state: 'detached' });
  }
}

module.exports = {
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
};
