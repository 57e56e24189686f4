const fs = require('node:fs');
const path = require('node:path');
const glob = require('fast-glob');
const union = require('lodash/union');
const { packages: lockedPackages } = require('../../package-lock.json');
const { dependencies } = require('../../package.json');
const { ASSETS_DIRECTORY, PROJECT_DIRECTORY } = require('../shared/paths');

const NOTICES_PATH = path.join(ASSETS_DIRECTORY, 'licences.json');
const NOTICE_FILE_FORMAT =
  /^(?<name>.+)\nLicence: (?<licence>.+)\n\n(?<text>[^]+)$/;
// Some authors put a flag after their name, which the app's fonts cannot draw.
const EMOJI = / ?\p{Emoji_Presentation}+/gu;
const INNERMOST_PACKAGE = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

function readFiles(pattern, directory) {
  return glob
    .sync(pattern, {
      cwd: directory,
      absolute: true,
      caseSensitiveMatch: false,
    })
    .sort()
    .map(filePath => ({
      filePath,
      content: fs
        .readFileSync(filePath, 'utf8')
        .replaceAll('\r\n', '\n')
        .trim(),
    }));
}

/** Returns the notices of licences/*.txt: fonts, voices and data. */
function readAssetNotices() {
  return readFiles('licences/*.txt', PROJECT_DIRECTORY).map(
    ({ filePath, content }) => {
      const match = content.match(NOTICE_FILE_FORMAT);
      if (!match) {
        throw new Error(
          `${filePath} must start with a name line, a "Licence: " line and a blank line`,
        );
      }
      return { ...match.groups };
    },
  );
}

/** Returns the least nested directory that the package `name` is installed in, if any. */
function findPackageDirectory(name) {
  return Object.keys(lockedPackages)
    .filter(directory => directory.endsWith(`node_modules/${name}`))
    .sort((left, right) => left.length - right.length)[0];
}

function readPackageNotice(name) {
  const directory = path.join(PROJECT_DIRECTORY, findPackageDirectory(name));
  const { license } = JSON.parse(
    fs.readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const text = readFiles('{licence,license,notice}*', directory)
    .map(({ content }) => content)
    .join('\n\n')
    .replace(EMOJI, '');
  return {
    name,
    licence: license,
    text:
      text ||
      `${name} is published under the ${license} licence, without a licence file.`,
  };
}

/** Returns the names of the npm packages that `modulePaths` belong to. */
function listBundledPackages(modulePaths) {
  return union(
    modulePaths.flatMap(
      modulePath => modulePath.match(INNERMOST_PACKAGE)?.[1] ?? [],
    ),
  );
}

/**
 * Returns `{ name, licence, text }` for the assets, for `bundledPackageNames`, and
 * for every direct dependency, since native code is linked even if never imported.
 */
function createNotices(bundledPackageNames) {
  const packageNames = union(bundledPackageNames, Object.keys(dependencies));
  return [...readAssetNotices(), ...packageNames.sort().map(readPackageNotice)];
}

function readShippedNotices() {
  return JSON.parse(fs.readFileSync(NOTICES_PATH, 'utf8'));
}

module.exports = {
  NOTICES_PATH,
  createNotices,
  listBundledPackages,
  readAssetNotices,
  readShippedNotices,
};
