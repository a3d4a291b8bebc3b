import { toIso } from '../time/units.js';

function deliveryOf({ deliveredAt, suppressedReason, inAppOnly, stage }) {
  if (deliveredAt !== null) return 'delivered';
  if (suppressedReason !== 'none') return suppressedReason;
  if (inAppOnly) return 'in_app_only';
  return stage === null ? 'not_needed' : 'waiting';
}

export const toAlertRecord = (alert, machine) => ({
  id: String(alert.id),
  userId: alert.userId,
  machineId: alert.machineId,
  type: alert.type,
  severity: alert.severity,
  message: alert.message,
  conditionKey: alert.conditionKey,
  conditions: alert.conditions.map((condition) => ({ ...condition })),
  storeNumber: machine.storeNumber,
  accountName: machine.accountName,
  siteName: machine.siteName,
  timezone: machine.timezone,
  createdAt: toIso(alert.createdAt),
  resolvedAt: toIso(alert.resolvedAt),
  delivered: alert.deliveredAt !== null,
  deliveredAt: toIso(alert.deliveredAt),
  suppressedReason: alert.suppressedReason,
  delivery: deliveryOf(alert),
  read: alert.read,
  cleared: alert.cleared,
});
