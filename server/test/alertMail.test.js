import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pino } from 'pino';
import { HOUR, MINUTE, SECOND } from '../../rules/time/units.js';
import { startService } from '../service.js';
import { openDatabase } from '../storage/database.js';
import { eventually } from './support/client.js';
import { POSTGRES_URL } from './support/database.js';
import { startMailWorld } from './support/mailWorld.js';
import { machineIds } from './support/world.js';

const OFFLINE = 'Store #1234: machine BL-42 went offline';

const prefer = (world, preferences) => world.phone.call('PUT', '/preferences', preferences);
const fates = async (world) => (await world.phone.alerts()).map(({ delivery }) => delivery);
const failure = async (world) => (await world.phone.get('/channels')).email.failure;

/** A subscriber whose machines have all just gone offline. */
async function startOutage(t, options) {
  const world = await startMailWorld(t, options);
  await prefer(world, { emailCritical: true });
  await world.report(Object.keys(world.secrets).map((machineId) => ({ machineId })));
  await world.pass(10 * MINUTE + 1);
  return world;
}

/** Makes the SMTP server take in a message and then say nothing. Resolves once it has one. */
const hang = ({ smtp }) =>
  new Promise((resolve) => {
    smtp.onMessage = (message) => new Promise(() => resolve(message));
  });
const recover = ({ smtp }) => (smtp.onMessage = () => {});

test('a critical alert that no device showed for 2 minutes is e-mailed, once', async (t) => {
  const world = await startOutage(t);
  await world.pass(2 * MINUTE - SECOND);
  assert.deepEqual(world.smtp.messages, []);
  await world.pass(SECOND);
  const [{ recipients, from, text }] = world.smtp.messages;
  assert.deepEqual(recipients, ['technician@example.com']);
  assert.deepEqual(from, { name: 'Monitoring', address: 'alerts@example.com' });
  assert.match(text, /^Where: Corner Mart · BL-42$/m);
  assert.match(text, /^Since: Wed, Jan 6, 8:10\sAM CST \(2 minutes\)$/m);
  assert.match(text, /^https:\/\/monitor\.example\.com\/machines\/BL-42$/m);
  assert.match(text, /^In the phone app: vmm:\/\/machines\/BL-42$/m);
  assert.deepEqual(await fates(world), ['delivered']);

  await world.restart();
  await world.pass(2 * HOUR);
  assert.deepEqual(world.smtp.subjects, [OFFLINE]);
  assert.equal((await world.phone.ring()).length, 1, 'e-mail must not silence the phone');
});

for (const [when, prepare] of Object.entries({
  'a device showed it': (world) => world.phone.ring(),
  'it was read': (world) => world.phone.call('POST', '/alerts/read-all'),
  'it resolved': (world) => world.report({ machineId: 'BL-42' }),
  'the user opted out': (world) => prefer(world, { emailCritical: false }),
  'the machine is muted': ({ phone }) =>
    phone.call('PATCH', '/machine-access/BL-42', { muted: true }),
})) {
  test(`no e-mail when ${when}`, async (t) => {
    const world = await startOutage(t);
    await prepare(world);
    await world.pass(5 * MINUTE);
    assert.deepEqual(world.smtp.messages, []);
  });
}

test('a device that may not show notifications does not stop the e-mail', async (t) => {
  const world = await startOutage(t);
  await world.phone.ask('denied');
  await world.pass(2 * MINUTE);
  assert.deepEqual(world.smtp.subjects, [OFFLINE]);
});

test('warnings are not e-mailed, and names stay text in every part', async (t) => {
  const id = 'A/1 #2?';
  const storeNumber = '=?UTF-8?Q?7?= <b>é';
  const world = await startMailWorld(t, { machines: [{ id, storeNumber, siteName: '.' }] });
  await prefer(world, { emailCritical: true });
  const flavorName = '<a href="x">Piña</a> Bcc: other@example.com';
  await world.report({ machineId: id, slots: [{ slot: 1, flavorName, quantityPct: 10 }] });
  await world.pass(5 * MINUTE, [id]);
  assert.deepEqual(world.smtp.messages, []);

  await world.report({ machineId: id, slots: [{ slot: 1, quantityPct: 0 }] });
  await world.pass(3 * MINUTE, [id]);
  const [{ subject, text, html, recipients }] = world.smtp.messages;
  assert.equal(subject, `Store #${storeNumber}: 1 flavor just ran out`);
  assert.ok(text.includes(`Flavors: ${flavorName}\n`));
  assert.ok(text.includes('/machines/A%2F1%20%232%3F\n'));
  assert.equal(html, undefined);
  assert.deepEqual(recipients, ['technician@example.com']);
});

