const server = require('../apps/server/jest.config');
const inRoot = (path) => path.replace('<rootDir>', '<rootDir>/apps/server');

/** The web build in real Chromium, against the real server. */
module.exports = {
  ...server,
  displayName: 'browser',
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  moduleNameMapper: Object.fromEntries(
    Object.entries(server.moduleNameMapper).map(([name, path]) => [name, inRoot(path)])
  ),
  testTimeout: 240_000,
  maxWorkers: 2
};
