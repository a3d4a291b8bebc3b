import assert from 'node:assert/strict';
import { TECHNICIAN } from '../../app/standIn/fixtures.js';
import { DEFAULT_PREFERENCES } from '../../rules/alerts/preferences.js';
import { assertRefused, contract } from './contract.js';

const { email } = TECHNICIAN;

contract('a password opens a session, and signing out ends it', async ({ backend, withToken }) => {
  const proof = { email: email.toUpperCase(), password: backend.password };
  const { token, user } = await withToken().post('/sessions', proof);
  assert.deepEqual(Object.keys(user).sort(), ['createdAt', 'email', 'id', 'name', 'role']);
  assert.deepEqual([user.email, user.role], [email, 'technician']);

  const api = withToken(token);
  const { emailAvailable, ...current } = await api.get('/sessions/current');
  assert.deepEqual(current, { user, mayResetPassword: false });
  assert.equal(typeof emailAvailable, 'boolean');
  assert.equal((await api.raw.delete('/sessions/current')).status, 204);
  await assertRefused(api.get('/machines'), 401, 'unauthorized');
});

contract('wrong credentials get the same 401, known address or not', async ({ withToken }) => {
  for (const proof of [
    { email, password: 'not the password' },
    { email: 'nobody@example.com', password: 'not the password' },
  ]) {
    await assertRefused(withToken().post('/sessions', proof), 401, 'invalid_credentials');
  }
});

contract('a new password needs the old one, and ends other sessions', async (given) => {
  const { backend, api, withToken } = given;
  const other = await given.anotherDevice();
  const [password, currentPassword] = ['a new one, long enough', backend.password];
  await assertRefused(api.put('/password', { password }), 403, 'wrong_password');
  const tooShort = { password: 'short', currentPassword };
  await assertRefused(api.put('/password', tooShort), 400, 'invalid_input');

  await api.put('/password', { password, currentPassword });

  await assertRefused(other.get('/machines'), 401, 'unauthorized');
  assert.equal((await api.get('/sessions/current')).user.email, email);
  assert.ok((await withToken().post('/sessions', { email, password })).token);
});

contract('preferences keep what a PUT leaves out', async ({ api }) => {
  const { userId, ntfyTopic, ...defaults } = await api.get('/preferences');
  assert.deepEqual(defaults, DEFAULT_PREFERENCES);
  const quiet = { quietStart: '22:00', quietEnd: '07:00', timezone: 'America/Chicago' };

  await api.put('/preferences', quiet);
  const saved = await api.put('/preferences', { typesEnabled: { offline: false } });

  const typesEnabled = { ...DEFAULT_PREFERENCES.typesEnabled, offline: false };
  assert.deepEqual(saved, { userId, ntfyTopic, ...defaults, ...quiet, typesEnabled });
  assert.deepEqual(await api.get('/preferences'), saved);
});

contract('quiet hours that are switched off are remembered', async ({ api }) => {
  await api.put('/preferences', { quietStart: '21:15', quietEnd: '05:30' });
  const off = await api.put('/preferences', { quietStart: null, quietEnd: null });
  assert.deepEqual([off.quietStart, off.lastQuietHours], [null, { start: '21:15', end: '05:30' }]);
});

contract('half-set quiet hours and unknown zones are refused', async ({ api }) => {
  const before = await api.get('/preferences');
  for (const update of [{ quietStart: '22:00' }, { timezone: 'Mars/Olympus' }]) {
    await assertRefused(api.put('/preferences', update), 400, 'invalid_input');
  }
  assert.deepEqual(await api.get('/preferences'), before);
});

contract('the ntfy topic outlasts the switch, and only the server chooses it', async ({ api }) => {
  assert.equal((await api.get('/preferences')).ntfyTopic, null);
  const { ntfyTopic } = await api.put('/preferences', { ntfy: true, ntfyTopic: 'mine' });
  assert.match(ntfyTopic, /^vmm-[0-9a-f]{32}$/);
  await api.put('/preferences', { ntfy: false });
  assert.equal((await api.put('/preferences', { ntfy: true })).ntfyTopic, ntfyTopic);

  const replaced = await api.post('/preferences/ntfy-topic');
  assert.notEqual(replaced.ntfyTopic, ntfyTopic);
  assert.deepEqual(await api.get('/preferences'), replaced);
});

contract('anyone may ask whether codes are e-mailed', async ({ api, withToken }) => {
  const { emailAvailable } = await api.get('/sessions/current');
  assert.deepEqual(await withToken().get('/sign-in-methods'), { emailAvailable });
});
