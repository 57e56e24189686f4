import { screen, within } from '@testing-library/react-native';
import { ROUTES } from '../../src/config/routeNames';
import { getClipKey } from '../../src/content/clips';
import { CHINESE_STORIES } from '../../src/content/stories/chinese/stories';
import { createAudioService } from '../../src/services/AudioService/createAudioService';
import { selectResults } from '../../src/state/selectors/progressSelectors';
import { pressTestId, waitUntil } from '../support/actions';
import { advanceTime, readStoredState, renderApp } from '../support/renderApp';

const [STORY, PREMIUM_STORY] = CHINESE_STORIES;
const [FIRST_PAGE, SECOND_PAGE] = STORY.pages;
const SAMPLE_INTERVAL_MS = 100;

const openStory = options =>
  renderApp({
    routeName: ROUTES.chineseStory,
    params: { contentId: STORY.id },
    ...options,
  });

const getHighlightedTestId = () =>
  screen.queryByRole('button', { selected: true })?.props.testID;

async function turnPages(pageCount) {
  for (let turnCount = 0; turnCount < pageCount; turnCount += 1) {
    await pressTestId('next-page');
  }
}

test('the Chapter 2 hub leads to the free story', async () => {
  await renderApp({ routeName: ROUTES.chapter2 });
  await pressTestId('game-read-chinese-stories');
  await pressTestId(`item-${STORY.id}`);
  expect(screen.getByText(FIRST_PAGE.translation)).toBeOnTheScreen();
});

test('a premium story asks a free user for a grown-up', async () => {
  await renderApp({ routeName: ROUTES.storyHouse });
  await pressTestId(`item-${PREMIUM_STORY.id}`);
  expect(screen.getByTestId('ask-grown-up')).toBeOnTheScreen();
  expect(screen.queryByTestId('chinese-story')).toBeNull();
});

test('a premium story opens for a subscriber', async () => {
  await renderApp({ sample: 'premium', routeName: ROUTES.storyHouse });
  await pressTestId(`item-${PREMIUM_STORY.id}`);
  expect(screen.getByTestId('chinese-story')).toBeOnTheScreen();
});

test('a story opens by reading its title and first page', async () => {
  const { spokenKeys } = await openStory();
  await waitUntil(() => spokenKeys.length === 2);
  expect(spokenKeys).toEqual(
    [STORY.titleAudio, FIRST_PAGE.audio].map(getClipKey),
  );
});

test('reading aloud highlights every word in order', async () => {
  const { audio } = await openStory();
  await turnPages(1);
  const highlightedTestIds = new Set();
  const durationMs = audio.getDurationMs(SECOND_PAGE.audio);
  for (let timeMs = 0; timeMs < durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    highlightedTestIds.add(getHighlightedTestId());
    await advanceTime(SAMPLE_INTERVAL_MS);
  }
  expect([...highlightedTestIds]).toEqual(
    SECOND_PAGE.words.map((_, index) => `word-${index}`),
  );
});

test('the speaker restarts the highlight in mid-page', async () => {
  await openStory();
  await turnPages(1);
  await advanceTime(2000);
  await pressTestId('read-page');
  expect(getHighlightedTestId()).toBe('word-0');
});

test('a tapped word keeps the highlight, in place of the read-along', async () => {
  await openStory();
  await turnPages(1);
  await pressTestId('word-1');
  await advanceTime(3000);
  expect(getHighlightedTestId()).toBe('word-1');
});

test('a tapped word is spoken, each time', async () => {
  const { spokenKeys } = await openStory();
  await pressTestId('word-3');
  await pressTestId('word-3');
  const wordKey = getClipKey(FIRST_PAGE.words[3].audio);
  expect(spokenKeys.slice(-2)).toEqual([wordKey, wordKey]);
});

test('a tapped word shows its Jyutping and its meaning', async () => {
  await openStory();
  await pressTestId('word-3');
  const details = within(screen.getByTestId('word-details'));
  expect(details.getByText('soeng5 hok6')).toBeOnTheScreen();
  expect(details.getByText('go to school')).toBeOnTheScreen();
});

test('Dino retells the page in spoken Cantonese, with a caption', async () => {
  const { spokenKeys } = await openStory();
  await pressTestId('retell-page');
  expect(spokenKeys.at(-1)).toBe(getClipKey(FIRST_PAGE.retellingAudio));
  expect(screen.getByText(FIRST_PAGE.retelling)).toBeOnTheScreen();
});

test('without audio, a word still shows its Jyutping', async () => {
  await openStory({ services: { audio: createAudioService({}) } });
  await pressTestId('word-3');
  expect(screen.getByTestId('word-details')).toHaveTextContent(/soeng5 hok6/);
});

test('turning the last page records completion', async () => {
  const services = await openStory();
  await turnPages(STORY.pages.length);
  expect(screen.getByTestId('completion')).toBeOnTheScreen();
  expect(selectResults(await readStoredState(services))).toHaveProperty([
    STORY.id,
  ]);
});

test('an unfinished story records nothing', async () => {
  const services = await openStory();
  await turnPages(STORY.pages.length - 1);
  expect(selectResults(await readStoredState(services))).toEqual({});
});

test('Replay returns to the first page', async () => {
  await openStory();
  await turnPages(STORY.pages.length);
  await pressTestId('replay');
  expect(screen.getByText(FIRST_PAGE.translation)).toBeOnTheScreen();
});
