module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  roots: ['<rootDir>/test', '<rootDir>/../dev/server'],
  transform: { '\\.ts$': '<rootDir>/../jest.transform.js' },
};
