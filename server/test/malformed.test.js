import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../../rules/time/units.js';
import { furnishedWorld } from './support/furnished.js';
import { damage, spoiledRequests } from './support/malformed.js';
import { documentedRoutes, replyFault, sendRaw, urlOf } from './support/openApi.js';

const REQUESTS = Number(process.env.VMM_TEST_REQUESTS ?? 10_000);
const SEED = Number(process.env.VMM_SEED ?? 1);

// By the number of fields, except that checking a password is slow on purpose.
function weightOf({ schema }) {
  const json = JSON.stringify(schema);
  return json.includes('"password"') ? 2 : 2 * json.split('"type"').length;
}

function requestsFor(route, known) {
  const toRequest = ([parts, damaging]) => {
    const request = { url: urlOf(route, parts), payload: JSON.stringify(parts.body) };
    return { route, method: route.method, ...request, ...damaging?.(request) };
  };
  const sometimes = fc.oneof({ arbitrary: fc.constant(undefined), weight: 6 }, damage);
  return fc.tuple(spoiledRequests(route, known), sometimes).map(toRequest);
}

test(`${REQUESTS} malformed requests get documented replies, and never a 5xx`, async (t) => {
  const world = await furnishedWorld(t, { trustProxy: ['loopback'] });
  const routes = await documentedRoutes(world);
  const weighted = routes.map((route) => ({
    arbitrary: requestsFor(route, world.known),
    weight: weightOf(route),
  }));
  const requests = fc.sample(fc.oneof(...weighted), {
    seed: SEED,
    numRuns: REQUESTS,
    unbiased: true,
  });

  const faults = new Map();
  const statuses = {};
  const reached = new Set();
  for (const [index, { route, ...request }] of requests.entries()) {
    // Time passes, so that deadlines act on what was stored and rate limits let requests through.
    if (index % 100 === 0) await world.pass(4 * MINUTE);
    const signsOut = route.name === 'DELETE /sessions/current';
    const device = signsOut ? await world.addDevice(world.phone.user) : world.phone;
    const { token } = route.tokenKind === 'reporter' ? world.relay : device;
    const reply = await sendRaw(world, { ...request, token });
    statuses[reply.status] = (statuses[reply.status] ?? 0) + 1;
    if (reply.status !== 400) reached.add(route.name);
    // A spoiled path can lead to another route, whose success looks different.
    const strayed = reply.status < 400 && /\/(\?|$)/.test(request.url);
    const fault = reply.status >= 500 ? reply.text : !strayed && replyFault(route, reply);
    if (fault) faults.set(`${route.name}: ${fault}`, JSON.stringify(request).slice(0, 400));
  }
  t.diagnostic(JSON.stringify(statuses));
  await world.pass(MINUTE);
  const errors = world.logs.filter(({ level }) => level >= 50).map(({ err }) => err?.stack);
  assert.deepEqual(
    { faults: [...faults], errors: [...new Set(errors)] },
    { faults: [], errors: [] },
  );
  const unreached = routes.map(({ name }) => name).filter((name) => !reached.has(name));
  assert.deepEqual(unreached, [], 'each route has requests that pass its schema');
  assert.ok(statuses[200] > REQUESTS / 10 && statuses[400] > REQUESTS / 10);
  assert.equal((await world.phone.get('/health')).status, 'ok');
});
