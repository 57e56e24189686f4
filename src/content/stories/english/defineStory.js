import { createCantoneseClip, createEnglishClip } from '../../clips';
import { parseGraphemes } from '../../vocabulary/defineWords';

const SENTENCE_END_PATTERN = /[.!?]”?$/;

/** Splits `text` into its printed words, each with its punctuation. */
export function splitTokens(text) {
  return text.split(' ');
}

/** Splits `text` into sentences, each a list of `{ token, index }`, with `index` counted over the whole text. */
export function splitSentences(text) {
  const sentences = [[]];
  splitTokens(text).forEach((token, index) => {
    sentences.at(-1).push({ token, index });
    if (SENTENCE_END_PATTERN.test(token)) {
      sentences.push([]);
    }
  });
  return sentences.filter(sentence => sentence.length > 0);
}

/**
 * Builds a story. Its id is `english-story-<number>`, and page n is drawn in
 * artwork/stories/english/<artworkPrefix>_<n>.svg.
 * - `focusSound` is the IPA of the sound that its lesson teaches.
 * - `spellings` (see parseGraphemes), `trickyWords` and `introducesClusters`
 *   are what it adds to the earlier stories.
 * - `targetWordIds` are vocabulary ids; `blendWordIds` are those that the lesson blends.
 * - `pages` is a list of `[text, translation]`.
 * - `lesson` shows `mouth`, `action` and `parentTip`, and speaks the Cantonese
 *   `mouthSpeech` and `actionSpeech`.
 */
export function defineStory({ artworkPrefix, coverPageNumber, ...story }) {
  const { number, title, spellings, pages, lesson } = story;
  return {
    ...story,
    id: `english-story-${number}`,
    tier: number === 1 ? 'free' : 'premium',
    titleAudio: createEnglishClip(title.en),
    coverIllustration: `${artworkPrefix}_${coverPageNumber}`,
    spellings: parseGraphemes(spellings),
    pages: pages.map(([text, translation], index) => ({
      text,
      translation,
      illustration: `${artworkPrefix}_${index + 1}`,
      audio: createEnglishClip(text.replace(/[“”]/g, '').replace(/’/g, "'")),
    })),
    lesson: {
      ...lesson,
      mouthIllustration: `${artworkPrefix}_mouth`,
      actionIllustration: `${artworkPrefix}_action`,
      mouthAudio: createCantoneseClip(lesson.mouthSpeech),
      actionAudio: createCantoneseClip(lesson.actionSpeech),
    },
  };
}
