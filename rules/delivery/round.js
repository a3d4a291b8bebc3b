import { newOffer, ringsOf } from './ledger.js';

/**
 * One device's question, on its way through the steps of plan.js. Besides these it has the fields of
 * the request. No step changes a round: each returns a new one.
 * @typedef {object} Round
 * @property {object[]} ready The candidates that are still undecided, in ringing order.
 * @property {Map<object, object>} placeOf For a candidate in another device's unanswered offer, its lead.
 * @property {{offer: object, candidates: object[]}[]} notifications To be shown, each lead first.
 * @property {{candidates: object[], reason?: ?string, until?: number}[]} held As holds.js decides.
 *   Without a `reason`, the wait is this device's own, and is not stored.
 * @property {import('./ledger.js').Offer[]} offers Those that count, this round's included.
 */

export const idOf = ({ alert }) => alert.id;
export const isUntold = ({ alert }) => alert.toldAt === null;
/** Whether ringing for it takes a place of the user's, besides one of the device's. */
export const needsPlace = (candidate, { placeOf }) =>
  isUntold(candidate) && !placeOf.has(candidate);
export const isOwn = (offer, { device }) => offer.deviceId === device.deviceId;

function without(round, candidates) {
  const gone = new Set(candidates);
  return { ...round, ready: round.ready.filter((candidate) => !gone.has(candidate)) };
}

// Spelled out, as objects that a spread has begun are slow to read, and a storm makes thousands.
export const toHeld = (candidates, { reason, until }) => ({ candidates, reason, until });

export const holdAll = (round, candidates, decision) => ({
  ...without(round, candidates),
  held: [...round.held, toHeld(candidates, decision)],
});

/** Makes one notification of the candidates, led by the first. */
export function ring(round, candidates) {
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

/** Puts a stage of pacing.js to the device's rings, and for news to the user's as well. */
export function pace(round, isNews, stage) {
  const decide = (whose, test) => stage(ringsOf(round.offers.filter(test), round.now), whose);
  const forUser = isNews ? decide('user', (offer) => offer.isNews) : undefined;
  const forDevice = decide('device', (offer) => isOwn(offer, round));
  // With only this device full, the alert stays as it is for another.
  if (!forUser) return forDevice && { until: forDevice.until };
  return { ...forUser, until: Math.max(forUser.until, forDevice?.until ?? 0) };
}
