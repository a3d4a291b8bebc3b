import { sql } from 'kysely';
import { toCursor, versionSince } from '../storage/cursor.js';
import { prepared } from '../storage/prepared.js';
import { selectPlacedAlerts, toAlertRecords } from './alertTable.js';
import { eventsOf } from './inboxEvents.js';
import { IS_OPEN, IS_UNREAD } from './inboxReader.js';
import { MOST_ALERTS } from './schemas.js';

const selectCounts = prepared((db, param) => {
  const count = (condition) =>
    db
      .selectFrom('alerts')
      .select(sql`count(*)`.as('count'))
      .where('userId', '=', param('userId'))
      .where(condition);
  return db.selectNoFrom([
    count(IS_OPEN).as('open'),
    count(IS_UNREAD).as('unread'),
    count(sql`"heldBack" = 1`).as('heldBack'),
  ]);
});

const selectChanges = prepared((db, param) =>
  selectPlacedAlerts(db)
    .where('alerts.userId', '=', param('userId'))
    .where('alerts.version', '>', param('since'))
    .limit(sql.lit(MOST_ALERTS + 1)),
);

const selectLastId = prepared((db, param) =>
  db
    .selectFrom('latestEvents')
    .select(sql`coalesce(max("lastId"), 0)`.as('lastId'))
    .where('userId', '=', param('userId')),
);

const selectRevokedVersion = prepared((db, param) =>
  db.selectFrom('users').select('revokedVersion').where('id', '=', param('userId')),
);

/** `GET /alerts/changes`. */
export async function alertChanges(database, userId, cursor) {
  // First, so that it covers no alert that this reply leaves out.
  const [{ lastId }] = await selectLastId(database, { userId });
  const service = await database.service();
  const since = versionSince(cursor, service);
  const [user] = await selectRevokedVersion(database, { userId });
  const canFollow = since !== null && user?.revokedVersion <= since;
  const rows = canFollow ? await selectChanges(database, { userId, since }) : [];
  const reset = !canFollow || rows.length > MOST_ALERTS;
  const alerts = reset ? [] : await toAlertRecords(database, rows);
  const [counts] = await selectCounts(database, { userId });
  return {
    cursor: toCursor(service),
    reset,
    alerts,
    events: await eventsOf(database, userId, alerts),
    upTo: String(lastId),
    ...counts,
  };
}
