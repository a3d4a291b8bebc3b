import { HOURLY_LIMIT } from '../../rules/delivery/ledger';
import { alertFlavors, alertPlace } from '../../rules/alerts/messages';
import { MINUTE, toMs } from '../../rules/time/units';
import { formatDuration } from './format';

// Grouping alone takes a minute, which is no delay worth a mention.
const LATE_AFTER = 5 * MINUTE;

export const notificationBody = (alert) =>
  [alertFlavors(alert), alertPlace(alert)].filter(Boolean).join('\n');

function deliveredLabel({ createdAt, deliveredAt }) {
  const delay = toMs(deliveredAt) - toMs(createdAt);
  return delay < LATE_AFTER ? 'Delivered' : `Delivered ${formatDuration(delay)} later`;
}

function notNeededLabel({ conditions, resolvedAt }) {
  if (conditions.every(({ outranked }) => outranked)) return 'Replaced by a worse alert';
  return resolvedAt === null ? 'Read before it rang' : 'Fixed before it rang';
}

/** What became of the alert's notification, and why. */
export function deliveryTag(alert) {
  switch (alert.delivery) {
    case 'delivered':
      return { icon: 'bell', label: deliveredLabel(alert) };
    case 'waiting':
      return { icon: 'clock', label: 'Waiting to ring' };
    case 'throttled':
      return { icon: 'pause-circle', label: `Throttled: over ${HOURLY_LIMIT} an hour` };
    case 'muted':
      return { icon: 'bell-off', label: 'Muted by your settings' };
    case 'quiet_hours':
      return { icon: 'moon', label: 'Held by quiet hours' };
    case 'in_app_only':
      return { icon: 'smartphone', label: 'In-app only: not allowed to ring' };
    default:
      return { icon: 'bell-off', label: notNeededLabel(alert) };
  }
}

/** Whether the problem is still there, and for how long it has been or was. */
export function problemLabel({ createdAt, resolvedAt }, now) {
  const length = (toMs(resolvedAt) ?? now) - toMs(createdAt);
  if (resolvedAt !== null) return `Fixed after ${formatDuration(length)}`;
  return length < MINUTE ? 'Still open' : `Still open · ${formatDuration(length)}`;
}
