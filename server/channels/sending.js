import { SECOND } from '../../rules/time/units.js';

// Well inside the time for which an alert is reserved, so that no other server sends it meanwhile.
const SEND_TIMEOUT = 30 * SECOND;

/**
 * A message that did not go out. `message` is for the user, and `cause` for the operator's log.
 * One that `isForGood` is not tried again, and one that `mayHaveArrived` is first looked for.
 */
export class SendFailure extends Error {
  constructor(message, { cause, isForGood = false, mayHaveArrived = false } = {}) {
    super(message, { cause });
    Object.assign(this, { isForGood, mayHaveArrived });
  }
}

export const reasonOf = (error) => (error.cause ? reasonOf(error.cause) : error.message);

/** Gives each call to another server a time limit, and ends them all when this one stops. */
export class TimeLimit {
  #calls = new Set();
  #stopped;

  constructor(ms = SEND_TIMEOUT) {
    this.ms = ms;
  }

  /** Runs `call(signal)`. */
  async run(call) {
    const limit = new AbortController();
    if (this.#stopped) limit.abort(this.#stopped);
    const timer = setTimeout(() => limit.abort(new Error('there was no answer in time')), this.ms);
    this.#calls.add(limit);
    try {
      return await call(limit.signal);
    } finally {
      clearTimeout(timer);
      this.#calls.delete(limit);
    }
  }

  endAll() {
    this.#stopped = new Error('the server is stopping');
    for (const limit of this.#calls) limit.abort(this.#stopped);
  }
}
