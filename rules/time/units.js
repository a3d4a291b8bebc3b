export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const MOST_DATES = 4096;
/** By day since 1970: its text up to the "T". */
const dates = new Map();

function dateOf(day) {
  if (dates.size >= MOST_DATES) dates.clear();
  dates.set(day, new Date(day * DAY).toISOString().slice(0, -'00:00:00.000Z'.length));
  return dates.get(day);
}

const padded = (count, width) =>
  Array.from({ length: count }, (_, n) => `${n}`.padStart(width, '0'));
const [TWO_DIGITS, THREE_DIGITS] = [padded(60, 2), padded(1000, 3)];

/** As `toISOString`, which would take a sixth of the time of a fleet's sync. */
export function toIso(ms) {
  if (ms === null) return null;
  const day = Math.floor(Math.trunc(ms) / DAY);
  const time = Math.trunc(ms) - day * DAY;
  const sixtieths = (unit) => TWO_DIGITS[Math.floor(time / unit) % 60];
  const clock = `${sixtieths(HOUR)}:${sixtieths(MINUTE)}:${sixtieths(SECOND)}`;
  return `${dates.get(day) ?? dateOf(day)}${clock}.${THREE_DIGITS[time % SECOND]}Z`;
}

export const toMs = (iso) => (iso === null ? null : Date.parse(iso));

/** The earlier of `earliest` and `candidate`, counting only a candidate that is still ahead. */
export const soonest = (earliest, candidate, now) =>
  candidate > now && candidate < earliest ? candidate : earliest;
