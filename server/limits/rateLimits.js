import ipaddr from 'ipaddr.js';
import pLimit from 'p-limit';
import { normalizeEmail } from '../../rules/access/credentials.js';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { hashToken } from '../users/secrets.js';
import { countAttempt, forgetAttempt, hasMark, setMark } from './attemptTable.js';

const GUESSES = { windowMs: 15 * MINUTE, perPerson: 10, perEmail: 100, perAddress: 100 };
const CODE_REQUESTS = { windowMs: HOUR, perPerson: 5, perEmail: 20, perAddress: 100 };
const TEST_MESSAGES = { windowMs: 15 * MINUTE, most: 10 };
const FAMILIAR_FOR = 90 * DAY;
const WRONG_GUESSES = ['invalid_credentials', 'wrong_password', 'not_recognised'];

/** One subscriber has a whole IPv6 /64, so that counts as one address. */
function addressOf({ ip = '' }) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, 4).join(':');
}

// Hashed, because people type passwords into the e-mail field.
const keyOf = (...parts) => hashToken(JSON.stringify(parts));
const familiarKey = (request) =>
  keyOf('familiar', normalizeEmail(request.body.email), addressOf(request));
const guessesBy = (...parts) => [
  { key: keyOf(...parts), most: GUESSES.perPerson, windowMs: GUESSES.windowMs },
];

/**
 * Limits on guessing. An attempt is counted in the database before it is tried, so neither
 * parallel requests nor other servers add any, and it is taken back unless it was a wrong guess.
 */
export class RateLimits {
  #lanes = new Map();

  constructor(database) {
    this.database = database;
  }

  async signIn(request, work) {
    const way = request.body.password === undefined ? 'code' : 'password';
    const counters = await this.#strangerCounters(way, request, GUESSES);
    const onSuccess = (tx) => setMark(tx, familiarKey(request), FAMILIAR_FOR);
    return this.#guess(request, counters, work, onSuccess);
  }

  /** Each request counts, since each may send an e-mail. */
  async requestCode(request) {
    await countAttempt(this.database, await this.#strangerCounters('send', request, CODE_REQUESTS));
  }

  async sendTest({ session }) {
    await countAttempt(this.database, [{ key: keyOf('test', session.userId), ...TEST_MESSAGES }]);
  }

  // By session, so that whoever stole one cannot keep its owner from changing the password.
  changePassword(request, work) {
    return this.#guess(request, guessesBy('changePassword', request.session.id), work);
  }

  addMachine(request, work) {
    return this.#guess(request, guessesBy('addMachine', request.session.userId), work);
  }

  async #strangerCounters(action, request, { windowMs, perPerson, perEmail, perAddress }) {
    const [email, address] = [normalizeEmail(request.body.email), addressOf(request)];
    const counter = (most, parts) => ({ key: keyOf(action, parts), most, windowMs });
    const counters = [counter(perPerson, { email, address }), counter(perAddress, { address })];
    // Strangers elsewhere cannot shut a user out of a place where they have signed in before.
    const isFamiliar = await hasMark(this.database, familiarKey(request));
    return isFamiliar ? counters : [...counters, counter(perEmail, { email })];
  }

  #guess({ log }, counters, work, onSuccess) {
    return this.#inLanes(counters, async () => {
      const id = await countAttempt(this.database, counters);
      const takeBack = (andThen) =>
        this.database
          .write((tx) => forgetAttempt(tx, counters, id).then(() => andThen?.(tx)))
          .catch((err) => log.warn({ err }, 'could not take back an attempt'));
      try {
        const result = await work();
        await takeBack(onSuccess);
        return result;
      } catch (error) {
        if (!WRONG_GUESSES.includes(error.code)) await takeBack();
        throw error;
      }
    });
  }

  // Attempts still being tried may fill a tenth of a counter, and the rest wait their turn.
  // Otherwise a whole shift signing in at once would be refused for guesses that were all right.
  async #inLanes([counter, ...others], work) {
    if (!counter) return work();
    const { key, most } = counter;
    const lane = this.#lanes.get(key) ?? { run: pLimit(Math.ceil(most / 10)), members: 0 };
    this.#lanes.set(key, lane);
    lane.members += 1;
    try {
      return await lane.run(() => this.#inLanes(others, work));
    } finally {
      if (--lane.members === 0) this.#lanes.delete(key);
    }
  }
}
