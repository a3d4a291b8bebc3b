import { TYPES } from '../alertTypes.js';
import { SLOT_PROBLEMS } from './slots.js';

const MAX_SCORE = 300;

/** Each slot with a warning counts, and the critical ones count once between them. */
export function priorityScore(offline, cleaning, slotSeverities) {
  let [score, criticalSlots] = [offline ? TYPES.offline.points : 0, 0];
  if (cleaning !== 'ok') score += TYPES[`cleaning_${cleaning}`].points;
  for (const problem of slotSeverities) {
    if (!SLOT_PROBLEMS.includes(problem)) continue;
    const { severity, points } = TYPES[`flavor_${problem}`];
    if (severity === 'critical') criticalSlots = Math.max(criticalSlots, points);
    else score += points;
  }
  return Math.min(score + criticalSlots, MAX_SCORE);
}

/** Plain code-unit order, so that the phone and the server agree whatever their locale. */
export const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

// Nobody has to clean a machine that is paused or has no data yet, so those come last.
const cleanedOrder = ({ reported, paused, lastCleanedAt }) =>
  reported && !paused ? (lastCleanedAt ?? -Infinity) : Infinity;

/** For assessments: longest without a cleaning first. */
export const compareByLastCleaned = (a, b) =>
  compare(cleanedOrder(a), cleanedOrder(b)) || compare(a.machine.id, b.machine.id);

/** For assessments: highest score first. */
export const compareByPriority = (a, b) => b.score - a.score || compareByLastCleaned(a, b);
