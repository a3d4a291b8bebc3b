import {
  cleaningDueAt,
  cleaningState,
  nextCleaningChange,
  OVERDUE_AFTER,
} from '../machines/cleaning.js';
import { priorityScore } from '../machines/priority.js';
import { expiryOf, nextFreshnessChange, slotSeverity } from '../machines/slots.js';
import { applySlotReading, neverTaken, unusedSlots } from '../reports/slotReadings.js';
import { DAY, MINUTE, soonest } from '../time/units.js';
import { checkCleaning, checkSlot } from './conditions.js';
import { offlineFrom, OFFLINE_AFTER, onlineUntil } from './connectivity.js';
import { correct, followLateSlots, forgetOldBacklog } from './corrections.js';
import { holdingGrace } from './graces.js';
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

const dueAtOf = ({ lastCleanedAt, firstHeartbeat }, { accountSince = 0, cleaningIntervalHours }) =>
  cleaningDueAt(lastCleanedAt, Math.max(firstHeartbeat, accountSince), cleaningIntervalHours);

function applyHeartbeat(book, heartbeat, context) {
  const { state, outcome } = book;
  if (state.lastHeartbeat === null) {
    state.firstHeartbeat ??= heartbeat;
    state.lastHeartbeat = heartbeat;
    outcome.changed = true;
  } else if (heartbeat > state.lastHeartbeat) {
    const until = onlineUntil(state, context);
    const from = heartbeat > until ? offlineFrom(state, until, context) : until;
    if (heartbeat > from) book.open('offline', null, from);
    book.end('offline', null, heartbeat);
    state.lastHeartbeat = heartbeat;
  } else if (heartbeat >= state.firstHeartbeat) {
    if (heartbeat === state.lastHeartbeat) return;
    correct(outcome, 'absent', 'offline', heartbeat, heartbeat + OFFLINE_AFTER);
  } else if (heartbeat > context.now - LONGEST_BACKLOG) {
    book.addPast('offline', heartbeat + OFFLINE_AFTER, state.firstHeartbeat);
    state.firstHeartbeat = heartbeat;
    outcome.changed = true;
  }
}

function applySlot(book, reading, at, context) {
  const { state, outcome } = book;
  const slot = state.slots[reading.slot - 1];
  const before = { ...slot };
  if (!applySlotReading(state, reading, at)) return;
  outcome.changed = true;
  if (at < state.inServiceSince) return;
  const isSameDate = slot.expiresAt === before.expiresAt;
  const heldFrom = isSameDate ? holdingGrace(state, context.now, context)?.from : Infinity;
  // In a backlog, what the slot held may have expired since the reading before.
  if (!isSameDate || slot.quantityPct === 0) checkSlot(book, before, at, { heldFrom });
  const loadedAt = before.expiresAt !== null && !isSameDate ? at : -Infinity;
  checkSlot(book, slot, at, { loadedAt, heldFrom });
}

/** A cleaning that is not the last one still ends the problems of its own time. */
function correctForCleaning(outcome, at, { cleaningIntervalHours }) {
  const dueAt = cleaningDueAt(at, null, cleaningIntervalHours);
  correct(outcome, 'absent', 'cleaning_due', at, dueAt);
  correct(outcome, 'absent', 'cleaning_overdue', at, dueAt + OVERDUE_AFTER);
}

function applyCleaning(book, { at, result }, { machine, now }) {
  const { state, outcome } = book;
  outcome.changed = true;
  if (result !== 'complete' || at < (machine.accountSince ?? 0)) return;
  // A last cleaning that is still to come was dated by a server whose clock was fast.
  if (at <= state.lastCleanedAt && state.lastCleanedAt <= now) {
    return correctForCleaning(outcome, at, machine);
  }
  if (at >= state.inServiceSince) checkCleaning(book, dueAtOf(state, machine), at);
  state.lastCleanedAt = at;
  if (at >= state.inServiceSince) checkCleaning(book, dueAtOf(state, machine), at);
}

const byTime = (list) => (list.length > 1 ? [...list].sort((a, b) => a.at - b.at) : list);

