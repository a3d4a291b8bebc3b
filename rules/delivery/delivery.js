import { suppress } from '../alerts/alerts.js';
import { bypassesThrottle, urgencyOf } from '../alertTypes.js';
import {
  answerOffer,
  countsUntil,
  HOURLY_LIMIT,
  isAnswered,
  newOffer,
  THROTTLE_WINDOW,
} from './ledger.js';
import { isMuted, isQuiet, nextQuietCheck } from '../alerts/preferences.js';

// Old news leaves two places free for whatever happens next.
const FREE_TO_CATCH_UP = 3;

/** The places of one rolling hour, by alert, so that a retry takes no second place. */
class Places {
  constructor(offers) {
    this.alertIds = new Set(offers.map(({ alertId }) => alertId));
  }

  haveRoomFor(alert, needFree = 1) {
    return this.alertIds.has(alert.id) || HOURLY_LIMIT - this.alertIds.size >= needFree;
  }
}

const isOldNews = ({ deliveredAt }, now) =>
  deliveredAt !== null && deliveredAt <= now - THROTTLE_WINDOW;

const ringOrder = (now) => (a, b) =>
  isOldNews(a.alert, now) - isOldNews(b.alert, now) ||
  urgencyOf(a.alert) - urgencyOf(b.alert) ||
  b.score - a.score ||
  a.alert.createdAt - b.alert.createdAt ||
  a.alert.id - b.alert.id;

/** One device's question, answered alert by alert in ringing order. */
class Round {
  constructor({ offers, deviceId, preferences, now }) {
    Object.assign(this, { deviceId, preferences, now, quiet: isQuiet(preferences, now) });
    const counting = offers.filter(
      (offer) => offer.throttled && countsUntil(offer, deviceId) > now,
    );
    this.user = new Places(counting.filter(({ holdsPlace }) => holdsPlace));
    this.device = new Places(counting.filter((offer) => offer.deviceId === deviceId));
    this.placesFreeAt = counting.map((offer) => countsUntil(offer, deviceId));
    this.show = [];
    this.passedOver = [];
  }

  release(alert) {
    if (!bypassesThrottle(alert)) {
      if (alert.deliveredAt === null) this.user.alertIds.add(alert.id);
      this.device.alertIds.add(alert.id);
    }
    Object.assign(alert, { stage: 'released', suppressedReason: 'none' });
    this.show.push(alert);
  }

  decide({ alert, access }) {
    if (isMuted(alert, access, this.preferences)) suppress(alert, 'muted');
    else if (alert.deliveredAt !== null) this.repeatOnThisDevice(alert);
    else if (this.passesQuietHours(alert)) this.throttle(alert);
  }

  repeatOnThisDevice(alert) {
    const old = isOldNews(alert, this.now);
    const hasRoom = this.device.haveRoomFor(alert, old ? FREE_TO_CATCH_UP : 1);
    if (old && alert.severity !== 'critical') alert.stage = null;
    else if (!this.quiet && (hasRoom || bypassesThrottle(alert))) this.release(alert);
  }

  passesQuietHours(alert) {
    const aroseInQuiet = alert.stage === 'waiting' && isQuiet(this.preferences, alert.createdAt);
    if (alert.stage !== 'held' && (this.quiet || aroseInQuiet)) suppress(alert, 'quiet_hours');
    return !this.quiet && alert.stage !== null;
  }

  throttle(alert) {
    if (bypassesThrottle(alert)) return this.release(alert);
    if (alert.stage === 'held') {
      const fits = this.user.haveRoomFor(alert, FREE_TO_CATCH_UP) && this.device.haveRoomFor(alert);
      return fits ? this.release(alert) : this.passedOver.push(alert);
    }
    if (!this.user.haveRoomFor(alert)) return suppress(alert, 'throttled');
    // With only this device full, the alert stays as it is for another device or a later round.
    if (!this.device.haveRoomFor(alert)) return;
    const takesNewPlace = !this.user.alertIds.has(alert.id);
    if (alert.severity !== 'critical' && takesNewPlace && this.passedOver.length > 0) {
      this.release(this.passedOver.shift());
      return suppress(alert, 'throttled');
    }
    this.release(alert);
  }

  /** When an alert that could not ring in this round may have its chance. */
  nextChance() {
    if (this.quiet) return nextQuietCheck(this.preferences, this.now);
    const newPlaces = this.show.length > 0 ? [this.now + THROTTLE_WINDOW] : [];
    return Math.min(...this.placesFreeAt, ...newPlaces);
  }
}

function keepInApp(ready, { deviceId, now }) {
  const offers = ready
    .filter(({ alert }) => alert.stage !== 'held')
    .flatMap(({ alert }) => answerOffer(alert, [], deviceId, false, now));
  return { show: [], offers, lapsedOffers: [], nextCheckAt: null };
}

/**
 * Decides what one device shows now, and updates the alerts' stages and reasons in place.
 *
 * `candidates` are `{alert, access, score}` for the user's alerts that have a stage and that this
 * device has not answered. `request` is `{offers, deviceId, permission, preferences, now}`, where
 * `offers` is the user's recent ledger. Returns the alerts to `show`, the `offers` to store, the
 * `lapsedOffers` to drop, and when to ask again.
 */
export function planDeliveries(candidates, request) {
  const { deviceId, permission, now } = request;
  const ready = candidates.filter(({ alert }) => alert.ringAt <= now);
  if (permission !== 'granted') return keepInApp(ready, request);

  const round = new Round(request);
  for (const candidate of ready.sort(ringOrder(now))) round.decide(candidate);

  const shown = new Set(round.show.map(({ id }) => id));
  const left = candidates.filter(({ alert }) => alert.stage !== null && !shown.has(alert.id));
  const nextChance = round.nextChance();
  const nextCheckAt = left.reduce(
    (earliest, { alert }) => Math.min(earliest, alert.ringAt > now ? alert.ringAt : nextChance),
    Infinity,
  );
  return {
    show: round.show,
    offers: round.show.map((alert) => newOffer(alert, deviceId, now)),
    lapsedOffers: request.offers.filter(
      (offer) =>
        offer.deviceId === deviceId &&
        !isAnswered(offer) &&
        !shown.has(offer.alertId) &&
        countsUntil(offer, deviceId) <= now,
    ),
    nextCheckAt: nextCheckAt === Infinity ? null : nextCheckAt,
  };
}
