const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const hermesRules = require('../rules/eslint-hermes.cjs');

const ONE_ICON_SET = 'Use components/Icon: each icon set adds a font to the bundle.';
const ONE_FUNCTION = "Import from 'date-fns/NAME': Metro would bundle the whole library.";

module.exports = [
  { ignores: ['dist/', '.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    rules: {
      ...hermesRules,
      'import/named': 'error',
      'react/prop-types': 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: ONE_ICON_SET },
        { name: 'date-fns', message: ONE_FUNCTION },
      ],
    },
  },
  { files: ['*.config.js', 'scripts/**'], languageOptions: { globals: globals.node } },
  {
    files: ['tests/**', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
