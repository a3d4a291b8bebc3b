import { OFFLINE_AFTER } from '../../rules/detection/connectivity.js';
import { NEVER_SET_BEFORE } from '../../rules/reports/senderClock.js';
import { toIso } from '../../rules/time/units.js';
import { LARGEST_SKEW } from '../clock.js';
import { unavailable } from '../errors.js';
import { isCopy, newEpoch } from '../storage/cursor.js';
import { followStepBack } from './clockStep.js';
import { ALIVE_EVERY, isAway, LAPSE, noteAlive, noteResumed, updateService } from './downtime.js';

// A machine that reports every few minutes outlasts this, so it is taken as time that passed.
const HARMLESS_JUMP = OFFLINE_AFTER / 2 + LAPSE;

/**
 * Makes detection's writes, and first settles what time it is: it notes that the service is alive,
 * records when it was not, and tells a step of this server's clock from skew between servers.
 */
export class Timekeeper {
  #lastCommit;
  #lastSteps;
  /** The latest sign of life that was ahead of this server's clock, and when it was first seen. */
  #ahead = {};

  constructor(database) {
    this.database = database;
    this.clock = database.clock;
    this.#lastCommit = this.clock.monotonic();
    this.#lastSteps = this.#steps();
  }

  get isRunning() {
    return this.clock.monotonic() - this.#lastCommit <= LAPSE;
  }

  /** True until a write has followed a step of this server's clock. */
  get hasStepped() {
    return Math.abs(this.#steps() - this.#lastSteps) > LAPSE;
  }

  /** True when the service needs a write, even an empty one, to be known to be alive. */
  get isWriteDue() {
    return this.clock.monotonic() - this.#lastCommit >= ALIVE_EVERY;
  }

  /**
   * A server's first write. PostgreSQL can go on counting a server whose host lost power, so other
   * servers are taken to have kept the service up only if one of them has shown life lately.
   */
  start({ alone }) {
    return this.#commit(async (tx) => {
      if (isCopy(tx.service)) await updateService(tx, { epoch: newEpoch() });
      const aheadBy = tx.service.aliveAt - tx.now;
      if (alone && aheadBy > LARGEST_SKEW) await followStepBack(tx, aheadBy);
      if (alone || isAway(tx) || tx.service.aliveAt === null) await noteResumed(tx);
    });
  }

  /** As `database.write`. */
  write(work = () => {}) {
    return this.#commit(async (tx) => {
      await this.#keepTime(tx);
      return work(tx);
    });
  }

  stop() {
    return this.write(noteAlive);
  }

  #steps() {
    return this.clock.steps?.() ?? 0;
  }

  async #commit(work) {
    const steps = this.#steps();
    const result = await this.database.write((tx) => {
      if (tx.now >= NEVER_SET_BEFORE) return work(tx);
      throw unavailable(`The server's clock says ${toIso(tx.now)}, and must be set`);
    });
    this.#lastCommit = this.clock.monotonic();
    this.#lastSteps = steps;
    return result;
  }

  async #keepTime(tx) {
    const { aliveAt, steppedBackFrom } = tx.service;
    const step = this.#steps() - this.#lastSteps;
    if (aliveAt - tx.now > LARGEST_SKEW) {
      if (step < -LAPSE) await followStepBack(tx, Math.round(-step));
      else if (this.#isStillKept(aliveAt)) tx.now = aliveAt;
      else await followStepBack(tx, aliveAt - tx.now);
    } else if (
      isAway(tx) &&
      (!this.isRunning || step > HARMLESS_JUMP || steppedBackFrom !== null)
    ) {
      await noteResumed(tx);
    } else if (tx.now - aliveAt >= ALIVE_EVERY) await noteAlive(tx);
  }

  // Servers go by the fastest clock among them, for as long as that server shows life.
  #isStillKept(aliveAt) {
    if (aliveAt !== this.#ahead.aliveAt) this.#ahead = { aliveAt, since: this.clock.monotonic() };
    return this.clock.monotonic() - this.#ahead.since <= LAPSE;
  }
}
