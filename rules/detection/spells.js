import { expiryOf, isEmpty, isExpired, isInUse } from '../machines/slots.js';
import { MINUTE } from '../time/units.js';

// A spell is a stretch of time in which a machine was offline or a slot held expired flavor.
// Spells follow the readings' own times, so a backlog corrects the days that it covers.

export const OFFLINE_AFTER = 10 * MINUTE;

/** The `slot` of a spell that is an outage. */
export const OUTAGE = 0;

/**
 * Records in `updates` that a spell holds, from `since` unless it is open already.
 * `open` maps a slot to the start of its open spell.
 */
export function openSpell(open, slot, since, updates) {
  if (open[slot] !== undefined) return;
  open[slot] = since;
  updates.push({ slot, startedAt: since, endedAt: null });
}

/** A spell that ends no later than it starts never happened. */
export function closeSpell(open, slot, at, updates) {
  if (open[slot] === undefined) return;
  updates.push({ slot, startedAt: open[slot], endedAt: at });
  delete open[slot];
}

export const isVoidSpell = ({ startedAt, endedAt }) => endedAt !== null && endedAt <= startedAt;

export const holdsFlavor = (slot) => isInUse(slot) && !isEmpty(slot);

export const holdsExpiredFlavor = (slot, at, expiry = expiryOf(slot)) =>
  isExpired(expiry, at) && holdsFlavor(slot);

/** Spell updates that take the time a late heartbeat vouches for out of the given outages. */
export function outagesCorrectedBy(heartbeat, outages) {
  const vouchedUntil = heartbeat + OFFLINE_AFTER;
  return outages
    .filter(({ startedAt, endedAt }) => endedAt > heartbeat && startedAt < vouchedUntil)
    .flatMap(({ startedAt, endedAt }) => [
      { slot: OUTAGE, startedAt, endedAt: heartbeat },
      ...(endedAt > vouchedUntil ? [{ slot: OUTAGE, startedAt: vouchedUntil, endedAt }] : []),
    ]);
}
