import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../rules/time/units.js';
import { issueCode } from '../users/oneTimeCodes.js';
import { createLog } from '../operations/log.js';
import { Client, eventually } from './support/client.js';
import { runVmm, startVmm } from './support/commandLine.js';
import { PASSWORD, startWorld } from './support/world.js';

const METRICS = { metrics: { host: '127.0.0.1', port: 0 } };

/** A furnished database under a real `vmm serve`, on the real clock. */
async function serve(t, flags) {
  const world = await startWorld(t, { start: new Date().toISOString() });
  const code = await issueCode(world.database, world.phone.user.id);
  await world.stop();
  const server = await startVmm(world.scratch.location, ['serve', '--port', '0', ...flags]);
  t.after(() => server.stop('SIGKILL'));
  return { world, server, code, client: (token) => new Client(() => server.url, token) };
}

const logLines = ({ stderr }) => stderr.match(/^\{.*$/gm).map((line) => JSON.parse(line));

test('even the debug log holds no password, code, token or e-mail address', async (t) => {
  const { world, server, code, client } = await serve(t, ['--log-level', 'debug']);
  const { email } = world.phone.user;
  const { accessCode, reportToken } = world.secrets['BL-42'];
  await client().send('POST', '/sessions', { email: PASSWORD, password: PASSWORD });
  await client().send('POST', '/sessions', `{"password": ${PASSWORD}`);
  const { token } = await client().call('POST', '/sessions', { email, code });
  await client(token).call('POST', '/machine-access', { machineId: 'BL-42', code: accessCode });
  await client(reportToken).call('POST', '/reports', { machineId: 'BL-42' });
  await client(reportToken).send('GET', `/machines/${accessCode}?token=${token}`);
  await client().send('GET', `/${token}%`);
  assert.equal(await server.stop(), 0);

  const requests = logLines(server).filter(({ msg }) => msg === 'request');
  assert.deepEqual(
    requests.map(({ status }) => status).slice(0, 6),
    [401, 400, 200, 200, 200, 401],
  );
  assert.equal(requests[3].userId, world.phone.user.id);
  for (const secret of [PASSWORD, code, token, accessCode, reportToken, email]) {
    assert.ok(!server.stderr.includes(secret), secret);
  }
  assert.deepEqual(
    logLines(server)
      .slice(-2)
      .map(({ msg }) => msg),
    ['stopping', 'stopped'],
  );
});

test('success is silent, and a flood of refusals is one line in ten seconds', async (t) => {
  const world = await startWorld(t);
  world.logs.length = 0;
  await world.report({ machineId: 'BL-42' });
  await world.phone.get('/machines');
  await world.phone.ring();
  assert.deepEqual(world.logs, []);

  const refused = () => world.client('wrong').send('POST', '/reports', {});
  for (let n = 0; n < 20; n++) await refused();
  world.clock.stall(10 * SECOND);
  await refused();
  assert.deepEqual(
    world.logs.map(({ route, status, address, skipped }) => [route, status, address, skipped]),
    [undefined, 19].map((skipped) => ['/api/v1/reports', 401, '127.0.0.1', skipped]),
  );
});

test("a driver's error is logged without what hangs on it, and a full disk is survived", async () => {
  const lines = [];
  const disk = new Writable({
    write(line, encoding, done) {
      lines.push(JSON.parse(line));
      done(new Error('ENOSPC'));
    },
  });
  const cause = Object.assign(new Error('cut'), { code: '57P01', client: { password: PASSWORD } });
  createLog('info', disk).error({ err: new Error('unavailable', { cause }) }, 'fault');
  await new Promise((resolve) => disk.on('close', resolve));
  assert.deepEqual(Object.keys(lines[0].err.cause), ['code', 'message', 'stack']);
});

test('metrics are off unless asked for, and then only on a port of their own', async (t) => {
  assert.equal((await startWorld(t)).service.metricsUrl, undefined);
  const world = await startWorld(t, { machines: ['A', 'B', 'C'], ...METRICS });
  await world.report([{ machineId: 'A' }, { machineId: 'B' }, { machineId: 'unknown' }]);
  await world.pass(11 * MINUTE, ['A']);
  await world.phone.get('/machines/A');
  await world.phone.listen();
  assert.equal((await world.phone.send('GET', '/metrics')).status, 404);
  assert.doesNotMatch(await (await fetch(`${world.service.url}/metrics`)).text(), /vmm_/);

  const scrape = async () => (await fetch(`${world.service.metricsUrl}/metrics`)).text();
  const lines = (await scrape()).split('\n');
  for (const line of [
    'vmm_reports_total{result="accepted"} 4',
    'vmm_reports_total{result="rejected"} 1',
    ...['online', 'offline', 'no_data'].map((state) => `vmm_machines{state="${state}"} 1`),
    'vmm_report_warnings_total 0',
    'vmm_event_streams 1',
    'vmm_detection_running 1',
    'vmm_detection_lag_seconds 0',
    'vmm_job_failing{task="deadlines"} 0',
    'vmm_http_request_duration_seconds_count{method="GET",route="/api/v1/machines/:id",status="200"} 1',
  ]) {
    assert.ok(lines.includes(line), line);
  }
  // The next check of A is 9 minutes away: its last heartbeat did not move the stored deadline.
  world.clock.stall(10 * MINUTE);
  assert.match(await scrape(), /^vmm_detection_running 0$[^]*^vmm_detection_lag_seconds 59.999$/m);
});

test('a bad --trust-proxy or a busy metrics port is named', async (t) => {
  const world = await startWorld(t);
  const faultOf = async (...flags) =>
    (await runVmm(world.scratch.location, ['serve', '--port', '0', ...flags])).stderr;
  for (const proxies of ['true', '1', '0.0.0.0/0', '10.0.0.0/33']) {
    assert.match(await faultOf('--trust-proxy', proxies), /must be "loopback", or addresses/);
  }
  const busyPort = new URL(world.service.url).port;
  assert.match(await faultOf('--metrics-port', busyPort), /in use.*--metrics-port/);
});

/** A report whose body has not been sent yet, once the server has read its headers. */
async function beginReport(url, token) {
  const headers = { authorization: `Bearer ${token}`, expect: '100-continue' };
  const report = request(`${url}/api/v1/reports`, { method: 'POST', headers });
  await once(report, 'continue');
  return report;
}

test('on SIGTERM, streams end, a report in flight is stored, and the exit is clean', async (t) => {
  const { world, server, client } = await serve(t, []);
  const stream = await client(world.phone.token).listen();
  const report = await beginReport(server.url, world.relay.token);
  const exit = server.stop('SIGTERM');
  await eventually(() => stream.isClosed, 'the stream to end');

  const [response] = await once(report.end('{"machineId": "BL-42"}'), 'response');
  assert.deepEqual(JSON.parse(await text(response)), { accepted: 1, rejected: [], warnings: [] });
  assert.equal(await exit, 0);
  await world.start();
  assert.equal((await world.phone.get('/machines/BL-42')).status.online, true);
});

test('a stalled client cannot keep the server from stopping', { timeout: 50_000 }, async (t) => {
  const world = await startWorld(t, { shutdownGraceMs: 100 });
  const report = await beginReport(world.service.url, world.relay.token);
  const [[error]] = await Promise.all([once(report, 'error'), world.stop()]);
  assert.equal(error.code, 'ECONNRESET');
});

test('a request that outlives the database is told to retry, and is no fault', async (t) => {
  const world = await startWorld(t);
  const { database } = world;
  await world.stop();
  const stopping = { status: 503, message: /The server is stopping/ };
  await assert.rejects(database.write(assert.fail), stopping);
});
