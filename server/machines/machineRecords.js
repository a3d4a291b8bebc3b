import { sql } from 'kysely';
import { toMachineRecord } from '../../rules/machines/machineRecords.js';
import { openProblemsOf } from '../detection/problemTable.js';
import { fromSlotColumn, SLOTS } from '../detection/slotColumn.js';
import { IS_OPEN } from '../storage/conditions.js';
import { preparedForList } from '../storage/prepared.js';

const NONE = Object.freeze([]);

// Few machines have a problem or a claim, and only those are looked up.
const hasOpen = (table) =>
  sql`(select 1 from ${sql.table(table)} as own
    where own."machineId" = access."machineId" and ${IS_OPEN} limit 1)`;

// SQLite keeps the order of cross joins, so each query starts from the table that narrows most.
export const selectMachinesOf = (db, userId) =>
  db
    .selectFrom('machineAccess as access')
    .crossJoin('machines')
    .crossJoin('machineStates as state')
    .where('access.userId', '=', userId)
    .whereRef('machines.id', '=', 'access.machineId')
    .whereRef('state.machineId', '=', 'access.machineId')
    .select(['id', 'storeNumber', 'accountId', 'accountName', 'siteName', 'territory', 'timezone'])
    .select(['openHours', 'cleaningIntervalHours', 'accountSince'])
    .select(['watched', 'muted', 'mutedUntil', SLOTS, 'inServiceSince'])
    .select(['firstHeartbeat', 'lastHeartbeat', 'onlineSince', 'lastCleanedAt', 'updatedAt'])
    .select([hasOpen('problems').as('hasProblems'), hasOpen('claims').as('isClaimed')])
    .select(
      sql`case when "onlineSince" is null then (select name from relays
        where name = state.relay and "silentSince" is not null) end`.as('silentRelay'),
    );

const selectClaims = preparedForList((db, ids) =>
  db.selectFrom('claims').selectAll().where('machineId', 'in', ids).where(IS_OPEN),
);

const selectPauses = preparedForList((db, ids, param) =>
  db
    .selectFrom('pauses')
    .selectAll()
    .where('machineId', 'in', ids)
    .where('endedAt', '>', param('now')),
);

const byMachine = (rows) => new Map(rows.map((row) => [row.machineId, row]));

/** The API's records for rows of `selectMachinesOf`. */
export async function toRecords(source, rows, now) {
  const idsWhere = (test) => rows.filter(test).map(({ id }) => id);
  const troubledIds = idsWhere((row) => row.hasProblems);
  const claimedIds = idsWhere((row) => row.isClaimed);
  const pausedIds = idsWhere((row) => row.inServiceSince > now);
  const problemsOf = await openProblemsOf(source, troubledIds);
  const claims = byMachine(await selectClaims(source, claimedIds));
  const pauses = byMachine(await selectPauses(source, pausedIds, { now }));
  return rows.map((row) =>
    toMachineRecord(row, row, row, {
      slots: fromSlotColumn(row.slots),
      problems: problemsOf.get(row.id) ?? NONE,
      claim: claims.get(row.id),
      pause: pauses.get(row.id),
      silentRelay: row.silentRelay,
    }),
  );
}
