import { randomUUID } from 'node:crypto';
import { normalizeEmail, PASSWORD_LENGTH } from '../../rules/access/credentials.js';
import { DEFAULT_PREFERENCES } from '../../rules/alerts/preferences.js';
import { toIso } from '../../rules/time/units.js';
import { invalidInput, notFound } from '../errors.js';
import { hashPassword } from './secrets.js';

const EMAIL = /^[^\s@,;<>"()\p{C}]+@[^\s@,;<>"()\p{C}]+$/u;
export const LONGEST_EMAIL = 254;

export const isEmailAddress = (text) => text.length <= LONGEST_EMAIL && EMAIL.test(text);

export const toUserRecord = ({ id, email, name = null, role, createdAt }) => ({
  id,
  email,
  name,
  role,
  createdAt: toIso(createdAt),
});

export const findUser = ({ db }, email) =>
  db.selectFrom('users').selectAll().where('email', '=', normalizeEmail(email)).executeTakeFirst();

export async function requireUser(source, email) {
  const user = await findUser(source, email);
  if (!user) throw notFound(`There is no user ${email}. "vmm users list" shows them all.`);
  return user;
}

function hashNewPassword(password) {
  const { min, max } = PASSWORD_LENGTH;
  if (password.length < min || password.length > max) {
    throw invalidInput(`A password must have ${min} to ${max} characters`);
  }
  return hashPassword(password);
}

export async function insertUser({ db, now }, { email, role, name = null, passwordHash }) {
  const user = { id: randomUUID(), email, name, role, createdAt: now };
  const preferences = JSON.stringify(DEFAULT_PREFERENCES);
  await db
    .insertInto('users')
    .values({ ...user, passwordHash, preferences })
    .execute();
  return user;
}

export async function addUser(database, { email: typed, role, name, password }) {
  const email = normalizeEmail(typed);
  if (!isEmailAddress(email)) throw invalidInput(`"${typed}" is not an e-mail address`);
  const passwordHash = await hashNewPassword(password);
  return database.write(async (tx) => {
    if (await findUser(tx, email)) throw invalidInput(`There is already a user ${email}`);
    return toUserRecord(await insertUser(tx, { email, role, name, passwordHash }));
  });
}

/** Ends every session of the user but `keepSessionId`, since the old password may be known. */
export async function setPassword(database, userId, password, keepSessionId = '') {
  const passwordHash = await hashNewPassword(password);
  await database.write(async ({ db, announce }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute();
    await db
      .updateTable('sessions')
      .set({ mayResetUntil: 0 })
      .where('userId', '=', userId)
      .execute();
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', keepSessionId)
      .execute();
    announce();
  });
}

export const listUsers = async ({ db }) =>
  (await db.selectFrom('users').selectAll().orderBy('email').execute()).map(toUserRecord);

export const removeUser = (database, email) =>
  database.write(async (tx) => {
    const { id } = await requireUser(tx, email);
    await tx.db.deleteFrom('users').where('id', '=', id).execute();
  });
