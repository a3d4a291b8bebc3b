import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pauseUntil } from '../detection/interventions.js';
import { DAY, HOUR, MINUTE } from '../time/units.js';
import { range, Shift, USER } from './support/shift.js';

const reasonsOf = ({ alerts }) => alerts.map(({ reason }) => reason);

function flap(shift, machineId, count) {
  for (let onset = 0; onset < count; onset++) {
    shift.unplug(machineId);
    shift.pass(12 * MINUTE);
  }
  shift.report(machineId);
}

test('an unsteady machine rings three times in a shift, and a dead one rings at once', () => {
  const shift = new Shift(2);
  flap(shift, 'M1', 20);
  shift.unplug('M2');
  flap(shift, 'M1', 20);
  assert.deepEqual(shift.minutes, [10, 22, 34, 250]);
  assert.deepEqual(shift.titles.slice(1), [
    'Store #1: machine M1 went offline',
    'Store #1: machine M1 keeps going offline',
    'Store #2: machine M2 went offline',
  ]);
  const [, , third, ...repeats] = shift.alerts.filter(({ machineId }) => machineId === 'M1');
  assert.equal(repeats.length, 37);
  for (const { eventId, reason, unsteady } of repeats) {
    assert.deepEqual([eventId, reason, unsteady], [third.eventId, 'unsteady', true]);
  }
});

test('a repeat rings once it has lasted 30 minutes, and two steady hours end the run', () => {
  const shift = new Shift(1);
  flap(shift, 'M1', 3);
  shift.unplug('M1');
  shift.pass(HOUR);
  assert.deepEqual(shift.minutes.slice(3), [76]);
  assert.match(shift.shown[3].body, /It began 30 minutes ago/);

  shift.report('M1');
  shift.pass(109 * MINUTE);
  flap(shift, 'M1', 1);
  assert.equal(shift.shown.length, 4);
  shift.pass(110 * MINUTE);
  flap(shift, 'M1', 1);
  assert.deepEqual(shift.titles.slice(4), ['Store #1: machine M1 went offline']);
});

test('an outage of two hours ends the run as well', () => {
  const shift = new Shift(1);
  flap(shift, 'M1', 3);
  shift.unplug('M1');
  shift.pass(130 * MINUTE);
  flap(shift, 'M1', 1);
  assert.deepEqual(shift.minutes.slice(3), [76, 176]);
});

test('three outages in more than two hours are not unsteady', () => {
  const shift = new Shift(1);
  for (let outage = 0; outage < 5; outage++) {
    flap(shift, 'M1', 1);
    shift.pass(49 * MINUTE);
  }
  assert.deepEqual(new Set(shift.titles), new Set(['Store #1: machine M1 went offline']));
  assert.equal(shift.shown.length, 5);
});

test("a wavering slot is unsteady too, and does not silence the machine's other slots", () => {
  const shift = new Shift(1);
  for (const quantityPct of [0, 90, 0, 90, 0, 90, 0, 90]) {
    shift.setLevel('M1', quantityPct);
    shift.pass(10 * MINUTE);
  }
  shift.setLevel('M1', 0, 2);
  shift.pass(MINUTE);
  assert.deepEqual(shift.titles.slice(2), [
    'Store #1: 1 flavor keeps running out',
    'Store #1: 1 flavor just ran out',
  ]);
});

test('stores that switch their machines off each night ring nothing in a week', () => {
  const shift = new Shift(3, () => ({ openHours: '06:00-23:00' }));
  shift.pass(9 * HOUR);
  for (let night = 0; night < 7; night++) {
    shift.unplug(shift.ids);
    shift.pass(7 * HOUR + 5 * MINUTE);
    shift.report(shift.ids);
    shift.pass(17 * HOUR - 5 * MINUTE);
  }
  assert.deepEqual([shift.shown, shift.alerts], [[], []]);
});

test("a closed store's alerts wait for the opening, but not one from just before closing", () => {
  const shift = new Shift(4, () => ({ openHours: '06:00-15:00' }));
  shift.pass(59.5 * MINUTE);
  shift.setLevel('M1', 0);
  shift.pass(HOUR);
  shift.setLevel(['M2', 'M3'], 0);
  shift.setLevel('M4', 20);
  shift.pass(HOUR);
  assert.deepEqual(reasonsOf(shift), [null, 'store_closed', 'store_closed', 'store_closed']);
  shift.pass(DAY);
  assert.deepEqual(shift.minutes, [60.5, 16 * 60, 16 * 60]);
  assert.equal(shift.titles[1], '2 machines out of a flavor: Store #2 and Store #3');
});

