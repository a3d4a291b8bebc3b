import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMailSettings } from '../channels/mail/settings.js';
import { Client, eventually } from './support/client.js';
import { runVmm, startVmm } from './support/commandLine.js';
import { scratchDatabase } from './support/database.js';
import { startSmtp } from './support/smtp.js';

const EMAIL = 'owner@example.com';

test('vmm serve signs in to the SMTP server of its settings, and logs no password', async (t) => {
  const logins = [];
  const onAuth = ({ username, password }, _, done) => {
    logins.push([username, password]);
    done(null, { user: username });
  };
  const smtp = await startSmtp(t, { onAuth, authOptional: false });
  const { location, drop } = await scratchDatabase();
  await runVmm(location, ['users', 'add', EMAIL, '--role', 'owner']);
  const env = {
    VMM_SMTP_URL: smtp.url.replace('//', '//mailer:hush%2Fhush@'),
    VMM_MAIL_FROM: 'alerts@example.com',
  };
  const server = await startVmm(location, undefined, { env });
  t.after(() => server.stop().then(drop));

  await new Client(() => server.url).call('POST', '/one-time-codes', { email: EMAIL });
  const { from } = await eventually(() => smtp.messages[0], 'the code');
  assert.equal(from.address, 'alerts@example.com');
  assert.deepEqual(logins, [['mailer', 'hush/hush']]);
  assert.match(server.stderr, /There is no --public-url/);
  assert.doesNotMatch(server.stderr, /hush/);
});

test('vmm serve starts without SMTP, and says what is missing', async (t) => {
  const { location, drop } = await scratchDatabase();
  const server = await startVmm(location, undefined, { env: { VMM_SMTP_URL: '' } });
  t.after(drop);
  await server.stop();
  assert.match(server.stderr, /There is no SMTP server.*issue-code/);
});

test('a bad setting is refused by name, without quoting a password', () => {
  const smtpUrl = 'smtp://127.0.0.1:2525';
  for (const [settings, name] of [
    [{ smtpUrl: 'mail.example.com:587' }, '--smtp-url'],
    [{ smtpUrl: 'https://mailer:hush@mail.example.com' }, '--smtp-url'],
    [{ smtpUrl: 'smtp://mailer:12/hush@mail.example.com' }, '--smtp-url'],
    [{ smtpUrl, mailFrom: 'alerts' }, '--mail-from'],
    [{ smtpUrl, mailFrom: 'a@example.com\r\nBcc: b@example.com' }, '--mail-from'],
    [{ smtpUrl, publicUrl: 'monitor.example.com' }, '--public-url'],
    [{ smtpUrl, publicUrl: 'https://example.com/monitor' }, '--public-url'],
  ]) {
    const isClear = ({ message }) => message.startsWith(name) && !message.includes('hush');
    assert.throws(() => readMailSettings(settings), isClear);
  }
});

test('a password crosses the network only encrypted, unless the URL says otherwise', () => {
  const requiresTls = (smtpUrl) => readMailSettings({ smtpUrl }).smtp.requireTLS;
  assert.equal(requiresTls('smtp://mailer:hush@mail.example.com:587'), true);
  assert.equal(requiresTls('smtp://mailer:hush@mail.example.com?requireTLS=false'), false);
  assert.equal(requiresTls('smtp://mailer:hush@localhost'), false);
});
