import { offsetAt } from './days.js';
import { DAY } from './units.js';

/**
 * The instant at which a zone's clocks show `wallClock`, which is that reading taken as UTC.
 * Of an hour that comes twice it is the later one, unless only the earlier is by `notAfter`.
 * In an hour that is skipped, the clocks are taken not to have been put forward yet.
 */
export function fromWallClock(wallClock, zone, notAfter = Infinity) {
  const [early, late] = [-DAY, DAY].map((near) => wallClock - offsetAt(wallClock + near, zone));
  const shows = (time) => time + offsetAt(time, zone) === wallClock;
  if (early === late || !shows(late)) return early;
  return late > notAfter && shows(early) ? early : late;
}
