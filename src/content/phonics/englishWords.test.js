import { WORDS } from '../vocabulary';
import {
  findEnglishWord,
  getEnglishWords,
  GRAPHEME_CLIPS,
} from './englishWords';
import { joinLetters, joinSounds } from './graphemes';
import { LEXICON_WORDS } from './lexicon';

const listWordsWhere = predicate =>
  getEnglishWords()
    .filter(predicate)
    .map(word => word.english);

test.each([
  ['sheep', 'sh-ee-p'],
  ['duck', 'd-u-ck'],
  ['cake', 'c-a_e-k'],
])('%s breaks down as %s', (english, expected) => {
  const { graphemes } = findEnglishWord(english);

  expect(graphemes.map(({ letters }) => letters).join('-')).toBe(expected);
});

test.each([
  ['CAT', 'cat'],
  ['map.', 'map'],
  ['“Sit,', 'sit'],
  ['stuck!”', 'stuck'],
  ['Dino’s', 'Dino'],
  ["hen's?", 'hen'],
])('the token %s finds %s', (token, expected) => {
  expect(findEnglishWord(token).english).toBe(expected);
});

test.each(['xylophonist', '', '!', 'constructor'])(
  'the token "%s" finds no word',
  token => {
    expect(findEnglishWord(token)).toBeUndefined();
  },
);

test('there are at least 500 distinct words', () => {
  expect(new Set(listWordsWhere(() => true)).size).toBeGreaterThanOrEqual(500);
});

test('no lexicon word is defined twice', () => {
  const spellings = [...WORDS, ...LEXICON_WORDS].map(word =>
    word.english.toLowerCase(),
  );
  const repeatedWords = LEXICON_WORDS.filter(
    ({ id }) => spellings.indexOf(id) !== spellings.lastIndexOf(id),
  );

  expect(repeatedWords.map(word => word.id)).toEqual([]);
});

test('the graphemes of each word join to its spelling', () => {
  expect(
    listWordsWhere(
      word => joinLetters(word.graphemes) !== word.english.toLowerCase(),
    ),
  ).toEqual([]);
});

test('the sounds of each word join to its IPA', () => {
  expect(
    listWordsWhere(
      word => joinSounds(word.graphemes) !== word.ipa.replace(/[ˈ ]/g, ''),
    ),
  ).toEqual([]);
});

test('a silent letter has no clip', () => {
  expect(GRAPHEME_CLIPS['']).toBeUndefined();
});
