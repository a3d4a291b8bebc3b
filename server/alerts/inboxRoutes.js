import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { toIso } from '../../rules/time/units.js';
import {
  boolean,
  input,
  integer,
  line,
  listOf,
  machineId,
  oneOf,
  orNull,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';
import { listAlerts } from './inbox.js';
import { alertChanges } from './inboxChanges.js';
import { clearRead, markAllRead, undoClearing } from './inboxMarks.js';
import { alerts, MOST_ALERTS, updatedCount } from './schemas.js';

const id = { ...integer, minimum: Number.MIN_SAFE_INTEGER, maximum: Number.MAX_SAFE_INTEGER };
const howMany = { ...integer, minimum: 1, maximum: MOST_ALERTS };
const scopes = { eventId: id, summaryId: line(200) };
const clearing = { ...line(64), minLength: 1 };

const events = listOf(
  record({
    id: string,
    repeats: boolean,
    type: orNull({ ...string, enum: [...ALERT_TYPES, null] }),
    severity: oneOf(['critical', 'warning']),
    startedAt: time,
    lastAt: time,
    alerts: integer,
    unread: integer,
    told: integer,
    machines: integer,
    open: integer,
    fixed: integer,
  }),
);

const MARKS = {
  '/alerts/read-all': {
    summary: 'Mark every alert read',
    querystring: input({ upTo: id, unread: boolean, ...scopes }),
    mark: markAllRead,
  },
  '/alerts/clear-read': {
    summary: 'Hide every read alert',
    querystring: input({ upTo: id, fixed: boolean, clearing }),
    mark: clearRead,
  },
  '/alerts/undo-clear': {
    summary: 'Bring back the alerts that one clearing hid',
    querystring: input({ clearing }, ['clearing']),
    mark: undoClearing,
  },
};

export default function inboxRoutes(app, { database, engine }) {
  const list = {
    summary: "The user's alerts, newest first",
    querystring: input({
      limit: { ...howMany, default: 50 },
      perEvent: howMany,
      cursor: line(64),
      unread: boolean,
      open: boolean,
      critical: boolean,
      machineId,
      ...scopes,
      // Pasted text may hold tabs and line breaks. It never reaches the database.
      search: { ...string, maxLength: 200 },
    }),
    response: replies({ 200: record({ alerts, events, nextCursor: orNull(string) }) }),
  };
  app.get('/alerts', { schema: list }, async ({ session, query }) => {
    await engine.catchUp();
    return listAlerts(database, session.userId, query);
  });

  const counts = { upTo: string, open: integer, unread: integer, heldBack: integer };
  const changes = {
    summary: 'The alerts that changed since a cursor',
    querystring: input({ since: line(64) }),
    response: replies({
      200: record({ serverTime: time, cursor: string, reset: boolean, alerts, events, ...counts }),
    }),
  };
  app.get('/alerts/changes', { schema: changes }, async ({ session, query }) => ({
    serverTime: toIso(await engine.catchUp()),
    ...(await alertChanges(database, session.userId, query.since)),
  }));

  for (const [path, { mark, ...schema }] of Object.entries(MARKS)) {
    app.post(path, { schema: { ...schema, response: updatedCount } }, async (request) => ({
      updated: await mark(database, request.session.userId, request.query),
    }));
  }
}
