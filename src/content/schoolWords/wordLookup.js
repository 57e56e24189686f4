import once from 'lodash/once';
import { WORDS } from '../vocabulary';
import { standardizeChinese } from './characterVariants';

/** `[pattern, replacement]` pairs that give the other grammatical number of a noun, tried in order. */
const NUMBER_INFLECTIONS = [
  [/ves$/, 'f'],
  [/([^s])s$/, '$1'],
  [/(s|x|ch|sh|o)es$/, '$1'],
  [/ies$/, 'y'],
  [/men$/, 'man'],
  [/^mice$/, 'mouse'],
  [/^tooth$/, 'teeth'],
  // The vocabulary has some nouns only in the plural. "Short" is not one of them.
  [/^(?!short$).+/, '$&s'],
];

function getEnglishKey(text) {
  return text.toLowerCase().replace(/[ -]/g, '');
}

/** Of `[key, word]` pairs with the same key, the first wins. */
function createIndex(pairs) {
  return new Map(pairs.reverse());
}

const getChineseIndex = once(() =>
  createIndex(
    ['chinese', 'spoken'].flatMap(field =>
      WORDS.map(word => [standardizeChinese(word[field]), word]),
    ),
  ),
);

const getEnglishIndex = once(() =>
  createIndex(WORDS.map(word => [getEnglishKey(word.english), word])),
);

/** Returns the vocabulary word whose written or spoken form is `text`, or undefined. */
export function findWordByChinese(text) {
  return getChineseIndex().get(standardizeChinese(text));
}

/** Returns the vocabulary word spelt `text`, ignoring case, spaces, hyphens and number, or undefined. */
export function findWordByEnglish(text) {
  const key = getEnglishKey(text);
  const inflectedKeys = NUMBER_INFLECTIONS.map(([pattern, replacement]) =>
    key.replace(pattern, replacement),
  );
  return [key, ...inflectedKeys]
    .map(candidate => getEnglishIndex().get(candidate))
    .find(Boolean);
}
