import { FAULT_TYPES } from '../../rules/compliance/tallies.js';
import { OVERDUE_AFTER } from '../../rules/machines/cleaning.js';
import { preparedForRows } from '../storage/prepared.js';

// What the rest of the server tells the figures. It is kept this small because reports pay for it.

const shortenTrust = preparedForRows(['machineId', 'goodUntil'], (db, rows) =>
  db
    .insertInto('tallyStates')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .column('machineId')
        .doUpdateSet((eb) => ({ goodUntil: eb.ref('excluded.goodUntil') }))
        .whereRef('excluded.goodUntil', '<', 'tallyStates.goodUntil'),
    ),
);

/**
 * Notes that machines' figures changed from some time on. Each event is a problem, or has a
 * `machineId` and an `at`. Until the stored figures follow, readers work from the events.
 */
export function markStale(tx, events) {
  const earliest = new Map();
  for (const { machineId, type, at, startedAt: since = at } of events) {
    if (type !== undefined && !FAULT_TYPES.includes(type)) continue;
    // An event settles whether the cleaning that was due before it lapsed.
    const goodUntil = Math.min(since, tx.now) - OVERDUE_AFTER;
    if (!(earliest.get(machineId)?.goodUntil <= goodUntil)) {
      earliest.set(machineId, { machineId, goodUntil });
    }
  }
  return shortenTrust(tx, [...earliest.values()]);
}
