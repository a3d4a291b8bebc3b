import { OVERDUE_AFTER } from '../machines/cleaning.js';
import {
  EXPIRING_WITHIN,
  expiryOf,
  isEmpty,
  isExpired,
  isInUse,
  isLow,
  isNearExpiry,
} from '../machines/slots.js';
import { MINUTE } from '../time/units.js';

// Each check brings a ProblemBook up to the instant `at`.

// A level sensor wobbles around a threshold, so a stock problem ends only on a clear rise or after
// staying above for a while.
const CLEAR_RISE_PCT = 5;
const SETTLE_TIME = 15 * MINUTE;

export function checkCleaning(book, dueAt, at) {
  if (at >= dueAt + OVERDUE_AFTER) book.open('cleaning_overdue', null, dueAt + OVERDUE_AFTER);
  else book.end('cleaning_overdue', null, at);
  if (at >= dueAt) book.open('cleaning_due', null, dueAt);
  else book.end('cleaning_due', null, at);
}

function stockHolds(book, type, slot, { isBelow, threshold, at }) {
  const problem = book.find(type, slot.slot);
  if (!problem || !isInUse(slot)) return isBelow && isInUse(slot);
  if (!isBelow && (slot.quantityPct === null || slot.quantityPct >= threshold + CLEAR_RISE_PCT)) {
    return false;
  }
  const clearsAt = isBelow ? null : (problem.clearsAt ?? at + SETTLE_TIME);
  if (clearsAt !== problem.clearsAt) book.update(problem, { clearsAt });
  return isBelow || at < clearsAt;
}

function set(book, type, slot, isOn, since, at) {
  if (!isOn) return book.end(type, slot.slot, at);
  if (book.find(type, slot.slot)) return;
  const expiresAt = slot.expiresAt === null ? null : expiryOf(slot);
  book.open(type, slot.slot, since, { flavorName: slot.flavorName, expiresAt });
}

/** `loadedAt` is when the slot got its stock, if it is known to have held other stock before. */
export function checkSlot(book, slot, at, { expiry = expiryOf(slot), loadedAt = -Infinity } = {}) {
  const wasEmpty = book.find('flavor_empty', slot.slot) !== undefined;
  const holds = (type, isBelow, threshold) =>
    stockHolds(book, type, slot, { isBelow, threshold, at });
  const empty = holds('flavor_empty', isEmpty(slot), 0);
  const low = holds('flavor_low', isLow(slot), slot.parLevelPct);
  set(book, 'flavor_empty', slot, empty, at, at);
  set(book, 'flavor_low', slot, low || empty, at, at);

  // Nothing is left to spoil in an empty slot, so its freshness can clear but not open.
  const mayHold = (type) => isInUse(slot) && (!empty || book.find(type, slot.slot) !== undefined);
  const heldSince = wasEmpty ? at : loadedAt;
  const expired = isExpired(expiry, at) && mayHold('flavor_expired');
  const expiring = isNearExpiry(expiry, at) && mayHold('flavor_expiring');
  set(book, 'flavor_expired', slot, expired, Math.max(expiry, heldSince), at);
  set(book, 'flavor_expiring', slot, expiring, Math.max(expiry - EXPIRING_WITHIN, heldSince), at);
}
