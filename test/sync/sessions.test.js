import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import syncInBackground from '../../app/sync/syncInBackground.js';
import { rungIds } from '../support/phone.js';
import { dieIn, phoneWith } from './support.js';

const MANAGER = { email: 'manager@example.com', password: 'another password', role: 'manager' };

function assertNothingOfTheFirstUser({ device, gateway }, app) {
  const { assessments, alerts, unread } = app.state();
  assert.deepEqual([assessments, alerts, unread], [[], [], 0]);
  assert.deepEqual([gateway.badges.at(-1), gateway.tray.size], [0, 0]);
  assert.deepEqual(
    [...device.storage.rows].filter((row) => /user-1|M-1/.test(row)),
    [],
  );
}

for (const isKilled of [true, false]) {
  const then = isKilled ? 'the app is killed' : 'its reply comes late';
  test(`field fault: A signs out with a request in flight, ${then}, and B sees nothing of A`, async () => {
    const phone = await phoneWith(2);
    const { standIn, device, goOffline } = phone;
    let { app } = phone;
    standIn.addUser(MANAGER);
    goOffline('M-1');
    await app.sync();
    goOffline('M-2');
    let reply;
    const endFault = standIn.simulate(
      new Promise((resolve) => (reply = resolve)),
      'POST /deliveries',
    );
    app.sync();
    await nextTurn();
    endFault();

    if (isKilled) {
      const death = dieIn(device.storage, 'getAllKeys');
      app.client.signOut();
      await death;
      app = await phone.start();
      assert.equal(app.state().status, 'signedOut');
    } else {
      app.client.signOut();
    }
    await app.client.signIn(standIn.credentialsFor(MANAGER.email));
    reply();
    await app.sync();

    assertNothingOfTheFirstUser(phone, app);
    assert.equal(rungIds(device).length, 1);
  });
}

test('signing out ends the session on the server, and works without it too', async () => {
  const online = await phoneWith(1);
  await online.app.client.signOut();
  assert.equal(online.standIn.world.sessions.size, 0);

  const offline = await phoneWith(1);
  offline.standIn.simulate('timeout');
  await offline.app.client.signOut();
  assertNothingOfTheFirstUser(offline, offline.app);
  assert.equal(await offline.device.tokenStore.read(), null);
});

test('field fault: a locked phone cannot read the token, so the run is skipped', async (t) => {
  const { standIn, device, start, goOffline } = await phoneWith(1);
  const locked = t.mock.method(device.tokenStore, 'read', () =>
    Promise.reject(new Error('Locked')),
  );
  goOffline('M-1');
  standIn.requests.length = 0;

  const woken = await start();
  await syncInBackground(woken.client);
  assert.deepEqual(standIn.requests, []);

  locked.mock.restore();
  await woken.client.restore();
  assert.deepEqual([woken.state().status, woken.state().assessments.length], ['signedIn', 1]);
  assert.equal(await syncInBackground(woken.client), true);
  assert.equal(rungIds(device).length, 1);
});

test('a 401 in the background task signs out and wipes the phone', async () => {
  const phone = await phoneWith(1);
  phone.standIn.simulate(401);

  await syncInBackground(phone.app.client);
  await phone.app.client.restore();

  assert.equal(phone.app.state().hasExpired, true);
  assertNothingOfTheFirstUser(phone, phone.app);
});

test("a tab whose session has ended takes up the other tab's new one", async () => {
  const { app, standIn, start } = await phoneWith(1);
  const otherTab = await start();
  standIn.addUser(MANAGER);
  await otherTab.client.signOut();
  await otherTab.client.signIn(standIn.credentialsFor(MANAGER.email));

  await app.sync();
  await app.client.restore();

  assert.equal(app.state().session.credentials.user.email, MANAGER.email);
  assert.deepEqual(app.state().assessments, []);
});

test("a Wi-Fi portal's page counts as no connection, and the data stays", async () => {
  const { standIn, start } = await phoneWith(1);
  standIn.adapter = async (config) => ({ status: 200, data: '<html>', headers: {}, config });
  const app = await start();

  await app.sync();

  assert.deepEqual([app.state().isUnreachable, app.state().assessments.length], [true, 1]);
});
