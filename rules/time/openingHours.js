import { dayAt } from './days.js';
import { DAY, MINUTE } from './units.js';
import { fromWallClock } from './wallClock.js';

// Opening hours are stored in one spelling: "06:00-23:00", or "Mon-Fri 06:00-23:00; Sat 08:00-20:00".
// A day that is not named is closed. A closing time no later than the opening is the next day's.

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const PART = /^(?:(\w{3})(?:-(\w{3}))? )?(\d\d:\d\d)-(\d\d:\d\d)$/;
const MOST_REMEMBERED = 1000;

const sinceMidnight = (clock) => (Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3))) * MINUTE;
// Day 0, 1 January 1970, was a Thursday.
const weekdayOf = (day) => (((day + 3) % 7) + 7) % 7;

/** For each weekday, its `{opens, closes}` in milliseconds since midnight, earliest first. */
function parseWeek(openHours) {
  const week = WEEKDAYS.map(() => []);
  for (const part of openHours.split('; ')) {
    const [, first, last = first, from, to] = PART.exec(part);
    const [opens, closes] = [from, to].map(sinceMidnight);
    const start = first ? WEEKDAYS.indexOf(first) : 0;
    const count = first ? ((WEEKDAYS.indexOf(last) - start + 7) % 7) + 1 : 7;
    for (let day = start; day < start + count; day++) {
      week[day % 7].push({ opens, closes: closes > opens ? closes : closes + DAY });
    }
  }
  return week.map((shifts) => shifts.sort((a, b) => a.opens - b.opens));
}

const weeks = new Map();
function weekOf(openHours) {
  if (weeks.size >= MOST_REMEMBERED) weeks.clear();
  if (!weeks.has(openHours)) weeks.set(openHours, parseWeek(openHours));
  return weeks.get(openHours);
}

/**
 * Yields each unbroken `{start, end}` in which a store is open and that ends after `from`, up to the
 * first that starts after `until`. A stretch that began before the day before `from` starts there.
 */
export function* openStretches({ openHours, timezone }, from, until) {
  const week = weekOf(openHours);
  const lastDay = dayAt(until, timezone) + WEEKDAYS.length;
  let stretch = null;
  for (let day = dayAt(from, timezone) - 1; day <= lastDay; day++) {
    for (const { opens, closes } of week[weekdayOf(day)]) {
      const [start, end] = [opens, closes].map((time) => fromWallClock(day * DAY + time, timezone));
      if (stretch && start <= stretch.end) {
        stretch.end = Math.max(stretch.end, end);
        continue;
      }
      if (stretch?.end > from) yield stretch;
      if (stretch?.start > until) return;
      stretch = { start, end };
    }
  }
  yield stretch;
}

/** When the store opened, if it is open at `time`, or else when it next opens. */
export const openingAround = (place, time) => openStretches(place, time, time).next().value.start;
