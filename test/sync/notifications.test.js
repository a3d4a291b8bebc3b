import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quantityReport } from '../../app/standIn/fixtures.js';
import syncInBackground from '../../app/sync/syncInBackground.js';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { rungIds } from '../support/phone.js';
import { dieIn, phoneWith } from './support.js';

/** Warnings, since each of those takes a place of its own. */
function runLow(standIn, ...numbers) {
  for (const number of numbers) standIn.report(quantityReport(`M-${number}`, 20));
  standIn.advance(MINUTE);
}

for (const [when, afterItWorked] of [
  ['between fetching an alert and showing it', false],
  ['just after showing an alert', true],
]) {
  test(`field fault: the app dies ${when}, and it is shown once`, async () => {
    const { app, device, gateway, start, goOffline, serverAlerts } = await phoneWith(1);
    goOffline('M-1');
    const death = dieIn(gateway, 'deliver', { afterItWorked });
    app.sync();
    await death;
    assert.equal(serverAlerts()[0].toldAt, null);

    const again = await start();
    await again.sync();
    await again.sync();

    assert.equal(rungIds(device).length, 1);
    assert.equal(again.state().alerts[0].delivery, 'delivered');
  });
}

test('a summary that was shown just before a crash is confirmed for all its alerts', async () => {
  const { app, device, gateway, start, goOffline } = await phoneWith(3);
  goOffline('M-1', 'M-2', 'M-3');
  const death = dieIn(gateway, 'deliver', { afterItWorked: true });
  app.sync();
  await death;

  const again = await start();
  await again.sync();

  assert.equal(rungIds(device).length, 1);
  const tags = again.state().alerts.map(({ delivery }) => delivery);
  assert.deepEqual(tags.sort(), ['delivered', 'in_summary', 'in_summary']);
});

test('a lost confirmation is sent again, even after the user dismissed the alert', async () => {
  const { app, standIn, device, gateway, start, goOffline } = await phoneWith(1);
  goOffline('M-1');
  const endFault = standIn.simulate('timeout', 'PATCH /alerts');
  await app.sync();
  await gateway.dismissAll();
  endFault();
  standIn.advance(3 * HOUR);

  const again = await start();
  await again.sync();

  assert.equal(rungIds(device).length, 1);
  assert.equal(again.state().alerts[0].delivered, true);
});

test('field fault: when deliver throws, the alert is not delivered and uses none of the 5', async (t) => {
  const { app, standIn, device, gateway, goOffline } = await phoneWith(6);
  const refusing = t.mock.method(gateway, 'deliver', () => Promise.reject(new Error('Refused')));
  goOffline('M-1');
  await app.sync();
  refusing.mock.restore();

  runLow(standIn, 2, 3, 4, 5, 6);
  await app.sync();

  assert.equal(rungIds(device).length, 5);
  const refused = app.state().alerts.find(({ machineId }) => machineId === 'M-1');
  assert.deepEqual([refused.delivered, refused.delivery], [false, 'in_app_only']);
});

test('field fault: the background task and the open app sync together with 4 of 5 used', async () => {
  const { app, standIn, device } = await phoneWith(6);
  runLow(standIn, 1, 2, 3, 4);
  await app.sync();
  standIn.advance(25 * MINUTE);
  await app.sync();
  assert.equal(rungIds(device).length, 4);
  runLow(standIn, 5, 6);

  await Promise.all([app.sync(), syncInBackground(app.client), app.sync()]);

  assert.equal(rungIds(device).length, 5);
  assert.equal(new Set(rungIds(device)).size, 5);
});

test('two tabs of one browser show an alert once', async () => {
  let lock = Promise.resolve();
  const exclusive = (task) => (lock = lock.then(task));
  const { app, device, start, goOffline } = await phoneWith(1, { exclusive });
  const otherTab = await start();
  goOffline('M-1');

  await Promise.all([app.sync(), otherTab.sync()]);

  assert.equal(rungIds(device).length, 1);
});

test('field fault: an open alert and a full throttle outlive a restart of the app', async () => {
  const { app, standIn, device, start, goOffline } = await phoneWith(6);
  runLow(standIn, 1, 2, 3, 4, 5);
  await app.sync();

  const again = await start();
  goOffline('M-6');
  await again.sync();

  assert.equal(rungIds(device).length, 5);
  assert.deepEqual([again.state().alerts.length, again.state().heldBack], [6, 1]);
});

