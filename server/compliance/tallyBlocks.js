import { sql } from 'kysely';
import { EMPTY_TALLY } from '../../rules/compliance/tallies.js';
import { DAY, MINUTE } from '../../rules/time/units.js';

// Reading a row costs far more than reading a number, so a row holds 8 days as a list of numbers:
// the block, then a code for each day. An odd code is followed by `offlineMs` and `expiredSlots`.
// Rows can be joined with commas in any order.

const DAYS_A_BLOCK = 8;
// A code has room for the minute of the last cleaning, counted from the day before in UTC.
// Due times are only compared with midnights, so the seconds never matter.
const MINUTES = 5000;

export const blockOf = (day) => Math.floor(day / DAYS_A_BLOCK);
export const firstDayOf = (block) => block * DAYS_A_BLOCK;

// An open spell grows by itself, and a clock that said 1970 makes one of 20,000 days. Both kinds
// are added when figures are read. The index "spells_untallied" has the same condition.
const LONGEST_TALLIED = 7 * DAY;
export const IS_UNTALLIED = sql`("endedAt" is null or "endedAt" - "startedAt" > ${sql.lit(LONGEST_TALLIED)})`;
export const isTallied = ({ startedAt, endedAt }) =>
  endedAt !== null && endedAt - startedAt <= LONGEST_TALLIED;

function packDay(day, { done, lastDoneAt, offlineMs, expiredSlots }) {
  const minute = done > 0 ? Math.floor((lastDoneAt - (day - 1) * DAY) / MINUTE) : 0;
  const code = 2 * (done * MINUTES + minute);
  return offlineMs > 0 || expiredSlots > 0 ? [code + 1, offlineMs, expiredSlots] : [code];
}

/** The rows of "tallyBlocks" for a machine's tallies. */
export const packTallies = (machineId, tallies) =>
  [...new Set([...tallies.keys()].map(blockOf))].map((block) => {
    const days = Array.from({ length: DAYS_A_BLOCK }, (_, index) => firstDayOf(block) + index);
    const numbers = days.flatMap((day) => packDay(day, tallies.get(day) ?? EMPTY_TALLY));
    return { machineId, block, tallies: [block, ...numbers].join() };
  });

/** The tallies of the days `from` to `to`, out of joined rows. */
export function unpackTallies(joined, { from, to }) {
  const tallies = new Map();
  const numbers = JSON.parse(`[${joined ?? ''}]`);
  for (let next = 0; next < numbers.length;) {
    const first = firstDayOf(numbers[next++]);
    for (let day = first; day < first + DAYS_A_BLOCK; day++) {
      const code = numbers[next++];
      const offlineMs = code % 2 === 1 ? numbers[next++] : 0;
      const expiredSlots = code % 2 === 1 ? numbers[next++] : 0;
      if (code === 0 || day < from || day > to) continue;
      const cleanings = Math.floor(code / 2);
      const done = Math.floor(cleanings / MINUTES);
      const lastDoneAt = done > 0 ? (day - 1) * DAY + (cleanings % MINUTES) * MINUTE : null;
      tallies.set(day, { done, lastDoneAt, offlineMs, expiredSlots });
    }
  }
  return tallies;
}