test('a burst is one e-mail, whose link opens exactly its alerts', async (t) => {
  const world = await startOutage(t, { machines: machineIds(7) });
  await world.pass(2 * MINUTE);
  assert.deepEqual(world.smtp.subjects, [
    '7 machines offline: all at Store #1234 (relay test is silent)',
  ]);
  assert.match(world.smtp.messages[0].text, /^Relay: test is silent/m);
  assert.deepEqual(new Set(await fates(world)), new Set(['delivered', 'in_summary']));

  const [, path] = /^https:\/\/monitor\.example\.com(\/alerts\S+)$/m.exec(
    world.smtp.messages[0].text,
  );
  assert.equal((await world.phone.get(path.replace('summary', 'summaryId'))).alerts.length, 7);
});

test('400 new machines give one e-mail for the 290 overdue, with true ages', async (t) => {
  const ids = machineIds(400);
  const world = await startMailWorld(t, { machines: ids.map((id) => ({ id, storeNumber: id })) });
  await prefer(world, { emailCritical: true });
  const cleanedAt = (index) => world.at(index < 290 ? -(28 + 5 * 24) * HOUR : -HOUR);
  const cleanings = (index) => [{ at: cleanedAt(index), result: 'complete' }];
  await world.report(ids.map((machineId, index) => ({ machineId, cleanings: cleanings(index) })));
  await world.pass(2 * MINUTE);
  await world.pass(30 * MINUTE, ids);

  const [{ subject, text }, ...others] = world.smtp.messages;
  assert.deepEqual(others, []);
  assert.match(subject, /^290 machines overdue for cleaning: .* and 288 more stores$/);
  assert.equal(text.match(/^Since: Fri, Jan 1, 8:00\sAM CST \(5 days\)$/gm).length, 50);
  assert.match(text, /^And 240 more\.$/m);
});

test('an hour of new outages gives at most 5 e-mails, which tell of all of them', async (t) => {
  const ids = machineIds(20);
  const world = await startMailWorld(t, { machines: ids });
  await prefer(world, { emailCritical: true });
  for (let step = 0; step < 23; step++) {
    await world.report(ids.slice(Math.min(step, 19)).map((machineId) => ({ machineId })));
    await world.pass(3 * MINUTE);
  }
  assert.ok(world.smtp.messages.length <= 5);
  for (let step = 0; step < 6; step++) await world.pass(5 * MINUTE, ['M20']);
  assert.deepEqual(new Set(await fates(world)), new Set(['delivered', 'in_summary']));
});

test('quiet hours hold the e-mail until devices have had their 2 minutes', async (t) => {
  const world = await startOutage(t);
  await prefer(world, { quietStart: '14:00', quietEnd: '14:30' });
  await world.pass(19 * MINUTE);
  assert.deepEqual(await fates(world), ['quiet_hours']);
  await world.pass(3 * MINUTE);
  assert.deepEqual(world.smtp.subjects, [OFFLINE]);
});

test('with SMTP down, tries back off, and the alert is sent once it is back', async (t) => {
  const world = await startOutage(t);
  await world.smtp.stop();
  await world.pass(2 * MINUTE);
  for (let step = 0; step < 14; step++) await world.pass(5 * SECOND);
  const waits = world.logs.flatMap(({ retryInMs }) => retryInMs ?? []);
  assert.deepEqual(waits, [10_000, 20_000, 40_000, 80_000]);
  assert.deepEqual(await fates(world), ['waiting']);
  assert.equal((await failure(world)).message, 'The mail server could not be reached.');

  await world.smtp.start();
  await world.pass(80 * SECOND);
  assert.equal(await failure(world), null);
  await world.pass(HOUR);
  assert.deepEqual(world.smtp.subjects, [OFFLINE]);
});

test("a dead SMTP server uses none of the phone's places", async (t) => {
  const world = await startOutage(t, { machines: machineIds(12) });
  await world.smtp.stop();
  await world.pass(2 * MINUTE);
  assert.deepEqual(new Set(await fates(world)), new Set(['waiting']));
  assert.equal((await world.phone.ring())[0].alertIds.length, 12);
});

test('a hanging SMTP server stalls neither reports, the phone nor a shutdown', async (t) => {
  const world = await startOutage(t, { machines: machineIds(7) });
  const hanging = hang(world);
  const pass = world.pass(2 * MINUTE);
  await hanging;
  await world.report({ machineId: 'M7' });
  assert.equal((await world.phone.ring())[0].alertIds.length, 6);
  await Promise.all([world.stop(), pass]);
  assert.ok(world.logs.some(({ reason }) => reason === 'the server is stopping'));
});

test('a message that timed out is sent again under the same Message-ID', async (t) => {
  const world = await startOutage(t, { sendTimeout: 3 * SECOND });
  const [lost] = await Promise.all([hang(world), world.pass(2 * MINUTE)]);
  assert.deepEqual(await fates(world), ['waiting']);
  recover(world);
  await eventually(() => world.pass(MINUTE).then(() => world.smtp.messages[0]), 'the retry');
  assert.equal(world.smtp.messages[0].messageId, lost.messageId);
});

