import * as SecureStore from 'expo-secure-store';
import tokenStore, { installation } from '../platform/tokenStore';

// As in SecureStoreModule.swift, writing over an item changes its value and not its protection.
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    AFTER_FIRST_UNLOCK: 'moves with a backup',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'stays',
    getItemAsync: async (key) => items.get(key)?.value ?? null,
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
    async setItemAsync(key, value, { keychainAccessible }) {
      items.set(key, { keychainAccessible, ...items.get(key), value });
    },
  };
});

const { items } = jest.requireMock('expo-secure-store');
const protections = () => [...items.values()].map((item) => item.keychainAccessible);
const storeAsReleased = (value) =>
  SecureStore.setItemAsync('vmm.session', JSON.stringify(value), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });

beforeEach(() => items.clear());

test('secrets can be read on a locked phone, and stay on it', async () => {
  await tokenStore.write({ token: 'secret' });
  await installation.write('abc');
  expect(protections()).toEqual(['stays', 'stays']);
  expect([await tokenStore.read(), await installation.read()]).toEqual([
    { token: 'secret' },
    'abc',
  ]);
});

test("the released app's token is moved over, also if the first try is cut short", async () => {
  await storeAsReleased({ token: 'old' });
  SecureStore.deleteItemAsync.mockRejectedValueOnce(new Error('The app was closed'));
  await expect(tokenStore.read()).rejects.toThrow();

  expect(await tokenStore.read()).toEqual({ token: 'old' });
  expect(protections()).toEqual(['stays']);
});

test('signing out leaves no token behind', async () => {
  await storeAsReleased({ token: 'old' });
  await tokenStore.write({ token: 'new' });
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});
