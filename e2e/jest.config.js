module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  globalSetup: '<rootDir>/e2e/support/previewSetup.js',
  globalTeardown: '<rootDir>/e2e/support/previewTeardown.js',
  maxWorkers: 2,
  setupFilesAfterEnv: ['<rootDir>/e2e/support/browserHooks.js'],
  testEnvironment: 'node',
  testTimeout: 240_000,
  // Babel would put calls to its helpers into functions that run in the page.
  transformIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
};
