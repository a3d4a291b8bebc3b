import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { removeUser, setPassword } from '../users/users.js';
import { DEEPEST_NESTING, MOST_CONTAINERS, shapeRefusal } from '../limits/jsonShape.js';
import { StreamQuota } from '../limits/streamQuota.js';
import { eventually } from './support/client.js';
import { countStatuses, times } from './support/crowd.js';
import { scratchDatabase } from './support/database.js';
import { startWorld } from './support/world.js';

const padded = (fields, bytes) => JSON.stringify(fields).padEnd(bytes);
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const reportWith = (json) => `{"machineId":"BL-42","extra":${json}}`;

test('a body is taken up to its limit, and refused one byte later', async (t) => {
  const world = await startWorld(t);
  for (const [client, path, fields, limit, status] of [
    [world.relay, '/reports', { machineId: 'BL-42' }, 5 * 2 ** 20, 200],
    [world.phone, '/deliveries', { permission: 'granted' }, 2 ** 20, 200],
    [world.client(), '/sessions', { email: 'a@example.com', code: '0' }, 16 * 2 ** 10, 401],
  ]) {
    assert.equal((await client.send('POST', path, padded(fields, limit))).status, status);
    // The length alone is refused. Sending the body too would race with the closing connection.
    const { statusCode, json } = await world.service.app.inject({
      method: 'POST',
      url: `/api/v1${path}`,
      headers: { ...client.headers, 'content-type': 'application/json' },
      body: padded(fields, limit + 1),
    });
    assert.equal(statusCode, 413);
    assert.deepEqual(json(), { code: 'too_large', message: `The body is over ${limit} bytes` });
  }
});

test('nesting and the number of objects are limited', async (t) => {
  const { relay } = await startWorld(t);
  const send = async (json) => (await relay.send('POST', '/reports', reportWith(json))).body;
  assert.equal((await send(nested(DEEPEST_NESTING - 1))).accepted, 1);
  assert.match((await send(nested(DEEPEST_NESTING))).message, /more than 32 levels/);
  assert.match((await send(nested(2_000_000))).message, /more than 32 levels/);
  const many = JSON.stringify(Array(MOST_CONTAINERS).fill({}));
  assert.match((await send(many)).message, /more than 200000 objects/);
});

test('a number in a URL cannot pass its limit by being infinite', async (t) => {
  const { phone } = await startWorld(t);
  for (const limit of ['501', '1e999', 'Infinity', '-Infinity']) {
    const { status, body } = await phone.send('GET', `/alerts?limit=${limit}`);
    assert.equal(status, 400, limit);
    assert.match(body.message, /^limit must be/);
  }
});

test('brackets, quotes and backslashes inside text never change the depth', () => {
  const text = fc.string({ unit: fc.constantFrom(...'[]{}"\\é'), maxLength: 60 });
  const layers = fc.array(text, { minLength: DEEPEST_NESTING - 3, maxLength: DEEPEST_NESTING + 3 });
  const isJudgedRight = (texts) => {
    const value = texts.reduce((inner, each, n) => (n % 2 ? [each, inner] : { [each]: inner }), 0);
    const isRefused = Boolean(shapeRefusal(Buffer.from(JSON.stringify(value))));
    assert.equal(isRefused, texts.length > DEEPEST_NESTING);
  };
  fc.assert(fc.property(layers, isJudgedRight), { seed: 7, numRuns: 300 });
});

test('1,000 users stream from one address, and each hears of a change', async (t) => {
  const world = await startWorld(t);
  const streams = [];
  for (let n = 0; n < 1000; n++) {
    streams.push(await (await world.addUser(`staff${n}@example.com`)).listen());
  }
  assert.deepEqual(await countStatuses(streams), { 200: 1000 });
  await world.report({ machineId: 'BL-42' });
  await world.service.runJobs();
  await eventually(() => streams.every(({ events }) => events.includes('machines')), 'events');
});

test('a user may have 100 streams, and closing one frees its place', async (t) => {
  const world = await startWorld(t);
  const streams = await Promise.all(times(103, () => world.phone.listen()));
  assert.deepEqual(await countStatuses(streams), { 200: 100, 429: 3 });
  const { headers, body } = await world.phone.send('GET', '/events');
  assert.equal(headers.get('retry-after'), '30');
  assert.match(body.message, /100 event streams/);
  assert.equal((await (await world.addUser('owner@example.com')).listen()).status, 200);

  streams.find(({ status }) => status === 200).close();
  await eventually(async () => (await world.phone.listen()).status === 200, 'a free place');
});

test('a full server refuses a stream as retryable', () => {
  const quota = new StreamQuota({ inAll: 2 });
  const [free] = ['a', 'b'].map((userId) => quota.take(userId));
  assert.throws(() => quota.take('c'), { status: 503, retryAfterSeconds: 5 });
  free();
  assert.doesNotThrow(() => quota.take('c'));
});

for (const [cause, revoke] of Object.entries({
  'signing out': ({ phone }) => phone.call('DELETE', '/sessions/current'),
  'a new password': ({ database, phone }) => setPassword(database, phone.user.id, 'a new password'),
  'removing the user': ({ database, phone }) => removeUser(database, phone.user.email),
  '30 days without use': ({ clock }) => clock.advance(30 * 86_400_000),
})) {
  test(`${cause} closes the session's stream, and no other`, async (t) => {
    const world = await startWorld(t);
    const stream = await world.phone.listen();
    await revoke(world);
    const other = await (await world.addUser('owner@example.com')).listen();
    await world.service.runJobs();
    await eventually(() => stream.isClosed, 'the stream to close');
    assert.equal((await world.phone.listen()).status, 401);
    assert.equal(world.service.hub.streams.length, 1);
    assert.equal(other.isClosed, false);
  });
}

test('pages, replies and errors carry security headers', async (t) => {
  const { folder: webDir, drop } = await scratchDatabase(null);
  t.after(drop);
  await writeFile(join(webDir, 'index.html'), '<title>App</title>');
  const { service } = await startWorld(t, { webDir });
  for (const path of ['/', '/alerts', '/api/v1/health', '/api/v1/machines', '/api/v1/none']) {
    const { headers } = await fetch(service.url + path, { headers: { origin: 'http://a.test' } });
    assert.match(headers.get('content-security-policy'), /default-src 'self'/, path);
    assert.match(headers.get('strict-transport-security'), /^max-age=\d+$/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('x-frame-options'), 'SAMEORIGIN');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
    assert.equal(headers.get('access-control-allow-origin'), null);
  }
  const { headers } = await fetch(`${service.url}/api/v1/machines`);
  assert.equal(headers.get('cache-control'), 'no-store');
});
