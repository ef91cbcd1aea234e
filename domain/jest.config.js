module.exports = {
  displayName: 'domain',
  testEnvironment: 'node',
  transform: { '\\.ts$': '<rootDir>/../jest.transform.js' },
};
