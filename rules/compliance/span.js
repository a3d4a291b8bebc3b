import { OVERDUE_AFTER } from '../machines/cleaning.js';
import { dayAt, startOfDay } from '../time/days.js';
import { openStretches } from '../time/openingHours.js';
import { DAY } from '../time/units.js';
import { union } from './stretches.js';

const ALWAYS = [{ start: -Infinity, end: Infinity }];

/** Each zone's own today. */
export const TODAY = { last: 1 };

/** The days `{from, to}` that `days` can mean in any zone. */
export function daysAround(days, now) {
  const todayInUtc = Math.floor(now / DAY);
  const { from = todayInUtc - days.last, to = Infinity } = days;
  return { from, to: Math.min(to, todayInUtc + 1) };
}

/** Times that enclose `days` in every zone, with hours to spare. */
export function timesAround(days, now) {
  const { from, to } = daysAround(days, now);
  return { since: (from - 1) * DAY, until: (to + 2) * DAY };
}

/**
 * Some local days, as they stand at `now`. `days` is `{from, to}`, or `{last}` for that many days
 * up to each zone's own today. `downtimes` are the times when the service was down.
 */
export class Span {
  #byZone = new Map();
  #openTimes = new Map();

  constructor(days, { now, downtimes = [] }) {
    Object.assign(this, { days, now, down: union(downtimes) });
  }

  /** `{from, to, today}` as days, and their `start` and `end`, which is tonight at the latest. */
  in(zone) {
    return this.#byZone.get(zone) ?? this.#byZone.set(zone, this.#daysIn(zone)).get(zone);
  }

  #daysIn(zone) {
    const today = dayAt(this.now, zone);
    const { from = today - this.days.last + 1, to = today } = this.days;
    const [start, end] = [startOfDay(from, zone), startOfDay(Math.min(to, today) + 1, zone)];
    return { from, to, today, start, end };
  }

  /** The times of the span at any of these placements, and the hours after that decide its lapses. */
  timesAt(placements) {
    let [since, until] = [Infinity, -Infinity];
    for (const { timezone } of placements) {
      const { start, end } = this.in(timezone);
      since = Math.min(since, start);
      until = Math.max(until, end + OVERDUE_AFTER);
    }
    return { since, until };
  }

  /** When a placement's store is open, from `since` at the latest until the end of the span. */
  openTimes(placement, since) {
    if (!placement.openHours) return ALWAYS;
    const key = `${placement.timezone} ${placement.openHours}`;
    if (!(this.#openTimes.get(key)?.since <= since)) {
      const stretches = [...openStretches(placement, since, this.in(placement.timezone).end)];
      this.#openTimes.set(key, { since, stretches });
    }
    return this.#openTimes.get(key).stretches;
  }
}
