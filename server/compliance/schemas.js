import {
  ENTRY_RESULTS,
  OUTCOMES,
  RESULT_LABELS,
  STATUS_LABELS,
} from '../../rules/compliance/cleaningLog.js';
import { FAULT_TYPES } from '../../rules/compliance/tallies.js';
import {
  boolean,
  integer,
  line,
  listOf,
  machineId,
  oneOf,
  orNull,
  record,
  string,
  time,
} from '../http/schemas.js';

export const date = { type: 'string', format: 'date' };
export const name = line(1000);
export const FILTERS = { search: { ...string, maxLength: 1000 }, accountId: name };
export const paging = { done: integer, total: integer, nextCursor: orNull(machineId) };

export const summary = record({
  accountId: orNull(string),
  accountName: orNull(string),
  date,
  isRunning: boolean,
  cleaningsDone: integer,
  cleaningsCredited: integer,
  cleaningsJudged: integer,
  cleaningsExpected: integer,
  cleaningsProgress: integer,
  lapses: integer,
  uptimePct: orNull({ type: 'number' }),
  onlineMs: integer,
  observedMs: integer,
  expiredSlots: integer,
});

const place = { accountId: string, accountName: string, storeNumber: string, siteName: string };

export const storeCounts = record({
  ...place,
  territory: orNull(string),
  machines: integer,
  isRunning: boolean,
  credited: listOf(integer),
  judged: listOf(integer),
  expected: listOf(integer),
  progress: listOf(integer),
});

export const remark = record({
  id: string,
  date,
  text: string,
  at: time,
  userId: string,
  name: string,
});

export const cleaningDay = record({
  date,
  status: oneOf(Object.keys(STATUS_LABELS)),
  outcome: oneOf(OUTCOMES),
  done: integer,
  aborted: integer,
  expected: integer,
  credited: integer,
  judged: integer,
  lapses: integer,
  isRunning: boolean,
  timezone: string,
  intervalHours: integer,
  remarks: listOf(remark),
});

const row = (results) =>
  record({
    date,
    result: oneOf(results),
    at: orNull(time),
    time: orNull(string),
    utcOffset: orNull(string),
    durationMin: orNull(integer),
    note: string,
    recordedBy: orNull(string),
    userId: orNull(string),
    cleaningId: orNull(string),
  });

export const log = record({
  id: machineId,
  ...place,
  timezone: string,
  cleaningIntervalHours: integer,
  isCurrent: boolean,
  today: date,
  coveredMachines: integer,
  storeMachines: integer,
  days: listOf(cleaningDay),
  entries: listOf(row(ENTRY_RESULTS)),
  annotations: listOf(row(Object.keys(RESULT_LABELS).filter((r) => !ENTRY_RESULTS.includes(r)))),
});

export const offender = record({
  machineId: orNull(machineId),
  ...place,
  machines: integer,
  isCurrent: boolean,
  outages: integer,
  offlineMs: integer,
  flavorOutMs: integer,
  lapses: integer,
  fixes: integer,
  meanFixMs: orNull(integer),
});

export const offence = record({
  type: oneOf([...FAULT_TYPES, 'lapse']),
  machineId,
  storeNumber: string,
  timezone: string,
  slot: orNull(integer),
  flavorName: orNull(string),
  startedAt: time,
  endedAt: orNull(time),
  endedBy: orNull(string),
});

export const csvFile = { description: 'The file', content: { 'text/csv': { schema: string } } };
