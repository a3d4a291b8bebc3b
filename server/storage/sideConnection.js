import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// Enough to keep the thread busy. Writes wait for a checkpoint, and it waits for no more than these.
const MOST_SENT = 4;

/**
 * A second connection to a SQLite file, for checkpoints and bulk reads. Its thread starts when it is
 * first needed, and runs one statement at a time, so its reads never keep the log from starting afresh.
 */
export class SideConnection {
  #thread;
  #sent = [];
  #waiting = [];
  #isClosed = false;

  constructor(path) {
    this.path = path;
  }

  /** Resolves with the statement's rows. */
  read(sql, parameters) {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ statement: { sql, parameters }, resolve, reject });
      this.#sendWaiting();
    });
  }

  checkpoint() {
    const statement = { sql: 'pragma wal_checkpoint(PASSIVE)', parameters: [] };
    return new Promise((resolve, reject) => this.#send({ statement, resolve, reject }));
  }

  async close() {
    this.#isClosed = true;
    this.#thread?.postMessage('close');
    if (this.#thread) await once(this.#thread, 'exit');
    this.#thread = undefined;
  }

  #sendWaiting() {
    while (this.#waiting.length > 0 && this.#sent.length < MOST_SENT) {
      this.#send(this.#waiting.shift());
    }
  }

  #send(job) {
    if (this.#isClosed) return job.reject(new Error('The database is closed'));
    this.#thread ??= this.#start();
    this.#thread.postMessage(job.statement);
    this.#sent.push(job);
  }

  #start() {
    return new Worker(new URL('sideThread.js', import.meta.url), { workerData: this.path })
      .on('message', ({ rows, fault }) => {
        const { resolve, reject } = this.#sent.shift();
        if (fault) reject(Object.assign(new Error(), fault));
        else resolve(rows);
        this.#sendWaiting();
      })
      .on('error', (error) => {
        this.#thread = undefined;
        for (const { reject } of this.#sent.splice(0)) reject(error);
        this.#sendWaiting();
      });
  }
}
