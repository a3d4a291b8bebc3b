import assert from 'node:assert/strict';
import { MINUTE, toIso } from '../../../rules/time/units.js';
import { refreshTallies } from '../../compliance/refreshTallies.js';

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

/** A reply, which must be the same from the events as from the stored tallies. */
export async function figures(world, path, client = world.phone) {
  const fromEvents = await client.get(path);
  await refreshTallies(world.database);
  assert.deepEqual(await client.get(path), fromEvents);
  return fromEvents;
}

export const summariesOf = async (world, from, to = from, client) =>
  (await figures(world, `/daily-summaries?from=${from}&to=${to}`, client)).summaries;

/** Such as "1/1": credited of expected, for each summary. */
export const scores = (summaries) =>
  summaries.map((each) => `${each.cleaningsCredited}/${each.cleaningsExpected}`);

export const logOf = async (world, machineId, from, to) =>
  (await world.phone.call('POST', '/cleaning-log', { from, to, machineIds: [machineId] }))
    .machines[0];

export const outcomesOf = async (...args) => (await logOf(...args)).days.map((day) => day.outcome);
