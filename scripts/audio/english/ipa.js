// Converts British learner's-dictionary IPA to the X-SAMPA that Pico reads.
// Pico drops an unknown symbol silently, so every symbol is checked here.

const VOWELS = {
  iː: 'i:',
  // The voice was trained with the final vowel of 'happy' transcribed as I.
  i: 'I',
  ɪ: 'I',
  e: 'E',
  æ: '{',
  ɑː: 'A:',
  ɒ: 'Q',
  ɔː: 'O:',
  ʊ: 'U',
  uː: 'u:',
  u: 'u:',
  ʌ: 'V',
  ɜː: '3:',
  ə: '@',
  eɪ: 'e_I',
  aɪ: 'a_I',
  ɔɪ: 'O_I',
  əʊ: '@_U',
  aʊ: 'a_U',
  ɪə: 'I_@',
  eə: 'e_@',
  ʊə: 'U_@',
};
const CONSONANTS = {
  ...Object.fromEntries(
    [...'pbtdkgfvszhmnlwj'].map(letter => [letter, letter]),
  ),
  θ: 'T',
  ð: 'D',
  ʃ: 'S',
  ʒ: 'Z',
  tʃ: 't_S',
  dʒ: 'd_Z',
  ŋ: 'N',
  r: 'r\\',
};
const STRESS_MARKS = { ˈ: '"', ˌ: '%' };
const XSAMPA_SYMBOLS = { ...VOWELS, ...CONSONANTS, ...STRESS_MARKS };

// Alternatives are tried in order, so two-character symbols come first.
const SYMBOL_PATTERN = new RegExp(
  `${Object.keys(XSAMPA_SYMBOLS)
    .filter(symbol => symbol.length > 1)
    .join('|')}|.`,
  'gu',
);
// The consonant sequences that can start a syllable.
const ONSET_PATTERN =
  /^(s?[pk][lrj]|s?t[rj]|s?kw|s[ptkmnlw]|[bgf][lr]|[dθʃ]r|[td]w|[bdgfvhmn]j|tʃ|dʒ|[^ŋ]|)$/;

function isVowel(symbol) {
  return symbol in VOWELS;
}

/** Splits one word or sound sequence into IPA symbols. Throws on an unknown symbol. */
function splitSymbols(ipa) {
  const symbols = ipa.match(SYMBOL_PATTERN);
  if (!symbols) {
    throw new Error('Empty IPA word');
  }
  const unknownSymbol = symbols.find(symbol => !(symbol in XSAMPA_SYMBOLS));
  if (unknownSymbol) {
    throw new Error(`Unknown IPA symbol "${unknownSymbol}" in "${ipa}"`);
  }
  return symbols;
}

/** Returns the index in `cluster`, the symbols between two vowels, at which the next syllable starts. */
function findSyllableBoundary(cluster) {
  const stressIndex = cluster.findIndex(symbol => symbol in STRESS_MARKS);
  if (stressIndex >= 0) {
    return stressIndex;
  }
  const onsetIndex = cluster.findIndex((_, index) =>
    ONSET_PATTERN.test(cluster.slice(index).join('')),
  );
  return onsetIndex >= 0 ? onsetIndex : cluster.length;
}

/** Groups `symbols` into syllables, giving each the longest legal onset. */
function splitSyllables(symbols) {
  const vowelIndices = symbols.flatMap((symbol, index) =>
    isVowel(symbol) ? [index] : [],
  );
  const starts = vowelIndices.map((vowelIndex, position) => {
    if (position === 0) {
      return 0;
    }
    const clusterStart = vowelIndices[position - 1] + 1;
    const cluster = symbols.slice(clusterStart, vowelIndex);
    return clusterStart + findSyllableBoundary(cluster);
  });
  return starts.map((start, index) => symbols.slice(start, starts[index + 1]));
}

/** Returns the X-SAMPA of one word. With no stress mark, its first vowel is stressed unless it is ə. */
function convertWordToXsampa(ipa) {
  const symbols = splitSymbols(ipa);
  const syllables = symbols.some(isVowel) ? splitSyllables(symbols) : [symbols];
  const xsampa = syllables
    .map(syllable => syllable.map(symbol => XSAMPA_SYMBOLS[symbol]).join(''))
    .join('.');
  const needsStress = !/["%]/.test(xsampa) && symbols.find(isVowel) !== 'ə';
  return needsStress ? `"${xsampa}` : xsampa;
}

module.exports = { convertWordToXsampa, isVowel, splitSymbols };
