import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { eventually } from './support/client.js';
import { runVmm, startVmm } from './support/commandLine.js';
import { printed, signInToDemo } from './support/demoSignIn.js';

/** A folder for the demo's temporary files, and a real database that must never appear in it. */
async function sandbox(t) {
  const folder = await mkdtemp(join(tmpdir(), 'vmm-test-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  const options = { env: { TMPDIR: folder, VMM_SMTP_URL: 'not a URL' } };
  const scratch = join(folder, 'real.db');
  return {
    folder,
    run: (...args) => runVmm(scratch, ['demo', ...args], options),
    async start(...args) {
      const demo = await startVmm(scratch, ['demo', '--port', '0', ...args], options);
      t.after(() => demo.stop());
      return demo;
    },
  };
}

test('the demo prints a sign-in and a spare machine, reports live, and leaves nothing', async (t) => {
  const { folder, start } = await sandbox(t);
  const demo = await start('--machines', '9');
  const phone = await signInToDemo(demo);
  assert.equal((await phone.get('/sessions/current')).emailAvailable, false);
  const { machines } = await phone.get('/machines');
  assert.equal(machines.length, 9);

  const spare = { machineId: printed(demo, 'Machine ID'), code: printed(demo, 'Access code') };
  await phone.call('POST', '/machine-access', spare);
  const { status, serverTime } = await phone.get(`/machines/${spare.machineId}`);
  assert.notEqual(status, null);
  const hasReported = async () =>
    (await phone.get(`/machines/${machines[0].id}`)).status.lastHeartbeat > status.lastHeartbeat;
  await eventually(hasReported, `a report after ${serverTime}`, 120_000);

  assert.equal(await demo.stop('SIGINT'), 0);
  assert.deepEqual(await readdir(folder), []);
});

test('a fleet file is simulated as it is, under a new password each time', async (t) => {
  const { folder, start } = await sandbox(t);
  const file = join(folder, 'fleet.csv');
  const rows = ['SPARE-1,7,Corner Mart,Asia/Kolkata,1', '007,8,Corner Mart,Europe/Oslo,2000'];
  const header = 'id,storeNumber,accountName,timezone,cleaningIntervalHours';
  await writeFile(file, [header, ...rows].join('\n'));
  const [demo, other] = [await start('--fleet', file), await start('--fleet', file)];
  const { machines } = await (await signInToDemo(demo)).get('/machines');
  assert.deepEqual(machines.map(({ id, status }) => [id, status.online]).sort(), [
    ['007', true],
    ['SPARE-1', true],
  ]);
  assert.equal(printed(demo, 'Machine ID'), 'SPARE-2');
  assert.notEqual(printed(demo, 'Password'), printed(other, 'Password'));
});

test('a busy port, a bad count or a missing file is named, and nothing is left', async (t) => {
  const { port } = new URL((await (await sandbox(t)).start('--machines', '1')).url);
  const { folder, run } = await sandbox(t);
  for (const [args, message] of [
    [['--port', port, '--machines', '1'], /the port is in use/],
    [['--machines', '0'], /whole number from 1 to 100000/],
    [['--fleet', 'missing.csv'], /missing\.csv: there is no such file/],
  ]) {
    const { code, stdout, stderr } = await run(...args);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, message);
  }
  assert.deepEqual(await readdir(folder), []);
});
