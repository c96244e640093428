module.exports = require('./jest.base')('ios');
