import { correctPast } from '../rules/detection/corrections.js';
import { intervene } from '../rules/detection/interventions.js';
import { monitorMachine, newMachineState } from '../rules/detection/monitor.js';
import { admitCleanings, cleaningKey, redateCleanings } from '../rules/reports/cleanings.js';
import { toReadings } from '../rules/reports/readings.js';

/** One machine's state and past. `monitor` and `intervene` return the monitor's outcome. */
export class MonitoredMachine {
  state = newMachineState();
  /** By `cleaningKey`. */
  cleanings = new Map();
  /** Past and open. */
  problems = new Set();
  /** By user. */
  access = new Map();

  constructor(machine, nextProblemId) {
    Object.assign(this, { machine, nextProblemId });
  }

  /** The readings, for `monitor`, of one request's valid reports. */
  read(reports, now, { fromRelay = false } = {}) {
    const { timezone } = this.machine;
    const request = { arrivedAt: now, fromRelay, timezone, sentAt: reports.at(-1)?.sentAt };
    return toReadings(reports, request, this.state);
  }

  monitor(readings, now) {
    for (const reading of readings) {
      if (reading.cleanings.length > 0) admitCleanings(reading, this.cleanings, this.state);
      if (reading.revision) this.#revise(reading.revision);
    }
    return this.#keep(monitorMachine(this.state, readings, { machine: this.machine, now }));
  }

  intervene(intervention, now) {
    return this.#keep(intervene(this.state, intervention, { machine: this.machine, now }));
  }

  #revise(revision) {
    const { changedFrom, doubles } = redateCleanings([...this.cleanings.values()], revision);
    if (changedFrom === Infinity) return;
    for (const double of doubles) this.cleanings.delete(cleaningKey(double));
    const counts = ({ at, result, withdrawnAt }) =>
      result === 'complete' && !withdrawnAt && at >= (this.machine.accountSince ?? 0);
    const times = [...this.cleanings.values()].filter(counts).map(({ at }) => at);
    Object.assign(revision, { changedFrom, cleanedAt: times.sort((a, b) => a - b) });
  }

  #keep(outcome) {
    this.#keepProblems(outcome.problems);
    if (outcome.corrections.length > 0) {
      const past = [...this.problems].filter(({ endedAt }) => endedAt !== null);
      this.#keepProblems(correctPast(past, outcome.corrections));
    }
    return outcome;
  }

  #keepProblems(problems) {
    for (const problem of problems) {
      problem.id ??= this.nextProblemId();
      this.problems.add(problem);
    }
  }
}
