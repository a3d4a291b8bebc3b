import { markAnswered } from '../rules/alerts/alerts.js';
import { DEFAULT_PREFERENCES } from '../rules/alerts/preferences.js';
import { waitKey } from '../rules/delivery/backlog.js';
import { LEDGER_MEMORY, summaryIdOf, THROTTLE_WINDOW } from '../rules/delivery/ledger.js';
import { RAISING_MEMORY } from '../rules/delivery/raising.js';

const setIn = (map, key) => map.get(key) ?? map.set(key, new Set()).get(key);

/** One user's alerts and offers. What the server finds by an index is kept here as sets of IDs. */
export class Inbox {
  preferences = DEFAULT_PREFERENCES;
  /** By ID, oldest first. */
  alerts = new Map();
  /** By `summaryIdOf`. */
  offers = new Map();
  latestEvents = new Map();
  #recentOffers = new Map();
  #idsByMachine = new Map();
  #throttledIds = new Set();
  /** By device and then by `waitKey`, the alerts with a stage that it has not answered. */
  #pendingIds = new Map();

  save(alert) {
    const before = this.alerts.get(alert.id);
    for (const groups of this.#pendingIds.values()) {
      const isUnanswered = !before?.stage || groups.get(waitKey(before))?.delete(alert.id);
      if (isUnanswered && alert.stage !== null) setIn(groups, waitKey(alert)).add(alert.id);
    }
    if (!before) setIn(this.#idsByMachine, alert.machineId).add(alert.id);
    if (alert.reason === 'throttled') this.#throttledIds.add(alert.id);
    this.alerts.set(alert.id, alert);
  }

  saveOffer(offer) {
    for (const offers of [this.offers, this.#recentOffers]) offers.set(summaryIdOf(offer), offer);
  }

  dropOffer(offer) {
    for (const offers of [this.offers, this.#recentOffers]) offers.delete(summaryIdOf(offer));
  }

  /** Records an answered offer on its alerts. */
  settle(offer) {
    const groups = this.#groupsOf(offer.deviceId);
    for (const alert of offer.alertIds.flatMap((id) => this.alerts.get(id) ?? [])) {
      const answered = markAnswered(alert, offer);
      this.save(answered);
      groups.get(waitKey(answered))?.delete(alert.id);
    }
  }

  ledger(now) {
    for (const [key, { offeredAt }] of this.#recentOffers) {
      if (offeredAt <= now - LEDGER_MEMORY) this.#recentOffers.delete(key);
    }
    return [...this.#recentOffers.values()];
  }

  /** The machine's alerts that bear on one that is raised `at`, oldest first. */
  recentOf(machineId, at) {
    const isRecent = ({ resolvedAt }) => (resolvedAt ?? Infinity) > at - RAISING_MEMORY;
    return this.#sift(setIn(this.#idsByMachine, machineId), isRecent);
  }

  hasThrottledLately(now) {
    const counts = ({ reason, ringAt }) =>
      reason === 'throttled' && ringAt >= now - THROTTLE_WINDOW;
    return this.#sift(this.#throttledIds, counts, 1).length > 0;
  }

  /** The `alerts` that the device has yet to answer, less those of `waits`: the ones `leftOut`. */
  pendingFor(deviceId, waits) {
    const groups = [...this.#groupsOf(deviceId)].filter(([, ids]) => ids.size > 0);
    return {
      alerts: groups.flatMap(([key, ids]) => (waits.has(key) ? [] : this.#sift(ids, () => true))),
      leftOut: new Map(groups.flatMap(([key]) => (waits.has(key) ? [[key, waits.get(key)]] : []))),
    };
  }

  #groupsOf(deviceId) {
    if (!this.#pendingIds.has(deviceId)) {
      const groups = new Map();
      for (const alert of this.alerts.values()) {
        if (alert.stage !== null) setIn(groups, waitKey(alert)).add(alert.id);
      }
      this.#pendingIds.set(deviceId, groups);
    }
    return this.#pendingIds.get(deviceId);
  }

  /** The alerts with these IDs that pass the test, `most` at most. The set loses those that fail. */
  #sift(ids, test, most = Infinity) {
    const kept = [];
    for (const id of ids) {
      const alert = this.alerts.get(id);
      if (alert && test(alert)) kept.push(alert);
      else ids.delete(id);
      if (kept.length === most) break;
    }
    return kept;
  }
}
