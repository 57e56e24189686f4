const fs = require('node:fs');
const path = require('node:path');
const { tsvParse } = require('d3-dsv');
const groupBy = require('lodash/groupBy');
const keyBy = require('lodash/keyBy');

/** Reads the Education Bureau tables in `directory`, each keyed by character or word. */
function readReferenceTables(directory) {
  const readRows = fileName =>
    tsvParse(fs.readFileSync(path.join(directory, fileName), 'utf8'));
  return {
    characters: keyBy(readRows('edb-characters.tsv'), 'character'),
    strokeBoxes: keyBy(readRows('edb-stroke-boxes.tsv'), 'character'),
    candidates: keyBy(readRows('handwriting-candidates.tsv'), 'character'),
    // A word can have several rows.
    words: groupBy(readRows('edb-words.tsv'), 'word'),
  };
}

module.exports = { readReferenceTables };
