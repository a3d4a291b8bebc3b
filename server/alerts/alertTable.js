import { pastPlaceOf, toAlertRecord } from '../../rules/alerts/alertRecord.js';
import { isHeldBack, markAlert } from '../../rules/alerts/alerts.js';
import { groupBy } from '../groupBy.js';
import { preparedForList, preparedUpsert } from '../storage/prepared.js';

const upsertAlerts = preparedUpsert('alerts', {
  key: ['id'],
  fixed: ['userId', 'machineId', 'createdAt', 'silentRelay'],
  changing: [
    ...['version', 'type', 'severity', 'message', 'conditionKey', 'members', 'eventId'],
    ...['ringAt', 'resolvedAt', 'endedBy', 'read', 'cleared'],
    ...['stage', 'reason', 'heldBack', 'toldAt', 'toldBy', 'leadId', 'failedChannel'],
  ],
});

const stampUsers = preparedForList((db, ids, param) =>
  db
    .updateTable('users')
    .set({ alertsVersion: param('version') })
    .where('id', 'in', ids),
);

export const selectAlertRows = preparedForList((db, ids) =>
  db.selectFrom('alerts').selectAll().where('id', 'in', ids),
);

const selectProblems = preparedForList((db, ids) =>
  db
    .selectFrom('problems')
    .select(['id', 'type', 'slot', 'flavorName', 'expiresAt', 'startedAt', 'endedAt', 'endedBy'])
    .where('id', 'in', ids),
);

const selectPastPlacements = preparedForList((db, machineIds) =>
  db
    .selectFrom('placements')
    .crossJoin('stores')
    .whereRef('stores.id', '=', 'storeId')
    .select(['machineId', 'endedAt', 'storeNumber', 'accountName', 'siteName', 'timezone'])
    .where('machineId', 'in', machineIds)
    .where('endedAt', 'is not', null)
    .orderBy('placements.id'),
);

const distinct = (list) => [...new Set(list)];

// The `members` column is a JSON list of `[problemId, outranked, onset]`.
const toMembersColumn = (members) =>
  JSON.stringify(
    members.map(({ problem, outranked, onset }) => [problem.id, Number(outranked), onset]),
  );

// A spread that gains fields would cost about as much as writing the row.
const toRow = (alert, version) =>
  Object.assign({}, alert, {
    version,
    members: toMembersColumn(alert.members),
    heldBack: Number(isHeldBack(alert)),
    read: Number(alert.read),
    cleared: Number(alert.cleared),
  });

/** Turns rows, in place, into the alerts that the rules work on, with their problems. */
export async function toAlerts(source, rows) {
  for (const row of rows) row.members = JSON.parse(row.members);
  const problemIds = distinct(rows.flatMap(({ members }) => members.map(([id]) => id)));
  const problems = new Map((await selectProblems(source, problemIds)).map((p) => [p.id, p]));
  const toMember = ([id, outranked, onset]) => ({
    problem: problems.get(id),
    outranked: outranked === 1,
    onset,
  });
  for (const row of rows) {
    // An alert that stays open for over a year outlives the members that ended early.
    row.members = row.members.map(toMember).filter(({ problem }) => problem);
    row.read = row.read === 1;
    row.cleared = row.cleared === 1;
  }
  return rows;
}

/** Those of the alerts that exist and are the user's. */
export async function loadAlerts(source, userId, ids) {
  const rows = (await selectAlertRows(source, ids)).filter((row) => row.userId === userId);
  return toAlerts(source, rows);
}

/** Alerts with the columns that say where their machine is. */
export const selectPlacedAlerts = (db) =>
  db
    .selectFrom('alerts')
    // SQLite keeps the order of a cross join, so it starts from the alerts' own index.
    .crossJoin('machines')
    .whereRef('machines.id', '=', 'alerts.machineId')
    .selectAll('alerts')
    .select(['storeNumber', 'accountName', 'siteName', 'timezone']);

/** The API's records for rows of `selectPlacedAlerts`, which it uses up. */
export async function toAlertRecords(source, rows) {
  const alerts = await toAlerts(source, rows);
  const ended = alerts.filter(({ resolvedAt }) => resolvedAt !== null);
  const past = await selectPastPlacements(
    source,
    distinct(ended.map(({ machineId }) => machineId)),
  );
  const pastOf = groupBy(past, ({ machineId }) => machineId);
  return alerts.map((alert) => {
    const place = pastPlaceOf(alert, pastOf.get(alert.machineId) ?? []) ?? alert;
    return toAlertRecord(alert, place);
  });
}

/** Tells these users' devices, on any server, that their alerts changed in this transaction. */
export async function announceAlerts(tx, userIds) {
  await stampUsers(tx, userIds, { version: tx.version });
  tx.announce();
}

export async function saveAlerts(tx, alerts) {
  if (alerts.length === 0) return;
  await upsertAlerts(
    tx,
    alerts.map((alert) => toRow(alert, tx.version)),
  );
  await announceAlerts(tx, distinct(alerts.map(({ userId }) => userId)));
}

/** Saves the alerts for which `change` returns a new one, and returns how many those were. */
export async function changeAlerts(tx, alerts, change) {
  const changed = alerts.map(change).filter((alert, index) => alert !== alerts[index]);
  await saveAlerts(tx, changed);
  return changed.length;
}

/** Sets `{read, cleared}` on whole rows of the table, and returns how many that changed. */
export const markAlerts = async (tx, rows, marks) =>
  changeAlerts(tx, await toAlerts(tx, rows), (alert) => markAlert(alert, marks));