test("sends that hang hold up no other user's mail, now or later", async (t) => {
  const world = await startOutage(t);
  const subscribe = async (email) =>
    (await world.addUser(email)).call('PUT', '/preferences', { emailCritical: true });
  for (let user = 1; user <= 5; user++) await subscribe(`slow-${user}@example.com`);
  const [held, releases] = [new Set(), []];
  world.smtp.onMessage = ({ recipients: [to] }) =>
    to.startsWith('slow') && new Promise((release) => held.add(to) && releases.push(release));
  const { sendAlerts } = world.service.channels;
  world.clock.advance(2 * MINUTE);
  await sendAlerts();
  await eventually(() => held.size === 5 && world.smtp.messages[0], 'the first mail');

  await subscribe('late@example.com');
  await eventually(async () => {
    world.clock.advance(5 * SECOND);
    await sendAlerts();
    return world.smtp.messages[1];
  }, 'the later mail');
  assert.deepEqual(world.smtp.messages[1].recipients, ['late@example.com']);
  for (const release of releases) release();
});

const refuseWith554 = () => {
  throw Object.assign(new Error('Looks like spam'), { responseCode: 554 });
};

test('a refusal with 554 reaches the user, and does not block the next alert', async (t) => {
  const world = await startOutage(t);
  world.smtp.onMessage = refuseWith554;
  await world.pass(2 * MINUTE);
  assert.equal((await failure(world)).message, 'The mail server refused it: 554 Looks like spam');
  const [{ failedChannel, delivered }] = await world.phone.alerts();
  assert.deepEqual([failedChannel, delivered], ['email', false]);
  assert.equal((await world.phone.ring()).length, 1);

  recover(world);
  await world.report({
    machineId: 'BL-42',
    slots: [{ slot: 1, flavorName: 'Mocha', quantityPct: 0 }],
  });
  await world.pass(5 * MINUTE, ['BL-42']);
  assert.deepEqual(world.smtp.subjects, ['Store #1234: 1 flavor just ran out']);
});

test('a test e-mail says how it went, and is limited', async (t) => {
  const world = await startMailWorld(t);
  const sendTest = () => world.phone.send('POST', '/channels/test', { channel: 'email' });
  world.smtp.onMessage = refuseWith554;
  assert.match((await sendTest()).body.reason, /554 Looks like spam/);
  recover(world);
  for (let sent = 0; sent < 9; sent++) {
    assert.deepEqual((await sendTest()).body, { sent: true, reason: null });
  }
  assert.equal(await failure(world), null);
  assert.equal((await sendTest()).status, 429);
});

test('a database outage just after sending does not repeat the message', async (t) => {
  const world = await startOutage(t);
  const other = await openDatabase(world.scratch.location, { clock: world.clock });
  let unlock;
  world.smtp.onMessage = () =>
    new Promise((locked) => other.write(() => new Promise((end) => locked((unlock = end)))));
  await world.pass(2 * MINUTE);
  unlock();
  await other.close();
  recover(world);
  await world.pass(5 * MINUTE);
  assert.deepEqual(world.smtp.subjects, [OFFLINE]);
  assert.deepEqual(await fates(world), ['delivered']);
});

async function withSecondServer(world, use) {
  const database = await openDatabase(world.scratch.location, { clock: world.clock });
  const log = pino({ level: 'silent' });
  const service = await startService(database, { ...world.serviceOptions, log, timers: false });
  await use(service).finally(() => service.stop().then(() => database.close()));
}

test('after a server freezes or dies while sending, the next one sends in 2 minutes', async (t) => {
  const world = await startOutage(t);
  const hanging = hang(world);
  const frozen = world.pass(2 * MINUTE);
  await hanging;
  recover(world);
  await withSecondServer(world, async ({ runJobs }) => {
    await runJobs();
    assert.deepEqual(world.smtp.subjects, []);
    world.clock.advance(2 * MINUTE);
    await runJobs();
  });
  await Promise.all([world.stop(), frozen]);
  await world.start();
  await world.pass(HOUR);
  assert.deepEqual(world.smtp.subjects, [OFFLINE]);
});

if (POSTGRES_URL) {
  test('two servers send each notification once', async (t) => {
    const world = await startOutage(t, { machines: machineIds(7) });
    await world
      .addUser('manager@example.com')
      .then((device) => device.call('PUT', '/preferences', { emailCritical: true }));
    await withSecondServer(world, async ({ runJobs }) => {
      for (let round = 0; round < 3; round++)
        await Promise.all([world.pass(2 * MINUTE), runJobs()]);
    });
    const sent = world.smtp.messages.map(({ recipients, subject }) => `${recipients} ${subject}`);
    assert.equal(sent.length, 2);
    assert.equal(new Set(sent).size, 2);
  });
}
