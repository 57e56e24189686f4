// Usage: npm run verify:words -- <reference directory>
// Compares the IPA of every English word with britfone.csv; a phrase is compared
// word by word. Exits with 1 on a difference that words/exceptions.js does not explain.
require('./shared/registerBabel');
const uniqBy = require('lodash/uniqBy');
const { getEnglishWords } = require('../src/content/phonics');
const { isSameTranscription, readBritfone } = require('./words/britfone');
const { DIFFERENCE_REASONS } = require('./words/exceptions');

function splitPhrase({ english, ipa }) {
  const transcriptions = ipa.split(' ');
  return english
    .toLowerCase()
    .split(' ')
    .map((spelling, index) => ({ spelling, ipa: transcriptions[index] }));
}

function verifyWords(referenceDirectory) {
  const britfone = readBritfone(referenceDirectory);
  const words = uniqBy(
    getEnglishWords().flatMap(splitPhrase),
    ({ spelling, ipa }) => `${spelling} ${ipa}`,
  );
  const listedWords = words.filter(({ spelling }) => britfone[spelling]);
  const unlistedWords = words.filter(({ spelling }) => !britfone[spelling]);
  const differences = listedWords.filter(
    ({ spelling, ipa }) =>
      !britfone[spelling].some(variant => isSameTranscription(ipa, variant)),
  );
  const unexplained = differences.filter(
    ({ spelling }) => !DIFFERENCE_REASONS[spelling],
  );
  const unusedExceptions = Object.keys(DIFFERENCE_REASONS).filter(
    spelling => !differences.some(word => word.spelling === spelling),
  );

  unexplained.forEach(({ spelling, ipa }) =>
    console.error(
      `${spelling}: /${ipa}/, but Britfone has /${britfone[spelling].join('/ or /')}/`,
    ),
  );
  unusedExceptions.forEach(spelling =>
    console.error(`${spelling}: has an exception but does not differ`),
  );
  console.log(
    `Not compared, because Britfone does not list them: ${unlistedWords.map(({ spelling }) => spelling).join(', ')}.`,
  );
  const problemCount = unexplained.length + unusedExceptions.length;
  console.log(
    `Compared ${listedWords.length} of ${words.length} words: ${differences.length - unexplained.length} exceptions, ${problemCount} problems.`,
  );
  process.exitCode = problemCount > 0 ? 1 : 0;
}

const [referenceDirectory] = process.argv.slice(2);
if (referenceDirectory) {
  verifyWords(referenceDirectory);
} else {
  console.error('Usage: npm run verify:words -- <reference directory>');
  process.exitCode = 2;
}
