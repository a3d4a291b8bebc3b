import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinEvents, repeatsIdOf } from '../alerts/events.js';
import { MINUTE } from '../time/units.js';

/** Raises an alert for each `[minute, fields]` in turn, with IDs from 1, and gives their events. */
function eventsOf(...onsets) {
  const latest = new Map();
  return onsets.map(([minute, fields], index) => {
    const id = index + 1;
    const alert = { id, userId: 'u', type: 'offline', ...fields };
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

test("an unsteady machine's repeats stay out of a burst", () => {
  assert.deepEqual(eventsOf([0, { repeatsId: -1 }], [1], [2, { repeatsId: -1 }]), [-1, 1, -1]);
});

test('repeats that are raised in one go share their event', () => {
  const third = { id: 3, eventId: null, repeatsId: repeatsIdOf({ id: 3 }) };
  assert.equal(repeatsIdOf({ id: 4 }, third), -3);
});

test('machines that repeat together, as behind an unsteady relay, are one burst', () => {
  const alerts = Array.from({ length: 10 }, (_, index) => {
    const id = index + 1;
    return { id, userId: 'u', type: 'offline', createdAt: 0, repeatsId: repeatsIdOf({ id }) };
  });
  joinEvents(alerts, new Map());

  assert.deepEqual([...new Set(alerts.map(({ eventId }) => eventId))], [1]);
  assert.equal(repeatsIdOf({ id: 11 }, alerts[0]), -11);
});
