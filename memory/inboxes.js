import { pastPlaceOf, toAlertRecord } from '../rules/alerts/alertRecord.js';
import { markAlert, markAnswered } from '../rules/alerts/alerts.js';
import { joinEvents } from '../rules/alerts/events.js';
import { DEFAULT_PREFERENCES } from '../rules/alerts/preferences.js';
import { completePlan, standingWaits } from '../rules/delivery/backlog.js';
import {
  answerOffers,
  HOURLY_LIMIT,
  LEDGER_MEMORY,
  parseSummaryId,
  summaryIdOf,
} from '../rules/delivery/ledger.js';
import { toEntry } from '../rules/delivery/notification.js';
import { planDeliveries } from '../rules/delivery/plan.js';
import { applyChanges, RAISING_MEMORY } from '../rules/delivery/raising.js';
import { openProblemsAsChanges } from '../rules/detection/problems.js';

const LONG_BACKLOG = 8;

/** One user's alerts and offers, with what the server finds by index kept as sets of IDs. */
class Inbox {
  preferences = DEFAULT_PREFERENCES;
  /** By ID, oldest first. */
  alerts = new Map();
  /** Every offer, and those that may still count, by `summaryIdOf`. */
  offers = new Map();
  ledger = new Map();
  latestEvents = new Map();
  /** By machine, the alerts that bear on its next one. */
  recentIds = new Map();
  throttledIds = new Set();
  #unansweredIds = new Map();

  unansweredBy(deviceId) {
    if (!this.#unansweredIds.has(deviceId)) {
      this.#unansweredIds.set(deviceId, new Set(this.alerts.keys()));
    }
    return this.#unansweredIds.get(deviceId);
  }

