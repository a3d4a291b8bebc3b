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

/** The stored figures, in order. `next(ordinary)` gives each, from what it is on an ordinary day. */
function toTally(day, next) {
  const expected = next(1);
  const judged = next(expected);
  const credited = next(judged);
  return {
    day,
    expected,
    judged,
    credited,
    done: next(expected),
    lapses: next(judged - credited),
    observedMs: next(DAY),
    offlineMs: next(0),
    flavorOutMs: next(0),
    expiredSlots: next(0),
    outages: next(0),
    outagesCarriedIn: next(0),
    fixes: next(0),
    fixMs: next(0),
  };
}
export const STORED_FIGURES = Object.keys(toTally(0, () => 0)).slice(1);

// A day starts with one number: the day times this, plus a bit for each figure that follows.
const HEAD = 2 ** STORED_FIGURES.length;

function toNumbers(tally) {
  const numbers = [tally.day * HEAD];
  let index = 0;
  toTally(tally.day, (ordinary) => {
    const figure = tally[STORED_FIGURES[index]];
    if (figure !== ordinary) {
      numbers[0] += 1 << index;
      numbers.push(figure);
    }
    index++;
    return figure;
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

/** The tallies of the days `from` to `to`, out of joined rows. */
export function unpackTallies(joined, from, to) {
  const numbers = JSON.parse(`[${joined ?? ''}]`);
  const tallies = [];
  let [at, bits] = [0, 0];
  function next(ordinary) {
    const follows = bits & 1;
    bits >>= 1;
    return follows ? numbers[at++] : ordinary;
  }
  while (at < numbers.length) {
    const day = Math.floor(numbers[at] / HEAD);
    bits = numbers[at++] - day * HEAD;
    const tally = toTally(day, next);
    if (day >= from && day <= to) tallies.push(tally);
  }
  return tallies;
}
