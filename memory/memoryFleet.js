import {
  codeScope,
  coverage,
  isOneMachine,
  machineScope,
  readScope,
  storeScope,
} from '../rules/access/grants.js';
import { isMuted } from '../rules/access/mute.js';
import { lookAgain, remove } from '../rules/detection/interventions.js';
import { openProblemsAsChanges } from '../rules/detection/problems.js';
import {
  accountSinceOf,
  correct,
  endPlacement,
  interventionFor,
  moveBetween,
  place,
} from '../rules/fleet/placements.js';
import { Inboxes } from './inboxes.js';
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
  /** By scope: the IDs of the users who have that grant. */
  #grants = new Map();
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
    this.#grants.set(scope, (this.#grants.get(scope) ?? new Set()).add(userId));
    for (const entry of this.#entriesNear(scope)) this.#addGainers(entry, now);
  }

  revokeScope(userId, scope) {
    this.#grants.get(scope)?.delete(userId);
    for (const entry of this.#entriesNear(scope)) this.#dropLosers(entry);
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
    this.#grants.delete(codeScope(machineId));
    this.#dropLosers(this.machines.get(machineId));
  }

  /** Those of a machine's placements that a user may see, oldest first. */
  visiblePlacements(userId, machineId) {
    const own = this.#coverage(this.machines.get(machineId)).filter(
      (c) => c.grant.userId === userId,
    );
    return [...new Set(own.map(({ placement }) => placement))];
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
    if (last) {
      const move = !isCorrection && moveBetween(last, machine);
      if (move) entry.work?.leave(now, 'move');
      if (move === 'account')
        for (const of of [machineScope, codeScope]) this.#grants.delete(of(machine.id));
      this.#dropLosers(entry);
      this.intervene(
        machine.id,
        (!isCorrection && interventionFor(last, machine)) || lookAgain,
        now,
      );
    }
    this.#addGainers(entry, now);
  }

  #entriesNear(scope) {
    return isOneMachine(scope)
      ? [this.machines.get(readScope(scope).name)]
      : this.machines.values();
  }

  #coverage({ placements }) {
    const grantsIn = (scope) =>
      [...(this.#grants.get(scope) ?? [])].map((userId) => ({ userId, scope }));
    return [...coverage(placements, grantsIn)];
  }

  #holdersOf(entry) {
    const present = this.#coverage(entry).filter(({ placement }) => placement.endedAt === null);
    return new Set(present.map(({ grant }) => grant.userId));
  }

  #dropLosers(entry) {
    const holders = this.#holdersOf(entry);
    for (const userId of entry.access.keys()) {
      const seen = holders.has(userId) ? this.visiblePlacements(userId, entry.machine.id) : [];
      const isUnseen = ({ createdAt }) =>
        !seen.some(
          ({ startedAt, endedAt }) => createdAt >= startedAt && createdAt < (endedAt ?? Infinity),
        );
      if (seen.length === 0) entry.access.delete(userId);
      if (seen.length < entry.placements.length)
        this.inboxes.forgetMachine(userId, entry.machine.id, isUnseen);
    }
  }

  #addGainers(entry, now) {
    for (const userId of this.#holdersOf(entry)) {
      if (entry.access.has(userId)) continue;
      const machineId = entry.machine.id;
      const access = { userId, machineId, watched: true, muted: false, addedAt: now };
      entry.access.set(userId, access);
      this.inboxes.alertUser(entry.machine, access, openProblemsAsChanges(entry.state, now));
    }
  }
}
