import { storeScope, territoryKey } from '../../rules/access/grants.js';
import { groupBy } from '../groupBy.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';

const DETAILS = ['accountName', 'territory', 'openHours'];

const selectStores = preparedForList((db, numbers, param) =>
  db
    .selectFrom('stores')
    .selectAll()
    .where('accountId', '=', param('accountId'))
    .where('storeNumber', 'in', numbers),
);

const upsertStores = preparedUpsert('stores', {
  key: ['id'],
  fixed: ['accountId', 'storeNumber'],
  changing: [...DETAILS, 'territoryKey'],
});

/** Returns `(tx) => nextId`. Under the write lock, nobody else can take those IDs. */
export function idsOfTable(table) {
  const selectLast = prepared((db) =>
    db.selectFrom(table).select((eb) => eb.fn.max('id').as('id')),
  );
  return async (tx) => {
    let [{ id }] = await selectLast(tx);
    return () => ++id;
  };
}
const storeIds = idsOfTable('stores');

export const listStores = ({ db }) =>
  db
    .selectFrom('stores')
    .select(['accountId', 'storeNumber', ...DETAILS])
    .execute();

/**
 * Makes the stores that these machines are at have the details that the machines give, and sets
 * each machine's `storeId`. Returns the IDs of the known stores that changed territory.
 */
export async function saveStores(tx, machines) {
  const known = new Map();
  for (const [accountId, own] of groupBy(machines, (machine) => machine.accountId)) {
    const numbers = [...new Set(own.map(({ storeNumber }) => storeNumber))];
    const stores = await selectStores(tx, numbers, { accountId });
    for (const store of stores) known.set(storeScope(store), store);
  }
  const nextId = await storeIds(tx);
  const [changed, regrouped] = [[], []];
  for (const [scope, own] of groupBy(machines, storeScope)) {
    const before = known.get(scope);
    const id = before?.id ?? nextId();
    const store = { ...own[0], id, territoryKey: territoryKey(own[0].territory) };
    for (const machine of own) machine.storeId = id;
    if (!before || DETAILS.some((field) => store[field] !== before[field])) changed.push(store);
    if (before && before.territoryKey !== store.territoryKey) regrouped.push(id);
  }
  await upsertStores(tx, changed);
  return regrouped;
}

/** Reaches also the stores that have no machine now. */
export const renameAccount = ({ db }, { accountId, accountName }) =>
  db.updateTable('stores').set({ accountName }).where('accountId', '=', accountId).execute();
