import { hold } from '../alerts/alerts.js';
import { isCritical } from '../alertTypes.js';
import { firstHold, toCandidate } from './holds.js';
import { hasLapsed, HOURLY_LIMIT, isAnswered, lapsesAt, THROTTLE_WINDOW } from './ledger.js';
import {
  ringCriticalAgain,
  ringCriticalNews,
  ringCriticalShared,
  ringWarnings,
} from './ringing.js';
import { isOwn, isUntold, toHeld } from './round.js';
import { repeatOwnOffers, shareOthersOffers } from './unanswered.js';

const ringOrder = (a, b) =>
  isCritical(b) - isCritical(a) ||
  b.situation.score - a.situation.score ||
  a.alert.createdAt - b.alert.createdAt ||
  a.alert.id - b.alert.id;

/** A channel may take only some alerts, and no device repeats a warning that is an hour old. */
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
    if (decision) held.push(toHeld([candidate], decision));
    else ready.push(candidate);
  }
  return { ...round, ready, held };
}

const putInOrder = (round) => ({ ...round, ready: [...round.ready].sort(ringOrder) });

function keepInApp(round) {
  if (round.device.permission === 'granted') return round;
  return {
    ...round,
    ready: [],
    held: round.held.filter(({ until }) => !until),
    denied: round.ready,
  };
}

const STEPS = [
  keepWanted,
  applyHolds,
  putInOrder,
  keepInApp,
  repeatOwnOffers,
  shareOthersOffers,
  ringCriticalNews,
  ringCriticalShared,
  ringCriticalAgain,
  ringWarnings,
];

function changedBy(held) {
  const changed = [];
  for (const decision of held.filter(({ reason }) => reason !== undefined)) {
    for (const { alert } of decision.candidates) {
      const after = hold(alert, decision);
      if (after !== alert) changed.push(after);
    }
  }
  return changed;
}

/**
 * Decides what one device shows now. It changes nothing that it is given.
 *
 * `pending` holds `{alert, situation}` (see `toCandidate`) for each of the user's alerts that has a
 * stage and that this device has not answered. The `request` has:
 * - `device`: `{deviceId, permission}`. A channel may also take `onlyCritical` alerts, those after
 *   a `delay`, `onlyUntold` ones, and `oneAtATime`
 * - `offers`: the user's, of the last `LEDGER_MEMORY`
 * - `preferences`, `now`, and optionally `limit`, `hasThrottledLately` and `isGrantUnderWay`
 *
 * Returns the `notifications` to show, the alerts that have `changed`, those that the device is
 * `denied` permission to show, the offers that have `lapsed`, and when to ask again.
 */
export function planDeliveries(pending, request) {
  const steps = planInSteps(pending, request);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** The same, with a pause after each step, in which a server can attend to others. */
export function* planInSteps(pending, request) {
  const { offers, device, preferences, now } = request;
  const lapsed = offers.filter((offer) => hasLapsed(offer, device.deviceId, now));
  const counting = offers.filter((offer) => !offer.refused && !lapsed.includes(offer));
  const open = counting.filter((offer) => isOwn(offer, request) && !isAnswered(offer));
  // Several servers may act for one channel, so it gets nothing while one of them is sending.
  const isBusy = device.oneAtATime && open.length > 0;
  const ready = isBusy ? [] : pending;
  let round = {
    limit: HOURLY_LIMIT,
    ...request,
    offers: counting,
    ready: ready.map(({ alert, situation }) => toCandidate(alert, situation, preferences)),
    placeOf: new Map(),
    notifications: [],
    held: [],
    denied: [],
  };
  for (const step of STEPS) {
    round = step(round);
    yield;
  }

  const { notifications, held, denied } = round;
  const times = held.flatMap(({ until }) => until ?? []);
  const placesFreeAt = isBusy || times.length > 0 ? open.map(lapsesAt) : [];
  const nextCheckAt = [...times, ...placesFreeAt].reduce((a, b) => Math.min(a, b), Infinity);
  return {
    notifications,
    changed: changedBy(held),
    denied: denied.map(({ alert }) => alert),
    lapsed,
    nextCheckAt: nextCheckAt === Infinity ? null : nextCheckAt,
  };
}
