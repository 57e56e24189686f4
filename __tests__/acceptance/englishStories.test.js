import { fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { ROUTES } from '../../src/config/routeNames';
import { createPhonemeClip, getClipKey } from '../../src/content/clips';
import { ENGLISH_STORIES } from '../../src/content/stories/english/stories';
import { getWord } from '../../src/content/vocabulary';
import { pressInOrder, pressTestId, waitUntil } from '../support/actions';
import { readStoredState, renderApp } from '../support/renderApp';

const [story] = ENGLISH_STORIES;
const DAY_1_ID = 'english-story-1-day-1';
// Page 1 reads "Dino has a cap. Dino has a map."
const MAP_TOKEN = 'story-word-7';
const MAP_CLIP_KEY = getClipKey(getWord('map').englishAudio);
const BLEND_TAPS = ['blend-grapheme-0', 'blend-grapheme-1', 'blend-grapheme-2'];

const openDay1 = routeName =>
  renderApp({ routeName, params: { contentId: DAY_1_ID } });

const openFirstBlend = () => pressInOrder('next-step', 'next-step');

async function finishLesson() {
  await openFirstBlend();
  await pressInOrder(
    ...story.blendWordIds.flatMap(() => [...BLEND_TAPS, 'next-step']),
  );
}

async function readResults(services) {
  return (await readStoredState(services)).results.mei ?? {};
}

describe('story reader', () => {
  test('acceptance check 7: tapping a word of story 1 plays it and shows its IPA and breakdown, with no network', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch');
    const { spokenKeys } = await renderApp();
    await pressInOrder('chapter-card-3', `item-${DAY_1_ID}`);

    await pressTestId(MAP_TOKEN);

    const panel = within(screen.getByTestId('word-panel'));
    expect(spokenKeys.at(-1)).toBe(MAP_CLIP_KEY);
    expect(screen.getByTestId(MAP_TOKEN)).toBeSelected();
    expect(panel.getByText('/mæp/')).toBeOnTheScreen();
    expect(
      panel.getAllByTestId(/^grapheme-/).map(tile => tile.props['aria-label']),
    ).toEqual(['m, /m/', 'a, /æ/', 'p, /p/']);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('the same word tapped twice is audible twice', async () => {
    const { spokenKeys } = await openDay1(ROUTES.storyReader);

    await pressInOrder(MAP_TOKEN, MAP_TOKEN);

    expect(spokenKeys.slice(-2)).toEqual([MAP_CLIP_KEY, MAP_CLIP_KEY]);
  });

  test('a part of the breakdown plays its own sound', async () => {
    const { spokenKeys } = await openDay1(ROUTES.storyReader);

    await pressInOrder(MAP_TOKEN, 'grapheme-1');

    expect(spokenKeys.at(-1)).toBe(getClipKey(createPhonemeClip('æ')));
  });

  test('a turned page is read aloud', async () => {
    const { spokenKeys } = await openDay1(ROUTES.storyReader);

    await pressTestId('next-page');

    expect(spokenKeys.at(-1)).toBe(getClipKey(story.pages[1].audio));
  });

  test('turning the page replaces the word panel with the new translation', async () => {
    await openDay1(ROUTES.storyReader);

    await pressInOrder(MAP_TOKEN, 'next-page');

    expect(screen.queryByTestId('word-panel')).toBeNull();
    expect(screen.getByText(story.pages[1].translation)).toBeOnTheScreen();
  });

  test('the last page leads to the sound lesson, with Day 1 not yet complete', async () => {
    const services = await openDay1(ROUTES.storyReader);

    await pressInOrder(...story.pages.map(() => 'next-page'));

    expect(screen.getByTestId('sound-lesson')).toBeOnTheScreen();
    expect(await readResults(services)).toEqual({});
  });

  test('story 2 asks a free user for a grown-up', async () => {
    await renderApp({ routeName: ROUTES.chapter3 });

    await pressTestId('item-english-story-2-day-1');

    expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
    expect(screen.queryByTestId('story-reader')).toBeNull();
  });
});

describe('sound lesson', () => {
  test('tapping the graphemes in order ends with the whole word', async () => {
    const { spokenKeys } = await openDay1(ROUTES.soundLesson);
    await openFirstBlend();

    await pressInOrder(...BLEND_TAPS);
    await waitUntil(() => spokenKeys.at(-1) === MAP_CLIP_KEY);

    expect(spokenKeys.slice(-4, -1)).toEqual(
      ['m', 'æ', 'p'].map(createPhonemeClip).map(getClipKey),
    );
  });

  test('tapping only the last grapheme does not blend the word', async () => {
    await openDay1(ROUTES.soundLesson);
    await openFirstBlend();

    await pressTestId('blend-grapheme-2');

    expect(screen.getByTestId('next-step')).toBeDisabled();
  });

  test('activating the knob once for each grapheme blends the word', async () => {
    await openDay1(ROUTES.soundLesson);
    await openFirstBlend();

    times(BLEND_TAPS.length, () =>
      fireEvent(screen.getByTestId('blend-knob'), 'accessibilityAction'),
    );

    expect(screen.getByTestId('blended-picture')).toBeOnTheScreen();
  });

  test('the parent tip is shown on request', async () => {
    await openDay1(ROUTES.soundLesson);

    await pressTestId('open-parent-tip');

    expect(screen.getByText(story.lesson.parentTip.en)).toBeOnTheScreen();
  });

  test('its end records Day 1 as complete', async () => {
    const services = await openDay1(ROUTES.soundLesson);

    await finishLesson();

    expect(Object.keys(await readResults(services))).toEqual([DAY_1_ID]);
  });

  test('a target word opens the word dialog and is spoken', async () => {
    const { spokenKeys } = await openDay1(ROUTES.soundLesson);
    await finishLesson();

    await pressTestId('target-word-cat');

    expect(
      within(screen.getByTestId('word-dialog')).getByText('/kæt/'),
    ).toBeOnTheScreen();
    expect(spokenKeys.at(-1)).toBe(getClipKey(getWord('cat').englishAudio));
  });
});
