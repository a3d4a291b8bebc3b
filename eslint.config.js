import js from '@eslint/js';
import globals from 'globals';
import hermesRules from './rules/eslint-hermes.cjs';

// In each list, a folder may import only those before it.
const LAYERS = {
  rules: [
    'time',
    'access',
    'machines',
    'teamwork',
    'reports',
    'detection',
    'fleet',
    'alerts',
    'delivery',
    'compliance',
  ],
  server: [
    ...['storage', 'http', 'users', 'limits', 'alerts', 'detection', 'access', 'fleet'],
    ...['compliance', 'teamwork', 'machines', 'reports', 'channels', 'events', 'operations'],
    ...['api', 'replay', 'demo', 'cli'],
  ],
};

const SHARED = ['rules/*.js', 'rules/!(test)/**', 'memory/**'];
const STAY_PURE = {
  regex: '^(?!\\.|date-fns/|@date-fns/|d3-dsv$)|/(server|app)/',
  message: 'The phone runs this code too, so it imports only the rules, date-fns and d3-dsv.',
};

const restrict = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const oneWay = (root, ...patterns) =>
  LAYERS[root].slice(0, -1).map((folder, index) => ({
    files: [`${root}/${folder}/**`],
    rules: restrict(...patterns, {
      regex: `^(\\.\\./)+(${LAYERS[root].slice(index + 1).join('|')})/`,
      message: `That folder comes after ${folder}/ in LAYERS, in eslint.config.js.`,
    }),
  }));

export default [
  // The app has its own configuration, which needs Expo's packages.
  { ignores: ['app/', 'web/', '.tools/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: SHARED, languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: SHARED, rules: { ...hermesRules, ...restrict(STAY_PURE) } },
  ...oneWay('rules', STAY_PURE),
  ...oneWay('server'),
];
