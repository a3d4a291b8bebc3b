/** Background work that never overlaps itself, and that outlives any failure to run again. */
export class Job {
  #running = null;
  #isWantedAgain = false;
  #isFailing = false;
  #isStopped = false;
  #timer;

  constructor(name, work, log) {
    Object.assign(this, { name, work, log });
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
    this.#isStopped = true;
    clearInterval(this.#timer);
    await this.#running;
  }

  async #runWhileWanted() {
    do {
      this.#isWantedAgain = false;
      await this.#runOnce();
    } while (this.#isWantedAgain && !this.#isStopped);
    this.#running = null;
  }

  // An outage is logged when it starts and ends, not on every try.
  async #runOnce() {
    try {
      if (!this.#isStopped) await this.work();
      if (this.#isFailing) this.log.info({ job: this.name }, 'job recovered');
      this.#isFailing = false;
    } catch (err) {
      if (!this.#isFailing)
        this.log.error({ job: this.name, err }, 'job failed, and will be retried');
      this.#isFailing = true;
    }
  }
}
