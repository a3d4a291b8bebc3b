import { MINUTE, SECOND } from '../../rules/time/units.js';
import { claimDeliveries, updateAlerts, withdrawOffer } from '../alerts/deliveries.js';
import { openOffers } from '../alerts/offerTable.js';
import { readRecipient } from '../users/preferences.js';
import { noteFailure, noteSuccess } from './failureTable.js';
import { reasonOf, SendFailure } from './sending.js';

const FIRST_RETRY = 10 * SECOND;
// A user with a long backlog lets the others have their turn.
const MOST_IN_A_TURN = 10;
// No wait is longer, so that a clock that was wrong when it began cannot make it endless.
const LONGEST_WAIT = 5 * MINUTE;

/**
 * One user on one channel, which counts as one more of their devices. What was sent is known only to
 * the database, so several servers can do this at once, and any of them can die.
 */
export class Mailbox {
  /** False once the user is gone, or has switched the channel off. */
  isWanted = true;
  #hasNews = true;
  #failures = 0;
  #wait = { from: 0, ms: 0 };
  /** The ID of a notification whose sending failed, but which may have arrived all the same. */
  #inDoubt;
  /** An answer is kept until the database takes it, so that its outage repeats no message. */
  #unsaved;

  constructor({ database, log, signal }, channel, userId) {
    const device = { userId, deviceId: channel.name, permission: 'granted', oneAtATime: true };
    Object.assign(this, { database, log, signal, channel, userId });
    this.device = { ...device, ...channel.takes };
  }

  noteNews() {
    this.isWanted = this.#hasNews = true;
  }

  isDue(now) {
    const { from, ms } = this.#wait;
    return (this.#hasNews && this.#failures === 0) || now - from >= ms || from - now > MINUTE;
  }

  /** Sends what is waiting. It never rejects. */
  async takeTurn() {
    const { channel, userId } = this;
    this.#hasNews = false;
    let ms;
    try {
      ms = await this.#sendWaiting();
      this.#failures = 0;
    } catch (error) {
      ms = Math.min(channel.longestRetry, FIRST_RETRY * 2 ** this.#failures++);
      const facts = { userId, channel: channel.name, reason: reasonOf(error), retryInMs: ms };
      this.log.error(facts, 'could not send an alert');
    }
    this.#wait = { from: this.database.clock.now(), ms: Math.min(ms, LONGEST_WAIT) };
  }

  /** Resolves with how long it is until more may be waiting. */
  async #sendWaiting() {
    const { database, channel } = this;
    await this.#saveAnswer();
    for (let sent = 0; sent < MOST_IN_A_TURN && !this.signal.aborted; sent++) {
      const user = await readRecipient(database, this.userId);
      if (user) await this.#showingFailure(() => this.#settleOpenOffers(user));
      if (!user?.preferences[channel.preference]) {
        this.isWanted = this.#hasNews;
        break;
      }
      const { alerts, nextCheckAt } = await claimDeliveries(database, this.device);
      if (alerts.length === 0) return (nextCheckAt ?? Infinity) - database.clock.now();
      await this.#showingFailure(() => this.#send(user, alerts[0]));
      this.#failures = 0;
    }
    return 0;
  }

  async #showingFailure(work) {
    try {
      await work();
    } catch (error) {
      if (!(error instanceof SendFailure)) throw error;
      const { database, userId, channel } = this;
      await noteFailure(database, userId, channel.name, error);
      if (!error.isForGood) throw error;
      const facts = { userId, channel: channel.name, reason: reasonOf(error) };
      this.log.error(facts, 'an alert was refused');
    }
  }

  /** After a crash or a lost reply, only the other server knows what it has taken. */
  async #settleOpenOffers(user) {
    if (!this.channel.wasSent) return;
    for (const { id } of await openOffers(this.database, this.device)) {
      if (await this.channel.wasSent(user, id)) await this.#confirm(id);
      else if (id === this.#inDoubt) await this.#withdraw(id);
    }
    this.#inDoubt = undefined;
  }

  async #send(user, notification) {
    const { id } = notification;
    try {
      await this.channel.send(user, notification);
    } catch (error) {
      if (error.isForGood) await this.#answer(id, false);
      else if (error.mayHaveArrived) this.#inDoubt = id;
      else await this.#withdraw(id);
      throw error;
    }
    await this.#confirm(id);
  }

  async #confirm(id) {
    await this.#answer(id, true);
    await noteSuccess(this.database, this.userId, this.channel.name);
  }

  #answer(id, delivered) {
    this.#unsaved = () => updateAlerts(this.database, this.device, { ids: [id], delivered });
    return this.#saveAnswer();
  }

  // It gives its place in the hour back, so that phones lose nothing to a broken channel.
  #withdraw(id) {
    this.#unsaved = () => withdrawOffer(this.database, this.device, id);
    return this.#saveAnswer();
  }

  async #saveAnswer() {
    await this.#unsaved?.();
    this.#unsaved = undefined;
  }
}
