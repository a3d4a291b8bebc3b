import { cleaningDueAt } from '../machines/cleaning.js';
import { dayAt, startOfDay, toDate } from '../time/days.js';
import { EMPTY_TALLY, upBetween } from './tallies.js';

export const HOURS_A_DAY = 24;

/** Rounded down, so that 100% means that none was left out. Null when nothing was expected. */
export const cleaningRate = (credited, expected) =>
  expected > 0 ? Math.floor((100 * credited) / expected) : null;

/** To two decimals. Null when nothing was observed. */
export const uptimePct = (onlineMs, observedMs) =>
  observedMs > 0 ? Math.round((onlineMs / observedMs) * 10_000) / 100 : null;

function makeSpan(zone, days, { now, downtimes }) {
  const today = dayAt(now, zone);
  const { from, to } = days ?? { from: today, to: today };
  const calendar = [];
  for (let day = from; day <= to; day++) {
    const [start, end] = [startOfDay(day, zone), startOfDay(day + 1, zone)];
    const upMs = upBetween(start, Math.min(end, now), downtimes);
    calendar.push({ day, date: toDate(day), start, end, upMs });
  }
  const [start, end] = [calendar[0].start, calendar.at(-1).end];
  return { zone, from, to, today, start, end, now, downtimes, calendar };
}

/**
 * Returns `spanIn(zone)`: the days `{from, to}` as they run in that zone, or without `days` the
 * zone's own today. `moment` is `{now, downtimes}`, the latter being the server's.
 */
export function spansOf(days, moment) {
  const spans = new Map();
  return (zone) => {
    if (!spans.has(zone)) spans.set(zone, makeSpan(zone, days, moment));
    return spans.get(zone);
  };
}

/**
 * The `{intervalHours, firstHeartbeat}` that held just before `time`. A past schedule ended at a
 * change of interval or at the machine's removal, and only the latter has a `firstHeartbeat`.
 */
export function scheduleBefore(time, history) {
  if (history.pastSchedules.length === 0) return history;
  const since = history.pastSchedules.filter(({ endedAt }) => endedAt >= time);
  return {
    intervalHours: (since[0] ?? history).intervalHours,
    firstHeartbeat: (since.find((past) => past.firstHeartbeat !== null) ?? history).firstHeartbeat,
  };
}

function expectedOn({ start, end }, { intervalHours, firstHeartbeat }, done, lastCleanedAt) {
  if (firstHeartbeat >= start && done === 0) return 0;
  if (intervalHours <= HOURS_A_DAY) return Math.floor(HOURS_A_DAY / intervalHours);
  return done > 0 || cleaningDueAt(lastCleanedAt, firstHeartbeat, intervalHours) < end ? 1 : 0;
}

function observedOn({ start, end, upMs }, { firstHeartbeat }, { now, downtimes }) {
  return firstHeartbeat > start ? upBetween(firstHeartbeat, Math.min(end, now), downtimes) : upMs;
}

function countBits(bits) {
  let count = 0;
  for (let left = bits; left !== 0; left &= left - 1) count++;
  return count;
}

/**
 * A machine's figures for each day of a span. `history` has its `tallies`, `intervalHours`,
 * `firstHeartbeat`, `pastSchedules` (oldest first) and `cleanedBefore`: the time of its last
 * complete cleaning before the span.
 */
export function dailyFigures(history, span) {
  let lastCleanedAt = history.cleanedBefore;
  return span.calendar.map((times) => {
    const { day, end } = times;
    const { done, lastDoneAt, offlineMs, expiredSlots } = history.tallies.get(day) ?? EMPTY_TALLY;
    const schedule = scheduleBefore(end, history);
    const inService = (schedule.firstHeartbeat ?? Infinity) < end && day <= span.today;
    const expected = inService ? expectedOn(times, schedule, done, lastCleanedAt) : 0;
    const observedMs = inService ? observedOn(times, schedule, span) : 0;
    lastCleanedAt = lastDoneAt ?? lastCleanedAt;
    return {
      day,
      inService,
      done,
      expected,
      credited: Math.min(done, expected),
      observedMs,
      onlineMs: Math.max(0, observedMs - offlineMs),
      expiredSlots: countBits(expiredSlots),
    };
  });
}
