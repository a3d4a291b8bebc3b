import { LRUCache } from 'lru-cache';
import { WEEKDAYS } from '../../rules/time/openingHours.js';
import { Fault } from './cells.js';

// Turns opening hours as people type them into the spelling of rules/time/openingHours.js.

const LONGEST_TEXT = 500;
const DAY_MINUTES = 24 * 60;
const NOON = DAY_MINUTES / 2;
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const DAY_NAMES = 'mondays tuesdays wednesdays thursdays fridays saturdays sundays'.split(' ');
const EXAMPLE = 'write it like "06:00-23:00" or "Mon-Fri 6am-11pm; Sat 8am-8pm"';

const TO = String.raw` ?(?:[-‐-―−~]|to|thru|through|until|till?) ?`;
const TIME = String.raw`(?:12 ?)?(?:noon|midday|midnight)|\d\d?(?:[:.h]?\d\d(?::00)?)? ?(?:[ap]\.? ?m\.?|[ap]\b|h\b|hrs\b)?`;
const DAY = String.raw`(?:mo|tu|we|th|fr|sa|su)[a-z]*\.?|[mtwfs]\b`;

function readDay(word) {
  const typed = word.replace('.', '').replace(/^weds$/, 'wed');
  const days = EVERY_DAY.filter((day) => DAY_NAMES[day].startsWith(typed));
  if (days.length === 1) return days[0];
  throw new Fault(
    days.length > 1
      ? `has "${word}", which could be two days`
      : `cannot be read at "${word}"; ${EXAMPLE}`,
  );
}

function daysBetween(firstWord, lastWord = firstWord) {
  const [first, last] = [firstWord, lastWord].map(readDay);
  return EVERY_DAY.slice(0, ((last - first + 7) % 7) + 1).map((offset) => (first + offset) % 7);
}

/** `isMarked` has am or pm, and `isPlain24` can only be on the 24-hour clock. */
function readTime(text) {
  if (/noon|mid/.test(text)) return { minutes: text.includes('night') ? 0 : NOON, isMarked: true };
  const [, hourText, minuteText, half] = /^(\d\d?)(?:[:.h]?(\d\d)(?::00)?)?(?!\d) ?([ap])?/.exec(
    text,
  );
  const [hour, minute] = [Number(hourText), Number(minuteText ?? 0)];
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  if (minute > 59 || minutes > DAY_MINUTES || (half === 'a' && hour > 12) || hour > 24) {
    throw new Fault(`has "${text.trim()}", which is not a time of day`);
  }
  const isPlain24 = !half && (hour > 12 || hourText.startsWith('0'));
  return { minutes, isMarked: Boolean(half), isPlain24, isFull: /^\d\d:\d\d/.test(text) };
}

/** In minutes since midnight; a shift that passes midnight closes after DAY_MINUTES. */
function readShift(text, fromText, toText) {
  const [from, to] = [fromText, toText].map(readTime);
  const isSure = ({ isMarked, isPlain24 }) => isMarked || isPlain24;
  const isClear =
    (isSure(from) && isSure(to)) ||
    (!from.isMarked && !to.isMarked && (isSure(from) || isSure(to))) ||
    (from.isFull && to.isFull && !from.isMarked && !to.isMarked && from.minutes < to.minutes) ||
    // In "9-5pm", an opening at 9pm would come after the closing.
    (to.isMarked && to.minutes >= NOON && from.minutes < NOON && from.minutes + NOON >= to.minutes);
  if (!isClear)
    throw new Fault(`has "${text.trim()}", which needs am and pm, or times such as 06:00`);
  const [opens, closes] = [from, to].map(({ minutes }) => minutes % DAY_MINUTES);
  return { opens, closes: closes > opens ? closes : closes + DAY_MINUTES };
}

// A word gives `days`, or `shifts`, of which a closed day has none, or nothing.
const WORDS = [
  [
    String.raw`24 ?[/x] ?7|24 ?(?:hours|hrs?|h)\b\.?|all day|always`,
    () => ({ shifts: [{ opens: 0, closes: DAY_MINUTES }] }),
  ],
  [String.raw`closed\b`, () => ({ shifts: [] })],
  [String.raw`daily|every ?day|7 days(?: a week)?`, () => ({ days: EVERY_DAY })],
  ['weekdays?', () => ({ days: EVERY_DAY.slice(0, 5) })],
  ['weekends?', () => ({ days: EVERY_DAY.slice(5) })],
  [`(${TIME})${TO}(${TIME})`, (...match) => ({ shifts: [readShift(...match)] })],
  [String.raw`(?:and|open|from|on|a day)\b|[ :&/+.()-]`, () => undefined],
  [',', () => ({ isComma: true })],
  [`(${DAY})(?:${TO}(${DAY}))?`, (_, first, last) => ({ days: daysBetween(first, last) })],
].map(([pattern, read]) => ({ pattern: new RegExp(`^(?:${pattern})`), read }));

