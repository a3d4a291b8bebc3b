import { tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, toIso } from './units.js';

// A `day` is a calendar date as a number, counted from 1970-01-01. A `date` is its YYYY-MM-DD.

export const toDay = (date) => Date.parse(date) / DAY;

// Writing a date and asking for a zone's offset are slow, and a whole fleet asks about the same days.
const MOST_REMEMBERED = 4000;
const dates = new Map();
const startsByZone = new Map();

export function toDate(day) {
  if (dates.size >= MOST_REMEMBERED) dates.clear();
  return dates.get(day) ?? dates.set(day, toIso(day * DAY).slice(0, 10)).get(day);
}

export const addDays = (date, count) => toDate(toDay(date) + count);

export const offsetAt = (time, zone) => Math.round(tzOffset(zone, new Date(time)) * MINUTE);

// Some zones change their clocks at midnight, which then comes twice or not at all.
function findStart(day, zone) {
  const midnight = day * DAY;
  const candidates = [-DAY, DAY].map((near) => midnight - offsetAt(midnight + near, zone));
  return Math.min(...candidates.filter((time) => time + offsetAt(time, zone) >= midnight));
}

/** The first instant of a local day. */
export function startOfDay(day, zone) {
  let starts = startsByZone.get(zone);
  if (!(starts?.size < MOST_REMEMBERED)) startsByZone.set(zone, (starts = new Map()));
  return starts.get(day) ?? starts.set(day, findStart(day, zone)).get(day);
}

/** The local day that holds an instant. */
export function dayAt(time, zone) {
  const day = Math.floor(time / DAY);
  if (time < startOfDay(day, zone)) return day - 1;
  return time < startOfDay(day + 1, zone) ? day : day + 1;
}

/** The `{from, to}` days of the `count` periods of `length` days that end on `last`, oldest first. */
export const periodsUntil = (last, { length, count }) =>
  Array.from({ length: count }, (_, index) => {
    const to = last - (count - 1 - index) * length;
    return { from: to - length + 1, to };
  });

/** The `{from, to}` of the 7 local days that end today. */
export function lastWeek(now, zone) {
  const to = dayAt(now, zone);
  return { from: to - 6, to };
}
