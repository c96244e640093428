const node = require('./jest.node');

module.exports = {
  testTimeout: 120_000,
  projects: [
    ...['domain', 'sync', 'fake'].map((name) => ({ ...node, displayName: name, rootDir: `packages/${name}` })),
    '<rootDir>/apps/*/jest.*config.js'
  ]
};
