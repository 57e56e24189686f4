const { execFile } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { promisify } = require('node:util');
const glob = require('fast-glob');
const sumBy = require('lodash/sumBy');
const { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } = require('../shared/paths');

const PLATFORMS = ['android', 'ios'];
const CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

const runFile = promisify(execFile);

/** Runs React Native's command line with `args`, and returns its standard output. */
async function runReactNative(args) {
  const { stdout } = await runFile(process.execPath, [CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
  });
  return stdout;
}

/**
 * Bundles index.js for `platform` as a release build does, into output/phone.
 * `modulePaths` in the result are relative to the project, with forward slashes.
 */
async function buildReleaseBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, 'phone', platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const assetsDirectory = path.join(directory, 'assets');
  fs.rmSync(directory, { recursive: true, force: true });
  fs.mkdirSync(directory, { recursive: true });
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Release builds leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetsDirectory}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  return { bundlePath, assetsDirectory, modulePaths };
}

/** Compiles the bundle at `bundlePath` with Hermes, and returns the size of the bytecode in bytes. */
async function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  await runFile(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function measureDirectoryBytes(directory) {
  return sumBy(glob.sync('**', { cwd: directory, stats: true }), 'stats.size');
}

module.exports = {
  PLATFORMS,
  buildReleaseBundle,
  compileBytecode,
  measureDirectoryBytes,
  runReactNative,
};
