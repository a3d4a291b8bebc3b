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
