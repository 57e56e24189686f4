// Usage: npm run check:minimal-pairs
// Has PocketSphinx choose between the two words of each minimal pair, for both
// of its shipped MP3 files. Exits with 1 if it mishears any word.
require('./shared/registerBabel');
const path = require('path');
const { MINIMAL_PAIRS } = require('../src/content/phonics/minimalPairs');
const { getClipPath } = require('./audio/clipFiles');
const { recognizeWords } = require('./audio/english/recognizeWords');

function findRecognitionErrors({ contrast, words }) {
  const recognizedSpellings = recognizeWords(
    words.map(({ english, englishAudio }) => ({
      spelling: english,
      audioPath: path.join(__dirname, '..', getClipPath(englishAudio)),
    })),
  );
  return words.flatMap(({ english }, index) =>
    recognizedSpellings[index] === english
      ? []
      : `${contrast}: "${english}" was recognised as "${recognizedSpellings[index]}"`,
  );
}

const errors = MINIMAL_PAIRS.flatMap(findRecognitionErrors);
const clipCount = 2 * MINIMAL_PAIRS.length;
errors.forEach(error => console.error(error));
console.log(
  `Recognised ${clipCount - errors.length} of ${clipCount} words in ${MINIMAL_PAIRS.length} pairs.`,
);
process.exitCode = errors.length > 0 ? 1 : 0;
