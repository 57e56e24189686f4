import { getWord } from '../vocabulary';

// The story whose Day 2 asks the pairs, the contrast, and the pairs as vocabulary ids.
// After a change, run `npm run check:minimal-pairs`.
const ROWS = [
  [1, 'final p/t', 'map/mat cap/cat cup/cut'],
  [1, 'final consonant', 'bee/beak car/card sea/seed bee/beach tea/teeth'],
  [2, 'e/æ', 'pen/pan men/man'],
  [2, 'e/ɪ', 'pen/pin'],
  [2, 'final voicing', 'back/bag lock/log cart/card'],
  [2, 'final cluster', 'ten/tent bell/belt sock/socks'],
  [3, 'n/l', 'nine/line snow/slow'],
  [3, 'r/l', 'rock/lock crown/clown write/light'],
  [3, 'ʌ/æ', 'cup/cap bug/bag hut/hat cut/cat'],
  [4, 'v/w', 'vet/wet veil/whale'],
  [4, 'f/v', 'leaf/leave'],
  [4, 's/z', 'sip/zip'],
  [4, 's/ʃ', 'sip/ship sell/shell'],
  [4, 'ʃ/tʃ', 'wash/watch'],
  [5, 'θ/f', 'thorn/fawn'],
  [5, 'θ/s', 'mouth/mouse'],
  [5, 'θ/t', 'three/tree thin/tin'],
  [5, 'r/w', 'ring/wing rock/wok write/white'],
  [5, 'initial cluster', 'bed/bread lock/clock rain/train wing/swing'],
  [6, 'ɪ/iː', 'ship/sheep bin/bean chick/cheek hill/heel'],
  [6, 'e/eɪ', 'well/whale sell/sail wet/wait'],
];

/** Pairs of vocabulary `words` that differ in one sound which Cantonese speakers confuse. */
export const MINIMAL_PAIRS = ROWS.flatMap(([storyNumber, contrast, pairs]) =>
  pairs.split(' ').map(pair => ({
    storyNumber,
    contrast,
    words: pair.split('/').map(getWord),
  })),
);

/**
 * Returns the IPA of the sound that tells `word` from `otherWord`: its own, or,
 * where it only lacks a sound of `otherWord`, that sound.
 */
export function getContrastingSound(word, otherWord) {
  const isShorter = word.graphemes.length < otherWord.graphemes.length;
  const [source, reference] = isShorter ? [otherWord, word] : [word, otherWord];
  return source.graphemes.find(
    ({ sound }, index) => sound !== reference.graphemes[index]?.sound,
  ).sound;
}
