import assert from 'node:assert/strict';
import { test } from 'node:test';
import createApi from '../../app/api/createApi.js';
import { SMALL_FLEET } from '../../app/standIn/fixtures.js';
import backends from './backends.js';

/** The app's own axios client, whose `get`, `post` and so on resolve to the reply's body. */
function connect({ server, adapter }, token) {
  const api = createApi({ server, token, adapter });
  // The tests' server is on this computer, whatever proxy the environment names.
  api.defaults.proxy = false;
  const send = (method) => async (url, data) => (await api.request({ method, url, data })).data;
  return {
    raw: api,
    get: async (url, params) => (await api.get(url, { params })).data,
    post: send('post'),
    put: send('put'),
    patch: send('patch'),
    delete: send('delete'),
  };
}

/** One test for each backend. `run` gets `{backend, api, withToken, anotherDevice}`. */
export function contract(name, run, machines = SMALL_FLEET) {
  for (const [kind, start] of Object.entries(backends)) {
    test(`${kind}: ${name}`, async (t) => {
      const backend = await start(t, machines);
      const withToken = (token) => connect(backend, token);
      const anotherDevice = async () => withToken(await backend.newToken());
      await run({ backend, api: await anotherDevice(), withToken, anotherDevice });
    });
  }
}

export const assertRefused = (request, status, code) =>
  assert.rejects(request, ({ response }) => {
    assert.deepEqual([response.status, response.data.code], [status, code]);
    assert.equal(typeof response.data.message, 'string');
    return true;
  });
