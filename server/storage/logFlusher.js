import { closeSync, fdatasync, openSync } from 'node:fs';
import { promisify } from 'node:util';
import { unavailable } from '../errors.js';

/**
 * Flushes SQLite's write-ahead log on Node's thread pool. It is the flush that `synchronous = FULL`
 * makes at each commit, but requests are served meanwhile, and commits that wait together share one.
 */
export class LogFlusher {
  #descriptor;
  #latest = Promise.resolve();
  #isQueued = false;
  /**
   * Set for good once a flush fails. The system may have dropped those pages and would call the next
   * flush a success, so nothing written after them could be trusted.
   */
  fault;

  constructor(path, sync = promisify(fdatasync)) {
    // Closing a file drops this process's locks on it, but SQLite holds none on the log.
    this.#descriptor = openSync(path, 'r+');
    this.sync = sync;
  }

  /** Resolves once all that was written before this call is on disk. */
  flush() {
    if (!this.#isQueued) {
      this.#isQueued = true;
      this.#latest = this.#latest.then(() => this.#flushNow());
    }
    return this.#latest;
  }

  /** Waits for the flushes that have been asked for, and starts none. */
  settled() {
    return this.#latest.catch(() => {});
  }

  async close() {
    await this.settled();
    closeSync(this.#descriptor);
  }

  async #flushNow() {
    this.#isQueued = false;
    try {
      await this.sync(this.#descriptor);
    } catch (cause) {
      this.fault = unavailable(
        'The disk failed to store a change, and the server must be restarted',
        cause,
      );
      throw this.fault;
    }
  }
}
