// Prints the Cantonese clips of a content module, or of the catalog items whose id
// starts with a prefix, with each character followed by the syllable that is spoken.
require('../shared/registerBabel');
const path = require('node:path');
const { findClips, loadCatalogEntries } = require('../content/collectClips');
const { getReadingTokens } = require('./jyutping');

const USAGE =
  'Usage: node scripts/audio/printReadings.js <module path ending in .js | content id prefix>';

function loadContent(selector) {
  return selector.endsWith('.js')
    ? require(path.resolve(selector))
    : loadCatalogEntries().filter(({ item }) => item.id.startsWith(selector));
}

function formatReading(clip) {
  try {
    return getReadingTokens(clip)
      .map(({ character, syllable }) => character + (syllable ?? ''))
      .join('');
  } catch (error) {
    process.exitCode = 1;
    return `ERROR ${clip.text}: ${error.message}`;
  }
}

function printReadings(selector) {
  const clips = selector ? [...findClips(loadContent(selector)).values()] : [];
  const cantoneseClips = clips.filter(clip => clip.voice === 'cantonese');
  if (cantoneseClips.length === 0) {
    console.error(`No Cantonese clip matches "${selector ?? ''}".\n${USAGE}`);
    process.exitCode = 1;
  }
  cantoneseClips.forEach(clip => console.log(formatReading(clip)));
}

printReadings(process.argv[2]);
