import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time/units.js';
import { issueCode } from '../users/oneTimeCodes.js';
import { eventually } from './support/client.js';
import { runVmm } from './support/commandLine.js';
import { startMailWorld } from './support/mailWorld.js';
import { startWorld } from './support/world.js';

const EMAIL = 'technician@example.com';
const NEW_PASSWORD = { password: 'a new long password' };

const askForCode = (world, email = EMAIL) =>
  world.client().send('POST', '/one-time-codes', { email });
const signIn = (world, code, email = EMAIL) =>
  world.client().send('POST', '/sessions', { email, code });
const statusOf = async (world, code, email) => (await signIn(world, code, email)).status;
const newCode = (world) => issueCode(world.database, world.phone.user.id);

test('an e-mailed code signs in once, whatever its case and spacing, and is stored hashed', async (t) => {
  const world = await startMailWorld(t);
  assert.equal((await world.phone.get('/sessions/current')).emailAvailable, true);
  assert.equal((await askForCode(world, ' Technician@Example.com')).status, 202);
  const message = await eventually(() => world.smtp.messages[0], 'the code');
  assert.deepEqual(message.recipients, [EMAIL]);
  const [, first, second] = /Your code: (\w{4})-(\w{4})/.exec(message.text);

  const stored = await world.database.db.selectFrom('oneTimeCodes').selectAll().execute();
  assert.doesNotMatch(JSON.stringify([stored, world.logs]), new RegExp(`${first}-?${second}`));
  const typed = ` ${first} ${second} `.toLowerCase();
  const replies = await Promise.all([signIn(world, typed), signIn(world, typed)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
});

test('an unknown address gets the same replies, and no mail', async (t) => {
  const world = await startMailWorld(t);
  const seen = ({ status, body }) => ({ status, body });
  const stranger = 'stranger@example.com';
  assert.deepEqual(seen(await askForCode(world, stranger)), seen(await askForCode(world)));
  await world.restart();
  assert.deepEqual(
    world.smtp.messages.map(({ recipients }) => recipients),
    [[EMAIL]],
  );
  assert.deepEqual(
    seen(await signIn(world, 'WRONG', stranger)),
    seen(await signIn(world, 'WRONG')),
  );
});

test('the reply does not wait for the SMTP server, and a failure is only logged', async (t) => {
  const world = await startMailWorld(t);
  let refuse;
  world.smtp.onMessage = () => new Promise((_, reject) => (refuse = reject));
  assert.equal((await askForCode(world)).status, 202);
  (await eventually(() => refuse, 'the message'))(new Error('Mailbox busy'));
  await eventually(() => world.logs.some(({ reason }) => /Mailbox busy/.test(reason)), 'the log');
});

test('a code lasts 10 minutes', async (t) => {
  const world = await startWorld(t);
  for (const [wait, status] of [
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 401],
  ]) {
    const code = await newCode(world);
    world.clock.advance(wait);
    assert.equal(await statusOf(world, code), status);
  }
});

for (const [wrongTries, status] of [
  [4, 200],
  [5, 401],
]) {
  test(`after ${wrongTries} wrong tries at once, the right code gets ${status}`, async (t) => {
    const world = await startWorld(t);
    const code = await newCode(world);
    await Promise.all(Array.from({ length: wrongTries }, () => signIn(world, 'WRONG')));
    assert.equal(await statusOf(world, code), status);
  });
}

test("a code is void once replaced, and is of no use with another user's address", async (t) => {
  const world = await startWorld(t);
  const other = await world.addUser('manager@example.com');
  await issueCode(world.database, other.user.id);
  const [old, code] = [await newCode(world), await newCode(world)];
  assert.equal(await statusOf(world, old), 401);
  assert.equal(await statusOf(world, code, other.user.email), 401);
  assert.equal(await statusOf(world, code), 200);
});

test('for 30 minutes after a sign-in by code, a new password needs no old one', async (t) => {
  const world = await startWorld(t);
  for (const [wait, status] of [
    [30 * MINUTE, 403],
    [30 * MINUTE - 1, 204],
  ]) {
    const device = world.client((await signIn(world, await newCode(world))).body.token);
    world.clock.advance(wait);
    assert.equal((await device.send('PUT', '/password', NEW_PASSWORD)).status, status);
  }
  await world.client().call('POST', '/sessions', { email: EMAIL, ...NEW_PASSWORD });
});

test("without SMTP, asking for a code leaves the operator's code valid", async (t) => {
  const world = await startWorld(t, { start: new Date().toISOString() });
  const { stdout } = await runVmm(world.scratch.location, ['users', 'issue-code', EMAIL]);
  assert.equal((await askForCode(world)).status, 202);
  assert.equal(await statusOf(world, stdout.trim()), 200);

  const unknown = await runVmm(world.scratch.location, ['users', 'issue-code', 'x@example.com']);
  assert.equal(unknown.code, 1);
  assert.match(unknown.stderr, /There is no user x@example.com/);
});

test('a code that could not be sent replaces nothing, and one that was sent does', async (t) => {
  const world = await startMailWorld(t);
  const codeIn = ({ text }) => /Your code: (\S+)/.exec(text)[1];
  async function ask() {
    await askForCode(world);
    await world.service.mailer.codesSent();
  }
  const operators = await newCode(world);
  let unsent;
  world.smtp.onMessage = (message) => {
    unsent = codeIn(message);
    throw new Error('Mailbox busy');
  };
  await ask();
  assert.deepEqual([await statusOf(world, unsent), await statusOf(world, operators)], [401, 200]);

  const replaced = await newCode(world);
  world.smtp.onMessage = () => {};
  await ask();
  const sent = codeIn(world.smtp.messages[0]);
  assert.deepEqual([await statusOf(world, replaced), await statusOf(world, sent)], [401, 200]);
});
