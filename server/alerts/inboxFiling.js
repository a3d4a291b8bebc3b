import { alertPhrases } from '../../rules/alerts/alertSearch.js';
import { eventKey, joinEvents } from '../../rules/alerts/events.js';
import { preparedForList, preparedForRows, preparedUpsert } from '../storage/prepared.js';

const selectLatestEvents = preparedForList((db, userIds) =>
  db.selectFrom('latestEvents').selectAll().where('userId', 'in', userIds),
);

const upsertLatestEvents = preparedUpsert('latestEvents', {
  key: ['userId', 'type'],
  changing: ['eventId', 'startedAt', 'lastAt', 'lastId', 'repeats'],
});

const insertPhrases = preparedForRows(['phrase'], (db, rows) =>
  db
    .insertInto('alertPhrases')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

const distinct = (list) => [...new Set(list)];

/** Before raised or changed alerts are saved: puts new ones in events, and notes their words. */
export async function fileAlerts(tx, alerts) {
  const phrases = distinct(alerts.flatMap(alertPhrases)).map((phrase) => ({ phrase }));
  await insertPhrases(tx, phrases);

  const loose = alerts.filter(({ eventId }) => !eventId);
  const stored = await selectLatestEvents(tx, distinct(loose.map(({ userId }) => userId)));
  const latest = new Map(stored.map((event) => [eventKey(event), event]));
  joinEvents(loose, latest);
  const joined = distinct(loose.map(eventKey)).map((key) => latest.get(key));
  await upsertLatestEvents(tx, joined);
}
