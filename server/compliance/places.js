import { sql } from 'kysely';
import { countMachines, selectPlaces } from '../../rules/compliance/places.js';
import { timesAround } from '../../rules/compliance/span.js';
import { visiblePlacements } from '../access/visiblePlacements.js';
import { preparedForList } from '../storage/prepared.js';
import { takingTurns } from '../takingTurns.js';

const PAGE_SIZE = 4000;

const PLACEMENT_COLUMNS = ['id', 'machineId', 'storeId', 'startedAt', 'endedAt', 'timezone'].map(
  (name) => `placements.${name}`,
);
const NAME_COLUMNS = ['accountId', 'accountName', 'storeNumber', 'siteName', 'territory'];

// When a machine first reported or ran. A first report before `since` is early enough to know.
const firstKnownAt = (since) =>
  sql`(select case when "firstHeartbeat" < ${since} then "firstHeartbeat" else coalesce(
      (select min(at) from cleanings where cleanings."machineId" = state."machineId"
        and at < coalesce("firstHeartbeat", ${sql.lit(Number.MAX_SAFE_INTEGER)})),
      "firstHeartbeat") end
    from "machineStates" as state
    where state."machineId" = placements."machineId")`.as('firstKnownAt');

function placesQuery({ db }, { userId, accountId, storeNumber, machineIds }) {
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
  const query = placements
    .crossJoin('stores')
    .whereRef('stores.id', '=', 'placements.storeId')
    .select([...PLACEMENT_COLUMNS, ...NAME_COLUMNS])
    .$if(accountId !== undefined, (q) => q.where('accountId', '=', accountId))
    .$if(storeNumber !== undefined, (q) => q.where('storeNumber', '=', storeNumber))
    .$if(accountId !== undefined && storeNumber !== undefined, (q) => q.where(key, 'in', inStore))
    .$if(machineIds !== undefined, (q) => q.where(key, 'in', machineIds));
  return { query, key, idKey: userId === undefined ? 'placements.id' : 'seen.placementId' };
}

/**
 * The places (see rules/compliance/places.js) of a scope: those that `userId` may see, or without
 * one all. It may be narrowed by `accountId`, `storeNumber` and `machineIds`. With `since`,
 * a time, each also has the `firstKnownAt` that logs from then on need.
 */
export async function listPlaces(database, scope, { since } = {}) {
  const { query, key, idKey } = placesQuery(database, scope);
  const ordered = query
    .select(since === undefined ? [] : firstKnownAt(since))
    .orderBy(key)
    .orderBy(idKey);
  const after = ({ machineId, id }) =>
    ordered.where(sql`(${sql.ref(key)}, ${sql.ref(idKey)})`, '>', sql`(${machineId}, ${id})`);
  const giveWay = takingTurns();
  const places = [];
  for (let page = ordered; ; page = after(places.at(-1))) {
    const rows = await page.limit(PAGE_SIZE).execute();
    places.push(...rows);
    if (rows.length < PAGE_SIZE) return places;
    await giveWay();
  }
}

/** Those of them that lie in a span, and that the scope's `search` finds. */
export const findPlaces = async (database, scope, span, options) =>
  selectPlaces(await listPlaces(database, scope, options), span, scope.search);

const selectInStores = preparedForList((db, ids, param) =>
  db
    .selectFrom('placements')
    .select([...PLACEMENT_COLUMNS, firstKnownAt(param('since'))])
    .where('storeId', 'in', ids)
    .orderBy('machineId'),
);

/** By store ID: how many machines it had in a span, whoever may see them. */
export const countStoreMachines = async (database, storeIds, span) =>
  countMachines(
    selectPlaces(await selectInStores(database, storeIds, timesAround(span.days, span.now)), span),
    span,
  );
