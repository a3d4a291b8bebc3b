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

/** The stored figures, in order. `source.next(ordinary)` gives each, from what it is on an ordinary day. */
function fill(tally, source) {
  tally.expected = source.next(1);
  tally.judged = source.next(tally.expected);
  tally.credited = source.next(tally.judged);
  tally.done = source.next(tally.expected);
  tally.lapses = source.next(tally.judged - tally.credited);
  tally.observedMs = source.next(DAY);
  tally.offlineMs = source.next(0);
  tally.flavorOutMs = source.next(0);
  tally.expiredSlots = source.next(0);
  tally.outages = source.next(0);
  tally.outagesCarriedIn = source.next(0);
  tally.fixes = source.next(0);
  tally.fixMs = source.next(0);
  return tally;
}
export const STORED_FIGURES = Object.keys(fill({}, { next: () => 0 }));

// A day starts with one number: the day times this, plus a bit for each figure that follows.
const HEAD = 2 ** STORED_FIGURES.length;

function toNumbers(tally) {
  const numbers = [tally.day * HEAD];
  let index = 0;
  function next(ordinary) {
    const figure = tally[STORED_FIGURES[index]];
    if (figure !== ordinary) {
      numbers[0] += 1 << index;
      numbers.push(figure);
    }
    index++;
    return figure;
  }
  fill({}, { next });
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

/** Reads joined rows. It reuses its tallies, which spares a fleet's month 50 MB of garbage. */
export class TallyReader {
  numbers = [];
  at = 0;
  bits = 0;
  spare = [];

  next(ordinary) {
    const follows = this.bits & 1;
    this.bits >>= 1;
    return follows ? this.numbers[this.at++] : ordinary;
  }

  /** The tallies of the days `from` to `to`. The next call overwrites them. */
  read(joined, from, to) {
    const tallies = [];
    this.numbers = JSON.parse(`[${joined ?? ''}]`);
    for (this.at = 0; this.at < this.numbers.length;) {
      const head = this.numbers[this.at++];
      const tally = (this.spare[tallies.length] ??= { day: 0 });
      tally.day = Math.floor(head / HEAD);
      this.bits = head - tally.day * HEAD;
      fill(tally, this);
      if (tally.day >= from && tally.day <= to) tallies.push(tally);
    }
    return tallies;
  }
}
