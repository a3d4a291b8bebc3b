import { HOUR, toMs } from '../../rules/time/units';
import { formatCount, formatDateTime, formatDuration } from './format';

/** In hours however long, so that a column can be compared at a glance. */
function timeText(ms) {
  if (!ms) return '–';
  if (ms < HOUR) return formatDuration(ms).replace('under ', '< ');
  return `${ms < 10 * HOUR ? Number((ms / HOUR).toFixed(1)) : formatCount(Math.round(ms / HOUR))} h`;
}

const countText = (count) => (count ? formatCount(count) : '–');

/** The table's columns, by the server's name for each measure. */
export const OFFENDER_COLUMNS = {
  outages: { label: 'Outages', text: countText },
  offlineMs: { label: 'Time offline', text: timeText },
  flavorOutMs: { label: 'Flavor out', text: timeText },
  lapses: { label: 'Lapses', text: countText },
  meanFixMs: { label: 'Time to fix', text: timeText },
};

export const offenderKey = ({ machineId, accountId, storeNumber }) =>
  JSON.stringify([machineId, accountId, storeNumber]);

const slotText = ({ slot, flavorName }) => `${flavorName ?? 'Flavor'} in slot ${slot}`;

export const EVENT_LOOKS = {
  offline: { icon: 'wifi-off', title: () => 'Offline' },
  flavor_empty: { icon: 'droplet', title: (event) => `${slotText(event)} empty` },
  flavor_expired: { icon: 'calendar', title: (event) => `${slotText(event)} expired` },
  cleaning_overdue: { icon: 'alert-triangle', title: () => 'Cleaning overdue' },
  lapse: { icon: 'clock', title: () => 'Lapse' },
};

const ENDINGS = { pause: 'paused', move: 'moved', removal: 'removed' };

/** When it began, and how it ended. */
export function eventText({ type, timezone, startedAt, endedAt, endedBy }, now) {
  const start = formatDateTime(startedAt, timezone, now);
  if (type === 'lapse') return `Fell due ${start}`;
  const lasted = formatDuration((toMs(endedAt) ?? now) - toMs(startedAt));
  return `${start} · ${endedAt ? `${ENDINGS[endedBy] ?? 'fixed'} after` : 'still open after'} ${lasted}`;
}
