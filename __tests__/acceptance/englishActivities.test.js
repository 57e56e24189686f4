import { screen, within } from '@testing-library/react-native';
import {
  SAMPLE_PROFILE_ID,
  recordSampleSession,
} from '../../dev/samples/sampleActions';
import { ROUTES } from '../../src/config/routeNames';
import { findQuestion } from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { getWord } from '../../src/content/vocabulary';
import { createAudioService } from '../../src/services/AudioService/createAudioService';
import {
  answerWrongly,
  pressInOrder,
  revealQuestion,
  waitUntil,
} from '../support/actions';
import { advanceTime, readStoredState, renderApp } from '../support/renderApp';

const DAY_2_ID = 'english-story-1-day-2';
const PAIR_ID = `${DAY_2_ID}/pair-map-mat`;
const DICTATION_ID = `${DAY_2_ID}/dictation-cat`;
const MISS_DEBOUNCE_MS = 600;

const completeDay1 = storyNumber =>
  recordSampleSession({
    contentId: `english-story-${storyNumber}-day-1`,
    stars: 1,
    endedAt: Date.now(),
  });

const openQuestion = (questionId, options) =>
  renderApp({
    sample: 'premium',
    actions: [1, 2].map(completeDay1),
    routeName: ROUTES.gamePlayer,
    params: { questionIds: [questionId] },
    ...options,
  });

/** Opens `questionId`, skips its prompt and presses `testIds` in order. */
async function playQuestion(questionId, testIds) {
  const services = await openQuestion(questionId);
  await revealQuestion();
  await pressInOrder(...testIds);
  return services;
}

const listKeyIds = names => names.split(' ').map(name => `key-${name}`);
const listTileTaps = tileIds =>
  tileIds
    .split(' ')
    .flatMap((id, index) => [`piece-${id}`, `zone-gap-${index}`]);
const isCelebrating = () => screen.queryByTestId('dino-cheer') !== null;
const getTypedLetter = index =>
  within(screen.getByTestId(`typed-letter-${index}`));

describe('Day 2', () => {
  const openDay2 = actions =>
    renderApp({
      routeName: ROUTES.gamePlayer,
      params: { contentId: DAY_2_ID },
      actions,
    });

  test('does not open before Day 1 is complete', async () => {
    await openDay2();

    expect(screen.queryByTestId('game-player')).toBeNull();
  });

  test('opens for a free user once Day 1 is complete', async () => {
    await openDay2([completeDay1(1)]);

    expect(screen.getByTestId('game-player')).toBeOnTheScreen();
  });
});

describe('dictation', () => {
  test('Cat typed for cat is correct', async () => {
    await playQuestion(DICTATION_ID, [
      ...listKeyIds('shift c shift a t'),
      'confirm',
    ]);

    expect(getTypedLetter(0).getByText('C')).toBeOnTheScreen();
    expect(isCelebrating()).toBe(true);
  });

  test('a deleted letter does not count', async () => {
    await playQuestion(DICTATION_ID, [
      ...listKeyIds('c o backspace a t'),
      'confirm',
    ]);

    expect(isCelebrating()).toBe(true);
  });

  test('after a miss the child carries on from the first wrong letter', async () => {
    await playQuestion(DICTATION_ID, [...listKeyIds('c a p'), 'confirm']);
    await advanceTime(MISS_DEBOUNCE_MS);

    await pressInOrder('key-t', 'confirm');

    expect(isCelebrating()).toBe(true);
  });
});

describe('spelling', () => {
  const EGG_ID = 'english-story-2-day-2/spell-egg';

  test.each(['e0 g1 g2', 'e0 g2 g1'])(
    'the tiles %s spell egg',
    async tileIds => {
      await playQuestion(EGG_ID, [...listTileTaps(tileIds), 'confirm']);

      expect(isCelebrating()).toBe(true);
    },
  );

  test('the right letters in the wrong order are a miss', async () => {
    await playQuestion(EGG_ID, [...listTileTaps('g1 e0 g2'), 'confirm']);

    expect(screen.getByTestId('dino-think')).toBeOnTheScreen();
  });
});

describe('minimal pairs', () => {
  test('both pictures are named before the word is asked', async () => {
    const { spokenKeys } = await openQuestion(PAIR_ID);
    const [mapKey, matKey] = ['map', 'mat'].map(id =>
      getClipKey(getWord(id).englishAudio),
    );

    await waitUntil(() => !screen.queryByTestId('show-answers'));

    const wordKeys = spokenKeys.filter(key => key.startsWith('english'));
    expect(wordKeys.slice(0, 2).sort()).toEqual([mapKey, matKey]);
    expect(wordKeys.slice(2)).toEqual([mapKey]);
  });

  test('a picture is highlighted while it is named', async () => {
    const { spokenKeys } = await openQuestion(PAIR_ID);

    await waitUntil(() => screen.queryByTestId('named-mat'));

    expect(spokenKeys.at(-1)).toBe(getClipKey(getWord('mat').englishAudio));
  });

  test('the introduction is the first clip spoken', async () => {
    const { spokenKeys } = await openQuestion(PAIR_ID);

    expect(spokenKeys).toEqual([
      getClipKey(findQuestion(PAIR_ID).introductionAudio),
    ]);
  });

  test('a tap during the introduction skips to the prompt', async () => {
    const { spokenKeys } = await openQuestion(PAIR_ID);

    const { promptAudio } = await revealQuestion();

    expect(spokenKeys.at(-1)).toBe(getClipKey(promptAudio));
  });

  test('the speaker repeats the prompt without the introduction', async () => {
    const { spokenKeys } = await playQuestion(PAIR_ID, ['speaker']);

    expect(spokenKeys.at(-1)).toBe(
      getClipKey(findQuestion(PAIR_ID).promptAudio),
    );
  });

  test('a miss marks the sound as weak and stores the chosen word', async () => {
    const services = await openQuestion(PAIR_ID);

    await answerWrongly();

    const { weakItems } = await readStoredState(services);
    expect(weakItems[SAMPLE_PROFILE_ID]['sound:p']).toMatchObject({
      state: 'weak',
      confusions: { map: { chosenCounts: { mat: 1 } } },
    });
  });

  test('without audio the caption gives the word and the cards answer', async () => {
    await openQuestion(PAIR_ID, {
      services: { audio: createAudioService({}) },
    });

    expect(screen.getByText('Find “map”')).toBeOnTheScreen();
    expect(screen.queryByTestId('show-answers')).toBeNull();
  });
});

test.each([
  ['spell-words.N.1/spell-cat', 'word-details-cat'],
  ['blend-phonemes.K2.1/blend-cat', 'word-details-cat'],
  ['read-english-sentences.N.1/cat-in-box', 'sentence-word-0-1'],
  [`${DAY_2_ID}/pair-cap-cat`, 'word-details-cat'],
])('in %s the IPA of cat is one tap away', async (questionId, testId) => {
  await playQuestion(questionId, [testId]);

  expect(
    within(screen.getByTestId('word-dialog')).getByText('/kæt/'),
  ).toBeOnTheScreen();
});
