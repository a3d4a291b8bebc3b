import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/time/units.js';
import { issueCode } from '../users/oneTimeCodes.js';
import { countStatuses, times, visitorAt } from './support/crowd.js';
import { machineIds, PASSWORD, startWorld } from './support/world.js';

const email = 'technician@example.com';
const [STORE, HOME] = ['192.0.2.1', '192.0.2.2'];
const BEHIND_PROXY = { trustProxy: ['loopback'] };

const signIn = (visitor, fields) => visitor.send('POST', '/sessions', { email, ...fields });
const guessCodes = (visitor, count, fields) =>
  countStatuses(times(count, () => signIn(visitor, { code: '0', ...fields })));

test('parallel guesses get exactly ten tries, and then a time to come back', async (t) => {
  const world = await startWorld(t);
  const visitor = world.client();
  const spellings = [email, email.toUpperCase(), ` ${email}`];
  const guess = (n) => signIn(visitor, { email: spellings[n % 3], password: `guess ${n}` });
  assert.deepEqual(await countStatuses(times(30, guess)), { 401: 10, 429: 20 });

  world.clock.advance(5 * MINUTE);
  await world.restart();
  const refused = await signIn(visitor, { password: PASSWORD });
  assert.equal(refused.status, 429);
  assert.equal(refused.headers.get('retry-after'), '600');
  assert.deepEqual(refused.body, {
    code: 'rate_limited',
    message: 'Too many attempts. Try again in 10 minutes.',
  });

  const code = await issueCode(world.database, world.phone.user.id);
  assert.equal((await signIn(visitor, { code })).status, 200, 'a code still works');
  world.clock.advance(10 * MINUTE);
  assert.equal((await signIn(visitor, { password: PASSWORD })).status, 200);
});

test('an unknown e-mail address is limited as a known one is', async (t) => {
  const visitor = (await startWorld(t)).client();
  const statuses = await guessCodes(visitor, 12, { email: 'nobody@example.com' });
  assert.deepEqual(statuses, { 401: 10, 429: 2 });
});

test('a shift signs in at once from one address, beside a colleague who is locked out', async (t) => {
  const world = await startWorld(t);
  const visitor = world.client();
  const shift = [];
  for (let n = 0; n < 120; n++) {
    const { user } = await world.addUser(`staff${n}@example.com`, []);
    shift.push({ email: user.email, code: await issueCode(world.database, user.id) });
  }
  assert.deepEqual(await guessCodes(visitor, 150), { 401: 10, 429: 140 });
  assert.deepEqual(await countStatuses(shift.map((each) => signIn(visitor, each))), { 200: 120 });
});

test('right passwords count against nobody', async (t) => {
  const visitor = (await startWorld(t)).client();
  const statuses = await countStatuses(times(12, () => signIn(visitor, { password: PASSWORD })));
  assert.deepEqual(statuses, { 200: 12 });
});

test('one address gets 100 wrong guesses over all accounts, and an IPv6 /64 is one', async (t) => {
  const world = await startWorld(t, BEHIND_PROXY);
  const guessFrom = (address, n) =>
    signIn(visitorAt(world, address), { email: `user${n}@example.com`, code: '0' });
  const statuses = await countStatuses(times(105, (n) => guessFrom(`2001:db8::${n}`, n)));
  assert.deepEqual(statuses, { 401: 100, 429: 5 });
  assert.equal((await guessFrom('2001:db8:0:1::1', 0)).status, 401);
});

test('strangers cannot lock a user out of a place where the user has signed in', async (t) => {
  const world = await startWorld(t, BEHIND_PROXY);
  const signInAt = async (address) => {
    const code = await issueCode(world.database, world.phone.user.id);
    return (await signIn(visitorAt(world, address), { code })).status;
  };
  await guessCodes(visitorAt(world, '198.51.100.0'), 120);
  assert.equal(await signInAt(STORE), 200, 'one address locks out only itself');

  for (let n = 1; n < 10; n++) await guessCodes(visitorAt(world, `198.51.100.${n}`), 10);
  assert.equal(await signInAt(HOME), 429, 'many addresses share 100 guesses');
  assert.equal(await signInAt(STORE), 200);
});

for (const trustProxy of [undefined, ['192.0.2.200']]) {
  test(`X-Forwarded-For earns no more tries when the trusted proxy is ${trustProxy}`, async (t) => {
    const world = await startWorld(t, { trustProxy });
    const guess = (n) => signIn(visitorAt(world, `198.51.100.${n}`), { code: '0' });
    assert.deepEqual(await countStatuses(times(12, guess)), { 401: 10, 429: 2 });
  });
}

test('what a client adds to X-Forwarded-For before the proxy does is not believed', async (t) => {
  const world = await startWorld(t, BEHIND_PROXY);
  const guess = (n) => signIn(visitorAt(world, `198.51.100.${n}, ${STORE}`), { code: '0' });
  assert.deepEqual(await countStatuses(times(12, guess)), { 401: 10, 429: 2 });
});

test('codes are sent five times an hour to one asker, and twenty times to strangers', async (t) => {
  const world = await startWorld(t, BEHIND_PROXY);
  const ask = (address) => visitorAt(world, address).send('POST', '/one-time-codes', { email });
  assert.deepEqual(await countStatuses(times(8, () => ask(STORE))), { 202: 5, 429: 3 });
  const strangers = times(20, (n) => ask(`198.51.100.${n}`));
  assert.deepEqual(await countStatuses(strangers), { 202: 15, 429: 5 });
  world.clock.advance(HOUR);
  assert.equal((await ask(STORE)).status, 202);
});

test('Add machine allows ten wrong codes a user, and any number of right ones', async (t) => {
  const ids = machineIds(30);
  const world = await startWorld(t, { machines: ids });
  const admin = await world.addUser('admin@example.com', []);
  const add = (client, machineId, code = world.secrets[machineId].accessCode) =>
    client.send('POST', '/machine-access', { machineId, code });

  assert.deepEqual(await countStatuses(times(9, () => add(admin, 'M1', 'wrong'))), { 404: 9 });
  assert.deepEqual(await countStatuses(ids.map((id) => add(admin, id))), { 200: 30 });
  const otherDevice = await world.addDevice(admin.user);
  const guesses = times(5, () => add(otherDevice, 'M1', 'wrong'));
  assert.deepEqual(await countStatuses(guesses), { 404: 1, 429: 4 });
  assert.equal((await add(admin, 'M1')).status, 429);
  assert.equal((await add(world.phone, 'M1')).status, 200);
});

test('a stolen session gets ten guesses at the password, and its owner can still end it', async (t) => {
  const world = await startWorld(t);
  const thief = await world.addDevice(world.phone.user);
  const change = (client, currentPassword) =>
    client.send('PUT', '/password', { password: 'a new password', currentPassword });
  const statuses = await countStatuses(times(12, () => change(thief, 'guess')));
  assert.deepEqual(statuses, { 403: 10, 429: 2 });
  assert.equal((await change(world.phone, PASSWORD)).status, 204);
  assert.equal((await change(thief, PASSWORD)).status, 401);
});
