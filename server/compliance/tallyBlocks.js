import { DAY } from '../../rules/time/units.js';
import { groupBy } from '../groupBy.js';

// Reading a row costs far more than reading a number, so a row holds 8 days: a JSON list of numbers
// for each, with commas between the lists. Rows can be joined with commas too.

const DAYS_A_BLOCK = 8;

export const blockOf = (day) => Math.floor(day / DAYS_A_BLOCK);
export const firstDayOf = (block) => block * DAYS_A_BLOCK;

/** The first day, in any zone, that can have changed since `goodUntil`. */
export const firstStaleDay = (goodUntil) => Math.floor(goodUntil / DAY) - 1;

// The order of the numbers. Those that are mostly 0 come last, and zeros at the end are left off.
const toTally = (numbers) => ({
  day: numbers[0],
  done: numbers[1] ?? 0,
  expected: numbers[2] ?? 0,
  credited: numbers[3] ?? 0,
  judged: numbers[4] ?? 0,
  observedMs: numbers[5] ?? 0,
  lapses: numbers[6] ?? 0,
  fixes: numbers[7] ?? 0,
  fixMs: numbers[8] ?? 0,
  offlineMs: numbers[9] ?? 0,
  outages: numbers[10] ?? 0,
  flavorOutMs: numbers[11] ?? 0,
  expiredSlots: numbers[12] ?? 0,
  outagesCarriedIn: numbers[13] ?? 0,
});
export const STORED_FIGURES = Object.keys(toTally([]));

function toNumbers(tally) {
  const numbers = STORED_FIGURES.map((name) => tally[name]);
  while (numbers.length > 1 && numbers.at(-1) === 0) numbers.pop();
  return `[${numbers}]`;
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
  const tallies = [];
  for (const numbers of JSON.parse(`[${joined ?? ''}]`)) {
    if (numbers[0] >= from && numbers[0] <= to) tallies.push(toTally(numbers));
  }
  return tallies;
}
