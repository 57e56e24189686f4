module.exports = {
  globalSetup: '<rootDir>/support/previewSetup.js',
  globalTeardown: '<rootDir>/support/previewTeardown.js',
  maxWorkers: 2,
  setupFilesAfterEnv: ['<rootDir>/support/browserHooks.js'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  testTimeout: 240_000,
  // The app's Babel preset would add helpers to functions that run in the page.
  transform: {
    '/src/.+\\.js$': ['babel-jest', { cwd: `${__dirname}/..` }],
  },
};
