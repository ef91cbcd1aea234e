import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import typescriptEslint from 'typescript-eslint';

import { createProductionZones, WORKSPACE_ZONES } from './scripts/eslint/dependency-zones.mjs';
import { PHONE_RULES, WEB_FILE_RULES } from './scripts/eslint/phone-rules.mjs';
import {
  APP_BUNDLE,
  FRAMEWORKS,
  HERMES,
  MOMENT,
  NATIVE_MODULES,
  NAVIGATION,
  restrictImports,
} from './scripts/eslint/restricted-imports.mjs';

const ROOT_DIRECTORY = import.meta.dirname;
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{ts,tsx}'];
const APP_FILES = ['app/index.ts', 'app/src/**/*.{ts,tsx}'];
const DOMAIN_FILES = ['domain/src/**/*.ts'];
const SERVER_FILES = ['server/src/**/*.ts'];

function configureSource(files, rules) {
  return { files, ignores: TEST_FILES, rules };
}

function restrictPaths(zones) {
  return { 'import-x/no-restricted-paths': ['error', { basePath: ROOT_DIRECTORY, zones }] };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/migrations/',
    '**/expo-env.d.ts',
    'app/{ios,android}/',
    'dev/browser/public/',
    'e2e/{output,test-results}/',
  ]),
  typescriptEslint.configs.strict,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${ROOT_DIRECTORY}/tsconfig.base.json` }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 250],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-cycle': 'error',
      'import-x/no-default-export': 'error',
      ...restrictImports(MOMENT),
      ...restrictPaths(WORKSPACE_ZONES),
    },
  },
  { files: ['{app,dev/browser}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },

  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  configureSource(
    [...APP_FILES, ...DOMAIN_FILES, ...SERVER_FILES],
    restrictPaths([...WORKSPACE_ZONES, ...createProductionZones(ROOT_DIRECTORY)]),
  ),
  configureSource([...APP_FILES, ...DOMAIN_FILES], PHONE_RULES),
  configureSource(DOMAIN_FILES, restrictImports(HERMES, FRAMEWORKS, MOMENT)),
  configureSource(['domain/src/time/**/*.ts'], restrictImports(HERMES, FRAMEWORKS)),
  configureSource(APP_FILES, restrictImports(HERMES, APP_BUNDLE, MOMENT, NATIVE_MODULES)),
  configureSource(
    ['app/src/features/**/*.{ts,tsx}'],
    restrictImports(HERMES, APP_BUNDLE, MOMENT, NATIVE_MODULES, NAVIGATION),
  ),
  configureSource(['app/src/platform/device/**/*.{ts,tsx}'], restrictImports(HERMES, APP_BUNDLE, MOMENT)),
  configureSource(['scripts/reference-data/{time,city}-zones.ts'], restrictImports()),
  { files: ['**/*.web.{js,ts,tsx}'], rules: WEB_FILE_RULES },

  {
    files: TEST_FILES,
    ignores: ['e2e/**'],
    extends: [jest.configs['flat/recommended'], jest.configs['flat/style']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*', 'fc.assert'] }] },
  },

  // Tools read a default export from these files, and CommonJS files and jest.mock factories need require.
  {
    files: [
      '**/*.config.{ts,mjs}',
      '**/*.d.ts',
      '**/global-{setup,teardown}.ts',
      'e2e/harness/build-preview-bundle.ts',
    ],
    rules: { 'import-x/no-default-export': 'off' },
  },
  { files: ['**/*.{js,cjs,d.ts}', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
