const { openApp } = require('./support/browser');
const {
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { createScreenQuery } = require('./support/player');
const { swipeTestId } = require('./support/swipes');

const openCards = params =>
  openApp({
    query: createScreenQuery('Flashcards', params, {
      sample: 'free',
      language: 'en',
    }),
  });

async function swipeToCard(page, direction, progressText) {
  await swipeTestId(page, 'current-card', direction);
  await page.getByText(progressText, { exact: true }).waitFor();
}

const getCardText = page => locateVisible(page, 'current-card').textContent();

test('swipes turn a deck forwards and backwards', async () => {
  const page = await openCards({ contentId: 'review-flashcards.animals' });
  await swipeToCard(page, 'left', '2 of 20');
  await swipeToCard(page, 'left', '3 of 20');
  await swipeToCard(page, 'right', '2 of 20');
  expect(await getCardText(page)).toContain('gau2');
});

test('a backward swipe on the first card stays there', async () => {
  const page = await openCards({ wordIds: ['cat', 'dog'] });
  await swipeTestId(page, 'current-card', 'right');
  await swipeToCard(page, 'left', '2 of 2');
  expect(await getCardText(page)).toContain('gau2');
});

test('a tap flips the card, and its picture becomes transparent', async () => {
  const page = await openCards({ wordIds: ['cat'] });
  await tapTestId(page, 'card-face');
  await page
    .locator('[data-testid="card-front"][style*="opacity: 0"]')
    .waitFor();
  const opacity = await page
    .getByTestId('card-back')
    .evaluate(element => element.style.opacity);
  expect(opacity).toBe('1');
});

test('acceptance check 2: a free user swipes to a premium card and taps it', async () => {
  const page = await openCards({ wordIds: ['cat', 'apple'] });
  await swipeToCard(page, 'left', '2 of 2');
  await tapTestId(page, 'locked-card');
  await waitForTestId(page, 'ask-grown-up');
  expect(await page.getByText('蘋果').count()).toBe(0);
});
