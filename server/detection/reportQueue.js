// Bounds one transaction, so that other requests get a turn between two of them.
const REPORTS_A_COMMIT = 400;
// With this many, a commit is shared well enough, and senders are better answered than kept idle.
const ENOUGH_REQUESTS = 32;
const LONGEST_WAIT_MS = 20;
const PROBE_EVERY = 32;

/**
 * The requests that wait for a commit. A commit costs as much as twenty reports, so each waits
 * briefly for as many requests as the last one held. A lone sender therefore does not wait, except
 * when a probe takes the full time to learn whether there are others.
 */
export class ReportQueue {
  reports = 0;
  #jobs = [];
  #expected = 1;
  #commits = 0;
  #isUrgent = false;
  #stopWaiting;

  get isEmpty() {
    return this.#jobs.length === 0;
  }

  get #isReady() {
    return (
      this.#isUrgent ||
      this.#jobs.length >= Math.min(this.#expected, ENOUGH_REQUESTS) ||
      this.reports >= REPORTS_A_COMMIT
    );
  }

  /** A job has a `size` in reports. One that `isUrgent` ends the wait. */
  add(job) {
    this.#jobs.push(job);
    this.reports += job.size;
    this.#isUrgent ||= job.isUrgent;
    if (this.#isReady) this.#stopWaiting?.();
  }

  /** Resolves with the jobs of the next commit. */
  async take() {
    const expected = this.#expected;
    if (++this.#commits % PROBE_EVERY === 0) this.#expected = Infinity;
    if (!this.#isReady) await this.#wait();

    let [count, reports] = [0, 0];
    while (count < this.#jobs.length && reports < REPORTS_A_COMMIT) {
      reports += this.#jobs[count++].size;
    }
    this.reports -= reports;
    // A commit that was cut short says nothing about how many senders there are.
    this.#expected = this.#isUrgent ? expected : count;
    this.#isUrgent = false;
    return this.#jobs.splice(0, count);
  }

  async #wait() {
    let timer;
    await new Promise((resolve) => {
      this.#stopWaiting = resolve;
      timer = setTimeout(resolve, LONGEST_WAIT_MS);
    });
    clearTimeout(timer);
  }
}
