import assert from 'node:assert/strict';
import { healthyReport, machineFixture, SMALL_FLEET } from '../app/standIn/fixtures.js';
import { HOUR, MINUTE, toIso } from '../rules/time/units.js';
import {
  browserTest,
  button,
  openSection,
  PHONE,
  seriousFaults,
  shown,
  signIn,
  TABLET,
  waitForScreen,
} from './support/harness.js';

const AWKWARD = machineFixture({
  id: 'NW/00123.4 <b>&?%',
  accountId: 'long',
  accountName: 'Greater Mississippi Valley Travel Plazas & Convenience Holdings',
  timezone: 'America/Los_Angeles',
});

/** BL-42 has every kind of trouble, and QS-7 has never reported. */
function firstReport(id, now) {
  if (id === 'QS-7') return null;
  if (id !== 'BL-42') return healthyReport(id, now);
  const report = healthyReport(id, now - 30 * HOUR);
  const faults = [
    { quantityPct: 0 },
    { quantityPct: 20 },
    { expiresAt: toIso(now - HOUR) },
    { expiresAt: toIso(now + 20 * HOUR) },
  ];
  const slots = report.slots.map((slot, index) => ({ ...slot, ...faults[index] }));
  return { ...report, at: toIso(now - 42 * MINUTE), slots };
}

const FLEET = { machines: [...SMALL_FLEET, AWKWARD], firstReport };

// The address, the heading, and something that shows only once the screen has its data.
const SCREENS = [
  ['/', 'Dashboard', / today$/],
  ['/machines?filter=low', 'Machines', '1 of 4 machines'],
  ['/machines/BL-42', 'BL-42', /^Open for /],
  ['/machines/QS-7', 'QS-7', /^No data yet/],
  [`/machines/${encodeURIComponent(AWKWARD.id)}`, AWKWARD.id, 'No problems or notes so far.'],
  ['/machines/unknown', 'unknown', 'Not one of your machines'],
  ['/restock', 'Restock list', '0 of 4 slots ticked'],
  ['/round', 'Today’s round', 'Choose a store'],
  ['/compliance', 'Compliance', /BL-42/],
  ['/compliance/store?account=corner-mart&store=1234', 'Store #1234', /BL-42/],
  ['/daily-charts', 'Daily charts', /uptime/i],
  ['/alerts', 'Alerts', /went offline/],
  ['/settings', 'Settings', /Quiet hours/],
  ['/add-machine', 'Add machine', 'Machine ID'],
];

const overflowsSideways = (page) =>
  page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);

for (const [device, options] of Object.entries({
  'a small phone': { viewport: { ...PHONE, width: 360 } },
  'a tablet in dark mode': { viewport: TABLET, colorScheme: 'dark' },
})) {
  browserTest(
    `on ${device}, every screen opens by its URL and passes axe`,
    FLEET,
    async ({ t, server, open }) => {
      const page = await open('/sign-in', { user: null, ...options });
      await t.test('/sign-in', async () => {
        await page.reload();
        await button(page, 'Sign in').waitFor();
        assert.deepEqual(await seriousFaults(page), []);
      });
      await signIn(page, server.user);
      await waitForScreen(page, 'Dashboard');

      for (const [address, heading, content] of SCREENS) {
        await t.test(address, async () => {
          for (const load of [() => page.goto(address), () => page.reload()]) {
            await load();
            await waitForScreen(page, heading);
            await shown(page.getByRole('main'), content).first().waitFor();
            assert.equal(page.url(), server.url + address);
          }
          assert.deepEqual(page.problems.splice(0), []);
          assert.deepEqual(await seriousFaults(page), []);
          assert.equal(await overflowsSideways(page), false);
        });
      }
    },
  );
}

async function signOutAndIn(page, user) {
  await openSection(page, 'Settings');
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Sign out').click();
  await signIn(page, user);
  await waitForScreen(page, 'Dashboard');
}

browserTest('links lead somewhere sensible around a sign-in', {}, async ({ server, open }) => {
  const page = await open('/machines/BL-43');
  await waitForScreen(page, 'BL-43');
  await button(page, 'Back').click();
  await waitForScreen(page, 'Dashboard');

  await signOutAndIn(page, server.user);

  for (const address of ['/no/such/page', '/sign-in']) {
    await page.goto(address);
    await waitForScreen(page, 'Dashboard');
  }
  await page.goto('/settings');
  await signOutAndIn(page, server.user);

  const newcomer = await open('/', { user: await server.addUser('manager@example.com') });
  await waitForScreen(newcomer, 'Add machine');
  await button(newcomer, 'Back').click();
  await shown(newcomer, 'No machines yet').waitFor();
  assert.deepEqual([...page.problems, ...newcomer.problems], []);
});
