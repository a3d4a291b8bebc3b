import { sql } from 'kysely';
import { clustered, index, partOf, primary, required } from './columns.js';
import { addColumns } from './format2.js';

// Every word that a message of format 1 could hold, but for its store and machine.
const FORMAT_1_WORDS = `Store: machine went offline is due overdue for cleaning 1 2 3 4 5 6 7 8
  flavors just ran out, expired, expires within 48 hours, are running low,`;

// Search reads these first, so that a word which no alert holds costs no walk through them all.
async function createPhrases(db, dialect) {
  await db.schema
    .createTable('alertPhrases')
    .addColumn('phrase', 'text', primary)
    .$call(clustered(dialect))
    .execute();
  await sql`insert into "alertPhrases"
    select "flavorName" from problems where "flavorName" is not null
    union select cast(${FORMAT_1_WORDS} as text) where exists (select 1 from alerts)`.execute(db);
}

// For each user and type, the burst that a new alert may join, and the highest alert ID so far.
async function createLatestEvents(db, dialect) {
  await db.schema
    .createTable('latestEvents')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('type', 'text', required)
    .addColumn('eventId', 'bigint', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('lastAt', 'bigint', required)
    .addColumn('lastId', 'bigint', required)
    .addColumn('repeats', 'integer', required)
    .addPrimaryKeyConstraint('latestEvents_key', ['userId', 'type'])
    .$call(clustered(dialect))
    .execute();
  await sql`insert into "latestEvents"
    select "userId", type, max(id), 0, 0, max(id), 0 from alerts group by "userId", type`.execute(
    db,
  );
}

// Format 1 knew no events. Its open alerts get one for each type and quarter of an hour.
const groupOpenAlerts = (db) =>
  sql`update alerts set "eventId" = grouped.first from (
      select id, min(id) over (partition by "userId", type, "createdAt" / 900000) as first
      from alerts where "resolvedAt" is null
    ) as grouped where grouped.id = alerts.id`.execute(db);

export async function up(db, dialect) {
  // `clearing` names the "Clear read" that hid the alert, so that it can be undone.
  await addColumns(db, 'alerts', { eventId: 'bigint', clearing: 'text' });
  await createPhrases(db, dialect);
  await createLatestEvents(db, dialect);
  await groupOpenAlerts(db);

  // Each filter of the list has an index that holds only its matches, newest first.
  await db.schema.dropIndex('alerts_unread').ifExists().execute();
  await index(db, 'alerts', 'open', ['userId', 'createdAt', 'id', 'read', 'cleared'])
    .where(sql`"resolvedAt" is null`)
    .execute();
  await index(db, 'alerts', 'critical', ['userId', 'severity', 'createdAt', 'id'])
    .where(sql`severity = 'critical' and cleared = 0`)
    .execute();
  await index(db, 'alerts', 'event', ['userId', 'eventId', 'createdAt', 'id'])
    .where(sql`"eventId" is not null`)
    .execute();
  await index(db, 'alerts', 'clearing', ['userId', 'clearing'])
    .where(sql`clearing is not null`)
    .execute();
}
