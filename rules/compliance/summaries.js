import { periodsUntil, toDate } from '../time/days.js';
import { compare } from '../machines/priority.js';
import { uptimePct } from './rates.js';

// Each sum takes machines one at a time, as `add(machine, dailyFigures)`, so a fleet can be paged.

/** What a store's bars show: `count` periods of `length` days. */
export const PERIODS = { day: { length: 1, count: 7 }, week: { length: 7, count: 4 } };

const newTotal = ({ day }) => ({
  day,
  done: 0,
  credited: 0,
  expected: 0,
  onlineMs: 0,
  observedMs: 0,
  expiredSlots: 0,
});

const toSummary = ({ accountId, accountName }, total) => ({
  accountId,
  accountName,
  date: toDate(total.day),
  cleaningsDone: total.done,
  cleaningsCredited: total.credited,
  cleaningsExpected: total.expected,
  uptimePct: uptimePct(total.onlineMs, total.observedMs),
  onlineMs: total.onlineMs,
  observedMs: total.observedMs,
  expiredSlots: total.expiredSlots,
});

const ALL_ACCOUNTS = { accountId: null, accountName: null };

/** One DailySummary for each account and day, or if `combined` one for each day. */
export function sumByAccount({ combined }) {
  const accounts = new Map();
  return {
    add(machine, figures) {
      const { accountId, accountName } = combined ? ALL_ACCOUNTS : machine;
      if (!accounts.has(accountId)) {
        accounts.set(accountId, { accountId, accountName, totals: figures.map(newTotal) });
      }
      accounts.get(accountId).totals.forEach((total, index) => {
        const day = figures[index];
        // An account that spans zones can have two todays, and is dated by the later.
        total.day = Math.max(total.day, day.day);
        total.done += day.done;
        total.credited += day.credited;
        total.expected += day.expected;
        total.onlineMs += day.onlineMs;
        total.observedMs += day.observedMs;
        total.expiredSlots += day.expiredSlots;
      });
    },
    /** Yields a list for each day, since thousands of accounts make a long reply. */
    *result() {
      const inOrder = [...accounts.values()].sort((a, b) => compare(a.accountId, b.accountId));
      for (const index of inOrder[0]?.totals.keys() ?? []) {
        yield inOrder.map((account) => toSummary(account, account.totals[index]));
      }
    },
  };
}

/** Each store's counts over the periods that end on `lastDay`. Figures must cover `days`. */
export function sumByStore(period, lastDay) {
  const periods = periodsUntil(lastDay, PERIODS[period]);
  const stores = new Map();
  return {
    days: { from: periods[0].from, to: lastDay },
    add({ accountId, accountName, storeNumber, siteName }, figures) {
      const key = `${accountId}\n${storeNumber}`;
      if (!stores.has(key)) {
        const [credited, expected] = [periods.map(() => 0), periods.map(() => 0)];
        const names = { accountId, accountName, storeNumber, siteName };
        stores.set(key, Object.assign(names, { machines: 0, credited, expected }));
      }
      const store = stores.get(key);
      store.machines++;
      figures.forEach(({ credited, expected }, index) => {
        const place = Math.floor(index / PERIODS[period].length);
        store.credited[place] += credited;
        store.expected[place] += expected;
      });
    },
    result: () => ({
      periods: periods.map(({ from, to }) => ({ from: toDate(from), to: toDate(to) })),
      stores: [...stores.values()],
    }),
  };
}
