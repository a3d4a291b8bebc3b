import { bypassesThrottle } from '../alertTypes.js';
import { SECOND } from '../time/units.js';
import { firstHold } from './holds.js';
import { kindOf } from './ledger.js';
import { LONGEST_WAIT, paceCritical, paceOverdue } from './pacing.js';
import { needsPlace, pace, ring } from './round.js';

// What a notification may have to wait for. Each `await…` returns a wait, or nothing if there is none.

// When a place comes free, a device with a `delay` lets the others take it first.
const HEAD_START = 15 * SECOND;

const oldestOf = (candidates) =>
  candidates.reduce((oldest, { alert }) => Math.min(oldest, alert.createdAt), Infinity);

/** The waits of the critical alerts that are about to take a place on this device. */
export const comingCritical = ({ held }) =>
  held.filter(
    ({ reason, until, candidates }) =>
      until && (!reason || reason === 'throttled') && kindOf(candidates[0]) === 'critical',
  );

/** Those of them that wait only for their turn. */
export const queuedCritical = (round) =>
  comingCritical(round).filter(({ candidates }) => candidates[0].alert.ringAt <= round.now);

export const awaitNextRound = ({ device, notifications, now }) =>
  device.oneAtATime && notifications.length > 0 ? { until: now } : undefined;

/** A device with a `delay` rings only once the others could have shown a candidate for that long. */
export function awaitDelay({ device: { delay }, preferences, now }, candidates) {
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

/** `leaders` are critical and all of one kind, and all need a place of the user's or none does. */
export function awaitTurn(round, leaders) {
  const headStart = round.device.delay ? HEAD_START : 0;
  const moment = { ...round, now: round.now - headStart };
  const since = oldestOf(leaders);
  const stage = bypassesThrottle(leaders[0]) ? paceOverdue : paceCritical;
  const wait = pace(moment, needsPlace(leaders[0], round), (rings) => stage(rings, moment, since));
  if (!wait) return undefined;
  return headStart ? { until: wait.until + headStart } : { reason: null, ...wait };
}

/** A repeat rings together with the next news, if it would take the device's place that this needs. */
export function awaitNews(round, repeats) {
  const news = queuedCritical(round).find(({ candidates }) => needsPlace(candidates[0], round));
  if (!news) return undefined;
  const deadline = Math.max(news.until, oldestOf(news.candidates) + LONGEST_WAIT);
  const afterRepeat = awaitTurn(ring(round, repeats), news.candidates);
  return afterRepeat?.until > deadline ? { until: news.until } : undefined;
}