test('field fault: muting and unmuting after a delivery rings nothing again', async () => {
  const { app, device, goOffline } = await phoneWith(1);
  goOffline('M-1');
  await app.sync();

  await app.state().session.edit('mute', { machineId: 'M-1', muted: true });
  await app.state().session.edit('mute', { machineId: 'M-1', muted: false });

  assert.equal(rungIds(device).length, 1);
  assert.equal(app.state().alerts.length, 1);
});

test('field fault: with two issues fixed one by one, the badge is set to 1, 1, 0', async () => {
  const { app, standIn, gateway } = await phoneWith(1);
  gateway.badges.length = 0;
  standIn.report(quantityReport('M-1', 0, 1));
  for (const report of [
    quantityReport('M-1', 20, 2),
    quantityReport('M-1', 90, 1),
    quantityReport('M-1', 90, 2),
  ]) {
    standIn.report(report);
    await app.sync();
  }
  assert.deepEqual(gateway.badges, [1, 1, 0]);
});

test('the badge is set before anything rings, since 0 clears the notifications on Android', async (t) => {
  const { app, gateway, goOffline } = await phoneWith(1);
  const calls = [];
  for (const name of ['setBadge', 'deliver']) t.mock.method(gateway, name, () => calls.push(name));
  goOffline('M-1');
  await app.sync();
  assert.deepEqual(calls, ['setBadge', 'deliver']);
});

test('an offer that reaches a phone which slept for two minutes is asked for again', async () => {
  const { app, standIn, device, goOffline } = await phoneWith(1);
  goOffline('M-1');
  const asleep = { then: (wake) => wake(standIn.advance(2 * MINUTE)) };
  const endFault = standIn.simulate(asleep, 'POST /deliveries');
  await app.sync();
  assert.deepEqual([rungIds(device), app.state().nextCheck], [[], { inMs: 0 }]);

  endFault();
  await app.sync();
  assert.equal(rungIds(device).length, 1);
});

test('a phone that is suspended while it writes its ledger shows nothing late', async (t) => {
  const { app, standIn, device } = await phoneWith(6);
  runLow(standIn, 1);
  const { multiSet } = device.storage;
  const suspending = t.mock.method(device.storage, 'multiSet', (pairs) => {
    if (pairs.some(([key]) => key.endsWith('ledger'))) {
      suspending.mock.restore();
      standIn.advance(20 * MINUTE);
    }
    return multiSet(pairs);
  });
  await app.sync();
  assert.deepEqual([rungIds(device), app.state().nextCheck], [[], { inMs: 0 }]);

  // It holds its place from when it really rings.
  await app.sync();
  standIn.advance(50 * MINUTE);
  runLow(standIn, 2, 3, 4, 5, 6);
  await app.sync();
  assert.equal(rungIds(device).length, 5);
  assert.equal(app.state().heldBack, 1);
});

test("a phone's wrong clock changes neither the fleet nor the throttle", async () => {
  let phoneTime = 0;
  const { app, standIn, device, goOffline } = await phoneWith(7, { clock: () => phoneTime });
  standIn.report({
    machineId: 'M-7',
    slots: [{ slot: 1, expiresAt: toIso(standIn.now() + 9 * DAY) }],
  });
  runLow(standIn, 1, 2, 3, 4, 5);
  await app.sync();

  phoneTime = standIn.now() + 400 * DAY;
  goOffline('M-6');
  await app.sync();

  assert.equal(rungIds(device).length, 5);
  assert.equal(app.state().byId.get('M-7').severity, 'ok');
});

test('alerts ring, once, although the fleet cannot be fetched and the disk is full', async (t) => {
  const { app, standIn, device, goOffline } = await phoneWith(1);
  t.mock.method(device.storage, 'multiSet', () => Promise.reject(new Error('Disk full')));
  standIn.simulate('timeout', 'GET /machines');
  standIn.simulate('timeout', 'PATCH /alerts');
  goOffline('M-1');

  await app.sync();
  await app.sync();

  assert.equal(rungIds(device).length, 1);
  assert.match(app.state().toast.text, /out of space/);
});
