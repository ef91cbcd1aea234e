/** Options for `no-restricted-imports`. ESLint replaces a rule's options per file, so each file group composes them. */

const DEVICE_MESSAGE = 'It cannot run in the browser preview. Import it in app/src/platform/device only.';

export const NATIVE_MODULES = [
  {
    regex: `^(${[
      '@maplibre/maplibre-react-native',
      '@react-native-community/datetimepicker',
      '@react-native-community/netinfo',
      'expo-document-picker',
      'expo-file-system',
      'expo-location',
      'expo-notifications',
      'expo-sharing',
      'expo-sqlite',
      'react-native-google-mobile-ads',
    ].join('|')})(/|$)`,
    allowTypeImports: true,
    message: DEVICE_MESSAGE,
  },
  {
    regex: '^drizzle-orm/expo-sqlite$',
    allowTypeImports: true,
    message: 'It loads expo-sqlite. Import drizzle-orm/expo-sqlite/driver.',
  },
  { regex: '^react-native$', importNames: ['Alert', 'Linking', 'Share'], message: DEVICE_MESSAGE },
];

export const MOMENT = [{ regex: '^moment(-timezone)?(/|$)', message: 'Use @airport/domain/time.' }];

export const APP_BUNDLE = [
  {
    regex: '^@hookform/resolvers/zod$',
    message: 'Metro bundles a second copy of react-hook-form for it. Use createFormResolver.',
  },
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'The index adds 2 MB of bytecode. Import lucide-react-native/icons/<name>.',
  },
  {
    regex: '^(react-dom|react-native-web|maplibre-gl|sql\\.js)(/|$)',
    message: 'The app has no web dependency. dev/browser hands in the browser implementations.',
  },
];

export const HERMES = [
  {
    regex: '^nanoid$',
    importNames: ['nanoid', 'customAlphabet', 'random'],
    message: 'Hermes has no global crypto. Use customRandom with bytes from expo-crypto.',
  },
  { regex: '^node:', message: 'This code runs on Hermes, which has no Node modules.' },
];

export const FRAMEWORKS = [
  { regex: '^(react|expo|fastify|pg|drizzle-orm)([-/]|$)', message: 'The domain has no React and no I/O.' },
];

export const NAVIGATION = [
  {
    regex: '^(\\.\\./)+navigation(/|$)',
    allowTypeImports: true,
    message: 'navigation/ imports the features, so a feature imports only types from it.',
  },
];

export function restrictImports(...patternGroups) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns: patternGroups.flat() }] };
}
