import { sql } from 'kysely';
import { prepared } from '../storage/prepared.js';
import { takingTurns } from '../takingTurns.js';

// Every list here is in the database's order, which is the order that `after` pages through.

// This many of a user's machines are checked in one go.
const STRETCH = 1000;
// Past this many changes in the fleet, sorting them for each page costs more than checking in order.
const MANY_CHANGES = 5000;

const selectScope = prepared((db, param) =>
  db
    .selectFrom('users')
    .select(['accessVersion', 'revokedVersion'])
    .where('id', '=', param('userId')),
);

const selectRevoked = prepared((db, param) =>
  db
    .selectFrom('revocations')
    .select('machineId')
    .where('userId', '=', param('userId'))
    .where('version', '>', param('since')),
);

const selectBeyondMany = prepared((db, param) =>
  db
    .selectFrom('machineStates')
    .select('version')
    .where('version', '>', param('since'))
    .limit(sql.lit(1))
    .offset(sql.lit(MANY_CHANGES)),
);

const selectStretchEnd = prepared((db, param) =>
  db
    .selectFrom('machineAccess')
    .select('machineId')
    .where('userId', '=', param('userId'))
    .where('machineId', '>', param('afterId'))
    .orderBy('machineId')
    .limit(sql.lit(1))
    .offset(sql.lit(STRETCH - 1)),
);

// SQLite keeps the order of a cross join, so `first` is the table that it goes through.
const joined = (db, param, first, second) =>
  db
    .selectFrom(first)
    .crossJoin(second)
    .select('access.machineId')
    .whereRef('state.machineId', '=', 'access.machineId')
    .where('access.userId', '=', param('userId'));

const selectByVersion = prepared((db, param) =>
  joined(db, param, 'machineStates as state', 'machineAccess as access')
    .where('state.version', '>', param('since'))
    // As an expression, so that the index of IDs is not preferred to that of versions.
    .where(sql`"state"."machineId" || ''`, '>', param('afterId'))
    .orderBy(sql`"state"."machineId" || ''`),
);

const changedAfter = (db, param) =>
  joined(db, param, 'machineAccess as access', 'machineStates as state')
    .where('access.machineId', '>', param('afterId'))
    .where('state.machineId', '>', param('afterId'))
    .where((eb) =>
      eb('state.version', '>', param('since')).or('access.version', '>', param('since')),
    )
    .orderBy('access.machineId');
const selectLastStretch = prepared(changedAfter);
const selectStretch = prepared((db, param) =>
  changedAfter(db, param).where('access.machineId', '<=', param('lastId')),
);

const idsOf = (rows) => rows.map(({ machineId }) => machineId);

async function* changedIds(database, wanted, hasAccessChanged) {
  const endOf = async (stretch) => idsOf(await selectStretchEnd(database, stretch))[0];
  let stretch = { ...wanted, lastId: await endOf(wanted) };
  // A user with many machines, of which few can have changed, is the commonest large case.
  if (stretch.lastId && !hasAccessChanged && !(await selectBeyondMany(database, wanted))[0]) {
    return yield idsOf(await selectByVersion(database, wanted));
  }
  const giveWay = takingTurns();
  while (stretch.lastId) {
    yield idsOf(await selectStretch(database, stretch));
    await giveWay();
    stretch = { ...wanted, afterId: stretch.lastId };
    stretch.lastId = await endOf(stretch);
  }
  yield idsOf(await selectLastStretch(database, stretch));
}

/**
 * For `{userId, since, afterId}`: the IDs that were `removed` since that version, on the first page
 * only, and lists of those after `afterId` that `changed`, which are found as they are read.
 */
export async function findChanges(database, wanted) {
  const { since, afterId } = wanted;
  const [scope = {}] = await selectScope(database, wanted);
  const hasRemoved = afterId === '' && scope.revokedVersion > since;
  return {
    removed: hasRemoved ? idsOf(await selectRevoked(database, wanted)) : [],
    changed: changedIds(database, wanted, scope.accessVersion > since),
  };
}
