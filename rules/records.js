import { toIso } from './time.js';

// The records that the API gives out, from the forms that the rules work on.

export const toStatusRecord = (machineId, cleaningIntervalHours, state) =>
  state.lastHeartbeat === null
    ? null
    : {
        machineId,
        online: state.onlineSince !== null,
        lastHeartbeat: toIso(state.lastHeartbeat),
        firstReportAt: toIso(state.firstHeartbeat),
        lastCleanedAt: toIso(state.lastCleanedAt),
        cleaningIntervalHours,
        updatedAt: toIso(state.updatedAt),
      };

/** A machine record, all but its `slots`. */
export const toMachineRecord = (machine, access, state) => ({
  id: machine.id,
  storeNumber: machine.storeNumber,
  accountId: machine.accountId,
  accountName: machine.accountName,
  siteName: machine.siteName,
  timezone: machine.timezone,
  watched: Boolean(access.watched),
  muted: Boolean(access.muted),
  status: toStatusRecord(machine.id, machine.cleaningIntervalHours, state),
});

export const toAccessRecord = ({ userId, machineId, watched, muted, addedAt }) => ({
  userId,
  machineId,
  watched: Boolean(watched),
  muted: Boolean(muted),
  addedAt: toIso(addedAt),
});

export const toCleaningRecord = ({ machineId, at, statedAt, durationMin, result }) => ({
  machineId,
  at: toIso(at),
  durationMin,
  result,
  timeCorrected: at !== statedAt,
});

export const toOutageRecord = ({ startedAt, endedAt }) => ({
  startedAt: toIso(startedAt),
  endedAt: toIso(endedAt),
});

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
