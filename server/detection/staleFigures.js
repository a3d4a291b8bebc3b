import { sql } from 'kysely';
import { preparedForList, preparedForRows } from '../storage/prepared.js';

// What the rest of the server tells the figures. It is kept this small because reports pay for it.

const BEFORE_ANY_REPORT = Date.parse('0000-01-01T00:00:00Z');

const upsertStale = preparedForRows(['machineId', 'since'], (db, rows) =>
  db
    .insertInto('staleTallies')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('machineId')
        .doUpdateSet((eb) => ({ since: eb.ref('excluded.since') }))
        .whereRef('excluded.since', '<', 'staleTallies.since'),
    ),
);

/** Notes that these cleanings or spells changed. Until the tallies follow, readers go by events. */
export function markStale(tx, events) {
  const earliest = new Map();
  for (const { machineId, at, startedAt: since = at } of events) {
    if (!(earliest.get(machineId)?.since <= since)) earliest.set(machineId, { machineId, since });
  }
  return upsertStale(tx, [...earliest.values()]);
}

const markAllStale = (tx, machineIds) =>
  markStale(
    tx,
    machineIds.map((machineId) => ({ machineId, at: BEFORE_ANY_REPORT })),
  );

const endSchedules = (firstHeartbeat) =>
  preparedForList((db, ids, param) =>
    db
      .insertInto('pastSchedules')
      .columns(['machineId', 'version', 'endedAt', 'intervalHours', 'firstHeartbeat'])
      .expression(
        db
          .selectFrom('machines')
          .innerJoin('machineStates', 'machineId', 'id')
          .select((eb) => [
            'id',
            eb.cast(eb.val(param('version')), 'bigint').as('version'),
            eb.cast(eb.val(param('now')), 'bigint').as('endedAt'),
            'cleaningIntervalHours',
            firstHeartbeat.as('first'),
          ])
          .where('id', 'in', ids)
          .where('firstHeartbeat', 'is not', null),
      ),
  );
const endIntervals = endSchedules(sql`cast(null as bigint)`);
const endService = endSchedules(sql.ref('firstHeartbeat'));

/** Call before `machines` replace those that are `known`, a Map by ID. */
export async function beforeUpdating(tx, machines, known) {
  const withNew = (field) =>
    machines.filter((machine) => machine[field] !== known.get(machine.id)[field]).map((m) => m.id);
  await endIntervals(tx, withNew('cleaningIntervalHours'), { version: tx.version, now: tx.now });
  await markAllStale(tx, withNew('timezone'));
}

/** Call while the machine still has its state. Should it come back, it is tallied afresh. */
export async function beforeRemoving(tx, machineId) {
  await endService(tx, [machineId], { version: tx.version, now: tx.now });
  await tx.db.deleteFrom('tallyBlocks').where('machineId', '=', machineId).execute();
  await markAllStale(tx, [machineId]);
}
