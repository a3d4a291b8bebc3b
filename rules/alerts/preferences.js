import { tzOffset } from '@date-fns/tz';
import { ALERT_TYPES } from '../alertTypes.js';
import { MINUTE } from '../time/units.js';

const MINUTES_A_DAY = 24 * 60;
// Clocks change on the half hour, so a wait that stops at each one is never an hour late.
const CLOCK_CHANGE_GRID = 30 * MINUTE;

export const DEFAULT_PREFERENCES = {
  typesEnabled: Object.fromEntries(ALERT_TYPES.map((type) => [type, true])),
  quietStart: null,
  quietEnd: null,
  // What a switch in Settings brings back, once quiet hours are off.
  lastQuietHours: { start: '22:00', end: '07:00' },
  timezone: 'UTC',
  emailCritical: false,
  ntfy: false,
};

export function mergePreferences(current, update) {
  const merged = { ...current, ...update };
  const { quietStart: start, quietEnd: end } = merged;
  return {
    ...merged,
    typesEnabled: { ...current.typesEnabled, ...update.typesEnabled },
    lastQuietHours: start && end ? { start, end } : merged.lastQuietHours,
  };
}

/** Preferences as an earlier version stored them, with the settings and types added since. */
export const withDefaults = (stored) => mergePreferences(DEFAULT_PREFERENCES, stored);

/** Why these preferences cannot be saved, or null. */
export const faultOfPreferences = ({ quietStart, quietEnd }) =>
  (quietStart === null) === (quietEnd === null)
    ? null
    : 'quietStart and quietEnd must both be times, or both be null';

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const minutesFrom = (from, to) => (((to - from) % MINUTES_A_DAY) + MINUTES_A_DAY) % MINUTES_A_DAY;
const localMinute = (at, timezone) => Math.floor(at / MINUTE) + tzOffset(timezone, new Date(at));

/** Start inclusive, end exclusive; may cross midnight; equal times mean off. */
export function isQuiet({ quietStart, quietEnd, timezone }, at) {
  if (!quietStart || !quietEnd) return false;
  const start = minuteOfDay(quietStart);
  return minutesFrom(start, localMinute(at, timezone)) < minutesFrom(start, minuteOfDay(quietEnd));
}

/** During quiet hours: when to look again, which is their end at the latest. */
export function nextQuietCheck({ quietEnd, timezone }, now) {
  const minutesLeft = minutesFrom(localMinute(now, timezone), minuteOfDay(quietEnd));
  const end = now - (now % MINUTE) + minutesLeft * MINUTE;
  return Math.min(end, now - (now % CLOCK_CHANGE_GRID) + CLOCK_CHANGE_GRID);
}
