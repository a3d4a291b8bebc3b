import { OVERDUE_AFTER } from '../machines/cleaning.js';
import { EXPIRING_WITHIN, expiryOf, isEmpty, isInUse, isLow } from '../machines/slots.js';
import { MINUTE } from '../time/units.js';

// Each check brings a ProblemBook up to the instant `at`. A deadline from `heldFrom` on opens
// nothing yet, because the report that would have met it may still be on its way.

// A level sensor wobbles around a threshold, so a stock problem ends only on a clear rise or after
// staying above for a while.
const CLEAR_RISE_PCT = 5;
const SETTLE_TIME = 15 * MINUTE;

function checkDeadline(book, type, deadline, at, heldFrom) {
  if (at >= deadline) {
    if (deadline < heldFrom) book.open(type, null, deadline);
    return;
  }
  // While its deadline stands, an earlier time does not end it: the clock may have stepped back.
  if (book.find(type, null)?.startedAt !== deadline) book.end(type, null, at);
}

export function checkCleaning(book, dueAt, at, heldFrom = Infinity) {
  checkDeadline(book, 'cleaning_overdue', dueAt + OVERDUE_AFTER, at, heldFrom);
  checkDeadline(book, 'cleaning_due', dueAt, at, heldFrom);
}

/** Whether a problem lasts past `at`, which it does for a while once it `seemsOver`. */
function lingers(book, problem, seemsOver, at) {
  const clearsAt = seemsOver ? (problem.clearsAt ?? at + SETTLE_TIME) : null;
  if (clearsAt !== problem.clearsAt) book.update(problem, { clearsAt });
  return !seemsOver || at < clearsAt;
}

function stockHolds(book, type, slot, isBelow, threshold, at) {
  const problem = book.find(type, slot.slot);
  if (!problem || !isInUse(slot)) return isBelow && isInUse(slot);
  // A sensor that gives no level has not seen a refill.
  if (slot.quantityPct === null) return problem.flavorName === slot.flavorName;
  return slot.quantityPct < threshold + CLEAR_RISE_PCT && lingers(book, problem, !isBelow, at);
}

function set(book, type, slot, isOn, since, at) {
  if (!isOn) return book.end(type, slot.slot, at);
  if (book.find(type, slot.slot)) return;
  const expiresAt = slot.expiresAt === null ? null : expiryOf(slot);
  book.open(type, slot.slot, since, { flavorName: slot.flavorName, expiresAt });
}

function checkFreshness(book, type, slot, { expiry, isEmptied, since, heldFrom }, deadline, at) {
  const problem = book.find(type, slot.slot);
  if (!problem) {
    const opens = at >= deadline && deadline < heldFrom && isInUse(slot) && !isEmptied;
    return set(book, type, slot, opens, Math.max(deadline, since), at);
  }
  // Nothing is left to spoil in an empty slot, so its freshness can clear but not open.
  const wasEmptyFirst = isEmptied && book.find('flavor_empty', slot.slot).startedAt < deadline;
  const isSameStock = problem.flavorName === slot.flavorName;
  const isUnknown = isSameStock && expiry === Infinity;
  const stands = at >= deadline || (isSameStock && problem.expiresAt === expiry && !wasEmptyFirst);
  const holds = isInUse(slot) && (stands || isUnknown) && lingers(book, problem, isUnknown, at);
  if (!holds) book.end(type, slot.slot, at);
}

/** `loadedAt` is when the slot got its stock, if it is known to have held other stock before. */
export function checkSlot(book, slot, at, options = {}) {
  const { expiry = expiryOf(slot), loadedAt = -Infinity, heldFrom = Infinity } = options;
  const isFine = !isLow(slot) && at < expiry - EXPIRING_WITHIN;
  if (isFine && !book.state.problems.some((problem) => problem.slot === slot.slot)) return;

  const since = book.find('flavor_empty', slot.slot) ? at : loadedAt;
  const isEmptied = stockHolds(book, 'flavor_empty', slot, isEmpty(slot), 0, at);
  const low = stockHolds(book, 'flavor_low', slot, isLow(slot), slot.parLevelPct, at);
  set(book, 'flavor_empty', slot, isEmptied, at, at);
  set(book, 'flavor_low', slot, low || isEmptied, at, at);

  const stock = { expiry, isEmptied, since, heldFrom };
  checkFreshness(book, 'flavor_expired', slot, stock, expiry, at);
  checkFreshness(book, 'flavor_expiring', slot, stock, expiry - EXPIRING_WITHIN, at);
}
