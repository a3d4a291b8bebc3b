import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { paceCritical, paceWarning } from '../delivery/pacing.js';
import { HOUR, MINUTE, SECOND } from '../time/units.js';
import { holds } from './support/seeded.js';
import { range, Shift } from './support/shift.js';

const tagsOf = ({ alerts }) => alerts.map(({ delivery }) => delivery);
const times = (count, value) => new Array(count).fill(value);
const waitOf = ({ createdAt, toldAt }) => Date.parse(toldAt) - Date.parse(createdAt);
const longestWait = (alerts) => Math.max(...alerts.map(waitOf));
const isCritical = ({ severity }) => severity === 'critical';
const mostInAnHour = (shown) =>
  Math.max(0, ...shown.map((a) => shown.filter(({ at }) => at >= a.at && at < a.at + HOUR).length));

test('60 machines that lose power together are told in two notifications', () => {
  const shift = new Shift(60);
  for (const id of shift.ids) {
    shift.unplug(id);
    shift.pass(SECOND);
  }
  shift.pass(3.5 * HOUR);
  assert.deepEqual(shift.minutes, [10, 12]);
  assert.deepEqual(shift.titles, [
    'Store #1: machine M1 went offline',
    '59 machines offline: Store #2, Store #3 and 57 more stores',
  ]);
  assert.deepEqual(tagsOf(shift), ['delivered', 'delivered', ...times(58, 'in_summary')]);
  assert.ok(longestWait(shift.alerts) <= 2 * MINUTE);
});

test('as a long power cut makes their cleanings overdue, no hour has more than 12', () => {
  const shift = new Shift(60, () => ({ cleaningIntervalHours: 24 }));
  shift.ids.forEach((id, index) => {
    const at = shift.at(index * MINUTE - 21 * HOUR);
    shift.report(id, { cleanings: [{ at, result: 'complete' }] });
  });
  shift.unplug(shift.ids);
  shift.pass(9 * HOUR);
  const overdue = shift.alerts.filter(({ type }) => type === 'cleaning_overdue');
  assert.equal(overdue.length, 60);
  assert.equal(waitOf(overdue[0]), 0);
  assert.ok(longestWait(overdue) <= 10 * MINUTE);
  assert.ok(mostInAnHour(shift.shown) <= 7);
});

test('under a steady stream, three places go at once and the last two are spaced', () => {
  const shift = new Shift(70);
  for (const id of shift.ids) {
    shift.unplug(id);
    shift.pass(MINUTE);
  }
  assert.deepEqual(shift.minutes, [10, 12, 14, 32.7, 51.3]);
  assert.equal(shift.alerts.at(-1).delivery, 'throttled');
  shift.pass(SECOND);
  assert.ok(
    shift.alerts.every(({ toldAt, suppressedReason }) => toldAt && suppressedReason === 'none'),
  );
});

test('of seven warnings five ring, and an overdue cleaning still does', () => {
  const shift = new Shift(8);
  for (const id of range(1, 7)) {
    shift.neglect(id);
    shift.pass(4 * MINUTE);
  }
  shift.neglect('M8', 4 * HOUR);
  shift.pass(2 * HOUR);
  assert.deepEqual(tagsOf(shift), [
    ...times(5, 'delivered'),
    ...times(2, 'throttled'),
    'delivered',
  ]);
  assert.equal(shift.minutes.at(-1), 28);
});

test('an overdue cleaning carries the critical alerts that the limit holds back', () => {
  const shift = new Shift(7);
  shift.neglect(range(1, 5));
  shift.unplug('M6');
  shift.pass(15 * MINUTE);
  assert.equal(shift.alerts[5].heldBack, true);
  shift.neglect('M7', 4 * HOUR);
  shift.pass(0);
  const { type, message } = shift.shown.at(-1);
  assert.equal(type, 'cleaning_overdue');
  assert.equal(message, '1 machine offline, 1 overdue for cleaning: Store #7 and Store #6');
});

test('after an hour that warnings took, they leave room for as long as they outrun the limit', () => {
  const shift = new Shift(200);
  for (let step = 0; step < 100; step++) {
    shift.neglect(`M${step + 1}`);
    if (step >= 31 && step % 3 === 0) shift.unplug(`M${step + 101}`);
    shift.pass(2 * MINUTE);
  }
  shift.pass(2 * HOUR);
  assert.deepEqual(shift.minutes.slice(0, 5), [0, 2, 4, 8, 8]);
  assert.ok(longestWait(shift.alerts.filter(isCritical)) <= 20 * MINUTE);

  shift.shown = [];
  shift.setLevel(range(1, 5), 20);
  shift.pass(MINUTE);
  assert.equal(shift.shown.length, 5);
});

test('warnings that come in a burst each hour take only the first hour', () => {
  const shift = new Shift(21);
  for (const first of [1, 8, 15]) {
    shift.setLevel(range(first, first + 6), 20);
    shift.pass(HOUR);
  }
  assert.deepEqual(shift.minutes, [...times(5, 1), ...times(3, 61), ...times(3, 121)]);
});