test('quiet hours end in one summary of what is critical', () => {
  const shift = new Shift(7);
  shift.prefer({ quietStart: '14:00', quietEnd: '17:00' });
  shift.setLevel('M6', 20);
  for (const id of range(1, 5)) {
    shift.unplug(id);
    shift.pass(20 * MINUTE);
  }
  assert.deepEqual(new Set(reasonsOf(shift)), new Set(['quiet_hours']));
  shift.pass(3 * HOUR);
  assert.deepEqual(shift.minutes, [180]);
  assert.equal(shift.titles[0], '5 machines offline: Store #1, Store #2 and 3 more stores');
  assert.deepEqual(reasonsOf(shift), ['quiet_hours', null, null, null, null, null]);
});

test("a colleague's claim silences the open problems, but neither new ones nor the user's own claim", () => {
  const shift = new Shift(2);
  const claim = (id, userId) => {
    shift.fleet.machines.get(id).work = { claim: userId && { userId, startedAt: shift.now } };
  };
  shift.setLevel(shift.ids, 0);
  claim('M1', 'colleague');
  claim('M2', USER);
  shift.pass(10 * MINUTE);
  assert.deepEqual(reasonsOf(shift), ['claimed', null]);
  shift.setLevel('M1', 0, 2);
  shift.pass(10 * MINUTE);
  claim('M1', null);
  shift.pass(2 * MINUTE);
  const shown = shift.shown.map(({ conditionKey }) => conditionKey);
  assert.deepEqual(shown, ['M2:flavor_empty:1', 'M1:flavor_empty:2', 'M1:flavor_empty:1']);
});

test('a claim silences nothing after 8 hours', () => {
  const shift = new Shift(1);
  shift.setLevel('M1', 0);
  shift.fleet.machines.get('M1').work = { claim: { userId: 'colleague', startedAt: shift.now } };
  shift.pass(9 * HOUR);
  assert.deepEqual(shift.minutes, [8 * 60]);
});

test('a pause ends a waiting alert, and what is still wrong at its end rings once', () => {
  const shift = new Shift(1);
  shift.setLevel('M1', 0);
  shift.fleet.intervene('M1', pauseUntil(shift.now + HOUR), shift.now);
  shift.pass(3 * HOUR);
  assert.deepEqual([shift.minutes, reasonsOf(shift)], [[61], ['paused', null]]);
});

test('the reason names the setting, and changing the setting replays nothing', () => {
  const shift = new Shift(4);
  Object.assign(shift.accessTo('M1'), { muted: true, mutedUntil: shift.now + HOUR });
  shift.accessTo('M2').watched = false;
  shift.prefer({ typesEnabled: { cleaning_due: false } });
  shift.setLevel(['M1', 'M2'], 0);
  shift.neglect('M3');
  shift.accessTo('M2').watched = true;
  shift.prefer({ typesEnabled: { cleaning_due: true } });
  shift.pass(HOUR);
  shift.setLevel(['M1', 'M2'], 90);
  assert.deepEqual(reasonsOf(shift), ['muted', 'unwatched', 'type_off']);
  assert.ok(shift.alerts.every(({ suppressedReason }) => suppressedReason === 'muted'));

  shift.setLevel('M1', 0, 2);
  shift.pass(MINUTE);
  assert.deepEqual(shift.minutes, [61]);
});

test('the reason is stored when the alert loses its chance, and never changes', () => {
  const shift = new Shift(3);
  shift.devices = [];
  shift.setLevel(shift.ids, 20);
  shift.setLevel('M1', 20, 2);
  shift.pass(HOUR);
  shift.setLevel('M1', 90, 2);
  shift.setLevel('M1', 0);
  shift.setLevel('M2', 90);
  shift.mark([shift.alerts[2].id], { read: true });
  assert.deepEqual(reasonsOf(shift), ['outranked', 'fixed', 'read', null]);

  shift.setLevel(shift.ids, 90);
  shift.mark(
    shift.alerts.map(({ id }) => id),
    { read: true },
  );
  assert.deepEqual(reasonsOf(shift), ['outranked', 'fixed', 'read', 'fixed']);
});

test('a throttled "due" is held back only until its "overdue" is raised', () => {
  const shift = new Shift(6);
  shift.neglect(shift.ids);
  shift.pass(MINUTE);
  assert.deepEqual(shift.alerts.filter(({ heldBack }) => heldBack).length, 1);
  shift.pass(4 * HOUR);
  assert.deepEqual(shift.alerts.filter(({ heldBack }) => heldBack).length, 0);
  assert.equal(shift.alerts[5].reason, 'throttled');
});
