import { sql } from 'kysely';
import { THROTTLE_WINDOW } from '../../rules/delivery/ledger.js';
import { pagesOf } from '../storage/batches.js';
import { IS_OPEN } from '../storage/conditions.js';
import { prepared, preparedForList } from '../storage/prepared.js';
import { selectPlacedAlerts, toAlerts } from './alertTable.js';

const PAGE_SIZE = 256;

// Partial indexes match only literal conditions, hence the plain SQL. This needs only the index.
const unansweredIds = (db, param) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where('userId', '=', param('userId'))
    .where(sql`stage is not null`)
    .where('id', '>', param('afterId'))
    // These two only spare a channel the reading of what the rules would leave out.
    .where('stage', 'in', ['waiting', param('otherStage')])
    .where('severity', 'in', ['critical', param('otherSeverity')])
    .where(
      sql`not exists (select 1 from answers
        where answers."alertId" = alerts.id and "deviceId" = ${param('deviceId')})`,
    )
    .orderBy('id')
    .limit(sql.lit(PAGE_SIZE));

const selectSituated = preparedForList((db, ids) =>
  selectPlacedAlerts(db)
    .crossJoin('machineStates')
    .crossJoin('machineAccess')
    .whereRef('machineStates.machineId', '=', 'alerts.machineId')
    .whereRef('machineAccess.machineId', '=', 'alerts.machineId')
    .whereRef('machineAccess.userId', '=', 'alerts.userId')
    .select(['territory', 'openHours', 'score', 'watched', 'muted', 'mutedUntil', 'addedAt'])
    .select(
      sql`(select name from relays where name = relay and "silentSince" is not null)`.as(
        'relaySilentNow',
      ),
    )
    .where('alerts.id', 'in', ids),
);

const valuesOf = ({ userId, deviceId, onlyUntold, onlyCritical }, last) => ({
  userId,
  deviceId,
  otherStage: onlyUntold ? 'waiting' : 'told',
  otherSeverity: onlyCritical ? 'critical' : 'warning',
  afterId: last?.id ?? 0,
});

const selectUnanswered = prepared(unansweredIds);
const selectAnyUnanswered = prepared((db, param) => unansweredIds(db, param).limit(sql.lit(1)));

// As `waitKey` in backlog.js.
const WAIT_KEY = sql`stage || ' ' || type || ' ' || coalesce(reason, '')`;

const selectUnansweredBut = ({ db }, values, waits) =>
  unansweredIds(db, (name) => values[name])
    .where(WAIT_KEY, 'not in', [...waits.keys()])
    .execute();

const selectClaims = preparedForList((db, machineIds) =>
  db
    .selectFrom('claims')
    .select(['machineId', 'userId', 'startedAt'])
    .where('machineId', 'in', machineIds)
    .where(IS_OPEN),
);

const selectThrottled = prepared((db, param) =>
  db
    .selectFrom('alerts')
    .select('ringAt')
    .where('userId', '=', param('userId'))
    .where(sql`reason = 'throttled'`)
    .where('ringAt', '>=', param('since'))
    .limit(sql.lit(1)),
);

const selectSweep = prepared((db, param) =>
  db
    .selectFrom('accessSweeps')
    .select('userId')
    .where('userId', '=', param('userId'))
    .limit(sql.lit(1)),
);

async function withSituations(source, ids) {
  // An alert may have lost its stage since its ID was read.
  const rows = (await selectSituated(source, ids)).filter(({ stage }) => stage !== null);
  const alerts = await toAlerts(source, rows);
  const claims = await selectClaims(source, [...new Set(rows.map((row) => row.machineId))]);
  const claimOf = new Map(claims.map((claim) => [claim.machineId, claim]));
  return alerts.map((alert) => {
    const { machineId: id, storeNumber, accountName, siteName, timezone } = alert;
    const { territory, openHours, score, watched, muted, mutedUntil, addedAt } = alert;
    const situation = {
      machine: { id, storeNumber, accountName, siteName, timezone, territory, openHours },
      access: { watched, muted, mutedUntil, addedAt },
      claim: claimOf.get(id),
      score,
      silentRelay: alert.relaySilentNow,
    };
    return { alert, situation };
  });
}

/**
 * What `planDeliveries` decides on: `{pending, leftOut}`. It is read in pages, outside any
 * transaction. After the first page, it leaves out the alerts under `waits` (see backlog.js).
 */
export async function loadPending(database, device, waits) {
  let leftOut = new Map();
  function readPage(last) {
    if (last) leftOut = waits;
    return leftOut.size > 0
      ? selectUnansweredBut(database, valuesOf(device, last), waits)
      : selectUnanswered(database, valuesOf(device, last));
  }
  const pending = [];
  for await (const rows of pagesOf(readPage, PAGE_SIZE)) {
    pending.push(
      ...(await withSituations(
        database,
        rows.map(({ id }) => id),
      )),
    );
  }
  return { pending, leftOut };
}

export const hasThrottledLately = async (source, userId, now) =>
  (await selectThrottled(source, { userId, since: now - THROTTLE_WINDOW })).length > 0;

export const hasGrantUnderWay = async (source, userId) =>
  (await selectSweep(source, { userId })).length > 0;

export const hasPending = async (source, device) =>
  (await selectAnyUnanswered(source, valuesOf(device))).length > 0;
