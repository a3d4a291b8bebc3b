import assert from 'node:assert/strict';
import { healthyReport, numberedFleet } from '../app/standIn/fixtures.js';
import { MINUTE, toIso } from '../rules/time/units.js';
import { eventually } from '../server/test/support/client.js';
import {
  browserTest,
  button,
  openSection,
  seriousFaults,
  shown,
  waitForScreen,
} from './support/harness.js';
import { recordNotifications } from './support/notifications.js';

/** A relay's report of a machine whose last heartbeat was 11 minutes ago. */
const longSilent = (machineId) => ({
  ...healthyReport(machineId, Date.now()),
  at: toIso(Date.now() - 11 * MINUTE),
});

const rows = (page) => page.getByRole('button', { name: /Store #\d+: / });

browserTest(
  'a report reaches the screen, the tab and one notification, with no refresh',
  { firstReport: null },
  async ({ server, open }) => {
    const page = await open('/alerts');
    const rung = await recordNotifications(page);
    await shown(page, 'No alerts').click();
    // Polling is slower than this test's patience only while the stream is open, so stop the timers.
    await page.evaluate(() => {
      for (let id = setInterval(() => {}, 1e6); id > 0; id--) clearInterval(id);
    });

    await server.report(longSilent('BL-42'));

    await shown(page, 'Delivered').waitFor();
    assert.equal(await page.title(), '(1) Alerts');
    await eventually(async () => (await rung()).sounds.length > 0, 'the tone');
    assert.deepEqual(await rung(), {
      notifications: [
        {
          title: 'Store #1234: machine BL-42 went offline',
          body: 'Corner Mart · 12 Main St · BL-42',
        },
      ],
      sounds: ['critical'],
    });

    await page.evaluate(() => window.rung.notifications[0].dispatchEvent(new Event('click')));
    await page.waitForURL('**/machines/BL-42');
    await page.goto('/alerts');
    await shown(page, 'Nothing unread').waitFor();
    assert.deepEqual((await rung()).notifications, []);
    assert.deepEqual(page.problems, []);
  },
);

browserTest(
  'two browsers each ring once, and so do two tabs between them',
  { firstReport: null },
  async ({ server, open }) => {
    const [first, second] = [await open('/alerts'), await open('/alerts')];
    const tab = await first.context().newPage();
    await tab.goto('/alerts');
    const pages = [first, tab, second];
    const recorders = await Promise.all(pages.map(recordNotifications));
    const counts = () =>
      Promise.all(recorders.map(async (rung) => (await rung()).notifications.length));

    await server.report(longSilent('BL-42'));

    for (const page of pages) await shown(page, 'Delivered').waitFor();
    const hasRungInBoth = async () => {
      const [inFirst, inTab, inSecond] = await counts();
      return inFirst + inTab > 0 && inSecond > 0;
    };
    await eventually(hasRungInBoth, 'both browsers');
    const [inFirst, inTab, inSecond] = await counts();
    assert.deepEqual([inFirst + inTab, inSecond], [1, 1]);
  },
);

browserTest(
  'Alerts throttles, searches, pages to the end, and clears',
  { machines: numberedFleet(420), firstReport: longSilent },
  async ({ open }) => {
    const page = await open('/');
    await openSection(page, 'Alerts');
    await page.getByText('is holding back 415 open alerts').waitFor();
    await shown(page, '420 unread').waitFor();
    assert.deepEqual(await seriousFaults(page), []);

    await rows(page).first().hover();
    const atEnd = async () => {
      await page.mouse.wheel(0, 5000);
      return shown(page, 'No older alerts').isVisible();
    };
    await eventually(atEnd, 'the last page', 120_000);

    await page.getByRole('searchbox').fill('#101:');
    await rows(page).filter({ hasText: 'machine M-1 went' }).click();
    await page.waitForURL('**/machines/M-1');
    await button(page, 'Back').click();
    await waitForScreen(page, 'Alerts');
    await shown(page, '419 unread').waitFor();

    await button(page, 'Clear search').click();
    await button(page, 'Mark all read').click();
    await shown(page, 'Nothing unread').waitFor();
    await button(page, 'Clear read').click();
    await shown(page, 'No alerts').waitFor();
    assert.deepEqual(page.problems, []);
  },
);
