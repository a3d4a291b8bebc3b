import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toEntry } from '../delivery/notification.js';
import { planDeliveries } from '../delivery/plan.js';
import { DAY, HOUR, MINUTE } from '../time/units.js';
import { range, Shift, USER } from './support/shift.js';

const PHONE = { deviceId: 'phone', permission: 'granted' };
const wordsOf = ({ shown }) => shown.map(({ severity, message }) => `${severity}: ${message}`);

function outageOf(count, fieldsOf) {
  const shift = new Shift(count, fieldsOf);
  shift.unplug(shift.ids);
  shift.pass(11 * MINUTE);
  return shift.shown[0];
}

function deepFreeze(value) {
  if (value && typeof value === 'object') Object.values(Object.freeze(value)).forEach(deepFreeze);
  return value;
}

test('a summary says when its machines share a store or a territory', () => {
  const inOneStore = outageOf(3, () => ({ storeNumber: '12', siteName: '12 Main St' }));
  assert.equal(inOneStore.message, '3 machines offline: all at Store #12');
  assert.equal(inOneStore.body, 'Corner Mart · 12 Main St · M1, M2 and M3');

  const inTheNorth = outageOf(4, (index) => ({ territory: 'North', storeNumber: '1233'[index] }));
  assert.equal(
    inTheNorth.message,
    '4 machines offline: Store #3, Store #1 and 1 more store in North',
  );
});

test('a summary names as many stores as fit, and tells two chains apart', () => {
  const { message, body, alertIds } = outageOf(40, (index) => ({
    storeNumber: String(index >> 1),
    accountId: index % 2,
    accountName: index % 2 ? 'Quick Stop' : 'Corner Mart',
  }));
  assert.match(message, /and 38 more stores$/);
  assert.match(body, /^Corner Mart #0, Quick Stop #0, .* and \d+ more stores$/);
  assert.ok(body.length > 180 && body.length <= 200);
  assert.equal(alertIds.length, 40);
});

test('a silent relay is named, and planning changes nothing that it is given', () => {
  const shift = new Shift(3);
  shift.devices = [];
  shift.unplug(shift.ids);
  shift.pass(11 * MINUTE);
  const { alerts, preferences } = shift.fleet.users.get(USER);
  const entryWith = (...relays) => {
    const pending = [...alerts.values()].slice(0, relays.length).map((alert, index) => {
      const { machine } = shift.fleet.machines.get(alert.machineId);
      const silentRelay = relays[index];
      return { alert, situation: { machine, access: { watched: true }, score: 0, silentRelay } };
    });
    const request = { offers: [], device: PHONE, preferences, now: shift.now };
    const [notification] = planDeliveries(deepFreeze(pending), deepFreeze(request)).notifications;
    return toEntry(notification, shift.now);
  };
  assert.match(entryWith('hub', 'hub').message, /^2 machines offline: .* \(relay hub is silent\)$/);
  assert.match(
    entryWith('hub', null, 'hub').body,
    /^2 of them report through one relay\. Relay hub/,
  );
  assert.match(entryWith('hub').body, /^Relay hub is silent/);
});

test('a slot that is refilled before the alert rings sets neither its words nor its tone', () => {
  const shift = new Shift(1);
  shift.setLevel('M1', 0, 1);
  shift.setLevel('M1', 20, 2);
  shift.pass(MINUTE / 2);
  shift.setLevel('M1', 90, 1);
  shift.pass(MINUTE);
  assert.deepEqual(wordsOf(shift), ['warning: Store #1: 1 flavor is running low']);
  assert.match(shift.shown[0].body, /^Mango\n/);
  const states = shift.alerts[0].conditions.map(({ slot, open }) => [slot, open]);
  assert.deepEqual(states, [
    [1, false],
    [2, true],
  ]);
});

test('nor does a type that is switched off', () => {
  const shift = new Shift(1);
  shift.prefer({ typesEnabled: { flavor_low: false, flavor_empty: false } });
  shift.setLevel('M1', 0, 1);
  shift.report('M1', { slots: [{ slot: 2, expiresAt: shift.at(DAY) }] });
  shift.pass(MINUTE);
  assert.deepEqual(wordsOf(shift), ['warning: Store #1: 1 flavor expires within 48 hours']);
});

test('an old problem is told with its true age', () => {
  const shift = new Shift(1);
  shift.report('M1', { slots: [{ slot: 4, flavorName: 'Mint', expiresAt: shift.at(-5 * DAY) }] });
  const since = shift.at(-5 * DAY);
  shift.pass(MINUTE);
  for (const { message, since: stated } of [shift.alerts[0], shift.shown[0]]) {
    assert.deepEqual([message, stated], ['Store #1: 1 flavor expired 5 days ago', since]);
  }
});

test('what quiet hours held does not say "just"', () => {
  const shift = new Shift(1);
  shift.prefer({ quietStart: '14:00', quietEnd: '14:10' });
  shift.setLevel('M1', 0);
  shift.pass(HOUR);
  assert.deepEqual(shift.titles, ['Store #1: 1 flavor ran out 10 minutes ago']);
});

test('a new grant is one notification, with the age of its oldest problem', () => {
  const shift = new Shift(400);
  for (const id of shift.ids) shift.fleet.revoke(USER, id);
  shift.neglect(range(1, 290), 11 * DAY + 4 * HOUR);
  shift.setLevel('M400', 0);
  for (const id of shift.ids) shift.fleet.grant(USER, id, shift.now);
  shift.pass(HOUR);
  assert.deepEqual(shift.titles, [
    '290 machines overdue for cleaning, 1 out of a flavor: Store #1, Store #2 and 289 more stores',
  ]);
  assert.match(shift.shown[0].body, /\nThe oldest began 11 days ago\.$/);
});

test('a device that joins later gets all that is critical as one, and no old warning', () => {
  const shift = new Shift(5);
  shift.setLevel('M5', 20);
  for (const id of range(1, 4)) {
    shift.unplug(id);
    shift.pass(30 * MINUTE);
  }
  shift.shown = [];
  shift.devices.push({ ...PHONE, deviceId: 'tablet' });
  shift.pass(HOUR);
  assert.deepEqual(shift.titles, ['4 machines offline: Store #1, Store #2 and 2 more stores']);
  assert.ok(shift.alerts.every(({ delivery }) => delivery === 'delivered'));
  const { summaryId, alertIds } = shift.shown[0];
  assert.deepEqual(shift.fleet.inboxes.summaryAlertIds(USER, summaryId).map(String), alertIds);
});

test('an unanswered summary is offered again as it was, to any device', () => {
  const shift = new Shift(3);
  shift.devices = [];
  shift.setLevel(['M1', 'M2'], 0);
  shift.pass(MINUTE / 2);
  shift.setLevel('M3', 0);
  shift.pass(MINUTE / 2);
  const offered = (device) => shift.ask(device).alerts.map(({ alertIds }) => alertIds);
  const first = offered(PHONE);
  shift.pass(MINUTE);
  assert.deepEqual([offered(PHONE), offered({ ...PHONE, deviceId: 'tablet' })], [first, first]);

  shift.mark(first[0], { delivered: true });
  const tags = shift.alerts.map(({ delivery }) => delivery);
  assert.deepEqual(tags, ['delivered', 'in_summary', 'waiting']);
});
