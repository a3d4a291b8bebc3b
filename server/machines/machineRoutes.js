import { Readable } from 'node:stream';
import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { cleaningDay } from '../compliance/schemas.js';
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
import { claim, cleaning, pause } from '../teamwork/schemas.js';
import { syncMachines } from './fleetSync.js';
import { machineDetail } from './machineDetail.js';

const status = record({
  machineId,
  online: boolean,
  storeClosed: boolean,
  silentRelay: orNull(string),
  lastHeartbeat: time,
  firstReportAt: time,
  lastCleanedAt: orNull(time),
  cleaningIntervalHours: integer,
  updatedAt: time,
});

const slot = record({
  slot: integer,
  flavorName: orNull(string),
  quantityPct: orNull(integer),
  expiresAt: orNull(time),
  parLevelPct: integer,
});

const machineFields = {
  id: machineId,
  storeNumber: string,
  accountId: string,
  accountName: string,
  siteName: string,
  territory: orNull(string),
  openHours: orNull(string),
  timezone: string,
  watched: boolean,
  muted: boolean,
  mutedUntil: orNull(time),
  status: orNull(status),
  slots: listOf(slot),
  problems: listOf(
    record({ id: string, type: oneOf(ALERT_TYPES), slot: orNull(integer), since: time }),
  ),
  claim,
  pause,
};

const fleet = record({
  serverTime: time,
  cursor: string,
  full: boolean,
  removed: listOf(machineId),
  machines: listOf(record(machineFields)),
  nextAfter: orNull(machineId),
});

const detail = record({
  ...machineFields,
  serverTime: time,
  clockErrorMs: integer,
  warnings: listOf(record({ message: string, lastAt: time })),
  cleanings: listOf(cleaning),
  outages: listOf(record({ startedAt: time, endedAt: orNull(time) })),
  cleaningDays: listOf(cleaningDay),
});

export default function machineRoutes(app, { database, engine }) {
  const list = {
    summary: "The user's machines, or those that changed since a cursor",
    querystring: input({ since: line(64), limit: { ...integer, minimum: 1 }, after: machineId }),
    response: replies({ 200: fleet }),
  };
  app.get('/machines', { schema: list }, async ({ session, query }, reply) => {
    const now = await engine.catchUp();
    const { chunks, isShort } = await syncMachines(database, session.userId, query, now);
    reply.type('application/json');
    if (!isShort) return Readable.from(chunks, { objectMode: false });
    let json = '';
    for await (const chunk of chunks) json += chunk;
    return json;
  });

  const one = {
    summary: 'One machine, with its exact heartbeat and recent history',
    params: input({ id: machineId }, ['id']),
    response: replies({ 200: detail }),
  };
  app.get('/machines/:id', { schema: one }, async ({ session, params }) =>
    machineDetail(database, session.userId, params.id, await engine.catchUp()),
  );
}
