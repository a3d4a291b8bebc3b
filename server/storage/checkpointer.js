import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Runs SQLite's checkpoints on a thread that starts when the first is needed, or after one failed. */
export class Checkpointer {
  #thread;

  constructor(path) {
    this.path = path;
  }

  async run() {
    const script = new URL('checkpointThread.js', import.meta.url);
    this.#thread ??= new Worker(script, { workerData: this.path });
    this.#thread.postMessage('checkpoint');
    await once(this.#thread, 'message').catch((error) => {
      this.#thread = undefined;
      throw error;
    });
  }

  async close() {
    this.#thread?.postMessage('close');
    if (this.#thread) await once(this.#thread, 'exit');
    this.#thread = undefined;
  }
}