/** Runs of `days` and runs of `shifts`, in turn. */
function readRuns(text) {
  const runs = [];
  for (let [rest, followsComma] = [text, false]; rest !== '';) {
    const word = WORDS.find(({ pattern }) => pattern.test(rest));
    if (!word) throw new Fault(`cannot be read at "${rest.slice(0, 20)}"; ${EXAMPLE}`);
    const match = word.pattern.exec(rest);
    rest = rest.slice(match[0].length);
    const { days, shifts, isComma } = word.read(...match) ?? {};
    followsComma ||= isComma;
    if (!days && !shifts) continue;
    const last = runs.at(-1);
    if (days && last?.days) last.days = [...new Set([...last.days, ...days])];
    else if (shifts?.length > 0 && last?.shifts?.length > 0) last.shifts.push(...shifts);
    else runs.push({ days, shifts, followsComma });
    followsComma = false;
  }
  return runs;
}

/** Each `{days, shifts}`. Days may come before or after their hours, and hours alone keep `lastDays`. */
function pairUp(runs, lastDays) {
  const pairs = [];
  while (runs.length > 0) {
    const [first, second] = runs;
    const startsNext =
      second?.shifts || (second?.followsComma && runs[2]?.shifts && runs.length % 2 === 1);
    const standsAlone = first.shifts && (!second || startsNext);
    if (standsAlone && pairs.length > 0)
      throw new Fault(`does not say which hours are on which days; ${EXAMPLE}`);
    if (!standsAlone && !second) throw new Fault('names days without hours');
    const pair = runs.splice(0, standsAlone ? 1 : 2);
    const days = pair.find((run) => run.days)?.days ?? lastDays;
    pairs.push({ days, shifts: pair.find((run) => run.shifts).shifts });
  }
  return pairs;
}

/** Hours for fewer days replace those that they clash with, as in "Daily 06:00-23:00; Sun closed". */
function toWeek(pairs) {
  const week = EVERY_DAY.map(() => []);
  for (const { days, shifts } of pairs.toSorted((a, b) => b.days.length - a.days.length)) {
    for (const day of days) {
      const clashes = (old) =>
        shifts.length === 0 ||
        shifts.some((each) => each.opens < old.closes && old.opens < each.closes);
      const clashing = week[day].filter(clashes);
      if (clashing.some((old) => old.dayCount === days.length)) {
        throw new Fault(`gives ${WEEKDAYS[day]} two different hours`);
      }
      const kept = clashing.length > 0 ? [] : week[day];
      week[day] = [...kept, ...shifts.map((shift) => ({ ...shift, dayCount: days.length }))];
    }
  }
  return week;
}

const toClock = (minutes) =>
  [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

function spell(week) {
  const hours = week.map((shifts) =>
    shifts.map(({ opens, closes }) => `${toClock(opens)}-${toClock(closes)}`).sort(),
  );
  const isSame = (a, b) => hours[a]?.join() === hours[b]?.join();
  if (EVERY_DAY.every((day) => isSame(day, 0))) {
    if (hours[0].length === 0) throw new Fault('is never open; pause the store in the app instead');
    const [{ opens, closes }] = week[0];
    return closes - opens === DAY_MINUTES ? null : hours[0].join('; ');
  }
  const firsts = EVERY_DAY.filter((day) => !isSame(day, day - 1));
  const parts = firsts.flatMap((first, index) => {
    const last = (firsts[index + 1] ?? EVERY_DAY.length) - 1;
    const days = last === first ? WEEKDAYS[first] : `${WEEKDAYS[first]}-${WEEKDAYS[last]}`;
    return hours[first].map((shift) => `${days} ${shift}`);
  });
  return parts.join('; ');
}

function read(text) {
  if (text.length > LONGEST_TEXT) throw new Fault(`is over ${LONGEST_TEXT} characters`);
  const pairs = [];
  for (const section of text.toLowerCase().split(/[;|]/)) {
    pairs.push(...pairUp(readRuns(section), pairs.at(-1)?.days ?? EVERY_DAY));
  }
  if (pairs.length === 0) throw new Fault(`gives no hours; ${EXAMPLE}`);
  return spell(toWeek(pairs));
}

const remembered = new LRUCache({
  max: 1000,
  memoMethod(text) {
    try {
      return { value: read(text) };
    } catch (fault) {
      if (fault instanceof Fault) return { value: fault };
      throw fault;
    }
  },
});

/** The stored spelling, null for a store that never closes, or a Fault. */
export const readOpenHours = (text) => remembered.memo(text).value;
