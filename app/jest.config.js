// Tests read times as text, so the phone's zone and language are fixed. Workers inherit both.
process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_US.UTF-8';

// Packages that ship ES modules or Flow, which Jest must compile.
const COMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'gifted-charts-core',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  // The preset compiles no .mjs file.
  moduleNameMapper: { '^d3-dsv$': '<rootDir>/node_modules/d3-dsv/dist/d3-dsv.js' },
  // For ../rules, which has no packages of its own.
  modulePaths: ['<rootDir>/node_modules'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
