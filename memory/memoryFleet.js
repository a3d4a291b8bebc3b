import {
  codeScope,
  isOneMachine,
  machineScope,
  readScope,
  storeScope,
} from '../rules/access/grants.js';
import { isMuted } from '../rules/access/mute.js';
import { lookAgain, remove } from '../rules/detection/interventions.js';
import {
  accountSinceOf,
  correct,
  endPlacement,
  interventionFor,
  moveBetween,
  place,
} from '../rules/fleet/placements.js';
import { Inboxes } from './inboxes.js';
import { MemoryAccess } from './memoryAccess.js';
import { MonitoredMachine } from './monitoredMachine.js';

/**
 * The rules wired to plain maps in place of a database, for `vmm replay` and the app's stand-in.
 * Every method takes the time; nothing happens between calls.
 */
export class MemoryFleet {
  /** By ID, removed ones included: a MonitoredMachine with its `placements`, oldest first. */
  machines = new Map();
  inboxes = new Inboxes(this.machines);
  users = this.inboxes.users;
  /** By scope: `{storeId, accountName, territory, openHours}`. */
  #stores = new Map();
  #access = new MemoryAccess(this.inboxes);
  #lastProblemId = 0;
  #lastPlacementId = 0;

  /**
   * Adds, changes, moves or brings back a machine, as an import does. Without a `territory` or
   * `openHours`, it gets those of its store.
   * @param {import('../rules/records.js').Machine} details
   */
  addMachine(details, now = 0, { corrects = false } = {}) {
    const machine = { ...details, ...this.#saveStore(details, now) };
    if (!this.machines.has(machine.id)) {
      const entry = new MonitoredMachine({}, () => ++this.#lastProblemId);
      this.machines.set(machine.id, Object.assign(entry, { placements: [] }));
    }
    this.#place(this.machines.get(machine.id), machine, now, corrects);
  }

  removeMachine(machineId, now) {
    const entry = this.machines.get(machineId);
    this.intervene(machineId, remove, now);
    entry.work?.leave(now, 'removal');
    endPlacement(entry.placements, now);
    this.endCodeGrants(machineId);
  }

  addUser(userId) {
    this.inboxes.addUser(userId);
  }

  /** `scope` is as rules/access/grants.js spells it. */
  grantScope(userId, scope, now) {
    this.#access.add(userId, scope);
    for (const entry of this.#entriesNear(scope)) this.#access.applyGains(entry, now);
  }

  revokeScope(userId, scope) {
    this.#access.end(userId, scope);
    for (const entry of this.#entriesNear(scope)) this.#access.applyLosses(entry);
  }

  /** Grants one machine. Returns the MachineAccess, whose `watched` and `muted` the caller may set. */
  grant(userId, machineId, now) {
    this.grantScope(userId, machineScope(machineId), now);
    return this.machines.get(machineId).access.get(userId);
  }

  revoke(userId, machineId) {
    for (const scopeOf of [machineScope, codeScope]) this.revokeScope(userId, scopeOf(machineId));
  }

  endCodeGrants(machineId) {
    this.#access.endEveryones(codeScope(machineId));
    this.#access.applyLosses(this.machines.get(machineId));
  }

  /** Those of a machine's placements that a user may see, oldest first. */
  visiblePlacements(userId, machineId) {
    return this.#access.visiblePlacements(userId, this.machines.get(machineId));
  }

  /** Passes the machine's deadlines and applies readings, if any. Returns the monitor's outcome. */
  monitor(machineId, readings, now) {
    const entry = this.machines.get(machineId);
    const outcome = this.#alertUsers(entry, entry.monitor(readings, now));
    for (const access of entry.access.values()) {
      if (access.mutedUntil && !isMuted(access, now))
        Object.assign(access, { muted: false, mutedUntil: null });
    }
    return outcome;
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

  /** Returns the store, after passing any new details on to the machines that are or were there. */
  #saveStore(details, now) {
    const scope = storeScope(details);
    const known = this.#stores.get(scope);
    const { accountName, territory = known?.territory, openHours = known?.openHours } = details;
    const storeId = known?.storeId ?? this.#stores.size + 1;
    const store = {
      storeId,
      accountName,
      territory: territory ?? null,
      openHours: openHours ?? null,
    };
    this.#stores.set(scope, store);
    if (!known || Object.keys(store).every((field) => store[field] === known[field])) return store;
    for (const entry of this.machines.values()) {
      for (const placement of entry.placements.filter((each) => each.storeId === storeId)) {
        Object.assign(placement, { accountName, territory: store.territory });
      }
      const last = entry.placements.at(-1);
      const isHere = last.storeId === storeId && last.endedAt === null;
      if (isHere && last.machineId !== details.id)
        this.#place(entry, { ...entry.machine, ...store }, now);
    }
    return store;
  }

  #place(entry, machine, now, corrects) {
    const { placements } = entry;
    const last = placements.length > 0 && { ...placements.at(-1) };
    const isCorrection = corrects && last.endedAt === null;
    const touched = isCorrection ? correct(placements, machine) : place(placements, machine, now);
    for (const placement of touched) placement.id ??= ++this.#lastPlacementId;
    Object.assign(entry.machine, machine, { accountSince: accountSinceOf(placements) });
    if (last) this.#leave(entry, isCorrection ? placements.at(-1) : last, now);
    this.#access.applyGains(entry, now);
  }

  /** What follows for a machine that has just left the placement `last`. */
  #leave(entry, last, now) {
    const { machine } = entry;
    const move = moveBetween(last, machine);
    if (move) entry.work?.leave(now, 'move');
    if (move === 'account') {
      for (const scopeOf of [machineScope, codeScope])
        this.#access.endEveryones(scopeOf(machine.id));
    }
    this.#access.applyLosses(entry);
    this.intervene(machine.id, interventionFor(last, machine) ?? lookAgain, now);
  }

  #entriesNear(scope) {
    return isOneMachine(scope)
      ? [this.machines.get(readScope(scope).name)]
      : this.machines.values();
  }
}
