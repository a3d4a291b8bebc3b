import { machineLogs, mergedDays, withCoverage } from '../../rules/compliance/machineLogs.js';
import { countMachines, eachMachine } from '../../rules/compliance/places.js';
import { daysAround } from '../../rules/compliance/span.js';
import { lastWeek } from '../../rules/time/days.js';
import { preparedForList } from '../storage/prepared.js';
import { readAhead } from '../storage/readingAhead.js';
import { runInTurns } from '../takingTurns.js';
import { byMachine, LEAST_DAYS, loadPasts, loadSpan } from './pasts.js';
import { countStoreMachines, listPlaces } from './places.js';

// What is read and written between two turns of the event loop.
const MACHINE_DAYS_A_STEP = 1024;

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

/** Yields the places of a few whole machines at a time. */
function* stepsOf(places, span, daysOf = () => span.days) {
  let [step, days] = [[], 0];
  for (const own of eachMachine(places)) {
    const { from, to } = daysAround(daysOf(own), span.now);
    step.push(own);
    days += Math.max(LEAST_DAYS, to - from + 1);
    if (days < MACHINE_DAYS_A_STEP) continue;
    yield step;
    [step, days] = [[], 0];
  }
  if (step.length > 0) yield step;
}

/** Each machine of a step as `{past, places}`, with its remarks in its past. */
async function readPasts(database, step, span) {
  const ids = step.map(([{ machineId }]) => machineId);
  const [pasts, remarks] = await Promise.all([
    loadPasts(database, ids, span),
    selectRemarks(database, ids, daysAround(span.days, span.now)).then(byMachine),
  ]);
  return ids.map((id, index) => ({
    past: Object.assign(pasts.get(id), { remarks: remarks.get(id) ?? [] }),
    places: step[index],
  }));
}

/** Yields a few machines at a time, as `readPasts` gives them. */
export const pastsOf = (database, places, span) =>
  readAhead(stepsOf(places, span), (step) => readPasts(database, step, span));

const storesOf = (places) => new Set(places.map(({ storeId }) => storeId));

function inStoresOf(places, others) {
  const stores = storesOf(places);
  return others.filter(({ storeId }) => stores.has(storeId));
}

function* countInSteps(places, span) {
  const counts = new Map();
  for (const own of eachMachine(places)) yield countMachines(own, span, counts);
  return counts;
}

/**
 * Yields the logs of `places`, a few at a time. `inScope` are all the places that the reader is
 * getting, if these are only a page. `daysOf(places)` may leave out a machine's empty days.
 * With `hasWholeStores`, no store has other machines to count.
 */
export async function* logsOf(database, places, span, options = {}) {
  const { inScope, daysOf, hasWholeStores } = options;
  const counted = inScope ? inStoresOf(places, inScope) : places;
  const covered = await runInTurns(countInSteps(counted, span));
  const inStore = hasWholeStores ? covered : new Map();
  async function countNewStores(step) {
    const uncounted = [...storesOf(step.flat())].filter((id) => !inStore.has(id));
    for (const [id, count] of await countStoreMachines(database, uncounted, span)) {
      inStore.set(id, count);
    }
  }
  const read = (step) => Promise.all([readPasts(database, step, span), countNewStores(step)]);
  for await (const [machines] of readAhead(stepsOf(places, span, daysOf), read)) {
    const logs = machines.flatMap((each) =>
      machineLogs(each.past, each.places, span, daysOf?.(each.places)),
    );
    yield withCoverage(logs, { covered, inStore });
  }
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
