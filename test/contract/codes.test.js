import assert from 'node:assert/strict';
import { TECHNICIAN } from '../../app/standIn/fixtures.js';
import { assertRefused, contract } from './contract.js';

const { email } = TECHNICIAN;

contract('asking for a code gets 202, known address or not', async ({ withToken }) => {
  for (const address of [email, 'nobody@example.com']) {
    assert.equal((await withToken().raw.post('/one-time-codes', { email: address })).status, 202);
  }
});

contract('a code works once, and allows a new password', async ({ backend, withToken }) => {
  const proof = { email, code: await backend.issueCode(email) };
  const api = withToken((await withToken().post('/sessions', proof)).token);
  await assertRefused(withToken().post('/sessions', proof), 401, 'invalid_credentials');

  assert.equal((await api.get('/sessions/current')).mayResetPassword, true);
  await api.put('/password', { password: 'a new one, long enough' });
  assert.equal((await api.get('/sessions/current')).mayResetPassword, false);
});
