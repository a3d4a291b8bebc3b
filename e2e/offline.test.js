import assert from 'node:assert/strict';
import { quantityReport } from '../app/standIn/fixtures.js';
import { browserTest, button, openSection, shown } from './support/harness.js';

const banner = (page) => page.getByText(/^Showing data from \d+:\d\d/).filter({ visible: true });
const LOW = 'Store #1234: 1 flavor is running low';

browserTest(
  'without a network the data stays, and it catches up unaided',
  {},
  async ({ server, open }) => {
    const page = await open('/machines');
    await page.getByTestId('machine-card').first().waitFor();

    await page.context().setOffline(true);
    await banner(page).waitFor();
    assert.equal(await button(page, 'Add machine').isDisabled(), true);
    assert.equal(await page.getByTestId('machine-card').count(), 3);
    await server.report(quantityReport('BL-42', 20));
    await openSection(page, 'Alerts');
    await page.context().setOffline(false);

    await shown(page, LOW).waitFor();
    await banner(page).waitFor({ state: 'detached' });
  },
);

browserTest(
  'a start without the API shows the saved machines and alerts',
  {},
  async ({ server, open }) => {
    await server.report(quantityReport('BL-42', 20));
    const page = await open('/alerts');
    await shown(page, LOW).waitFor();
    await page.route('**/api/**', (route) => route.abort());

    await page.reload();

    await banner(page).waitFor();
    await shown(page, LOW).waitFor();
    await openSection(page, 'Machines');
    assert.equal(await page.getByTestId('machine-card').count(), 3);
  },
);

browserTest(
  'the app notices a server that stops, and follows it when it is back',
  {},
  async ({ server, open }) => {
    const page = await open('/alerts');
    await shown(page, 'No alerts').waitFor();

    await server.pause();
    await banner(page).waitFor();
    await server.resume();
    await server.report(quantityReport('BL-42', 20));

    await shown(page, LOW).waitFor();
    await banner(page).waitFor({ state: 'detached' });
  },
);

async function addNote(page, text) {
  await button(page, 'Add note').first().click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await button(page, 'Save note').dblclick();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

browserTest(
  'notes written in two tabs without the API outlive a reload, and arrive once',
  {},
  async ({ open }) => {
    const [first, colleague] = [await open('/machines/BL-42'), await open('/machines/BL-42')];
    const browser = first.context();
    const second = await browser.newPage();
    await second.goto('/machines/BL-42');
    await button(second, 'Add note').first().waitFor();
    await browser.route('**/api/**', (route) => route.abort());

    await addNote(first, 'From the <b>first</b> tab');
    await addNote(second, 'From the second tab');
    await first.reload();
    await shown(first, '2 changes waiting to be sent').waitFor();
    const sent = [];
    browser.on('response', (response) => response.url().endsWith('/notes') && sent.push(response));
    await browser.unroute('**/api/**');

    for (const page of [colleague, first, second]) {
      await banner(page).waitFor({ state: 'detached' });
      const timeline = page.getByTestId('timeline');
      await shown(timeline, 'From the second tab').waitFor();
      for (const text of ['From the <b>first</b> tab', 'From the second tab']) {
        assert.equal(await shown(timeline, text).count(), 1);
      }
    }
    // A tab can get the lock before it sees the other's last write, and then sends that note again.
    assert.equal(new Set(sent.map((response) => response.request().postDataJSON().id)).size, 2);
  },
);

browserTest('Refresh starts afresh while requests hang', {}, async ({ server, open }) => {
  const page = await open('/alerts');
  await shown(page, 'No alerts').waitFor();
  let isHanging = true;
  await page.route('**/api/**', (route) => (isHanging ? undefined : route.fallback()));
  await server.report(quantityReport('BL-42', 20));
  await banner(page).waitFor();

  isHanging = false;
  await button(page, 'Refresh').click();

  await shown(page, LOW).waitFor();
  await banner(page).waitFor({ state: 'detached' });
});
