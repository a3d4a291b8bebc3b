import { stringify } from 'csv-stringify/sync';
import { machineLog } from '../../rules/compliance/cleaningLog.js';
import {
  BYTE_ORDER_MARK,
  CSV_HEADER,
  CSV_OPTIONS,
  csvRows,
} from '../../rules/compliance/cleaningLogCsv.js';
import { spansOf } from '../../rules/compliance/rates.js';
import { takingTurns } from '../takingTurns.js';
import { groupBy } from '../groupBy.js';
import { MACHINE_FIELDS } from '../fleet/machineTable.js';
import { pagesOf } from '../storage/batches.js';
import {
  cleanedBefore,
  loadEvents,
  SCHEDULE_SELECTION,
  scheduleOf,
  selectDowntimes,
  timesAround,
} from './eventQueries.js';

const PAGE_SIZE = 256;
// What is read and written between two turns of the event loop.
const MACHINE_DAYS_A_STEP = 1000;

/**
 * Machines in the form that `logsOf` takes. `scope` narrows them to a user's, an account's, a
 * store's or to `machineIds`. Without a user, removed machines are among them.
 */
export function selectMachines({ db }, { userId, accountId, storeNumber, machineIds }) {
  // SQLite keeps the order of a cross join, so the query starts from the table that narrows most.
  const isNarrow = storeNumber !== undefined || machineIds !== undefined;
  const tables = ['machines', 'machineAccess as access'];
  const [first, second] = isNarrow ? tables : tables.reverse();
  const machines =
    userId === undefined
      ? db.selectFrom('machines')
      : db
          .selectFrom(first)
          .crossJoin(second)
          .whereRef('access.machineId', '=', 'machines.id')
          .where('access.userId', '=', userId);
  const key = userId === undefined || isNarrow ? 'machines.id' : 'access.machineId';
  const query = machines
    .select([...MACHINE_FIELDS, ...SCHEDULE_SELECTION])
    .$if(accountId !== undefined, (q) => q.where('accountId', '=', accountId))
    .$if(storeNumber !== undefined, (q) => q.where('storeNumber', '=', storeNumber))
    .$if(machineIds !== undefined, (q) => q.where('machines.id', 'in', machineIds))
    .orderBy(key);
  // The bound is given for both tables, or PostgreSQL joins each page from the first machine on.
  return (limit, afterId = '') =>
    query.where(key, '>', afterId).where('machines.id', '>', afterId).limit(limit).execute();
}

/** Every machine in the scope, a page at a time. */
export function machinePages(database, scope) {
  const read = selectMachines(database, scope);
  return pagesOf((last) => read(PAGE_SIZE, last?.id), PAGE_SIZE);
}

async function logsIn(database, machines, spanIn) {
  const logs = new Map();
  for (const [zone, own] of groupBy(machines, ({ timezone }) => timezone)) {
    const span = spanIn(zone);
    const ids = own.map(({ id }) => id);
    const eventsOf = await loadEvents(database, ids, span);
    const lastCleanings = await cleanedBefore(database, ids, span);
    for (const machine of own) {
      const before = { cleanedBefore: lastCleanings.get(machine.id) };
      const history = { ...scheduleOf(machine), ...eventsOf(machine.id), ...before };
      logs.set(machine, machineLog(machine, history, span));
    }
  }
  return machines.map((machine) => logs.get(machine));
}

/** Yields the logs of `pages` of machines over the days `{from, to}`, a few at a time. */
export async function* logsOf(database, pages, days, now) {
  const spanIn = spansOf(days, {
    now,
    downtimes: await selectDowntimes(database, timesAround(days)),
  });
  const step = Math.ceil(MACHINE_DAYS_A_STEP / (days.to - days.from + 1));
  const giveWay = takingTurns();
  for await (const machines of pages) {
    for (let start = 0; start < machines.length; start += step) {
      if (start > 0) await giveWay();
      yield logsIn(database, machines.slice(start, start + step), spanIn);
    }
  }
}

/** The logs of a short list of machines, in its order. */
export async function listLogs(database, machines, days, now) {
  const all = [];
  for await (const logs of logsOf(database, [machines], days, now)) all.push(...logs);
  return all;
}

/** Yields the text of a CSV file, from lists of logs. */
export async function* toCsv(lists) {
  yield BYTE_ORDER_MARK + stringify([CSV_HEADER], CSV_OPTIONS);
  for await (const logs of lists) yield stringify(logs.flatMap(csvRows), CSV_OPTIONS);
}
