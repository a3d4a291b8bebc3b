import { expiryOf } from '../machines/slots.js';
import { isLateFor } from '../reports/slotReadings.js';
import { HOUR } from '../time/units.js';
import { endProblem, isRetracted, newProblem } from './problems.js';

// What arrives late corrects problems that are over. A correction is `{kind, type, slot, from,
// until}`, and says of that stretch that the problem was `absent` or `present`, or, of an outage,
// that a backlog has `accounted` for it.

/** Late readings that arrive this far apart are not parts of one backlog. */
const ONE_BACKLOG = HOUR;

export function correct({ corrections }, kind, type, from, until, details = { slot: null }) {
  const { slot } = details;
  const isAlike = (other) => other?.kind === kind && other.type === type && other.slot === slot;
  // A backlog makes one for each reading and slot, and they mostly join up.
  const last = corrections.slice(-10).reverse().find(isAlike);
  if (last && from >= last.from && from <= last.until) last.until = Math.max(last.until, until);
  else if (until > from) corrections.push({ kind, type, from, until, ...details });
}

const holdsExpired = (held, at) =>
  held.flavorName !== null && held.quantityPct !== 0 && expiryOf(held) <= at;

/** Follows a backlog that is older than the slots' present values, for when they held expired stock. */
export function followLateSlots(book, { at, slots }, now) {
  const { state, outcome } = book;
  for (const { slot } of state.slots) {
    if (!isLateFor(state, slot, at)) continue;
    const given = slots.find((each) => each.slot === slot);
    const last = state.lateSlots?.held[slot];
    const before = last?.at <= at ? last : null;
    if (!before && !given) continue;
    const until = Math.min(at, book.find('flavor_expired', slot)?.startedAt ?? at);
    const held = { expiresAt: null, ...before, at };
    if (given?.flavorName !== undefined && given.flavorName !== held.flavorName)
      held.expiresAt = null;
    for (const field of ['flavorName', 'quantityPct', 'expiresAt']) {
      if (given?.[field] !== undefined) held[field] = given[field];
    }
    const stock = before ?? held;
    if (holdsExpired(stock, at)) {
      const expiresAt = expiryOf(stock);
      const details = { slot, flavorName: stock.flavorName, expiresAt };
      const from = Math.max(expiresAt, before?.at ?? expiresAt);
      correct(outcome, 'present', 'flavor_expired', from, until, details);
    }
    state.lateSlots = { arrivedAt: now, held: { ...state.lateSlots?.held, [slot]: held } };
  }
}

export function forgetOldBacklog(state, now) {
  if (state.lateSlots && now - state.lateSlots.arrivedAt > ONE_BACKLOG) state.lateSlots = null;
}

// Each changes the problems that meet the stretch, and returns those that it changed or made.
const KINDS = {
  absent: (problems, { from, until }) =>
    problems.flatMap((problem) => {
      const { startedAt, endedAt } = problem;
      if (endedAt === from || startedAt === until) return [];
      if (endedAt <= until) return endProblem(problem, from);
      if (from <= startedAt) return Object.assign(problem, { startedAt: until });
      return [{ ...problem, id: null, startedAt: until }, endProblem(problem, from)];
    }),

  present(problems, { type, slot, from, until, ...flavor }) {
    const [kept = endProblem(newProblem(type, slot, from, flavor), until), ...joined] = problems;
    kept.startedAt = Math.min(from, ...problems.map(({ startedAt }) => startedAt));
    kept.endedAt = Math.max(until, ...problems.map(({ endedAt }) => endedAt));
    return [kept, ...joined.map((problem) => endProblem(problem, -Infinity))];
  },

  accounted: (problems, { from, until }) =>
    problems.map((problem) => {
      const { startedAt, endedAt, accountedFrom, accountedUntil } = problem;
      problem.accountedFrom = Math.max(startedAt, Math.min(from, accountedFrom ?? from));
      problem.accountedUntil = Math.min(endedAt, Math.max(until, accountedUntil ?? until));
      return problem;
    }),
};

/** Applies corrections to a machine's problems that are over, and returns those to store. */
export function correctPast(past, corrections) {
  const [byKind, touched] = [new Map(), new Set()];
  function alike({ type, slot }) {
    const key = `${type} ${slot}`;
    return byKind.get(key) ?? byKind.set(key, []).get(key);
  }
  for (const problem of past) alike(problem).push(problem);
  for (const correction of corrections) {
    const { kind, from, until } = correction;
    const problems = alike(correction);
    const met = problems.filter(
      (problem) => problem.startedAt <= until && problem.endedAt >= from && !isRetracted(problem),
    );
    for (const problem of KINDS[kind](met, correction)) {
      if (!met.includes(problem)) problems.push(problem);
      touched.add(problem);
    }
  }
  return [...touched].filter((problem) => problem.id !== null || !isRetracted(problem));
}
