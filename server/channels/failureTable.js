import { toIso } from '../../rules/time/units.js';
import { preparedUpsert } from '../storage/prepared.js';

// For each user and channel, why the last message did not go out. The next one that does ends it.

const upsertFailure = preparedUpsert('channelFailures', {
  key: ['userId', 'channel'],
  changing: ['at', 'message'],
});

const failureOf = (userId, channel) => (eb) => eb.and({ userId, channel });

/** `{at, message}`, or null. */
export async function readFailure({ db }, userId, channel) {
  const query = db.selectFrom('channelFailures').selectAll().where(failureOf(userId, channel));
  const row = await query.executeTakeFirst();
  return row ? { at: toIso(row.at), message: row.message } : null;
}

export const noteFailure = (database, userId, channel, { message }) =>
  database.write((tx) => upsertFailure(tx, [{ userId, channel, at: tx.now, message }]));

export async function noteSuccess(database, userId, channel) {
  if (!(await readFailure(database, userId, channel))) return;
  await database.write(({ db }) =>
    db.deleteFrom('channelFailures').where(failureOf(userId, channel)).execute(),
  );
}
