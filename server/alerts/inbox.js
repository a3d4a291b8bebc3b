import { alertFilter } from '../../rules/alerts/alertSearch.js';
import { invalidInput } from '../errors.js';
import { takingTurns } from '../takingTurns.js';
import { selectPlacedAlerts, toAlertRecords } from './alertTable.js';
import { eventsOf } from './inboxEvents.js';
import { inboxReader, NEWEST } from './inboxReader.js';
import { machinesSearched } from './inboxSearch.js';

const SEARCHED_AT_ONCE = 500;
const SEARCHED_A_REQUEST = 20_000;

const toPageCursor = ({ createdAt, id }) => `${createdAt}_${id}`;

function toPosition(cursor) {
  if (!cursor) return NEWEST;
  const [, createdAt, id] = /^(-?\d{1,16})_(\d{1,16})$/.exec(cursor) ?? [];
  if (!id) throw invalidInput('cursor must be the nextCursor of an earlier page');
  return { createdAt: Number(createdAt), id: Number(id) };
}

/** Up to `limit` matching records, and the position after which the next page starts, if any. */
async function findPage(database, read, { cursor, limit, perEvent = Infinity, ...filters }) {
  const matches = alertFilter(filters);
  const batchSize = filters.search ? SEARCHED_AT_ONCE : limit + 1;
  const giveWay = takingTurns();
  const [alerts, fullEvents, taken] = [[], [], new Map()];
  for (let after = toPosition(cursor), searched = 0; ; await giveWay()) {
    const rows = await read(after, batchSize, fullEvents);
    for (const [index, alert] of (await toAlertRecords(database, rows)).entries()) {
      const { eventId } = rows[index];
      if (taken.get(eventId) === perEvent || !matches(alert)) continue;
      if (alerts.length === limit) return { alerts, last: after };
      alerts.push(alert);
      after = rows[index];
      if (eventId !== null) taken.set(eventId, (taken.get(eventId) ?? 0) + 1);
      if (taken.get(eventId) === perEvent) fullEvents.push(eventId);
    }
    if (rows.length < batchSize) return { alerts };
    after = rows.at(-1);
    searched += rows.length;
    if (searched >= SEARCHED_A_REQUEST) return { alerts, last: after };
  }
}

/** `GET /alerts`. */
export async function listAlerts(database, userId, query) {
  const machineIds = query.machineId
    ? [query.machineId]
    : await machinesSearched(database, userId, query.search);
  const placed = selectPlacedAlerts(database.db);
  const read = await inboxReader(database, userId, placed, { ...query, machineIds });
  const { alerts, last } = await findPage(database, read, query);
  return {
    alerts,
    events: await eventsOf(database, userId, alerts),
    nextCursor: last ? toPageCursor(last) : null,
  };
}
