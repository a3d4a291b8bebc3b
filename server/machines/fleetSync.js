import { sql } from 'kysely';
import { compare } from '../../rules/machines/priority.js';
import { toIso } from '../../rules/time/units.js';
import { takingTurns } from '../takingTurns.js';
import { pagesOf } from '../storage/batches.js';
import { toCursor, versionSince } from '../storage/cursor.js';
import { prepared, preparedForList } from '../storage/prepared.js';
import { selectMachinesOf, toRecords } from './machineRecords.js';

const PAGE_SIZE = 256;
// Up to this many, checking each of the user's machines beats going through the fleet's changes.
const FEW_MACHINES = 1000;

const selectPage = prepared((db, param) =>
  selectMachinesOf(db, param('userId'))
    .where('access.machineId', '>', param('afterId'))
    // Without these, PostgreSQL joins each page from the first machine on.
    .where('machines.id', '>', param('afterId'))
    .where('state.machineId', '>', param('afterId'))
    .orderBy('access.machineId')
    .limit(sql.lit(PAGE_SIZE)),
);

const selectByIds = preparedForList((db, ids, param) =>
  selectMachinesOf(db, param('userId')).where('access.machineId', 'in', ids),
);

const selectScope = prepared((db, param) =>
  db
    .selectFrom('users')
    .select(['accessVersion', 'revokedVersion'])
    .select((eb) =>
      eb
        .selectFrom('machineAccess')
        .select('machineId')
        .where('userId', '=', param('userId'))
        .limit(sql.lit(1))
        .offset(sql.lit(FEW_MACHINES))
        .as('beyondFew'),
    )
    .where('id', '=', param('userId')),
);

const selectChangedIds = (first, second) =>
  prepared((db, param) =>
    db
      .selectFrom(first)
      .crossJoin(second)
      .select('state.machineId')
      .whereRef('state.machineId', '=', 'access.machineId')
      .where('access.userId', '=', param('userId'))
      .where('state.version', '>', param('since')),
  );
const changedAmongFew = selectChangedIds('machineAccess as access', 'machineStates as state');
const changedAmongMany = selectChangedIds('machineStates as state', 'machineAccess as access');

const selectNewerIds = (table) =>
  prepared((db, param) =>
    db
      .selectFrom(table)
      .select('machineId')
      .where('userId', '=', param('userId'))
      .where('version', '>', param('since')),
  );
const changedAccess = selectNewerIds('machineAccess');
const revokedAccess = selectNewerIds('revocations');

async function findChanges(database, userId, since) {
  const idsOf = async (select) =>
    (await select(database, { userId, since })).map((r) => r.machineId);
  const [scope = {}] = await selectScope(database, { userId });
  const changed = new Set(await idsOf(scope.beyondFew ? changedAmongMany : changedAmongFew));
  if (scope.accessVersion > since) for (const id of await idsOf(changedAccess)) changed.add(id);
  const removed = scope.revokedVersion > since ? await idsOf(revokedAccess) : [];
  return { changed: [...changed], removed };
}

async function* pagesByIds(database, userId, ids) {
  const giveWay = takingTurns();
  for (let start = 0; start < ids.length; start += PAGE_SIZE) {
    if (start > 0) await giveWay();
    const rows = await selectByIds(database, ids.slice(start, start + PAGE_SIZE), { userId });
    // In the order of `ids`, which the database's collation may not share.
    if (rows.length > 0) yield rows.sort((a, b) => compare(a.id, b.id));
  }
}

async function* toJsonChunks(database, { head, pages, limit, now }) {
  let [separator, left, nextAfter] = [
    `${JSON.stringify(head).slice(0, -1)},"machines":[`,
    limit,
    null,
  ];
  for await (const page of pages) {
    const rows = page.slice(0, left);
    yield separator + JSON.stringify(await toRecords(database, rows, now)).slice(1, -1);
    separator = ',';
    left -= rows.length;
    if (left > 0) continue;
    nextAfter = rows.at(-1).id;
    break;
  }
  yield `${separator === ',' ? '' : separator}],"nextAfter":${JSON.stringify(nextAfter)}}`;
}

/**
 * The reply to `GET /machines`: `chunks` of JSON, made a page at a time, and whether it `isShort`.
 * The cursor is read before the machines, so a change made meanwhile is sent again, never missed.
 */
export async function syncMachines(database, userId, query, now) {
  const { limit = Infinity, after = '' } = query;
  const service = await database.service();
  const since = versionSince(query.since, service);
  const head = {
    serverTime: toIso(now),
    cursor: toCursor(service),
    full: since === null,
    removed: [],
  };
  const chunksOf = (pages) => toJsonChunks(database, { head, pages, limit, now });
  if (head.full) {
    const readPage = (last) => selectPage(database, { userId, afterId: last?.id ?? after });
    return { chunks: chunksOf(pagesOf(readPage, PAGE_SIZE)) };
  }
  const { changed, removed } = await findChanges(database, userId, since);
  if (after === '') head.removed = removed;
  const ids = changed.filter((id) => id > after).sort();
  return { chunks: chunksOf(pagesByIds(database, userId, ids)), isShort: ids.length <= PAGE_SIZE };
}
