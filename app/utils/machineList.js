import { MACHINE_FILTERS } from '../../rules/machines/assessment';
import { compare, compareByLastCleaned } from '../../rules/machines/priority';
import { searchFieldsOf, searchMachines } from '../../rules/machines/search';

export const CHIP_LABELS = {
  offline: 'Offline',
  cleaning: 'Cleaning due',
  flavor: 'Flavor issue',
  mine: 'Mine',
  unclaimed: 'Unclaimed',
  watched: 'Watched only',
  unreported: 'No data yet',
  paused: 'Paused',
};

/** The chips, and the finer filters that only the Dashboard sets. */
export const FILTER_LABELS = {
  ...CHIP_LABELS,
  overdue: 'Cleaning overdue',
  expired: 'Flavors expired',
  low: 'Flavors low',
};

/** The known filters in a link's `filter=offline,low`. */
export const parseFilters = (param) =>
  Object.keys(FILTER_LABELS).filter((name) => String(param).split(',').includes(name));

// A machine record is replaced, never changed, so what is derived from it can be kept with it.
function perMachine(derive) {
  const derived = new WeakMap();
  return (machine) => {
    if (!derived.has(machine)) derived.set(machine, derive(machine));
    return derived.get(machine);
  };
}

const fieldsOf = perMachine(searchFieldsOf);

/** Names a store, and sorts by account, then with store 9 before store 10. */
export const storeKeyOf = perMachine(({ accountName, accountId, storeNumber }) =>
  [accountName.toLowerCase(), accountId, storeNumber.padStart(20, ' ')].join('\n'),
);

/** Names a store for good, also when its account is renamed. */
export const storeIdOf = ({ accountId, storeNumber }) => `${accountId}\n${storeNumber}`;

const compareByStore = ({ machine: a }, { machine: b }) =>
  compare(storeKeyOf(a), storeKeyOf(b)) || compare(a.id, b.id);

/** Each takes the fleet in priority order. */
export const SORTS = {
  priority: { label: 'Priority', apply: (fleet) => fleet },
  store: { label: 'Store', apply: (fleet) => [...fleet].sort(compareByStore) },
  cleaned: { label: 'Last cleaned', apply: (fleet) => [...fleet].sort(compareByLastCleaned) },
};

/** The assessments that match the search and every filter, in their order. */
export const selectMachines = (assessments, { search = '', filters = [], userId }) =>
  filters.reduce(
    (left, name) => left.filter((each) => MACHINE_FILTERS[name](each, userId)),
    searchMachines(assessments, search, ({ machine }) => fieldsOf(machine)),
  );

/** How many of the assessments each named filter lets through. */
export const countByFilter = (assessments, names, userId) =>
  Object.fromEntries(
    names.map((name) => [name, selectMachines(assessments, { filters: [name], userId }).length]),
  );

/** Lists of items that have a `machine`, one for each store, in the order of their first items. */
export function groupByStore(items) {
  const stores = new Map();
  for (const item of items) {
    const key = storeIdOf(item.machine);
    if (stores.has(key)) stores.get(key).push(item);
    else stores.set(key, [item]);
  }
  return [...stores.values()];
}

/** Rows for one flat list: a `{store}` heading before each store's items. */
export const withStoreHeadings = (items) =>
  groupByStore(items).flatMap((store) => [{ store }, ...store]);

export const storeRowKey = ({ store }) => `store\n${storeIdOf(store[0].machine)}`;

/** The Restock list's parameters for a machine's store. */
export const storeParams = ({ accountId, storeNumber }) => ({
  account: accountId,
  store: storeNumber,
});

/** A test on an assessment, from `storeParams`. */
export const isInStore =
  ({ account, store }) =>
  ({ machine }) =>
    machine.accountId === account && machine.storeNumber === store;
