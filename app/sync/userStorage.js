const COPIES = 'vmm/user/';
// Apart from the copies, because unsent work outlives its session.
const OUTBOXES = 'vmm/outbox/';

/** The JSON values under one prefix of AsyncStorage. Nothing is written once `signal` aborts. */
function openFolder(storage, prefix, signal) {
  const keyOf = (name) => prefix + name;

  /** All or nothing: a damaged row makes every one of them count as absent. */
  async function readMany(names) {
    try {
      const rows = await storage.multiGet(names.map(keyOf));
      return rows.map(([, text]) => JSON.parse(text));
    } catch {
      return names.map(() => null);
    }
  }

  async function writeMany(entries) {
    if (signal?.aborted) return;
    await storage.multiSet(entries.map(([name, value]) => [keyOf(name), JSON.stringify(value)]));
  }

  async function list() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    return keys.map((key) => key.slice(prefix.length));
  }

  async function remove(names) {
    if (names.length > 0) await storage.multiRemove(names.map(keyOf));
  }

  return {
    list,
    readMany,
    writeMany,
    remove,
    read: async (name) => (await readMany([name]))[0],
    write: (name, value) => writeMany([[name, value]]),
    wipe: async () => remove(await list()),
  };
}

export const openUserStorage = (storage, userId, signal) =>
  openFolder(storage, `${COPIES}${userId}/`, signal);

export const openOutboxStorage = (storage, userId) => openFolder(storage, `${OUTBOXES}${userId}/`);

export const wipeUserStorage = (storage) => openFolder(storage, COPIES).wipe();
