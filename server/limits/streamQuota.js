import { rateLimited, unavailable } from '../errors.js';

const RETRY_SECONDS = 30;

/** Counts one server's open event streams. Addresses play no part: a company may share one. */
export class StreamQuota {
  #byUser = new Map();
  #open = 0;

  constructor({ perUser = 100, inAll = 10_000 } = {}) {
    Object.assign(this, { perUser, inAll });
  }

  /** Takes a place or refuses. Returns the function that frees it. */
  take(userId) {
    if ((this.#byUser.get(userId) ?? 0) >= this.perUser) {
      throw rateLimited(RETRY_SECONDS, `A user may have ${this.perUser} event streams open`);
    }
    if (this.#open >= this.inAll) throw unavailable('The server has no room for another stream');
    this.#count(userId, 1);
    return () => this.#count(userId, -1);
  }

  #count(userId, change) {
    this.#open += change;
    const own = (this.#byUser.get(userId) ?? 0) + change;
    if (own > 0) this.#byUser.set(userId, own);
    else this.#byUser.delete(userId);
  }
}
