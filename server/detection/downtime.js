import { SECOND } from '../../rules/time/units.js';
import { isCopy, newEpoch } from '../storage/cursor.js';

/** How often a server notes that the service is up, and so how exactly a crash is dated. */
export const ALIVE_EVERY = 5 * SECOND;
/** A server that could not write for this long was down, although its process lived. */
export const LAPSE = 20 * SECOND;

export const noteAlive = (tx) => tx.db.updateTable('service').set({ aliveAt: tx.now }).execute();

/** Records that service is back, which gives machines that were online 10 minutes to report. */
export async function noteResumed(tx) {
  const { aliveAt } = tx.service;
  if (aliveAt !== null && aliveAt < tx.now) {
    await tx.db
      .insertInto('downtimes')
      .values({ startedAt: aliveAt, endedAt: tx.now })
      .onConflict((conflict) => conflict.column('startedAt').doUpdateSet({ endedAt: tx.now }))
      .execute();
  }
  const resumed = { aliveAt: tx.now, resumedAt: tx.now };
  await tx.db.updateTable('service').set(resumed).execute();
  Object.assign(tx.service, resumed);
}

/**
 * A server's first write. PostgreSQL can go on counting a server whose host lost power, so other
 * servers are taken to have kept the service up only if one of them has shown life lately.
 */
export async function noteStarted(tx, { alone }) {
  if (isCopy(tx.service)) await tx.db.updateTable('service').set({ epoch: newEpoch() }).execute();
  await (alone || tx.now - tx.service.aliveAt > LAPSE ? noteResumed : noteAlive)(tx);
}
