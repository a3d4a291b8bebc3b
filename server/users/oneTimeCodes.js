import { MINUTE } from '../../rules/time/units.js';
import { invalidCredentials } from '../errors.js';
import { hashAccessCode as hashCode, newOneTimeCode } from './secrets.js';
import { openSession } from './sessions.js';
import { findUser } from './users.js';

export const CODE_LIFETIME = 10 * MINUTE;
const TRIES = 5;
const MAY_RESET_FOR = 30 * MINUTE;

async function addCode(tx, userId) {
  const [code, { version }] = [newOneTimeCode(), tx];
  const limits = { expiresAt: tx.now + CODE_LIFETIME, triesLeft: TRIES };
  const row = { userId, version, codeHash: hashCode(userId, code), ...limits };
  await tx.db.insertInto('oneTimeCodes').values(row).execute();
  return { code, version };
}

const deleteCodes = ({ db }, userId) => db.deleteFrom('oneTimeCodes').where('userId', '=', userId);

/** Returns a new code, which replaces any earlier one of the user. */
export const issueCode = (database, userId) =>
  database.write(async (tx) => {
    await deleteCodes(tx, userId).execute();
    return (await addCode(tx, userId)).code;
  });

/** Hands a new code to `send`. It works at once, but replaces earlier ones only if it was sent. */
export async function sendCode(database, userId, send) {
  const { code, version } = await database.write((tx) => addCode(tx, userId));
  const voidCodes = (relation) =>
    database.write((tx) => deleteCodes(tx, userId).where('version', relation, version).execute());
  try {
    await send(code);
  } catch (error) {
    await voidCodes('=');
    throw error;
  }
  await voidCodes('<');
}

async function tryCode(tx, { email, code, device }) {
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
    .execute();
  const given = hashCode(userId, code);
  if (!tried.some(({ codeHash }) => codeHash === given)) return null;
  await deleteCodes(tx, userId).execute();
  return openSession(tx, user, { ...device, mayResetUntil: tx.now + MAY_RESET_FOR });
}

export async function signInWithCode(database, proof) {
  // The refusal comes after the commit: thrown inside, it would roll back the try that was used.
  const session = await database.write((tx) => tryCode(tx, proof));
  if (!session) throw invalidCredentials();
  return session;
}
