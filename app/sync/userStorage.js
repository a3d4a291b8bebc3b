const ALL_USERS = 'vmm/user/';

/** One user's JSON values in AsyncStorage. Nothing is written once `signal` has aborted. */
export function openUserStorage(storage, userId, signal) {
  const keyOf = (name) => `${ALL_USERS}${userId}/${name}`;

  /** All or nothing. What is kept here can be fetched again, so a damaged row counts as absent. */
  async function readMany(names) {
    try {
      const rows = await storage.multiGet(names.map(keyOf));
      return rows.map(([, text]) => JSON.parse(text));
    } catch {
      return names.map(() => null);
    }
  }

  async function writeMany(entries) {
    if (signal.aborted) return;
    await storage.multiSet(entries.map(([name, value]) => [keyOf(name), JSON.stringify(value)]));
  }

  return {
    readMany,
    writeMany,
    read: async (name) => (await readMany([name]))[0],
    write: (name, value) => writeMany([[name, value]]),
  };
}

export async function wipeUserStorage(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ALL_USERS));
  if (keys.length > 0) await storage.multiRemove(keys);
}
