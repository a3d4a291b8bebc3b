import { HOUR, soonest, toMs } from '../time/units.js';

export const SLOT_COUNT = 8;
export const DEFAULT_PAR_PCT = 30;
export const EXPIRING_WITHIN = 48 * HOUR;
const WORTH_USING_ABOVE_PCT = 20;

/** Worst first. */
export const SLOT_PROBLEMS = ['empty', 'expired', 'expiring', 'low'];

export const isInUse = (slot) => slot.flavorName !== null;
export const isEmpty = (slot) => slot.quantityPct === 0;
export const isLow = (slot) => slot.quantityPct !== null && slot.quantityPct <= slot.parLevelPct;

/** In milliseconds. An unknown expiry never comes. */
export const expiryOf = (slot) => toMs(slot.expiresAt) ?? Infinity;
export const isExpired = (expiry, now) => expiry <= now;
export const isNearExpiry = (expiry, now) => expiry - EXPIRING_WITHIN <= now;

/** When time alone next changes the freshness of something that expires at `expiry`. */
export const nextFreshnessChange = (expiry, now) =>
  soonest(soonest(Infinity, expiry, now), expiry - EXPIRING_WITHIN, now);

/**
 * One of SLOT_PROBLEMS, `ok`, `unused`, or `unknown` for a flavor without a level or a level without
 * a flavor. Callers that hold the parsed expiry pass it in.
 */
export function slotSeverity(slot, now, expiry = expiryOf(slot)) {
  if (!isInUse(slot)) return slot.quantityPct === null ? 'unused' : 'unknown';
  if (isEmpty(slot)) return 'empty';
  if (isExpired(expiry, now)) return 'expired';
  if (isNearExpiry(expiry, now)) return 'expiring';
  if (slot.quantityPct === null) return 'unknown';
  return isLow(slot) ? 'low' : 'ok';
}

export const isCriticalSlot = (severity) => severity === 'empty' || severity === 'expired';
export const isWarningSlot = (severity) => severity === 'expiring' || severity === 'low';

function slotRecommendations(slot, severity) {
  const advice = (kind, problem) => ({ ...slot, kind, problem });
  if (!SLOT_PROBLEMS.includes(severity)) return [];
  if (severity === 'empty') return [advice('refill', 'empty')];
  // Nobody should top up what has expired.
  if (severity === 'expired') return [advice('replace', 'expired')];
  const isWorthUsing = severity === 'expiring' && slot.quantityPct > WORTH_USING_ABOVE_PCT;
  return [
    ...(isWorthUsing ? [advice('use', 'expiring')] : []),
    ...(isLow(slot) ? [advice('refill', 'low')] : []),
  ];
}

/** For an assessment, worst first: a slot's fields with a `kind` (refill, replace, use) and its `problem`. */
export const recommendationsFor = ({ machine, slotSeverities }) =>
  machine.slots
    .flatMap((slot, index) => slotRecommendations(slot, slotSeverities[index]))
    .sort(
      (a, b) =>
        SLOT_PROBLEMS.indexOf(a.problem) - SLOT_PROBLEMS.indexOf(b.problem) || a.slot - b.slot,
    );

export function recommendationText({ kind, slot, expiresAt }, formatDate) {
  if (kind === 'use') return `Use or replace before ${formatDate(expiresAt)}`;
  return `${kind === 'refill' ? 'Refill' : 'Replace'} slot ${slot}`;
}
