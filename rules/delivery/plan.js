import { hold } from '../alerts/alerts.js';
import { bypassesThrottle, isCritical } from '../alertTypes.js';
import { SECOND } from '../time/units.js';
import { firstHold, toCandidate } from './holds.js';
import {
  hasLapsed,
  HOURLY_LIMIT,
  isAnswered,
  kindOf,
  lapsesAt,
  LEDGER_MEMORY,
  newOffer,
  ringsOf,
  THROTTLE_WINDOW,
} from './ledger.js';
import { hourlyLimit, paceCritical, paceOverdue, paceWarning } from './pacing.js';

// What one device shows now. A round passes through STEPS, each of which returns a new round:
//   ready          the candidates that are still undecided, in ringing order
//   notifications  what the device is to show: `{offer, candidates}`, the lead first
//   held           what it is not to show: `{candidates, reason, until}`

// When a place comes free, a device with a `delay` lets the others take it first.
const HEAD_START = 15 * SECOND;

const idOf = ({ alert }) => alert.id;
const isUntold = ({ alert }) => alert.toldAt === null;
const isOwn = (offer, { device }) => offer.deviceId === device.deviceId;

const ringOrder = (a, b) =>
  isCritical(b) - isCritical(a) ||
  b.situation.score - a.situation.score ||
  a.alert.createdAt - b.alert.createdAt ||
  a.alert.id - b.alert.id;

function without(round, candidates) {
  const gone = new Set(candidates);
  return { ...round, ready: round.ready.filter((candidate) => !gone.has(candidate)) };
}

const holdAll = (round, candidates, decision) => ({
  ...without(round, candidates),
  held: [...round.held, { ...decision, candidates }],
});

function ring(round, candidates) {
  const { device, now, offers } = round;
  const isNews = candidates.some(isUntold);
  const offer = newOffer(candidates[0], candidates.map(idOf), { ...device, isNews, now });
  const others = offers.filter((each) => !isOwn(each, round) || each.alertId !== offer.alertId);
  return {
    ...without(round, candidates),
    offers: [...others, { ...offer, shownAt: now }],
    notifications: [...round.notifications, { offer, candidates }],
  };
}

const isDone = ({ device, notifications }) => device.oneAtATime && notifications.length > 0;

/** Asks a pacing stage for the user's places, if `isNews`, and then for the device's. */
function pace(round, isNews, stage) {
  const decide = (test) => stage(ringsOf(round.offers.filter(test), round.now));
  const forUser = isNews ? decide((offer) => offer.isNews) : undefined;
  const forDevice = decide((offer) => isOwn(offer, round));
  // With only this device full, the alert stays as it is for another.
  if (!forUser) return forDevice && { until: forDevice.until };
  return { ...forUser, until: Math.max(forUser.until, forDevice?.until ?? 0) };
}

function keepWanted(round) {
  const { device, now } = round;
  const isWanted = (candidate) => {
    if (device.onlyCritical && !isCritical(candidate)) return false;
    if (isUntold(candidate)) return true;
    const isStale = !isCritical(candidate) && candidate.alert.toldAt <= now - THROTTLE_WINDOW;
    return !device.onlyUntold && !isStale;
  };
  return { ...round, ready: round.ready.filter(isWanted) };
}

function applyHolds(round) {
  const [ready, held] = [[], []];
  for (const candidate of round.ready) {
    const decision = firstHold(candidate, round);
    if (decision) held.push({ ...decision, candidates: [candidate] });
    else ready.push(candidate);
  }
  return { ...round, ready: ready.sort(ringOrder), held };
}

function keepInApp(round) {
  if (round.device.permission === 'granted') return round;
  return {
    ...round,
    ready: [],
    held: round.held.filter(({ until }) => !until),
    denied: round.ready,
  };
}

/** An unanswered notification is offered again as it was, in the place that it already holds. */
function repeatUnanswered(round) {
  const { device, now } = round;
  const unanswered = round.offers.filter((offer) => !isAnswered(offer));
  const ownFirst = unanswered.sort((a, b) => isOwn(b, round) - isOwn(a, round));
  return ownFirst.reduce((next, offer) => {
    const ready = new Map(next.ready.map((candidate) => [idOf(candidate), candidate]));
    const lead = ready.get(offer.alertId);
    if (!lead || !(isOwn(offer, round) || isUntold(lead))) return next;
    const rest = isCritical(lead) ? offer.alertIds.slice(1) : [];
    const candidates = [lead, ...rest.flatMap((id) => ready.get(id) ?? []).filter(isCritical)];

    const isBeingShown = device.onlyUntold && now < lapsesAt(offer);
    if (isBeingShown || isDone(next)) return holdAll(next, candidates, { until: lapsesAt(offer) });
    const needsRoom = !isOwn(offer, round) && !bypassesThrottle(lead);
    const full = needsRoom && pace(next, false, (rings) => hourlyLimit(rings, round));
    return full ? holdAll(next, candidates, full) : ring(next, candidates);
  }, round);
}

/** A device with a `delay` rings only for what the others could have shown for that long. */
function awaitDelay(candidate, { device: { delay }, preferences, now }) {
  const earlier = delay && firstHold(candidate, { preferences, now: now - delay });
  return earlier?.until && { until: Math.min(earlier.until, now) + delay };
}

