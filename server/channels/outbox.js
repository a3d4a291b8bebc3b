import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SECOND } from '../../rules/time/units.js';
import { prepared } from '../storage/prepared.js';
import { Mailbox } from './mailbox.js';

// A turn that takes longer goes on outside the count, so that it holds up nobody else.
const SLOW_AFTER = 2 * SECOND;

const selectChangedUsers = prepared((db, param) =>
  db.selectFrom('users').select(['id', 'preferences']).where('alertsVersion', '>', param('since')),
);

/**
 * Sends alerts through one channel, for each user who has switched it on. A channel has:
 *
 * - `name`, which is its ID as a device, and the `preference` that switches it on
 * - `takes`: which alerts it gets, as options of `claimDeliveries`
 * - `atOnce`: how many users it serves at a time, and `longestRetry` in milliseconds
 * - `send(user, notification)` and `sendTest(user)`, which reject with a SendFailure
 * - optionally `wasSent(user, id)`
 */
export class Outbox {
  /** By user. */
  #mailboxes = new Map();
  /** By mailbox: its turn, from joining the queue until it ends. */
  #turns = new Map();
  #seenVersion = -1;

  /** `context` is `{database, log, signal}`. */
  constructor(context, channel) {
    Object.assign(this, { context, channel, inTurn: pLimit(channel.atOnce) });
  }

  /** Starts the turn of each mailbox that is due, and waits for none. */
  async dispatch() {
    await this.#noteChanges();
    const now = this.context.database.clock.now();
    for (const [userId, mailbox] of this.#mailboxes) {
      if (this.#turns.has(mailbox)) continue;
      if (!mailbox.isWanted) this.#mailboxes.delete(userId);
      else if (mailbox.isDue(now)) this.#turns.set(mailbox, this.#serve(mailbox));
    }
  }

  idle() {
    return Promise.all(this.#turns.values());
  }

  async #noteChanges() {
    const { database } = this.context;
    const { version } = await database.service();
    if (version === this.#seenVersion) return;
    for (const user of await selectChangedUsers(database, { since: this.#seenVersion })) {
      if (!JSON.parse(user.preferences)[this.channel.preference]) continue;
      if (this.#mailboxes.has(user.id)) this.#mailboxes.get(user.id).noteNews();
      else this.#mailboxes.set(user.id, new Mailbox(this.context, this.channel, user.id));
    }
    this.#seenVersion = version;
  }

  async #serve(mailbox) {
    let turn;
    await this.inTurn(() => {
      turn = mailbox.takeTurn();
      return Promise.race([turn, sleep(SLOW_AFTER, undefined, { ref: false })]);
    });
    await turn;
    this.#turns.delete(mailbox);
  }
}
