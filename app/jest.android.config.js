const { createJestConfig } = require('./jest.base.config');

module.exports = createJestConfig('android');
