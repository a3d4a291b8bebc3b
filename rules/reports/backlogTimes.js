import { isInstant, isUnset, spans } from './backlog.js';
import { settingByGaps, settingsOf, tellingRuns } from './backlogSettings.js';
import { cleaningId, idInTurn, turnOf } from './cleaningId.js';
import { SAME, timeUnder } from './senderClock.js';

/** What `clock.backlog` says of its reports and cleanings. A time is `{at, timing}`, or null. */
export class BacklogTimes {
  #clock;
  #runs;
  #settings;
  #runsById = new Map();

  constructor(clock) {
    this.#clock = clock;
    this.#runs = tellingRuns(clock);
    this.#settings = settingsOf(this.#runs, clock);
  }

  /** The time of what was stated in `run`, if it has one, and arrived at `now`. */
  timeIn(run, stated, now) {
    const setting = this.#settingIn(run, stated) ?? settingByGaps(this.#clock, stated);
    const isPossible = setting && stated - setting.errorMs <= now + SAME;
    return isPossible ? timeUnder(setting, stated, now) : null;
  }

  timeOf(cleaning) {
    return this.timeIn(this.#runOf(cleaning), cleaning.statedAt, cleaning.receivedAt);
  }

  /**
   * The fields that tell a cleaning seen in `run` from an earlier boot's with the same time: an `id`
   * of its own, or `newSince` if it is none that was sent before then. With `mayProveNew`, a later
   * part could still show that.
   */
  identify(cleaning, run) {
    const { since, direction } = this.#clock.backlog;
    const turn = run && spans(run, cleaning.statedAt) ? this.#runsOf(cleaning).indexOf(run) : -1;
    if (turn > 0) return { id: idInTurn(cleaning.id, since, turn) };
    const isNew = turn === 0 && this.#isNewBoot(run, cleaning.statedAt);
    return isNew ? { newSince: since } : { mayProveNew: direction <= 0 };
  }

  /** Whether a cleaning that was taken for a later boot's has proved to be only carried into it. */
  isCarried(cleaning) {
    const id = cleaningId(cleaning.statedAt, cleaning.result);
    if (id === cleaning.id || this.#runs.every((run) => run.cleanings[id] !== false)) return false;
    const run = this.#runOf(cleaning);
    return !(run?.cleanings[id] && this.#isNewBoot(run, cleaning.statedAt));
  }

  #settingIn(run, stated) {
    return run && spans(run, stated) ? this.#settings?.[this.#runs.indexOf(run)] : null;
  }

  #isNewBoot(run, stated) {
    const setting = this.#settingIn(run, stated);
    return Boolean(setting) && setting.errorMs !== this.#clock.backlog.before?.errorMs;
  }

  #runOf(cleaning) {
    return this.#runsOf(cleaning)[turnOf(cleaning.id)];
  }

  /** The runs in which cleanings with this time and result were made, in the order of sending. */
  #runsOf({ statedAt, result }) {
    const id = cleaningId(statedAt, result);
    if (!this.#runsById.has(id)) this.#runsById.set(id, this.#findRuns(id, statedAt));
    return this.#runsById.get(id);
  }

  #findRuns(id, statedAt) {
    const runs = this.#runs;
    const { since, runs: asSent } = this.#clock.backlog;
    const own = runs.filter(
      (run) => run.cleanings[id] && (spans(run, statedAt) || run === runs[0]),
    );
    // One that was made just before a jump is first reported after it.
    if (own.length === 0) return [runs[runs.findIndex((run) => id in run.cleanings) - 1]];
    if (!this.#settings || !isUnset(statedAt, since)) return [own[0]];
    return asSent.filter((run) => run === own[0] || (own.includes(run) && !isInstant(run)));
  }
}
