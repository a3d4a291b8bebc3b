import { sql } from 'kysely';
import {
  admitCleanings,
  cleaningKey,
  keysOf,
  redateCleanings,
} from '../../rules/reports/cleanings.js';
import { preparedForRows, preparedUpsert } from '../storage/prepared.js';
import { markStale } from './staleFigures.js';

const upsertCleanings = preparedUpsert('cleanings', {
  key: ['machineId', 'id'],
  fixed: ['statedAt', 'receivedAt', 'durationMin', 'result'],
  changing: ['at', 'timing', 'lastSentAt', 'repeats'],
});

// SQLite keeps the order of a cross join, and so looks each key up.
const selectByKeys = preparedForRows(['machineId', 'id'], (db, keys) => {
  const rows = keys.map(({ machineId, id }) => sql`(${machineId}, ${id})`);
  return db
    .selectFrom(sql`(values ${sql.join(rows)})`.as('sent'))
    .crossJoin('cleanings')
    .whereRef('machineId', '=', 'sent.column1')
    .whereRef('id', '=', 'sent.column2')
    .selectAll('cleanings');
});

/** Stores the readings' cleanings, and leaves in each reading only those not seen before. */
export async function keepNewCleanings(tx, readings, stateOf = () => ({ cleaningRoomAt: 0 })) {
  const withCleanings = readings.filter(({ cleanings }) => cleanings.length > 0);
  if (withCleanings.length === 0) return;
  const cleaningsOf = ({ cleanings }) => cleanings;
  const found = await selectByKeys(tx, withCleanings.flatMap(cleaningsOf).flatMap(keysOf));
  const stored = new Map(found.map((cleaning) => [cleaningKey(cleaning), cleaning]));
  const toWrite = withCleanings.flatMap((reading) =>
    admitCleanings(reading, stored, stateOf(reading.machineId)),
  );
  await upsertCleanings(tx, [...new Set(toWrite)]);
  await markStale(tx, withCleanings.flatMap(cleaningsOf));
}

const selectCounted = ({ db }, { id, accountSince }) =>
  db
    .selectFrom('cleanings')
    .select('at')
    .where('machineId', '=', id)
    .where('at', '>=', accountSince)
    .where('result', '=', 'complete')
    .where('withdrawnAt', 'is', null);

/** The time of the last cleaning that counts for the machine's present account, or null. */
export async function lastCleanedAt(tx, machine, before = Number.MAX_SAFE_INTEGER) {
  const earlier = selectCounted(tx, machine).where('at', '<', before);
  const last = await earlier.orderBy('at', 'desc').limit(1).executeTakeFirst();
  return last?.at ?? null;
}

/** Carries out a reading's `revision`, and adds to it what the monitor needs to know. */
export async function reviseCleanings(tx, machine, revision) {
  const ofMachine = (query) => query.where('machineId', '=', machine.id);
  const isCovered = (eb) =>
    eb('receivedAt', '>=', revision.since).or('lastSentAt', '>=', revision.since);
  const covered = ofMachine(tx.db.selectFrom('cleanings')).selectAll().where(isCovered);
  const { moved, doubles, changedFrom } = redateCleanings(await covered.execute(), revision);
  if (changedFrom === Infinity) return;
  await upsertCleanings(tx, moved);
  for (const { id } of doubles) {
    await ofMachine(tx.db.deleteFrom('cleanings')).where('id', '=', id).execute();
  }
  await markStale(tx, [{ machineId: machine.id, at: changedFrom }]);
  const from = (await lastCleanedAt(tx, machine, changedFrom)) ?? changedFrom;
  const counted = await selectCounted(tx, machine).where('at', '>=', from).orderBy('at').execute();
  Object.assign(revision, { changedFrom, cleanedAt: counted.map(({ at }) => at) });
}
