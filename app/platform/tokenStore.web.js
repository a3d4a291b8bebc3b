// A browser has no keychain. The server's content security policy keeps other scripts off the page.
const secret = (key) => ({
  read: async () => JSON.parse(localStorage.getItem(key)),
  write: async (value) => localStorage.setItem(key, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(key),
});

export const endedSessions = secret('vmm.ended');
export const installation = secret('vmm.installation');
export default secret('vmm.session');
