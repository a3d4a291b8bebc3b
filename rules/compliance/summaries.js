import { compare } from '../machines/priority.js';
import { periodsUntil, toDate } from '../time/days.js';
import { PLACE_NAMES } from './places.js';
import { uptimePct } from './rates.js';

// A sum has the `days` of its span, and the `names` that it needs of a place. It takes one place at a
// time, as `add(place, tallies, days)` with those days as they run in the place's zone, so that a
// fleet can be read in pages.

/** What a store's bars show: `count` periods of `length` days. */
export const PERIODS = { day: { length: 1, count: 7 }, week: { length: 7, count: 4 } };

const progressOf = ({ done, expected }) => Math.min(done, expected);

const newTotal = () => ({
  done: 0,
  credited: 0,
  judged: 0,
  expected: 0,
  progress: 0,
  lapses: 0,
  offlineMs: 0,
  observedMs: 0,
  expiredSlots: 0,
});

function toSummary({ accountId, accountName, totals, from, firstRunning }, index) {
  const total = totals[index];
  const onlineMs = total.observedMs - total.offlineMs;
  return {
    accountId,
    accountName,
    date: toDate(from + index),
    isRunning: index >= firstRunning,
    cleaningsDone: total.done,
    cleaningsCredited: total.credited,
    cleaningsJudged: total.judged,
    cleaningsExpected: total.expected,
    cleaningsProgress: total.progress,
    lapses: total.lapses,
    uptimePct: uptimePct(onlineMs, total.observedMs),
    onlineMs,
    observedMs: total.observedMs,
    expiredSlots: total.expiredSlots,
  };
}

const ALL_ACCOUNTS = { accountId: null, accountName: null };

/** One DailySummary for each account and day, or if `combined` one for each day. */
export function sumByAccount(days, { combined }) {
  const accounts = new Map();
  return {
    days,
    names: combined ? [] : ['accountId', 'accountName'],
    add(place, tallies, { from, to, today }) {
      const { accountId, accountName } = combined ? ALL_ACCOUNTS : place;
      if (!accounts.has(accountId)) {
        const totals = Array.from({ length: to - from + 1 }, newTotal);
        accounts.set(accountId, { accountId, accountName, totals, from, firstRunning: Infinity });
      }
      const account = accounts.get(accountId);
      // An account that spans zones can have two todays, and is dated by the later.
      account.from = Math.max(account.from, from);
      account.firstRunning = Math.min(account.firstRunning, today - from);
      for (const tally of tallies) {
        const total = account.totals[tally.day - from];
        total.done += tally.done;
        total.credited += tally.credited;
        total.judged += tally.judged;
        total.expected += tally.expected;
        total.progress += progressOf(tally);
        total.lapses += tally.lapses;
        total.offlineMs += tally.offlineMs;
        total.observedMs += tally.observedMs;
        total.expiredSlots += tally.expiredSlots;
      }
    },
    /** Yields a list for each day, since thousands of accounts make a long reply. */
    *result() {
      const inOrder = [...accounts.values()].sort((a, b) => compare(a.accountId, b.accountId));
      for (const index of inOrder[0]?.totals.keys() ?? []) {
        yield inOrder.map((account) => toSummary(account, index));
      }
    },
  };
}

/** Each store's counts over the periods that end on `lastDay`. */
export function sumByStore(period, lastDay) {
  const periods = periodsUntil(lastDay, PERIODS[period]);
  const { length } = PERIODS[period];
  const zeros = () => periods.map(() => 0);
  const newStore = ({ accountId, accountName, storeNumber, siteName, territory }) => ({
    accountId,
    accountName,
    storeNumber,
    siteName,
    territory,
    machines: 0,
    isRunning: false,
    credited: zeros(),
    judged: zeros(),
    expected: zeros(),
    progress: zeros(),
  });
  const stores = new Map();
  const lastCounted = new Map();
  return {
    days: { from: periods[0].from, to: lastDay },
    names: PLACE_NAMES,
    add(place, tallies, { from, today }) {
      const { storeId, machineId } = place;
      if (!stores.has(storeId)) stores.set(storeId, newStore(place));
      const store = stores.get(storeId);
      const isRunning = lastDay >= today;
      store.isRunning ||= isRunning;
      if ((tallies.length > 0 || isRunning) && lastCounted.get(storeId) !== machineId) {
        lastCounted.set(storeId, machineId);
        store.machines++;
      }
      for (const tally of tallies) {
        const index = Math.floor((tally.day - from) / length);
        store.credited[index] += tally.credited;
        store.judged[index] += tally.judged;
        store.expected[index] += tally.expected;
        store.progress[index] += progressOf(tally);
      }
    },
    result: () => ({
      periods: periods.map(({ from, to }) => ({ from: toDate(from), to: toDate(to) })),
      stores: [...stores.values()],
    }),
  };
}
