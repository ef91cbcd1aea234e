module.exports = {
  displayName: 'server',
  testEnvironment: 'node',
  roots: ['<rootDir>/test', '<rootDir>/../dev/server'],
  transform: { '\\.[jt]s$': '<rootDir>/../jest.transform.js' },
  // Fastify's `inject` requires `cookie`, which is published only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!cookie/)'],
};
