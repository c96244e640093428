const server = { ...require('./apps/server/jest.config'), rootDir: 'apps/server' };
const asProcess = { ...require('./apps/server/jest.process.config'), rootDir: 'apps/server' };
const suite = (name) => ({ ...asProcess, displayName: name, testMatch: [`<rootDir>/test/${name}/*.spec.ts`] });

/** What takes minutes, or needs more than Node. `npm run test:slow`, `test:services` and `test:package` pick from it. */
module.exports = {
  testTimeout: 300_000,
  projects: [server, asProcess, suite('slow'), suite('services'), suite('package')]
};
