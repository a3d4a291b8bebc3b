import assert from 'node:assert/strict';
import { SMALL_FLEET, TECHNICIAN } from '../../app/standIn/fixtures.js';
import { MINUTE } from '../../rules/time/units.js';
import { contract } from './contract.js';

const ask = async (api) => (await api.post('/deliveries', { permission: 'granted' })).alerts;

async function goOffline(backend, machines) {
  for (const { id } of machines) backend.silence(id);
  await backend.advance(11 * MINUTE);
}

contract('ntfy is off until the operator sets it up', async ({ api }) => {
  const { ntfy, email } = await api.get('/channels');
  assert.deepEqual([ntfy, email.failure], [{ available: false, url: null, failure: null }, null]);
  assert.deepEqual(await api.post('/channels/test', { channel: 'ntfy' }), {
    sent: false,
    reason: 'Your administrator has not set this up on the server.',
  });
});

contract('a summary is current until each of its alerts is fixed or read', async (given) => {
  const { backend, api } = given;
  await goOffline(backend, SMALL_FLEET.slice(0, 2));
  const [{ id, summaryId, alertIds, machineId }] = await ask(api);
  await api.patch('/alerts', { ids: [id], delivered: true });
  const notifications = [{ id, summaryId }, { id: 'unknown' }];
  const current = async () => (await api.post('/deliveries/current', { notifications })).ids;
  assert.deepEqual(await current(), [id]);

  await backend.report({ machineId });
  assert.deepEqual(await current(), [id]);
  await api.patch('/alerts', { ids: [alertIds[1]], read: true });
  assert.deepEqual(await current(), []);
});

contract('signing out and in on one installation rings nothing again', async (given) => {
  const { backend, withToken } = given;
  async function signIn(installationId) {
    const proof = { email: TECHNICIAN.email, password: backend.password, installationId };
    return withToken((await withToken().post('/sessions', proof)).token);
  }
  const first = await signIn('one phone');
  await goOffline(backend, SMALL_FLEET.slice(0, 1));
  await first.patch('/alerts', { ids: [(await ask(first))[0].id], delivered: true });
  await first.delete('/sessions/current');

  assert.deepEqual(await ask(await signIn('one phone')), []);
  // A client that names itself after a channel is a device like any other.
  assert.equal((await ask(await signIn('email'))).length, 1);
});
