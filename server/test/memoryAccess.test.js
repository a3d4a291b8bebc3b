import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MemoryFleet } from '../../memory/memoryFleet.js';
import * as grants from '../../rules/access/grants.js';
import { holds } from '../../rules/test/support/seeded.js';
import { FleetModel, MACHINES, stories, USERS } from './support/fleetStory.js';

function scopeOf({ account, store, territory, machine }) {
  if (store) return grants.storeScope({ accountId: account, storeNumber: store });
  if (account) return grants.accountScope(account);
  if (territory) return grants.territoryScope(territory);
  return machine ? grants.machineScope(machine) : grants.ALL;
}

// Revoking, with its exceptions, belongs to the command line, which memory does not have.
const ACTIONS = {
  import(fleet, { machine: id, store, territory, interval = 24 }, now, model) {
    const own = { siteName: model.lastStay(id).mark, cleaningIntervalHours: interval };
    fleet.addMachine({ id, ...store, territory, ...own }, now);
  },
  remove: (fleet, { machine }, now) => fleet.removeMachine(machine, now),
  grant: (fleet, { user, scope }, now) => fleet.grantScope(user, scopeOf(scope), now),
  addByCode: (fleet, { user, machine }, now) =>
    fleet.grantScope(user, grants.codeScope(machine), now),
  rotateCode: (fleet, { machine }) => fleet.endCodeGrants(machine),
};

function play(story) {
  const [fleet, model] = [new MemoryFleet(), new FleetModel()];
  for (const user of USERS) fleet.addUser(user);
  for (const [index, step] of story.entries()) {
    if (!(step.kind in ACTIONS && model.allows(step))) continue;
    model[step.kind](step);
    ACTIONS[step.kind](fleet, step, index + 1, model);
  }
  for (const user of USERS) {
    for (const id of MACHINES) {
      const stays = model.staysSeenBy(user).filter(({ machine }) => machine === id);
      const marks = fleet.visiblePlacements(user, id).map(({ siteName }) => siteName);
      assert.deepEqual(new Set(marks), new Set(stays.map(({ mark }) => mark)));
      assert.equal(
        fleet.machines.get(id).access.has(user),
        stays.some(({ isOver }) => !isOver),
      );
    }
  }
}

test('the fleet in memory gives the same access as the server', () =>
  holds(fc.property(stories, play)));
