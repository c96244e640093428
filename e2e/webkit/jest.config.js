/** The web build in WebKit, the engine of every browser on an iPhone, against the real server. */
module.exports = {
  ...require('../jest.config'),
  displayName: 'webkit',
  rootDir: '../..',
  testMatch: ['<rootDir>/e2e/webkit/*.webkit.ts'],
  testTimeout: 600_000
};
