import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { findChromium, HOW_TO_GET_CHROMIUM, launchChromium } from './chromium.js';
import { newPage, signIn } from './page.js';
import { startServer, WEB_DIR } from './server.js';

export * from './page.js';

const TEST_TIMEOUT_MS = 10 * 60_000;

function whatIsMissing() {
  if (!findChromium()) return HOW_TO_GET_CHROMIUM;
  if (existsSync(path.join(WEB_DIR, 'index.html'))) return undefined;
  return `There is no web build in ${WEB_DIR}. Run: npm --prefix app run build:web`;
}

/**
 * A test of the web build in Chromium, against a real server. `run` gets `{t, server, open}`, where
 * `open(path, {user, ...contextOptions})` resolves to a page on a new device, signed in as `user`:
 * by default the server's, and with null nobody. `serverOptions` go to `startServer`.
 */
export function browserTest(name, serverOptions, run) {
  const missing = whatIsMissing();
  // CI must never pass by skipping. There the test starts, and fails with the reason.
  const skip = !process.env.CI && missing;
  test(name, { skip, timeout: TEST_TIMEOUT_MS }, async (t) => {
    if (missing) throw new Error(missing);
    const browser = await launchChromium();
    t.after(() => browser.close());
    const server = await startServer(serverOptions);
    t.after(() => server.stop());

    async function open(address = '/', { user = server.user, ...contextOptions } = {}) {
      const page = await newPage(browser, server, contextOptions);
      await page.goto(address);
      if (user) await signIn(page, user);
      return page;
    }
    await run({ t, server, open });
  });
}
