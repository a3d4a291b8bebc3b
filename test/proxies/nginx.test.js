import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { Agent, fetch } from 'undici';
import openEventStream from '../../app/api/eventStream.js';
import { MINUTE } from '../../rules/time/units.js';
import { makeCertificate } from '../../server/test/support/certificate.js';
import { eventually } from '../../server/test/support/client.js';
import { freePort } from '../../server/test/support/postgresCluster.js';
import { missingProgram, serveOn } from '../../server/test/support/programs.js';
import { startWorld } from '../../server/test/support/world.js';

const skip = missingProgram('nginx') || missingProgram('openssl');
const MANUAL = new URL('../../docs/operations.md', import.meta.url);

/** Runs the manual's own snippet, with only its addresses and certificate replaced. */
async function startNginx(t, world) {
  const { folder } = world.scratch;
  const { cert, certPath, keyPath } = await makeCertificate(folder);
  const port = await freePort();
  const snippet = /```nginx\n([^`]+)```/
    .exec(await readFile(MANUAL, 'utf8'))[1]
    .replace('127.0.0.1:8080', new URL(world.service.url).host)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\S+fullchain\.pem/, certPath)
    .replace(/\S+privkey\.pem/, keyPath);
  const scratchPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${join(folder, kind)};`)
    .join(' ');
  const settings = join(folder, 'nginx.conf');
  await writeFile(
    settings,
    `daemon off; master_process off; pid ${join(folder, 'nginx.pid')}; events {}
    http { access_log off; ${scratchPaths} ${snippet} }`,
  );
  t.after(await serveOn(port, 'nginx', ['-e', 'stderr', '-c', settings]));
  const dispatcher = new Agent({ connect: { ca: cert } });
  t.after(() => dispatcher.destroy());
  return {
    server: `https://127.0.0.1:${port}`,
    fetch: (url, options) => fetch(url, { ...options, dispatcher }),
  };
}

test("the app's event stream opens and gets its events through nginx", { skip }, async (t) => {
  const world = await startWorld(t, { trustProxy: ['loopback'] });
  const nginx = await startNginx(t, world);
  await world.report({ machineId: 'BL-42' });
  const heard = [];
  const hear = (what) => heard.push(what);
  const listeners = { onOpen: () => hear('open'), onEvent: hear, onClose: () => hear('close') };
  const stop = openEventStream({ ...nginx, token: world.phone.token, ...listeners });
  t.after(stop);

  await eventually(() => heard.includes('open'), 'the stream to open');
  await world.pass(11 * MINUTE);
  await eventually(() => heard.includes('alerts'), 'the event');
  assert.ok(!heard.includes('close'));
  stop();
});

test("a relay's request of 2 MB passes nginx", { skip }, async (t) => {
  const world = await startWorld(t, { trustProxy: ['loopback'] });
  const nginx = await startNginx(t, world);
  const response = await nginx.fetch(`${nginx.server}/api/v1/reports`, {
    method: 'POST',
    headers: world.relay.headers,
    body: JSON.stringify([{ machineId: 'BL-42' }]).padEnd(2_000_000),
  });
  assert.equal((await response.json()).accepted, 1);
});
