import { HOUR } from '../time/units.js';
import { evaluate, passDeadlines } from './evaluate.js';
import { newMachineState } from './monitor.js';
import { emptyOutcome, ProblemBook } from './problems.js';

// What people do to a machine, as opposed to what it reports. Each is `(book, now) => void`.

/** As `monitorMachine`, with one of the interventions below in place of readings. */
export function intervene(state, intervention, context, outcome = emptyOutcome()) {
  const { now } = context;
  const book = new ProblemBook(state, outcome);
  passDeadlines(book, now, context);
  intervention(book, now);
  evaluate(book, now, context);
  outcome.changed = true;
  if (state.lastHeartbeat !== null) state.updatedAt = now;
  return outcome;
}

/** For a change of interval or opening hours, or of anything else that clients must fetch again. */
export const lookAgain = (book, now) => {
  book.notBefore = now;
};

/** What is still wrong at `until` starts afresh then, and so alerts once. */
export const pauseUntil = (until) => (book, now) => {
  book.endAll(now, 'pause');
  book.state.inServiceSince = until;
};

export const endPause = (book, now) => {
  book.state.inServiceSince = Math.min(now, book.state.inServiceSince);
};

/** The old store's problems end, and what is still wrong starts afresh at the new one. */
export const moveStore = (book, now) => {
  book.endAll(now, 'move');
  book.settle(now);
  book.state.inServiceSince = now;
};

export const moveAccount = (book, now) => {
  moveStore(book, now);
  book.state.lastCleanedAt = null;
};

/** Should it come back, it shows "No data yet" until it reports, and its last cleaning stands. */
export const remove = (book, now) => {
  book.endAll(now, 'removal');
  const { firstHeartbeat, lastCleanedAt } = book.state;
  Object.assign(book.state, newMachineState(), { firstHeartbeat, lastCleanedAt });
};

export const returnToService = (book, now) => {
  book.state.inServiceSince = now;
};

/**
 * After the server's clock was put back: a deadline that only seemed to have passed never did,
 * nor did a pause end. One that is about to pass stands, or people would be told of it twice.
 */
export const retractTheFuture = (book, now) => {
  const { problems, inServiceSince } = book.state;
  const isToCome = ({ startedAt }) => startedAt > now + HOUR || inServiceSince > now;
  for (const { type, slot } of problems.filter(isToCome)) book.end(type, slot, -Infinity);
};

/** For a cleaning that was recorded by hand or withdrawn: `at` is the last one that now counts. */
export const setLastCleaned = (at) => (book, now) => {
  const { state } = book;
  if (at > (state.lastCleanedAt ?? -Infinity)) {
    for (const type of ['cleaning_overdue', 'cleaning_due'])
      book.end(type, null, Math.min(at, now));
  }
  state.lastCleanedAt = at;
};
