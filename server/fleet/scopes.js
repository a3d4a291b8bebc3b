import {
  ALL,
  accountScope,
  machineScope,
  readScope,
  storeScope,
  territoryScope,
} from '../../rules/access/grants.js';
import { invalidInput } from '../errors.js';
import { readDirectory } from './directory.js';
import { requireMachine } from './machineTable.js';

/** The scope that `{all, account, store, territory}` names. With a store, the rest only places it. */
export function scopeOfPlace(directory, { all, account, store, territory }) {
  if (store !== undefined) return storeScope(directory.store(account, store));
  if (account !== undefined && territory !== undefined) {
    throw invalidInput('An account and a territory cannot be one grant. Give them one at a time.');
  }
  if (territory !== undefined) return territoryScope(directory.territory(territory));
  return all ? ALL : accountScope(directory.account(account));
}

/**
 * The scopes of places, as for `scopeOfPlace`, and of `{machine}`. A removed machine still has its
 * past, and a territory that has lost its last store can be named if it is among the scopes `held`.
 */
export async function scopesNamed(database, namings, held = []) {
  const directory = await readDirectory(database);
  const scopes = [];
  for (const naming of namings) {
    const { machine, territory } = naming;
    if (machine !== undefined) {
      await requireMachine(database, machine, { orRemoved: true });
      scopes.push(machineScope(machine));
    } else if (territory !== undefined && held.includes(territoryScope(territory))) {
      scopes.push(territoryScope(territory));
    } else scopes.push(scopeOfPlace(directory, naming));
  }
  return scopes;
}

/** A scope in words, with its territory as the stores spell it. */
export function describeScope(scope, directory) {
  const { kind, name, storeNumber } = readScope(scope);
  return {
    all: 'all machines',
    account: `account ${name}`,
    store: `store ${storeNumber} of ${name}`,
    territory: `territory ${directory.territories.get(name) ?? name}`,
    machine: `machine ${name}`,
    code: `the code of ${name}`,
  }[kind];
}
