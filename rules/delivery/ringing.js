import { isCritical } from '../alertTypes.js';
import { kindOf } from './ledger.js';
import { paceWarning } from './pacing.js';
import { holdAll, isUntold, needsPlace, pace, ring, toHeld } from './round.js';
import {
  awaitDelay,
  awaitNews,
  awaitNextRound,
  awaitTurn,
  comingCritical,
  queuedCritical,
} from './turns.js';

// The steps that make new notifications.

/** Once it is the turn of any that `mayLead`, they ring as one with all that they `mayCarry`. */
function ringAsOne(round, mayLead, mayCarry, awaitMore) {
  const critical = round.ready.filter((each) => isCritical(each) && mayCarry(each));
  const turns = ['overdue', 'critical']
    .map((kind) => critical.filter((each) => mayLead(each) && kindOf(each) === kind))
    .filter((leaders) => leaders.length > 0)
    .map((leaders) => ({
      leaders,
      wait: awaitNextRound(round) ?? awaitTurn(round, leaders) ?? awaitMore(round, leaders),
    }));
  const lead = turns.find(({ wait }) => !wait)?.leaders[0];
  if (lead) return ring(round, [lead, ...critical.filter((each) => each !== lead)]);
  return turns.reduce((next, { leaders, wait }) => holdAll(next, leaders, wait), round);
}

export function ringCriticalNews(round) {
  const isNews = (candidate) => needsPlace(candidate, round);
  return ringAsOne(round, isNews, () => true, awaitDelay);
}

/** Another device's unanswered offer keeps its lead, and so its place of the user's. */
export const ringCriticalShared = (round) =>
  [...new Set(round.placeOf.values())].reduce((next, lead) => {
    const mayCarry = (each) => !isUntold(each) || next.placeOf.get(each) === lead;
    return ringAsOne(next, (each) => each === lead, mayCarry, awaitNews);
  }, round);

/** What another device has shown takes a place only on this one. */
export function ringCriticalAgain(round) {
  const isTold = (candidate) => !isUntold(candidate);
  return ringAsOne(round, isTold, isTold, awaitNews);
}

/** Each warning rings alone. One that finds no place for the user never rings. */
export function ringWarnings(round) {
  const isCriticalComing = comingCritical(round).some(({ candidates }) =>
    candidates.some(isUntold),
  );
  // A critical alert that waits only for its turn goes first, even if another device has shown it.
  const [ahead] = queuedCritical(round);
  const warnings = round.ready.filter((candidate) => !isCritical(candidate));
  let newsLeft = warnings.filter((candidate) => needsPlace(candidate, round)).length;

  let next = { ...round, ready: [] };
  const [held, waits] = [[], new Map()];
  for (const [index, candidate] of warnings.entries()) {
    const isNews = needsPlace(candidate, round);
    // Another device that was just offered it was not held to the spacing either.
    const isBusy = isCriticalComing || (round.hasThrottledLately && !round.placeOf.has(candidate));
    // Pacing tells no counts apart beyond the limit, so a storm's thousands share a few waits.
    const left = {
      user: Math.min(isNews ? newsLeft-- : 0, round.limit),
      device: Math.min(warnings.length - index, round.limit),
    };
    const key = `${isNews} ${isBusy} ${left.user} ${left.device}`;
    const stage = (rings, whose) => paceWarning(rings, round, { count: left[whose], isBusy });
    const wait =
      waits.get(key) ??
      awaitNextRound(next) ??
      pace(next, isNews, stage) ??
      (ahead && { until: ahead.until });
    if (wait) {
      waits.set(key, wait);
      held.push(toHeld([candidate], wait.reason ? { reason: wait.reason } : wait));
    } else {
      waits.clear();
      next = ring(next, [candidate]);
    }
  }
  return { ...next, held: [...round.held, ...held] };
}
