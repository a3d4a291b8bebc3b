import axe from 'axe-core';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

const PATIENCE_MS = 60_000;

/**
 * A page in a fresh browser profile. `page.problems` collects console errors, uncaught errors and
 * requests to any other host, which are blocked. `options` go to Playwright's `newContext`.
 */
export async function newPage(browser, server, options) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: ['notifications'],
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  page.problems = [];
  page.on('pageerror', (error) => page.problems.push(`Uncaught: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error') return;
    page.problems.push(`Console: ${message.text()} ${message.location().url}`);
  });
  await context.route(
    ({ origin }) => origin !== server.url,
    (route) => {
      page.problems.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  return page;
}

/** Fills in the Sign-in form that the page shows, and waits until it has gone. */
export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).waitFor({ state: 'detached' });
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the document. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const waitForScreen = (page, name) =>
  page.getByRole('heading', { level: 1, name, exact: true }).waitFor();

/** Goes to one of the drawer's sections. */
export async function openSection(page, name) {
  if (page.viewportSize().width < TABLET.width) await button(page, 'Open menu').click();
  await page.getByRole('navigation').getByRole('button', { name }).click();
  await waitForScreen(page, name);
}

/** What axe rates serious or critical, one line for each element. */
export async function seriousFaults(page) {
  // The server's content security policy would refuse a script tag.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
