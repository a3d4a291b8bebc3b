import { STEP_BELOW } from '../alertTypes.js';
import { isEmpty, isExpired, isInUse, isLow, isNearExpiry } from '../machines/slots.js';
import { MINUTE } from '../time/units.js';

// A level sensor wobbles around a threshold, so a stock condition clears only on a clear rise or
// after staying above for a while.
const CLEAR_RISE_PCT = 5;
const SETTLE_TIME = 15 * MINUTE;

/**
 * Opens and clears one machine's conditions at one instant. `open` is its list of
 * `{type, slot, clearsAt}`, changed in place. A condition that is already open raises nothing.
 */
export class ConditionCheck {
  constructor(open, at, changes) {
    this.open = open;
    this.at = at;
    this.changes = changes;
  }

  find(type, slot) {
    return this.open.find((condition) => condition.type === type && condition.slot === slot);
  }

  set(type, slot, isOn, { flavorName = null, silently = false, since = this.at } = {}) {
    const condition = this.find(type, slot);
    if (isOn && !condition) {
      this.open.push({ type, slot, clearsAt: null });
      if (!silently) this.changes.push({ raised: true, type, slot, flavorName, at: since });
    } else if (!isOn && condition) {
      this.open.splice(this.open.indexOf(condition), 1);
      this.changes.push({ raised: false, type, slot, flavorName, at: this.at });
    }
  }

  // The lower step opens silently under the top one, so that getting better never alerts.
  ladder(top, slot, isTop, isLower, flavorName) {
    if (!isLower && (this.open.length === 0 || !this.find(STEP_BELOW[top], slot))) return;
    this.set(top, slot, isTop, { flavorName });
    this.set(STEP_BELOW[top], slot, isLower, { flavorName, silently: isTop });
  }

  connectivity(offline, since) {
    this.set('offline', null, offline, { since });
  }

  cleaning(state) {
    this.ladder('cleaning_overdue', null, state === 'overdue', state !== 'ok');
  }

  stockHolds(type, slot, isBelow, threshold) {
    const condition = this.find(type, slot.slot);
    if (!condition) return isBelow;
    if (isBelow) {
      condition.clearsAt = null;
      return true;
    }
    if (slot.quantityPct === null || slot.quantityPct >= threshold + CLEAR_RISE_PCT) return false;
    condition.clearsAt ??= this.at + SETTLE_TIME;
    return this.at < condition.clearsAt;
  }

  slot(slot, expiry) {
    const inUse = isInUse(slot);
    const empty = inUse && this.stockHolds('flavor_empty', slot, isEmpty(slot), 0);
    const low = inUse && this.stockHolds('flavor_low', slot, isLow(slot), slot.parLevelPct);
    this.ladder('flavor_empty', slot.slot, empty, low || empty, slot.flavorName);

    // Nothing is left to spoil in an empty slot, so its freshness can clear but not open.
    const mayHold = (type) => inUse && (!empty || this.find(type, slot.slot) !== undefined);
    const expired = isExpired(expiry, this.at) && mayHold('flavor_expired');
    const expiring = isNearExpiry(expiry, this.at) && mayHold('flavor_expiring');
    this.ladder('flavor_expired', slot.slot, expired, expiring, slot.flavorName);
  }
}

/** The open conditions as changes at `at`, for a user who has only now gained the machine. */
export function openConditionsAsChanges({ open, slots }, at) {
  const hides = (top, { type, slot }) =>
    top.slot === slot &&
    top.type !== type &&
    (top.type === 'flavor_empty' || STEP_BELOW[top.type] === type);
  return open
    .filter((condition) => !open.some((top) => hides(top, condition)))
    .map(({ type, slot }) => {
      const flavorName = slot === null ? null : slots[slot - 1].flavorName;
      return { raised: true, type, slot, flavorName, at };
    });
}
