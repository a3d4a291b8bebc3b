import { openProblemsAsChanges } from '../rules/detection/problems.js';
import { Inboxes } from './inboxes.js';
import { MonitoredMachine } from './monitoredMachine.js';

/**
 * The rules wired to plain maps in place of a database, for `vmm replay` and the app's stand-in.
 * Every method takes the time; nothing happens between calls.
 */
export class MemoryFleet {
  /** By ID: a MonitoredMachine. */
  machines = new Map();
  inboxes = new Inboxes(this.machines);
  users = this.inboxes.users;
  #lastProblemId = 0;

  /** @param {import('../rules/records.js').Machine} machine */
  addMachine(machine) {
    this.machines.set(machine.id, new MonitoredMachine(machine, () => ++this.#lastProblemId));
  }

  addUser(userId) {
    this.inboxes.addUser(userId);
  }

  /** Returns the MachineAccess, whose `watched` and `muted` the caller may set. */
  grant(userId, machineId, now) {
    const entry = this.machines.get(machineId);
    if (!entry.access.has(userId)) {
      const access = { userId, machineId, watched: true, muted: false, addedAt: now, live: [] };
      entry.access.set(userId, access);
      this.inboxes.alertUser(entry.machine, access, openProblemsAsChanges(entry.state, now));
    }
    return entry.access.get(userId);
  }

  revoke(userId, machineId) {
    this.machines.get(machineId).access.delete(userId);
    this.inboxes.forgetMachine(userId, machineId);
  }

  /** Passes the machine's deadlines and applies readings, if any. Returns the monitor's outcome. */
  monitor(machineId, readings, now) {
    const entry = this.machines.get(machineId);
    return this.#alertUsers(entry, entry.monitor(readings, now));
  }

  /** Applies one of rules/detection/interventions.js. */
  intervene(machineId, intervention, now) {
    const entry = this.machines.get(machineId);
    return this.#alertUsers(entry, entry.intervene(intervention, now));
  }

  #alertUsers({ machine, access }, outcome) {
    if (outcome.changes.length === 0) return outcome;
    for (const each of access.values()) this.inboxes.alertUser(machine, each, outcome.changes);
    return outcome;
  }
}
