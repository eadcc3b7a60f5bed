const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'benchmarks/**'];

const devImports = {
  group: ['@mewtrition/dev', '@mewtrition/test', '**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};

// Metro bundles whatever these index modules export.
const indexModules = ['@expo/vector-icons', '@expo-google-fonts/inter', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  message: 'Import the single icon set, font weight, function or locale.',
}));

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { paths: indexModules, patterns: [devImports, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'client/android', 'client/ios']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
      // The type check covers these, and they parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  // A jest.mock factory can only use require.
  { files: testFiles, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['client/**', 'server/**', 'contract/**']),
  restrictImports(['client/src/domain/**'], {
    group: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*', 'redux-*', 'i18next', '../*'],
    message: 'domain/ holds pure rules: no React, Redux, Expo or other app layer.',
  }),
  restrictImports(['client/src/store/**'], {
    group: ['**/screens/**', '**/components/**', '**/navigation/**'],
    message: 'The store must not depend on the interface.',
  }),
]);
