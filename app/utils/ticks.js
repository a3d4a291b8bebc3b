import { DAY, HOUR, toMs } from '../../rules/time/units';
import { tasksOf } from './tasks';

// A tick says "I have done this" until the machine itself says so. It must never hide new work.

// A level sensor wavers by a point or two. A rise this large is a refill.
const REFILL_RISE_PCT = 5;
// Stock may be loaded days before the visit. Other work that the machine has not confirmed by the
// end of a shift was not done.
const lifetimeOf = ({ kind }) => (kind === 'restock' ? 3 * DAY : 12 * HOUR);

/** The problems that make a task new work when they begin after its tick. */
const REOPENED_BY = {
  reconnect: ['offline'],
  clean: ['cleaning_due', 'cleaning_overdue'],
  levels: [],
  restock: ['flavor_low', 'flavor_empty', 'flavor_expired'],
};

/** A slot's tick remembers what it held, to tell when that has been replaced. */
export const makeTick = ({ assessment, flavorName, quantityPct, expiresAt }, now) => ({
  machineId: assessment.machine.id,
  flavorName,
  quantityPct,
  expiresAt,
  at: now,
});

const holdsSameStock = ({ flavorName, expiresAt, quantityPct }, tick) =>
  flavorName === tick.flavorName &&
  expiresAt === tick.expiresAt &&
  quantityPct - tick.quantityPct < REFILL_RISE_PCT &&
  (quantityPct !== 0 || tick.quantityPct === 0);

const hasNewProblem = ({ assessment, kind, slot = null }, tick) =>
  assessment.machine.problems.some(
    (problem) =>
      problem.slot === slot &&
      REOPENED_BY[kind].includes(problem.type) &&
      toMs(problem.since) > tick.at,
  );

export function isTicked(task, ticks, now) {
  const tick = ticks[task.key];
  return (
    tick !== undefined &&
    now - tick.at < lifetimeOf(task) &&
    (task.kind !== 'restock' || holdsSameStock(task, tick)) &&
    !hasNewProblem(task, tick)
  );
}

/** The ticks whose machines have not yet reported the work. */
export function standingTicks(ticks, byId, now) {
  const stands = ([key, { machineId, at }]) => {
    // After a restart the cache can be older than the tick, and then it tells nothing about it.
    if (now < at) return true;
    const tasks = byId.has(machineId) ? tasksOf(byId.get(machineId)) : [];
    return tasks.some((task) => task.key === key && isTicked(task, ticks, now));
  };
  return Object.fromEntries(Object.entries(ticks).filter(stands));
}
