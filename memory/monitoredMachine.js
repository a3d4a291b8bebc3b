import { correctOutages } from '../rules/detection/connectivity.js';
import { intervene } from '../rules/detection/interventions.js';
import { monitorMachine, newMachineState } from '../rules/detection/monitor.js';
import { cleaningKey } from '../rules/reports/readings.js';

/** One machine's state and past. Both methods return the monitor's outcome. */
export class MonitoredMachine {
  state = newMachineState();
  cleanings = new Map();
  /** Past and open. */
  problems = new Set();
  /** By user. */
  access = new Map();

  constructor(machine, nextProblemId) {
    Object.assign(this, { machine, nextProblemId });
  }

  monitor(readings, now) {
    const { cleanings } = this;
    const isNew = (cleaning) =>
      !cleanings.has(cleaningKey(cleaning)) && cleanings.set(cleaningKey(cleaning), cleaning);
    for (const reading of readings) reading.cleanings = reading.cleanings.filter(isNew);
    return this.#keep(monitorMachine(this.state, readings, this.#contextAt(now)));
  }

  intervene(intervention, now) {
    return this.#keep(intervene(this.state, intervention, this.#contextAt(now)));
  }

  #contextAt(now) {
    return { machine: this.machine, now, resumedAt: -Infinity };
  }

  #keep(outcome) {
    this.#keepProblems(outcome.problems);
    if (outcome.lateHeartbeats.length > 0) {
      const isPastOutage = ({ type, endedAt }) => type === 'offline' && endedAt !== null;
      const outages = [...this.problems].filter(isPastOutage);
      this.#keepProblems(correctOutages(outages, outcome.lateHeartbeats));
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
