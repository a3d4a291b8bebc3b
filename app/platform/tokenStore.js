import * as SecureStore from 'expo-secure-store';

const KEY = 'vmm.session';
// By default a locked iPhone cannot read the keychain, and background syncs run while it is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export default {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (credentials) => SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
