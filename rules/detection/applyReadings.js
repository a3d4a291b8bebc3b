import { cleaningDueAt, OVERDUE_AFTER } from '../machines/cleaning.js';
import { isLow } from '../machines/slots.js';
import { applySlotReading } from '../reports/slotReadings.js';
import { DAY } from '../time/units.js';
import { checkCleaning, checkSlot } from './conditions.js';
import { offlineFrom, OFFLINE_AFTER, onlineUntil } from './connectivity.js';
import { correct, followLateSlots, forgetOldBacklog } from './corrections.js';
import { dueAtOf } from './evaluate.js';
import { holdingGrace } from './graces.js';

// What a machine's readings do to it, each at its own time.

// A heartbeat further back than this is likelier a reset clock than the machine's true first day.
const LONGEST_BACKLOG = 90 * DAY;

function applyHeartbeat(book, heartbeat, context) {
  const { state, outcome } = book;
  if (state.lastHeartbeat === null) {
    // One that is back after a removal has been silent since its return.
    const silentFrom = state.inServiceSince + OFFLINE_AFTER;
    if (state.firstHeartbeat !== null) book.addPast('offline', silentFrom, heartbeat);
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
  const { flavorName, quantityPct, expiresAt, parLevelPct } = slot;
  if (!applySlotReading(state, reading, at)) return;
  outcome.changed = true;
  const isSameDate = slot.expiresAt === expiresAt;
  const isUneventful = isSameDate && !isLow(slot) && state.problems.length === 0;
  if (isUneventful || at < state.inServiceSince) return;
  const before = { slot: slot.slot, flavorName, quantityPct, expiresAt, parLevelPct };
  const heldFrom = isSameDate ? holdingGrace(state, context.now, context)?.from : Infinity;
  // In a backlog, what the slot held may have expired since the reading before.
  if (!isSameDate || slot.quantityPct === 0) checkSlot(book, before, at, { heldFrom });
  const isReplaced = (was, is) => was !== null && was !== is;
  const isNewStock =
    isReplaced(expiresAt, slot.expiresAt) || isReplaced(flavorName, slot.flavorName);
  checkSlot(book, slot, at, { loadedAt: isNewStock ? at : -Infinity, heldFrom });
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

/** Makes the cleaning problems from `from` to `until` those of a machine due at `dueAt`. */
function restate({ state, outcome }, from, dueAt, until, isOver) {
  for (const [type, deadline] of [
    ['cleaning_due', dueAt],
    ['cleaning_overdue', dueAt + OVERDUE_AFTER],
  ]) {
    correct(outcome, 'absent', type, from, isOver ? Math.min(deadline, until) : until);
    if (isOver) correct(outcome, 'present', type, Math.max(deadline, state.inServiceSince), until);
  }
}

/** `cleanedAt` has the times of the cleanings that count, from the last that no redating touched. */
function applyRedating(book, { cleanedAt, changedFrom }, { machine, now }) {
  const { state, outcome } = book;
  const dueAfter = (lastCleanedAt) => dueAtOf({ ...state, lastCleanedAt }, machine);
  outcome.changed = true;
  state.lastCleanedAt = cleanedAt.at(-1) ?? null;
  if (state.lastCleanedAt !== null && state.lastCleanedAt >= state.inServiceSince) {
    checkCleaning(book, dueAfter(state.lastCleanedAt), state.lastCleanedAt);
  }
  [null, ...cleanedAt].forEach((at, index) => {
    const until = cleanedAt[index] ?? now;
    const from = Math.max(at ?? changedFrom, state.inServiceSince);
    if (until >= changedFrom) restate(book, from, dueAfter(at), until, index < cleanedAt.length);
  });
}

/** Applies the readings of one request. */
export function applyReadings(book, readings, context) {
  const { revision } = readings.at(-1);
  if (revision?.heartbeatsEarlyBy) redateHeartbeats(book, revision.heartbeatsEarlyBy, context.now);
  forgetOldBacklog(book.state, context.now);
  for (const reading of byTime(readings)) applyReading(book, reading, context);
  if (revision?.cleanedAt) applyRedating(book, revision, context);
}
