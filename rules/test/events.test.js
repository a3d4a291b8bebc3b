import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinEvents } from '../alerts/events.js';
import { MINUTE } from '../time/units.js';

/** Raises an alert for each `[minute, fields]` in turn, with IDs from 1, and gives their events. */
function eventsOf(...onsets) {
  const latest = new Map();
  return onsets.map(([minute, fields], index) => {
    const id = index + 1;
    const alert = { id, userId: 'u', type: 'offline', machineId: `M${id}`, ...fields };
    joinEvents([Object.assign(alert, { createdAt: minute * MINUTE })], latest);
    return alert.eventId;
  });
}

test('alerts that follow within 3 minutes are one event', () => {
  assert.deepEqual(eventsOf([0], [3], [5], [8.5], [9]), [1, 1, 1, 4, 4]);
});

test('a steady trickle starts a new event every 15 minutes', () => {
  const trickle = [0, 3, 6, 9, 12, 15, 18].map((minute) => [minute]);
  assert.deepEqual(eventsOf(...trickle), [1, 1, 1, 1, 1, 1, 7]);
});

test('each user and type has events of its own', () => {
  const [due, other] = [{ type: 'cleaning_due' }, { userId: 'other' }];
  assert.deepEqual(eventsOf([0], [0, due], [0, other], [1], [1, due]), [1, 2, 3, 1, 2]);
});

test("one machine's alerts are no event, unless they were raised as its repeats", () => {
  const same = { machineId: 'M', type: 'flavor_low' };
  assert.deepEqual(eventsOf([0, same], [2, same]), [1, 2]);
  assert.deepEqual(eventsOf([0], [1, { eventId: 99 }], [2]), [1, 99, 1]);
});
