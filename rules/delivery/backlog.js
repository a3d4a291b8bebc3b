import { isQuiet, nextQuietCheck } from '../alerts/preferences.js';
import { ALERT_TYPES, severityOf } from '../alertTypes.js';
import { HOURLY_LIMIT, isAnswered, kindOf, ringsOf } from './ledger.js';
import { paceCritical, paceOverdue } from './pacing.js';

// In a storm a device asks at every change, while thousands of alerts wait for the same moment.
// A round may leave those out, for as long as nothing rings.

/** Alerts with the same key wait for the same thing. */
export const waitKey = ({ stage, type, reason }) => `${stage} ${type} ${reason ?? ''}`;

/**
 * A Map from a `waitKey` to the time before which its alerts cannot ring, whatever they are.
 * They have their reason already, so a round has nothing to decide for them.
 */
export function standingWaits({ offers, device, preferences, now, limit = HOURLY_LIMIT }) {
  const waits = new Map();
  if (device.permission !== 'granted' || !offers.every(isAnswered)) return waits;
  const news = offers.filter(({ isNews, refused }) => isNews && !refused);
  const rings = ringsOf(news, now);
  const quiet = isQuiet(preferences, now) && {
    reason: 'quiet_hours',
    until: nextQuietCheck(preferences, now),
  };
  const waitByKind = {
    overdue: quiet || paceOverdue(rings, { limit, now }),
    critical: quiet || paceCritical(rings, { limit, now }, -Infinity),
  };
  for (const type of ALERT_TYPES) {
    const { reason, until } = waitByKind[kindOf({ type, severity: severityOf(type) })] ?? {};
    if (!until) continue;
    waits.set(waitKey({ stage: 'waiting', type, reason }), until);
    // A device with a delay gives no reason of its own for the limit.
    if (device.delay && !quiet) waits.set(waitKey({ stage: 'waiting', type }), until);
  }
  return waits;
}

/** Completes a plan that left out the alerts of `waits`. Null means that it must be made with them. */
export function completePlan(plan, waits) {
  if (waits.size === 0) return plan;
  if (plan.notifications.length > 0) return null;
  return { ...plan, nextCheckAt: Math.min(plan.nextCheckAt ?? Infinity, ...waits.values()) };
}
