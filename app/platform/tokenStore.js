import * as SecureStore from 'expo-secure-store';

// Background syncs run while the phone is locked, and a backup must not carry a secret to another.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
// The keychain keeps an item's protection when it is rewritten, so the stricter one has a new key.
const FORMAT_1_KEY = 'vmm.session';

const secret = (key) => ({
  read: async () => JSON.parse(await SecureStore.getItemAsync(key, OPTIONS)),
  write: (value) => SecureStore.setItemAsync(key, JSON.stringify(value), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(key, OPTIONS),
});

/** Tokens that were signed out without a connection, and that the server has yet to end. */
export const endedSessions = secret('vmm.ended');
export const installation = secret('vmm.installation');

const [credentials, formerCredentials] = [secret('vmm.credentials'), secret(FORMAT_1_KEY)];

export default {
  async read() {
    const [current, former] = await Promise.all([credentials.read(), formerCredentials.read()]);
    if (former) {
      if (!current) await credentials.write(former);
      await formerCredentials.clear();
    }
    return current ?? former;
  },
  write: credentials.write,
  clear: () => formerCredentials.clear().then(credentials.clear),
};
