import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { APP, capture, node, npm, ROOT, step } from './run.js';

const BUILT_FROM = join(ROOT, 'web', '.built-from');
const NOT_SOURCES = /^(\..*|node_modules|tests?|dist|android|ios)$/;
const OPEN_SQLITE = 'new (require("better-sqlite3"))(":memory:")';

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, 'utf8')).packages;

// npm keeps its own record of what is installed, so an install made by hand counts too.
function matchesLockFile(folder) {
  const record = join(folder, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(folder, 'package-lock.json'))).every(
    ([path, { version, optional }]) =>
      path === '' || (installed[path] ? installed[path].version === version : optional),
  );
}

async function install(title, cwd) {
  if (matchesLockFile(cwd)) return;
  // `npm ci` would throw away a compiled SQLite for the sake of one changed package.
  const how = existsSync(join(cwd, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  await step(title, npm(...how, '--include=dev', '--no-audit', '--no-fund'), { cwd });
}

export async function installServer() {
  await install("Installing the server's packages (SQLite can take 2 minutes to compile)", ROOT);
  // It does not load after a change of Node.js version, or an install that ran no scripts.
  if ((await capture(node('--eval', OPEN_SQLITE))).ok) return;
  await step('Compiling SQLite', npm('rebuild', 'better-sqlite3', '--ignore-scripts=false'));
}

export const installApp = () => install("Installing the app's packages", APP);

const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(path) : path;
    });

function fingerprintOfSources() {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  for (const path of [APP, join(ROOT, 'rules'), join(ROOT, 'memory')].flatMap(sourcesIn).sort()) {
    hash.update(relative(ROOT, path)).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Resolves with false if the build was up to date. */
export async function buildWeb() {
  const fingerprint = fingerprintOfSources();
  if (existsSync(BUILT_FROM) && readFileSync(BUILT_FROM, 'utf8') === fingerprint) return false;
  await installApp();
  await step('Building the web app', npm('run', 'build:web'), { cwd: APP });
  writeFileSync(BUILT_FROM, fingerprint);
  return true;
}

/** Side by side, and each to its end, so that a failure leaves no install half done. */
export async function setUp(...steps) {
  const results = await Promise.allSettled(steps.map((run) => run()));
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** All that the tests and benchmarks need. */
export const setUpEverything = () => setUp(installServer, () => installApp().then(buildWeb));