function applyReading(book, reading, context) {
  const { at, heartbeat } = reading;
  if (at < book.state.lastHeartbeat) followLateSlots(book, reading, context.now);
  applyHeartbeat(book, heartbeat, context);
  if (at < heartbeat - OFFLINE_AFTER) {
    correct(book.outcome, 'accounted', 'offline', at, at + OFFLINE_AFTER);
  }
  for (const slot of reading.slots) applySlot(book, slot, at, context);
  for (const cleaning of byTime(reading.cleanings)) applyCleaning(book, cleaning, context);
}

/** Undoes the outage that a relay's slow clock made up before it was understood. */
function redateHeartbeats(book, earlyBy, now) {
  const { state } = book;
  book.end('offline', null, -Infinity);
  state.firstHeartbeat = Math.min(now, state.firstHeartbeat + earlyBy);
  state.lastHeartbeat = Math.min(now, state.lastHeartbeat + earlyBy);
}

/** `moved` are the cleanings that were dated again, and `lastCleanedAt` is the last one now. */
function applyRedating(book, { moved, lastCleanedAt }, { machine }) {
  book.outcome.changed = true;
  book.state.lastCleanedAt = lastCleanedAt;
  if (lastCleanedAt !== null && lastCleanedAt >= book.state.inServiceSince) {
    checkCleaning(book, dueAtOf(book.state, machine), lastCleanedAt);
  }
  for (const { at, result } of moved) {
    if (result === 'complete') correctForCleaning(book.outcome, at, machine);
  }
}

function applyRequest(book, readings, context) {
  const { revision } = readings.at(-1);
  if (revision?.heartbeatsEarlyBy) redateHeartbeats(book, revision.heartbeatsEarlyBy, context.now);
  forgetOldBacklog(book.state, context.now);
  for (const reading of byTime(readings)) applyReading(book, reading, context);
  if (revision?.moved?.length > 0) applyRedating(book, revision, context);
}

/** After the server's clock stepped back, what was heard "later" must not outrank what comes. */
function forgetTheFuture(state, now) {
  state.lastHeartbeat = now;
  state.onlineSince &&= Math.min(state.onlineSince, now);
  state.takenAt = state.takenAt.map((at) => (at > now - OFFLINE_AFTER ? now - OFFLINE_AFTER : at));
  state.nextDeadline = now;
  state.clock = null;
}

/** Checks every condition at `at`, and returns when time alone next changes one. */
function checkAll(book, at, until, context) {
  const { state } = book;
  const from = at > until ? offlineFrom(state, until, context) : until;
  if (at > from) book.open('offline', null, from);
  const grace = holdingGrace(state, at, context);
  const dueAt = dueAtOf(state, context.machine);
  checkCleaning(book, dueAt, at, grace?.from);

  let deadline = soonest(nextCleaningChange(dueAt, at), from + 1, at);
  if (grace) deadline = Math.min(deadline, grace.until);
  const severities = state.slots.map((slot) => {
    const expiry = expiryOf(slot);
    checkSlot(book, slot, at, { expiry, heldFrom: grace?.from });
    deadline = Math.min(deadline, nextFreshnessChange(expiry, at));
    return slotSeverity(slot, at, expiry);
  });
  for (const { clearsAt } of state.problems) deadline = soonest(deadline, clearsAt ?? Infinity, at);
  const offline = book.find('offline', null) !== undefined;
  state.score = priorityScore(offline, cleaningState(dueAt, at), severities);
  return deadline;
}

/** Brings the state up to the instant `at`. Until it is in service, a machine has no problems. */
export function evaluate(book, at, context) {
  const { state, outcome } = book;
  let deadline = soonest(Infinity, state.inServiceSince, at);
  state.score = 0;
  if (state.lastHeartbeat !== null) {
    const until = onlineUntil(state, context);
    const wasOnline = state.onlineSince !== null;
    state.onlineSince = at > until ? null : (state.onlineSince ?? at);
    outcome.changed ||= wasOnline === at > until;
    deadline =
      at < state.inServiceSince
        ? soonest(deadline, until + 1, at)
        : checkAll(book, at, until, context);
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
    applyRequest(book, readings, context);
    evaluate(book, now, context);
  }
  if (outcome.changed) state.updatedAt = now;
  return outcome;
}
