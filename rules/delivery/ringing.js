import { bypassesThrottle, isCritical } from '../alertTypes.js';
import { SECOND } from '../time/units.js';
import { firstHold } from './holds.js';
import { isAnswered, kindOf, lapsesAt } from './ledger.js';
import { hourlyLimit, paceCritical, paceOverdue, paceWarning } from './pacing.js';
import { holdAll, idOf, isOwn, isUntold, pace, ring } from './round.js';

// The steps that make notifications. Each `await…` returns a wait, or nothing if there is none.

// When a place comes free, a device with a `delay` lets the others take it first.
const HEAD_START = 15 * SECOND;

const awaitNextRound = ({ device, notifications, now }) =>
  device.oneAtATime && notifications.length > 0 ? { until: now } : undefined;

/** A device with a `delay` rings only once the others could have shown a candidate for that long. */
function awaitDelay({ device: { delay }, preferences, now }, candidates) {
  if (!delay) return undefined;
  const earlier = { preferences, now: now - delay };
  let freeAt = now;
  for (const candidate of candidates) {
    const until = firstHold(candidate, earlier)?.until;
    if (!until) return undefined;
    freeAt = Math.min(freeAt, until);
  }
  return { until: freeAt + delay };
}

function awaitRepeat(round, offer, lead) {
  if (isOwn(offer, round)) return undefined;
  if (round.device.onlyUntold && round.now < lapsesAt(offer)) return { until: lapsesAt(offer) };
  if (bypassesThrottle(lead)) return undefined;
  return pace(round, false, (rings) => hourlyLimit(rings, round));
}

function repeatOffer(round, offer) {
  const ready = new Map(round.ready.map((candidate) => [idOf(candidate), candidate]));
  const lead = ready.get(offer.alertId);
  if (!lead || !(isOwn(offer, round) || isUntold(lead))) return round;
  const rest = isCritical(lead) ? offer.alertIds.slice(1) : [];
  const candidates = [lead, ...rest.flatMap((id) => ready.get(id) ?? []).filter(isCritical)];
  const wait = awaitNextRound(round) ?? awaitRepeat(round, offer, lead);
  return wait ? holdAll(round, candidates, wait) : ring(round, candidates);
}

/**
 * A notification that a device has not answered is offered again, to any device, in the place that
 * it already holds. It gains no members, since an answer for it may still be on its way.
 */
export const repeatUnanswered = (round) =>
  round.offers
    .filter((offer) => !isAnswered(offer))
    .sort((a, b) => isOwn(b, round) - isOwn(a, round))
    .reduce(repeatOffer, round);

/** `leaders` are all of one kind, and all told or all untold. */
function awaitTurn(round, leaders) {
  const headStart = round.device.delay ? HEAD_START : 0;
  const moment = { ...round, now: round.now - headStart };
  const since = leaders.reduce((oldest, { alert }) => Math.min(oldest, alert.createdAt), Infinity);
  const stage = bypassesThrottle(leaders[0]) ? paceOverdue : paceCritical;
  const wait = pace(moment, isUntold(leaders[0]), (rings) => stage(rings, moment, since));
  if (!wait) return undefined;
  return headStart ? { until: wait.until + headStart } : { reason: null, ...wait };
}

/** Once it is the turn of any that `mayLead`, all the critical candidates ring as one. */
function ringAsOne(round, mayLead) {
  const critical = round.ready.filter(isCritical);
  const turns = ['overdue', 'critical']
    .map((kind) => critical.filter((each) => mayLead(each) && kindOf(each) === kind))
    .filter((leaders) => leaders.length > 0)
    .map((leaders) => ({
      leaders,
      wait: awaitNextRound(round) ?? awaitTurn(round, leaders) ?? awaitDelay(round, leaders),
    }));
  const lead = turns.find(({ wait }) => !wait)?.leaders[0];
  if (lead) return ring(round, [lead, ...critical.filter((each) => each !== lead)]);
  return turns.reduce((next, { leaders, wait }) => holdAll(next, leaders, wait), round);
}

export const ringCriticalNews = (round) => ringAsOne(round, isUntold);

/** What another device has shown takes a place only on this one. */
export const ringCriticalAgain = (round) => ringAsOne(round, () => true);

/** Each warning rings alone. One that finds no place for the user never rings. */
export function ringWarnings(round) {
  const needsPlace = (candidate) => isUntold(candidate) && kindOf(candidate) === 'critical';
  const coming = round.held.filter(
    ({ reason, until, candidates }) =>
      until && (!reason || reason === 'throttled') && candidates.some(needsPlace),
  );
  const isBusy = round.hasThrottledLately || coming.length > 0;
  // A critical alert that waits only for its turn goes first.
  const ahead = coming.find(({ candidates }) => candidates[0].alert.ringAt <= round.now);

  let next = { ...round, ready: [] };
  const held = [];
  for (const candidate of round.ready) {
    const wait =
      awaitNextRound(next) ??
      awaitDelay(next, [candidate]) ??
      pace(next, isUntold(candidate), (rings) => paceWarning(rings, round, isBusy)) ??
      (ahead && { until: ahead.until });
    if (!wait) next = ring(next, [candidate]);
    else held.push({ ...(wait.reason ? { reason: wait.reason } : wait), candidates: [candidate] });
  }
  return { ...next, held: [...round.held, ...held] };
}
