import { sql } from 'kysely';
import { toEventRecord } from '../../rules/alerts/events.js';
import { preparedForList } from '../storage/prepared.js';
import { slicesOf } from '../takingTurns.js';
import { IS_OPEN, IS_UNREAD } from './inboxReader.js';

// Any one of them may have thousands of members.
const EVENTS_AT_ONCE = 4;

const alertsWhere = (condition) => sql`count(*) filter (where ${condition})`;
const machinesWhere = (condition) => sql`count(distinct "machineId") filter (where ${condition})`;

const selectEvents = preparedForList((db, eventIds, param) =>
  db
    .selectFrom('alerts')
    .select([
      'eventId as id',
      sql`case when min(type) = max(type) then min(type) end`.as('type'),
      // "critical" comes first in the alphabet too.
      sql`min(severity)`.as('severity'),
      sql`min("createdAt")`.as('startedAt'),
      sql`max("createdAt")`.as('lastAt'),
      sql`count(*)`.as('alerts'),
      alertsWhere(IS_UNREAD).as('unread'),
      alertsWhere(sql`"toldAt" is not null`).as('told'),
      sql`count(distinct "machineId")`.as('machines'),
      machinesWhere(IS_OPEN).as('open'),
      machinesWhere(sql`${IS_OPEN} or "endedBy" in ('pause', 'move', 'removal')`).as('notFixed'),
    ])
    .where('userId', '=', param('userId'))
    .where('eventId', 'in', eventIds)
    .groupBy('eventId')
    .having(sql`count(*) > 1`),
);

/** The events that these Alert records share with others, counted over all their members. */
export async function eventsOf(database, userId, alerts) {
  const ids = [...new Set(alerts.flatMap(({ eventId }) => eventId ?? []))].map(Number);
  const events = [];
  for await (const some of slicesOf(ids, EVENTS_AT_ONCE)) {
    events.push(...(await selectEvents(database, some, { userId })));
  }
  return events.map(toEventRecord);
}
