import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { eventually } from '../../server/test/support/client.js';
import { POSTGRES_MISSING as skip } from '../../server/test/support/postgresCluster.js';
import { startRig, withDatabase } from './support/rig.js';

const UNREACHABLE = /database cannot be reached/;

async function isAlone({ backend }) {
  const { alone, leave } = await backend.joinServers(() => {});
  await leave();
  return alone;
}

test('PostgreSQL is restarted, and then crashes, under two servers', { skip }, async (t) => {
  const rig = await startRig(t, { on: 'own postgres', servers: 2 });
  const stream = await rig.traffic.phone.listen();
  for (const end of [rig.postgres.halt, rig.postgres.crash]) {
    await end();
    await rig.traffic.isRefused(UNREACHABLE);
    assert.equal((await rig.traffic.phone.send('GET', '/health')).status, 503);
    await rig.postgres.resume();
    await rig.traffic.flows();
  }
  stream.events.length = 0;
  await eventually(() => stream.events.includes('machines'), 'the old stream to carry news');
  const haveRejoined = async () => !(await withDatabase(rig.scratch.location, isAlone));
  await eventually(haveRejoined, 'the servers to be known to each other again');
  await rig.verify(t);
});

/** A way to the database. `silence()` makes its open connections drop everything, without closing. */
async function startLink(t, location) {
  const url = new URL(location);
  const target = { host: url.hostname, port: url.port };
  const sockets = [];
  const server = createServer((near) => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = server.address().port;
  return { location: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('the connections to PostgreSQL go silent, as after a failover', { skip }, async (t) => {
  const rig = await startRig(t, { on: 'own postgres' });
  const link = await startLink(t, rig.scratch.location);
  await rig.servers[0].stop();
  await rig.startServer(0, link.location);
  await rig.traffic.flows();
  link.silence();
  await rig.traffic.isRefused(UNREACHABLE);
  await rig.verify(t);
});