  save(alert) {
    if (alert.stage !== null && !this.alerts.get(alert.id)?.stage) {
      for (const ids of this.#unansweredIds.values()) ids.add(alert.id);
    }
    if (alert.reason === 'throttled') this.throttledIds.add(alert.id);
    this.alerts.set(alert.id, alert);
  }

  saveOffer(offer) {
    for (const offers of [this.offers, this.ledger]) offers.set(summaryIdOf(offer), offer);
  }

  dropOffer(offer) {
    for (const offers of [this.offers, this.ledger]) offers.delete(summaryIdOf(offer));
  }

  /** Records an answered offer on its alerts. */
  settle(offer) {
    for (const alert of offer.alertIds.flatMap((id) => this.alerts.get(id) ?? [])) {
      this.save(markAnswered(alert, offer));
      this.unansweredBy(offer.deviceId).delete(alert.id);
    }
  }

  /** The alerts with these IDs that pass the test, `most` at most. The set loses those that fail. */
  sift(ids, test, most = Infinity) {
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

/** Each user's alerts and their way to a device. `machines` is the fleet's map of them. */
export class Inboxes {
  /** By ID: an Inbox. */
  users = new Map();
  lastAlertId = 0;

  constructor(machines) {
    this.machines = machines;
  }

  addUser(userId) {
    this.users.set(userId, new Inbox());
  }

  /** Removes the user's alerts for the machine, or those of them that pass the test. */
  forgetMachine(userId, machineId, test = () => true) {
    const { alerts } = this.users.get(userId);
    for (const alert of alerts.values()) {
      if (alert.machineId === machineId && test(alert)) alerts.delete(alert.id);
    }
  }

  alertUser(machine, access, changes, { isNewcomer = false } = {}) {
    if (changes.length === 0) return;
    const inbox = this.users.get(access.userId);
    const recentIds = inbox.recentIds.get(machine.id) ?? new Set();
    inbox.recentIds.set(machine.id, recentIds);
    const { preferences } = inbox;
    const since = changes[0].at - RAISING_MEMORY;
    const recent = inbox.sift(recentIds, ({ resolvedAt }) => (resolvedAt ?? Infinity) > since);
    const recipient = { userId: access.userId, machine, access, isNewcomer, preferences };
    const touched = applyChanges(recent, changes, recipient, () => ++this.lastAlertId);
    joinEvents(touched, inbox.latestEvents);
    for (const alert of touched) {
      inbox.save(alert);
      recentIds.add(alert.id);
    }
  }

  /** Alerts a user, once, to what is already wrong with a machine that they have just gained. */
  alertNewcomer({ machine, state }, access) {
    const changes = openProblemsAsChanges(state, access.addedAt);
    this.alertUser(machine, access, changes, { isNewcomer: true });
  }

  /** The user's Alert records, oldest first. */
  records(userId) {
    return [...this.users.get(userId).alerts.values()]
      .sort((a, b) => a.createdAt - b.createdAt || a.id - b.id)
      .map((alert) => {
        const { machine, placements = [] } = this.machines.get(alert.machineId);
        return toAlertRecord(alert, pastPlaceOf(alert, placements) ?? machine);
      });
  }

  summaryAlertIds(userId, summaryId) {
    const key = summaryIdOf(parseSummaryId(summaryId));
    return this.users.get(userId).offers.get(key)?.alertIds ?? [];
  }

  /** As `POST /deliveries`: returns `{alerts, nextCheckAt}`. `device` is as for `planDeliveries`. */
  deliveries(userId, device, now) {
    const inbox = this.users.get(userId);
    const since = now - LEDGER_MEMORY;
    for (const [key, { offeredAt }] of inbox.ledger)
      if (offeredAt <= since) inbox.ledger.delete(key);
    const unanswered = inbox.unansweredBy(device.deviceId);
    const isThrottled = ({ reason, createdAt }) => reason === 'throttled' && createdAt > since;
    const plan = this.#plan(
      inbox.sift(unanswered, ({ stage }) => stage !== null),
      {
        device,
        now,
        preferences: inbox.preferences,
        offers: [...inbox.ledger.values()],
        throttledLately: inbox.sift(inbox.throttledIds, isThrottled, HOURLY_LIMIT + 1).length,
      },
    );

    for (const offer of plan.lapsed) inbox.dropOffer(offer);
    for (const { offer } of plan.notifications) inbox.saveOffer(offer);
    for (const alert of plan.changed) inbox.save(alert);
    const alertIds = plan.denied.map(({ id }) => id);
    inbox.settle({ alertIds, deviceId: device.deviceId, refused: true });
    const alerts = plan.notifications.map((notification) => toEntry(notification, now));
    return { alerts, nextCheckAt: plan.nextCheckAt };
  }

  /** As `PATCH /alerts`: returns the alerts that were found. IDs are numbers here. */
  updateAlerts(userId, deviceId, { ids, delivered, ...marks }, now) {
    const inbox = this.users.get(userId);
    const found = () => [...new Set(ids)].flatMap((id) => inbox.alerts.get(id) ?? []);
    if (delivered !== undefined) {
      const offers = ids.flatMap(
        (alertId) => inbox.offers.get(summaryIdOf({ alertId, deviceId })) ?? [],
      );
      for (const offer of answerOffers(offers, found(), { deviceId, shown: delivered, now })) {
        inbox.saveOffer(offer);
        inbox.settle(offer);
      }
    }
    for (const alert of found()) inbox.save(markAlert(alert, marks));
    return found();
  }

  #plan(alerts, request) {
    const planFor = (some) => {
      const pending = some.map((alert) => ({ alert, situation: this.#situationOf(alert) }));
      return planDeliveries(pending, request);
    };
    const waits = alerts.length > LONG_BACKLOG ? standingWaits(request) : [];
    const isWaiting = ({ stage, type, reason }) =>
      stage === 'waiting' && waits.some((wait) => wait.type === type && wait.reason === reason);
    const others = alerts.filter((alert) => !isWaiting(alert));
    return completePlan(planFor(others), waits) ?? planFor(alerts);
  }

  #situationOf({ machineId, userId }) {
    const { machine, state, access, work } = this.machines.get(machineId);
    const { score } = state;
    return { machine, access: access.get(userId), claim: work?.claim, score, silentRelay: null };
  }
}
