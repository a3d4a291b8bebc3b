import { compare, compareByLastCleaned } from '../../rules/machines/priority';
import { cleaningRate } from '../../rules/compliance/rates';
import { foldForSearch } from '../../rules/machines/search';
import { dayOf, formatCount, formatDay, formatDuration, plural } from './format';
import { selectMachines, SORTS, storeKeyOf } from './machineList';

const compareByDue = (a, b) => compare(a.dueAt, b.dueAt) || compareByLastCleaned(a, b);

/** The table's columns. Each `sort` puts the worst first. */
export const COLUMNS = {
  machine: { label: 'Machine', sort: SORTS.store.apply },
  cleaned: { label: 'Last cleaned', sort: SORTS.cleaned.apply },
  due: { label: 'Due', sort: (fleet) => [...fleet].sort(compareByDue) },
};

/** A machine without data has no times to sort by, so it comes last either way. */
export function sortTable(assessments, { column, isReversed }) {
  const hasValue = ({ reported }) => reported || column === 'machine';
  const sorted = COLUMNS[column].sort(assessments.filter(hasValue));
  return [...(isReversed ? sorted.reverse() : sorted), ...assessments.filter((a) => !hasValue(a))];
}

/** The assessments that match the search, in the account if one is chosen. */
export const selectScope = (assessments, { search, account }) =>
  selectMachines(assessments, { search }).filter(
    ({ machine }) => !account || machine.accountId === account.accountId,
  );

/** `{accountId, accountName, machines}` for each account that matches, by name. */
export function listAccounts(assessments, search = '') {
  const accounts = new Map();
  for (const { machine } of assessments) {
    const { accountId, accountName } = machine;
    if (!accounts.has(accountId)) accounts.set(accountId, { accountId, accountName, machines: 0 });
    accounts.get(accountId).machines++;
  }
  const nameOf = ({ accountName }) => foldForSearch(accountName);
  return [...accounts.values()]
    .filter((account) => nameOf(account).includes(foldForSearch(search)))
    .sort((a, b) => compare(nameOf(a), nameOf(b)));
}

export function dueText({ cleaning, dueAt }, now) {
  if (cleaning === 'ok') return `due in ${formatDuration(dueAt - now)}`;
  return `${cleaning === 'due' ? 'due for' : 'overdue by'} ${formatDuration(now - dueAt)}`;
}

/**
 * Stores in different zones can be on different dates. `today` is the phone's, kept within the
 * `earliest` and `latest` of theirs.
 */
export function currentDates(assessments, now) {
  const zones = [...new Set(assessments.map(({ machine }) => machine.timezone))];
  const dates = zones.map((zone) => dayOf(now, zone)).sort();
  const [earliest, latest] = [dates[0], dates.at(-1)];
  return { earliest, latest, today: [earliest, dayOf(now), latest].sort()[1] };
}

export const rangeText = ({ from, to }) =>
  from === to ? formatDay(to, 'longDate') : `${formatDay(from)} – ${formatDay(to)}`;

export const rateText = (rate) => (rate === null ? '–' : `${rate}%`);

export function countsText({ credited, expected }, isRunning) {
  if (expected === 0) return 'None expected';
  return `${formatCount(credited)} of ${formatCount(expected)}${isRunning ? ' so far' : ''}`;
}

// One miss in a week is a slip, and two are a habit.
const SLIPPING_BELOW = 100;
const FAILING_BELOW = 80;

export function rateTone(rate) {
  if (rate === null) return 'neutral';
  if (rate < FAILING_BELOW) return 'critical';
  return rate < SLIPPING_BELOW ? 'warning' : 'ok';
}

/** The last period's counts, its rate, and its `change` in points, from a count for each period. */
export function trendOf({ credited, expected }) {
  const rates = credited.map((count, index) => cleaningRate(count, expected[index]));
  const [before, rate] = rates.slice(-2);
  const change = before === null || rate === null ? null : rate - before;
  return { rates, rate, change, credited: credited.at(-1), expected: expected.at(-1) };
}

const addUp = (stores, field) =>
  stores[0][field].map((_, index) => stores.reduce((sum, store) => sum + store[field][index], 0));

export const overallTrend = (stores) =>
  trendOf({ credited: addUp(stores, 'credited'), expected: addUp(stores, 'expected') });

const shortfall = ({ credited, expected }) => expected - credited;

// Each morning every store is at 0%, so ties go to the one that did worse before.
const compareWorstFirst = ({ trend: a }, { trend: b }) =>
  compare(a.rate ?? Infinity, b.rate ?? Infinity) ||
  compare(a.rates.at(-2) ?? Infinity, b.rates.at(-2) ?? Infinity) ||
  shortfall(b) - shortfall(a);

/** The server's stores, each with its `key` and `trend`, worst first. */
export const rankStores = (stores) =>
  stores
    .map((store) => ({ ...store, key: storeKeyOf(store), trend: trendOf(store) }))
    .sort((a, b) => compareWorstFirst(a, b) || compare(a.key, b.key));

/** Every day starts at 0%, so one that is still running is not judged until all is done. */
export const isUndecided = ({ credited, expected }, period, isRunning) =>
  period === 'day' && isRunning && credited < expected;

export function changeText(trend, period, isRunning) {
  const { rates, change } = trend;
  const before = rates.at(-2);
  if (before === null) return `None expected the ${period} before`;
  if (change === null || isUndecided(trend, period, isRunning)) {
    return `${before}% the ${period} before`;
  }
  if (change === 0) return `Same as the ${period} before`;
  return `${change > 0 ? 'Up' : 'Down'} ${plural(Math.abs(change), 'pt')} on the ${period} before`;
}
