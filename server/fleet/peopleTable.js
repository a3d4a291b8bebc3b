import { groupBy } from '../groupBy.js';
import { findUser, insertUser } from '../users/users.js';

// Someone who is removed while an import runs stays removed.

/** Each is `{email, role, name}`, with a `passwordHash` if they are new. */
export async function saveUsers(tx, users) {
  for (const { email, role, name, passwordHash } of users) {
    const query = tx.db.updateTable('users').set({ role, name }).where('email', '=', email);
    const isKnown = (await query.executeTakeFirst()).numUpdatedRows > 0n;
    if (!isKnown && passwordHash) await insertUser(tx, { email, role, name, passwordHash });
  }
}

/** Calls `change(tx, userId, scopes)` for each user among `grants`, which are `{email, scope}`. */
export async function changeGrants(tx, grants, change) {
  for (const [email, own] of groupBy(grants, (grant) => grant.email)) {
    const user = await findUser(tx, email);
    const scopes = own.map(({ scope }) => scope);
    if (user) await change(tx, user.id, scopes);
  }
}
