import { isOnlyHeld } from '../alerts/alerts.js';
import { bypassesThrottle } from '../alertTypes.js';
import { HOUR, MINUTE } from '../time/units.js';

// The throttle ledger is a list of offers, one for each alert and device:
//   {alertId, deviceId, offeredAt, shownAt, refused, throttled, holdsPlace}
// `throttled` offers count against the device; one that `holdsPlace` counts against the user too.

export const HOURLY_LIMIT = 5;
export const THROTTLE_WINDOW = HOUR;
/** How long a device has to show what it was offered. */
export const OFFER_LIFETIME = 2 * MINUTE;
/** No offer counts for longer than this after it was made or shown. */
export const LEDGER_MEMORY = THROTTLE_WINDOW + OFFER_LIFETIME;

export const isAnswered = ({ shownAt, refused }) => shownAt !== null || refused;

/**
 * When an offer stops counting, as `askingDeviceId` sees it. A device sends its answers before it
 * asks, so its own silence means "not shown". Another's silence may be a lost confirmation.
 */
export function countsUntil(offer, askingDeviceId) {
  if (offer.shownAt !== null) return offer.shownAt + THROTTLE_WINDOW;
  if (offer.refused) return -Infinity;
  return offer.offeredAt + (offer.deviceId === askingDeviceId ? OFFER_LIFETIME : LEDGER_MEMORY);
}

export const newOffer = (alert, deviceId, now) => ({
  alertId: alert.id,
  deviceId,
  offeredAt: now,
  shownAt: null,
  refused: false,
  throttled: !bypassesThrottle(alert),
  holdsPlace: !bypassesThrottle(alert) && alert.deliveredAt === null,
});

/**
 * Records a device's answer on the alert, in place, and returns the offers to store.
 * `offers` are this alert's. Answering again changes nothing, and a confirmation is final.
 */
export function answerOffer(alert, offers, deviceId, shown, now) {
  const own = offers.find((offer) => offer.deviceId === deviceId);
  if (own && (own.shownAt !== null || (own.refused && !shown))) return [];
  const answer = {
    ...newOffer(alert, deviceId, now),
    shownAt: shown ? now : null,
    refused: !shown,
  };
  if (alert.deliveredAt !== null) return [answer];
  if (!shown) {
    alert.inAppOnly = true;
    return [answer];
  }
  // While this confirmation was on its way, another device's round may have held the alert back.
  if (alert.stage !== null || isOnlyHeld(alert)) alert.stage = 'released';
  Object.assign(alert, { deliveredAt: now, suppressedReason: 'none' });
  const others = offers.filter((offer) => offer !== own);
  return [answer, ...others.map((offer) => ({ ...offer, holdsPlace: false }))];
}

/** For a device's own ledger: `shownTimes` are those of the throttled alerts that it has shown. */
export const deviceMayShow = (alert, shownTimes, now) =>
  bypassesThrottle(alert) ||
  shownTimes.filter((at) => at > now - THROTTLE_WINDOW).length < HOURLY_LIMIT;
