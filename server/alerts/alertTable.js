import { urgencyOf } from '../../rules/alertTypes.js';
import { toAlertRecord } from '../../rules/alerts/alertRecord.js';
import { preparedForList, preparedUpsert } from '../storage/prepared.js';

const upsertAlerts = preparedUpsert('alerts', {
  key: ['id'],
  fixed: ['userId', 'machineId', 'createdAt', 'ringAt'],
  changing: [
    'version',
    'resolvedAt',
    'deliveredAt',
    'stage',
    'urgency',
    'suppressedReason',
    'inAppOnly',
    'read',
    'cleared',
    'type',
    'severity',
    'message',
    'conditionKey',
    'conditions',
  ],
});

const stampUsers = preparedForList((db, ids, param) =>
  db
    .updateTable('users')
    .set({ alertsVersion: param('version') })
    .where('id', 'in', ids),
);

/** Turns a row, in place, into the alert that the rules work on. */
export function toAlert(row) {
  row.conditions = JSON.parse(row.conditions);
  row.inAppOnly = row.inAppOnly === 1;
  row.read = row.read === 1;
  row.cleared = row.cleared === 1;
  return row;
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

export const placedAlertRecord = (alert) => toAlertRecord(alert, alert);

/** Tells these users' devices, on any server, that their alerts changed in this transaction. */
export async function announceAlerts(tx, userIds) {
  await stampUsers(tx, userIds, { version: tx.version });
  tx.announce();
}

export async function saveAlerts(tx, alerts) {
  if (alerts.length === 0) return;
  const rows = alerts.map((alert) => ({
    ...alert,
    version: tx.version,
    urgency: urgencyOf(alert),
    conditions: JSON.stringify(alert.conditions),
    inAppOnly: Number(alert.inAppOnly),
    read: Number(alert.read),
    cleared: Number(alert.cleared),
  }));
  await upsertAlerts(tx, rows);
  await announceAlerts(tx, [...new Set(alerts.map(({ userId }) => userId))]);
}

const MUTABLE = ['stage', 'suppressedReason', 'deliveredAt', 'inAppOnly', 'read', 'cleared'];
const fingerprint = (alert) => MUTABLE.map((field) => alert[field]).join();

/** Call before delivery rules touch the alerts; the result lists those that they changed. */
export function watchForChanges(alerts) {
  const before = alerts.map(fingerprint);
  return () => alerts.filter((alert, index) => fingerprint(alert) !== before[index]);
}
