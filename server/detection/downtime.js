import { withAbsence } from '../../rules/detection/graces.js';
import { SECOND } from '../../rules/time/units.js';

/** How often a server notes that the service is up, and so how exactly a crash is dated. */
export const ALIVE_EVERY = 5 * SECOND;
/** A server that could not write for this long was down, although its process lived. */
export const LAPSE = 20 * SECOND;

export const isAway = ({ now, service: { aliveAt } }) => aliveAt !== null && now - aliveAt > LAPSE;

export const gracesOf = ({ service }) => JSON.parse(service.graces ?? '[]');

export const gracesOnceResumed = (tx) => withAbsence(gracesOf(tx), tx.service.aliveAt, tx.now);

export async function updateService(tx, fields) {
  await tx.db.updateTable('service').set(fields).execute();
  Object.assign(tx.service, fields);
}

export const noteAlive = (tx) => updateService(tx, { aliveAt: tx.now });

/** Records that service is back, which gives machines time to report what it missed. */
export async function noteResumed(tx) {
  const { now, service } = tx;
  const { aliveAt, steppedBackFrom } = service;
  if (aliveAt === null || aliveAt > now) return noteAlive(tx);
  // A clock that was put back by mistake, and has now returned, skips time that was watched.
  const hasReturned = steppedBackFrom !== null && steppedBackFrom <= now + LAPSE;
  const startedAt = hasReturned ? Math.max(aliveAt, steppedBackFrom) : aliveAt;
  if (startedAt < now) {
    await tx.db
      .insertInto('downtimes')
      .values({ startedAt, endedAt: now })
      .onConflict((conflict) => conflict.column('startedAt').doUpdateSet({ endedAt: now }))
      .execute();
  }
  const graces = JSON.stringify(gracesOnceResumed(tx));
  await updateService(tx, { aliveAt: now, graces, steppedBackFrom: null });
}
