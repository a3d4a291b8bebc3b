import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { asLines, countByMinute, dateAt } from '../../rules/test/support/minuteByMinute.js';
import { DAY, MINUTE } from '../../rules/time/units.js';
import { markStale } from '../detection/staleFigures.js';
import { cleaning, figures, storeFigures } from './support/figures.js';
import { startWorld } from './support/world.js';

// Every time lies on this grid, so the model can look at each step in place of doing arithmetic.
const STEP = 10 * MINUTE;
const RUNS = Number(process.env.VMM_TEST_RUNS ?? 20);

// Within these days the clocks change in each zone but Tokyo, and in Havana at midnight.
const STARTS = ['2026-10-27T00:00:00Z', '2027-03-09T00:00:00Z'];
const ZONES = ['America/Chicago', 'America/Havana', 'America/St_Johns', 'Asia/Tokyo'];

const zone = fc.constantFrom(...ZONES);
const interval = fc.constantFrom(4, 7, 24, 30, 72);
const ago = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 450 }));
const action = (kind, fields, weight = 1) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const actions = fc.array(
  fc.oneof(
    action('wait', { steps: fc.constantFrom(1, 2, 30, 100, 200, 400) }, 3),
    action('beat', { ago, count: fc.integer({ min: 1, max: 200 }) }, 3),
    action('clean', { ago, result: fc.constantFrom('complete', 'complete', 'aborted') }, 5),
    action(
      'stock',
      { ago, slot: fc.integer({ min: 1, max: 2 }), lasts: ago, full: fc.boolean() },
      2,
    ),
    action('restart', { steps: fc.integer({ min: 1, max: 70 }) }),
    action('pause', { steps: fc.integer({ min: 1, max: 300 }) }),
    action('edit', { cleaningIntervalHours: interval }),
    action('edit', { storeNumber: fc.constantFrom('1', '2') }),
    action('refresh', {}, 4),
  ),
  { minLength: 10, maxLength: 30, size: 'max' },
);

async function perform(world, step) {
  const at = (steps) => world.at(-steps * STEP);
  const report = (fields) => world.report({ machineId: 'M', ...fields });
  const { kind, ago, steps, count, slot, lasts, full, result, ...details } = step;
  if (kind === 'wait') world.clock.advance(steps * STEP);
  if (kind === 'clean') await report({ cleanings: [cleaning(at(ago), result)] });
  if (kind === 'restart') await world.restart(steps * STEP);
  if (kind === 'refresh') await storeFigures(world);
  if (kind === 'beat') {
    await world.report(
      Array.from({ length: count }, (_, n) => ({ machineId: 'M', at: at(ago + n) })),
    );
  }
  if (kind === 'stock') {
    const stock = { slot, flavorName: 'Mocha', quantityPct: full ? 80 : 0 };
    await report({ at: at(ago), slots: [{ ...stock, expiresAt: at(ago - lasts) }] });
  }
  if (kind === 'pause') {
    await world.phone.call('PUT', '/machines/M/pause', { until: at(-steps), reason: 'Repair' });
  }
  if (kind === 'edit') {
    world.clock.advance(STEP);
    await world.changeMachine('M', details);
  }
}

/** The machine's past as it is stored. */
async function readPast({ database: { db } }) {
  const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
  const past = { firstHeartbeat: (await rowsOf('machineStates'))[0].firstHeartbeat };
  for (const table of ['placements', 'pauses', 'cleanings', 'problems', 'downtimes']) {
    past[table] = await rowsOf(table);
  }
  return past;
}

/** The user sees both stores, so the summaries are of the two together. */
function addStores(days) {
  const byDate = new Map();
  for (const { storeId, date, ...counts } of days) {
    if (!byDate.has(date)) byDate.set(date, { date });
    const total = byDate.get(date);
    for (const [name, count] of Object.entries(counts)) total[name] = (total[name] ?? 0) + count;
  }
  return [...byDate.values()];
}

const toDay = ({ cleaningsDone, cleaningsExpected, cleaningsCredited, ...summary }) => ({
  ...{ done: cleaningsDone, expected: cleaningsExpected, credited: cleaningsCredited },
  ...{ offlineMs: summary.observedMs - summary.onlineMs, ...summary },
});

test('stored figures equal those from the events, and a count of every step', async () => {
  const holds = async (start, timezone, cleaningIntervalHours, openHours, steps) => {
    const endings = [];
    const details = { storeNumber: '1', timezone, cleaningIntervalHours, openHours };
    const options = { start, machines: [{ id: 'M', ...details }] };
    const world = await startWorld({ after: (end) => endings.push(end) }, options);
    try {
      for (const step of steps) {
        await perform(world, step);
        // A session ends after 30 days without use.
        if (step.kind === 'wait') await world.phone.get('/preferences');
      }
      // After a downtime, machines have 10 minutes to say what they did.
      world.clock.advance(STEP);
      const now = world.clock.now();
      const [from, today] = [now - 25 * DAY, now].map((time) => dateAt(time, timezone));
      const paths = [`/daily-summaries?from=${from}&to=${today}`, '/compliance/offenders?days=30'];
      const read = () => Promise.all(paths.map((path) => figures(world, path)));
      const stored = await read();
      await world.database.write((tx) => markStale(tx, [{ machineId: 'M', at: 0 }]));
      assert.deepEqual(await read(), stored);

      const times = { from: Date.parse(start) - 6 * DAY, now, step: STEP };
      const counted = countByMinute(await readPast(world), times).days;
      const days = stored[0].summaries.filter(({ date }) => date < today).map(toDay);
      assert.deepEqual(
        asLines(days),
        asLines(addStores(counted.filter(({ date }) => date >= from))),
      );
    } finally {
      for (const end of endings) await end();
    }
  };
  const [start, hours] = [fc.constantFrom(...STARTS), fc.constantFrom(null, '06:00-23:00')];
  const property = fc.asyncProperty(start, zone, interval, hours, actions, holds);
  await fc.assert(property, { seed: 5, numRuns: RUNS, endOnFailure: true });
});
