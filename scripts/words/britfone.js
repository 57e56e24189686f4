const fs = require('node:fs');
const path = require('node:path');
const { csvParseRows } = require('d3-dsv');
const groupBy = require('lodash/groupBy');
const mapValues = require('lodash/mapValues');

const LEARNER_SYMBOLS = { ɛ: 'e', ɐ: 'ʌ', ɹ: 'r', ɡ: 'g' };

/** Converts a Britfone transcription, such as 'ɹ ˈɛ d', to learner's-dictionary symbols. */
function convertTranscription(transcription) {
  return transcription
    .replace(/[ ˌ]/g, '')
    .replace(/[ɛɐɹɡ]/g, symbol => LEARNER_SYMBOLS[symbol]);
}

/** Returns the transcriptions in `directory`/britfone.csv, by lower-case spelling. */
function readBritfone(directory) {
  const rows = csvParseRows(
    fs.readFileSync(path.join(directory, 'britfone.csv'), 'utf8'),
  );
  const rowsBySpelling = groupBy(rows, ([headword]) =>
    headword.replace(/\(\d+\)$/, '').toLowerCase(),
  );
  return mapValues(rowsBySpelling, variants =>
    variants.map(([, transcription]) => convertTranscription(transcription)),
  );
}

/**
 * Returns whether `ipa` equals the Britfone `transcription`. Britfone marks
 * stress before the vowel and the app before the syllable, and only in words of
 * several syllables.
 */
function isSameTranscription(ipa, transcription) {
  return ipa.includes('ˈ')
    ? ipa.replace(/ˈ([^aeiouæɑɒɔəɜɪʊʌ]*)/, '$1ˈ') === transcription
    : ipa === transcription.replace('ˈ', '');
}

module.exports = { convertTranscription, isSameTranscription, readBritfone };
