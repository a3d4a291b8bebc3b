import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { refreshTallies } from '../compliance/refreshTallies.js';
import { cleaning, summariesOf } from './support/figures.js';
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
    action('wait', { steps: fc.constantFrom(1, 2, 30, 100, 200, 1100) }, 3),
    action('beat', { ago, count: fc.integer({ min: 1, max: 200 }) }, 3),
    action('clean', { ago, result: fc.constantFrom('complete', 'complete', 'aborted') }, 5),
    action(
      'stock',
      { ago, slot: fc.integer({ min: 1, max: 2 }), lasts: ago, full: fc.boolean() },
      2,
    ),
    action('restart', { steps: fc.integer({ min: 1, max: 200 }) }),
    action('edit', { timezone: zone, cleaningIntervalHours: interval }),
    action('refresh', {}, 4),
  ),
  { minLength: 10, maxLength: 30, size: 'max' },
);

async function perform(world, step, edits) {
  const at = (steps) => world.at(-steps * STEP);
  const report = (fields) => world.report({ machineId: 'M', ...fields });
  const { kind, ago, steps, count, slot, lasts, full, result, ...details } = step;
  if (kind === 'wait') world.clock.advance(steps * STEP);
  if (kind === 'clean') await report({ cleanings: [cleaning(at(ago), result)] });
  if (kind === 'restart') await world.restart(steps * STEP);
  if (kind === 'refresh') await refreshTallies(world.database);
  if (kind === 'beat') {
    await world.report(
      Array.from({ length: count }, (_, n) => ({ machineId: 'M', at: at(ago + n) })),
    );
  }
  if (kind === 'stock') {
    const stock = { slot, flavorName: 'Mocha', quantityPct: full ? 80 : 0 };
    await report({ at: at(ago), slots: [{ ...stock, expiresAt: at(ago - lasts) }] });
  }
  if (kind === 'edit') {
    const { firstHeartbeat } = (await rowsOf(world, 'machineStates'))[0];
    edits.push({ at: firstHeartbeat === null ? -Infinity : world.clock.now(), ...details });
    await world.addMachines([{ id: 'M', ...details }]);
  }
}

const rowsOf = (world, table) => world.database.db.selectFrom(table).selectAll().execute();

/** Each local date's steps, found by asking Intl about every one. */
function stepsByDate(timeZone, now) {
  const dateOf = new Intl.DateTimeFormat('en-CA', { timeZone }).format;
  const dates = new Map();
  for (let time = now - 16 * DAY; time < now + 2 * DAY; time += STEP) {
    const date = dateOf(time);
    dates.set(date, [...(dates.get(date) ?? []), time]);
  }
  return [...dates].filter(([, times]) => times[0] <= now).slice(1);
}

/** The figures as docs/compliance.md words them, from nothing but the stored events. */
async function recompute(world, edits) {
  const now = world.clock.now();
  const [{ firstHeartbeat }] = await rowsOf(world, 'machineStates');
  const first = firstHeartbeat ?? Infinity;
  const [spells, downtimes] = [await rowsOf(world, 'spells'), await rowsOf(world, 'downtimes')];
  const complete = (await rowsOf(world, 'cleanings')).filter((c) => c.result === 'complete');
  const holds = (time) => (spell) => spell.startedAt <= time && time < (spell.endedAt ?? now + 1);

  return stepsByDate(edits.at(-1).timezone, now).map(([date, times]) => {
    const end = times.at(-1) + STEP;
    const hours = edits.findLast(({ at }) => at < end).cleaningIntervalHours;
    const done = complete.filter(({ at }) => times.includes(at)).length;
    const earlier = complete.map(({ at }) => at).filter((at) => at < times[0]);
    const dueAt = (earlier.length > 0 ? Math.max(...earlier) : first) + hours * HOUR;
    let expected = hours <= 24 ? Math.floor(24 / hours) : Number(done > 0 || dueAt < end);
    if (first >= end || (times.includes(first) && done === 0)) expected = 0;

    const observed = times.filter((t) => t >= first && t < now && !downtimes.some(holds(t)));
    const online = observed.filter((t) => !spells.filter(holds(t)).some(({ slot }) => slot === 0));
    const slots = new Set(times.flatMap((t) => spells.filter(holds(t))).map(({ slot }) => slot));
    slots.delete(0);
    const credited = Math.min(done, expected);
    return [date, done, credited, expected, observed.length, online.length, slots.size];
  });
}

const toRow = (summary) => [
  ...[summary.date, summary.cleaningsDone, summary.cleaningsCredited, summary.cleaningsExpected],
  ...[summary.observedMs / STEP, summary.onlineMs / STEP, summary.expiredSlots],
];

test('the stored figures equal a plain recomputation from the events', async () => {
  const holds = async (start, timezone, cleaningIntervalHours, steps) => {
    const endings = [];
    const details = { timezone, cleaningIntervalHours };
    const options = { start, machines: [{ id: 'M', ...details }] };
    const world = await startWorld({ after: (end) => endings.push(end) }, options);
    try {
      const edits = [{ at: -Infinity, ...details }];
      for (const step of steps) {
        await perform(world, step, edits);
        // A session ends after 30 days without use.
        if (step.kind === 'wait') await world.phone.get('/preferences');
      }
      await world.service.engine.catchUp();
      const wanted = await recompute(world, edits);
      for (const days of [wanted, wanted.slice(-4, -2), wanted.slice(-1)]) {
        const summaries = await summariesOf(world, days[0][0], days.at(-1)[0]);
        assert.deepEqual(summaries.map(toRow), days);
      }
    } finally {
      for (const end of endings) await end();
    }
  };
  const property = fc.asyncProperty(fc.constantFrom(...STARTS), zone, interval, actions, holds);
  await fc.assert(property, { seed: 5, numRuns: RUNS, endOnFailure: true });
});
