import { sql } from 'kysely';
import { codeScope, machineScope, readScope } from '../../rules/access/grants.js';
import { PIECE_SIZE } from '../storage/batches.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';
import { reconcile } from './reconcile.js';
import { workOff } from './workOff.js';

// A sweep takes a changed grant through its scope's machines. It is stored with the change, and
// keeps its place, so a server finishes what an interrupted command began.

const KEY = ['version', 'userId', 'scope'];
const START = { lastStoreId: 0, lastPlacementId: 0 };

const upsertSweeps = preparedUpsert('accessSweeps', {
  key: KEY,
  fixed: ['endsMachineGrants'],
  changing: Object.keys(START),
});

export const selectFirstSweep = prepared((db) =>
  KEY.reduce((query, column) => query.orderBy(column), db.selectFrom('accessSweeps'))
    .selectAll()
    .limit(sql.lit(1)),
);

const deleteSweep = prepared((db, param) =>
  KEY.reduce((q, column) => q.where(column, '=', param(column)), db.deleteFrom('accessSweeps')),
);

const selectPage = (conditions) =>
  prepared((db, param) =>
    Object.entries(conditions)
      .reduce((q, [column, name]) => q.where(column, '=', param(name)), db.selectFrom('stores'))
      .crossJoin('placements')
      .select(['stores.id as lastStoreId', 'placements.id as lastPlacementId', 'machineId'])
      .select(sql`(select "storeId" from machines where id = "machineId")`.as('presentStoreId'))
      .whereRef('storeId', '=', 'stores.id')
      .where('stores.id', '>=', param('lastStoreId'))
      .where('storeId', '>=', param('lastStoreId'))
      .where((eb) =>
        eb('stores.id', '>', param('lastStoreId')).or(
          'placements.id',
          '>',
          param('lastPlacementId'),
        ),
      )
      .orderBy('stores.id')
      .orderBy('placements.id')
      .limit(sql.lit(PIECE_SIZE)),
  );

const PAGE_OF = {
  all: selectPage({}),
  account: selectPage({ accountId: 'name' }),
  store: selectPage({ accountId: 'name', storeNumber: 'storeNumber' }),
  territory: selectPage({ territoryKey: 'name' }),
};

/** The next placements in a scope of stores, after the one that `position` is. */
export function placementsIn(source, scope, position = START) {
  const parts = readScope(scope);
  return PAGE_OF[parts.kind](source, { ...position, ...parts });
}

const deleteOlderGrants = preparedForList((db, scopes, param) =>
  db
    .deleteFrom('grants')
    .where('scope', 'in', scopes)
    .where('userId', '=', param('userId'))
    .where('version', '<', param('version'))
    .where('isException', '=', 0),
);

/** With `endsMachineGrants`, the user's grants for single machines in these scopes end on the way. */
export const startSweeps = (tx, userId, scopes, { endsMachineGrants = false } = {}) =>
  upsertSweeps(
    tx,
    scopes.map((scope) => ({
      ...{ version: tx.version, userId, scope, ...START },
      endsMachineGrants: Number(endsMachineGrants),
    })),
  );

/** Returns how many machines it went through, or null when no sweep is left. */
async function sweepOnce(tx) {
  const [sweep] = await selectFirstSweep(tx);
  if (!sweep) return null;
  const page = await placementsIn(tx, sweep.scope, sweep);
  if (sweep.endsMachineGrants) {
    const here = page.filter((row) => row.presentStoreId === row.lastStoreId);
    const scopes = here.flatMap(({ machineId }) => [machineScope(machineId), codeScope(machineId)]);
    await deleteOlderGrants(tx, scopes, sweep);
  }
  const machineIds = [...new Set(page.map(({ machineId }) => machineId))];
  await reconcile(tx, machineIds, sweep.userId);
  if (page.length < PIECE_SIZE) await deleteSweep(tx, sweep);
  else await upsertSweeps(tx, [{ ...sweep, ...page.at(-1) }]);
  return machineIds.length;
}

export async function finishSweeps(database, { onProgress, signal } = {}) {
  if ((await selectFirstSweep(database)).length === 0) return;
  let done = 0;
  const doPiece = async (tx) => {
    const count = await sweepOnce(tx);
    onProgress?.((done += count));
    return count !== null;
  };
  await workOff(database, doPiece, signal);
}
