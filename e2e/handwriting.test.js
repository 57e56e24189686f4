const { getStrokeData } = require('../src/content/characters');
const { getLetterStrokeData } = require('../src/content/letters');
const { openApp } = require('./support/browser');
const {
  dispatchTouch,
  dragThrough,
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { createScreenQuery } = require('./support/player');
const { convertPoints, drawStrokes, writeGlyph } = require('./support/tracing');

async function openPad(screen, char) {
  const page = await openApp({
    query: createScreenQuery(screen, { characters: [char] }),
  });
  await waitForTestId(page, 'pad-tracing');
  return page;
}

const getStrokeProgress = page =>
  locateVisible(page, 'stroke-strip').getAttribute('aria-label');

test('a child chooses a character, traces it twice, and sees it counted', async () => {
  const page = await openApp({
    query: { sample: 'free', language: 'en', screen: 'HandwritingSets' },
  });
  await tapTestId(page, 'set-trace-characters.numbers');
  await tapTestId(page, 'choose-glyph');
  await tapTestId(page, 'glyph-四');
  await page.getByText('sei3').waitFor();
  await waitForTestId(page, 'pad-tracing');

  await writeGlyph(page, getStrokeData('四').medians);
  await tapTestId(page, 'back');

  const tile = locateVisible(page, 'set-trace-characters.numbers');
  expect(await tile.getAttribute('aria-label')).toContain('1 of 10 written');
});

test('a child traces the letter i, with a tap for its dot', async () => {
  const page = await openPad('LetterPad', 'i');
  const [stem, [dot]] = getLetterStrokeData('i').medians;

  await writeGlyph(page, [stem, [dot]]);
  await tapTestId(page, 'next-glyph');

  await waitForTestId(page, 'set-complete');
  expect(await page.getByLabel('i', { exact: true }).isVisible()).toBe(true);
});

test('a dot 8 points long is recorded from touch-down', async () => {
  const page = await openPad('HandwritingPad', '火');
  const [start] = await convertPoints(page, getStrokeData('火').medians[0]);

  await dragThrough(page, [start, { x: start.x + 5, y: start.y + 6 }], 2);

  await page.getByLabel(/已寫 1 筆/).waitFor();
  expect(await getStrokeProgress(page)).toBe('共 4 筆，已寫 1 筆');
});

test('the line follows the finger before it lifts', async () => {
  const page = await openPad('HandwritingPad', '一');
  const [start, end] = await convertPoints(page, [
    [200, 500],
    [600, 500],
  ]);

  await dispatchTouch(page, 'touchStart', [start]);
  await dispatchTouch(page, 'touchMove', [{ x: start.x + 10, y: start.y }]);
  await dispatchTouch(page, 'touchMove', [end]);

  const ink = page.locator('[data-testid="ink"][d$="600 500"]');
  await ink.waitFor({ state: 'attached' });
  expect(await ink.getAttribute('d')).toMatch(/^M200 500L/);
});

test('a stroke is written while a palm rests on the pad', async () => {
  const page = await openPad('HandwritingPad', '十');
  const [palm, ...points] = await convertPoints(page, [
    [900, 950],
    ...getStrokeData('十').medians[0],
  ]);
  const [start, ...rest] = points.map(point => ({ ...point, id: 1 }));
  const palmTouch = { ...palm, id: 0 };

  await dispatchTouch(page, 'touchStart', [palmTouch]);
  await dispatchTouch(page, 'touchStart', [palmTouch, start]);
  for (const fingerTouch of rest) {
    await dispatchTouch(page, 'touchMove', [palmTouch, fingerTouch]);
  }
  await dispatchTouch(page, 'touchEnd', [rest.at(-1)]);

  await page.getByLabel(/已寫 1 筆/).waitFor();
  expect(await getStrokeProgress(page)).toBe('共 2 筆，已寫 1 筆');
});

test('a stroke drawn backwards is shown again and not counted', async () => {
  const page = await openPad('HandwritingPad', '十');

  await drawStrokes(page, [[...getStrokeData('十').medians[0]].reverse()]);

  await waitForTestId(page, 'pad-hint');
  expect(await getStrokeProgress(page)).toBe('共 2 筆，已寫 0 筆');
});
