import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * A second connection to a SQLite file, for checkpoints and bulk reads. Its thread starts when it is
 * first needed, and runs one statement at a time, so no read of its own can hold a checkpoint back.
 */
export class SideConnection {
  #thread;
  #waiting = [];

  constructor(path) {
    this.path = path;
  }

  /** Resolves with the statement's rows. */
  all(sql, parameters = []) {
    this.#thread ??= this.#start();
    this.#thread.postMessage({ sql, parameters });
    return new Promise((resolve, reject) => this.#waiting.push({ resolve, reject }));
  }

  async close() {
    this.#thread?.postMessage('close');
    if (this.#thread) await once(this.#thread, 'exit');
    this.#thread = undefined;
  }

  #start() {
    return new Worker(new URL('sideThread.js', import.meta.url), { workerData: this.path })
      .on('message', ({ rows, fault }) => {
        const { resolve, reject } = this.#waiting.shift();
        if (fault) reject(Object.assign(new Error(), fault));
        else resolve(rows);
      })
      .on('error', (error) => {
        this.#thread = undefined;
        for (const { reject } of this.#waiting.splice(0)) reject(error);
      });
  }
}
