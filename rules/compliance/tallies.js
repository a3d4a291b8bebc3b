import { dayAt, startOfDay } from '../time/days.js';

// A tally is what happened to one machine on one local day. It depends neither on the time of
// asking nor on the machine's interval, so it can be stored, and a day without events needs none.

/** `expiredSlots` has one bit for each slot. */
const newTally = () => ({ done: 0, lastDoneAt: null, offlineMs: 0, expiredSlots: 0 });

export const EMPTY_TALLY = Object.freeze(newTally());

function tallyOf(tallies, day) {
  if (!tallies.has(day)) tallies.set(day, newTally());
  return tallies.get(day);
}

/** How long the server was up between two times. */
export function upBetween(start, end, downtimes) {
  let up = end - start;
  for (const { startedAt, endedAt } of downtimes) {
    up -= Math.max(0, Math.min(end, endedAt) - Math.max(start, startedAt));
  }
  return Math.max(0, up);
}

/** Adds to `tallies`, a Map by day, the part of a spell that lies in the days `from` to `to`. */
export function addSpell(tallies, { slot, startedAt, endedAt }, span) {
  const { zone, from, to, now, downtimes } = span;
  const first = Math.max(from, dayAt(startedAt, zone));
  const last = Math.min(to, dayAt(endedAt === null ? now : endedAt - 1, zone));
  for (let day = first; day <= last; day++) {
    const tally = tallyOf(tallies, day);
    if (!slot) {
      const start = Math.max(startedAt, startOfDay(day, zone));
      const end = Math.min(endedAt ?? now, startOfDay(day + 1, zone));
      tally.offlineMs += upBetween(start, end, downtimes);
    } else {
      tally.expiredSlots |= 1 << (slot - 1);
    }
  }
}

/** A machine's tallies by day. `span` is `{zone, from, to, now, downtimes}`. */
export function tallyDays({ cleanings, spells }, span) {
  const tallies = new Map();
  for (const { at, result } of cleanings) {
    const day = dayAt(at, span.zone);
    if (result !== 'complete' || day < span.from || day > span.to) continue;
    const tally = tallyOf(tallies, day);
    tally.done++;
    tally.lastDoneAt = Math.max(at, tally.lastDoneAt ?? at);
  }
  for (const spell of spells) addSpell(tallies, spell, span);
  return tallies;
}
