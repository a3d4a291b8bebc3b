import { problemSince } from '../../rules/machines/assessment';
import { OVERDUE_AFTER } from '../../rules/machines/cleaning';
import { compare, compareByLastCleaned } from '../../rules/machines/priority';
import { cleaningRate } from '../../rules/compliance/rates';
import { PERIODS } from '../../rules/compliance/summaries';
import { addDays } from '../../rules/time/days';
import { foldForSearch } from '../../rules/machines/search';
import { dayOf, formatAge, formatCount, formatDay, plural } from './format';
import { compareByStore, selectMachines, storeKeyOf } from './machineList';

const compareByDue = (a, b) => compare(a.dueAt, b.dueAt) || compareByLastCleaned(a, b);

/** The table's columns. Each `compare` puts the worst first. */
export const COLUMNS = {
  machine: { label: 'Machine', compare: compareByStore },
  cleaned: { label: 'Last cleaned', compare: compareByLastCleaned },
  due: { label: 'Due', compare: compareByDue },
};

/** Takes them in the column's order. A machine that is paused or has no data comes last either way. */
export function arrangeTable(sorted, { column, isReversed }) {
  const hasValue = ({ reported, paused }) => (reported && !paused) || column === 'machine';
  const rows = sorted.filter(hasValue);
  return (isReversed ? rows.reverse() : rows).concat(sorted.filter((each) => !hasValue(each)));
}

/** The assessments that match the search, in the account if one is chosen. */
export function selectScope(assessments, { search, account }) {
  const found = selectMachines(assessments, { search });
  return account ? found.filter(({ machine }) => machine.accountId === account.accountId) : found;
}

/** The same scope as the server takes it. */
export const scopeParams = ({ search, account }) => ({
  ...(search.trim() && { search: search.trim() }),
  ...(account && { accountId: account.accountId }),
});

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

/** An overdue machine's age counts from when it became overdue, as the state does. */
export function dueText({ machine, cleaning, dueAt }, now) {
  if (cleaning === 'ok') return `due in ${formatAge(dueAt - now)}`;
  if (cleaning === 'due') return `due for ${formatAge(now - dueAt)}`;
  const since = problemSince(machine, 'cleaning_overdue') ?? dueAt + OVERDUE_AFTER;
  return `overdue for ${formatAge(now - since)}`;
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

export const periodRange = (period, to) => ({ from: addDays(to, 1 - PERIODS[period].length), to });

export const rangeText = ({ from, to }) =>
  from === to ? formatDay(to, 'longDate') : `${formatDay(from)} – ${formatDay(to)}`;

export const rateText = (rate) => (rate === null ? '–' : `${rate}%`);

const outOf = (part, whole) => `${formatCount(part)} of ${formatCount(whole)}`;

/** What stands behind a rate. */
export function countsText({ credited, judged, expected, isRunning }) {
  if (judged === 0) return expected > 0 ? 'None done or late yet' : 'None expected';
  return `${outOf(credited, judged)} on schedule${isRunning ? ' so far' : ''}`;
}

/** How far an unfinished day has come, which is no part of its rate. */
export const progressText = ({ progress, expected }) =>
  expected === 0 ? 'None expected' : `${outOf(progress, expected)} done`;

export const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

/** The cleaning counts of some daily summaries, added up, and their rate. */
export function cleaningCounts(summaries) {
  const [credited, judged] = [
    sumOf(summaries, 'cleaningsCredited'),
    sumOf(summaries, 'cleaningsJudged'),
  ];
  return {
    ...{ credited, judged, rate: cleaningRate(credited, judged) },
    expected: sumOf(summaries, 'cleaningsExpected'),
    progress: sumOf(summaries, 'cleaningsProgress'),
    isRunning: summaries.some(({ isRunning }) => isRunning),
  };
}

export const todayText = (today) =>
  [today.rate !== null && `${today.rate}% on schedule`, progressText(today)]
    .filter(Boolean)
    .join(' · ');

// One miss in a week is a slip, and two are a habit.
const SLIPPING_BELOW = 100;
const FAILING_BELOW = 80;

export function rateTone(rate) {
  if (rate === null) return 'neutral';
  if (rate < FAILING_BELOW) return 'critical';
  return rate < SLIPPING_BELOW ? 'warning' : 'ok';
}

const COUNTS = ['credited', 'judged', 'expected', 'progress'];

/** A store's last period: its counts, its rate, and its `change` in points. `rates` has every period's. */
export function trendOf(store) {
  const rates = store.credited.map((count, index) => cleaningRate(count, store.judged[index]));
  const [before, rate] = rates.slice(-2);
  const change = before === null || rate === null ? null : rate - before;
  const counts = Object.fromEntries(COUNTS.map((field) => [field, store[field].at(-1)]));
  return { ...counts, rates, rate, change, isRunning: store.isRunning };
}

const addUp = (stores, field) =>
  stores[0][field].map((_, index) => stores.reduce((sum, store) => sum + store[field][index], 0));

export const overallTrend = (stores) =>
  trendOf({
    ...Object.fromEntries(COUNTS.map((field) => [field, addUp(stores, field)])),
    isRunning: stores.some(({ isRunning }) => isRunning),
  });

const shortfall = ({ credited, judged }) => judged - credited;

// Ties go to the store that did worse before.
const compareWorstFirst = ({ trend: a }, { trend: b }) =>
  compare(a.rate ?? Infinity, b.rate ?? Infinity) ||
  compare(a.rates.at(-2) ?? Infinity, b.rates.at(-2) ?? Infinity) ||
  shortfall(b) - shortfall(a);

/** The server's stores, each with its `key` and `trend`, worst first. */
export const rankStores = (stores) =>
  stores
    .map((store) => ({ ...store, key: storeKeyOf(store), trend: trendOf(store) }))
    .sort((a, b) => compareWorstFirst(a, b) || compare(a.key, b.key));

/** Half a day is not set against a whole one. */
export const hasChange = ({ change, isRunning }, period) =>
  change !== null && !(period === 'day' && isRunning);

export function changeText(trend, period) {
  const { rates, change } = trend;
  const before = rates.at(-2);
  if (before === null) return `None expected the ${period} before`;
  if (!hasChange(trend, period)) return `${before}% the ${period} before`;
  if (change === 0) return `Same as the ${period} before`;
  return `${change > 0 ? 'Up' : 'Down'} ${plural(Math.abs(change), 'pt')} on the ${period} before`;
}
