import assert from 'node:assert/strict';
import { browserTest, seriousFaults, shown, TABLET, waitForScreen } from './support/harness.js';

const MOST_STOPS = 60;

function describeFocus() {
  const element = document.activeElement;
  const { left, right, width } = element.getBoundingClientRect();
  const isOnScreen = width > 0 && right > 0 && left < window.innerWidth;
  return {
    name: element === document.body ? '' : (element.ariaLabel ?? element.innerText),
    isHidden: !isOnScreen || element.closest('[aria-hidden=true]') !== null,
  };
}

/** Tabs on to the control whose name matches. No stop on the way may be out of sight. */
async function tabTo(page, pattern) {
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    await page.keyboard.press('Tab');
    const { name, isHidden } = await page.evaluate(describeFocus);
    assert.equal(isHidden, false, `The focus went to something hidden: ${name}`);
    if (pattern.test(name)) return;
  }
  assert.fail(`The Tab key never reached ${pattern}`);
}

async function use(page, pattern, key = 'Enter') {
  await tabTo(page, pattern);
  await page.keyboard.press(key);
}

const transitionsEnded = (page) =>
  page.waitForFunction(() => document.getAnimations().length === 0);

async function openMenu(page) {
  await page.getByRole('navigation').waitFor();
  await transitionsEnded(page);
}

browserTest('a whole visit can be made with the keyboard alone', {}, async ({ server, open }) => {
  await server.report({ machineId: 'BL-43', slots: [{ slot: 2, quantityPct: 10 }] });
  const page = await open('/', { user: null });
  await page.getByRole('textbox', { name: 'E-mail' }).waitFor();
  await tabTo(page, /^E-mail$/);
  await page.keyboard.type(server.user.email);
  await tabTo(page, /^Password$/);
  await page.keyboard.type(server.user.password);
  await page.keyboard.press('Enter');
  await shown(page, 'Top issues').waitFor();

  await use(page, /^Open menu$/);
  await openMenu(page);
  assert.deepEqual(await seriousFaults(page), []);
  await page.keyboard.press('Escape');
  await page.locator('[aria-label="Open menu"]:focus').waitFor();
  await page.keyboard.press('Enter');
  await openMenu(page);
  await use(page, /^Machines$/);
  await waitForScreen(page, 'Machines');
  await transitionsEnded(page);

  await tabTo(page, /^Search machines$/);
  await page.keyboard.type('corner');
  await use(page, /^Flavor issue/, 'Space');
  await shown(page, '1 of 3 machines').waitFor();

  await use(page, /^Sort and group/);
  await page.getByRole('dialog').waitFor();
  await use(page, /^Last cleaned$/, 'Space');
  assert.deepEqual(await seriousFaults(page), []);
  await page.keyboard.press('Escape');
  await page.locator('[aria-label="Sort and group: Last cleaned"]:focus').waitFor();

  await use(page, /^BL-43,/);
  await waitForScreen(page, 'BL-43');
  await use(page, /^Mute this machine$/, 'Space');
  await page.getByRole('switch', { name: 'Mute this machine', checked: true }).waitFor();
  await use(page, /Restock list for this store/);
  await waitForScreen(page, 'Restock list');
  await use(page, /BL-43, Refill slot 2/, 'Space');
  await shown(page, '1 of 1 slot ticked').waitFor();
  assert.deepEqual(page.problems, []);
});

browserTest(
  'beside the list, Enter goes into the detail and Escape comes back',
  {},
  async ({ open }) => {
    const page = await open('/machines', { viewport: TABLET });
    await shown(page, '3 machines').waitFor();
    await use(page, /^BL-43,/);
    await page.getByRole('heading', { name: 'BL-43' }).waitFor();
    await page.keyboard.press('Tab');
    await page.getByTestId('machine-detail').locator(':focus').waitFor();
    await page.keyboard.press('Escape');
    assert.match((await page.evaluate(describeFocus)).name, /^BL-43,/);
  },
);
