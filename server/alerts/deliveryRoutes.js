import { toIso } from '../../rules/time/units.js';
import {
  boolean,
  input,
  line,
  listOf,
  oneOf,
  orNull,
  record,
  replies,
  time,
} from '../http/schemas.js';
import { claimDeliveries, updateAlerts } from './deliveries.js';
import { MOST_ALERTS, notifications, updatedCount } from './schemas.js';

const deviceOf = ({ userId, deviceId }) => ({ userId, deviceId });

export default function deliveryRoutes(app, { database, engine }) {
  const marks = { read: boolean, cleared: boolean, delivered: boolean };
  const update = {
    summary: 'Mark alerts, or answer for this device whether it showed them',
    body: input({ ids: listOf(line(64), MOST_ALERTS), ...marks }, ['ids']),
    response: updatedCount,
  };
  app.patch('/alerts', { schema: update }, async ({ session, body }) => ({
    updated: await updateAlerts(database, deviceOf(session), body),
  }));

  const claim = {
    summary: 'The notifications that this device should show now',
    body: input({ permission: oneOf(['granted', 'denied']) }, ['permission']),
    response: replies({
      200: record({ serverTime: time, alerts: notifications, nextCheckAt: orNull(time) }),
    }),
  };
  app.post('/deliveries', { schema: claim }, async ({ session, body }) => {
    const now = await engine.catchUp();
    const round = await claimDeliveries(database, { ...body, ...deviceOf(session) });
    return { serverTime: toIso(now), alerts: round.alerts, nextCheckAt: toIso(round.nextCheckAt) };
  });
}
