import keyBy from 'lodash/keyBy';
import { createPhonemeClip } from '../clips';

// IPA, usual spellings and the vocabulary id of an example, in teaching order.
const ROWS = [
  ['s', ['s', 'ss'], 'sun'],
  ['æ', ['a'], 'cat'],
  ['t', ['t', 'tt'], 'ten'],
  ['p', ['p', 'pp'], 'pan'],
  ['m', ['m', 'mm'], 'map'],
  ['n', ['n', 'nn', 'kn'], 'net'],
  ['ɪ', ['i'], 'pig'],
  ['k', ['c', 'k', 'ck'], 'cap'],
  ['d', ['d', 'dd'], 'dog'],
  ['g', ['g', 'gg'], 'girl'],
  ['ɒ', ['o'], 'log'],
  ['h', ['h'], 'hen'],
  ['b', ['b', 'bb'], 'bed'],
  ['e', ['e', 'ea'], 'egg'],
  ['r', ['r', 'rr', 'wr'], 'red'],
  ['ʌ', ['u', 'o'], 'bus'],
  ['f', ['f', 'ff', 'ph'], 'fish'],
  ['l', ['l', 'll'], 'leg'],
  ['dʒ', ['j', 'ge', 'dge'], 'jam'],
  ['v', ['v', 've'], 'van'],
  ['w', ['w', 'wh'], 'web'],
  ['j', ['y'], 'yellow'],
  ['z', ['z', 'zz', 's'], 'zebra'],
  ['ʃ', ['sh'], 'ship'],
  ['tʃ', ['ch', 'tch'], 'chick'],
  ['θ', ['th'], 'moth'],
  ['ð', ['th'], 'mother'],
  ['ŋ', ['ng'], 'wing'],
  ['iː', ['ee', 'ea'], 'sheep'],
  ['eɪ', ['ai', 'ay', 'a_e'], 'train'],
  ['aɪ', ['igh', 'i_e', 'y'], 'kite'],
  ['əʊ', ['oa', 'ow', 'o_e'], 'coat'],
  ['uː', ['oo', 'ue', 'ew'], 'moon'],
  ['ʊ', ['oo', 'u'], 'book'],
  ['ɑː', ['ar'], 'car'],
  ['ɔː', ['or', 'aw', 'al'], 'fork'],
  ['ɜː', ['ir', 'ur', 'er'], 'bird'],
  ['aʊ', ['ow', 'ou'], 'cow'],
  ['ɔɪ', ['oi', 'oy'], 'boy'],
  ['ɪə', ['ear', 'eer'], 'ear'],
  ['eə', ['air', 'ear', 'are'], 'chair'],
  ['ə', ['er', 'a'], 'tiger'],
  ['ʒ', ['s', 'si'], 'television'],
  ['ks', ['x'], 'box'],
  ['kw', ['qu'], 'queen'],
];

/** The sounds of British English, with the letter sounds of x and qu. A sound's id is its IPA. */
export const SOUNDS = ROWS.map(([ipa, spellings, exampleWordId]) => ({
  id: ipa,
  ipa,
  spellings,
  exampleWordId,
  audio: createPhonemeClip(ipa),
}));

const SOUNDS_BY_IPA = keyBy(SOUNDS, 'ipa');

export function getSound(ipa) {
  if (!SOUNDS_BY_IPA[ipa]) {
    throw new Error(`Unknown sound "${ipa}"`);
  }
  return SOUNDS_BY_IPA[ipa];
}
