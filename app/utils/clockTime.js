import { offsetAt } from '../../rules/time/days';
import { DAY, MINUTE, toIso } from '../../rules/time/units';

/** What a zone's clocks show at an instant, as `HH:mm`. */
export const clockAt = (time, zone) => toIso(time + offsetAt(time, zone)).slice(11, 16);

/** The last instant at which a zone's clocks showed `HH:mm`, and never more than 24 hours back. */
export function lastTimeAt(clock, zone, now) {
  const offsets = [offsetAt(now, zone), offsetAt(now - DAY, zone)];
  const wanted = Date.parse(`1970-01-01T${clock}Z`);
  const candidates = offsets.map((offset) => now - ((now + offset - wanted) % DAY));
  // When the clocks changed, a time may have come twice, or not at all.
  const real = candidates.filter((time) => clockAt(time, zone) === clock);
  const time = Math.max(...(real.length > 0 ? real : candidates));
  // It must still be within the 24 hours when it arrives.
  return Math.max(time, now - DAY + MINUTE);
}
