import { OUTCOMES, RESULT_LABELS } from '../../rules/compliance/cleaningLog.js';
import {
  integer,
  listOf,
  machineId,
  oneOf,
  orNull,
  record,
  string,
  time,
} from '../http/schemas.js';

export const date = { type: 'string', format: 'date' };

export const summary = record({
  accountId: orNull(string),
  accountName: orNull(string),
  date,
  cleaningsDone: integer,
  cleaningsCredited: integer,
  cleaningsExpected: integer,
  uptimePct: orNull({ type: 'number' }),
  onlineMs: integer,
  observedMs: integer,
  expiredSlots: integer,
});

const place = { accountId: string, accountName: string, storeNumber: string, siteName: string };

export const storeCounts = record({
  ...place,
  machines: integer,
  credited: listOf(integer),
  expected: listOf(integer),
});

export const cleaningDay = record({
  date,
  outcome: oneOf(OUTCOMES),
  done: integer,
  aborted: integer,
  expected: integer,
});

const entry = record({
  date,
  result: oneOf(Object.keys(RESULT_LABELS)),
  at: orNull(time),
  time: orNull(string),
  utcOffset: orNull(string),
  durationMin: orNull(integer),
  note: string,
});

export const log = record({
  id: machineId,
  ...place,
  timezone: string,
  cleaningIntervalHours: integer,
  days: listOf(cleaningDay),
  entries: listOf(entry),
});

export const csvFile = { description: 'The log', content: { 'text/csv': { schema: string } } };
