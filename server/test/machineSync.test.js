import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time/units.js';
import { rotateAccessCode } from '../fleet/administer.js';
import { eventually } from './support/client.js';
import { machineIds, PASSWORD, startWorld } from './support/world.js';

const LOW = [{ slot: 1, flavorName: 'Mocha', quantityPct: 20 }];

/** Returns a function that syncs from where it last stopped, and gives the IDs that it got. */
async function follow(device) {
  let { cursor } = await device.get('/machines');
  return async () => {
    const delta = await device.get(`/machines?since=${cursor}`);
    ({ cursor } = delta);
    assert.equal(delta.full, false);
    return { changed: delta.machines.map(({ id }) => id).sort(), removed: delta.removed };
  };
}

for (const size of [3, 1100]) {
  test(`with ${size} machines, a sync carries changes and no mere heartbeats`, async (t) => {
    const ids = machineIds(size);
    const world = await startWorld(t, { machines: ids });
    assert.equal((await world.phone.get('/machines')).machines.length, size);
    await world.report([{ machineId: 'M1' }, { machineId: 'M2' }]);
    const next = await follow(world.phone);

    await world.pass(5 * MINUTE, ['M1']);
    assert.deepEqual((await next()).changed, []);
    await world.report({ machineId: 'M1', slots: LOW });
    await world.phone.call('PATCH', '/machine-access/M3', { muted: true });
    assert.deepEqual((await next()).changed, ['M1', 'M3']);
    await world.pass(6 * MINUTE);
    assert.deepEqual((await next()).changed, ['M2']);
    await world.phone.call('PATCH', '/machine-access', { watched: false });
    assert.deepEqual((await next()).changed, [...ids].sort());
  });
}

test('a long full sync has each machine once, with its own problems and claim', async (t) => {
  const ids = machineIds(700);
  const world = await startWorld(t, { machines: ids });
  await world.report(['M2', 'M650'].map((machineId) => ({ machineId, slots: LOW })));
  await world.phone.call('PUT', '/machines/M650/claim');
  const first = await world.phone.get('/machines?limit=330');
  const rest = await world.phone.get(`/machines?after=${first.nextAfter}`);
  const all = [...first.machines, ...rest.machines];
  const idsWith = (isWanted) => all.filter(isWanted).map(({ id }) => id);
  const isLow = ({ problems }) => problems.some(({ slot }) => slot === 1);
  assert.deepEqual([first.machines.length, rest.nextAfter], [330, null]);
  assert.deepEqual(idsWith(Boolean).sort(), ids.toSorted());
  assert.deepEqual([idsWith(isLow), idsWith(({ claim }) => claim)], [['M2', 'M650'], ['M650']]);
});

test('pages of changes leave no machine out, however many change between them', async (t) => {
  // Databases sort these by other rules than JavaScript does.
  const ids = machineIds(5200).map((id, n) => ['', 'a-', 'B_', 'c'][n % 4] + id);
  const world = await startWorld(t, { machines: ids });
  const { cursor } = await world.phone.get('/machines?limit=1');
  const page = (after) =>
    world.phone.get(`/machines?since=${cursor}&limit=400${after ? `&after=${after}` : ''}`);
  async function change(some) {
    for (let start = 0; start < some.length; start += 1000) {
      await world.report(some.slice(start, start + 1000).map((machineId) => ({ machineId })));
    }
  }
  async function idsFrom(reply) {
    const rest = reply.nextAfter ? await idsFrom(await page(reply.nextAfter)) : [];
    return [...reply.machines.map(({ id }) => id), ...rest];
  }

  const few = ids.slice(0, 900);
  await change(few);
  const first = await page();
  assert.deepEqual((await idsFrom(first)).sort(), few.toSorted());

  await change(ids.slice(few.length));
  const seen = await idsFrom(first);
  assert.equal(new Set(seen).size, seen.length);
  assert.deepEqual(seen.filter((id) => few.includes(id)).sort(), few.toSorted());
  assert.deepEqual((await idsFrom(await page())).sort(), ids.toSorted());
});

