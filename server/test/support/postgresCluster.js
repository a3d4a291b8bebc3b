import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

// Debian keeps the server's programs off the PATH.
const DEBIAN_HOME = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  return [
    ...versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ].find((folder) => ['initdb', 'postgres'].every((name) => existsSync(join(folder, name))));
}

const PROGRAMS = findPrograms();

/** False when a cluster can be started, and otherwise why not: fit for a test's `skip` option. */
export const POSTGRES_MISSING =
  !PROGRAMS && 'PostgreSQL is not installed (on Debian: apt-get install postgresql)';

// PostgreSQL refuses to run as root.
function ownerOfCluster() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function runServer(folder, port, options) {
  const settings = [
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
  ];
  const args = ['-D', folder, '-p', port, ...settings.flatMap((setting) => ['-c', setting])];
  const child = spawn(join(PROGRAMS, 'postgres'), args, {
    ...options,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  const abandon = () => child.kill('SIGQUIT');
  process.once('exit', abandon);
  const lastLines = [];
  await new Promise((resolve, reject) => {
    createInterface({ input: child.stderr }).on('line', (line) => {
      if (lastLines.push(line) > 10) lastLines.shift();
      if (line.includes('ready to accept connections')) resolve();
    });
    exit.then(
      () => reject(new Error(`PostgreSQL did not start:\n${lastLines.join('\n')}`)),
      reject,
    );
  });
  return async (signal) => {
    process.off('exit', abandon);
    child.kill(signal);
    await exit;
  };
}

/**
 * Starts a throwaway PostgreSQL on a free loopback port: `{url, stop}`. For faults, `halt()` shuts
 * it down, `crash()` ends it without a checkpoint, and `resume()` starts it again on the same port.
 */
export async function startPostgres() {
  if (POSTGRES_MISSING) throw new Error(POSTGRES_MISSING);
  const folder = await mkdtemp(join(tmpdir(), 'vmm-postgres-'));
  const owner = ownerOfCluster();
  if (owner) await chown(folder, owner.uid, owner.gid);
  // The C locale keeps the log in English, which is how readiness is seen.
  const options = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  const setup = ['--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync', folder];
  await promisify(execFile)(join(PROGRAMS, 'initdb'), setup, options);

  const port = await freePort();
  let end = await runServer(folder, port, options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt: () => end('SIGINT'),
    crash: () => end('SIGQUIT'),
    resume: async () => void (end = await runServer(folder, port, options)),
    async stop() {
      await end('SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
