import assert from 'node:assert/strict';
import { healthyReport, machineFixture } from '../app/standIn/fixtures.js';
import { HOUR } from '../rules/time/units.js';
import {
  browserTest,
  button,
  seriousFaults,
  shown,
  TABLET,
  waitForScreen,
} from './support/harness.js';

const NOTE = '<img src=x onerror=alert(1)> Pump rattles';

const machines = [
  { id: 'A-1', storeNumber: '1', siteName: '1 Elm St, Ames' },
  { id: 'B-2', storeNumber: '2', siteName: '2 Oak St, Ames' },
  { id: 'C-3', storeNumber: '3', siteName: '3 Ash St, Boone' },
].map(machineFixture);

/** Each machine has an empty slot, and A-1 is overdue for cleaning too. */
function firstReport(id, now) {
  const report = healthyReport(id, id === 'A-1' ? now - 30 * HOUR : now);
  report.slots[0].quantityPct = 0;
  return report;
}

const task = (page, name) => page.getByRole('checkbox', { name });
const visit = (page, id) => page.getByTestId('visit').filter({ hasText: id });

async function startRound(page) {
  await page.getByRole('searchbox', { name: 'Search stores' }).fill('ames');
  await button(page, 'Choose all 2').click();
  await button(page, 'Show checklist for 2 stores').click();
  await shown(page, '2 stops · 3 tasks left').waitFor();
}

async function openMachine(page, id) {
  await button(page, `Open machine ${id}`).click();
  await waitForScreen(page, id);
}

async function addNote(page, text) {
  await button(page, 'Add note').first().click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await button(page, 'Save note').dblclick();
}

browserTest(
  'two people work one round, one partly offline, and nothing is lost or doubled',
  { machines, firstReport },
  async ({ server, open }) => {
    const colleague = await server.addUser('night@example.com');
    await server.vmm('access', 'grant', colleague.email, '--all');
    const day = await open('/round');
    const night = await open('/round', { user: colleague, viewport: TABLET });
    await Promise.all([day, night].map(startRound));
    assert.deepEqual(await seriousFaults(day), []);

    await button(night, 'I’m on it: B-2').click();
    await visit(day, 'B-2').getByText('night@example.com is on it').waitFor();

    // In a cellar with no signal: a claim, a refill, a cleaning by hand and a note.
    await day.context().setOffline(true);
    await shown(day, /^Showing data from /).waitFor();
    await button(day, 'I’m on it: A-1').dblclick();
    await task(day, /^A-1, Refill slot 1/).click();
    await task(day, /^A-1, Clean the machine/).click();
    await button(day, 'Record a cleaning').click();
    await day
      .getByRole('dialog')
      .getByRole('button', { name: /^(Save|Record)/ })
      .click();
    await task(day, /^A-1, Clean the machine/).waitFor({ state: 'detached' });
    await openMachine(day, 'A-1');
    await addNote(day, NOTE);
    await shown(day, /^3 changes waiting/).waitFor();
    await button(day, 'Back').click();

    await openMachine(night, 'B-2');
    await addNote(night, 'Left a spare carton');
    await button(night, 'Back').click();
    await server.report({ machineId: 'B-2', slots: [{ slot: 1, quantityPct: 100 }] });
    await shown(night, '2 stops · 2 tasks left').waitFor();

    // The signal returns, but the first reply to each kind of write is lost on the way back.
    const lost = new Set();
    await day.route(/\/(claim|notes|cleanings)(\?|$)/, async (route) => {
      const { pathname } = new URL(route.request().url());
      if (lost.has(pathname)) return route.continue();
      lost.add(pathname);
      await route.fetch();
      return route.abort();
    });
    await day.context().setOffline(false);
    await shown(night, '2 stops · 1 task left').waitFor();
    await shown(day, /changes? waiting/).waitFor({ state: 'detached' });
    assert.equal(lost.size, 3);
    await day.reload();
    await shown(day, '2 stops · 0 tasks left').waitFor();
    await visit(night, 'A-1').getByText('technician@example.com is on it').waitFor();

    for (const page of [day, night]) {
      await openMachine(page, 'A-1');
      const timeline = page.getByTestId('timeline');
      for (const text of [NOTE, 'took it', 'recorded a cleaning by hand']) {
        await timeline.getByText(text).first().waitFor();
        assert.equal(await timeline.getByText(text).count(), 1, text);
      }
      assert.equal(await timeline.locator('img').count(), 0);
    }
    await day.goto('/machines/B-2');
    await day.getByTestId('latest-note').getByText('Left a spare carton').waitFor();
    assert.deepEqual(night.problems, []);
    assert.deepEqual(
      day.problems.filter((problem) => !problem.includes('net::ERR_')),
      [],
    );
  },
);
