import { MINUTE, SECOND } from '../../../rules/time/units.js';
import { claimDeliveries, updateAlerts, withdrawOffer } from '../../alerts/deliveries.js';
import { prepared } from '../../storage/prepared.js';

/** A user's mailbox is one more device: it takes critical alerts that no other has shown. */
const MAILBOX = {
  deviceId: 'email',
  permission: 'granted',
  delay: 2 * MINUTE,
  leastUrgency: 1,
  onlyUndelivered: true,
  oneAtATime: true,
};

const FIRST_RETRY = 10 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
const CONNECTIONS = 4;
// A user with a long backlog lets the others have their turn.
const MOST_IN_A_TURN = 10;

const selectSubscribers = prepared((db) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'alertsVersion'])
    .where('preferences', 'like', '%"emailCritical":true%'),
);

// Any other fault may be in the settings or the network, and be mended while the alert still matters.
const isRefusedForGood = ({ command, responseCode }) => command === 'DATA' && responseCode >= 500;

const isDue = ({ user, seenVersion, askAt, retryAt }, now) =>
  now >= retryAt && (user.alertsVersion !== seenVersion || now >= askAt);

/**
 * E-mails alerts through `send(address, alert)`. What was sent is known only to the database, so
 * several servers can do this at once, and any of them can die. Memory holds only when to look.
 */
export class AlertMailing {
  /** By user: `{user, seenVersion, askAt, failures, retryAt, unsaved}`. */
  #mailboxes = new Map();
  #running;
  #isStopped = false;

  constructor(database, log, send) {
    Object.assign(this, { database, log, send });
  }

  run() {
    return (this.#running = this.#serveAll());
  }

  stop() {
    this.#isStopped = true;
    return this.#running;
  }

  async #serveAll() {
    const users = await selectSubscribers(this.database);
    const mailboxOf = (user) => ({
      failures: 0,
      retryAt: 0,
      ...this.#mailboxes.get(user.id),
      user,
    });
    this.#mailboxes = new Map(users.map((user) => [user.id, mailboxOf(user)]));
    const now = this.database.clock.now();
    const queue = [...this.#mailboxes.values()].filter((mailbox) => isDue(mailbox, now));
    const work = async () => {
      while (queue.length > 0) await this.#serve(queue.pop());
    };
    await Promise.all(Array.from({ length: CONNECTIONS }, work));
  }

  async #serve(mailbox) {
    // Due until a claim says that nothing is left.
    mailbox.askAt = 0;
    try {
      await this.#saveOutcome(mailbox);
      for (let sent = 0; sent < MOST_IN_A_TURN && !this.#isStopped; sent++) {
        if (!(await this.#sendNext(mailbox))) break;
        mailbox.failures = 0;
      }
    } catch (error) {
      const retryInMs = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** mailbox.failures++);
      mailbox.retryAt = this.database.clock.now() + retryInMs;
      const facts = { userId: mailbox.user.id, reason: error.message, retryInMs };
      this.log.error(facts, 'could not e-mail an alert');
    }
  }

  /** Returns whether there was an alert to send. */
  async #sendNext(mailbox) {
    const { database } = this;
    const { id: userId, email, alertsVersion } = mailbox.user;
    const device = { ...MAILBOX, userId };
    const { alerts, nextCheckAt } = await claimDeliveries(database, device);
    if (alerts.length === 0) {
      Object.assign(mailbox, { seenVersion: alertsVersion, askAt: nextCheckAt ?? Infinity });
      return false;
    }
    const [{ id }] = alerts;
    const answer = (delivered) => () => updateAlerts(database, device, { ids: [id], delivered });
    try {
      await this.send(email, alerts[0]);
      mailbox.unsaved = answer(true);
    } catch (error) {
      if (!isRefusedForGood(error)) {
        mailbox.unsaved = () => withdrawOffer(database, device, id);
        throw error;
      }
      this.log.error({ userId, reason: error.message }, 'the SMTP server refused an alert');
      mailbox.unsaved = answer(false);
    } finally {
      await this.#saveOutcome(mailbox);
    }
    return true;
  }

  // Kept until the database takes it, so that a database outage does not repeat a message.
  async #saveOutcome(mailbox) {
    await mailbox.unsaved?.();
    mailbox.unsaved = undefined;
  }
}
