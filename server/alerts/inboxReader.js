import { sql } from 'kysely';
import { showsCleared } from '../../rules/alerts/alertSearch.js';
import { preparedForList } from '../storage/prepared.js';
import { summaryAlertIds } from './offerTable.js';

// An inbox is in the order of `createdAt`, then `id`. A position is an object with those two.
export const NEWEST = { createdAt: Number.MAX_SAFE_INTEGER, id: 0 };

const newerFirst = (a, b) => b.createdAt - a.createdAt || b.id - a.id;
const inOrder = (query) => query.orderBy('alerts.createdAt', 'desc').orderBy('alerts.id', 'desc');
const isOlder = ({ createdAt, id }) => sql`(alerts."createdAt", alerts.id) < (${createdAt}, ${id})`;

// A partial index serves only a query that spells its condition the same way, without parameters.
export const IS_OPEN = sql`alerts."resolvedAt" is null`;
const IS_CRITICAL = sql`severity = 'critical'`;
const IS_LISTED = sql`cleared = 0`;
// These two avoid that spelling, so that a narrower index wins over the one of all listed alerts.
const IS_NOT_CLEARED = sql`cleared < 1`;
export const IS_UNREAD = sql`${IS_OPEN} and read + cleared = 0`;

function narrowed(query, filters) {
  const { unread, open, critical, machineIds, eventId } = filters;
  const listed = unread || machineIds || eventId ? IS_NOT_CLEARED : IS_LISTED;
  return query
    .$if(Boolean(machineIds), (q) => q.where('alerts.machineId', 'in', machineIds))
    .$if(Boolean(eventId), (q) => q.where('eventId', '=', Number(eventId)))
    .$if(Boolean(unread), (q) => q.where(IS_UNREAD))
    .$if(Boolean(open), (q) => q.where(IS_OPEN))
    .$if(Boolean(critical), (q) => q.where(IS_CRITICAL))
    .$if(!showsCleared(filters), (q) => q.where(listed));
}

const outside = (eventIds) => (eb) =>
  eb.or([eb('eventId', 'is', null), eb('eventId', 'not in', eventIds)]);

const selectPositions = preparedForList((db, ids) =>
  db.selectFrom('alerts').select(['id', 'createdAt']).where('id', 'in', ids),
);

async function summaryReader(database, userId, summaryId, query) {
  const ids = await summaryAlertIds(database, userId, summaryId);
  const positions = (await selectPositions(database, ids)).sort(newerFirst);
  return (after, size) => {
    const start = positions.findIndex((position) => newerFirst(after, position) < 0);
    if (start < 0) return [];
    const next = positions.slice(start, start + size).map(({ id }) => id);
    return inOrder(query.where('alerts.id', 'in', next)).execute();
  };
}

/**
 * Gives `read(after, size, skippedEvents)`: the next rows of `query` that may match `filters`,
 * newest first. It only narrows the search, so callers test each row. A short batch is the last.
 */
export async function inboxReader(database, userId, query, filters) {
  if (filters.summaryId) return summaryReader(database, userId, filters.summaryId, query);
  if (filters.machineIds?.length === 0) return () => [];
  const candidates = inOrder(narrowed(query.where('alerts.userId', '=', userId), filters));
  return (after, size, skippedEvents = []) =>
    candidates
      .where(isOlder(after))
      .$if(skippedEvents.length > 0, (q) => q.where(outside(skippedEvents)))
      .limit(size)
      .execute();
}
