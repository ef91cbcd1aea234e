module.exports = {
  projects: [
    '<rootDir>/domain',
    '<rootDir>/server',
    '<rootDir>/app/jest.ios.config.js',
    '<rootDir>/app/jest.android.config.js',
  ],
};
