const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

function resolveWebRequest(context, moduleName, platform) {
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function reportEvent(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

/** Returns the phone's Metro configuration, retargeted at the `web` platform on `port`. */
function createMetroConfig(port) {
  return mergeConfig(phoneConfig, {
    reporter: { update: reportEvent },
    resolver: {
      platforms: ['web'],
      resolveRequest: resolveWebRequest,
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    server: { port },
    watchFolders: [phoneConfig.projectRoot],
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    },
  });
}

module.exports = { createMetroConfig };
