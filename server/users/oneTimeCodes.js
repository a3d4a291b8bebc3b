import { MINUTE } from '../../rules/time/units.js';
import { invalidCredentials } from '../errors.js';
import { preparedUpsert } from '../storage/prepared.js';
import { hashAccessCode as hashCode, newOneTimeCode } from './secrets.js';
import { openSession } from './sessions.js';
import { findUser } from './users.js';

export const CODE_LIFETIME = 10 * MINUTE;
const TRIES = 5;
const MAY_RESET_FOR = 30 * MINUTE;

const upsertCode = preparedUpsert('oneTimeCodes', {
  key: ['userId'],
  changing: ['codeHash', 'expiresAt', 'triesLeft'],
});

/** Returns a new code, which replaces any earlier one of the user. */
export const issueCode = (database, userId) =>
  database.write(async (tx) => {
    const code = newOneTimeCode();
    const limits = { expiresAt: tx.now + CODE_LIFETIME, triesLeft: TRIES };
    await upsertCode(tx, [{ userId, codeHash: hashCode(userId, code), ...limits }]);
    return code;
  });

async function tryCode(tx, { email, code, installationId }) {
  const user = await findUser(tx, email);
  // An unknown address goes through the same steps, so that timing does not give it away.
  const userId = user?.id ?? '';
  const tried = await tx.db
    .updateTable('oneTimeCodes')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('userId', '=', userId)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', tx.now)
    .returning('codeHash')
    .executeTakeFirst();
  if (tried?.codeHash !== hashCode(userId, code)) return null;
  await tx.db.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute();
  return openSession(tx, user, { installationId, mayResetUntil: tx.now + MAY_RESET_FOR });
}

export async function signInWithCode(database, proof) {
  // The refusal comes after the commit: thrown inside, it would roll back the try that was used.
  const session = await database.write((tx) => tryCode(tx, proof));
  if (!session) throw invalidCredentials();
  return session;
}
