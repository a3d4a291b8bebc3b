import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';

// Times are milliseconds or ISO strings. `zone` is a store's IANA zone; without it, the phone's.

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  zonedTime: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  date: { month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
  weekday: { weekday: 'short' },
  day: { year: 'numeric', month: '2-digit', day: '2-digit' },
};

// Making a formatter costs far more than using one.
const formatters = new Map();

function createFormatter(style, zone, locale) {
  try {
    return new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: zone });
  } catch {
    // An older phone lacks the newest zones. The same instant on its own clock is still true.
    return new Intl.DateTimeFormat(locale, STYLES[style]);
  }
}

function format(style, time, zone, locale) {
  const key = `${style} ${zone} ${locale}`;
  if (!formatters.has(key)) formatters.set(key, createFormatter(style, zone, locale));
  return formatters.get(key).format(new Date(time));
}

/** The local day as YYYY-MM-DD. */
export function dayOf(time, zone) {
  const [month, day, year] = format('day', time, zone, 'en-US').split('/');
  return `${year}-${month}-${day}`;
}

/** "2:05 PM", with the zone ("2:05 PM CST") when the phone's clock reads differently. */
export function formatTime(time, zone) {
  const clock = format('time', time, zone);
  const sameAsPhone =
    !zone || (clock === format('time', time) && dayOf(time, zone) === dayOf(time));
  return sameAsPhone ? clock : format('zonedTime', time, zone);
}

/** The first formatter loads the system's locale data, for which no screen should have to wait. */
export const prepareFormats = () => [dayOf(0), formatTime(0)];

/** "Jan 6", with the year when `now` is given and lies in another. */
export function formatDate(time, zone, now = time) {
  const year = dayOf(time, zone).slice(0, 4);
  const date = format('date', time, zone);
  return dayOf(now, zone).startsWith(year) ? date : `${date}, ${year}`;
}

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const nearDayName = (time, zone, now) =>
  NEAR_DAYS[(Date.parse(dayOf(time, zone)) - Date.parse(dayOf(now, zone))) / DAY];

/** "Jan 6, 2:05 PM". Given `now`, a near day is named: "Today, 2:05 PM". */
export function formatDateTime(time, zone, now) {
  const day = (now && nearDayName(time, zone, now)) || formatDate(time, zone, now);
  return `${day}, ${formatTime(time, zone)}`;
}

/** For a date heading: "Today", "Yesterday" or "Monday, January 4". */
export const formatDayHeading = (time, zone, now) =>
  nearDayName(time, zone, now) ?? format('longDate', time, zone);

/** For a YYYY-MM-DD day, which has no zone. `style` is `date`, `longDate` or `weekday`. */
export const formatDay = (day, style = 'date') => format(style, day, 'UTC');

export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 flavor", "1,200 machines". */
export const plural = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

// Hours run to 72, as cleaning is counted in them.
const DAYS_FROM = 3 * DAY;

function durationParts(ms) {
  const count = (unit, within = Infinity) => Math.floor((ms % within) / unit);
  const rest = (amount, unit) => (amount > 0 ? [`${amount} ${unit}`] : []);
  if (ms < MINUTE) return ['under 1 min'];
  if (ms < HOUR) return [`${count(MINUTE)} min`];
  if (ms < DAYS_FROM) return [`${count(HOUR)} h`, ...rest(count(MINUTE, HOUR), 'min')];
  return [plural(count(DAY), 'day'), ...rest(count(HOUR, DAY), 'h')];
}

/** How long something took: "42 min", "1 h 55 min", "4 days 3 h". */
export const formatDuration = (ms) => durationParts(ms).join(' ');

/** For a time that keeps running. From 10 hours on, one unit says enough: "31 h", "4 days". */
export const formatAge = (ms) => (ms < 10 * HOUR ? formatDuration(ms) : durationParts(ms)[0]);

export function formatAgo(time, now) {
  const elapsed = now - new Date(time).getTime();
  return elapsed < MINUTE ? 'just now' : `${formatAge(elapsed)} ago`;
}
