import { TYPES } from '../alertTypes.js';
import { HOUR } from '../time/units.js';

/** A problem is unsteady from this onset on, if it and those before it came within `STEADY_AFTER`. */
const UNSTEADY_ONSET = 3;
/** It is steady again once it has stayed away, or stayed, for this long. */
export const STEADY_AFTER = 2 * HOUR;

export const isUnsteady = ({ onset }) => onset >= UNSTEADY_ONSET;
export const isRepeat = ({ onset }) => onset > UNSTEADY_ONSET;

/**
 * Counts a problem that is raised `at` among the same machine's earlier `alerts`, oldest first.
 * Returns its `onset`, and for a repeat the alert that it `follows`.
 */
export function countOnset({ type, slot }, at, alerts) {
  const cameBefore = ({ problem }) =>
    problem.type === type &&
    problem.slot === slot &&
    problem.endedBy === 'fixed' &&
    problem.endedAt > at - STEADY_AFTER;
  const earlier = TYPES[type].keeps ? alerts.filter(({ members }) => members.some(cameBefore)) : [];
  const last = earlier.at(-1)?.members.find(cameBefore);
  const wasBrief = last && last.problem.endedAt - earlier.at(-1).createdAt < STEADY_AFTER;
  if (wasBrief && isUnsteady(last)) return { onset: last.onset + 1, follows: earlier.at(-1) };
  return { onset: 1 + earlier.filter(({ createdAt }) => createdAt >= at - STEADY_AFTER).length };
}
