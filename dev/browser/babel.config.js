module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's migrations are imported as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
