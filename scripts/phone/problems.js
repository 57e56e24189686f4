const MEGABYTE = 1e6;
const MAXIMUM_BYTECODE_BYTES = 10 * MEGABYTE;
const MAXIMUM_ASSET_BYTES = 110 * MEGABYTE;
const DEVELOPMENT_MODULE =
  /^(dev|e2e|scripts|__tests__)\/|node_modules\/(react-native-web|react-dom)\/|\.fake\.js$/;

function formatMegabytes(bytes) {
  return `${(bytes / MEGABYTE).toFixed(1)} MB`;
}

/** Returns a message for each module or size of a release bundle that must not ship. */
function findBundleProblems({ modulePaths, bytecodeBytes, assetBytes }) {
  const moduleProblems = modulePaths
    .filter(modulePath => DEVELOPMENT_MODULE.test(modulePath))
    .map(modulePath => `the bundle holds the development module ${modulePath}`);
  const sizeProblems = [
    ['bytecode', bytecodeBytes, MAXIMUM_BYTECODE_BYTES],
    ['asset', assetBytes, MAXIMUM_ASSET_BYTES],
  ]
    .filter(([, bytes, maximumBytes]) => bytes > maximumBytes)
    .map(
      ([label, bytes, maximumBytes]) =>
        `${label} size ${formatMegabytes(bytes)} exceeds ${formatMegabytes(maximumBytes)}`,
    );
  return [...moduleProblems, ...sizeProblems];
}

/** Returns a message for each of `nativePackageNames` that `cliConfig` does not link on `platform`. */
function findAutolinkingProblems(cliConfig, nativePackageNames, platform) {
  return nativePackageNames
    .filter(name => !cliConfig.dependencies[name]?.platforms[platform])
    .map(name => `${name} has native code and is not autolinked`);
}

module.exports = {
  findAutolinkingProblems,
  findBundleProblems,
  formatMegabytes,
};
