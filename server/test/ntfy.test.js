import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../rules/time/units.js';
import { openOffers } from '../alerts/offerTable.js';
import { readNtfySettings } from '../channels/ntfy/settings.js';
import { removeUser } from '../users/users.js';
import { eventually } from './support/client.js';
import { startVmm } from './support/commandLine.js';
import { NTFY_MISSING, startLine, startNtfy } from './support/ntfy.js';
import { machineIds, PASSWORD, startWorld } from './support/world.js';

const OFFLINE = 'Store #1234: machine BL-42 went offline';
const DESKTOP = 'Mozilla/5.0 (X11; Linux x86_64) Chrome/140.0';
const shared = !NTFY_MISSING && (await startNtfy({ after }));

const prefer = (world, preferences) => world.phone.call('PUT', '/preferences', preferences);
const fates = async (world) => (await world.phone.alerts()).map(({ delivery }) => delivery);
const failure = async (world) => (await world.phone.get('/channels')).ntfy.failure;
const sendTest = (world) => world.phone.call('POST', '/channels/test', { channel: 'ntfy' });

/** A subscriber whose machines are online. `world.published(field)` lists what their topic got. */
async function subscribe(t, { server = shared, ntfy = server, ...options } = {}) {
  const world = await startWorld(t, { ...options, ntfy: { url: ntfy.url, token: ntfy.token } });
  world.topic = (await prefer(world, { ntfy: true })).ntfyTopic;
  world.published = async (field) =>
    (await server.messages(world.topic)).map((message) => (field ? message[field] : message));
  for (const machineId of Object.keys(world.secrets)) {
    await world.machine(machineId).call('POST', '/reports', { machineId });
  }
  return world;
}

const goOffline = (world) => world.pass(10 * MINUTE + 1);

async function signInAs(world, userAgent) {
  const response = await fetch(`${world.service.url}/api/v1/sessions`, {
    method: 'POST',
    headers: { 'user-agent': userAgent, 'content-type': 'application/json' },
    body: JSON.stringify({ email: world.phone.user.email, password: PASSWORD }),
  });
  return world.client((await response.json()).token);
}

