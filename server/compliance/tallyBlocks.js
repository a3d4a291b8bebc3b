import { sql } from 'kysely';
import { DAY } from '../../rules/time.js';

// Tallies are stored as lists of numbers, several days to a row, because reading a row costs far
// more than reading a number. Rows can be joined with commas in any order.

const DAYS_A_BLOCK = 8;
const NUMBERS_A_DAY = 5;

export const blockOf = (day) => Math.floor(day / DAYS_A_BLOCK);
export const firstDayOf = (block) => block * DAYS_A_BLOCK;

// An open spell grows by itself, and a clock that said 1970 makes one of 20,000 days. Both kinds
// are added when figures are read. The index "spells_untallied" has the same condition.
const LONGEST_TALLIED = 7 * DAY;
export const IS_UNTALLIED = sql`("endedAt" is null or "endedAt" - "startedAt" > ${sql.lit(LONGEST_TALLIED)})`;
export const isTallied = ({ startedAt, endedAt }) =>
  endedAt !== null && endedAt - startedAt <= LONGEST_TALLIED;

/** The rows of "tallyBlocks" for a machine's tallies. */
export function packTallies(machineId, tallies) {
  const blocks = new Map();
  for (const [day, { done, lastDoneAt, offlineMs, expiredSlots }] of tallies) {
    const block = blockOf(day);
    if (!blocks.has(block)) blocks.set(block, []);
    blocks.get(block).push(day, done, done && lastDoneAt - day * DAY, offlineMs, expiredSlots);
  }
  return [...blocks].map(([block, numbers]) => ({ machineId, block, tallies: numbers.join() }));
}

/** The tallies of the days `from` to `to`, out of joined rows. */
export function unpackTallies(joined, { from, to }) {
  const tallies = new Map();
  const numbers = JSON.parse(`[${joined ?? ''}]`);
  for (let start = 0; start < numbers.length; start += NUMBERS_A_DAY) {
    const day = numbers[start];
    if (day < from || day > to) continue;
    const done = numbers[start + 1];
    tallies.set(day, {
      done,
      lastDoneAt: done > 0 ? day * DAY + numbers[start + 2] : null,
      offlineMs: numbers[start + 3],
      expiredSlots: numbers[start + 4],
    });
  }
  return tallies;
}
