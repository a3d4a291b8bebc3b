import assert from 'node:assert/strict';
import { after, describe } from 'node:test';
import { HOUR, toIso } from '../rules/time/units.js';
import { eventually } from '../server/test/support/client.js';
import { NTFY_MISSING, startNtfy } from '../server/test/support/ntfy.js';
import { browserTest, button, seriousFaults, shown } from './support/harness.js';
import { recordNotifications } from './support/notifications.js';

const ntfy = !NTFY_MISSING && (await startNtfy({ after }));
const cleanedAt = (machineId, ago) => ({
  machineId,
  cleanings: [{ at: toIso(Date.now() - ago), result: 'complete' }],
});

describe('with a real ntfy server', { skip: NTFY_MISSING }, () => {
  browserTest(
    'a user subscribes in Settings, gets a test and an alert, and learns of an outage',
    { firstReport: null, env: { VMM_NTFY_URL: ntfy.url, VMM_LOG_LEVEL: 'silent' } },
    async ({ server, open }) => {
      const page = await open('/settings');
      await page.getByRole('switch', { name: 'Ring through ntfy' }).click();
      const topic = await page.getByText(/^vmm-/).textContent();
      await button(page, 'Send a test by ntfy').click();
      await shown(page, 'Test sent').waitFor();
      await server.report(cleanedAt('BL-42', 30 * HOUR));
      const alert = await eventually(async () => (await ntfy.messages(topic))[1], 'the alert');
      assert.equal(alert.title, 'Store #1234: machine BL-42 is overdue for cleaning');

      await ntfy.stop();
      await button(page, 'Send a test by ntfy').click();
      await page.getByText(/^The last message failed .* could not be reached\.$/).waitFor();
      assert.deepEqual(await seriousFaults(page), []);
      assert.deepEqual(page.problems, []);
    },
  );
});

browserTest('the sound test shows a real notification', {}, async ({ open }) => {
  const page = await open('/settings');
  const rung = await recordNotifications(page);
  await button(page, 'Play critical tone').click();
  await eventually(async () => (await rung()).sounds.length > 0, 'the tone');
  const body = 'This is how a critical alert rings.';
  assert.deepEqual((await rung()).notifications, [{ title: 'Sound test', body }]);
});

browserTest(
  "a browser's notification closes once its problem is fixed",
  { firstReport: null },
  async ({ server, open }) => {
    const page = await open('/');
    await recordNotifications(page);
    await server.report(cleanedAt('BL-42', 30 * HOUR));
    await page.waitForFunction(() => window.rung.notifications.length === 1);
    await server.report(cleanedAt('BL-42', 0));
    await page.waitForFunction(() => window.rung.notifications[0].wasClosed);
    assert.deepEqual(page.problems, []);
  },
);