/** Whether `leaders`, all of one kind and all told or all untold, must wait: see pacing.js. */
function awaitTurn(round, leaders) {
  const [first] = leaders;
  const headStart = round.device.delay ? HEAD_START : 0;
  const moment = { limit: round.limit, now: round.now - headStart };
  const since = leaders.reduce((oldest, { alert }) => Math.min(oldest, alert.createdAt), Infinity);
  const stage = bypassesThrottle(first) ? paceOverdue : paceCritical;
  const turn = pace({ ...round, now: moment.now }, isUntold(first), (rings) =>
    stage(rings, moment, since),
  );
  if (turn) return headStart ? { until: turn.until + headStart } : { reason: null, ...turn };
  if (!leaders.every((leader) => awaitDelay(leader, round))) return undefined;
  const soonest = (until, leader) => Math.min(until, awaitDelay(leader, round).until);
  return { until: leaders.reduce(soonest, Infinity) };
}

/** The first group whose turn has come leads one notification for all that it may carry. */
function ringCritical(round) {
  const critical = round.ready.filter(isCritical);
  const told = critical.filter((candidate) => !isUntold(candidate));
  const groups = [critical.filter(isUntold), told].flatMap((some) => [
    some.filter(bypassesThrottle),
    some.filter((candidate) => !bypassesThrottle(candidate)),
  ]);
  const filled = groups.filter((leaders) => leaders.length > 0);
  const [lead] = (!isDone(round) && filled.find((leaders) => !awaitTurn(round, leaders))) || [];
  const carried = lead && (isUntold(lead) ? critical : told).filter((each) => each !== lead);
  const next = lead ? ring(round, [lead, ...carried]) : round;

  const left = lead && isUntold(lead) ? [] : filled.filter(([first]) => !lead || isUntold(first));
  const wait = (later, leaders) =>
    holdAll(later, leaders, awaitTurn(next, leaders) ?? { until: round.now });
  return left.reduce(wait, next);
}

/** Each warning rings alone. One that finds no place for the user never rings. */
function ringWarnings(round) {
  const isComing = (candidate) => isUntold(candidate) && kindOf(candidate) === 'critical';
  const coming = round.held.filter(
    ({ reason, until, candidates }) =>
      until && (!reason || reason === 'throttled') && candidates.some(isComing),
  );
  const demand = { throttledLately: round.throttledLately, criticalIsComing: coming.length > 0 };
  // A critical alert that is waiting for its turn goes first.
  const ahead = coming.find(({ candidates }) => candidates[0].alert.ringAt <= round.now);
  const waitFor = (next, isNews) =>
    pace(next, isNews, (rings) => paceWarning(rings, round, demand));

  let next = { ...round, ready: [] };
  const held = [];
  for (const candidate of round.ready) {
    const noPlace = isDone(next) ? { until: round.now } : waitFor(next, isUntold(candidate));
    const wait = awaitDelay(candidate, round) || noPlace || (ahead && { until: ahead.until });
    if (!wait) next = ring(next, [candidate]);
    else held.push({ ...(wait.reason ? { reason: wait.reason } : wait), candidates: [candidate] });
  }
  return { ...next, held: [...round.held, ...held] };
}

const STEPS = [keepWanted, applyHolds, keepInApp, repeatUnanswered, ringCritical, ringWarnings];

const changedBy = ({ candidates, ...decision }) =>
  decision.reason === undefined
    ? []
    : candidates.flatMap(({ alert }) => {
        const held = hold(alert, decision);
        return held === alert ? [] : [held];
      });

/**
 * Decides what one device shows now. It changes nothing that it is given.
 *
 * `pending` holds `{alert, situation}` (see `toCandidate`) for each of the user's alerts that has a
 * stage and that this device has not answered. `offers` is the user's ledger, and `throttledLately`
 * counts the alerts of its span that were throttled. `device` is `{deviceId, permission}`. A channel
 * may also wait for a `delay`, and take `onlyCritical` alerts, `onlyUntold` ones, and `oneAtATime`.
 *
 * Returns the `notifications` to show, the alerts that have `changed`, those that the device is
 * `denied` permission to show, the offers that have `lapsed`, and when to ask again.
 */
export function planDeliveries(pending, request) {
  const { offers, device, preferences, now } = request;
  const lapsed = offers.filter((offer) => hasLapsed(offer, device.deviceId, now));
  const counting = offers.filter(
    (offer) => !offer.refused && offer.offeredAt > now - LEDGER_MEMORY && !lapsed.includes(offer),
  );
  const open = counting.filter((offer) => isOwn(offer, request) && !isAnswered(offer));
  // Several servers may act for one channel, so it gets nothing while one of them is sending.
  const isBusy = device.oneAtATime && open.length > 0;
  const ready = isBusy ? [] : pending;
  const { notifications, held, denied } = STEPS.reduce((round, step) => step(round), {
    limit: HOURLY_LIMIT,
    throttledLately: 0,
    ...request,
    offers: counting,
    ready: ready.map(({ alert, situation }) => toCandidate(alert, situation, preferences)),
    notifications: [],
    held: [],
    denied: [],
  });

  const times = held.flatMap(({ until }) => until ?? []);
  const placesFreeAt = isBusy || times.length > 0 ? open.map(lapsesAt) : [];
  const nextCheckAt = [...times, ...placesFreeAt].reduce((a, b) => Math.min(a, b), Infinity);
  return {
    notifications,
    changed: held.flatMap(changedBy),
    denied: denied.map(({ alert }) => alert),
    lapsed,
    nextCheckAt: nextCheckAt === Infinity ? null : nextCheckAt,
  };
}
