import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../rules/time/units.js';
import { startWorld } from './support/world.js';

// Requests are stored together, so one that made detection fail would lose its neighbours too.

const SEED = Number(process.env.VMM_SEED ?? 1);
const STEPS = Number(process.env.VMM_TEST_REQUESTS ?? 300);
const IDS = ['A', 'B', 'Shop'];

const junk = fc.constantFrom(null, '', 'n/a', true, -1, 1e300, [], {}, '\ud800', '\0');
const orJunk = (arbitrary) => fc.oneof({ arbitrary, weight: 9 }, { arbitrary: junk, weight: 1 });
// A number stands for that long after the time of sending.
const offset = fc.constantFrom(0, 0, 0, -1, -11 * MINUTE, -6 * HOUR, -30 * DAY, -500 * DAY, HOUR);
const time = orJunk(
  fc.oneof(
    offset.map((after) => ({ after })),
    offset.map((after) => ({ after })),
    fc.constantFrom(
      0,
      600,
      '0000-01-01T00:00:00+14:00',
      '9999-12-31T23:59:59-12:00',
      '0001-01-01 00:00',
    ),
  ),
);
const fields = (shape, ...requiredKeys) => orJunk(fc.record(shape, { requiredKeys }));
const slot = fields(
  {
    slot: orJunk(fc.integer({ min: 1, max: 2 })),
    flavorName: orJunk(fc.constantFrom('Mocha', 'Chai')),
    quantityPct: orJunk(fc.constantFrom(0, 2, 20, '80', 140)),
    expiresAt: time,
  },
  'slot',
);
const cleaning = fields(
  { at: time, result: fc.constantFrom('complete', 'Aborted') },
  'at',
  'result',
);
const report = fields(
  {
    machineId: orJunk(fc.constantFrom(...IDS)),
    at: time,
    sentAt: fc.oneof(fc.constant(undefined), fc.constant(undefined), time),
    slots: fc.array(slot, { maxLength: 3 }),
    cleanings: fc.array(cleaning, { maxLength: 3 }),
  },
  'machineId',
);
const step = fc.record({
  wait: fc.constantFrom(0, SECOND, MINUTE, MINUTE, 20 * MINUTE, 9 * HOUR),
  sender: fc.constantFrom(undefined, undefined, ...IDS),
  reports: fc.array(report, { minLength: 1, maxLength: 5 }),
});

test('no run of wild reports fails, or leaves a problem or a cleaning that cannot be', async (t) => {
  const machines = ['A', 'B', { id: 'Shop', storeNumber: '9', openHours: '06:00-23:00' }];
  const world = await startWorld(t, { machines });
  const spell = (key, value) =>
    value?.after === undefined ? value : toIso(world.clock.now() + value.after);
  for (const { wait, sender, reports } of fc.sample(step, { seed: SEED, numRuns: STEPS })) {
    world.clock.advance(wait);
    const client = sender ? world.machine(sender) : world.relay;
    const { status } = await client.send('POST', '/reports', JSON.stringify(reports, spell));
    assert.equal(status, 200, world.logs.at(-1).err?.stack);
  }
  for (const id of IDS) await world.phone.get(`/machines/${id}`);

  const now = world.clock.now();
  const rowsOf = (table) => world.database.db.selectFrom(table).selectAll().execute();
  for (const { at } of await rowsOf('cleanings')) assert.ok(at <= now && at > now - 1200 * DAY);
  const problems = (await rowsOf('problems')).filter(({ endedBy }) => endedBy !== 'retracted');
  const endOf = ({ endedAt }) => endedAt ?? Infinity;
  for (const one of problems) {
    assert.ok(one.startedAt <= Math.min(now, endOf(one)), JSON.stringify(one));
    // A date that was withdrawn and given again goes back to its deadline again.
    if (one.type.startsWith('flavor_expir')) continue;
    const overlaps = (other) =>
      other.id > one.id &&
      ['machineId', 'type', 'slot'].every((field) => other[field] === one[field]) &&
      Math.max(one.startedAt, other.startedAt) < Math.min(endOf(one), endOf(other));
    assert.equal(
      problems.find(overlaps),
      undefined,
      JSON.stringify([one, problems.find(overlaps)]),
    );
  }
});