describe('with a real ntfy server', { skip: NTFY_MISSING }, () => {
  test('an alert is published at once and once, and a tap opens its machine', async (t) => {
    const world = await subscribe(t);
    await goOffline(world);
    const [{ title, message, priority, click }] = await world.published();
    assert.deepEqual(
      [title, message, priority, click],
      [OFFLINE, 'Corner Mart · BL-42', 5, 'vmm://machines/BL-42'],
    );
    assert.deepEqual(await fates(world), ['delivered']);

    await world.restart();
    await world.pass(2 * HOUR);
    assert.deepEqual(await world.published('title'), [OFFLINE]);
    assert.equal((await world.phone.ring())[0].toldBy, 'ntfy');
  });

  test('a burst is one summary, and a tap opens exactly its alerts', async (t) => {
    const world = await subscribe(t, { machines: machineIds(60) });
    await goOffline(world);
    assert.deepEqual(await world.published('title'), ['60 machines offline: all at Store #1234']);
    const [click] = await world.published('click');
    const [, summaryId] = /^vmm:\/\/alerts\?summary=(.+)/.exec(click);
    const { alerts } = await world.phone.get(`/alerts?summaryId=${summaryId}&limit=500`);
    assert.equal(alerts.length, 60);
  });

  test('of 7 warnings, 5 are published as routine and 2 are throttled', async (t) => {
    const ids = machineIds(7);
    const world = await subscribe(t, { machines: ids });
    for (const machineId of ids) {
      await world.report({ machineId, slots: [{ slot: 1, flavorName: 'Mocha', quantityPct: 20 }] });
      await world.pass(4 * MINUTE, ids);
    }
    assert.deepEqual(await world.published('priority'), [3, 3, 3, 3, 3]);
    assert.deepEqual((await fates(world)).slice(5), ['throttled', 'throttled']);
  });

  for (const [when, prepare] of Object.entries({
    'it is switched off': (world) => prefer(world, { ntfy: false }),
    'the type is off': (world) => prefer(world, { typesEnabled: { offline: false } }),
    'the machine is muted': ({ phone }) =>
      phone.call('PATCH', '/machine-access/BL-42', { muted: true }),
    'the user was removed': ({ database, phone }) => removeUser(database, phone.user.email),
  })) {
    test(`nothing is published when ${when}`, async (t) => {
      const world = await subscribe(t);
      await world.pass(SECOND);
      await prepare(world);
      await world.pass(HOUR);
      assert.deepEqual(await world.published(), []);
      assert.deepEqual(
        world.logs.filter(({ level }) => level >= 50),
        [],
      );
    });
  }

  test('quiet hours hold it until they end', async (t) => {
    const world = await subscribe(t);
    await prefer(world, { quietStart: '14:00', quietEnd: '14:30' });
    await world.pass(29 * MINUTE);
    assert.deepEqual(await world.published(), []);
    await world.pass(MINUTE);
    assert.deepEqual(await world.published('priority'), [5]);
  });

  test('a replaced topic gets nothing more', async (t) => {
    const world = await subscribe(t);
    await world.pass(SECOND);
    const { ntfyTopic } = await world.phone.call('POST', '/preferences/ntfy-topic');
    await goOffline(world);
    assert.deepEqual(await world.published(), []);
    assert.equal((await shared.messages(ntfyTopic))[0].title, OFFLINE);
  });

  test('names arrive as they were written', async (t) => {
    const [id, storeNumber] = ['A/1 #2?', '=?UTF-8?Q?7?= {{.x}} é😀'];
    const siteName = String.raw`C:\new **site** =?UTF-8?Q?8?=`;
    const world = await subscribe(t, { machines: [{ id, storeNumber, siteName }] });
    await goOffline(world);
    const [{ title, message, click }] = await world.published();
    assert.equal(title, `Store #${storeNumber}: machine ${id} went offline`);
    assert.equal(message, `Corner Mart · ${siteName} · ${id}`);
    assert.equal(click, 'vmm://machines/A%2F1%20%232%3F');
  });

  for (const [where, userAgent, priority] of [
    ['the phone app', 'okhttp/4.12.0', 2],
    ['a desktop browser', DESKTOP, 5],
  ]) {
    test(`what ${where} has just shown has priority ${priority}`, async (t) => {
      const world = await subscribe(t);
      const app = await signInAs(world, userAgent);
      world.clock.advance(11 * MINUTE);
      await app.ring();
      await world.pass(0);
      assert.deepEqual(await world.published('priority'), [priority]);
    });
  }

  test('it waits for a phone that is in the middle of showing it', async (t) => {
    const world = await subscribe(t);
    const app = await signInAs(world, 'okhttp/4.12.0');
    world.clock.advance(11 * MINUTE);
    const offered = await app.ask();
    await world.service.channels.sendAlerts();
    const device = { userId: world.phone.user.id, deviceId: 'ntfy' };
    await eventually(async () => (await openOffers(world.database, device))[0], "ntfy's turn");
    await app.answer(offered, true);
    await world.service.channels.idle();
    assert.deepEqual(await world.published('priority'), [2]);
  });

  test('a phone that could not show it does not silence ntfy, even with its app open', async (t) => {
    const world = await subscribe(t);
    const app = await signInAs(world, 'okhttp/4.12.0');
    const stream = await app.listen();
    world.clock.advance(11 * MINUTE);
    await app.answer(await app.ask(), false);
    await world.pass(0);
    stream.close();
    assert.deepEqual(await world.published('priority'), [5]);
  });

  test('through an outage it is retried and the user is told, and then it goes once', async (t) => {
    const server = await startNtfy(t);
    const world = await subscribe(t, { server });
    await server.stop();
    await goOffline(world);
    for (let step = 0; step < 13; step++) await world.pass(10 * SECOND);
    const waits = world.logs.flatMap(({ retryInMs }) => retryInMs ?? []);
    assert.deepEqual(waits, [10_000, 20_000, 40_000, 60_000, 60_000]);
    assert.equal((await failure(world)).message, 'The ntfy server could not be reached.');
    assert.deepEqual(await fates(world), ['waiting']);

    await server.start();
    await world.pass(MINUTE);
    assert.deepEqual(await world.published('title'), [OFFLINE]);
    assert.equal(await failure(world), null);
    assert.ok(!JSON.stringify(world.logs).includes(world.topic));
  });

  for (const [then, meanwhile] of Object.entries({
    'a lost reply': () => {},
    'a lost reply and a restart': (world) => world.restart(),
  })) {
    test(`after ${then}, it is not published again`, async (t) => {
      const line = await startLine(t, shared.url);
      const world = await subscribe(t, { ntfy: line });
      line.fault = 'loseReply';
      await goOffline(world);
      assert.deepEqual(await fates(world), ['waiting']);
      line.fault = null;
      await meanwhile(world);
      await world.pass(5 * MINUTE);
      assert.deepEqual(await world.published('title'), [OFFLINE]);
      assert.deepEqual(await fates(world), ['delivered']);
    });
  }

  test('a server that is killed before it records the answer does not repeat it', async (t) => {
    const line = await startLine(t, shared.url);
    const world = await subscribe(t, { start: new Date().toISOString() });
    const cleanings = [{ at: world.at(-30 * HOUR), result: 'complete' }];
    await world.stop();
    const serve = () =>
      startVmm(world.scratch.location, ['serve', '--port', '0', '--ntfy-url', line.url]);
    let vmm = await serve();
    world.phone.serverUrl = world.relay.serverUrl = () => vmm.url;
    const killed = new Promise(
      (resolve) => (line.onPublished = () => vmm.stop('SIGKILL').then(resolve)),
    );
    await world.report({ machineId: 'BL-42', cleanings });
    await killed;

    vmm = await serve();
    await eventually(async () => (await fates(world)).includes('delivered'), 'the answer').finally(
      () => vmm.stop(),
    );
    assert.equal((await world.published()).length, 1);
  });

  test('a locked server takes the access token, and its refusal reaches the user', async (t) => {
    const server = await startNtfy(t, { isLocked: true });
    const world = await subscribe(t, { server });
    assert.deepEqual(await sendTest(world), { sent: true, reason: null });
    assert.deepEqual(await world.published('priority'), [5]);
    assert.doesNotMatch(JSON.stringify(await world.phone.get('/channels')), /tk_/);

    const without = await subscribe(t, { server, ntfy: { url: server.url } });
    await goOffline(without);
    assert.match((await failure(without)).message, /may not publish there/);
    assert.deepEqual(await fates(without), ['waiting']);
  });
});

test('without an address, nothing is sent and the user is told so', async (t) => {
  const world = await startWorld(t);
  await prefer(world, { ntfy: true });
  const { ntfy } = await world.phone.get('/channels');
  assert.deepEqual(ntfy, { available: false, url: null, failure: null });
  assert.match((await sendTest(world)).reason, /not set this up/);
});

test('a bad setting is refused by name, without quoting a secret', () => {
  assert.equal(readNtfySettings({ ntfyToken: 'hush' }), null);
  for (const [settings, name] of [
    [{ ntfyUrl: 'ntfy.example.com' }, '--ntfy-url'],
    [{ ntfyUrl: 'https://vmm:hush@ntfy.example.com' }, '--ntfy-url'],
    [{ ntfyUrl: 'https://ntfy.example.com/hush' }, '--ntfy-url'],
    [{ ntfyUrl: 'https://ntfy.example.com/', ntfyToken: 'Bearer hush' }, '--ntfy-token'],
  ]) {
    const isClear = ({ message }) => message.startsWith(name) && !message.includes('hush');
    assert.throws(() => readNtfySettings(settings), isClear);
  }
});
