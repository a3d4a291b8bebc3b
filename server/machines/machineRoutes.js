import { Readable } from 'node:stream';
import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { PACKED_TYPE } from '../../rules/machines/packMachines.js';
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

// Most syncs are far shorter than this, and cost less as a string than as a stream.
const STREAMED_FROM = 32 * 1024;

async function toBody(chunks) {
  let start = '';
  while (start.length < STREAMED_FROM) {
    const { done, value } = await chunks.next();
    if (done) return start;
    start += value;
  }
  const stream = Readable.from(chunks, { objectMode: false });
  stream.push(start);
  return stream;
}

export default function machineRoutes(app, { database, engine }) {
  const list = {
    summary: "The user's machines, or those that changed since a cursor",
    querystring: input({ since: line(64), limit: { ...integer, minimum: 1 }, after: machineId }),
    response: replies({ 200: fleet }),
  };
  app.get('/machines', { schema: list }, async ({ session, query, headers }, reply) => {
    const isPacked = headers.accept === PACKED_TYPE;
    const now = await engine.catchUp();
    const body = await toBody(
      await syncMachines(database, session.userId, { query, isPacked, now }),
    );
    reply.type(isPacked ? PACKED_TYPE : 'application/json');
    return body;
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
