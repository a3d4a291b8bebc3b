import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { environmentWithout, npm, ROOT } from '../../scripts/run.js';
import { eventually } from '../../server/test/support/client.js';
import { signInToDemo } from '../../server/test/support/demoSignIn.js';

const env = environmentWithout(/^(VMM_|npm_config_(local_)?prefix$)/i);
const run = ([program, ...args], cwd) => promisify(execFile)(program, args, { cwd, env });

let folder;
let packedFiles;

before(async () => {
  folder = await mkdtemp(join(tmpdir(), 'vmm-package-'));
  const { stdout } = await run(npm('pack', '--json', '--pack-destination', folder), ROOT);
  const [{ filename, files }] = JSON.parse(stdout);
  packedFiles = files.map(({ path }) => path);
  const project = { private: true, allowScripts: { 'better-sqlite3': true } };
  await writeFile(join(folder, 'package.json'), JSON.stringify(project));
  await run(npm('install', '--no-audit', '--no-fund', `./${filename}`), folder);
});
after(() => rm(folder, { recursive: true, force: true }));

/** Runs the installed `vmm` until the test ends, and resolves with `{url, stdout}`. */
async function startInstalled(t, ...args) {
  const options = { cwd: folder, env, stdio: ['ignore', 'pipe', 'inherit'] };
  const child = spawn(join(folder, 'node_modules/.bin/vmm'), [...args, '--port', '0'], options);
  const exit = once(child, 'exit');
  t.after(() => (child.kill(), exit));
  let stdout = '';
  child.stdout.on('data', (text) => (stdout += text));
  const [, url] = await eventually(() => /^Listening on (\S+)\n/.exec(stdout), 'vmm', 120_000);
  return { url, stdout };
}

async function assertServesWebApp(url) {
  const page = await (await fetch(`${url}/machines/BL-42`)).text();
  const script = await fetch(url + /<script src="([^"]+)"/.exec(page)[1]);
  const code = await script.text();
  assert.match(script.headers.get('content-type'), /javascript/);
  // npm leaves out some paths on its own, and Expo keeps fonts under one named node_modules.
  const assets = code.match(/\/assets\/[^"]+\.(ttf|png|wav)/g);
  assert.ok(assets.some((path) => path.endsWith('.ttf')));
  for (const path of assets) {
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);
  }
}

test('the package has no tests and no sources of the app, and installs no Expo', async () => {
  const unwanted = /^(app|bench|e2e|scripts|test|(server|rules)\/test)\/|\.test\.js$/;
  assert.deepEqual(
    packedFiles.filter((path) => unwanted.test(path)),
    [],
  );
  assert.ok(packedFiles.includes('LICENSE'));
  const installed = await readdir(join(folder, 'node_modules'));
  assert.deepEqual(
    installed.filter((name) => /^@?(expo|react)/.test(name)),
    [],
  );
});

test('the installed vmm demo serves its fleet and the web app', async (t) => {
  const demo = await startInstalled(t, 'demo', '--machines', '12');
  const phone = await signInToDemo(demo);
  assert.equal((await phone.get('/machines')).machines.length, 12);
  await assertServesWebApp(demo.url);
});

test('the installed vmm serve runs with e-mail and the web app', async (t) => {
  const { url } = await startInstalled(t, 'serve', '--smtp-url', 'smtp://127.0.0.1:2525');
  assert.equal((await fetch(`${url}/api/v1/health`)).status, 200);
  await assertServesWebApp(url);
});
