import { sql } from 'kysely';
import { alertFilter } from '../../rules/alerts/alertSearch.js';
import { invalidInput } from '../errors.js';
import { takingTurns } from '../takingTurns.js';
import { toCursor, versionSince } from '../storage/cursor.js';
import { prepared } from '../storage/prepared.js';
import { announceAlerts, placedAlertRecord, selectPlacedAlerts, toAlert } from './alertTable.js';

// A long history is walked a window at a time, and other requests run in between.
const WINDOW = 2000;
const SEARCHED_A_REQUEST = 20_000;
const MOST_CHANGES = 500;
const HIGHEST_COUNT = 10_000;

const NEWEST = { createdAt: Number.MAX_SAFE_INTEGER, id: 0 };
const OLDEST = { createdAt: Number.MIN_SAFE_INTEGER, id: 0 };
const toPageCursor = ({ createdAt, id }) => `${createdAt}_${id}`;

function toPosition(cursor) {
  if (!cursor) return NEWEST;
  const [, createdAt, id] = /^(-?\d{1,16})_(\d{1,16})$/.exec(cursor) ?? [];
  if (!id) throw invalidInput('cursor must be the nextCursor of an earlier page');
  return { createdAt: Number(createdAt), id: Number(id) };
}

const isOlder = ({ createdAt, id }) => sql`("createdAt", alerts.id) < (${createdAt}, ${id})`;
const isNoOlder = ({ createdAt, id }) => sql`("createdAt", alerts.id) >= (${createdAt}, ${id})`;

// Partial indexes match only literal conditions, hence the plain SQL for flags.
const inHistory = (query, userId, after) =>
  query
    .where('userId', '=', userId)
    .where(sql`cleared = 0`)
    .where(isOlder(after));
const newestFirst = (query) => query.orderBy('createdAt', 'desc').orderBy('alerts.id', 'desc');

async function* windowsOf({ db }, userId, after) {
  const giveWay = takingTurns();
  for (let start = after; start !== OLDEST; await giveWay()) {
    const keys = inHistory(db.selectFrom('alerts').select(['createdAt', 'id']), userId, start);
    const last = await newestFirst(keys)
      .limit(1)
      .offset(WINDOW - 1)
      .executeTakeFirst();
    const [from, to] = [start, last ?? OLDEST];
    yield (query) => inHistory(query, userId, from).where(isNoOlder(to));
    start = to;
  }
}

const selectPage = prepared((db, param) => {
  const after = { createdAt: param('createdAt'), id: param('id') };
  const query = inHistory(selectPlacedAlerts(db), param('userId'), after);
  return newestFirst(query).limit(param('limit'));
});

const selectOfMachine = prepared((db, param) =>
  selectPlacedAlerts(db)
    .where('userId', '=', param('userId'))
    .where('machineId', '=', param('machineId')),
);

/** Rows that may match, newest first, in batches. SQL only narrows; `alertFilter` decides. */
async function* candidateBatches(database, userId, after, query) {
  const { machineId, unread, open, critical, search, limit } = query;
  if (machineId) {
    const newerFirst = (a, b) => b.createdAt - a.createdAt || b.id - a.id;
    const rows = await selectOfMachine(database, { userId, machineId });
    yield rows.filter((row) => newerFirst(after, row) < 0).sort(newerFirst);
  } else if (!unread && !open && !critical && !search) {
    yield selectPage(database, { ...after, userId, limit: limit + 1 });
  } else {
    for await (const inWindow of windowsOf(database, userId, after)) {
      yield newestFirst(inWindow(selectPlacedAlerts(database.db)))
        .$if(Boolean(unread), (q) => q.where(sql`read + 0 = 0`))
        .$if(Boolean(open), (q) => q.where('resolvedAt', 'is', null))
        .$if(Boolean(critical), (q) => q.where('severity', '=', 'critical'))
        .$if(!search, (q) => q.limit(limit + 1))
        .execute();
    }
  }
}

export async function listAlerts(database, userId, query) {
  const matches = alertFilter(query);
  const found = [];
  const page = (last) => ({
    alerts: found.map(placedAlertRecord),
    nextCursor: last ? toPageCursor(last) : null,
  });
  let searched = 0;
  for await (const rows of candidateBatches(database, userId, toPosition(query.cursor), query)) {
    for (const row of rows) {
      if (!matches(toAlert(row))) continue;
      if (found.length === query.limit) return page(found.at(-1));
      found.push(row);
    }
    searched += rows.length;
    if (searched >= SEARCHED_A_REQUEST) return page(rows.at(-1));
  }
  return page(null);
}

async function updateHistory(database, userId, condition, update) {
  let updated = 0;
  for await (const inWindow of windowsOf(database, userId, NEWEST)) {
    const matching = (query) => inWindow(query).where(condition);
    const any = matching(database.db.selectFrom('alerts').select('id')).limit(1);
    if (!(await any.executeTakeFirst())) continue;
    updated += await database.write(async (tx) => {
      const query = tx.db
        .updateTable('alerts')
        .set({ ...update, stage: null, version: tx.version });
      const { numUpdatedRows } = await matching(query).executeTakeFirst();
      await announceAlerts(tx, [userId]);
      return Number(numUpdatedRows);
    });
  }
  return updated;
}

// `+ 0` keeps the planner on the history index, which the window is cut from.
export const markAllRead = (database, userId) =>
  updateHistory(database, userId, sql`read + 0 = 0`, { read: 1 });
export const clearRead = (database, userId) =>
  updateHistory(database, userId, sql`read = 1`, { cleared: 1 });

const countUnread = (narrow) =>
  prepared((db, param) => {
    const unread = db
      .selectFrom('alerts')
      .select('userId')
      .where('userId', '=', param('userId'))
      .where(sql`read = 0 and cleared = 0`);
    return db
      .selectFrom(narrow(unread).limit(HIGHEST_COUNT).as('counted'))
      .select((eb) => eb.fn.countAll().as('count'));
  });

const selectUnreadCount = countUnread((query) => query.orderBy('suppressedReason'));
const selectHeldBackCount = countUnread((query) =>
  query.where('suppressedReason', '=', 'throttled').where('resolvedAt', 'is', null),
);

const selectChanges = prepared((db, param) =>
  selectPlacedAlerts(db)
    .where('userId', '=', param('userId'))
    .where('version', '>', param('since'))
    .limit(MOST_CHANGES + 1),
);

const selectRevokedVersion = prepared((db, param) =>
  db.selectFrom('users').select('revokedVersion').where('id', '=', param('userId')),
);

export async function alertChanges(database, userId, cursor) {
  const service = await database.service();
  const since = versionSince(cursor, service);
  const [user] = await selectRevokedVersion(database, { userId });
  const canFollow = since !== null && user?.revokedVersion <= since;
  const rows = canFollow ? await selectChanges(database, { userId, since }) : [];
  const reset = !canFollow || rows.length > MOST_CHANGES;
  return {
    cursor: toCursor(service),
    reset,
    alerts: reset ? [] : rows.map(toAlert).map(placedAlertRecord),
    unread: (await selectUnreadCount(database, { userId }))[0].count,
    heldBack: (await selectHeldBackCount(database, { userId }))[0].count,
  };
}
