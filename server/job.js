/** Background work that never overlaps itself, and that outlives any failure to run again. */
export class Job {
  #running = null;
  #isWantedAgain = false;
  #isFailing = false;
  #stopping = new AbortController();
  #timer;

  /** `work(signal)` should end early once the signal aborts. */
  constructor(name, work, log) {
    Object.assign(this, { name, work, log });
  }

  get isFailing() {
    return this.#isFailing;
  }

  /** Resolves after a run that began no earlier than this call. */
  run() {
    this.#isWantedAgain = true;
    return (this.#running ??= this.#runWhileWanted());
  }

  every(ms) {
    this.#timer = setInterval(() => this.#running ?? this.run(), ms);
  }

  async stop() {
    this.#stopping.abort();
    clearInterval(this.#timer);
    await this.#running;
  }

  async #runWhileWanted() {
    do {
      this.#isWantedAgain = false;
      await this.#runOnce();
    } while (this.#isWantedAgain && !this.#stopping.signal.aborted);
    this.#running = null;
  }

  // An outage is logged when it starts and ends, not on every try.
  async #runOnce() {
    const { signal } = this.#stopping;
    try {
      if (!signal.aborted) await this.work(signal);
      if (this.#isFailing) this.log.info({ job: this.name }, 'job recovered');
      this.#isFailing = false;
    } catch (err) {
      if (!this.#isFailing) this.log.error({ job: this.name, err }, 'job failed; it is retried');
      this.#isFailing = true;
    }
  }
}
