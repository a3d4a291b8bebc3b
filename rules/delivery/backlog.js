import { isQuiet, nextQuietCheck } from '../alerts/preferences.js';
import { ALERT_TYPES, severityOf } from '../alertTypes.js';
import { HOURLY_LIMIT, isAnswered, kindOf, ringsOf } from './ledger.js';
import { paceCritical, paceOverdue } from './pacing.js';

// In a storm a device asks at every change, while thousands of alerts wait for the same moment.
// A round may leave those out, for as long as nothing rings.

/**
 * `{type, reason, until}` for each critical type that cannot ring yet, whatever its alerts are.
 * An untold alert of that type has nothing to gain from a round once it has that reason.
 */
export function standingWaits({ offers, device, preferences, now, limit = HOURLY_LIMIT }) {
  if (device.permission !== 'granted' || !offers.every(isAnswered)) return [];
  const rings = ringsOf(
    offers.filter(({ isNews, refused }) => isNews && !refused),
    now,
  );
  const quiet = isQuiet(preferences, now) && {
    reason: 'quiet_hours',
    until: nextQuietCheck(preferences, now),
  };
  const waitByKind = {
    overdue: quiet || paceOverdue(rings, { limit, now }),
    critical: quiet || paceCritical(rings, { limit, now }, -Infinity),
  };
  return ALERT_TYPES.flatMap((type) => {
    const wait = waitByKind[kindOf({ type, severity: severityOf(type) })];
    if (!wait) return [];
    // A device with a delay gives no reason of its own for the limit.
    const reasons =
      device.delay && wait.reason === 'throttled' ? [wait.reason, null] : [wait.reason];
    return reasons.map((reason) => ({ type, reason, until: wait.until }));
  });
}

/** Completes a plan that left out alerts under `waits`. Null means that it must be made with them. */
export function completePlan(plan, waits) {
  if (waits.length === 0) return plan;
  if (plan.notifications.length > 0) return null;
  const nextCheckAt = Math.min(plan.nextCheckAt ?? Infinity, ...waits.map(({ until }) => until));
  return { ...plan, nextCheckAt };
}
