import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { toIso } from '../../rules/time.js';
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
import { claimDeliveries, updateAlerts } from './deliveries.js';
import { alertChanges, clearRead, listAlerts, markAllRead } from './history.js';

const MOST_ALERTS = 500;
const REASONS = ['throttled', 'muted', 'quiet_hours'];

const condition = record({
  type: oneOf(ALERT_TYPES),
  slot: orNull(integer),
  flavorName: orNull(string),
  open: boolean,
  outranked: boolean,
});

const alerts = listOf(
  record({
    id: string,
    userId: string,
    machineId,
    type: oneOf(ALERT_TYPES),
    severity: oneOf(['critical', 'warning', 'info']),
    message: string,
    conditionKey: string,
    conditions: listOf(condition),
    storeNumber: string,
    accountName: string,
    siteName: string,
    timezone: string,
    createdAt: time,
    resolvedAt: orNull(time),
    delivered: boolean,
    deliveredAt: orNull(time),
    suppressedReason: oneOf(['none', ...REASONS]),
    delivery: oneOf(['delivered', 'waiting', 'in_app_only', 'not_needed', ...REASONS]),
    read: boolean,
    cleared: boolean,
  }),
);

const updatedCount = replies({ 200: record({ updated: integer }) });
const deviceOf = ({ id, userId }) => ({ userId, deviceId: id });

function historyRoutes(app, { store, engine }) {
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
    return listAlerts(store, session.userId, query);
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
    ...(await alertChanges(store, session.userId, query.since)),
  }));

  for (const [path, summary, update] of [
    ['/alerts/read-all', 'Mark every alert read', markAllRead],
    ['/alerts/clear-read', 'Hide every read alert', clearRead],
  ]) {
    app.post(path, { schema: { summary, response: updatedCount } }, async ({ session }) => ({
      updated: await update(store, session.userId),
    }));
  }
}

function deliveryRoutes(app, { store, engine }) {
  const marks = { read: boolean, cleared: boolean, delivered: boolean };
  const update = {
    summary: 'Mark alerts, or answer for this device whether it showed them',
    body: input({ ids: listOf(line(64), MOST_ALERTS), ...marks }, ['ids']),
    response: updatedCount,
  };
  app.patch('/alerts', { schema: update }, async ({ session, body }) => ({
    updated: await updateAlerts(store, deviceOf(session), body),
  }));

  const claim = {
    summary: 'The alerts that this device should show now',
    body: input({ permission: oneOf(['granted', 'denied']) }, ['permission']),
    response: replies({ 200: record({ serverTime: time, alerts, nextCheckAt: orNull(time) }) }),
  };
  app.post('/deliveries', { schema: claim }, async ({ session, body }) => {
    const now = await engine.catchUp();
    const round = await claimDeliveries(store, { ...deviceOf(session), ...body });
    return { serverTime: toIso(now), alerts: round.alerts, nextCheckAt: toIso(round.nextCheckAt) };
  });
}

export default function alertRoutes(app, services) {
  historyRoutes(app, services);
  deliveryRoutes(app, services);
}
