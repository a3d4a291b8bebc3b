import { isCritical } from '../alertTypes.js';
import { isAnswered, lapsesAt } from './ledger.js';
import { holdAll, idOf, isOwn, isUntold, ring } from './round.js';

// A notification that a device has not answered is offered again, to any device, in the place that
// it already holds. It gains no untold members, since an answer for it may still be on its way.

/** Those of an offer's alerts that may still ring as one. There are none without its lead. */
function candidatesOf({ alertId, alertIds }, round) {
  const free = round.ready.filter((candidate) => !round.placeOf.has(candidate));
  const byId = new Map(free.map((candidate) => [idOf(candidate), candidate]));
  const lead = byId.get(alertId);
  if (!lead) return [];
  const rest = isCritical(lead) ? alertIds.slice(1) : [];
  return [lead, ...rest.flatMap((id) => byId.get(id) ?? []).filter(isCritical)];
}

function repeat(round, offer) {
  const candidates = candidatesOf(offer, round);
  return candidates.length > 0 ? ring(round, candidates) : round;
}

function share(round, offer) {
  const candidates = candidatesOf(offer, round);
  const [lead] = candidates;
  if (!lead || !isUntold(lead)) return round;
  const until = lapsesAt(offer);
  if (round.device.onlyUntold && round.now < until) return holdAll(round, candidates, { until });
  const placed = candidates.map((candidate) => [candidate, lead]);
  return { ...round, placeOf: new Map([...round.placeOf, ...placed]) };
}

export const repeatOwnOffers = (round) =>
  round.offers.filter((offer) => !isAnswered(offer) && isOwn(offer, round)).reduce(repeat, round);

/** What another device was offered needs a place only on this one. */
export const shareOthersOffers = (round) =>
  round.offers.filter((offer) => !isAnswered(offer) && !isOwn(offer, round)).reduce(share, round);
