// Stand-ins for the native side of libraries. The app's own code runs as it is.
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomBytes, randomUUID } = require('node:crypto');
  return { getRandomValues, getRandomBytes: randomBytes, randomUUID };
});
jest.mock('expo-clipboard', () => {
  let copied = '';
  return {
    setStringAsync: async (text) => ((copied = text), true),
    getStringAsync: async () => copied,
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

// The stack navigator draws this warning on import, in every test file.
const { warn } = console;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) warn(...parts);
};

// The preset's window is as wide as a tablet's. Tests start on a phone.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: phone, screen: phone });
