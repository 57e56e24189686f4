const { openApp } = require('./support/browser');
const {
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { playRound, tapRightChoice } = require('./support/player');

test('a step played from Home earns a sticker and counts on the plan button', async () => {
  const page = await openApp({
    query: { sample: 'planWithReview', language: 'en' },
  });
  await tapTestId(page, 'daily-plan-button');
  await tapTestId(page, 'plan-step-review');
  await playRound(page, { solve: tapRightChoice });
  await waitForTestId(page, 'earned-sticker-ferry');
  await tapTestId(page, 'back');
  await waitForTestId(page, 'badge-completed');
  await tapTestId(page, 'back');
  const button = locateVisible(page, 'daily-plan-button');
  expect(await button.getAttribute('aria-label')).toBe(
    'Today’s plan, 1 of 4 done',
  );
});

test('Home’s picture buttons are on screen and 64 points or more on the smallest phone', async () => {
  const page = await openApp({
    query: { sample: 'planWithSchoolWords' },
    viewport: { width: 320, height: 568 },
  });
  for (const name of ['school-words', 'daily-plan', 'stickers']) {
    const { y, width, height } = await locateVisible(
      page,
      `${name}-button`,
    ).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(64);
    expect(y + height).toBeLessThanOrEqual(568);
  }
});
