import { isOpen } from '../../rules/alerts/alertSearch';
import { TYPES } from '../../rules/alertTypes';
import { HOURLY_LIMIT } from '../../rules/delivery/ledger';
import { MINUTE, toMs } from '../../rules/time/units';
import { formatAge, formatCount, formatDuration } from './format';

// A tag is `{label, icon?, tone?}`.

// Grouping and gathering take a few minutes, which is no delay worth a mention.
const LATE_AFTER = 5 * MINUTE;
const CHANNELS = { email: 'e-mail', ntfy: 'ntfy' };
const FAILURES = { email: 'E-mail failed', ntfy: 'ntfy failed' };

function toldLabel({ delivery, createdAt, toldAt, toldBy }) {
  const delay = toMs(toldAt ?? createdAt) - toMs(createdAt);
  return [
    'Delivered',
    delivery === 'in_summary' && 'in a summary',
    CHANNELS[toldBy] && `by ${CHANNELS[toldBy]}`,
    delay >= LATE_AFTER && `${formatAge(delay)} later`,
  ]
    .filter(Boolean)
    .join(' ');
}

const silent = (why) => ['bell-off', `Not rung: ${why}`];

/** By the alert's `reason`: an icon, the words, and other words for while it may still ring. */
const REASONS = {
  muted: () => silent('machine muted'),
  unwatched: () => silent('machine not watched'),
  type_off: ({ type }) => silent(`“${TYPES[type].label}” switched off`),
  quiet_hours: () => ['moon', 'Not rung: quiet hours', 'Held by quiet hours'],
  throttled: () => ['pause-circle', `Throttled: ${HOURLY_LIMIT} an hour`],
  store_closed: () => ['moon', 'Not rung: store closed', 'Held until the store opens'],
  claimed: () => silent('someone was on it'),
  unsteady: () => ['repeat', 'Not rung: a repeat', 'Rings if it lasts'],
  not_allowed: () => ['bell-off', 'In-app only'],
  fixed: () => ['bell-off', 'Fixed before it rang'],
  read: () => ['bell-off', 'Read before it rang'],
  outranked: () => ['bell-off', 'Replaced by a worse alert'],
  paused: () => silent('machine paused'),
  moved: () => silent('machine moved'),
  removed: () => silent('machine removed'),
  retracted: () => silent('false alarm'),
};

function deliveryTag(alert) {
  const { delivery, reason, mayRing } = alert;
  if (alert.delivered || alert.toldAt) return { icon: 'bell', label: toldLabel(alert) };
  const words = REASONS[reason ?? delivery]?.(alert);
  if (words) return { icon: words[0], label: (mayRing && words[2]) || words[1] };
  return delivery === 'waiting'
    ? { icon: 'clock', label: 'Waiting to ring' }
    : { icon: 'bell-off', label: 'Not rung' };
}

const failureTag = ({ failedChannel }) =>
  failedChannel && { icon: 'mail', label: FAILURES[failedChannel], tone: 'critical' };

/** What became of the alert's notification, and why. */
export const deliveryTags = (alert) => [deliveryTag(alert), failureTag(alert)].filter(Boolean);

/** The same for an event, of which `members` are the alerts at hand, newest first. */
export function eventDeliveryTags(event, members) {
  const failure = members.map(failureTag).find(Boolean);
  const told = event.told > 0 && {
    icon: 'bell',
    label:
      event.told === event.alerts
        ? 'Delivered'
        : `${formatCount(event.told)} of ${formatCount(event.alerts)} delivered`,
  };
  // While some are open, what matters is why those have not rung.
  const untold = members.find(
    (alert) => !alert.toldAt && (isOpen(alert) || event.open + event.told === 0),
  );
  const why = untold && deliveryTag(untold);
  return [told, why, failure].filter(Boolean);
}

const ENDINGS = {
  pause: 'Paused',
  move: 'Moved',
  removal: 'Removed',
  retracted: 'False alarm',
};

/** Whether the problem is still there, and for how long it has been or was. */
export function problemTag(alert, now) {
  const length = (toMs(alert.resolvedAt) ?? now) - toMs(alert.since ?? alert.createdAt);
  if (isOpen(alert)) {
    const label = length < MINUTE ? 'Still open' : `Still open · ${formatAge(length)}`;
    return { label, tone: alert.severity };
  }
  if (ENDINGS[alert.endedBy]) return { label: ENDINGS[alert.endedBy] };
  const label = length < MINUTE ? 'Fixed within 1 min' : `Fixed after ${formatDuration(length)}`;
  return { icon: 'check', label, tone: 'ok' };
}
