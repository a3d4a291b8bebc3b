import { sql } from 'kysely';
import { retractTheFuture } from '../../rules/detection/interventions.js';
import { interveneIn } from './detect.js';
import { LAPSE, updateService } from './downtime.js';
import { forgetMachines } from './machineCache.js';
import { markStale } from './staleFigures.js';

// When the server's clock steps back, either it was fast or it is now slow. Only when a jump forward
// is on record is the first certain, and only then are lasting records dated again.

/** By table, the times that would hold up monitoring if they stayed in the future. */
const PASSING = {
  alerts: ['ringAt'],
  offers: ['offeredAt', 'shownAt'],
  problems: ['clearsAt'],
  relays: ['lastSeenAt'],
};

const LASTING = {
  alerts: ['createdAt', 'resolvedAt', 'toldAt'],
  claims: ['startedAt', 'endedAt'],
  cleanings: ['at', 'receivedAt', 'lastSentAt'],
  machineStates: ['firstHeartbeat', 'lastHeartbeat', 'onlineSince', 'lastCleanedAt', 'updatedAt'],
  problems: ['endedAt'],
};

/** These start when they are seen. The others start at a deadline, which the clock did not move. */
const SEEN_TO_START = ['offline', 'flavor_low', 'flavor_empty'];

const putBack = ({ db, now }, table, column, step) =>
  db
    .updateTable(table)
    .set({ [column]: sql`${sql.ref(column)} - ${step}` })
    .where(column, '>', now);

async function putAllBack(tx, columnsByTable, step) {
  for (const [table, columns] of Object.entries(columnsByTable)) {
    for (const column of columns) await putBack(tx, table, column, step).execute();
  }
}

/** The downtime that the clock's jump forward was taken for, if there is one. */
const findJump = ({ db, now }, step) =>
  db
    .selectFrom('downtimes')
    .selectAll()
    .where('endedAt', '>', now)
    .where('startedAt', '<=', now + LAPSE)
    .where(sql`"endedAt" - "startedAt"`, '>=', step - LAPSE)
    .executeTakeFirst();

/** A claim whose time only seemed to be up holds again, unless the machine was claimed since. */
async function restoreClaims({ db, now }) {
  const later = db
    .selectFrom('claims as later')
    .select('later.id')
    .whereRef('later.machineId', '=', sql.ref('claims.machineId'))
    .whereRef('later.startedAt', '>', sql.ref('claims.startedAt'));
  await db
    .updateTable('claims')
    .set({ endedAt: null, endedBy: null })
    .where('endedBy', '=', 'expired')
    .where('endedAt', '>', now)
    .where((eb) => eb.not(eb.exists(later)))
    .execute();
}

async function undoJump(tx, { startedAt, endedAt }, step) {
  const { db, now, version } = tx;
  await db.deleteFrom('downtimes').where('startedAt', '>=', startedAt).execute();
  const downtime = { startedAt, endedAt: endedAt - step };
  if (downtime.endedAt > startedAt) await db.insertInto('downtimes').values(downtime).execute();

  const changed = await db
    .updateTable('machineStates')
    .set({ version })
    .where('updatedAt', '>', now)
    .returning('machineId')
    .execute();
  await db
    .updateTable('machineStates')
    .set({ quirks: null })
    .where('quirks', 'is not', null)
    .execute();
  await putBack(tx, 'problems', 'startedAt', step).where('type', 'in', SEEN_TO_START).execute();
  await restoreClaims(tx);
  await putAllBack(tx, LASTING, step);
  await db
    .updateTable('problems')
    .set({ endedAt: sql.ref('startedAt'), endedBy: 'retracted' })
    .whereRef('endedAt', '<', 'startedAt')
    .execute();

  const machineIds = changed.map(({ machineId }) => machineId);
  await markStale(
    tx,
    machineIds.map((machineId) => ({ machineId, at: startedAt })),
  );
  await interveneIn(tx, machineIds, retractTheFuture);
}

/** Follows the server's clock, which has gone back by `step` since the service was last alive. */
export async function followStepBack(tx, step) {
  const { db, now, service } = tx;
  forgetMachines(tx);
  const jump = await findJump(tx, step);
  const steppedBackFrom = jump ? null : Math.max(service.aliveAt, service.steppedBackFrom);
  await updateService(tx, { aliveAt: now, graces: null, steppedBackFrom });
  await putAllBack(tx, PASSING, step);
  if (jump) await undoJump(tx, jump, step);
  await db
    .updateTable('machineStates')
    .set({ nextDeadline: now })
    .where('lastHeartbeat', 'is not', null)
    .execute();
}
