const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING = {
  regex: '^@test/|(^|/)(dev|test)/',
  message: 'Shipped code imports nothing from dev/ or test/.',
};
const FRAMEWORK = {
  regex: '^(react|expo|@expo|@react-native|zustand|@tanstack)',
  message: 'This directory is pure: it imports nothing from React, React Native or Expo.',
};
const forbidLayers = (...layers) => ({
  regex: `^@/(${layers.join('|')})(/|$)`,
  message: 'Imports point one way: app -> components -> hooks -> lib.',
});
const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...patterns] }] },
});

const HERMES_MESSAGE = 'Hermes does not implement this API, although Node does.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'dev/public', 'screenshots', 'test-results'] },
  expoConfig,
  restrictImports(['index.ts', 'src/**']),
  restrictImports(['src/components/**'], forbidLayers('app')),
  restrictImports(['src/hooks/**'], forbidLayers('app', 'components')),
  restrictImports(['src/lib/**'], forbidLayers('app', 'components', 'hooks'), FRAMEWORK),
  restrictImports(['src/lib/services/**'], forbidLayers('app', 'components', 'hooks')),
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'Temporal', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE }],
    },
  },
]);
