import { MACHINE_FILTERS } from '../../rules/machines/assessment';
import { compare, compareByLastCleaned } from '../../rules/machines/priority';
import { createSearch, searchFieldsOf } from '../../rules/machines/search';
import remembered from './remembered';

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

const fieldsOf = remembered(searchFieldsOf);

/** The search of these assessments. Asking for it early makes the first keystroke quick. */
export const searchOf = remembered((list) =>
  createSearch(list, ({ machine }) => fieldsOf(machine)),
);

/** Names a store, and sorts by account, then with store 9 before store 10. */
export const storeKeyOf = remembered(({ accountName, accountId, storeNumber }) =>
  [accountName.toLowerCase(), accountId, storeNumber.padStart(20, ' ')].join('\n'),
);

/** Names a store for good, also when its account is renamed. */
export const storeIdOf = ({ accountId, storeNumber }) => `${accountId}\n${storeNumber}`;

export const compareByStore = ({ machine: a }, { machine: b }) =>
  compare(storeKeyOf(a), storeKeyOf(b)) || compare(a.id, b.id);

/** The fleet comes in order of priority. */
export const SORTS = {
  priority: { label: 'Priority' },
  store: { label: 'Store', compare: compareByStore },
  cleaned: { label: 'Last cleaned', compare: compareByLastCleaned },
};

/** The assessments that match the search and every filter, in their order. */
export function selectMachines(assessments, { search = '', filters = [], userId }) {
  return filters.reduce(
    (left, name) => left.filter((each) => MACHINE_FILTERS[name](each, userId)),
    search === '' ? assessments : searchOf(assessments)(search),
  );
}

/** How many of the assessments each named filter lets through. */
export function countByFilter(assessments, names, userId) {
  const tests = names.map((name) => MACHINE_FILTERS[name]);
  const counts = names.map(() => 0);
  for (const each of assessments) {
    for (let i = 0; i < tests.length; i++) if (tests[i](each, userId)) counts[i]++;
  }
  return Object.fromEntries(names.map((name, i) => [name, counts[i]]));
}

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
