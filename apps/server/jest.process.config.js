/** Tests that run the built server as a process of its own. */
module.exports = {
  ...require('./jest.config'),
  displayName: 'process',
  testMatch: ['<rootDir>/test/process/*.spec.ts'],
  testPathIgnorePatterns: [],
  globalSetup: '<rootDir>/test/support/build.mjs'
};
