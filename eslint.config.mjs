import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const RELEASE_FILES = ['index.ts', '{src,adapters,modules}/**/*.{ts,tsx}'];

const forbidDirectories = (names, message) => ({
  regex: `^(\\.\\.?/)+(src/)?(${names.join('|')})/`,
  message,
});
const NO_DEV_CODE = forbidDirectories(['dev', 'test'], 'The release contains no dev or test code.');
const NO_ADAPTERS = forbidDirectories(['adapters'], 'Only an entry point names an adapter.');
const NO_SCREENS = forbidDirectories(['screens'], 'Only navigation imports a screen.');
const NO_VIEW_LAYER = forbidDirectories(
  ['screens', 'components', 'navigation', 'hooks'],
  'Imports point from screens to hooks to services to ports.',
);
const NO_SERVICES = forbidDirectories(['services'], 'This layer does not depend on the engine.');
const NO_REACT = { regex: '^(react|expo|@react-native|@expo)', message: 'The engine is headless.' };

const restrictImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const FORBIDDEN_GLOBALS = ['__DEV__', 'Buffer', 'document', 'localStorage'];
const NETWORK_GLOBALS = ['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
  name,
  message: 'Only storage adapters use the network, and they take it as an argument.',
}));

const HERMES_MESSAGE = 'Hermes lacks this API.';
const MISSING_ON_HERMES = [
  ...['toSorted', 'throwIfAborted', 'subtle'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: HERMES_MESSAGE }));

export default defineConfig(
  globalIgnores([
    '{android,ios,build,screens-out,test-results}/',
    '**/.expo/',
    'dev/{.data,public/vendor}/',
  ]),
  expo,
  {
    // tsc reports these faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'max-lines': ['error', 400],
    },
  },
  {
    files: RELEASE_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...FORBIDDEN_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { property: 'localeCompare', message: 'Too slow on Hermes: compare cached sort keys.' },
      ],
    },
  },
  {
    files: ['adapters/phone/providers.ts'],
    rules: { 'no-restricted-globals': ['error', ...FORBIDDEN_GLOBALS] },
  },
  restrictImports(['index.ts', 'modules/**'], NO_DEV_CODE),
  restrictImports(['adapters/**'], NO_DEV_CODE, NO_VIEW_LAYER, NO_SERVICES),
  restrictImports(['src/**'], NO_DEV_CODE, NO_ADAPTERS),
  restrictImports(['src/{components,hooks}/**'], NO_DEV_CODE, NO_ADAPTERS, NO_SCREENS),
  restrictImports(
    ['src/{ui,ports,utils}/**'],
    NO_DEV_CODE,
    NO_ADAPTERS,
    NO_VIEW_LAYER,
    NO_SERVICES,
  ),
  restrictImports(['src/services/**'], NO_DEV_CODE, NO_ADAPTERS, NO_VIEW_LAYER, NO_REACT),
  restrictImports(['dev/**'], {
    regex: '^(\\.\\./)+test/(?!fakes/)',
    message: 'dev/ imports only test/fakes/.',
  }),
  {
    files: ['src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'subtitle',
              'label',
              'hint',
              'message',
              'description',
              'accessibilityLabel',
              'accessibilityHint',
              'aria-label',
            ],
          },
        },
      ],
    },
  },
);
