import assert from 'node:assert/strict';
import { healthyReport, machineFixture } from '../app/standIn/fixtures.js';
import { browserTest, button, openSection, shown, waitForScreen } from './support/harness.js';

const card = (page, id) => page.getByRole('button', { name: new RegExp(`^${id},`) });
const setLevel = (server, machineId, quantityPct) =>
  server.report({ machineId, slots: [{ slot: 3, quantityPct }] });
const waitForBadge = (page, count) =>
  page.waitForFunction((n) => (/^\((\d+)\)/.exec(document.title)?.[1] ?? '0') === n, `${count}`);

browserTest(
  'a round: alert, machine, restock list, refill, and all of it settles',
  {},
  async ({ server, open }) => {
    const page = await open('/', {
      permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
    });
    await shown(page, 'No machine needs attention.').waitFor();

    await setLevel(server, 'BL-42', 0);
    await waitForBadge(page, 1);
    await openSection(page, 'Alerts');
    const alert = page.getByRole('button', { name: /Store #1234: 1 flavor just ran out/ });
    await alert.click();

    await waitForScreen(page, 'BL-42');
    await shown(page, 'Refill slot 3').waitFor();
    await button(page, 'Restock list for this store').click();

    await shown(page, '1 × Mocha').waitFor();
    const item = page.getByRole('checkbox', { name: /BL-42, Refill slot 3/ });
    await item.click();
    await shown(page, '1 of 1 slot ticked').waitFor();
    // Some systems give Chromium a share sheet, which no test can answer.
    await page.addInitScript(() => delete Navigator.prototype.share);
    await page.reload();
    await shown(page, '1 of 1 slot ticked').waitFor();

    await button(page, 'Share as text').click();
    await shown(page, 'The list is copied.').waitFor();
    assert.match(
      await page.evaluate(() => navigator.clipboard.readText()),
      /BL-42\n\[x\] Refill slot 3: Mocha/,
    );

    await setLevel(server, 'BL-42', 100);
    await shown(page, 'Nothing to load').waitFor();
    await waitForBadge(page, 0);
    await button(page, 'Back').click();
    await openSection(page, 'Machines');
    await card(page, 'BL-42').filter({ hasText: 'Nothing to do' }).waitFor();
    await openSection(page, 'Alerts');
    await alert.filter({ hasText: /Fixed/ }).waitFor();
    assert.equal(await alert.count(), 1);
    assert.deepEqual(page.problems, []);
  },
);

const machines = Array.from({ length: 60 }, (_, n) => machineFixture({ id: `M-${100 + n}` }));
// The same cleaning time for all, so that the ID decides their order.
const started = Date.now();
const firstReport = (id) => healthyReport(id, started);

browserTest(
  'a scrolled list keeps its search and its place, through a visit and a live change',
  { machines, firstReport },
  async ({ server, open }) => {
    const page = await open('/machines');
    const search = page.getByRole('searchbox');
    await search.fill('m-1');
    const list = page.getByTestId('machine-list');
    await list.evaluate((element) => element.scroll({ top: 700 }));
    const target = card(page, 'M-104');
    await target.waitFor();
    const placeOf = async () => (await target.boundingBox()).y;
    const place = await placeOf();

    for (const goBack of [() => button(page, 'Back').click(), () => page.goBack()]) {
      await target.click();
      await waitForScreen(page, 'M-104');
      await goBack();
      await waitForScreen(page, 'Machines');
      assert.equal(await search.inputValue(), 'm-1');
      assert.equal(await placeOf(), place);
    }

    await setLevel(server, 'M-150', 0);
    await button(page, 'Show new order').waitFor();
    assert.equal(await placeOf(), place);
    await button(page, 'Show new order').click();
    await list.getByTestId('machine-card').first().filter({ hasText: 'M-150' }).waitFor();
    assert.deepEqual(page.problems, []);
  },
);
