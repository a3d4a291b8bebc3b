import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { MINUTE, toIso } from '../../../rules/time/units.js';
import { refreshTallies } from '../../compliance/refreshTallies.js';

/** A time of January 2027 in Chicago, where the machines are unless a test says otherwise. */
export const jan = (day, clock = '12:00') =>
  `2027-01-${String(day).padStart(2, '0')}T${clock}:00-06:00`;

export const cleaning = (at, result = 'complete') => ({ at, durationMin: 10, result });

export const clean = (world, machineId, ...times) =>
  world.report({ machineId, cleanings: times.map((at) => cleaning(at)) });

/** A relay's backlog of heartbeats, 10 minutes apart, between two ISO times. */
export async function beat(world, machineId, from, to = world.at()) {
  const reports = [];
  for (let at = Date.parse(from); at <= Date.parse(to); at += 10 * MINUTE) {
    reports.push({ machineId, at: toIso(at) });
  }
  while (reports.length > 0) await world.report(reports.splice(0, 1000));
}

/** Moves the clock on to an ISO time, without running the jobs. */
export const passUntil = (world, time) => world.clock.advance(Date.parse(time) - world.clock.now());

/** Runs the job after a sign of life, without which it would not trust what it stores. */
export async function storeFigures({ service, database }) {
  await service.engine.timekeeper.write();
  await refreshTallies(database);
}

/** A reply, which must be the same from the events as from the stored tallies. */
export async function figures(world, path, client = world.phone) {
  const fromEvents = await client.get(path);
  await storeFigures(world);
  assert.deepEqual(await client.get(path), fromEvents);
  return fromEvents;
}

export const summariesOf = async (world, from, to = from, client) =>
  (await figures(world, `/daily-summaries?from=${from}&to=${to}`, client)).summaries;

/** Such as "1/1": credited of judged, for each summary. */
export const scores = (summaries) =>
  summaries.map((each) => `${each.cleaningsCredited}/${each.cleaningsJudged}`);

export const logOf = async (world, machineId, from, to, client = world.phone) =>
  (await client.call('POST', '/cleaning-log', { from, to, machineIds: [machineId] })).machines[0];

export const statusesOf = async (...args) =>
  (await logOf(...args)).days.map((day) => day.status).join(' ');

export const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

/** The rows of the CSV file that a query asks for. */
export const csvOf = async (client, query) =>
  rowsOf(await client.get(`/cleaning-log.csv?${new URLSearchParams(query)}`));
