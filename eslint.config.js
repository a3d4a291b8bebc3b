import js from '@eslint/js';
import globals from 'globals';
import hermesRules from './rules/eslint-hermes.cjs';

export default [
  // The app has its own configuration, which needs Expo's packages.
  { ignores: ['app/', 'web/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: ['rules/*.js'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['rules/*.js'],
    rules: {
      ...hermesRules,
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./|date-fns|@date-fns/)', message: 'Rules stay pure.' }] },
      ],
    },
  },
];
