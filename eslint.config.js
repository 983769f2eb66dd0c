const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SCREENS = ['app', 'components', 'constants', 'hooks', 'screens', 'store'];
const APP = [...SCREENS, 'services'];

const inFolders = (folders) => `^(@/|(\\.\\./)+)(${folders.join('|')})/`;

const noDevOrTests = {
  regex: inFolders(['dev', 'test', 'scripts']),
  message: 'A release must work with dev/ and test/ deleted.',
};
const noFirebase = {
  regex: '^@?firebase(/|$)',
  message: 'Only services/ talks to Firebase.',
};
const noServer = {
  regex: `${inFolders(['functions'])}|^firebase-(admin|functions)|^@provider/.+/server$`,
  message: 'Server code stays on the server.',
};
const onlyServerTypes = { ...noServer, allowTypeImports: true };
const noApp = {
  regex: `${inFolders(APP)}|^(react|expo)([-/]|$)|^@provider/.+/app$`,
  message: 'App code stays in the app.',
};
const noIconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon by itself, as in lucide-react-native/icons/heart.',
};
const noInputOrOutput = {
  regex: '^node:|^@settings$',
  message: 'domain/ is pure: pass in what it needs.',
};

const lacking = (object, properties) =>
  properties.map((property) => ({ object, property, message: 'Phones lack it.' }));
const onHermes = {
  files: [...APP, 'domain', 'i18n'].map((folder) => `${folder}/**/*.{ts,tsx}`),
  ignores: ['**/*.web.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'Buffer',
        'caches',
        'crypto',
        'document',
        'localStorage',
        'location',
        'navigator',
        'window',
      ].map((name) => ({ name, message: 'It belongs in a .web twin or on the server.' })),
    ],
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message: 'Phones lack it: sort a copy.' },
      { property: 'localeCompare', message: 'It is slow on phones: share an Intl.Collator.' },
      ...lacking('AbortSignal', ['any', 'timeout']),
      ...lacking('Intl', [
        'DisplayNames',
        'ListFormat',
        'Locale',
        'RelativeTimeFormat',
        'Segmenter',
      ]),
      ...lacking('Object', ['groupBy']),
    ],
  },
};

const border = (folders, patterns) => ({
  files: folders.map((folder) => `${folder}/**/*.{ts,tsx}`),
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [noDevOrTests, ...patterns] },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores(['.akoma', '.expo', 'dist', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    // These parse every imported package, to find what the type check finds anyway.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    // A Playwright fixture must destructure its first argument, and its `use` is not React's.
    files: ['test/e2e/**/*.ts'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  onHermes,
  border(SCREENS, [noFirebase, onlyServerTypes, noIconBarrel]),
  border(['services'], [onlyServerTypes]),
  border(['functions'], [noFirebase, noApp]),
  border(['domain', 'i18n'], [noFirebase, noServer, noApp, noInputOrOutput]),
]);
