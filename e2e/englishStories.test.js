const { getClipId } = require('../scripts/audio/clipFiles');
const { ENGLISH_STORIES } = require('../src/content/stories/english/stories');
const { getWord } = require('../src/content/vocabulary');
const { getStartedAudio, openApp } = require('./support/browser');
const englishGestures = require('./support/englishGames');
const {
  dragTestId,
  dragThrough,
  getCenter,
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { createScreenQuery, playRound } = require('./support/player');

const [story] = ENGLISH_STORIES;
const DAY_1_ID = 'english-story-1-day-1';
const DAY_2_ID = 'english-story-1-day-2';
const SWIPE_PIXELS = 160;

const openReader = () =>
  openApp({ query: createScreenQuery('StoryReader', { contentId: DAY_1_ID }) });

/** `direction` is -1 for a swipe to the left and 1 for one to the right. */
async function swipeFrom(page, testId, direction) {
  const start = await getCenter(page, testId);
  await dragThrough(
    page,
    [start, { ...start, x: start.x + direction * SWIPE_PIXELS }],
    24,
  );
}

function waitForStoryPage(page, pageIndex) {
  return page.getByText(story.pages[pageIndex].translation).waitFor();
}

async function waitForPlaybackCount(page, clip, expectedCount) {
  const countPlaybacks = () =>
    getStartedAudio(page).filter(url => url.includes(getClipId(clip))).length;
  while (countPlaybacks() < expectedCount) {
    await page.waitForTimeout(50);
  }
  return countPlaybacks();
}

test('a free user completes Day 1 and then Day 2 of story 1 by real gestures', async () => {
  const page = await openApp({ query: { sample: 'free', language: 'en' } });
  await tapTestId(page, 'chapter-card-3');
  await tapTestId(page, `item-${DAY_1_ID}`);

  for (const pageIndex of story.pages.keys()) {
    await waitForStoryPage(page, pageIndex);
    await swipeFrom(page, 'story-page', -1);
  }
  await tapTestId(page, 'next-step');
  await tapTestId(page, 'next-step');
  for (const wordId of story.blendWordIds) {
    await waitForTestId(page, `blend-${wordId}`);
    await dragTestId(page, 'blend-knob', 'blend-end');
    await waitForTestId(page, 'blended-picture');
    await tapTestId(page, 'next-step');
  }
  await waitForTestId(page, 'lesson-end');
  await tapTestId(page, 'next-step');

  expect(
    await locateVisible(page, `item-${DAY_1_ID}`).getAttribute('aria-label'),
  ).toContain('completed');

  await tapTestId(page, `item-${DAY_2_ID}`);

  expect(await playRound(page, englishGestures)).toBe(2);
});

test('a swipe that starts on a word turns back a page and selects nothing', async () => {
  const page = await openReader();
  await tapTestId(page, 'next-page');
  await waitForStoryPage(page, 1);

  await swipeFrom(page, 'story-word-0', 1);
  await waitForStoryPage(page, 0);

  expect(await page.getByTestId('word-panel').count()).toBe(0);
});

test('the same word tapped twice starts its audio twice', async () => {
  const page = await openReader();
  const { englishAudio } = getWord('map');

  await tapTestId(page, 'story-word-7');
  await waitForPlaybackCount(page, englishAudio, 1);
  await tapTestId(page, 'story-word-7');

  expect(await waitForPlaybackCount(page, englishAudio, 2)).toBe(2);
});
