import { MINUTE } from '../time/units.js';
import { OFFLINE_AFTER } from './connectivity.js';

// After the service was away from `from` to `resumedAt`, machines have `until` to report what it
// missed. A grace is `{from, resumedAt, until, holdsAll}`.

/** After a shorter absence only heartbeats wait, so that a restart delays no other alert. */
const LONG_ABSENCE = MINUTE;

/**
 * The graces that run after one more absence, oldest first. Those that it interrupts are only
 * paused by it, so that a server which keeps restarting still finds a dead machine.
 */
export function withAbsence(graces, from, resumedAt) {
  const length = resumedAt - from;
  const holdsAll = length >= LONG_ABSENCE;
  const running = graces
    .filter(({ until }) => until > from)
    .map((grace) => ({ ...grace, until: grace.until + length }));
  const last = running.at(-1);
  const until = resumedAt + OFFLINE_AFTER;
  // A quick series of restarts shares one, which keeps the list short.
  if (!last || until - last.until >= MINUTE)
    return [...running, { from, resumedAt, until, holdsAll }];
  Object.assign(last, { resumedAt, holdsAll: last.holdsAll || holdsAll });
  return running;
}

/** The grace that holds back a machine's cleaning and expiry deadlines at `at`, if one does. */
export function holdingGrace({ firstHeartbeat }, at, { graces = [] }) {
  for (const grace of graces) {
    const { holdsAll, from, until } = grace;
    if (holdsAll && firstHeartbeat <= from && from <= at && at < until) return grace;
  }
}
