import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import createApi from '../../app/api/createApi.js';
import createDevice from '../../app/standIn/createDevice.js';
import { quantityReport } from '../../app/standIn/fixtures.js';
import takeTurns from '../../app/sync/takeTurns.js';
import { HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { launch } from '../support/phone.js';
import { dieIn, phoneWith } from './support.js';

const COLLEAGUE = { email: 'night@example.com', password: 'another password', role: 'technician' };
const machineId = 'M-1';

const edit = (app, kind, fields) => app.state().session.edit(kind, { machineId, ...fields });
const machineOf = (app) => app.state().byId.get(machineId).machine;
const withStatus = (app, status) => app.state().edits.filter((each) => each.status === status);
const outboxRows = ({ storage }) => [...storage.rows.keys()].filter((key) => /outbox/.test(key));

async function notesOn(standIn) {
  const api = createApi({ ...standIn.credentialsFor(), adapter: standIn.adapter });
  const { data } = await api.get(`/machines/${machineId}/notes`);
  return data.notes.map(({ text }) => text).sort();
}

/** A phone with a machine that needs a refill, and a colleague's phone that has it too. */
async function twoPhones() {
  const phone = await phoneWith(2);
  const { standIn } = phone;
  standIn.addUser(COLLEAGUE);
  standIn.grant(machineId, COLLEAGUE.email);
  standIn.report(quantityReport(machineId, 10));
  const device = createDevice({ credentials: standIn.credentialsFor(COLLEAGUE.email) });
  const colleague = await launch(device, { adapter: standIn.adapter, clock: standIn.now });
  await Promise.all([colleague.sync(), phone.app.sync()]);
  await phone.app.save();
  return { ...phone, colleague };
}

test('edits made offline show at once, outlive a restart, and arrive once and in order', async () => {
  const { app, standIn, device, start } = await twoPhones();
  const cleanedAt = toIso(standIn.now());
  const reconnect = standIn.simulate('timeout');
  await edit(app, 'claim');
  await edit(app, 'note', { text: 'The pump leaks' });
  await edit(app, 'cleaning', { cleanedAt });
  await edit(app, 'mute', { muted: true });
  await edit(app, 'watch', { machineIds: [machineId], watched: false });
  await edit(app, 'preferences', { fields: { emailCritical: true } });
  const shown = (each) => {
    const { claim, muted, watched, status } = machineOf(each);
    const { emailCritical } = each.state().preferences;
    return [claim.userId, muted, watched, status.lastCleanedAt, emailCritical];
  };
  const expected = ['user-1', true, false, cleanedAt, true];
  assert.deepEqual(shown(app), expected);

  const again = await start();
  assert.deepEqual(shown(again), expected);
  reconnect();
  standIn.requests.length = 0;
  await again.sync();
  await again.sync();

  assert.deepEqual(
    standIn.requests.map(({ line }) => line).filter((line) => !/^GET|deliveries|alerts/.test(line)),
    [
      'PUT /machines/M-1/claim',
      'POST /machines/M-1/notes',
      'POST /machines/M-1/cleanings',
      'PATCH /machine-access/M-1',
      'PATCH /machine-access',
      'PUT /preferences',
    ],
  );
  await again.save();
  assert.deepEqual(outboxRows(device), []);
  assert.deepEqual(shown(await start()), expected);
});

test('an edit never flickers back while it is sent and fetched', async () => {
  const { app } = await twoPhones();
  const seen = new Set();
  app.client.state.subscribe(() => seen.add(machineOf(app).muted));
  await edit(app, 'mute', { muted: true });
  assert.deepEqual([...seen], [true]);
});

test('a note whose reply never came is sent again, and is there once', async () => {
  const { app, standIn, start } = await twoPhones();
  const endWait = standIn.simulate(new Promise(() => {}), 'POST /machines/M-1/notes');
  edit(app, 'note', { text: 'Once' });
  await nextTurn();
  endWait();

  await app.state().session.syncAfresh();
  await (await start()).sync();

  assert.equal(standIn.requests.filter(({ line }) => line.endsWith('/notes')).length, 2);
  assert.deepEqual(await notesOn(standIn), ['Once']);
});

test('an accepted edit still shows after the app dies before it saves its cache', async () => {
  const { app, standIn, device, start } = await twoPhones();
  const death = dieIn(device.gateway, 'permission');
  edit(app, 'mute', { muted: true });
  await death;
  standIn.simulate('timeout');

  assert.equal(machineOf(await start()).muted, true);
});

test("two tabs keep each other's edits, and send each once", async () => {
  const { standIn, device, start } = await phoneWith(1, { exclusive: takeTurns() });
  const tabs = [await start(), await start()];
  const reconnect = standIn.simulate('timeout');
  await Promise.all(tabs.map((tab, n) => edit(tab, 'note', { text: `Tab ${n}` })));
  await tabs[0].sync();
  assert.equal(withStatus(tabs[0], 'waiting').length, 2);
  reconnect();
  standIn.requests.length = 0;

  await Promise.all(tabs.map((tab) => tab.sync().then(tab.save)));

  assert.equal(standIn.requests.filter(({ line }) => line.endsWith('/notes')).length, 2);
  assert.deepEqual(await notesOn(standIn), ['Tab 0', 'Tab 1']);
  assert.deepEqual(
    [tabs.flatMap((tab) => withStatus(tab, 'waiting')), outboxRows(device)],
    [[], []],
  );
});

test("a claim made offline does not take over a colleague's that it never saw", async () => {
  const { app, colleague, standIn } = await twoPhones();
  const reconnect = standIn.simulate('timeout');
  await edit(app, 'claim');
  reconnect();
  standIn.advance(MINUTE);
  await edit(colleague, 'claim');

  await app.sync();

  assert.equal(machineOf(app).claim.userId, 'user-2');
  assert.match(withStatus(app, 'refused')[0].refusal, /night@example.com is already on it/);
  await edit(app, 'claim');
  await colleague.sync();
  assert.equal(machineOf(colleague).claim.userId, 'user-1');
});

test("a resume made offline ends the user's own pause, but not a colleague's later one", async () => {
  const { app, colleague, standIn } = await twoPhones();
  const until = toIso(standIn.now() + HOUR);
  const queueOffline = async (...kinds) => {
    standIn.advance(MINUTE);
    const reconnect = standIn.simulate('timeout');
    for (const kind of kinds) await edit(app, kind, { until, reason: 'Repair' });
    reconnect();
  };
  await queueOffline('pause', 'resume');
  await app.sync();
  assert.equal(machineOf(app).pause, null);

  await edit(app, 'pause', { until, reason: 'Repair' });
  await queueOffline('resume');
  await edit(colleague, 'pause', { until, reason: 'Flood' });
  await app.sync();
  assert.equal(machineOf(app).pause.reason, 'Flood');

  await edit(app, 'resume');
  assert.equal(machineOf(app).pause, null);
});

test('a claim or a pause that has outlived its purpose is not sent', async () => {
  const { app, standIn } = await twoPhones();
  const reconnect = standIn.simulate('timeout');
  await edit(app, 'claim');
  await edit(app, 'pause', { until: toIso(standIn.now() + HOUR), reason: 'Repair' });
  standIn.advance(9 * HOUR);
  reconnect();

  await app.sync();

  assert.equal(withStatus(app, 'refused').length, 2);
  assert.deepEqual([machineOf(app).claim, machineOf(app).pause], [null, null]);
});

test('a refused edit keeps its text through a restart, and holds up no other', async () => {
  const { app, standIn, device, start } = await twoPhones();
  const reconnect = standIn.simulate('timeout');
  await edit(app, 'note', { machineId: 'M-2', text: 'Long and careful' });
  await edit(app, 'note', { text: 'Behind it' });
  standIn.world.fleet.revoke('user-1', 'M-2');
  reconnect();
  await app.sync();

  const again = await start();
  const [refused] = withStatus(again, 'refused');
  assert.deepEqual(
    [refused.text, refused.refusal],
    ['Long and careful', 'The machine is no longer one of yours.'],
  );
  assert.deepEqual(await notesOn(standIn), ['Behind it']);
  await again.state().session.discard(refused);
  await again.sync();
  await again.save();
  assert.deepEqual(outboxRows(device), []);
});

for (const fault of [500, 503, 403]) {
  test(`a ${fault} for a minute refuses nothing`, async () => {
    const { app, standIn } = await twoPhones();
    const recover = standIn.simulate(fault);
    await edit(app, 'note', { text: 'Patient' });
    standIn.advance(MINUTE);
    await app.sync();
    recover();
    await app.sync();
    assert.deepEqual(await notesOn(standIn), ['Patient']);
  });
}

test('an edit on which the server keeps failing is set aside', async () => {
  const { app, standIn } = await twoPhones();
  standIn.simulate(500, 'POST /machines/M-2/notes');
  await edit(app, 'note', { machineId: 'M-2', text: 'Breaks it' });
  await edit(app, 'note', { text: 'Behind it' });
  assert.deepEqual(await notesOn(standIn), []);

  standIn.advance(30 * MINUTE);
  await app.sync();

  assert.deepEqual(await notesOn(standIn), ['Behind it']);
  assert.equal(withStatus(app, 'refused')[0].text, 'Breaks it');
});

test('with a full disk an edit is still sent, once, and the user is warned', async (t) => {
  const { app, standIn, device } = await twoPhones();
  t.mock.method(device.storage, 'multiSet', () => Promise.reject(new Error('Disk is full')));
  await edit(app, 'note', { text: 'From memory' });
  await app.sync();

  assert.equal(standIn.requests.filter(({ line }) => line.endsWith('/notes')).length, 1);
  assert.match(app.state().toast.text, /out of space/);
});

test('unsent work waits out an expired session, and is sent only by its author', async () => {
  const { app, standIn } = await twoPhones();
  const renew = standIn.simulate(401);
  await edit(app, 'note', { text: 'Before the expiry' });
  renew();
  await app.client.signIn(standIn.credentialsFor(COLLEAGUE.email));
  await app.sync();
  assert.deepEqual([app.state().edits, await notesOn(standIn)], [[], []]);

  await app.client.signOut();
  await app.client.signIn(standIn.credentialsFor());
  await app.sync();

  assert.deepEqual(await notesOn(standIn), ['Before the expiry']);
});

test('field fault: a sign-out made offline sends the last edits, then ends the session', async () => {
  const { app, standIn, device, start } = await phoneWith(1);
  const { token } = await device.tokenStore.read();
  const reconnect = standIn.simulate('timeout');
  await edit(app, 'note', { text: 'Last of the day' });
  await app.client.signOut();
  assert.ok(standIn.world.sessions.has(token));
  reconnect();

  await (await start()).client.sendSignOuts();

  assert.ok(!standIn.world.sessions.has(token));
  assert.deepEqual(await notesOn(standIn), ['Last of the day']);
  assert.deepEqual([[...device.storage.rows], await device.endedSessions.read()], [[], null]);
});

test('field fault: two devices change one end of quiet hours each, and both changes stand', async () => {
  const { app, standIn } = await phoneWith(1);
  const set = (each, fields) => each.state().session.edit('preferences', { fields });
  await set(app, { quietStart: '22:00', quietEnd: '07:00' });
  const device = createDevice({ credentials: standIn.credentialsFor() });
  const tablet = await launch(device, { adapter: standIn.adapter });
  await tablet.sync();

  await set(app, { quietStart: '21:00', quietEnd: '07:00' });
  await set(tablet, { quietStart: '22:00', quietEnd: '06:00', typesEnabled: { offline: true } });
  await app.sync();

  const sent = standIn.requests.findLast(({ line }) => line === 'PUT /preferences');
  assert.deepEqual(sent.body, { quietEnd: '06:00' });
  for (const { preferences } of [app.state(), tablet.state()]) {
    assert.deepEqual([preferences.quietStart, preferences.quietEnd], ['21:00', '06:00']);
  }
});
