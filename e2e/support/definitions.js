require('../../scripts/shared/registerBabel');
const path = require('node:path');
const glob = require('fast-glob');

/** Returns what the files of e2e/`directoryName` export, keeping each whose `name` contains `nameFilter`. */
function loadDefinitions(directoryName, nameFilter = '') {
  const definitions = glob
    .sync('*.js', {
      cwd: path.join(__dirname, '..', directoryName),
      absolute: true,
    })
    .sort()
    .flatMap(filePath => require(filePath))
    .filter(({ name }) => name.includes(nameFilter));
  if (definitions.length === 0) {
    throw new Error(`No name in e2e/${directoryName} contains "${nameFilter}"`);
  }
  return definitions;
}

module.exports = { loadDefinitions };
