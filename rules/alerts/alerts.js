import { conditionKey, isFlavorType, severityOf, TYPES } from '../alertTypes.js';
import { alertMessage, worstFirst } from './messages.js';
import { isMuted, isQuiet } from './preferences.js';
import { MINUTE } from '../time/units.js';

// An alert's `stage` is its way to a notification:
//   waiting   no device has asked yet
//   held      critical, and kept back by the throttle or quiet hours until it can catch up
//   released  offered to the user's devices
//   null      it will not ring (again)

export const GROUPING_WINDOW = MINUTE;

const isCurrent = ({ conditions }) => conditions.some(({ open, outranked }) => open && !outranked);

/** True when only the throttle or quiet hours keep the alert from ringing. */
export const isOnlyHeld = (alert) =>
  ['throttled', 'quiet_hours'].includes(alert.suppressedReason) &&
  isCurrent(alert) &&
  !alert.read &&
  !alert.cleared;

export function suppress(alert, reason) {
  alert.stage = reason !== 'muted' && alert.severity === 'critical' ? 'held' : null;
  if (alert.deliveredAt === null) alert.suppressedReason = reason;
}

const newAlert = (id, userId, machineId, { type, at }) => ({
  id,
  userId,
  machineId,
  conditions: [],
  createdAt: at,
  ringAt: isFlavorType(type) ? at + GROUPING_WINDOW : at,
  deliveredAt: null,
  inAppOnly: false,
});

const isGathering = (alert, { type, at }) =>
  isFlavorType(type) &&
  isFlavorType(alert.type) &&
  at < alert.ringAt &&
  alert.stage !== 'released' &&
  alert.deliveredAt === null;

function addCondition(alert, { type, slot, flavorName }, { machine, access, preferences }) {
  alert.conditions = [
    ...alert.conditions.filter((other) => other.type !== type || other.slot !== slot),
    { type, slot, flavorName, open: true, outranked: false },
  ].sort(worstFirst);
  const [worst] = alert.conditions;
  Object.assign(alert, {
    type: worst.type,
    severity: severityOf(worst.type),
    message: alertMessage(machine, alert.conditions),
    conditionKey: conditionKey(machine.id, worst),
    resolvedAt: null,
    read: false,
    cleared: false,
    stage: 'waiting',
    suppressedReason: 'none',
  });
  // Decided now as well as at delivery, so that unmuting later replays nothing.
  if (isMuted(alert, access, preferences)) suppress(alert, 'muted');
  else if (isQuiet(preferences, alert.createdAt)) suppress(alert, 'quiet_hours');
}

/** Clears or outranks the condition that `change` bears on, and returns whether there was one. */
function settleCondition(alert, { raised, type, slot, at }) {
  const settledType = raised ? TYPES[type].stepBelow : type;
  const condition = alert.conditions.find(
    (each) => each.open && each.type === settledType && each.slot === slot,
  );
  if (!condition) return false;
  if (raised) condition.outranked = true;
  else condition.open = false;
  if (!alert.conditions.some(({ open }) => open)) alert.resolvedAt = Math.max(at, alert.createdAt);
  if (!isCurrent(alert)) alert.stage = null;
  return true;
}

/**
 * Applies one machine's condition changes to one user's alerts for it, in place, and returns the
 * alerts that were made or changed. `alerts` must hold those that are open or still gathering.
 * `recipient` is `{userId, machine, access, preferences}`.
 */
export function applyChanges(alerts, changes, recipient, nextId) {
  const touched = new Set();
  for (const change of changes) {
    for (const alert of alerts) if (settleCondition(alert, change)) touched.add(alert);
    if (!change.raised) continue;
    let alert = alerts.find((each) => isGathering(each, change));
    if (!alert) {
      alert = newAlert(nextId(), recipient.userId, recipient.machine.id, change);
      alerts.push(alert);
    }
    addCondition(alert, change, recipient);
    touched.add(alert);
  }
  return [...touched];
}

/** Reading or clearing an alert ends its need to ring. */
export function markAlert(alert, { read = alert.read, cleared = alert.cleared }) {
  Object.assign(alert, { read, cleared });
  if (read || cleared) alert.stage = null;
}

export const isHeldBack = ({ suppressedReason, resolvedAt, read, cleared }) =>
  suppressedReason === 'throttled' && resolvedAt === null && !read && !cleared;
