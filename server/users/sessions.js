import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '../../rules/time/units.js';
import { invalidCredentials, wrongPassword } from '../errors.js';
import { prepared, preparedForList } from '../storage/prepared.js';
import { hashToken, isTokenOf, newToken, verifyPassword } from './secrets.js';
import { findUser, setPassword, toUserRecord } from './users.js';

// Long, because an expired session silently ends a user's alerts.
export const SESSION_LIFETIME = 30 * DAY;
const SLIDE_EVERY = HOUR;

/**
 * Returns `{token, user}`. The sessions of one `installationId` are one device. Until
 * `mayResetUntil`, the session needs no old password to set one.
 */
export async function openSession(tx, user, { installationId, onPhone, mayResetUntil = 0 } = {}) {
  const [id, token] = [randomUUID(), newToken('session')];
  // Hashed, so that no client can name another user's device, or the mailbox, as its own.
  const deviceId = installationId ? hashToken(`${user.id} ${installationId}`) : id;
  const device = { deviceId, onPhone: onPhone ? 1 : 0 };
  const times = { createdAt: tx.now, lastUsedAt: tx.now, mayResetUntil };
  await tx.db
    .insertInto('sessions')
    .values({ id, tokenHash: hashToken(token), userId: user.id, ...device, ...times })
    .execute();
  return { token, user: toUserRecord(user) };
}

export async function signInWithPassword(database, { email, password, device }) {
  const user = await findUser(database, email);
  if (!(await verifyPassword(password, user?.passwordHash))) throw invalidCredentials();
  return database.write(async (tx) => {
    // The password may have been replaced while it was being checked.
    if ((await findUser(tx, email))?.passwordHash !== user.passwordHash) throw invalidCredentials();
    return openSession(tx, user, device);
  });
}

const selectSession = prepared((db, param) =>
  db
    .selectFrom('sessions')
    .select(['id', 'userId', 'deviceId', 'lastUsedAt', 'mayResetUntil'])
    .where('tokenHash', '=', param('tokenHash'))
    .where('lastUsedAt', '>', param('usedSince')),
);

export async function findSession(database, token, onSlideFailure) {
  if (!isTokenOf('session', token)) return undefined;
  const now = database.clock.now();
  const usedSince = now - SESSION_LIFETIME;
  const [session] = await selectSession(database, { tokenHash: hashToken(token), usedSince });
  if (session && now - session.lastUsedAt >= SLIDE_EVERY) {
    // Not awaited: a database that cannot be written must not turn away those who only read.
    const slide = ({ db }) =>
      db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', session.id).execute();
    database.write(slide).catch(onSlideFailure);
  }
  return session;
}

const selectLiveSessions = preparedForList((db, ids, param) =>
  db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', ids)
    .where('lastUsedAt', '>', param('usedSince')),
);

export async function liveSessionIds(database, ids) {
  const usedSince = database.clock.now() - SESSION_LIFETIME;
  return new Set((await selectLiveSessions(database, ids, { usedSince })).map(({ id }) => id));
}

export const closeSession = (database, { id }) =>
  database.write(({ db }) => db.deleteFrom('sessions').where('id', '=', id).execute());

export const userOf = ({ db }, { userId }) =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();

export const mayResetPassword = (database, session) => database.clock.now() < session.mayResetUntil;

export async function changePassword(database, session, { password, currentPassword = '' }) {
  if (!mayResetPassword(database, session)) {
    const { passwordHash } = await userOf(database, session);
    if (!(await verifyPassword(currentPassword, passwordHash))) throw wrongPassword();
  }
  await setPassword(database, session.userId, password, session.id);
}
