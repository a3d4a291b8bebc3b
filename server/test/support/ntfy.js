import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { freePort } from './postgresCluster.js';
import { findProgram, missingProgram, serveOn } from './programs.js';

export const NTFY_MISSING = missingProgram('ntfy');

/** Sets up access as the manual does: only the returned token may publish. */
async function lockDown(settings) {
  const env = { NTFY_CONFIG_FILE: settings, NTFY_PASSWORD: 'only for tests' };
  const ntfy = (...args) => promisify(execFile)(findProgram('ntfy'), args, { env });
  await ntfy('user', 'add', 'vmm');
  await ntfy('access', 'vmm', 'vmm-*', 'read-write');
  await ntfy('access', 'everyone', 'vmm-*', 'read-only');
  const { stdout, stderr } = await ntfy('token', 'add', 'vmm');
  return /tk_\w+/.exec(stdout + stderr)[0];
}

/** A real ntfy server on loopback. It ends with the test `t`, and keeps its messages over a `stop`. */
export async function startNtfy(t, { isLocked = false } = {}) {
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'vmm-ntfy-')), await freePort()];
  const settings = join(folder, 'server.yml');
  const access = { 'auth-file': join(folder, 'auth.db'), 'auth-default-access': 'deny-all' };
  await writeFile(
    settings,
    JSON.stringify({
      'listen-http': `127.0.0.1:${port}`,
      'cache-file': join(folder, 'cache.db'),
      'visitor-request-limit-exempt-hosts': '127.0.0.1',
      // All subscribers have one address here.
      'visitor-subscription-limit': 100_000,
      ...(isLocked && access),
    }),
  );
  const ntfy = {
    url: `http://127.0.0.1:${port}`,
    start: async () => (ntfy.stop = await serveOn(port, 'ntfy', ['serve', '--config', settings])),
    /** What a subscriber of the topic has been sent, oldest first. */
    async messages(topic) {
      const text = await (await fetch(`${ntfy.url}/${topic}/json?poll=1`)).text();
      return (text.match(/.+/g) ?? []).map((line) => JSON.parse(line));
    },
  };
  await ntfy.start();
  t.after(() => ntfy.stop().then(() => rm(folder, { recursive: true, force: true })));
  if (isLocked) ntfy.token = await lockDown(settings);
  return ntfy;
}

/**
 * A line to the server at `target` that can break. Its `fault` is `down` to answer as a proxy with
 * nothing behind it, or `loseReply` to pass a message on and then hang up. It calls `onPublished`
 * with each message that arrived, and waits for it.
 */
export async function startLine(t, target) {
  const line = { fault: null, onPublished() {} };
  const server = createServer(async (request, response) => {
    const { method, url } = request;
    const body = method === 'POST' ? await buffer(request) : undefined;
    if (line.fault === 'down') return response.writeHead(502).end();
    const reply = await fetch(target + url, { method, body });
    const text = await reply.text();
    if (body && reply.ok) await line.onPublished(JSON.parse(text));
    if (body && line.fault === 'loseReply') response.destroy();
    else response.writeHead(reply.status).end(text);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return Object.assign(line, { url: `http://127.0.0.1:${server.address().port}` });
}
