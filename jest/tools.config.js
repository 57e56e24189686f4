// Tests of the content tools that need system packages. Run by `npm run test:tools`.
module.exports = {
  rootDir: '..',
  testEnvironment: 'node',
  testMatch: ['**/*.tools.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/output/'],
  testTimeout: 300_000,
};
