const fs = require('node:fs');
const path = require('node:path');
const glob = require('fast-glob');
const range = require('lodash/range');
const { PROJECT_DIRECTORY } = require('../shared/paths');

const CHINESE_CHARACTER = /[\p{Script=Han}\u3001-\u303f\uff01-\uff5e]/u;
const PRINTABLE_ASCII = String.fromCodePoint(...range(0x20, 0x7f));
const CHINESE_PUNCTUATION = '，。、！？：；「」『』（）《》…—·';
// Hong Kong primary-school and frequent characters according to Unihan, and
// characters of given names, so that a nickname is set in the interface font.
const COMMON_CHARACTERS_PATH = path.join(__dirname, 'commonCharacters.txt');

/** Returns the distinct visible characters of `text`, sorted. */
function listCharacters(text) {
  return [...new Set(text)]
    .filter(character => /\P{C}/u.test(character))
    .sort();
}

/** Returns the distinct characters of the modules and data in `directory`, tests excepted. */
function readSourceCharacters(directory) {
  const filePaths = glob.sync(`${directory}/**/*.{js,json}`, {
    cwd: PROJECT_DIRECTORY,
    absolute: true,
    ignore: ['**/*.test.js'],
  });
  return listCharacters(
    filePaths.map(filePath => fs.readFileSync(filePath, 'utf8')).join(''),
  );
}

function isChineseCharacter(character) {
  return CHINESE_CHARACTER.test(character);
}

function listInterfaceCharacters() {
  return listCharacters([
    ...PRINTABLE_ASCII,
    ...CHINESE_PUNCTUATION,
    ...fs.readFileSync(COMMON_CHARACTERS_PATH, 'utf8'),
    ...readSourceCharacters('src'),
    ...readSourceCharacters('dev'),
  ]);
}

function listKaiCharacters() {
  return listCharacters([
    ...PRINTABLE_ASCII,
    ...CHINESE_PUNCTUATION,
    ...readSourceCharacters('src/content').filter(isChineseCharacter),
  ]);
}

module.exports = {
  isChineseCharacter,
  listInterfaceCharacters,
  listKaiCharacters,
  readSourceCharacters,
};
