const KEY = 'vmm.session';

// A browser has no keychain. The server's content security policy keeps other scripts off the page.
export default {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
