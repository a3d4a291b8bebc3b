import { sql } from 'kysely';
import { packRecords } from '../../rules/machines/packMachines.js';
import { toIso } from '../../rules/time/units.js';
import { slicesOf } from '../takingTurns.js';
import { toCursor, versionSince } from '../storage/cursor.js';
import { prepared, preparedForList } from '../storage/prepared.js';
import { bulkPages } from '../storage/readingAhead.js';
import { findChanges } from './changedMachines.js';
import { selectMachinesOf, toRecords } from './machineRecords.js';

const PAGE_SIZE = 256;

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
  selectMachinesOf(db, param('userId'))
    .where('access.machineId', 'in', ids)
    .orderBy('access.machineId'),
);

async function* pagesByIds(database, userId, idBatches) {
  for await (const ids of idBatches) {
    for await (const some of slicesOf(ids, PAGE_SIZE)) {
      const rows = await selectByIds(database, some, { userId });
      if (rows.length > 0) yield rows;
    }
  }
}

const PLAIN = {
  field: 'machines',
  // A string of over 128 KB is slow for V8 to make and to copy.
  atOnce: 64,
  toJson: (records) => JSON.stringify(records).slice(1, -1),
};
const PACKED = {
  field: 'parts',
  atOnce: PAGE_SIZE,
  toJson: (records, now) => JSON.stringify(packRecords(records, now)),
};

async function* toJsonChunks(database, { head, pages, limit, form, now }) {
  yield `${JSON.stringify(head).slice(0, -1)},"${form.field}":[`;
  let [separator, left, nextAfter] = ['', limit, null];
  for await (const page of pages) {
    const rows = page.slice(0, left);
    const records = await toRecords(database, rows, now);
    for (let start = 0; start < records.length; start += form.atOnce) {
      yield separator + form.toJson(records.slice(start, start + form.atOnce), now);
      separator = ',';
    }
    left -= rows.length;
    if (left > 0) continue;
    nextAfter = rows.at(-1).id;
    break;
  }
  yield `],"nextAfter":${JSON.stringify(nextAfter)}}`;
}

/**
 * The reply to `GET /machines`, as chunks of JSON that are made a page at a time.
 * The cursor is read before the machines, so a change made meanwhile is sent again, never missed.
 */
export async function syncMachines(database, userId, { query, isPacked, now }) {
  const { limit = Infinity, after = '' } = query;
  const service = await database.service();
  const since = versionSince(query.since, service);
  const head = {
    serverTime: toIso(now),
    cursor: toCursor(service),
    full: since === null,
    removed: [],
  };
  const form = isPacked ? PACKED : PLAIN;
  const chunksOf = (pages) => toJsonChunks(database, { head, pages, limit, form, now });
  if (head.full) {
    const readPage = (source, last) => selectPage(source, { userId, afterId: last?.id ?? after });
    return chunksOf(bulkPages(database, readPage, PAGE_SIZE));
  }
  const { removed, changed } = await findChanges(database, { userId, since, afterId: after });
  head.removed = removed;
  return chunksOf(pagesByIds(database, userId, changed));
}
