import assert from 'node:assert/strict';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { assertRefused, contract } from './contract.js';

const muteOf = ({ muted, mutedUntil }) => [muted, mutedUntil];

contract(
  'a mute with an end holds alerts back, and then ends by itself',
  async ({ backend, api }) => {
    const mutedUntil = toIso(backend.now() + HOUR);
    const access = await api.patch('/machine-access/BL-42', { muted: true, mutedUntil });
    assert.deepEqual(muteOf(access), [true, mutedUntil]);
    backend.silence('BL-42');
    await backend.advance(HOUR - MINUTE);
    assert.deepEqual((await api.post('/deliveries', { permission: 'granted' })).alerts, []);
    const { cursor, machines } = await api.get('/machines');
    assert.deepEqual(muteOf(machines[0]), [true, mutedUntil]);

    await backend.advance(MINUTE);
    const changed = (await api.get('/machines', { since: cursor })).machines;
    assert.deepEqual(changed.map(muteOf), [[false, null]]);
  },
);

contract(
  'a mute replaces the one before, and its end must make sense',
  async ({ backend, api }) => {
    const after = (ms) => toIso(backend.now() + ms);
    const set = async (body) => muteOf(await api.patch('/machine-access/BL-42', body));
    assert.deepEqual(await set({ mutedUntil: after(DAY) }), [true, after(DAY)]);
    assert.deepEqual(await set({ watched: false }), [true, after(DAY)]);
    assert.deepEqual(await set({ muted: true }), [true, null]);
    assert.deepEqual(await set({ muted: true, mutedUntil: after(-HOUR) }), [false, null]);
    await assertRefused(set({ muted: false, mutedUntil: after(DAY) }), 400, 'invalid_input');
    await assertRefused(set({ mutedUntil: after(400 * DAY) }), 400, 'invalid_input');
  },
);

contract(
  'a machine is added in any letter case, and is watched afterwards',
  async ({ backend, api }) => {
    const code = await backend.addMachine({ id: 'Mix-4a' });
    const add = (machineId) => api.post('/machine-access', { machineId, code });
    assert.equal((await add(' mix-4a ')).machineId, 'Mix-4a');
    await api.patch('/machine-access/Mix-4a', { watched: false });
    assert.equal((await add('MIX-4A')).watched, true);
  },
);
