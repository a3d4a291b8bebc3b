import { hasLateReports } from '../reports/backlog.js';
import { isCurrent } from '../reports/senderClock.js';
import { neverTaken, unusedSlots } from '../reports/slotReadings.js';
import { MINUTE } from '../time/units.js';
import { applyReadings } from './applyReadings.js';
import { OFFLINE_AFTER } from './connectivity.js';
import { evaluate, passDeadlines } from './evaluate.js';
import { emptyOutcome, ProblemBook } from './problems.js';

/**
 * All that is known of a machine that has never reported.
 * @returns {import('../records.js').MachineState}
 */
export const newMachineState = () => ({
  firstHeartbeat: null,
  lastHeartbeat: null,
  onlineSince: null,
  inServiceSince: 0,
  lastCleanedAt: null,
  updatedAt: null,
  relay: null,
  clock: null,
  clockErrorMs: 0,
  warnings: [],
  lateSlots: null,
  cleaningRoomAt: 0,
  slots: unusedSlots(),
  takenAt: neverTaken(),
  problems: [],
  score: 0,
  nextDeadline: null,
});

/** After the server's clock stepped back, what was heard "later" must not outrank what comes. */
function forgetTheFuture(state, now) {
  state.lastHeartbeat = now;
  state.onlineSince &&= Math.min(state.onlineSince, now);
  state.takenAt = state.takenAt.map((at) => (at > now - OFFLINE_AFTER ? now - OFFLINE_AFTER : at));
  state.nextDeadline = now;
  state.clock = null;
}

const isBehind = ({ takenAt }, readings, now) =>
  ![...takenAt, ...readings.map(({ at }) => at)].some((at) => isCurrent(at, now));

/**
 * The one step of change detection: passes the machine's deadlines up to `now`, then applies the
 * readings of one request. Updates `state` in place.
 *
 * `context` is `{machine, now, graces}`, the last being optional (see graces.js).
 * Readings must hold only cleanings that are new. The outcome gathers the problems to store, the
 * changes that raise or clear alerts, and whether clients need the machine again.
 */
export function monitorMachine(state, readings, context, outcome = emptyOutcome()) {
  const { now } = context;
  const book = new ProblemBook(state, outcome);
  if (state.lastHeartbeat > now + MINUTE) forgetTheFuture(state, now);
  // At one instant, reports come before deadlines.
  passDeadlines(book, readings.length > 0 ? now - 1 : now, context);
  if (readings.length > 0) {
    applyReadings(book, readings, context);
    evaluate(book, now, context);
    if (hasLateReports(state.clock)) book.noteBacklog(isBehind(state, readings, now), now);
  }
  if (outcome.changed) state.updatedAt = now;
  return outcome;
}
