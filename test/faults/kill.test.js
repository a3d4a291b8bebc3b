import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { POSTGRES_MISSING } from '../../server/test/support/postgresCluster.js';
import { startRig } from './support/rig.js';

const KILLS = Number(process.env.VMM_TEST_KILLS ?? 3);

// Just after an acknowledgement, and then at every phase of the next commits.
const someMoment = (round) => sleep((round * 37) % 100);

test(`the server is killed ${KILLS} times under load`, async (t) => {
  const rig = await startRig(t, { machines: 1000 + 100 * KILLS });
  for (let round = 0; round < KILLS; round++) {
    await someMoment(round);
    await rig.servers[0].stop('SIGKILL');
    await rig.startServer(0);
    await rig.traffic.flows();
  }
  await rig.verify(t);
});

test('the server is asked to stop under load', async (t) => {
  const rig = await startRig(t);
  assert.equal(await rig.servers[0].stop('SIGTERM'), 0);
  await rig.startServer(0);
  await rig.verify(t);
});

test('each of two servers is killed in turn', { skip: POSTGRES_MISSING }, async (t) => {
  const rig = await startRig(t, { on: 'own postgres', servers: 2, machines: 2000 + 300 * KILLS });
  for (let round = 0; round < KILLS; round++) {
    await someMoment(round);
    await rig.servers[round % 2].stop('SIGKILL');
    await rig.traffic.flows();
    await rig.startServer(round % 2);
    await rig.traffic.flows();
  }
  await rig.verify(t);
});
