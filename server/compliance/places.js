import { sql } from 'kysely';
import { countMachines, PLACE_NAMES, selectPlaces } from '../../rules/compliance/places.js';
import { daysAround } from '../../rules/compliance/span.js';
import { foldForSearch, storeNumberIn } from '../../rules/machines/search.js';
import { DAY } from '../../rules/time/units.js';
import { visiblePlacements } from '../access/visiblePlacements.js';
import { preparedForList, rowsOf } from '../storage/prepared.js';
import { bulkPages } from '../storage/readingAhead.js';
import { slicesOf } from '../takingTurns.js';
import { gather } from './gather.js';

// As many as one prepared statement takes.
const PAGE_SIZE = 512;
const ROWS_A_READ = 4 * PAGE_SIZE;

const PLACEMENT_COLUMNS = ['id', 'machineId', 'storeId', 'startedAt', 'endedAt', 'timezone'].map(
  (name) => `placements.${name}`,
);

const NEVER = sql.lit(Number.MAX_SAFE_INTEGER);

/** A machine that reported before this time was there before the span's end, in any zone. */
export const earlyEnoughFor = ({ days, now }) => Math.min(daysAround(days, now).to * DAY, now);

// When a machine first reported or ran. A first report that is early enough spares the search.
export const firstKnownAt = (earlyEnough) =>
  sql`(select case when "firstHeartbeat" < ${earlyEnough}
      and "firstHeartbeat" < coalesce(placements."endedAt", ${NEVER}) then "firstHeartbeat" else coalesce(
      (select min(at) from cleanings where cleanings."machineId" = state."machineId"
        and at < coalesce("firstHeartbeat", ${NEVER})),
      "firstHeartbeat") end
    from "machineStates" as state
    where state."machineId" = placements."machineId")`.as('firstKnownAt');

const namesStore = (search) => storeNumberIn(foldForSearch(search)) !== undefined;

function placesQuery({ db }, { userId, accountId, storeNumber, machineIds }, columns) {
  const key = userId === undefined ? 'placements.machineId' : 'seen.machineId';
  const placements =
    userId === undefined ? db.selectFrom('placements') : visiblePlacements(db, userId);
  // One store's machines are found through the store, not by reading all that the user sees.
  const inStore = db
    .selectFrom('stores')
    .innerJoin('placements', 'placements.storeId', 'stores.id')
    .select('machineId')
    .where('accountId', '=', accountId ?? '')
    .where('storeNumber', '=', storeNumber ?? '');
  const needsStores =
    (accountId ?? storeNumber) !== undefined || columns.some((name) => PLACE_NAMES.includes(name));
  const query = placements
    .$if(needsStores, (q) => q.crossJoin('stores').whereRef('stores.id', '=', 'placements.storeId'))
    .select([...PLACEMENT_COLUMNS, ...columns])
    .$if(accountId !== undefined, (q) => q.where('accountId', '=', accountId))
    .$if(storeNumber !== undefined, (q) => q.where('storeNumber', '=', storeNumber))
    .$if(accountId !== undefined && storeNumber !== undefined, (q) => q.where(key, 'in', inStore))
    .$if(machineIds !== undefined, (q) => q.where(key, 'in', machineIds));
  return { query, key, idKey: userId === undefined ? 'placements.id' : 'seen.placementId' };
}

/**
 * Yields the places (see rules/compliance/places.js) of a scope, a page at a time: those that `userId`
 * may see, or without one all. It may be narrowed by `accountId`, `storeNumber` and `machineIds`.
 * `columns` says what is read besides the placement's machine, store, times and zone.
 */
export async function* listPages(database, scope, columns) {
  if (scope.machineIds?.length === 0) return;
  const { query, key, idKey } = placesQuery(database, scope, columns);
  const first = query.orderBy(key).orderBy(idKey).limit(ROWS_A_READ);
  const after = ({ machineId, id }) =>
    first.where(sql`(${sql.ref(key)}, ${sql.ref(idKey)})`, '>', sql`(${machineId}, ${id})`);
  const read = async (source, last) => rowsOf(source, (last ? after(last) : first).compile());
  for await (const rows of bulkPages(database, read, ROWS_A_READ)) yield* slicesOf(rows, PAGE_SIZE);
}

/** A scope's places at any time, with their names. */
export const listPlaces = (database, scope, columns = []) =>
  gather(listPages(database, scope, [...PLACE_NAMES, ...columns]));

/** Yields the pages of those that lie in a span, and that the scope's `search` finds. */
export async function* findPages(database, scope, span, columns) {
  const { search } = scope;
  const wanted = search ? [...new Set([...PLACE_NAMES, ...columns])] : columns;
  const candidates = [];
  for await (const page of listPages(database, scope, wanted)) {
    const found = selectPlaces(page, span, search);
    if (search && namesStore(search)) candidates.push(...found);
    else yield found;
  }
  // Whether "#12" finds store 123 depends on whether any page had a store 12.
  yield* slicesOf(selectPlaces(candidates, span, search), PAGE_SIZE);
}

const selectInStores = preparedForList((db, ids, param) =>
  db
    .selectFrom('placements')
    .select([...PLACEMENT_COLUMNS, firstKnownAt(param('earlyEnough'))])
    .where('storeId', 'in', ids)
    .orderBy('machineId'),
);

/** By store ID: how many machines it had in a span, whoever may see them. */
export async function countStoreMachines(database, storeIds, span) {
  const places = await selectInStores(database, storeIds, { earlyEnough: earlyEnoughFor(span) });
  return countMachines(selectPlaces(places, span), span);
}
