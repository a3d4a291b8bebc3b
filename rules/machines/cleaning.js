import { HOUR, soonest } from '../time/units.js';

export const DEFAULT_INTERVAL_HOURS = 24;
export const OVERDUE_AFTER = 4 * HOUR;

/** Times in milliseconds. A machine that was never cleaned counts from its first report. */
export const cleaningDueAt = (lastCleanedAt, firstReportAt, intervalHours) =>
  (lastCleanedAt ?? firstReportAt) + intervalHours * HOUR;

export function cleaningState(dueAt, now) {
  if (now >= dueAt + OVERDUE_AFTER) return 'overdue';
  return now >= dueAt ? 'due' : 'ok';
}

export const nextCleaningChange = (dueAt, now) =>
  soonest(soonest(Infinity, dueAt, now), dueAt + OVERDUE_AFTER, now);
