import { AUDIO_MANIFEST } from '../../src/assets/audioManifest';
import { getClipKey } from '../../src/content/clips';
import { findEnglishWord, GRAPHEME_CLIPS } from '../../src/content/phonics';
import { getDecodableRatio } from '../../src/content/stories/english/decodability';
import { splitTokens } from '../../src/content/stories/english/defineStory';
import { ENGLISH_STORIES } from '../../src/content/stories/english/stories';
import { getWord } from '../../src/content/vocabulary';

const hasAudio = clip => getClipKey(clip) in AUDIO_MANIFEST;

test('there are six stories of ten pages', () => {
  expect(ENGLISH_STORIES.map(story => story.pages.length)).toEqual(
    Array(6).fill(10),
  );
});

describe.each(ENGLISH_STORIES)('$title.en', story => {
  const tokens = story.pages.flatMap(page => splitTokens(page.text));

  test('every word has audio, IPA and a breakdown that can be heard', () => {
    const isComplete = word =>
      word?.ipa &&
      hasAudio(word.englishAudio) &&
      word.graphemes.every(
        ({ sound }) => !sound || hasAudio(GRAPHEME_CLIPS[sound]),
      );

    expect(tokens.filter(token => !isComplete(findEnglishWord(token)))).toEqual(
      [],
    );
  });

  test('at least 80% of the words use only what has been taught so far', () => {
    const storiesRead = ENGLISH_STORIES.slice(0, story.number);

    expect(getDecodableRatio(story, storiesRead)).toBeGreaterThanOrEqual(0.8);
  });

  test('every page has a translation and a read-aloud clip', () => {
    expect(
      story.pages.filter(page => !page.translation || !hasAudio(page.audio)),
    ).toEqual([]);
  });

  test('every target word is in the text, alone or with a final s', () => {
    const spellings = tokens.map(token => findEnglishWord(token).english);
    const missingWords = story.targetWordIds
      .map(id => getWord(id).english)
      .filter(
        english =>
          !spellings.includes(english) && !spellings.includes(`${english}s`),
      );

    expect(missingWords).toEqual([]);
  });

  test('every word that the lesson blends has the focus sound', () => {
    const lacksSound = id =>
      !getWord(id).graphemes.some(({ sound }) => sound === story.focusSound);

    expect(story.blendWordIds.filter(lacksSound)).toEqual([]);
  });
});
