// Checks what can be checked of both phone builds without Xcode or the Android SDK.
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const { AUDIO_DIRECTORY } = require('./audio/manifest');
const {
  listBundledPackages,
  readShippedNotices,
} = require('./licences/notices');
const {
  findAutolinkingProblems,
  findBundleProblems,
  formatMegabytes,
} = require('./phone/problems');
const {
  PLATFORMS,
  buildReleaseBundle,
  compileBytecode,
  measureDirectoryBytes,
  runReactNative,
} = require('./phone/releaseBundle');
const { FONTS_DIRECTORY, PROJECT_DIRECTORY } = require('./shared/paths');

const NATIVE_PACKAGE_NAMES = Object.keys(dependencies).filter(name =>
  fs.existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', name, 'android')),
);

function findLicenceProblems(modulePaths) {
  const noticeNames = readShippedNotices().map(({ name }) => name);
  return listBundledPackages(modulePaths)
    .filter(name => !noticeNames.includes(name))
    .map(name => `${name} has no licence notice; run npm run build:licences`);
}

/** Prints the figures of `platform`, and returns its problems. */
async function checkPlatform(platform, cliConfig) {
  const { bundlePath, assetsDirectory, modulePaths } =
    await buildReleaseBundle(platform);
  const bytecodeBytes = await compileBytecode(bundlePath);
  const assetBytes =
    measureDirectoryBytes(assetsDirectory) +
    measureDirectoryBytes(AUDIO_DIRECTORY) +
    measureDirectoryBytes(FONTS_DIRECTORY);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${NATIVE_PACKAGE_NAMES.length} native packages, ` +
      `bytecode ${formatMegabytes(bytecodeBytes)}, pictures, audio and fonts ${formatMegabytes(assetBytes)}`,
  );
  return [
    ...findBundleProblems({ modulePaths, bytecodeBytes, assetBytes }),
    ...findAutolinkingProblems(cliConfig, NATIVE_PACKAGE_NAMES, platform),
    ...findLicenceProblems(modulePaths),
  ];
}

async function checkPhone() {
  const cliConfig = JSON.parse(await runReactNative(['config']));
  for (const platform of PLATFORMS) {
    for (const problem of await checkPlatform(platform, cliConfig)) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
}

checkPhone();
