import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { lookAgain } from '../../rules/detection/interventions.js';
import { toClaimRecord } from '../../rules/machines/machineRecords.js';
import { CLAIM_LASTS, claimFault } from '../../rules/teamwork/teamwork.js';
import { endClaims } from '../detection/claimTable.js';
import { alreadyClaimed } from '../errors.js';
import { IS_OPEN } from '../storage/conditions.js';
import { prepared } from '../storage/prepared.js';
import { actOn, addSigned, tellColleagues } from './actions.js';

const EXPIRIES_A_COMMIT = 200;

const selectExpired = prepared((db, param) =>
  db
    .selectFrom('claims')
    .select('machineId')
    .where(IS_OPEN)
    .where('startedAt', '<=', param('startedBy'))
    .limit(sql.lit(EXPIRIES_A_COMMIT)),
);

const lastingClaim = ({ db, now }, machineId) =>
  db
    .selectFrom('claims')
    .selectAll()
    .where('machineId', '=', machineId)
    .where(IS_OPEN)
    .where('startedAt', '>', now - CLAIM_LASTS)
    .executeTakeFirst();

const reply = (claim) => ({ claim: claim ? toClaimRecord(claim) : null });

/** Takes the machine over if a colleague has it. Claiming it again changes nothing. */
export const claimMachine = (database, target, seen) =>
  actOn(database, target, async (tx, signature) => {
    const { machineId, userId } = target;
    const held = await lastingClaim(tx, machineId);
    if (held?.userId === userId) return reply(held);
    const fault = claimFault(held, seen);
    if (fault) throw alreadyClaimed(fault);
    await endClaims(tx, [machineId], { endedBy: 'taken_over' });
    const claim = { machineId, id: randomUUID(), startedAt: tx.now, ...signature };
    await addSigned(tx, 'claims', 'startedAt', claim);
    await tellColleagues(tx, [machineId], lookAgain);
    return reply(claim);
  });

/** A colleague's claim stays, since a release may arrive long after they took the machine over. */
export const releaseMachine = (database, target) =>
  actOn(database, target, async (tx) => {
    const { machineId, userId } = target;
    const ended = await endClaims(tx, [machineId], { endedBy: 'released', userId });
    await tellColleagues(tx, ended, lookAgain);
    return reply(await lastingClaim(tx, machineId));
  });

const expiredIds = async (source, now) =>
  (await selectExpired(source, { startedBy: now - CLAIM_LASTS })).map(({ machineId }) => machineId);

/** The job that ends claims once their time is up. */
export async function expireClaims(database) {
  while ((await expiredIds(database, database.clock.now())).length > 0) {
    await database.write(async (tx) => {
      const ended = await endClaims(tx, await expiredIds(tx, tx.now), { endedBy: 'expired' });
      await tellColleagues(tx, ended, lookAgain);
    });
  }
}
