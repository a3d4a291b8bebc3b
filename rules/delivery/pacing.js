import { MINUTE } from '../time/units.js';
import { THROTTLE_WINDOW } from './ledger.js';

// The stages that spend the hour's places. Each takes the `rings` of a user or of a device (see
// `ringsOf`) and `{limit, now}`. It returns nothing to let a notification ring now, or else
// `{reason, until}`, whose reason is null while the wait is only for company or for its turn.

/** No open critical alert waits longer to be told. */
export const LONGEST_WAIT = 20 * MINUTE;
const BURST = 2 * MINUTE;
const OVERDUE_BURST = 10 * MINUTE;

// Three rings 2 minutes apart leave 56 minutes, which the last two places cut in three.
// That is 18:40, which leaves time within `LONGEST_WAIT` for a flavor alert's minute of grouping.
const SPACED_PLACES = 2;
const SPACING = (THROTTLE_WINDOW - 2 * BURST) / (SPACED_PLACES + 1);

const placesOf = (rings) => rings.filter(({ kind }) => kind !== 'overdue');
const lastAt = (rings, test) => rings.find(test)?.at ?? -Infinity;
const waitUntil = (until, now, reason = null) => (until > now ? { reason, until } : undefined);

/** When a ring would leave `spare` more that can follow it, `SPACING` apart. */
function roomAt(rings, limit, spare) {
  const places = placesOf(rings);
  const times = Array.from({ length: Math.min(spare + 1, limit) }, (_, later) => {
    const blocking = places[limit - 1 - later]?.at ?? -Infinity;
    return blocking + THROTTLE_WINDOW - later * SPACING;
  });
  return Math.max(...times);
}

const hourlyLimit = (rings, { limit, now }) => waitUntil(roomAt(rings, limit, 0), now, 'throttled');

/** For a notification that an overdue cleaning leads. */
export const paceOverdue = (rings, { now }) =>
  waitUntil(lastAt(rings, ({ kind }) => kind === 'overdue') + OVERDUE_BURST, now);

/** For any other critical notification, whose oldest alert arose at `since`. */
export function paceCritical(rings, { limit, now }, since) {
  const burstEndsAt = lastAt(rings, ({ kind }) => kind !== 'warning') + BURST;
  // Warnings that came close together can leave places that no spacing stretches far enough.
  const latest = Math.max(since, placesOf(rings)[0]?.at ?? since) + LONGEST_WAIT;
  const turnAt = Math.max(burstEndsAt, Math.min(roomAt(rings, limit, SPACED_PLACES), latest));
  const full = hourlyLimit(rings, { limit, now });
  return full ? { ...full, until: Math.max(full.until, turnAt) } : waitUntil(turnAt, now);
}

/**
 * For the first of `count` warnings that are ready. Warnings keep to the spacing, unless they can take
 * every place of a calm hour: four alone would leave critical alerts one place for the rest of it.
 * The hour is not calm once a critical alert has a place, or while the user `isBusy`: one is about
 * to need a place, or an alert has just found none.
 */
export function paceWarning(rings, { limit, now }, { count, isBusy }) {
  const places = placesOf(rings);
  const turnAt = roomAt(rings, limit, SPACED_PLACES);
  const isCalm = !isBusy && places.every(({ kind }) => kind === 'warning');
  if (!isCalm) return waitUntil(turnAt, now, 'throttled');
  return places.length + count >= limit
    ? hourlyLimit(rings, { limit, now })
    : waitUntil(turnAt, now);
}
