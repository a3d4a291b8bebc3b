import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { lookAgain } from '../../rules/detection/interventions.js';
import { toClaimRecord } from '../../rules/machines/machineRecords.js';
import { CLAIM_LASTS, claimFault } from '../../rules/teamwork/teamwork.js';
import { alreadyClaimed } from '../errors.js';
import { prepared } from '../storage/prepared.js';
import { actOn, addSigned, tellColleagues } from './actions.js';

const EXPIRIES_A_COMMIT = 200;
const IS_OPEN = sql`"endedAt" is null`;

const selectExpired = prepared((db, param) =>
  db
    .selectFrom('claims')
    .select('machineId')
    .where(IS_OPEN)
    .where('startedAt', '<=', param('startedBy'))
    .limit(sql.lit(EXPIRIES_A_COMMIT)),
);

const endClaims = ({ db }, machineIds, ending) =>
  db.updateTable('claims').set(ending).where('machineId', 'in', machineIds).where(IS_OPEN);

const expire = (tx, machineIds) =>
  endClaims(tx, machineIds, { endedAt: sql`"startedAt" + ${CLAIM_LASTS}`, endedBy: 'expired' })
    .where('startedAt', '<=', tx.now - CLAIM_LASTS)
    .execute();

async function openClaim(tx, machineId) {
  await expire(tx, [machineId]);
  const claims = tx.db.selectFrom('claims').selectAll().where('machineId', '=', machineId);
  return claims.where(IS_OPEN).executeTakeFirst();
}

const reply = (claim) => ({ claim: claim ? toClaimRecord(claim) : null });

/** Takes the machine over if a colleague has it. Claiming it again changes nothing. */
export const claimMachine = (database, target, seen) =>
  actOn(database, target, async (tx, signature) => {
    const { machineId, userId } = target;
    const held = await openClaim(tx, machineId);
    if (held?.userId === userId) return reply(held);
    const fault = claimFault(held, seen);
    if (fault) throw alreadyClaimed(fault);
    await endClaims(tx, [machineId], { endedAt: tx.now, endedBy: 'taken_over' }).execute();
    const claim = { machineId, id: randomUUID(), startedAt: tx.now, ...signature };
    await addSigned(tx, 'claims', 'startedAt', claim);
    await tellColleagues(tx, [machineId], lookAgain);
    return reply(claim);
  });

/** A colleague's claim stays, since a release may arrive long after they took the machine over. */
export const releaseMachine = (database, target) =>
  actOn(database, target, async (tx) => {
    const { machineId, userId } = target;
    const held = await openClaim(tx, machineId);
    if (held && held.userId !== userId) return reply(held);
    await endClaims(tx, [machineId], { endedAt: tx.now, endedBy: 'released' }).execute();
    await tellColleagues(tx, [machineId], lookAgain);
    return reply(null);
  });

/** The job that ends claims once their time is up. */
export async function expireClaims(database) {
  for (;;) {
    const rows = await selectExpired(database, { startedBy: database.clock.now() - CLAIM_LASTS });
    const machineIds = rows.map(({ machineId }) => machineId);
    if (machineIds.length === 0) return;
    await database.write(async (tx) => {
      await expire(tx, machineIds);
      await tellColleagues(tx, machineIds, lookAgain);
    });
    if (machineIds.length < EXPIRIES_A_COMMIT) return;
  }
}
