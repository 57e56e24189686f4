const UNTRANSPILED_PACKAGES = [
  '@react-native',
  'react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  // Like the preset's images, these become `{ testUri }`, the file's path.
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/e2e/',
    '<rootDir>/__tests__/support/',
    '\\.tools\\.test\\.js$',
  ],
  testTimeout: 60_000,
};
