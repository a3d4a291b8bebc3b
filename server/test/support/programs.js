import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { eventually } from './client.js';

const HOW_TO_GET = {
  nginx: 'on Debian: apt-get install nginx-light',
  ntfy: 'micromamba create -y -p ./.tools -c conda-forge ntfy',
  openssl: 'on Debian: apt-get install openssl',
  pdftotext: 'on Debian: apt-get install poppler-utils',
  pgbouncer: 'on Debian: apt-get install pgbouncer',
};

// Debian keeps servers off an ordinary user's PATH.
const FOLDERS = [
  ...(process.env.PATH ?? '').split(delimiter),
  '/usr/sbin',
  fileURLToPath(new URL('../../../.tools/bin', import.meta.url)),
];

export const findProgram = (name) => FOLDERS.map((folder) => join(folder, name)).find(existsSync);

/** False when it is installed, and otherwise how to get it: fit for a test's `skip` option. */
export const missingProgram = (name) =>
  !findProgram(name) && `${name} was not found (${HOW_TO_GET[name]})`;

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/** Starts a server and waits until it listens on the loopback `port`. Resolves with how to end it. */
export async function serveOn(port, name, args, options) {
  const child = spawn(findProgram(name), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exit = once(child, 'exit');
  const abandon = () => child.kill();
  process.once('exit', abandon);
  let output = '';
  child.stderr.on('data', (text) => (output = `${output}${text}`.slice(-2000)));
  await eventually(() => {
    if (child.exitCode !== null) throw new Error(`${name} did not start:\n${output}`);
    return isListening(port);
  }, name);
  return async () => {
    process.off('exit', abandon);
    child.kill();
    await exit;
  };
}
