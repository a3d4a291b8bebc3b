import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import createApi from '../../app/api/createApi.js';
import { errorText, isRefusal } from '../../app/api/errors.js';

async function apiOf(t, respond, options) {
  const server = createServer((request, response) => respond(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return createApi({ server: `http://127.0.0.1:${server.address().port}`, ...options });
}

const failureOf = (request) => request.then(assert.fail, (error) => error);

test('a silent line is given up on, and a slow reply that keeps arriving is not', async (t) => {
  const silent = await apiOf(t, () => {});
  assert.equal(errorText(await failureOf(silent.get('/', { timeout: 50 }))), 'No connection');

  const slow = await apiOf(t, async (response) => {
    for (const part of `[${'1,'.repeat(15)}1]`) await sleep(100, response.write(part));
    response.end();
  });
  assert.equal((await slow.get('/', { timeout: 2500 })).data.length, 16);
});

const JSON_ERROR = (code, message) => JSON.stringify({ code, message });

for (const [status, body, words, refused] of [
  [401, JSON_ERROR('unauthorized', 'Send a Bearer header'), /^Your session has ended/, false],
  [403, '<h1>Forbidden</h1>', /blocked the request/, false],
  [403, '{"message":"Forbidden"}', /blocked the request/, false],
  [409, JSON_ERROR('already_claimed', 'Someone is on it.'), /^Someone is on it/, true],
  [429, JSON_ERROR('rate_limited', 'Wait a minute'), /^Wait a minute/, false],
  [500, JSON_ERROR('internal', 'A fault'), /^The server had a problem/, false],
  [503, '<h1>Unavailable</h1>', /^The server had a problem/, false],
  [502, '<h1>Bad gateway</h1>', /^No connection/, false],
]) {
  test(`a ${status} with ${body} is told in plain words`, async (t) => {
    const api = await apiOf(t, (response) => response.writeHead(status).end(body));
    const error = await failureOf(api.get('/'));
    assert.match(errorText(error), words);
    assert.equal(isRefusal(error), refused);
  });
}

test('a request that a sign-out cut short says that the session has ended', async (t) => {
  const session = new AbortController();
  const api = await apiOf(t, () => session.abort(), { signal: session.signal });
  assert.match(errorText(await failureOf(api.put('/'))), /^Your session has ended/);
});
