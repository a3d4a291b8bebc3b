import { groupBy } from '../groupBy.js';
import { accountIdFor } from './names.js';

// Decides which account each row of a fleet file means, and so what is a renaming and what a move.

const distinct = (items) => [...new Set(items)];

function remembering(work) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, work(key)).get(key);
}

/** By new name's key: the account all of whose machines the file gives that name, and no ID. */
function findRenamings({ rows, machinesOf, rowById, idsByName, names, keyOf }) {
  const keysInFile = new Set(rows.map(({ accountName }) => keyOf(accountName)));
  const claims = [...machinesOf].flatMap(([accountId, machines]) => {
    const own = machines.map(({ id }) => rowById.get(id));
    const key = own[0] && keyOf(own[0].accountName);
    const hasNewName = (row) => row && !row.accountId && keyOf(row.accountName) === key;
    const isTaken = idsByName.has(key) || (names.has(key) && key !== accountId);
    if (!own.every(hasNewName) || isTaken || keysInFile.has(keyOf(names.get(accountId)))) return [];
    // Under another name and in other stores too, they have gone to another company.
    const stays = machines.some(({ storeNumber }, at) => own[at].storeNumber === storeNumber);
    return stays ? [{ key, accountId }] : [];
  });
  const unrivalled = [...groupBy(claims, ({ key }) => key)].filter(([, own]) => own.length === 1);
  return new Map(unrivalled.map(([key, [{ accountId }]]) => [key, accountId]));
}

function accountIdOf(row, { machineById, idsByName, names, keyOf }, renamings, faults) {
  if (row.accountId) return row.accountId;
  const key = keyOf(row.accountName);
  const known = machineById.get(row.id);
  if (known && keyOf(known.accountName) === key) return known.accountId;
  const ids = idsByName.get(key) ?? (renamings.has(key) ? [renamings.get(key)] : []);
  if (ids.length > 1 && !ids.includes(key)) {
    faults.add(
      `Several accounts are named ${row.accountName}. Give its accountId: ${ids.join(' or ')}`,
    );
  }
  if (ids.length === 0 && names.has(key)) {
    faults.add(
      `${row.accountName} would get the ID ${key}, which belongs to ${names.get(key)}. ` +
        'Use that name, or give another accountId.',
    );
  }
  return ids.length === 1 ? ids[0] : key;
}

/** An account has one name. The known one stays unless the file gives all its machines another. */
function nameOf(accountId, rows, { names, machinesOf, rowById, keyOf }, faults) {
  const known = names.get(accountId);
  const spellings = distinct(rows.map(({ accountName }) => accountName));
  const other = spellings.find((name) => keyOf(name) !== keyOf(spellings[0]));
  if (other) faults.add(`The account ${accountId} is named both ${spellings[0]} and ${other}`);
  if (known === undefined) return spellings[0];
  if (spellings.includes(known)) return known;
  const unlisted = machinesOf.get(accountId)?.find(({ id }) => !rowById.has(id));
  if (unlisted && keyOf(spellings[0]) !== keyOf(unlisted.accountName)) {
    faults.add(
      `The account ${accountId} is named ${known}, not ${spellings[0]}. ` +
        `To rename it, list all its machines, such as ${unlisted.id}.`,
    );
  }
  return unlisted ? known : spellings[0];
}

/**
 * Returns the rows with their account's `accountId` and `accountName`, and the `renamings`, each
 * `{accountId, accountName, formerName}`. Adds what it cannot decide to the set `faults`.
 */
export function withAccounts(rows, { machines, stores }, faults) {
  const keyOf = remembering(accountIdFor);
  const named = [...stores, ...rows.filter(({ accountId }) => accountId)];
  const byName = groupBy(named, ({ accountName }) => keyOf(accountName));
  const inService = machines.filter(({ removedAt }) => removedAt === null);
  const context = {
    rows,
    keyOf,
    rowById: new Map(rows.map((row) => [row.id, row])),
    machineById: new Map(machines.map((machine) => [machine.id, machine])),
    machinesOf: groupBy(inService, ({ accountId }) => accountId),
    names: new Map(stores.map(({ accountId, accountName }) => [accountId, accountName])),
    idsByName: new Map(
      [...byName].map(([key, own]) => [key, distinct(own.map((s) => s.accountId))]),
    ),
  };
  const renamed = findRenamings(context);
  const placed = rows.map((row) => ({
    ...row,
    accountId: accountIdOf(row, context, renamed, faults),
  }));
  const renamings = [];
  for (const [accountId, own] of groupBy(placed, (row) => row.accountId)) {
    const accountName = nameOf(accountId, own, context, faults);
    const formerName = context.names.get(accountId) ?? accountName;
    if (formerName !== accountName) renamings.push({ accountId, accountName, formerName });
    for (const row of own) row.accountName = accountName;
  }
  return { rows: placed, renamings };
}
