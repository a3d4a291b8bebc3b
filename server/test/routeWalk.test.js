import assert from 'node:assert/strict';
import { test } from 'node:test';
import { furnishedWorld, PRIVATE } from './support/furnished.js';
import { exampleOf } from './support/malformed.js';
import { documentedRoutes, replyFault, sendRequest } from './support/openApi.js';

// Every route comes from the OpenAPI document, so a new one is walked without a change here.

const PUBLIC = [
  'GET /health',
  'GET /openapi.json',
  'GET /sign-in-methods',
  'POST /one-time-codes',
  'POST /sessions',
];
// These take a secret, which no schema can supply.
const NEED_A_SECRET = ['POST /sessions', 'PUT /password', 'POST /machine-access'];

/** The least and the most that a route takes, and the least with each query field on its own. */
function examplesFor({ schema }, known) {
  const [least, most] = [false, true].map((isFull) => exampleOf(schema, known, isFull));
  const withField = ([name, value]) => ({ ...least, query: { ...least.query, [name]: value } });
  return [least, most, ...Object.entries(most.query).map(withField)];
}

async function* walk(world) {
  for (const route of await documentedRoutes(world)) {
    for (const parts of examplesFor(route, world.known)) {
      yield { ...route, send: (token) => sendRequest(world, route, parts, token) };
    }
  }
}

// A new one each time, since one of the routes signs out.
const sessionOf = async (world, { user }) => (await world.addDevice(user)).token;

test('only five routes are public', async (t) => {
  const routes = await documentedRoutes(await furnishedWorld(t));
  const open = routes.filter(({ tokenKind }) => !tokenKind).map(({ name }) => name);
  assert.deepEqual(open.sort(), PUBLIC);
});

test('every other route refuses no token, a dead token and the wrong kind of token', async (t) => {
  const world = await furnishedWorld(t);
  const signedOut = await world.addDevice(world.phone.user);
  await signedOut.call('DELETE', '/sessions/current');
  const { reportToken, accessCode } = world.secrets['BL-42'];
  const neverValid = [undefined, signedOut.token, accessCode, `${world.relay.token}x`];
  const wrongKinds = {
    session: [reportToken, world.relay.token, world.relay.token.replace('_r_', '_s_')],
    reporter: [world.phone.token, world.phone.token.replace('_s_', '_r_')],
  };
  for await (const { name, tokenKind, send } of walk(world)) {
    if (!tokenKind) continue;
    for (const token of [...neverValid, ...wrongKinds[tokenKind]]) {
      const { status, text } = await send(token);
      assert.deepEqual([status, JSON.parse(text).code], [401, 'unauthorized'], name);
    }
  }
});

test("no route tells another user of the owner's data, or lets them change it", async (t) => {
  const world = await furnishedWorld(t);
  const { phone, stranger, known } = world;
  const ownersView = () =>
    Promise.all(['/machines/BL-42', '/alerts', '/preferences'].map((path) => phone.get(path)));
  const before = await ownersView();
  const secrets = [...Object.values(PRIVATE), ...known.ids, phone.user.id, phone.user.email];

  for await (const { name, tokenKind, send } of walk(world)) {
    const isReport = tokenKind === 'reporter';
    const token = isReport ? world.secrets.OTHER.reportToken : await sessionOf(world, stranger);
    const { status, text } = await send(token);
    assert.ok(status < 500, name);
    // A refusal may repeat the ID that was asked for.
    const told = status < 400 && !isReport ? [...secrets, 'BL-42', '"first"'] : secrets;
    for (const secret of told) {
      if (name !== 'GET /openapi.json')
        assert.ok(!text.includes(secret), `${name} tells ${secret}`);
    }
    if (name.includes('{')) assert.equal(status, 404, name);
  }
  assert.deepEqual(await ownersView(), before);
  assert.ok((await phone.ask()).length > 0, "the owner's waiting alert still rings");
});

test('the same requests work for the owner, and each reply is as documented', async (t) => {
  const world = await furnishedWorld(t);
  const [all, worked] = [new Set(), new Set(NEED_A_SECRET)];
  for await (const route of walk(world)) {
    const isReport = route.tokenKind === 'reporter';
    const { reportToken } = world.secrets['BL-42'];
    const reply = await route.send(isReport ? reportToken : await sessionOf(world, world.phone));
    assert.equal(replyFault(route, reply), undefined, route.name);
    all.add(route.name);
    if (reply.status < 300) worked.add(route.name);
  }
  assert.deepEqual(worked, all);
});
