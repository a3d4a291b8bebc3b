import { toIso } from '../../rules/time/units.js';
import {
  boolean,
  input,
  integer,
  line,
  machineId,
  orNull,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';
import { alertChanges, clearRead, listAlerts, markAllRead } from './inbox.js';
import { alerts, MOST_ALERTS, updatedCount } from './schemas.js';

export default function inboxRoutes(app, { database, engine }) {
  const list = {
    summary: "The user's alerts, newest first",
    querystring: input({
      limit: { ...integer, minimum: 1, maximum: MOST_ALERTS, default: 50 },
      cursor: line(64),
      unread: boolean,
      open: boolean,
      critical: boolean,
      machineId,
      search: line(200),
    }),
    response: replies({ 200: record({ alerts, nextCursor: orNull(string) }) }),
  };
  app.get('/alerts', { schema: list }, async ({ session, query }) => {
    await engine.catchUp();
    return listAlerts(database, session.userId, query);
  });

  const counts = { unread: integer, heldBack: integer };
  const changes = {
    summary: 'The alerts that changed since a cursor',
    querystring: input({ since: line(64) }),
    response: replies({
      200: record({ serverTime: time, cursor: string, reset: boolean, alerts, ...counts }),
    }),
  };
  app.get('/alerts/changes', { schema: changes }, async ({ session, query }) => ({
    serverTime: toIso(await engine.catchUp()),
    ...(await alertChanges(database, session.userId, query.since)),
  }));

  for (const [path, summary, update] of [
    ['/alerts/read-all', 'Mark every alert read', markAllRead],
    ['/alerts/clear-read', 'Hide every read alert', clearRead],
  ]) {
    app.post(path, { schema: { summary, response: updatedCount } }, async ({ session }) => ({
      updated: await update(database, session.userId),
    }));
  }
}
