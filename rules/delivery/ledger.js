import { bypassesThrottle } from '../alertTypes.js';
import { HOUR, MINUTE } from '../time/units.js';

/**
 * One notification, offered to one device. A user's recent offers are the throttle's ledger.
 * @typedef {object} Offer
 * @property {number} alertId The lead, which names the notification.
 * @property {string} deviceId
 * @property {number[]} alertIds All that it tells of, the lead first.
 * @property {'overdue'|'critical'|'warning'} kind An overdue cleaning's takes no place.
 * @property {boolean} isNews False when it only repeats what another device has shown.
 * @property {number} offeredAt
 * @property {?number} shownAt
 * @property {boolean} refused
 */

export const HOURLY_LIMIT = 5;
export const THROTTLE_WINDOW = HOUR;
/** How long a device has to show what it was offered. */
export const OFFER_LIFETIME = 2 * MINUTE;
/** No offer counts for longer than this after it was made. */
export const LEDGER_MEMORY = THROTTLE_WINDOW + OFFER_LIFETIME;

export const kindOf = (alert) => (bypassesThrottle(alert) ? 'overdue' : alert.severity);
export const isAnswered = ({ shownAt, refused }) => shownAt !== null || refused;
export const lapsesAt = ({ offeredAt }) => offeredAt + OFFER_LIFETIME;

/**
 * A device sends its answers before it asks, so its own silence comes to mean "not shown".
 * Another's silence may be a lost confirmation.
 */
export const hasLapsed = (offer, askingDeviceId, now) =>
  offer.deviceId === askingDeviceId && !isAnswered(offer) && lapsesAt(offer) <= now;

export const newOffer = (lead, alertIds, { deviceId, isNews, now }) => ({
  alertId: alertIds[0],
  deviceId,
  alertIds,
  kind: kindOf(lead),
  isNews,
  offeredAt: now,
  shownAt: null,
  refused: false,
});

/**
 * The offers to store when a device answers for some `alerts`. `offers` are those of its own that
 * they lead. Answering again changes nothing, and a confirmation is final. An alert that was never
 * offered to the device counts as a notification of its own.
 */
export function answerOffers(offers, alerts, { deviceId, shown, now }) {
  const offered = new Set(offers.flatMap(({ alertIds }) => alertIds));
  const unasked = alerts
    .filter(({ id, toldAt }) => toldAt === null && !offered.has(id))
    .map((alert) => newOffer(alert, [alert.id], { deviceId, isNews: true, now }));
  return [...offers, ...unasked]
    .filter(({ shownAt, refused }) => shownAt === null && (shown || !refused))
    .map((offer) => ({
      ...offer,
      shownAt: shown ? Math.min(now, lapsesAt(offer)) : null,
      refused: !shown,
    }));
}

/**
 * The notifications of the last hour, as `{kind, at}`, newest first. One that was offered to several
 * devices counts once. Until one confirms it, it counts from the last moment it could have rung.
 */
export function ringsOf(offers, now) {
  const rings = new Map();
  for (const offer of offers) {
    const isSure = offer.shownAt !== null;
    const ring = { kind: offer.kind, at: offer.shownAt ?? lapsesAt(offer), isSure };
    const other = rings.get(offer.alertId);
    if (!other || (isSure === other.isSure ? ring.at > other.at : isSure)) {
      rings.set(offer.alertId, ring);
    }
  }
  const recent = [...rings.values()].filter(({ at }) => at > now - THROTTLE_WINDOW);
  return recent.sort((a, b) => b.at - a.at);
}

/** Names a summary for as long as its offer is kept. Another device's may have other members. */
export const summaryIdOf = ({ alertId, deviceId }) => `${alertId}-${deviceId}`;

export function parseSummaryId(summaryId) {
  const [, alertId = 0, deviceId = ''] = /^(\d{1,16})-(.+)$/.exec(summaryId) ?? [];
  return { alertId: Number(alertId), deviceId };
}

/** For a device's own ledger: `shownTimes` are those of the throttled alerts that it has shown. */
export const deviceMayShow = (alert, shownTimes, now) =>
  bypassesThrottle(alert) ||
  shownTimes.filter((at) => at > now - THROTTLE_WINDOW).length < HOURLY_LIMIT;
