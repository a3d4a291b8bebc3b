import { DAY } from '../../rules/time/units.js';
import { groupBy } from '../groupBy.js';

// A request reads 300,000 days, and pays for each row and each number. So a row holds 8 days as one
// list of numbers, and a day has only the figures that differ from an ordinary day's. Rows can be
// joined with commas in any order.

const DAYS_A_BLOCK = 8;

export const blockOf = (day) => Math.floor(day / DAYS_A_BLOCK);
export const firstDayOf = (block) => block * DAYS_A_BLOCK;

/** The first day, in any zone, that can have changed since `goodUntil`. */
export const firstStaleDay = (goodUntil) => Math.floor(goodUntil / DAY) - 1;

// A day starts with one number: the day, or 0 for the one after the last, and then a bit for each
// figure that follows.
const FIGURE_BITS = 13;

/** Fills `tally` with the day that starts at `numbers[at]`, and returns where the next one starts. */
function readDay(tally, numbers, at, lastDay = 0) {
  const head = numbers[at++];
  tally.day = head >> FIGURE_BITS || lastDay + 1;
  tally.expected = head & 0x1 ? numbers[at++] : 1;
  tally.judged = head & 0x2 ? numbers[at++] : tally.expected;
  tally.credited = head & 0x4 ? numbers[at++] : tally.judged;
  tally.done = head & 0x8 ? numbers[at++] : tally.expected;
  tally.lapses = head & 0x10 ? numbers[at++] : tally.judged - tally.credited;
  tally.observedMs = head & 0x20 ? numbers[at++] : DAY;
  tally.offlineMs = head & 0x40 ? numbers[at++] : 0;
  tally.flavorOutMs = head & 0x80 ? numbers[at++] : 0;
  tally.expiredSlots = head & 0x100 ? numbers[at++] : 0;
  tally.outages = head & 0x200 ? numbers[at++] : 0;
  tally.outagesCarriedIn = head & 0x400 ? numbers[at++] : 0;
  tally.fixes = head & 0x800 ? numbers[at++] : 0;
  tally.fixMs = head & 0x1000 ? numbers[at++] : 0;
  return at;
}

function ordinaryDay() {
  const tally = {};
  readDay(tally, [0], 0);
  return tally;
}

/** In the order of their bits. */
export const STORED_FIGURES = Object.keys(ordinaryDay()).slice(1);

/** Adds each figure that would be read wrong without it. */
function toNumbers(tally, index, all) {
  const numbers = [all[index - 1]?.day === tally.day - 1 ? 0 : tally.day << FIGURE_BITS];
  const asRead = ordinaryDay();
  STORED_FIGURES.forEach((figure, bit) => {
    if (asRead[figure] === tally[figure]) return;
    numbers[0] |= 1 << bit;
    numbers.push(tally[figure]);
    readDay(asRead, numbers, 0);
  });
  return numbers;
}

/** The rows of "tallyBlocks" for a machine's tallies. */
export const packTallies = (tallies) =>
  [...groupBy(tallies, ({ placement, day }) => `${placement.id} ${blockOf(day)}`).values()].map(
    (own) => ({
      placementId: own[0].placement.id,
      block: blockOf(own[0].day),
      tallies: own.map(toNumbers).join(),
    }),
  );

const [COMMA, ZERO] = Buffer.from(',0');

/** Fills `numbers`, and returns how many. With JSON.parse, a fleet's month takes 5% longer. */
function readNumbers(text, numbers) {
  let count = 0;
  for (let start = 0, at = 0; at < text.length; start = ++at) {
    let whole = 0;
    for (; at < text.length && text.charCodeAt(at) !== COMMA; at++) {
      const digit = text.charCodeAt(at) - ZERO;
      whole = digit >= 0 && digit <= 9 ? whole * 10 + digit : NaN;
    }
    numbers[count++] = whole >= 0 ? whole : Number(text.slice(start, at));
  }
  return count;
}

/** Reads joined rows. It reuses its tallies, which spares a fleet's month 50 MB of garbage. */
export class TallyReader {
  #spare = [];
  #numbers = [];

  /** The tallies of the days `from` to `to`. The next call overwrites them. */
  read(joined, from, to) {
    const tallies = [];
    const numbers = this.#numbers;
    const count = readNumbers(joined ?? '', numbers);
    for (let at = 0, day = 0; at < count;) {
      const tally = (this.#spare[tallies.length] ??= ordinaryDay());
      at = readDay(tally, numbers, at, day);
      day = tally.day;
      if (day >= from && day <= to) tallies.push(tally);
    }
    return tallies;
  }
}
