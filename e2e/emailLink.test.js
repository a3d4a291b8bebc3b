import assert from 'node:assert/strict';
import { after } from 'node:test';
import { MINUTE, toIso } from '../rules/time/units.js';
import { Client, eventually } from '../server/test/support/client.js';
import { startSmtp } from '../server/test/support/smtp.js';
import { browserTest, button, waitForScreen } from './support/harness.js';

const id = 'BL 7/2';
const machines = [{ id, storeNumber: '12', accountName: 'Corner Mart', timezone: 'UTC' }];
const smtp = await startSmtp({ after });

browserTest(
  "the link in an alert's e-mail opens the machine, and on a phone offers the app",
  { machines, firstReport: null, env: { VMM_SMTP_URL: smtp.url } },
  async ({ server, open }) => {
    const phone = new Client(() => server.url);
    phone.token = (await phone.call('POST', '/sessions', server.user)).token;
    await phone.call('PUT', '/preferences', { emailCritical: true });
    // It went offline long enough ago for the wait for a device to be over.
    await server.report({ machineId: id, at: toIso(Date.now() - 15 * MINUTE) });

    const { subject, text } = await eventually(() => smtp.messages[0], 'the e-mail', 60_000);
    assert.equal(subject, `Store #12: machine ${id} went offline`);
    const [link] = /^http\S+/m.exec(text);
    const offer = (page) => page.getByRole('link', { name: 'Open in the app' });
    const desktop = await open(link);
    await waitForScreen(desktop, id);
    assert.equal(await offer(desktop).count(), 0);

    const android = await open(link, { userAgent: 'Mozilla/5.0 (Linux; Android 15) Mobile' });
    assert.equal(await offer(android).getAttribute('href'), 'vmm://machines/BL%207%2F2');
    await button(android, 'Stay in the browser').click();
    await offer(android).waitFor({ state: 'detached' });
  },
);
