import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../rules/test/support/seeded.js';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { rotateAccessCode } from '../fleet/administer.js';
import { FleetModel, MACHINES, STORES, stories, USERS } from './support/fleetStory.js';
import { exampleOf } from './support/malformed.js';
import { documentedRoutes, sendRequest, urlOf } from './support/openApi.js';
import { startWorld } from './support/world.js';

const FIRST_DAY = '2027-01-05';
const STORIES = Number(process.env.VMM_STORIES ?? 3);

const ACTIONS = {
  import: (world, { machine, store, territory, interval }, model) => {
    const own = { siteName: model.lastStay(machine).mark, cleaningIntervalHours: interval };
    return world.addMachines([{ id: machine, ...store, territory, ...own }]);
  },
  remove: (world, { machine }) => world.removeMachine(machine),
  grant: (world, { user, scope }) => world.grant(world.devices[user].user, scope),
  revoke: (world, { user, scope }) => world.revoke(world.devices[user].user, scope),
  rotateCode: async (world, { machine }) => {
    world.secrets[machine].accessCode = await rotateAccessCode(world.database, machine);
  },
  addByCode: (world, { user, machine }) => {
    const body = { machineId: machine, code: world.secrets[machine].accessCode };
    return world.devices[user].call('POST', '/machine-access', body);
  },
};

/** Leaves each stay's mark on a cleaning, a note and a problem, and lets an outage follow. */
async function live(world, model) {
  await world.pass(MINUTE);
  for (const stay of model.stays.filter(({ isOver }) => !isOver)) {
    const { machine: machineId, mark } = stay;
    const path = `/machines/${machineId}`;
    const id = `${mark}-${world.clock.now()}`;
    const cleanings = [{ at: world.at(), result: 'complete' }];
    await world.report({
      machineId,
      cleanings,
      slots: [{ slot: 1, flavorName: mark, quantityPct: 0 }],
    });
    await world.owner.call('POST', `${path}/notes`, { id, text: mark });
    await world.owner.call('POST', `${path}/cleanings`, { id, at: world.at(), note: mark });
    await world.pass(2 * MINUTE);
    await world.report({ machineId, slots: [{ slot: 1, flavorName: 'Chai', quantityPct: 90 }] });
    stay.runs = (stay.runs ?? 0) + 2;
  }
  await world.pass(17 * HOUR);
}

const isReading = ({ method, name, tokenKind }) =>
  tokenKind === 'session' && (method === 'GET' || /^POST \/(cleaning-log|deliveries$)/.test(name));

/** Each request that reads, from the OpenAPI document, bare and aimed at each machine and store. */
async function readingRequests(world, today) {
  const requests = new Map();
  for (const route of (await documentedRoutes(world)).filter(isReading)) {
    for (const [index, { accountId, storeNumber }] of STORES.entries()) {
      const [id, filters] = [MACHINES[index], route.schema.properties.query.properties];
      const known = {
        id,
        machineIds: MACHINES,
        accountId,
        storeNumber,
        from: FIRST_DAY,
        to: today,
      };
      const least = exampleOf(route.schema, { ...known, date: today }, false);
      const aims = [
        {},
        { machineId: id },
        { accountId, storeNumber },
        { accountId },
        { search: 'mark' },
      ];
      aims.push({ from: FIRST_DAY, to: today }, { by: 'store', days: 30 }, { limit: 100 });
      for (const aim of aims.filter((each) => Object.keys(each).every((name) => name in filters))) {
        const parts = { ...least, query: { ...least.query, ...aim } };
        requests.set(`${route.method} ${urlOf(route, parts)}`, (token) =>
          sendRequest(world, route, parts, token),
        );
      }
    }
  }
  return requests;
}

async function checkMachines(device, stays) {
  const expected = stays.filter(({ isOver }) => !isOver).map(({ machine }) => machine);
  const { machines } = await device.get('/machines');
  assert.deepEqual(
    machines.map(({ id }) => id),
    expected.sort(),
  );
}

async function checkPast(world, model, user) {
  const [device, seen] = [world.devices[user], model.staysSeenBy(user)];
  const wordsOf = ({ machine, mark, store }) => [
    machine,
    mark,
    store.storeNumber,
    store.accountName,
  ];
  const allowed = new Set(seen.flatMap(wordsOf));
  const secrets = model.stays.flatMap(wordsOf).filter((word) => !allowed.has(word));
  const today = world.at(DAY).slice(0, 10);
  for (const [request, send] of await readingRequests(world, today)) {
    const { status, text } = await send(device.token);
    assert.ok(status < 500, request);
    // A refusal may repeat what was asked for.
    if (status >= 400) continue;
    for (const secret of secrets) assert.ok(!text.includes(secret), `${request} tells ${secret}`);
  }
  const runs = seen.reduce((sum, stay) => sum + (stay.runs ?? 0), 0);
  const log = await device.get(`/cleaning-log.csv?from=${FIRST_DAY}&to=${today}`);
  const { summaries } = await device.get(`/daily-summaries?from=${FIRST_DAY}&to=${today}`);
  assert.equal(log.split(',Complete,').length - 1, runs);
  assert.equal(
    summaries.reduce((sum, { cleaningsDone }) => sum + cleaningsDone, 0),
    runs,
  );
}

async function pastOf({ owner }, to) {
  const { summaries } = await owner.get(`/daily-summaries?from=${FIRST_DAY}&to=${to}`);
  return {
    log: await owner.get(`/cleaning-log.csv?from=${FIRST_DAY}&to=${to}`),
    summaries: summaries.filter(({ observedMs }) => observedMs > 0),
  };
}

async function play(story) {
  const endings = [];
  const world = await startWorld(
    { after: (end) => endings.push(end) },
    { machines: [], start: '2027-01-07T14:00:00Z' },
  );
  try {
    world.owner = await world.addUser('owner@example.com', { all: true });
    world.devices = await Promise.all(USERS.map((n) => world.addUser(`${n}@example.com`, [])));
    const model = new FleetModel();
    const pasts = new Map();
    for (const [index, step] of story.entries()) {
      if (!model.allows(step)) continue;
      model[step.kind](step);
      await ACTIONS[step.kind](world, step, model);
      for (const user of USERS) await checkMachines(world.devices[user], model.staysSeenBy(user));
      if (index < MACHINES.length - 1) continue;
      await live(world, model);
      // That day is over in every zone.
      const over = world.at(-1.5 * DAY).slice(0, 10);
      if (!pasts.has(over)) pasts.set(over, await pastOf(world, over));
      if (step.kind === 'revoke') await checkPast(world, model, step.user);
    }
    for (const user of USERS) await checkPast(world, model, user);
    for (const [day, past] of pasts) assert.deepEqual(await pastOf(world, day), past);
  } finally {
    for (const end of endings) await end();
  }
}

test('through any changes, no past log changes and nobody sees beyond their grants', () =>
  holds(fc.asyncProperty(fc.noShrink(stories), play), STORIES));
