import assert from 'node:assert/strict';
import {
  browserTest,
  button,
  openSection,
  seriousFaults,
  shown,
  signIn,
  waitForScreen,
} from './support/harness.js';

browserTest(
  'Sign-in names a refusal and an outage, and a session outlives a reload',
  {},
  async ({ server, open }) => {
    const page = await open('/', { user: null });
    const password = page.getByLabel('Password', { exact: true });
    await page.getByLabel('E-mail').fill(server.user.email);
    await password.fill('not the password');
    await password.press('Enter');
    await shown(page, 'Invalid credentials').waitFor();
    assert.deepEqual(await seriousFaults(page), []);

    await server.pause();
    await button(page, 'Sign in').click();
    await shown(page, 'No connection').waitFor();
    await server.resume();

    await signIn(page, server.user);
    await waitForScreen(page, 'Dashboard');
    await page.reload();
    await waitForScreen(page, 'Dashboard');
  },
);

browserTest(
  'a new user is led to Add machine, and needs the right code',
  {},
  async ({ server, open }) => {
    const page = await open('/', { user: await server.addUser('manager@example.com', 'manager') });
    await waitForScreen(page, 'Add machine');
    const code = page.getByRole('textbox', { name: 'Access code' });
    await page.getByRole('textbox', { name: 'Machine ID' }).fill('BL-42');
    await code.fill('WRONG');
    await code.press('Enter');
    await shown(page, 'Machine ID or code not recognised').waitFor();
    assert.deepEqual(await seriousFaults(page), []);

    await code.fill(` ${server.accessCodeOf('BL-42').toLowerCase()} `);
    await code.press('Enter');

    await waitForScreen(page, 'Machines');
    await page.getByTestId('machine-card').filter({ hasText: 'BL-42' }).waitFor();
    await server.vmm('machines', 'rotate-code', 'BL-42');
    await shown(page, 'No machines yet').first().waitFor();
  },
);

browserTest(
  'a new password signs the other device out, and Sign out leaves nothing',
  {},
  async ({ server, open }) => {
    const [page, other] = [await open(), await open()];
    await openSection(page, 'Settings');
    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByLabel('Current password').fill(server.user.password);
    await page.getByLabel('New password').fill('a new one, long enough');
    await button(page, 'Save password').click();
    await shown(page, 'Password changed').waitFor();
    assert.deepEqual(await seriousFaults(page), []);

    await other.getByText('Your session has ended').waitFor();
    await button(page, 'Sign out').click();

    const isWiped = () => Object.keys(localStorage).join() === 'vmm.installation';
    for (const each of [page, other]) await each.waitForFunction(isWiped);
    assert.deepEqual(page.problems, []);
  },
);

browserTest(
  'a forgotten password is replaced with a one-time code',
  {},
  async ({ server, open }) => {
    const { email } = server.user;
    const page = await open('/', { user: null });
    await button(page, 'Forgot password?').click();
    await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    const code = await server.vmm('users', 'issue-code', email);
    await page.getByRole('textbox', { name: 'One-time code' }).fill(code.toLowerCase());
    assert.deepEqual(await seriousFaults(page), []);
    await button(page, 'Sign in').click();

    await page.getByLabel('New password').fill('a new one, long enough');
    await button(page, 'Save password').click();

    await waitForScreen(page, 'Dashboard');
    const other = await open('/', { user: { email, password: 'a new one, long enough' } });
    await waitForScreen(other, 'Dashboard');
  },
);

const tokenOf = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('vmm.session')).token);
const askWith = (server, token, method) =>
  fetch(`${server.url}/api/v1/sessions/current`, {
    method,
    headers: { authorization: `Bearer ${token}` },
  });

browserTest(
  "a machine's link with an expired session leads through Sign-in to the machine",
  {},
  async ({ server, open }) => {
    const page = await open();
    const token = await tokenOf(page);
    await page.goto('about:blank');
    await askWith(server, token, 'DELETE');

    await page.goto('/machines/BL-42');
    await page.getByText('Your session has ended').waitFor();
    await signIn(page, server.user);

    await page.getByTestId('machine-detail').waitFor();
    assert.equal(new URL(page.url()).pathname, '/machines/BL-42');
    await button(page, 'Back').click();
    await waitForScreen(page, 'Dashboard');
  },
);

browserTest('a sign-out made offline ends the session later', {}, async ({ server, open }) => {
  const page = await open('/settings');
  const token = await tokenOf(page);
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await page.getByRole('textbox', { name: 'E-mail' }).waitFor();
  assert.equal((await askWith(server, token, 'GET')).status, 200);

  await page.context().setOffline(false);

  await page.waitForFunction(() => !localStorage.getItem('vmm.ended'));
  assert.equal((await askWith(server, token, 'GET')).status, 401);
});

browserTest(
  'a broken link opens the app, and no code is offered without e-mail',
  {},
  async ({ open }) => {
    const page = await open('/machines/%E0%A4%A', { user: null });
    await button(page, 'Use a one-time code').click();
    await page.getByText('This server sends no e-mail').waitFor();
    assert.equal(await button(page, 'E-mail me a code').count(), 0);
  },
);
