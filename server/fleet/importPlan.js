import { storeScope, territoryKey } from '../../rules/access/grants.js';
import { moveBetween } from '../../rules/fleet/placements.js';
import { DEFAULT_INTERVAL_HOURS } from '../../rules/machines/cleaning.js';
import { groupBy } from '../groupBy.js';
import { refuseFaults } from './faults.js';
import { withAccounts } from './importAccounts.js';
import { MACHINE_FIELDS } from './machineTable.js';
import { bareNumber, storeName } from './names.js';

const NO_FLEET = { machines: [], stores: [] };
const AS_TEXT = 'as a spreadsheet would reformat it. Format the column as text';

// No spreadsheet adds leading zeros, so a number that has them was typed so.
const isPadded = (number) => /^0\d/.test(number);

function indexFleet({ machines, stores }, rows) {
  const listed = new Set(rows.map(({ id }) => id));
  const unlisted = machines.filter(({ id, removedAt }) => removedAt === null && !listed.has(id));
  return {
    listed,
    unlisted,
    unlistedAt: groupBy(unlisted, storeScope),
    machineById: new Map(machines.map((machine) => [machine.id, machine])),
    storeAt: new Map(stores.map((store) => [storeScope(store), store])),
  };
}

/** A spreadsheet reformats numbers on saving, which would make a twin of a known machine. */
function findTwinMachines(rows, { unlisted, machineById }, faults) {
  const keyOf = ({ id, storeNumber, accountId }) =>
    [bareNumber(id), bareNumber(storeNumber), accountId].join('\n');
  const alike = new Map(unlisted.map((machine) => [keyOf(machine), machine.id]));
  for (const row of alike.size > 0 ? rows : []) {
    if (isPadded(row.id) || machineById.has(row.id) || !alike.has(keyOf(row))) continue;
    faults.add(
      `${row.id} looks like machine ${alike.get(keyOf(row))} of the same store, ${AS_TEXT}, ` +
        'or list both if they are two machines.',
    );
  }
}

function findTwinStores(rowsAt, { machineById, storeAt }, faults) {
  const keyOf = ({ accountId, storeNumber }) => `${accountId}\n${bareNumber(storeNumber)}`;
  const alike = new Map([...storeAt.values()].map((store) => [keyOf(store), store]));
  for (const [scope, own] of rowsAt) {
    const twin = !storeAt.has(scope) && alike.get(keyOf(own[0]));
    if (!twin) continue;
    const comesFromTwin = ({ id }) =>
      machineById.has(id) && storeScope(machineById.get(id)) === storeScope(twin);
    const isMeant = isPadded(own[0].storeNumber) || rowsAt.has(storeScope(twin));
    if (isMeant && !own.some(comesFromTwin)) continue;
    faults.add(
      `Store ${own[0].storeNumber} looks like ${storeName(twin)}, ${AS_TEXT}, ` +
        'or add --correct if the new number is right.',
    );
  }
}

/** Returns `spell(territory)`, which keeps the letter case that the territory first had. */
function territorySpeller(stores) {
  const spellings = new Map(stores.map(({ territory }) => [territoryKey(territory), territory]));
  return (territory) => {
    const key = territoryKey(territory);
    return spellings.get(key) ?? spellings.set(key, territory).get(key);
  };
}

/** One row may speak for its store. Empty cells clear a detail only if no machine is left out. */
function storeDetail(field, rows, { former, unlisted }, faults) {
  const stated = rows.filter((row) => row[field]);
  const other = stated.find((row) => row[field] !== stated[0][field]);
  if (other) {
    const [first, second] = [stated[0], other].map(
      (row) => `"${row[field]}" for machine ${row.id}`,
    );
    faults.add(`${storeName(other)} can have one ${field}, but has ${first} and ${second}`);
  }
  const isCleared = unlisted.length === 0 && rows[0][field] === null;
  return stated[0]?.[field] ?? (isCleared ? null : (former?.[field] ?? null));
}

function toMachine(row, before, details, corrects) {
  const keepsSite = before && (corrects || !moveBetween(before, row));
  return {
    id: row.id,
    storeNumber: row.storeNumber,
    accountId: row.accountId,
    accountName: row.accountName,
    siteName: row.siteName ?? (keepsSite ? before.siteName : ''),
    timezone: row.timezone,
    cleaningIntervalHours:
      row.cleaningIntervalHours ?? before?.cleaningIntervalHours ?? DEFAULT_INTERVAL_HOURS,
    ...details,
  };
}

function toChanges(machine, before, corrects) {
  const isAdded = before?.removedAt !== null;
  if (!isAdded && MACHINE_FIELDS.every((field) => machine[field] === before[field])) return [];
  const move = before ? moveBetween(before, machine) : null;
  const isCorrection = corrects && !isAdded;
  const changesHands = move === 'account' && !isCorrection;
  return [{ machine, before, isAdded, move, isCorrection, changesHands }];
}

/**
 * What importing a fleet file's rows would do to `fleet`, as `readFleet` gives it. A column that
 * the rows lack keeps its known values. Throws if the rows contradict themselves or the fleet.
 *
 * `changes` are `{machine, before, isAdded, move, isCorrection, changesHands}`, store by store, with
 * machines that the file lacks but whose store changes. `regrouped` are stores with a
 * `formerTerritory`, and `territories` has the names of those `founded` and `emptied`.
 */
export function planImport(fileRows, fleet = NO_FLEET, { corrects = false } = {}) {
  const faults = new Set();
  const { rows, renamings } = withAccounts(fileRows, fleet, faults);
  const known = indexFleet(fleet, rows);
  const rowsAt = groupBy(rows, storeScope);
  findTwinMachines(rows, known, faults);
  if (!corrects) findTwinStores(rowsAt, known, faults);
  const spell = territorySpeller(fleet.stores);
  for (const row of rows) row.territory &&= spell(row.territory);

  const [changes, regrouped] = [[], []];
  const territoryAt = new Map([...known.storeAt].map(([scope, store]) => [scope, store.territory]));
  for (const [scope, own] of rowsAt) {
    const [store, unlisted = []] = [known.storeAt.get(scope), known.unlistedAt.get(scope)];
    // A store whose number is mended keeps its details.
    const former = store ?? (corrects ? known.machineById.get(own[0].id) : undefined);
    const detail = (field) => storeDetail(field, own, { former, unlisted }, faults);
    const details = { territory: detail('territory'), openHours: detail('openHours') };
    territoryAt.set(scope, details.territory);
    if (store && store.territory !== details.territory) {
      regrouped.push({ ...own[0], ...details, formerTerritory: store.territory });
    }
    for (const row of [...own, ...unlisted]) {
      const before = known.machineById.get(row.id);
      changes.push(...toChanges(toMachine(row, before, details, corrects), before, corrects));
    }
  }
  refuseFaults([...faults]);
  const before = new Set([null, ...fleet.stores.map(({ territory }) => territory)]);
  const after = new Set([null, ...territoryAt.values()]);
  const territories = {
    founded: [...after].filter((territory) => !before.has(territory)),
    emptied: [...before].filter((territory) => !after.has(territory)),
  };
  const listedChanges = changes.filter(({ machine }) => known.listed.has(machine.id));
  const unchanged = rows.length - listedChanges.length;
  return { changes, renamings, regrouped, territories, unchanged };
}

/** The whole machines that a fleet file's rows give, in their order, as a first import would. */
export function machinesOf(rows) {
  const byId = new Map(planImport(rows).changes.map(({ machine }) => [machine.id, machine]));
  return rows.map(({ id }) => byId.get(id));
}
