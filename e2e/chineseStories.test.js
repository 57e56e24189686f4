const { CHINESE_STORIES } = require('../src/content/stories/chinese/stories');
const { getStartedAudio, openApp } = require('./support/browser');
const {
  locateVisible,
  tapTestId,
  waitForTestId,
} = require('./support/gestures');
const { swipeTestId } = require('./support/swipes');

const [STORY] = CHINESE_STORIES;

async function openFreeStory() {
  const page = await openApp({
    query: { sample: 'free', language: 'en', screen: 'StoryHouse' },
  });
  await tapTestId(page, `item-${STORY.id}`);
  return page;
}

test('a child swipes through the free story, and its tile is ticked', async () => {
  const page = await openFreeStory();
  for (const { translation } of STORY.pages) {
    await page.getByText(translation).waitFor();
    await swipeTestId(page, 'story-picture', 'left');
  }
  await tapTestId(page, 'leave-completion');
  const tile = locateVisible(page, `item-${STORY.id}`);
  expect(await tile.getAttribute('aria-label')).toContain('completed');
});

test('a tapped word plays its own clip and shows its Jyutping', async () => {
  const page = await openFreeStory();
  await page.locator('[data-testid="word-1"][aria-selected="true"]').waitFor();
  const earlierUrls = [...getStartedAudio(page)];
  await tapTestId(page, 'word-3');
  await waitForTestId(page, 'word-details');
  await page.waitForTimeout(500);
  expect(await page.getByTestId('word-details').textContent()).toContain(
    'soeng5 hok6',
  );
  expect(earlierUrls).not.toContain(getStartedAudio(page).at(-1));
});
