import uniq from 'lodash/uniq';
import { createPhonemeClip } from '../clips';
import { WORDS } from '../vocabulary';
import { LEXICON_WORDS } from './lexicon';

const ENGLISH_WORDS = [...WORDS, ...LEXICON_WORDS];

function getLookupKey(token) {
  return token
    .toLowerCase()
    .replace(/^[^a-z]+|[^a-z]+$/g, '')
    .replace(/['’]s$/, '');
}

// Reversed so that the first of two homographs, such as the fruit "orange", wins.
const WORDS_BY_KEY = new Map(
  ENGLISH_WORDS.map(word => [getLookupKey(word.english), word]).reverse(),
);

/**
 * Lists the vocabulary and the lexicon. Each word has `id`, `english`, `ipa`,
 * `graphemes`, `chinese` and `englishAudio`, and may have `illustration`.
 */
export function getEnglishWords() {
  return ENGLISH_WORDS;
}

/** Returns the word printed as `token`, ignoring case, punctuation and a possessive, or undefined. */
export function findEnglishWord(token) {
  return WORDS_BY_KEY.get(getLookupKey(token));
}

/** The clip of each grapheme sound in use, by IPA. A silent letter has none. */
export const GRAPHEME_CLIPS = Object.fromEntries(
  uniq(ENGLISH_WORDS.flatMap(word => word.graphemes.map(({ sound }) => sound)))
    .filter(Boolean)
    .map(sound => [sound, createPhonemeClip(sound)]),
);
