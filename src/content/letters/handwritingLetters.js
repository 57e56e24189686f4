import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { formatPolyline } from '../../utils/polylines';
import { createEnglishClip, createPhonemeClip } from '../clips';
import { getWord } from '../vocabulary';
import { LETTER_MEDIANS } from './letterStrokes';

export const LETTER_GAME_ID = 'trace-letters';

const LINE_WIDTH = 54;

/** For each letter: the IPA of its name, its sound, and a word with that sound. */
const ALPHABET = {
  a: ['eɪ', 'æ', 'apple'],
  b: ['biː', 'b', 'bus'],
  c: ['siː', 'k', 'cat'],
  d: ['diː', 'd', 'dog'],
  e: ['iː', 'e', 'egg'],
  f: ['ef', 'f', 'fish'],
  g: ['dʒiː', 'g', 'gift'],
  h: ['eɪtʃ', 'h', 'hen'],
  i: ['aɪ', 'ɪ', 'ill'],
  j: ['dʒeɪ', 'dʒ', 'juice'],
  k: ['keɪ', 'k', 'kite'],
  l: ['el', 'l', 'lion'],
  m: ['em', 'm', 'moon'],
  n: ['en', 'n', 'nest'],
  o: ['əʊ', 'ɒ', 'octopus'],
  p: ['piː', 'p', 'pig'],
  q: ['kjuː', 'kw', 'queen'],
  r: ['ɑː', 'r', 'rabbit'],
  s: ['es', 's', 'sun'],
  t: ['tiː', 't', 'tiger'],
  u: ['juː', 'ʌ', 'umbrella'],
  v: ['viː', 'v', 'van'],
  w: ['ˈdʌbəljuː', 'w', 'window'],
  x: ['eks', 'ks', 'fox'],
  y: ['waɪ', 'j', 'yellow'],
  z: ['zed', 'z', 'zebra'],
};

/** Movement families: the letters of one start with the same movement. */
const FAMILIES = [
  ['ladders', '長梯子', 'Long ladders', 'ladder', 'litujy'],
  [
    'caterpillars',
    '彎彎毛蟲',
    'Curly caterpillars',
    'caterpillar',
    'coadgqesf',
  ],
  ['robots', '單手機械人', 'One-armed robots', 'robot', 'rnmhbpk'],
  ['zigzags', '閃電線', 'Zigzags', 'lightning', 'vwxz'],
  ['straight-capitals', '直線大楷', 'Straight capitals', 'ruler', 'LTIHFE'],
  ['round-capitals', '圓圓大楷', 'Round capitals', 'ball', 'COQGSUJ'],
  ['looped-capitals', '大肚子大楷', 'Tummy capitals', 'teddy_bear', 'DPBR'],
  ['sloping-capitals', '斜線大楷', 'Sloping capitals', 'slide', 'VWXYZANMK'],
];

function createLetter(char, familyId) {
  const [nameIpa, sound, wordId] = ALPHABET[char.toLowerCase()];
  return {
    char,
    sound,
    word: getWord(wordId),
    audio: createEnglishClip(char.toUpperCase(), nameIpa),
    soundAudio: createPhonemeClip(sound),
    contentId: `${LETTER_GAME_ID}.${familyId}`,
  };
}

export const LETTER_SETS = FAMILIES.map(
  ([id, zhHant, en, illustration, chars]) => ({
    id,
    title: { zhHant, en },
    illustration,
    glyphs: [...chars].map(char => createLetter(char, id)),
  }),
);

export const HANDWRITING_LETTERS = LETTER_SETS.flatMap(set => set.glyphs);

const LETTERS_BY_CHAR = keyBy(HANDWRITING_LETTERS, 'char');

const getStrokeDataByChar = once(() =>
  mapValues(LETTER_MEDIANS, medians => ({
    strokes: medians.map(formatPolyline),
    medians,
    lineWidth: LINE_WIDTH,
  })),
);

/** Returns the record of the letter `char` (case matters), or undefined for anything else. */
export function findHandwritingLetter(char) {
  return LETTERS_BY_CHAR[char];
}

/**
 * Returns `{ strokes, medians, lineWidth }` of a letter, in a 1024 box with y down.
 * `strokes` is SVG path data to draw unfilled, `lineWidth` wide, with round ends.
 */
export function getLetterStrokeData(char) {
  if (!findHandwritingLetter(char)) {
    throw new Error(`"${char}" is not a handwriting letter`);
  }
  return getStrokeDataByChar()[char];
}
