import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeCertificate } from './support/certificate.js';
import { Client, eventually } from './support/client.js';
import { runVmm, startVmm } from './support/commandLine.js';
import { scratchDatabase } from './support/database.js';
import { missingProgram } from './support/programs.js';
import { startSmtp } from './support/smtp.js';

const EMAIL = 'owner@example.com';
const skip = missingProgram('openssl');

/** Has `vmm serve` send a code to an SMTP server that wants a login. Resolves once it has tried. */
async function sendCode(t, { scheme, password = 'hush/hush', query = '', isTrusted, ...options }) {
  const { location, folder, drop } = await scratchDatabase();
  const { cert, key, certPath } = await makeCertificate(folder);
  const logins = [];
  function onAuth(login, { secure }, done) {
    logins.push({ username: login.username, secure });
    if (login.password === 'hush/hush') done(null, { user: login.username });
    else done(new Error('Wrong password'));
  }
  const tls = { cert, key, secure: scheme === 'smtps', disabledCommands: [] };
  const smtp = await startSmtp(t, { ...tls, onAuth, authOptional: false, ...options });
  await runVmm(location, ['users', 'add', EMAIL, '--role', 'owner']);
  const env = {
    VMM_SMTP_URL: `${scheme}://mailer:${encodeURIComponent(password)}@127.0.0.1:${smtp.port}${query}`,
    NODE_EXTRA_CA_CERTS: isTrusted === false ? '' : certPath,
  };
  const server = await startVmm(location, undefined, { env });
  t.after(() => server.stop().then(drop));

  await new Client(() => server.url).call('POST', '/one-time-codes', { email: EMAIL });
  const failure = () => /^.*could not e-mail.*$/m.exec(server.stderr)?.[0];
  await eventually(() => smtp.messages[0] ?? failure(), 'the code, or its failure');
  assert.doesNotMatch(server.stderr, /hush/);
  return { sent: smtp.messages.length, logins, failure: failure() };
}

for (const [way, scheme] of Object.entries({ STARTTLS: 'smtp', TLS: 'smtps' })) {
  test(`with ${way}, the login and the message go encrypted`, { skip }, async (t) => {
    const { sent, logins } = await sendCode(t, { scheme });
    assert.deepEqual([sent, logins], [1, [{ username: 'mailer', secure: true }]]);
  });

  test(`with ${way}, an unknown certificate gets no password`, { skip }, async (t) => {
    const { logins, failure } = await sendCode(t, { scheme, isTrusted: false });
    assert.deepEqual(logins, []);
    assert.match(failure, /self.signed certificate/);
  });
}

test('a server without STARTTLS gets no password where TLS is required', { skip }, async (t) => {
  const plain = { scheme: 'smtp', query: '?requireTLS=true', disabledCommands: ['STARTTLS'] };
  const { logins, failure } = await sendCode(t, plain);
  assert.deepEqual(logins, []);
  assert.match(failure, /STARTTLS/);
});

test("a wrong password is logged with the server's reason", { skip }, async (t) => {
  const { failure } = await sendCode(t, { scheme: 'smtps', password: 'hush' });
  assert.match(failure, /535 Wrong password/);
});
