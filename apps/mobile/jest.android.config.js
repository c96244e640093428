module.exports = require('./jest.base')('android');
