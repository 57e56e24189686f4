import sum from 'lodash/sum';

// In syllables: the pause at a punctuation mark, and the lengthening before it.
const PHRASE_END_LENGTH = 1.3;
// The last word is lengthened, but no pause follows it.
const SENTENCE_END_LENGTH = 0.55;

function getWordLength({ jyutping, suffix }, index, words) {
  const syllableCount = jyutping.split(' ').length;
  if (index === words.length - 1) {
    return syllableCount + SENTENCE_END_LENGTH;
  }
  return syllableCount + (suffix ? PHRASE_END_LENGTH : 0);
}

/** Estimates when each of `words` starts, in milliseconds, in a clip of `durationMs`. */
export function estimateWordStartTimes(words, durationMs) {
  const lengths = words.map(getWordLength);
  const syllableMs = durationMs / sum(lengths);
  return words.map((_, index) =>
    Math.round(sum(lengths.slice(0, index)) * syllableMs),
  );
}
