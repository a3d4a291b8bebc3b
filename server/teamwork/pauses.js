import { randomUUID } from 'node:crypto';
import { endPause, pauseUntil } from '../../rules/detection/interventions.js';
import { toPauseRecord } from '../../rules/machines/machineRecords.js';
import { pauseFault, resumeEnds } from '../../rules/teamwork/teamwork.js';
import { markStale } from '../detection/staleFigures.js';
import { invalidInput } from '../errors.js';
import { actOn, addSigned, tellColleagues } from './actions.js';

/** The machine, or all that the user has at its store. */
async function chosenIds({ db }, { userId, machineId }, wholeStore) {
  if (!wholeStore) return [machineId];
  const rows = await db
    .selectFrom('machines as chosen')
    .innerJoin('machines', (join) =>
      join
        .onRef('machines.accountId', '=', 'chosen.accountId')
        .onRef('machines.storeNumber', '=', 'chosen.storeNumber'),
    )
    .innerJoin('machineAccess', 'machineId', 'machines.id')
    .select('machineId')
    .where('chosen.id', '=', machineId)
    .where('userId', '=', userId)
    .execute();
  return rows.map((row) => row.machineId);
}

const lasting = (query, { now }, machineIds) =>
  query.where('machineId', 'in', machineIds).where('endedAt', '>', now);

async function endLasting(tx, machineIds) {
  await lasting(tx.db.updateTable('pauses').set({ endedAt: tx.now }), tx, machineIds).execute();
  await markStale(
    tx,
    machineIds.map((machineId) => ({ machineId, at: tx.now })),
  );
}

/** Replaces any pause that the machines have. Sending the same one again changes nothing. */
export const pauseMachine = (database, target, { until, reason, wholeStore }) =>
  actOn(database, target, async (tx, signature) => {
    const fault = pauseFault({ until, reason }, tx.now);
    if (fault) throw invalidInput(fault);
    const pause = { startedAt: tx.now, endedAt: until, reason: reason.trim(), ...signature };
    const chosen = await chosenIds(tx, target, wholeStore);
    const same = await lasting(tx.db.selectFrom('pauses').select('machineId'), tx, chosen)
      .where((eb) => eb.and({ endedAt: until, reason: pause.reason, userId: pause.userId }))
      .execute();
    const machineIds = chosen.filter((id) => !same.some(({ machineId }) => machineId === id));
    if (machineIds.length > 0) {
      await endLasting(tx, machineIds);
      for (const machineId of machineIds) {
        await addSigned(tx, 'pauses', 'startedAt', { machineId, id: randomUUID(), ...pause });
      }
      await tellColleagues(tx, machineIds, pauseUntil(until));
    }
    return { pause: toPauseRecord(pause) };
  });

export const resumeMachine = (database, target, { wholeStore, seenAt }) =>
  actOn(database, target, async (tx) => {
    const chosen = await chosenIds(tx, target, wholeStore);
    const pauses = await lasting(tx.db.selectFrom('pauses').selectAll(), tx, chosen).execute();
    const ends = (pause) => resumeEnds(pause, target.userId, seenAt);
    const machineIds = pauses.filter(ends).map(({ machineId }) => machineId);
    if (machineIds.length > 0) await endLasting(tx, machineIds);
    await tellColleagues(tx, machineIds, endPause);
    const kept = pauses.find((pause) => pause.machineId === target.machineId && !ends(pause));
    return { pause: kept ? toPauseRecord(kept) : null };
  });
