// Usage: npm run verify:characters -- <reference directory>
// Checks the handwriting characters and every taught reading against the
// Education Bureau's tables. Writes the characters that pass to
// verifiedCharacters.json; the app teaches no others. Exits with 1 on any problem.
require('./shared/registerBabel');
const path = require('node:path');
const uniqBy = require('lodash/uniqBy');
const { STROKE_LOADERS } = require('../src/assets/strokeManifest');
const { THEMES } = require('../src/content/characters/themes');
const { listTaughtReadings } = require('../src/content/taughtChinese');
const {
  findCharacterProblem,
  findReadingProblem,
} = require('./characters/checks');
const { readReferenceTables } = require('./characters/referenceTables');
const { hashContent, writeFileIfChanged } = require('./shared/generatedFiles');
const { ASSETS_DIRECTORY } = require('./shared/paths');

const OUTPUT_PATH = path.join(ASSETS_DIRECTORY, 'verifiedCharacters.json');

function checkCharacters(tables) {
  return THEMES.flatMap(({ id, rows }) =>
    rows.map(([char, jyutping]) => {
      const geometry = STROKE_LOADERS[id]().characters[char];
      const problem = findCharacterProblem(
        { char, jyutping, ...geometry },
        tables,
      );
      return { text: char, jyutping, geometry, problem };
    }),
  );
}

function checkReadings(tables) {
  return uniqBy(
    listTaughtReadings(),
    ({ text, jyutping }) => text + jyutping,
  ).map(reading => ({
    ...reading,
    problem: findReadingProblem(reading, tables),
  }));
}

function writeVerifiedCharacters(results, tables) {
  const lines = results.map(({ text, jyutping, geometry }) => {
    const record = {
      edbId: tables.characters[text].edb_id,
      jyutping,
      strokeCount: geometry.medians.length,
      geometryHash: hashContent(JSON.stringify(geometry)),
    };
    return `"${text}":${JSON.stringify(record)}`;
  });
  writeFileIfChanged(OUTPUT_PATH, `{\n${lines.join(',\n')}\n}\n`);
}

function verifyCharacters(referenceDirectory) {
  const tables = readReferenceTables(referenceDirectory);
  const characters = checkCharacters(tables);
  const readings = checkReadings(tables);
  writeVerifiedCharacters(
    characters.filter(({ problem }) => !problem),
    tables,
  );

  const failures = [...characters, ...readings].filter(
    ({ problem }) => problem,
  );
  failures.forEach(({ text, jyutping, problem }) =>
    console.error(`${text} (${jyutping}): ${problem}`),
  );
  console.log(
    `Checked ${characters.length} handwriting characters and ${readings.length} readings: ${failures.length} problems.`,
  );
  process.exitCode = failures.length > 0 ? 1 : 0;
}

const [referenceDirectory] = process.argv.slice(2);
if (referenceDirectory) {
  verifyCharacters(referenceDirectory);
} else {
  console.error('Usage: npm run verify:characters -- <reference directory>');
  process.exitCode = 2;
}
