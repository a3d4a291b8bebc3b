import { TYPES } from '../alertTypes.js';

const MAX_SCORE = 300;

/** Each slot with a warning counts, and the critical ones count once between them. */
export function priorityScore(offline, cleaning, slotSeverities) {
  let [score, criticalSlots] = [offline ? TYPES.offline.points : 0, 0];
  if (cleaning !== 'ok') score += TYPES[`cleaning_${cleaning}`].points;
  for (const problem of slotSeverities) {
    if (problem === 'ok' || problem === 'unused') continue;
    const { severity, points } = TYPES[`flavor_${problem}`];
    if (severity === 'critical') criticalSlots = Math.max(criticalSlots, points);
    else score += points;
  }
  return Math.min(score + criticalSlots, MAX_SCORE);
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
