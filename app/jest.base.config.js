const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that publish Flow, JSX or only ES modules. All others load untransformed.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@maplibre',
  'lucide-react-native',
  'nanoid',
  'react-error-boundary',
];

/** Returns the Jest project for `platform`, which is 'ios' or 'android'. */
function createJestConfig(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { createJestConfig };
