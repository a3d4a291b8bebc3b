import { unavailable } from '../errors.js';
import { takingTurns } from '../takingTurns.js';
import { detect } from './detect.js';
import { ReportQueue } from './reportQueue.js';
import { dueMachineIds } from './stateTable.js';
import { Timekeeper } from './timekeeper.js';

/** Beyond this many waiting reports, senders are told to retry. */
const LONGEST_QUEUE = 20_000;

const DEADLINES_ONLY = { machineIds: [], size: 0, passesDeadlines: true };

/** Feeds detection. Whatever waits is committed together, so many reports share one disk flush. */
export class Engine {
  #queue = new ReportQueue();
  #draining = null;
  #markStarted;
  #started = new Promise((resolve) => (this.#markStarted = resolve));

  constructor(database) {
    this.database = database;
    this.clock = database.clock;
    this.timekeeper = new Timekeeper(database);
  }

  /** `alone` says that no other server kept the service up. Nothing is detected before this. */
  async start({ alone }) {
    await this.timekeeper.start({ alone });
    this.#markStarted();
  }

  get isRunning() {
    return this.timekeeper.isRunning;
  }

  /** Resolves once the submission (see `detect`) is durable. */
  submit(submission) {
    if (this.#queue.reports > LONGEST_QUEUE) {
      return Promise.reject(unavailable('The server has more reports than it can store'));
    }
    return this.#enqueue(submission);
  }

  /** Passes every deadline up to now, and returns that time. */
  async catchUp() {
    if (this.timekeeper.hasStepped) await this.#enqueue(DEADLINES_ONLY);
    const now = this.clock.now();
    while ((await dueMachineIds(this.database, now)).length > 0)
      await this.#enqueue(DEADLINES_ONLY);
    return now;
  }

  /** The timer's job: deadlines, and a sign of life when nothing else is being written. */
  async tick() {
    await this.catchUp();
    if (this.timekeeper.isWriteDue) await this.#enqueue(DEADLINES_ONLY);
  }

  async stop() {
    await this.#draining;
    await this.timekeeper.stop();
  }

  #enqueue(submission) {
    const { size, passesDeadlines: isUrgent = false } = submission;
    return new Promise((resolve, reject) => {
      this.#queue.add({ submission, size, isUrgent, resolve, reject });
      this.#draining ??= this.#drain();
    });
  }

  async #drain() {
    await this.#started;
    const giveWay = takingTurns(1);
    while (!this.#queue.isEmpty) {
      await giveWay();
      await this.#commit(await this.#queue.take());
    }
    this.#draining = null;
  }

  /** Resolves once the next commit may begin, which is before this one has been flushed. */
  #commit(jobs) {
    return new Promise((next) => {
      const settle = (how) => (outcome) => {
        for (const job of jobs) job[how](outcome);
        next();
      };
      this.timekeeper
        .write((tx) => this.#detect(tx, jobs).finally(next))
        .then(settle('resolve'), settle('reject'));
    });
  }

  async #detect(tx, jobs) {
    const submissions = jobs.map(({ submission }) => submission);
    const passesDeadlines = submissions.some((submission) => submission.passesDeadlines);
    const dueIds = passesDeadlines ? await dueMachineIds(tx, tx.now) : [];
    await detect(tx, submissions, dueIds);
  }
}
