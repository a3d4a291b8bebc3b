import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { missingProgram } from '../server/test/support/programs.js';
import { APP, environmentWithout, node, npm, ROOT, succeeds } from './run.js';

// An operator's own settings, such as a database or an SMTP server, must never reach a test.
const env = environmentWithout(
  /^VMM_(DATABASE|HOST|PORT|WEB_|LOG_|SMTP_|MAIL_|NTFY_|PUBLIC_|TRUST_|METRICS_)/,
);
const WORKERS = Math.min(4, Math.max(2, availableParallelism()));
const PACKAGE_TESTS = join('test', 'package');

// Given a folder, Node.js 20 would run its support files as tests too.
const testFilesIn = (folder) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file))
    .sort();

function nodeTests(files, { workers = WORKERS, ...settings } = {}) {
  if (files.length === 0) throw new Error('A suite has no test files.');
  const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${workers}`];
  return succeeds(node(...flags, ...files), {
    env: { ...env, VMM_TEST_POSTGRES: '', ...settings },
  });
}

// These modules need the installed packages, so they are loaded late.
const loadPostgres = () => import('../server/test/support/postgresCluster.js');
const loadChromium = () => import('../e2e/support/chromium.js');

async function onPostgres(files) {
  if (env.VMM_TEST_POSTGRES) return nodeTests(files, { VMM_TEST_POSTGRES: env.VMM_TEST_POSTGRES });
  const cluster = await (await loadPostgres()).startPostgres();
  return nodeTests(files, { VMM_TEST_POSTGRES: cluster.url }).finally(cluster.stop);
}

// Each of these resolves with how to get a program that is missing, or else with false.
const postgres = async () => (await loadPostgres()).POSTGRES_MISSING;
const anyPostgres = async () => !env.VMM_TEST_POSTGRES && postgres();
const chromium = () =>
  loadChromium().then(({ findChromium, HOW_TO_GET_CHROMIUM }) =>
    findChromium() ? false : HOW_TO_GET_CHROMIUM,
  );
const hermes = async () => (await import('../test/phone/support/hermes.js')).HERMES_MISSING;
const program = (name) => () => missingProgram(name);

/** A suite is skipped without what it `needs`, and some of its tests without each thing it `wants`. */
export const SUITES = {
  rules: { run: () => nodeTests(testFilesIn('rules/test')) },
  server: {
    wants: [program('ntfy'), program('openssl')],
    run: () => nodeTests(testFilesIn('server/test')),
  },
  postgres: { needs: anyPostgres, run: () => onPostgres(testFilesIn('server/test')) },
  system: {
    usesApp: true,
    wants: [postgres, hermes, ...['ntfy', 'nginx', 'pgbouncer', 'openssl'].map(program)],
    run: () => nodeTests(testFilesIn('test').filter((file) => !file.startsWith(PACKAGE_TESTS))),
  },
  app: {
    usesApp: true,
    run: () => succeeds(npm('test', '--', `--maxWorkers=${WORKERS}`), { cwd: APP, env }),
  },
  browser: {
    usesApp: true,
    needs: chromium,
    wants: [program('pdftotext'), program('ntfy')],
    run: () => nodeTests(testFilesIn('e2e'), { workers: Math.floor(WORKERS / 2) }),
  },
  // It downloads and compiles the server's packages again, which takes minutes.
  package: { usesApp: true, onlyByName: true, run: () => nodeTests(testFilesIn(PACKAGE_TESTS)) },
};
