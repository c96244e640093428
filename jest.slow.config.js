const { testPathIgnorePatterns, ...everyServerTest } = require('./apps/server/jest.config');

/** These are slow, and do the same on any database. `npm test` runs them. */
const SAME_ON_MYSQL = '/(bytes|labels|scripts|pdf-renderer|read-table)\\.spec\\.ts$';
const server = {
  ...everyServerTest,
  rootDir: 'apps/server',
  testPathIgnorePatterns: [...testPathIgnorePatterns, SAME_ON_MYSQL]
};
const asProcess = { ...require('./apps/server/jest.process.config'), rootDir: 'apps/server' };
const suite = (name) => ({ ...asProcess, displayName: name, testMatch: [`<rootDir>/test/${name}/*.spec.ts`] });

/** What takes minutes, or needs more than Node. `npm run test:slow`, `test:services` and `test:package` pick from it. */
module.exports = {
  testTimeout: 300_000,
  projects: [server, asProcess, suite('slow'), suite('services'), suite('package')]
};
