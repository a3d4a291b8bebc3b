import { DAY } from '../time/units.js';

const LONGEST_MUTE_DAYS = 366;

/** A mute whose end has passed is off. */
export const isMuted = ({ muted, mutedUntil }, now) =>
  Boolean(muted) && (mutedUntil ?? Infinity) > now;

/** Why a request's `{muted, mutedUntil}` cannot be followed, if it cannot. */
export function muteFault({ muted, mutedUntil = null }, now) {
  if (mutedUntil === null) return undefined;
  if (muted === false) return 'mutedUntil cannot be given with muted: false';
  return Date.parse(mutedUntil) > now + LONGEST_MUTE_DAYS * DAY
    ? `mutedUntil must be within ${LONGEST_MUTE_DAYS} days. Leave it out to mute without an end.`
    : undefined;
}

/**
 * What a request's `{muted, mutedUntil}` sets. An end alone means muted. One that has passed is no
 * fault, since the request may have waited for a connection.
 */
export function muteChange({ muted, mutedUntil }, now) {
  if (!mutedUntil) {
    if (muted !== undefined) return { muted, mutedUntil: null };
    return mutedUntil === null ? { mutedUntil } : {};
  }
  const end = Date.parse(mutedUntil);
  return end > now ? { muted: true, mutedUntil: end } : { muted: false, mutedUntil: null };
}
