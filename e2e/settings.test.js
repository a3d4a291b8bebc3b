import assert from 'node:assert/strict';
import { quantityReport } from '../app/standIn/fixtures.js';
import { eventually } from '../server/test/support/client.js';
import { browserTest, button, seriousFaults, shown } from './support/harness.js';
import { recordNotifications } from './support/notifications.js';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

async function saving(page, action) {
  const isSave = (response) => response.request().method() === 'PUT';
  const [response] = await Promise.all([page.waitForResponse(isSave), action()]);
  return response.json();
}

browserTest('preferences are saved, and both tones play', {}, async ({ open }) => {
  const page = await open('/settings');
  await saving(page, () => toggle(page, 'Cleaning due').click());
  await saving(page, () => toggle(page, 'Quiet hours').click());
  const saved = await saving(page, () => page.getByLabel('Start of quiet hours').fill('21:30'));
  assert.equal(saved.timezone, 'America/Chicago');

  const rung = await recordNotifications(page);

  assert.equal(await toggle(page, 'Cleaning due').isChecked(), false);
  assert.equal(await page.getByLabel('Start of quiet hours').inputValue(), '21:30');
  assert.equal(await toggle(page, 'E-mail critical alerts').isDisabled(), true);
  await button(page, 'Play critical tone').click();
  await button(page, 'Play routine tone').click();
  await eventually(async () => (await rung()).sounds.length === 2, 'both tones');
  assert.deepEqual((await rung()).sounds.sort(), ['critical', 'routine']);
  assert.deepEqual(await seriousFaults(page), []);
  assert.deepEqual(page.problems, []);
});

browserTest('two open devices each change one end of quiet hours', {}, async ({ open }) => {
  const [first, second] = [await open('/settings'), await open('/settings')];
  const timeOn = (page, end) => page.getByLabel(`${end} of quiet hours`);
  const timesOn = (page) => Promise.all(['Start', 'End'].map((e) => timeOn(page, e).inputValue()));
  await saving(first, () => toggle(first, 'Quiet hours').click());
  await timeOn(second, 'End').waitFor();

  await second.context().setOffline(true);
  await saving(first, () => timeOn(first, 'Start').fill('20:30'));
  await timeOn(second, 'End').fill('05:45');
  await second.context().setOffline(false);

  for (const page of [first, second]) {
    await eventually(async () => (await timesOn(page)).join() === '20:30,05:45', 'both times');
  }
  await saving(first, () => toggle(first, 'Quiet hours').click());
  await saving(first, () => toggle(first, 'Quiet hours').click());
  assert.deepEqual(await timesOn(first), ['20:30', '05:45']);
});

browserTest(
  "unwatching a machine takes it out of the tab's badge",
  {},
  async ({ server, open }) => {
    await server.report([quantityReport('BL-42', 0), quantityReport('QS-7', 20)]);
    const page = await open('/settings');
    const titleBecomes = (title) => eventually(async () => (await page.title()) === title, title);
    await titleBecomes('(2) Settings');
    await page.getByRole('tab', { name: 'Watched' }).click();

    await page.getByRole('checkbox', { name: /^Watch BL-42/ }).click();
    await titleBecomes('(1) Settings');
    await button(page, 'Watch none of the listed machines').click();

    await titleBecomes('Settings');
    await shown(page, 'Watching 0 of 3').waitFor();
    assert.deepEqual(await seriousFaults(page), []);
  },
);

browserTest('with notifications denied, the Dashboard says so', {}, async ({ open }) => {
  const page = await open('/', { permissions: [] });
  await page.getByText('Notifications are off, so alerts show only in the app.').waitFor();
  assert.deepEqual(page.problems, []);
});
