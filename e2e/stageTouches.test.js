const { openApp } = require('./support/browser');
const {
  dispatchTouch,
  getCenter,
  locateVisible,
} = require('./support/gestures');
const {
  createScreenQuery,
  getStageConverter,
  openQuestions,
  revealQuestion,
} = require('./support/player');

const SETTLE_MS = 600;

/** Opens the first question of `contentId`, and waits for its entry animations. */
async function openSettledQuestion(contentId) {
  const page = await openQuestions(contentId, [0]);
  const question = await revealQuestion(page);
  await page.waitForTimeout(SETTLE_MS);
  return { page, question };
}

/** Returns whether the markup of `testId` changes while a touch rests on it. */
async function isPressShown(page, testId) {
  const readMarkup = () =>
    locateVisible(page, testId).evaluate(element => element.outerHTML);
  const restingMarkup = await readMarkup();
  const { x, y, width, height } = await locateVisible(
    page,
    testId,
  ).boundingBox();
  // Above the centre, where the wheel has its confirm button.
  await dispatchTouch(page, 'touchStart', [
    { x: x + width / 2, y: y + height / 4 },
  ]);
  await page.waitForTimeout(SETTLE_MS);
  return (await readMarkup()) !== restingMarkup;
}

test.each([
  ['wheel', 'select-time-period.N.1'],
  ['clock', 'set-clock.K2.1'],
  ['road-map', 'trace-maze.N.1'],
  ['attic', 'find-named-objects.N.1'],
  ['lever', 'exchange-coins.N.1'],
  ['drum', 'tap-syllables.N.1'],
  ['zone-pan', 'balance-scale.K1.1'],
])('%s shows a touch before its release', async (testId, contentId) => {
  const { page } = await openSettledQuestion(contentId);

  expect(await isPressShown(page, testId)).toBe(true);
});

test('a jigsaw piece shows a touch before its release', async () => {
  const page = await openApp({
    query: createScreenQuery(
      'Jigsaw',
      { pictureId: 'story_buns_2' },
      { classLevel: 'N' },
    ),
  });
  await getCenter(page, 'piece-0');
  await page.waitForTimeout(SETTLE_MS);

  expect(await isPressShown(page, 'piece-0')).toBe(true);
});

test('a palm resting on the attic does not displace a tap on an object', async () => {
  const { page, question } = await openSettledQuestion(
    'find-named-objects.N.1',
  );
  const convertPoint = await getStageConverter(page);
  const palm = { id: 0, ...convertPoint({ x: 160, y: 360 }) };
  const finger = {
    id: 1,
    ...(await getCenter(page, `object-${question.answer.value}`)),
  };
  const tapObject = async () => {
    await dispatchTouch(page, 'touchStart', [palm, finger]);
    await dispatchTouch(page, 'touchEnd', [finger]);
    await page.waitForTimeout(SETTLE_MS);
  };

  await dispatchTouch(page, 'touchStart', [palm]);
  await tapObject();
  await tapObject();

  expect(
    await page.getByTestId('earned-stars-3').getAttribute('aria-label'),
  ).toContain('3');
});

test('a second finger on a dragged piece does not delay its drop', async () => {
  const { page, question } = await openSettledQuestion('distribute-items.N.1');
  const start = await getCenter(page, 'piece-0');
  const end = await getCenter(page, `zone-${question.scene.guests[0].id}`);
  const finger = { id: 0, ...end };
  const secondFinger = { id: 1, x: end.x + 10, y: end.y };

  await dispatchTouch(page, 'touchStart', [{ id: 0, ...start }]);
  await dispatchTouch(page, 'touchMove', [finger]);
  await page.waitForTimeout(SETTLE_MS);
  await dispatchTouch(page, 'touchStart', [finger, secondFinger]);
  await dispatchTouch(page, 'touchEnd', [finger]);
  await page.waitForTimeout(SETTLE_MS);

  expect(await locateVisible(page, 'undo').isEnabled()).toBe(true);
});

test('a touch that the system cancels pays no coin', async () => {
  const { page, question } = await openSettledQuestion('pay-coins.N.1');
  const coin = await getCenter(page, `coin-${question.choices[0].id}`);

  await dispatchTouch(page, 'touchStart', [coin]);
  await dispatchTouch(page, 'touchCancel', []);
  await page.waitForTimeout(SETTLE_MS);

  expect(await locateVisible(page, 'confirm').isEnabled()).toBe(false);
});
