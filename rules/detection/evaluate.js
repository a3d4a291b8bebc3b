import { cleaningDueAt, cleaningState, nextCleaningChange } from '../machines/cleaning.js';
import { priorityScore } from '../machines/priority.js';
import {
  expiryOf,
  isLow,
  isNearExpiry,
  nextFreshnessChange,
  slotSeverity,
} from '../machines/slots.js';
import { soonest } from '../time/units.js';
import { checkCleaning, checkSlot } from './conditions.js';
import { offlineFrom, onlineUntil } from './connectivity.js';
import { holdingGrace } from './graces.js';

// What the passing of time does to a machine.

export const dueAtOf = (
  { lastCleanedAt, firstHeartbeat },
  { accountSince = 0, cleaningIntervalHours },
) => cleaningDueAt(lastCleanedAt, Math.max(firstHeartbeat, accountSince), cleaningIntervalHours);

/** Parsing dates is the dearest step of a report, and ISO times sort as text. */
function firstExpiry(slots) {
  let first = slots[0];
  for (const slot of slots) {
    if (first.expiresAt === null || (slot.expiresAt ?? first.expiresAt) < first.expiresAt)
      first = slot;
  }
  return expiryOf(first);
}

/** Returns the slots' `severities`, and the `deadline` at which time alone next changes one. */
function checkSlots(book, at, heldFrom) {
  const { slots, problems } = book.state;
  const first = firstExpiry(slots);
  let deadline = nextFreshnessChange(first, at);
  if (problems.length === 0 && !isNearExpiry(first, at) && !slots.some(isLow)) {
    return { severities: [], deadline };
  }
  const severities = slots.map((slot) => {
    const expiry = expiryOf(slot);
    checkSlot(book, slot, at, { expiry, heldFrom });
    deadline = Math.min(deadline, nextFreshnessChange(expiry, at));
    return slotSeverity(slot, at, expiry);
  });
  return { severities, deadline };
}

/** Checks every condition at `at`, and returns when time alone next changes one. */
function checkAll(book, at, until, context) {
  const { state } = book;
  const from = at > until ? offlineFrom(state, until, context) : until;
  if (at > from) book.open('offline', null, from);
  const grace = holdingGrace(state, at, context);
  const dueAt = dueAtOf(state, context.machine);
  checkCleaning(book, dueAt, at, grace?.from);
  const slots = checkSlots(book, at, grace?.from);

  let deadline = Math.min(nextCleaningChange(dueAt, at), slots.deadline, grace?.until ?? Infinity);
  deadline = soonest(deadline, from + 1, at);
  for (const { clearsAt } of state.problems) deadline = soonest(deadline, clearsAt ?? Infinity, at);
  const offline = book.find('offline', null) !== undefined;
  state.score = priorityScore(offline, cleaningState(dueAt, at), slots.severities);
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
