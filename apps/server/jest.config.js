/** These ship as ES modules only, which Jest loads once they are turned into CommonJS. */
const ES_ONLY = ['@nestjs', 'path-to-regexp', 'content-disposition'];

module.exports = {
  ...require('../../jest.node'),
  displayName: 'server',
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(process|slow|services|package)/'],
  moduleNameMapper: { '^\\./worker-file$': '<rootDir>/test/support/workers.ts' },
  transform: {
    '\\.ts$': ['@swc/jest', require('./swc.json')],
    '/node_modules/.+\\.js$': ['@swc/jest', { jsc: { target: 'es2022' } }]
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${ES_ONLY.join('|')})/)`]
};
