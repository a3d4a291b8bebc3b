import { cleaningDueAt, cleaningState, nextCleaningChange } from '../machines/cleaning.js';
import { priorityScore } from '../machines/priority.js';
import { expiryOf, nextFreshnessChange, slotSeverity } from '../machines/slots.js';
import { applySlotReading, neverTaken, unusedSlots } from '../reports/slotReadings.js';
import { DAY, soonest } from '../time/units.js';
import { checkCleaning, checkSlot } from './conditions.js';
import { offlineFrom, OFFLINE_AFTER, onlineUntil } from './connectivity.js';
import { emptyOutcome, ProblemBook } from './problems.js';

// A heartbeat further back than this is likelier a reset clock than the machine's true first day.
const LONGEST_BACKLOG = 90 * DAY;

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
  clockErrorMs: 0,
  slots: unusedSlots(),
  takenAt: neverTaken(),
  problems: [],
  score: 0,
  nextDeadline: null,
});

const dueAtOf = ({ lastCleanedAt, firstHeartbeat }, { accountSince = 0, cleaningIntervalHours }) =>
  cleaningDueAt(lastCleanedAt, Math.max(firstHeartbeat, accountSince), cleaningIntervalHours);

function applyHeartbeat(book, heartbeat, { machine, now, resumedAt }) {
  const { state, outcome } = book;
  if (state.lastHeartbeat === null) {
    state.firstHeartbeat ??= heartbeat;
    state.lastHeartbeat = heartbeat;
    outcome.changed = true;
  } else if (heartbeat > state.lastHeartbeat) {
    const until = onlineUntil(state, resumedAt);
    const from = heartbeat > until ? offlineFrom(machine, state, until) : until;
    if (heartbeat > from) book.open('offline', null, from);
    book.end('offline', null, heartbeat);
    state.lastHeartbeat = heartbeat;
  } else if (heartbeat >= state.firstHeartbeat) {
    if (heartbeat < state.lastHeartbeat) outcome.lateHeartbeats.push(heartbeat);
  } else if (heartbeat > now - LONGEST_BACKLOG) {
    book.addPast('offline', heartbeat + OFFLINE_AFTER, state.firstHeartbeat);
    state.firstHeartbeat = heartbeat;
    outcome.changed = true;
  }
}

function applySlot(book, reading, at) {
  const { state, outcome } = book;
  const slot = state.slots[reading.slot - 1];
  const before = { ...slot };
  if (!applySlotReading(state, reading, at)) return;
  outcome.changed = true;
  if (at < state.inServiceSince) return;
  // In a backlog, what the slot held may have expired since the reading before.
  if (slot.expiresAt !== before.expiresAt || slot.quantityPct === 0) checkSlot(book, before, at);
  const isNewStock = before.expiresAt !== null && slot.expiresAt !== before.expiresAt;
  checkSlot(book, slot, at, { loadedAt: isNewStock ? at : -Infinity });
}

function applyCleaning(book, { at, result }, { machine, now }) {
  const { state, outcome } = book;
  outcome.changed = true;
  const isNewest = at > (state.lastCleanedAt ?? -Infinity) && at >= (machine.accountSince ?? 0);
  if (result !== 'complete' || !isNewest) return;
  const doneAt = Math.min(at, now);
  if (doneAt >= state.inServiceSince) checkCleaning(book, dueAtOf(state, machine), doneAt);
  state.lastCleanedAt = at;
  if (doneAt >= state.inServiceSince) checkCleaning(book, dueAtOf(state, machine), doneAt);
}

const byTime = (list) => (list.length > 1 ? [...list].sort((a, b) => a.at - b.at) : list);

function applyReading(book, reading, context) {
  applyHeartbeat(book, reading.heartbeat, context);
  book.state.clockErrorMs = reading.clockErrorMs ?? book.state.clockErrorMs;
  for (const slot of reading.slots) applySlot(book, slot, reading.at);
  for (const cleaning of byTime(reading.cleanings)) applyCleaning(book, cleaning, context);
}

/** Checks every condition at `at`, and returns when time alone next changes one. */
function checkAll(book, at, machine, until) {
  const { state } = book;
  const from = at > until ? offlineFrom(machine, state, until) : until;
  if (at > from) book.open('offline', null, from);
  const dueAt = dueAtOf(state, machine);
  checkCleaning(book, dueAt, at);

  let deadline = soonest(nextCleaningChange(dueAt, at), from + 1, at);
  const severities = state.slots.map((slot) => {
    const expiry = expiryOf(slot);
    checkSlot(book, slot, at, { expiry });
    deadline = Math.min(deadline, nextFreshnessChange(expiry, at));
    return slotSeverity(slot, at, expiry);
  });
  for (const { clearsAt } of state.problems) deadline = soonest(deadline, clearsAt ?? Infinity, at);
  const offline = book.find('offline', null) !== undefined;
  state.score = priorityScore(offline, cleaningState(dueAt, at), severities);
  return deadline;
}

/** Brings the state up to the instant `at`. Until it is in service, a machine has no problems. */
export function evaluate(book, at, { machine, resumedAt }) {
  const { state, outcome } = book;
  let deadline = soonest(Infinity, state.inServiceSince, at);
  state.score = 0;
  if (state.lastHeartbeat !== null) {
    const until = onlineUntil(state, resumedAt);
    const wasOnline = state.onlineSince !== null;
    state.onlineSince = at > until ? null : (state.onlineSince ?? at);
    outcome.changed ||= wasOnline === at > until;
    deadline =
      at < state.inServiceSince
        ? soonest(deadline, until + 1, at)
        : checkAll(book, at, machine, until);
  }
  outcome.changed ||= at === state.inServiceSince;
  state.nextDeadline = deadline === Infinity ? null : deadline;
  book.settle(at);
}

/** Passes the machine's deadlines up to `until`, each at its own time. */
export function passDeadlines(book, until, context) {
  const { state } = book;
  while (state.nextDeadline !== null && state.nextDeadline <= until) {
    evaluate(book, state.nextDeadline, context);
  }
}

/**
 * The one step of change detection: passes the machine's deadlines up to `now`, then applies the
 * readings of one request. Updates `state` in place.
 *
 * `context` is `{machine, now, resumedAt}`, the last being the end of the latest server downtime.
 * Readings must hold only cleanings that are new. The outcome gathers the problems to store, the
 * changes that raise or clear alerts, and whether clients need the machine again.
 */
export function monitorMachine(state, readings, context, outcome = emptyOutcome()) {
  const { now } = context;
  const book = new ProblemBook(state, outcome);
  // At one instant, reports come before deadlines.
  passDeadlines(book, readings.length > 0 ? now - 1 : now, context);
  if (readings.length > 0) {
    for (const reading of byTime(readings)) applyReading(book, reading, context);
    evaluate(book, now, context);
  }
  if (outcome.changed) state.updatedAt = now;
  return outcome;
}
