import { machineLogs, mergedDays, withCoverage } from '../../rules/compliance/machineLogs.js';
import { countMachines } from '../../rules/compliance/places.js';
import { daysAround } from '../../rules/compliance/span.js';
import { lastWeek } from '../../rules/time/days.js';
import { preparedForList } from '../storage/prepared.js';
import { takingTurns } from '../takingTurns.js';
import { byMachine, loadPasts, loadSpan } from './pasts.js';
import { countStoreMachines, listPlaces } from './places.js';

// What is read and written between two turns of the event loop.
const MACHINE_DAYS_A_STEP = 1024;
// However few days a machine has, reading it costs about this many.
const LEAST_DAYS = 4;

const selectRemarks = preparedForList((db, ids, param) =>
  db
    .selectFrom('remarks')
    .selectAll()
    .where('machineId', 'in', ids)
    .where('day', '>=', param('from'))
    .where('day', '<=', param('to'))
    .orderBy('at')
    .orderBy('id'),
);

/** Yields a few machines at a time, each as `{past, places}`, with its remarks in its past. */
export async function* pastsOf(database, places, span, daysOf = () => span.days) {
  const giveWay = takingTurns();
  const lengthOf = ({ from, to }) => to - from + 1;
  const machines = [...byMachine(places)];
  for (let start = 0, end = 0; start < machines.length; start = end) {
    if (machines.length > 1) await giveWay();
    for (let days = 0; days < MACHINE_DAYS_A_STEP && end < machines.length; end++) {
      days += Math.max(LEAST_DAYS, lengthOf(daysAround(daysOf(machines[end][1]), span.now)));
    }
    const some = machines.slice(start, end);
    const ids = some.map(([id]) => id);
    const pasts = await loadPasts(database, ids, span);
    const remarks = byMachine(await selectRemarks(database, ids, daysAround(span.days, span.now)));
    yield some.map(([id, own]) => ({
      past: Object.assign(pasts.get(id), { remarks: remarks.get(id) ?? [] }),
      places: own,
    }));
  }
}

/**
 * Yields the logs of `places`, a few at a time. `inScope` are all the places that the reader is
 * getting, if these are only a page. `daysOf(places)` may leave out a machine's empty days.
 */
export async function* logsOf(database, places, span, { inScope = places, daysOf } = {}) {
  const covered = countMachines(inScope, span);
  const inStore = new Map();
  for await (const machines of pastsOf(database, places, span, daysOf)) {
    const logs = machines.flatMap((each) =>
      machineLogs(each.past, each.places, span, daysOf?.(each.places)),
    );
    const uncounted = new Set(logs.map(({ storeId }) => storeId).filter((id) => !inStore.has(id)));
    for (const [id, count] of await countStoreMachines(database, [...uncounted], span)) {
      inStore.set(id, count);
    }
    yield withCoverage(logs, { covered, inStore });
  }
}

/** As `logsOf`, for a short list. */
export async function listLogs(...args) {
  const all = [];
  for await (const logs of logsOf(...args)) all.push(...logs);
  return all;
}

/** A machine's last 7 days in its zone, at whichever of its stores the user may see. */
export async function recentDays(database, userId, { id, timezone }, now) {
  const span = await loadSpan(database, lastWeek(now, timezone), now);
  const places = await listPlaces(database, { userId, machineIds: [id] });
  for await (const [{ past }] of pastsOf(database, places, span)) {
    return mergedDays(machineLogs(past, places, span));
  }
  return [];
}
