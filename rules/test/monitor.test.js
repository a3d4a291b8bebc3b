import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessMachine } from '../machines/assessment.js';
import { isQuiet, nextQuietCheck } from '../alerts/preferences.js';
import { toMachineRecord } from '../machines/machineRecords.js';
import { SLOT_PROBLEMS } from '../machines/slots.js';
import { HOUR, MINUTE, toIso } from '../time/units.js';
import { holds } from './support/seeded.js';
import { MACHINE, START, Timeline } from './support/timeline.js';

const slotReading = fc.record(
  {
    slot: fc.integer({ min: 1, max: 3 }),
    flavorName: fc.constantFrom('Mocha', 'Mocha', 'Mocha', 'Chai', null),
    quantityPct: fc.constantFrom(0, 2, 5, 20, 30, 32, 35, 100, null),
    expiresAt: fc.integer({ min: -5, max: 90 }).map((hours) => toIso(START + hours * HOUR)),
  },
  { requiredKeys: ['slot'] },
);

const step = fc.record({
  gap: fc.constantFrom(
    1,
    30_000,
    MINUTE,
    10 * MINUTE,
    11 * MINUTE,
    15 * MINUTE,
    5 * HOUR,
    26 * HOUR,
  ),
  slots: fc.uniqueArray(slotReading, { selector: ({ slot }) => slot }),
  cleans: fc.constantFrom(false, false, false, true),
});
const history = fc.array(step, { minLength: 1, maxLength: 30, size: 'max' });

function play(steps, { checksBetween = 0, afterEach = () => {} } = {}) {
  const timeline = new Timeline();
  for (const { gap, slots, cleans } of steps) {
    const end = timeline.now + gap;
    for (let check = 0; check < checksBetween; check++) {
      timeline.wait(Math.floor((gap - 1) / checksBetween));
      afterEach(timeline);
    }
    timeline.now = end;
    timeline.report({
      slots,
      cleanings: cleans ? [{ at: timeline.at(), result: 'complete' }] : [],
    });
    afterEach(timeline);
  }
  return timeline;
}

test('the alerts do not depend on how often deadlines are checked', () => {
  const alertsOf = (timeline) =>
    timeline.alertsOf('user').map((a) => [a.message, a.createdAt, a.resolvedAt, a.since]);
  holds(
    fc.property(history, fc.integer({ min: 1, max: 7 }), (steps, checksBetween) => {
      assert.deepEqual(alertsOf(play(steps, { checksBetween })), alertsOf(play(steps)));
    }),
  );
});

test('no condition is raised again before it has cleared, and each raise is in one alert', () => {
  holds(
    fc.property(history, (steps) => {
      const timeline = play(steps);
      const open = new Set();
      for (const { raised, type, slot } of timeline.changes) {
        if (raised) assert.ok(!open.has(`${type} ${slot}`));
        open[raised ? 'add' : 'delete'](`${type} ${slot}`);
      }
      const inAlerts = timeline
        .alertsOf('user')
        .flatMap(({ conditions }) => conditions.filter((condition) => condition.open))
        .map(({ type, slot }) => `${type} ${slot}`);
      assert.deepEqual(inAlerts.sort(), [...open].sort());
    }),
  );
});

test('whatever the screen shows as wrong is an open condition, and the scores agree', () => {
  const afterEach = ({ state, now }) => {
    const shown = assessMachine(toMachineRecord(MACHINE, {}, state, state), now);
    const isOpen = (type, slot = null) =>
      state.problems.some((c) => c.type === type && c.slot === slot);
    assert.equal(state.score, shown.score);
    assert.equal(isOpen('offline'), shown.offline);
    assert.equal(isOpen('cleaning_overdue'), shown.cleaning === 'overdue');
    shown.slotSeverities.forEach((severity, index) => {
      if (!SLOT_PROBLEMS.includes(severity)) return;
      assert.ok(isOpen(`flavor_${severity}`, index + 1) || isOpen('flavor_empty', index + 1));
    });
  };
  holds(fc.property(history, (steps) => void play(steps, { checksBetween: 2, afterEach })));
});

test("one flavor's readings give the same slot in whatever order they arrive", () => {
  const dated = fc.array(slotReading, { minLength: 2, maxLength: 8 }).map((readings) =>
    readings.map((reading, index) => ({
      at: toIso(START - index * MINUTE),
      slots: [{ ...reading, slot: 1, flavorName: 'Mocha' }],
    })),
  );
  const withShuffle = dated.chain((reports) =>
    fc.tuple(fc.constant(reports), fc.shuffledSubarray(reports, { minLength: reports.length })),
  );
  const slotsAfter = (reports) => {
    const timeline = new Timeline();
    for (const report of reports) timeline.report(report);
    return timeline.state.slots;
  };
  holds(
    fc.property(withShuffle, ([reports, shuffled]) => {
      assert.deepEqual(slotsAfter(shuffled), slotsAfter([...reports].reverse()));
    }),
  );
});

test('quiet hours match the wall clock, and no check is planned past their end', () => {
  const time = fc.tuple(fc.nat(23), fc.constantFrom('00', '30', '59'));
  const clockTime = time.map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
  const preferences = fc.record({
    quietStart: clockTime,
    quietEnd: clockTime,
    timezone: fc.constantFrom('America/Chicago', 'Asia/Kolkata', 'Australia/Lord_Howe'),
  });
  // Around Chicago's change to summer time.
  const instant = fc
    .nat(48 * 60)
    .map((minutes) => Date.parse('2027-03-13T08:00:10Z') + minutes * MINUTE);
  holds(
    fc.property(preferences, instant, (chosen, now) => {
      const { quietStart: start, quietEnd: end, timezone: timeZone } = chosen;
      const wall = new Date(now).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
      const inside = start <= end ? wall >= start && wall < end : wall >= start || wall < end;
      assert.equal(isQuiet(chosen, now), inside);
      if (!inside) return;
      assert.ok(nextQuietCheck(chosen, now) > now);
      assert.ok(isQuiet(chosen, nextQuietCheck(chosen, now) - 1));
    }),
  );
});
