/** Rules for code that ships in the phone bundle: app and domain. */

const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const ENVIRONMENT_MESSAGE =
  'Production code has no development or web branch. A dev entry point hands in the fake.';

export const PHONE_RULES = {
  'no-restricted-globals': [
    'error',
    { name: '__DEV__', message: ENVIRONMENT_MESSAGE },
    { name: 'crypto', message: 'Hermes has no global crypto. Use expo-crypto.' },
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
    { object: 'globalThis', property: 'crypto', message: 'Hermes has no global crypto. Use expo-crypto.' },
    { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
    { property: 'formatToParts', message: 'It is missing or wrong in Hermes on iOS.' },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'Literal[regex.flags=/v/], :matches(NewExpression, CallExpression)[callee.name="RegExp"][arguments.1.value=/v/]',
      message: 'Hermes lacks the regular expression flag v.',
    },
    {
      selector: ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]',
      message: ENVIRONMENT_MESSAGE,
    },
    {
      selector: 'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
      message: ENVIRONMENT_MESSAGE,
    },
    {
      selector: 'MemberExpression[property.name=/^(NODE_ENV|JEST_WORKER_ID)$/]',
      message: ENVIRONMENT_MESSAGE,
    },
  ],
};

/** For `*.web.*` files, which Metro would swap in for the preview. */
export const WEB_FILE_RULES = {
  'no-restricted-syntax': ['error', { selector: 'Program', message: ENVIRONMENT_MESSAGE }],
};
