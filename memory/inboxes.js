import { applyChanges, markAlert } from '../rules/alerts/alerts.js';
import { DEFAULT_PREFERENCES } from '../rules/alerts/preferences.js';
import { planDeliveries } from '../rules/delivery/delivery.js';
import { answerOffer, countsUntil, isAnswered } from '../rules/delivery/ledger.js';

const offerKey = ({ alertId, deviceId }) => `${alertId} ${deviceId}`;

/** The IDs of the alerts that a device has shown or refused. */
function answeredBy({ answered }, deviceId) {
  if (!answered.has(deviceId)) answered.set(deviceId, new Set());
  return answered.get(deviceId);
}

/** Each user's alerts and their way to a device. `machines` is the fleet's map of them. */
export class Inboxes {
  /** By ID: `{preferences, alerts}`, where `alerts` is by ID, oldest first. */
  users = new Map();
  lastAlertId = 0;

  constructor(machines) {
    this.machines = machines;
  }

  addUser(userId) {
    this.users.set(userId, {
      preferences: DEFAULT_PREFERENCES,
      alerts: new Map(),
      mayRing: new Set(),
      offers: new Map(),
      answered: new Map(),
    });
  }

  forgetMachine(userId, machineId) {
    const user = this.users.get(userId);
    for (const alert of user.alerts.values()) {
      if (alert.machineId !== machineId) continue;
      user.alerts.delete(alert.id);
      user.mayRing.delete(alert);
    }
  }

  alertUser(machine, access, changes) {
    if (changes.length === 0) return;
    const { preferences, alerts, mayRing } = this.users.get(access.userId);
    const recipient = { userId: access.userId, machine, access, preferences };
    access.live = access.live.filter((a) => a.resolvedAt === null || a.ringAt > changes[0].at);
    for (const alert of applyChanges(access.live, changes, recipient, () => ++this.lastAlertId)) {
      alerts.set(alert.id, alert);
      mayRing.add(alert);
    }
  }

  /** As `POST /deliveries`: returns `{show, nextCheckAt}`. */
  deliveries(userId, deviceId, permission, now) {
    const user = this.users.get(userId);
    const answered = answeredBy(user, deviceId);
    const candidates = [];
    for (const alert of user.mayRing) {
      if (alert.stage === null) user.mayRing.delete(alert);
      else if (!answered.has(alert.id)) {
        const { state, access } = this.machines.get(alert.machineId);
        candidates.push({ alert, access: access.get(userId), score: state.score });
      }
    }
    for (const [key, offer] of user.offers) if (countsUntil(offer) <= now) user.offers.delete(key);

    const { preferences } = user;
    const offers = [...user.offers.values()];
    const plan = planDeliveries(candidates, { offers, deviceId, permission, preferences, now });
    for (const offer of plan.lapsedOffers) user.offers.delete(offerKey(offer));
    this.storeOffers(user, plan.offers);
    return plan;
  }

  /** As `PATCH /alerts`: returns the alerts that were found. IDs are numbers here. */
  updateAlerts(userId, deviceId, { ids, delivered, ...marks }, now) {
    const user = this.users.get(userId);
    const alerts = ids.map((id) => user.alerts.get(id)).filter(Boolean);
    for (const alert of alerts) {
      const key = offerKey({ alertId: alert.id, deviceId });
      const isForgottenAnswer = answeredBy(user, deviceId).has(alert.id) && !user.offers.has(key);
      if (delivered !== undefined && !(isForgottenAnswer && alert.deliveredAt !== null)) {
        const offers = [...user.offers.values()].filter(({ alertId }) => alertId === alert.id);
        this.storeOffers(user, answerOffer(alert, offers, deviceId, delivered, now));
      }
      markAlert(alert, marks);
    }
    return alerts;
  }

  storeOffers(user, offers) {
    for (const offer of offers) {
      user.offers.set(offerKey(offer), offer);
      if (isAnswered(offer)) answeredBy(user, offer.deviceId).add(offer.alertId);
    }
  }
}
