import { isCriticalSlot, isWarningSlot } from './slots.js';

const MAX_SCORE = 300;
const CLEANING_POINTS = { ok: 0, due: 40, overdue: 80 };

export function priorityScore(offline, cleaning, slotSeverities) {
  const score =
    (offline ? 100 : 0) +
    CLEANING_POINTS[cleaning] +
    (slotSeverities.some(isCriticalSlot) ? 60 : 0) +
    20 * slotSeverities.filter(isWarningSlot).length;
  return Math.min(score, MAX_SCORE);
}

/** Plain code-unit order, so that the phone and the server agree whatever their locale. */
export const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

// "No data yet" is not "never cleaned", so it does not jump the queue.
const cleanedOrder = ({ reported, lastCleanedAt }) =>
  reported ? (lastCleanedAt ?? -Infinity) : Infinity;

/** For assessments: longest without a cleaning first. */
export const compareByLastCleaned = (a, b) =>
  compare(cleanedOrder(a), cleanedOrder(b)) || compare(a.machine.id, b.machine.id);

/** For assessments: highest score first. */
export const compareByPriority = (a, b) => b.score - a.score || compareByLastCleaned(a, b);