test('a cursor that this database did not give out gets everything', async (t) => {
  const { phone } = await startWorld(t);
  const { cursor } = await phone.get('/machines');
  for (const foreign of ['nonsense', 'abcd1234.1', `${cursor}0`]) {
    const { full, machines } = await phone.get(`/machines?since=${foreign}`);
    assert.deepEqual([full, machines.length], [true, 1]);
  }
});

test('a machine is added by its code, alerts once, and leaves when the code is replaced', async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42', slots: LOW });
  const partner = await world.addUser('partner@example.com', []);
  const next = await follow(partner);
  const add = (machineId, code) => partner.send('POST', '/machine-access', { machineId, code });
  const { accessCode } = world.secrets['BL-42'];

  const [wrongCode, wrongId] = [await add('BL-42', 'AAAA'), await add('BL-43', accessCode)];
  assert.deepEqual([wrongCode.status, wrongCode.body], [404, wrongId.body]);
  assert.equal((await partner.send('GET', '/machines/BL-42')).status, 404);

  const added = await add(' bl-42 ', ` ${accessCode.toLowerCase().replaceAll('-', ' ')} `);
  assert.deepEqual([added.body.machineId, added.body.watched], ['BL-42', true]);
  assert.deepEqual((await add('BL-42', accessCode)).body, added.body);
  assert.deepEqual(await next(), { changed: ['BL-42'], removed: [] });
  assert.equal((await partner.alerts()).length, 1);

  const { cursor } = await partner.get('/alerts/changes');
  await rotateAccessCode(world.database, 'BL-42');
  assert.deepEqual(await next(), { changed: [], removed: ['BL-42'] });
  assert.deepEqual(await partner.alerts(), []);
  assert.equal((await partner.get(`/alerts/changes?since=${cursor}`)).reset, true);
  assert.equal((await add('BL-42', accessCode)).status, 404);
  assert.equal((await world.phone.alerts()).length, 1, 'access that the operator gave stays');
});

test('events reach only those whose machines or alerts changed', async (t) => {
  const world = await startWorld(t, { machines: ['M1', 'M2'] });
  const other = await world.addUser('other@example.com', ['M2']);
  await world.pass(0);
  const [stream, otherStream] = [await world.phone.listen(), await other.listen()];

  await world.report({ machineId: 'M1', slots: LOW });
  await eventually(() => stream.events.includes('alerts'), 'an event with no timer running');
  await world.pass(MINUTE);
  await world.report({ machineId: 'M2' });
  await world.pass(999);
  await eventually(() => otherStream.events.length > 0, 'an event for the other user');
  assert.ok(stream.events.length <= 3, 'a second machines event waits out the second');
  await world.pass(1);
  await eventually(() => stream.events.length === 4 && otherStream.events.length > 0, 'the events');
  assert.deepEqual(stream.events, ['alerts', 'alerts', 'machines', 'machines']);
  assert.deepEqual(otherStream.events, ['machines']);
  assert.match(stream.lines[0], /^:/);
});

test('a session slides over 30 days, and a new password ends the others', async (t) => {
  const world = await startWorld(t);
  const signIn = (password) =>
    world.client().send('POST', '/sessions', { email: ' Technician@Example.com', password });
  const statusOf = async (device) => (await device.send('GET', '/preferences')).status;
  assert.equal((await signIn('not the password')).status, 401);
  const tablet = world.client((await signIn(PASSWORD)).body.token);

  await world.pass(29 * DAY);
  assert.equal(await statusOf(tablet), 200);
  await tablet.call('PUT', '/preferences', {});
  await world.pass(29 * DAY);
  assert.deepEqual([await statusOf(tablet), await statusOf(world.phone)], [200, 401]);

  const laptop = await world.addDevice(world.phone.user);
  const password = `${PASSWORD} again`;
  assert.equal((await tablet.send('PUT', '/password', { password })).status, 403);
  await tablet.call('PUT', '/password', { password, currentPassword: PASSWORD });
  assert.deepEqual([await statusOf(tablet), await statusOf(laptop)], [200, 401]);
  assert.equal((await signIn(password)).status, 200);
});
