import { coverage, scopesOver } from '../../rules/access/grants.js';
import { groupBy } from '../groupBy.js';
import { preparedForList } from '../storage/prepared.js';

const NONE = Object.freeze([]);

/** A query for a list that `userId` among its values narrows to that user's rows. */
export function preparedForAnyUser(build) {
  const forAll = preparedForList(build);
  const forOne = preparedForList((db, list, param) =>
    build(db, list).where('userId', '=', param('userId')),
  );
  return (source, list, userId) => (userId ? forOne : forAll)(source, list, { userId });
}

const selectPlacements = preparedForList((db, machineIds) =>
  db
    .selectFrom('placements')
    .innerJoin('stores', 'stores.id', 'storeId')
    .selectAll('placements')
    .select(['accountId', 'accountName', 'storeNumber', 'territory'])
    .where('machineId', 'in', machineIds),
);

const selectGrants = preparedForAnyUser((db, scopes) =>
  db.selectFrom('grants').selectAll().where('scope', 'in', scopes),
);

/** A Map from machine ID to its placements, oldest first, with their stores' details. */
export async function placementsOf(source, machineIds) {
  const placements = (await selectPlacements(source, machineIds)).sort((a, b) => a.id - b.id);
  return groupBy(placements, ({ machineId }) => machineId);
}

/** Each `{placement, grant}` that shows one of these machines to anyone, or to one user. */
export async function coverageOf(source, placementsByMachine, userId) {
  const lists = [...placementsByMachine.values()];
  const scopes = new Set(lists.flat().flatMap(scopesOver));
  const grants = groupBy(await selectGrants(source, [...scopes], userId), ({ scope }) => scope);
  const grantsIn = (scope) => grants.get(scope) ?? NONE;
  return grants.size === 0 ? [] : lists.flatMap((list) => [...coverage(list, grantsIn)]);
}
