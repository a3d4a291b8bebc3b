import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { csvFormat } from 'd3-dsv';
import { healthyReport, SMALL_FLEET } from '../../app/standIn/fixtures.js';

const VMM = fileURLToPath(new URL('../../server/bin/vmm.js', import.meta.url));
const REPORTS_PER_REQUEST = 1000;

export const WEB_DIR = path.resolve(
  process.env.VMM_WEB_DIR ?? fileURLToPath(new URL('../../web', import.meta.url)),
);

async function serve(env, port) {
  const child = spawn(process.execPath, [VMM, 'serve', '--port', String(port)], {
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let notices = '';
  const keep = (text) => (notices += text);
  child.stderr.on('data', keep);
  const exited = once(child, 'close');
  for await (const line of createInterface(child.stdout)) {
    const url = /^Listening on (\S+)/.exec(line)?.[1];
    if (!url) continue;
    child.stdout.resume();
    // The notices at the start, such as that there is no SMTP, matter only when it fails.
    child.stderr.off('data', keep).on('data', (text) => process.stderr.write(text));
    return { url, stop: () => (child.kill(), exited) };
  }
  await exited;
  throw new Error(`vmm serve ended before it listened: ${notices}`);
}

/**
 * The real `vmm serve` on a database of its own, set up by the real commands. One user has access
 * to all the `machines`. Each has sent `firstReport(id, now)`, unless that is null.
 */
export async function startServer({
  machines = SMALL_FLEET,
  firstReport = healthyReport,
  env: extraEnv,
} = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'vmm-e2e-'));
  const env = {
    // An operator's own settings, such as SMTP, must not reach a test's server.
    ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('VMM_'))),
    VMM_DATABASE: path.join(folder, 'test.db'),
    VMM_WEB_DIR: WEB_DIR,
    VMM_LOG_LEVEL: 'error',
    ...extraEnv,
  };

  /** Runs a command, and resolves to what it printed. */
  async function vmm(...args) {
    const options = { env, maxBuffer: Infinity };
    const { stdout } = await promisify(execFile)(process.execPath, [VMM, ...args], options);
    return stdout.trim();
  }

  async function addUser(email, role = 'technician') {
    return { email, password: await vmm('users', 'add', email, '--role', role) };
  }

  const fleetFile = path.join(folder, 'fleet.csv');
  await writeFile(fleetFile, csvFormat(machines));
  const secrets = JSON.parse(await vmm('machines', 'import', fleetFile, '--json'));
  const [user, relayToken] = await Promise.all([
    addUser('technician@example.com'),
    vmm('relays', 'add', 'test', '--all'),
  ]);
  await vmm('access', 'grant', user.email, '--all');
  let running = await serve(env, 0);
  const { url } = running;

  /** Sends one report or many as a relay does, so that an `at` in the past is the heartbeat. */
  async function report(reports) {
    const all = [reports].flat();
    for (let start = 0; start < all.length; start += REPORTS_PER_REQUEST) {
      const response = await fetch(`${url}/api/v1/reports`, {
        method: 'POST',
        headers: { authorization: `Bearer ${relayToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(all.slice(start, start + REPORTS_PER_REQUEST)),
      });
      const reply = await response.json();
      if (!response.ok || reply.rejected.length > 0) {
        throw new Error(`The server refused a report: ${JSON.stringify(reply)}`);
      }
    }
  }

  const server = {
    url,
    user,
    vmm,
    addUser,
    report,
    accessCodeOf: (machineId) => secrets.find(({ id }) => id === machineId).accessCode,
    /** Takes the server down, and `resume` brings it back at the same address. */
    pause: () => running.stop(),
    async resume() {
      running = await serve(env, new URL(url).port);
    },
    async stop() {
      await running.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
  try {
    await report(machines.flatMap(({ id }) => firstReport?.(id, Date.now()) ?? []));
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
