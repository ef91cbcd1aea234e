module.exports = {
  // The default leaves one core idle, which doubles the run on two cores.
  maxWorkers: '100%',
  projects: [
    '<rootDir>/domain',
    '<rootDir>/server',
    '<rootDir>/app/jest.ios.config.js',
    '<rootDir>/app/jest.android.config.js',
  ],
};
