import { toIso } from '../time/units.js';
import { isHeldBack, REASONS } from './alerts.js';
import { isUnsteady } from './unsteady.js';

const suppressedReasonOf = ({ reason }) => REASONS[reason] ?? 'none';

function deliveryOf(alert) {
  const { id, toldAt, leadId, reason, failedChannel, stage } = alert;
  if (toldAt !== null) return leadId === id ? 'delivered' : 'in_summary';
  if (suppressedReasonOf(alert) !== 'none') return suppressedReasonOf(alert);
  if (reason === 'not_allowed' || failedChannel !== null) return 'in_app_only';
  return stage === null ? 'not_needed' : 'waiting';
}

export const toCondition = ({ problem, outranked }) => ({
  problemId: String(problem.id),
  type: problem.type,
  slot: problem.slot,
  flavorName: problem.flavorName,
  open: problem.endedAt === null,
  outranked,
  since: toIso(problem.startedAt),
  endedAt: toIso(problem.endedAt),
  endedBy: problem.endedBy,
});

/** Of a machine's placements, oldest first, the past one in which this alert ended, if any. */
export const pastPlaceOf = ({ resolvedAt }, placements) =>
  resolvedAt === null
    ? undefined
    : placements.find(({ endedAt }) => endedAt !== null && endedAt >= resolvedAt);

/** `place` is the machine, or where it was. */
export function toAlertRecord(alert, place) {
  const delivery = deliveryOf(alert);
  return {
    id: String(alert.id),
    userId: alert.userId,
    machineId: alert.machineId,
    type: alert.type,
    severity: alert.severity,
    message: alert.message,
    conditionKey: alert.conditionKey,
    conditions: alert.members.map(toCondition),
    storeNumber: place.storeNumber,
    accountName: place.accountName,
    siteName: place.siteName,
    timezone: place.timezone,
    silentRelay: alert.silentRelay,
    eventId: alert.eventId === null ? null : String(alert.eventId),
    unsteady: alert.members.some(isUnsteady),
    since: toIso(alert.members[0]?.problem.startedAt ?? alert.createdAt),
    createdAt: toIso(alert.createdAt),
    resolvedAt: toIso(alert.resolvedAt),
    endedBy: alert.endedBy,
    delivered: delivery === 'delivered',
    deliveredAt: delivery === 'delivered' ? toIso(alert.toldAt) : null,
    toldAt: toIso(alert.toldAt),
    toldBy: alert.toldBy,
    suppressedReason: suppressedReasonOf(alert),
    delivery,
    reason: alert.reason,
    mayRing: alert.stage === 'waiting',
    heldBack: isHeldBack(alert),
    failedChannel: alert.failedChannel,
    read: alert.read,
    cleared: alert.cleared,
  };
}
