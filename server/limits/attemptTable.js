import { randomUUID } from 'node:crypto';
import { SECOND } from '../../rules/time/units.js';
import { rateLimited } from '../errors.js';
import { prepared, preparedUpsert } from '../storage/prepared.js';

// A counter is `{key, most, windowMs}`: at most so many attempts in any rolling window.

const selectLive = prepared((db, param) =>
  db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('counter', '=', param('key'))
    .where('expiresAt', '>', param('now'))
    .orderBy('expiresAt', 'desc'),
);

const upsert = preparedUpsert('attempts', { key: ['counter', 'id'], changing: ['expiresAt'] });

async function requireRoom(source, counters, now) {
  let freeAt = now;
  for (const { key, most } of counters) {
    const live = await selectLive(source, { key, now });
    freeAt = Math.max(freeAt, live[most - 1]?.expiresAt ?? now);
  }
  if (freeAt > now) throw rateLimited(Math.ceil((freeAt - now) / SECOND));
}

/** Counts one attempt against every counter and returns its ID, or refuses and counts nothing. */
export async function countAttempt(database, counters) {
  // Asked first without the write lock, so that a flood of refusals writes nothing.
  await requireRoom(database, counters, database.clock.now());
  return database.write(async (tx) => {
    await requireRoom(tx, counters, tx.now);
    const id = randomUUID();
    const toRow = ({ key, windowMs }) => ({ counter: key, id, expiresAt: tx.now + windowMs });
    await upsert(tx, counters.map(toRow));
    return id;
  });
}

export function forgetAttempt({ db }, counters, id) {
  const keys = counters.map(({ key }) => key);
  return db.deleteFrom('attempts').where('counter', 'in', keys).where('id', '=', id).execute();
}

/** A mark is a fact that lapses, such as "this user has signed in from this address". */
export const setMark = (tx, key, lastsMs) =>
  upsert(tx, [{ counter: key, id: 'mark', expiresAt: tx.now + lastsMs }]);

export const hasMark = async (database, key) =>
  (await selectLive(database, { key, now: database.clock.now() })).length > 0;
