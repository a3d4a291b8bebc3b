import { toIso } from '../../rules/time/units.js';
import { invalidInput, notFound } from '../errors.js';
import { hashToken, newToken } from '../users/secrets.js';
import { readDirectory } from './directory.js';

const noSuchRelay = (name) => notFound(`There is no relay ${name}. "vmm relays list" shows them.`);

/** Returns the token of a relay for one account's machines, or without `account` for all. */
export async function addRelay(database, name, account) {
  if (!/^[^\p{C}]{1,100}$/u.test(name)) throw invalidInput('A relay name has 1 to 100 characters');
  const accountId = account === undefined ? null : (await readDirectory(database)).account(account);
  return database.write(async (tx) => {
    const token = newToken('relay');
    const added = await tx.db
      .insertInto('relays')
      .values({ name, tokenHash: hashToken(token), accountId, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('name')
      .executeTakeFirst();
    if (!added) throw invalidInput(`There is already a relay ${name}`);
    return token;
  });
}

export async function listRelays({ db }) {
  const columns = ['name', 'accountId', 'createdAt'];
  const relays = await db.selectFrom('relays').select(columns).orderBy('name').execute();
  return relays.map((relay) => ({ ...relay, createdAt: toIso(relay.createdAt) }));
}

export const rotateRelayToken = (database, name) =>
  database.write(async ({ db }) => {
    const token = newToken('relay');
    const query = db.updateTable('relays').set({ tokenHash: hashToken(token) });
    const { numUpdatedRows } = await query.where('name', '=', name).executeTakeFirst();
    if (numUpdatedRows === 0n) throw noSuchRelay(name);
    return token;
  });

export const removeRelay = (database, name) =>
  database.write(async ({ db }) => {
    const query = db.deleteFrom('relays').where('name', '=', name);
    if ((await query.executeTakeFirst()).numDeletedRows === 0n) throw noSuchRelay(name);
  });
