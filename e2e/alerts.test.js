import assert from 'node:assert/strict';
import { healthyReport, numberedFleet, quantityReport } from '../app/standIn/fixtures.js';
import { MINUTE, toIso } from '../rules/time/units.js';
import { eventually } from '../server/test/support/client.js';
import {
  browserTest,
  button,
  PHONE,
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
  'a power cut rings once, is one row, and stays findable after Clear read',
  { machines: numberedFleet(420), firstReport: longSilent },
  async ({ server, open }) => {
    const page = await open('/alerts');
    await shown(page, '420 machines offline · all still down').waitFor();
    await server.report(numberedFleet(417).map(({ id }) => ({ machineId: id })));
    await shown(page, '420 machines offline · 417 back, 3 still down').click();
    await shown(page, '3 unread').waitFor();
    await rows(page).nth(9).waitFor();
    for (const row of [0, 1, 2]) assert.match(await rows(page).nth(row).innerText(), /Still open/);
    assert.match(await rows(page).nth(3).innerText(), /Fixed (after|within)/);
    assert.deepEqual(await seriousFaults(page), []);

    await button(page, 'Show all 420').click();
    await page.waitForURL('**/alerts?event=*');
    await rows(page).first().hover();
    const atEnd = async () => {
      await page.mouse.wheel(0, 5000);
      return shown(page, 'No older alerts').isVisible();
    };
    await eventually(atEnd, 'the last page', 120_000);
    await page.getByRole('button', { name: /^Remove filter/ }).click();

    await page.getByRole('searchbox').fill('store\t520');
    await rows(page).filter({ hasText: 'machine M-420 went' }).click();
    await page.waitForURL('**/machines/M-420');
    await button(page, 'Back').click();
    await waitForScreen(page, 'Alerts');
    await button(page, 'Clear search').click();

    await button(page, 'Mark all read').dblclick({ force: true });
    await shown(page, '2 alerts marked read').waitFor();
    await button(page, 'Clear read').dblclick({ force: true });
    await shown(page, '3 alerts still open').waitFor();
    await button(page, 'Undo').click();
    await shown(page, '420 machines offline · 417 back, 3 still down').waitFor();
    assert.deepEqual(page.problems, []);
  },
);

browserTest(
  "a summary's notification and its link open on exactly its alerts",
  { machines: numberedFleet(5), firstReport: null },
  async ({ server, open }) => {
    const page = await open('/alerts');
    const rung = await recordNotifications(page);
    await server.report(['M-1', 'M-2', 'M-3', 'M-4'].map(longSilent));
    await eventually(async () => (await rung()).notifications.length === 1, 'the summary');
    await server.report(longSilent('M-5'));
    await page.getByText(/^5 machines offline/).waitFor();

    await page.evaluate(() => window.rung.notifications[0].dispatchEvent(new Event('click')));
    await page.waitForURL('**/alerts?summary=*');

    for (const device of [page, await open(page.url())]) {
      await shown(device, 'No older alerts').waitFor();
      const machines = (await rows(device).allInnerTexts()).map((text) => /M-\d/.exec(text)[0]);
      assert.deepEqual(machines.sort(), ['M-1', 'M-2', 'M-3', 'M-4']);
    }
  },
);

browserTest(
  "five alerts fit on a phone, and a colleague's claim shows on one",
  { machines: numberedFleet(5) },
  async ({ server, open }) => {
    await server.report(numberedFleet(5).map(({ id }) => quantityReport(id, 20)));
    const colleague = await server.addUser('night@example.com');
    await server.vmm('access', 'grant', colleague.email, '--all');
    const [page, theirs] = [await open('/alerts'), await open('/alerts', { user: colleague })];

    await button(theirs, 'I’m on it: M-3').click();

    await rows(page)
      .filter({ hasText: /M-3[^]*night.* is on it/ })
      .waitFor();
    const { y, height } = await rows(page).nth(4).boundingBox();
    assert.ok(y + height <= PHONE.height, `the fifth row ends at ${y + height}`);
  },
);