test('a fourth warning waits for its turn, or for a fifth', () => {
  const [alone, joined] = [new Shift(4), new Shift(5)];
  for (const shift of [alone, joined]) {
    shift.neglect(range(1, 4));
    shift.pass(10 * MINUTE);
    assert.deepEqual(tagsOf(shift), [...times(3, 'delivered'), 'waiting']);
  }
  joined.neglect('M5');
  for (const shift of [alone, joined]) shift.pass(HOUR);
  assert.deepEqual(alone.minutes, [0, 0, 0, 22.7]);
  assert.deepEqual(joined.minutes, [0, 0, 0, 10, 10]);
});

test('four warnings make no critical alert wait over 20 minutes', () => {
  const shift = new Shift(7);
  shift.neglect(range(1, 4));
  for (const id of range(5, 7)) {
    shift.unplug(id);
    shift.pass(21 * MINUTE);
  }
  shift.pass(HOUR);
  assert.deepEqual(shift.minutes, [0, 0, 0, 22.7, 41.3, 60]);
});

test('however seven warnings fall in 30 minutes, five have rung as soon as the fifth arises', () => {
  const check = (pauses) => {
    const shift = new Shift(7);
    pauses.forEach((pause, index) => {
      shift.neglect(shift.ids[index]);
      shift.pass(pause);
      if (index >= 4) assert.equal(shift.shown.length, 5);
    });
    shift.pass(2 * HOUR);
    assert.deepEqual(tagsOf(shift), [...times(5, 'delivered'), ...times(2, 'throttled')]);
  };
  const moments = fc.array(fc.nat(30 * MINUTE), { minLength: 8, maxLength: 8 });
  const pausesOf = (some) =>
    some.sort((a, b) => a - b).flatMap((at, index) => (index > 0 ? at - some[index - 1] : []));
  holds(fc.property(moments.map(pausesOf), check), 100);
});

test('a warning waits behind a burst that is being gathered', () => {
  const shift = new Shift(3);
  shift.unplug('M1');
  shift.pass(MINUTE);
  shift.unplug('M2');
  shift.pass(10.5 * MINUTE);
  shift.neglect('M3');
  shift.pass(HOUR);
  const shown = shift.shown.map(({ machineId, minute }) => `${machineId} ${minute}`);
  assert.deepEqual(shown, ['M1 10', 'M2 12', 'M3 12']);
});

test('the limit is an argument', () => {
  const rings = [10, 5].map((minute) => ({ kind: 'warning', at: minute * MINUTE }));
  const at = (limit) => ({ limit, now: 30 * MINUTE });
  const full = { reason: 'throttled', until: 65 * MINUTE };
  assert.deepEqual(paceWarning(rings, at(2), { count: 1 }), full);
  assert.deepEqual(paceCritical(rings, at(2), 30 * MINUTE), full);
  assert.equal(paceWarning(rings, at(3), { count: 1 }), undefined);
});

const gaps = fc.oneof(
  fc.integer({ min: 0, max: 3 * MINUTE }),
  fc.integer({ min: 0, max: 25 * MINUTE }),
  fc.constantFrom(0, 1, MINUTE, 2 * MINUTE, 2 * MINUTE + 1, 18 * MINUTE + 40 * SECOND),
);
const TROUBLE = {
  offline: (shift, id) => shift.unplug(id),
  empty: (shift, id) => shift.setLevel(id, 0),
  overdue: (shift, id) => shift.neglect(id, 4 * HOUR),
  low: (shift, id) => shift.setLevel(id, 20),
};
const streamOf = (...kinds) =>
  fc.array(fc.tuple(fc.constantFrom(...kinds), gaps), { minLength: 20, maxLength: 30 });

function play(stream, device = {}) {
  const shift = new Shift(stream.length);
  Object.assign(shift.devices[0], device);
  stream.forEach(([kind, gap], index) => {
    TROUBLE[kind](shift, shift.ids[index]);
    shift.pass(gap);
  });
  shift.pass(90 * MINUTE);
  const counted = shift.shown.filter(({ type }) => type !== 'cleaning_overdue');
  assert.ok(mostInAnHour(counted) <= 5);
  return { counted, critical: shift.alerts.filter(isCritical) };
}

for (const [name, device] of Object.entries({
  'a phone': {},
  'a mailbox': { delay: 2 * MINUTE, onlyCritical: true, onlyUntold: true, oneAtATime: true },
})) {
  test(`at any rate, ${name} is told every critical alert within 20 minutes`, () => {
    const stream = streamOf('offline', 'offline', 'empty', 'empty', 'empty', 'overdue');
    const isInTime = (each) => longestWait(play(each, device).critical) <= 20 * MINUTE;
    holds(fc.property(stream, isInTime), 60);
  });
}

test('a critical alert waits longer only behind an hour whose five were warnings', () => {
  const isExcused = (counted) => (alert) => {
    const warnings = counted.filter((each) => !isCritical(each));
    const hourUpTo = (end) => warnings.filter(({ at }) => at <= end && at > end - HOUR);
    return hourUpTo(Date.parse(alert.createdAt)).some(({ at }) => hourUpTo(at).length === 5);
  };
  const check = (stream) => {
    const { counted, critical } = play(stream);
    // Three places spent in one instant leave nothing over for a flavor alert's minute of grouping.
    const longest = ({ type }) => (type === 'offline' ? 20 : 21) * MINUTE + 1;
    const late = critical.filter((alert) => !(waitOf(alert) <= longest(alert)));
    return late.every(isExcused(counted));
  };
  holds(fc.property(streamOf('offline', 'empty', 'low', 'low'), check), 60);
});
