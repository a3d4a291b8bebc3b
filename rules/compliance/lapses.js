import { OFFLINE_AFTER } from '../detection/connectivity.js';
import { OVERDUE_AFTER } from '../machines/cleaning.js';
import { DAY, HOUR } from '../time/units.js';
import { between, subtract, toStretch, union } from './stretches.js';

/** Senders keep what they could not deliver, but they cannot be expected to for longer than this. */
export const LONGEST_KEPT_BACKLOG = DAY;

export const counts = ({ result, withdrawnAt }) => result === 'complete' && !withdrawnAt;

/**
 * A machine's time in service: stretches within one `placement` each. One `isFresh` on arriving at
 * a store, and after a long pause. A short one only stops the clock, or it could hide any lapse.
 */
export function serviceOf({ placements, pauses, firstHeartbeat, lastHeartbeat }) {
  if (firstHeartbeat === null) return [];
  const paused = union(pauses);
  const service = [];
  let accountSince = -Infinity;
  let hasArrived = true;
  placements.forEach((placement, index) => {
    const before = placements[index - 1];
    if (before && before.accountId !== placement.accountId) accountSince = placement.startedAt;
    hasArrived ||= before.storeId !== placement.storeId || before.endedAt !== placement.startedAt;
    // One that is back after a removal shows "No data yet", and is in no rate, until it reports.
    if (lastHeartbeat === null && placement.endedAt === null) return;
    const heard = between([toStretch(placement)], firstHeartbeat, Infinity);
    for (const { start, end } of subtract(heard, paused)) {
      const isFresh = hasArrived || start - service.at(-1).end > OVERDUE_AFTER;
      service.push({ start, end, placement, accountSince, isFresh });
      hasArrived = false;
    }
  });
  return service;
}

/**
 * Yields `{dueAt, storeId}` for each cleaning that stayed due for 4 hours in service, between the
 * cleanings at `cleanedAt` and `nextAt`. What fell due out of service falls due on the return.
 */
function* lapsesBetween(cleanedAt, nextAt, service, firstHeartbeat) {
  let countedFrom;
  let dueFor;
  for (const { start, end, placement, accountSince, isFresh } of service) {
    if (end <= cleanedAt) continue;
    if (start > nextAt) return;
    if (isFresh || countedFrom === undefined) {
      countedFrom = cleanedAt > accountSince ? cleanedAt : Math.max(firstHeartbeat, accountSince);
      dueFor = 0;
    }
    const interval = placement.cleaningIntervalHours * HOUR;
    let dueAt = Math.max(countedFrom + interval, start - dueFor);
    for (; dueAt + OVERDUE_AFTER <= Math.min(nextAt, end - 1); dueAt += interval) {
      yield { dueAt, storeId: placement.storeId };
      countedFrom = dueAt;
    }
    dueFor = Math.max(0, end - dueAt);
  }
}

/**
 * The `lapses` that fall due in a span. Each has a `state`: it `lapsed`, it is `coming` unless the
 * machine is cleaned, or its cleaning may have been done while the service was down, so that it is
 * `awaited` or, after a long downtime, `unknown`. The times `leftOverdue` each run from a store's
 * first lapse to the cleaning that they were `endedBy`.
 */
export function findLapses(past, service, span) {
  const { now, down } = span;
  const { since, until } = span.timesAt(past.placements);
  const stateOf = ({ dueAt }, cleanedAt, next) => {
    const overdueAt = dueAt + OVERDUE_AFTER;
    if (overdueAt > now) return 'coming';
    for (const { start, end } of down) {
      if (cleanedAt > start || overdueAt < start) continue;
      const wasDownThroughout = start <= dueAt && overdueAt <= end;
      if (wasDownThroughout && end - start > LONGEST_KEPT_BACKLOG) return 'unknown';
      if (!next && now < end + OFFLINE_AFTER) return 'awaited';
    }
    return 'lapsed';
  };

  const lapses = [];
  const leftOverdue = [];
  let cleanedAt = past.cleanedBefore ?? -Infinity;
  for (const next of [...past.cleanings.filter(counts), null]) {
    const nextAt = next?.at ?? until;
    for (const lapse of lapsesBetween(cleanedAt, nextAt, service, past.firstHeartbeat)) {
      lapse.state = stateOf(lapse, cleanedAt, next);
      if (lapse.dueAt >= since) lapses.push(lapse);
      const { dueAt, storeId, state } = lapse;
      const last = leftOverdue.at(-1);
      if (state === 'lapsed' && (last?.endedBy !== next || last.storeId !== storeId)) {
        leftOverdue.push({ start: dueAt + OVERDUE_AFTER, end: nextAt, storeId, endedBy: next });
      }
    }
    cleanedAt = nextAt;
  }
  return { lapses, leftOverdue };
}
