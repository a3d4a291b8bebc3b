import { DAY } from '../../rules/time/units.js';
import { groupBy } from '../groupBy.js';

// Reading a row costs far more than reading a number, so a row holds 8 days as one list of
// numbers: for each day, how many follow, then those. Rows can be joined with commas in any order.

const DAYS_A_BLOCK = 8;

export const blockOf = (day) => Math.floor(day / DAYS_A_BLOCK);
export const firstDayOf = (block) => block * DAYS_A_BLOCK;

/** The first day, in any zone, that can have changed since `goodUntil`. */
export const firstStaleDay = (goodUntil) => Math.floor(goodUntil / DAY) - 1;

// The order of a day's numbers. Those that are mostly 0 come last, and zeros at the end are left off.
const toTally = (next) => ({
  day: next(),
  done: next(),
  expected: next(),
  credited: next(),
  judged: next(),
  observedMs: next(),
  lapses: next(),
  fixes: next(),
  fixMs: next(),
  offlineMs: next(),
  outages: next(),
  flavorOutMs: next(),
  expiredSlots: next(),
  outagesCarriedIn: next(),
});
export const STORED_FIGURES = Object.keys(toTally(() => 0));

function toNumbers(tally) {
  const numbers = STORED_FIGURES.map((name) => tally[name]);
  while (numbers.length > 1 && numbers.at(-1) === 0) numbers.pop();
  return `${numbers.length},${numbers}`;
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
  let [at, end] = [0, 0];
  const next = () => (at < end ? numbers[at++] : 0);
  while (end < numbers.length) {
    at = end + 1;
    end = at + numbers[end];
    if (numbers[at] >= from && numbers[at] <= to) tallies.push(toTally(next));
  }
  return tallies;
}
