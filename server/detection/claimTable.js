import { sql } from 'kysely';
import { CLAIM_LASTS } from '../../rules/teamwork/teamwork.js';
import { IS_OPEN } from '../storage/conditions.js';
import { preparedForList } from '../storage/prepared.js';

const EXPIRES_AT = sql`"startedAt" + ${sql.lit(CLAIM_LASTS)}`;

const updateOpen = preparedForList((db, machineIds, param) => {
  const unlessExpired = (value, ifExpired) =>
    sql`case when ${EXPIRES_AT} > ${param('now')} then ${value} else ${ifExpired} end`;
  return db
    .updateTable('claims')
    .set({
      endedAt: unlessExpired(param('now'), EXPIRES_AT),
      endedBy: unlessExpired(param('endedBy'), sql.lit('expired')),
    })
    .where('machineId', 'in', machineIds)
    .where(IS_OPEN)
    .where('userId', '=', sql`coalesce(${param('userId')}, "userId")`)
    .returning('machineId');
});

/**
 * Ends the machines' open claims, or only those of `userId`, and resolves with the machines that had
 * one. A claim whose time was up has expired then, whatever ends it now.
 */
export async function endClaims(tx, machineIds, { endedBy, userId = null }) {
  const rows = await updateOpen(tx, machineIds, { now: tx.now, endedBy, userId });
  return rows.map(({ machineId }) => machineId);
}
