import { pastPlaceOf, toAlertRecord } from '../rules/alerts/alertRecord.js';
import { markAlert } from '../rules/alerts/alerts.js';
import { joinEvents } from '../rules/alerts/events.js';
import { completePlan, standingWaits } from '../rules/delivery/backlog.js';
import { answerOffers, summaryIdOf } from '../rules/delivery/ledger.js';
import { toEntry } from '../rules/delivery/notification.js';
import { planDeliveries } from '../rules/delivery/plan.js';
import { applyChanges } from '../rules/delivery/raising.js';
import { openProblemsAsChanges } from '../rules/detection/problems.js';
import { Inbox } from './inbox.js';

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
    const { preferences } = inbox;
    const recent = inbox.recentOf(machine.id, changes[0].at);
    const recipient = { userId: access.userId, machine, access, isNewcomer, preferences };
    const touched = applyChanges(recent, changes, recipient, () => ++this.lastAlertId);
    joinEvents(touched, inbox.latestEvents);
    for (const alert of touched) inbox.save(alert);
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
    return this.users.get(userId).offers.get(summaryId)?.alertIds ?? [];
  }

  /** As `POST /deliveries`: returns `{alerts, nextCheckAt}`. `device` is as for `planDeliveries`. */
  deliveries(userId, device, now) {
    const inbox = this.users.get(userId);
    const plan = this.#plan(inbox, {
      device,
      now,
      preferences: inbox.preferences,
      offers: inbox.ledger(now),
      hasThrottledLately: inbox.hasThrottledLately(now),
    });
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

  #plan(inbox, request, waits = standingWaits(request)) {
    const { alerts, leftOut } = inbox.pendingFor(request.device.deviceId, waits);
    const pending = alerts.map((alert) => ({ alert, situation: this.#situationOf(alert) }));
    const plan = completePlan(planDeliveries(pending, request), leftOut);
    return plan ?? this.#plan(inbox, request, new Map());
  }

  #situationOf({ machineId, userId }) {
    const { machine, state, access, work } = this.machines.get(machineId);
    const { score } = state;
    return { machine, access: access.get(userId), claim: work?.claim, score, silentRelay: null };
  }
}
