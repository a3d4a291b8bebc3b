import { endGrants, saveGrants } from '../access/grants.js';
import { findUser, insertUser } from '../users/users.js';

/** Each person is `{email, role, name, gains, losses}`, with a `passwordHash` if they are new. */
export async function savePeople(tx, people) {
  for (const { email, role, name, passwordHash, gains, losses } of people) {
    const known = await findUser(tx, email);
    // Someone who was removed while the import ran stays removed.
    if (!known && !passwordHash) continue;
    const { id } = known ?? (await insertUser(tx, { email, role, name, passwordHash }));
    if (known) await tx.db.updateTable('users').set({ role, name }).where('id', '=', id).execute();
    await saveGrants(tx, id, gains);
    await endGrants(tx, id, losses);
  }
}
