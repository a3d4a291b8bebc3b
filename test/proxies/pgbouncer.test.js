import assert from 'node:assert/strict';
import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE, toIso } from '../../rules/time/units.js';
import { openDatabase } from '../../server/storage/database.js';
import { Client, eventually } from '../../server/test/support/client.js';
import { runVmm, startVmm } from '../../server/test/support/commandLine.js';
import { scratchDatabase } from '../../server/test/support/database.js';
import {
  freePort,
  POSTGRES_MISSING,
  startPostgres,
} from '../../server/test/support/postgresCluster.js';
import { missingProgram, serveOn } from '../../server/test/support/programs.js';

const skip = POSTGRES_MISSING || missingProgram('pgbouncer');
const FLEET = 'id,storeNumber,accountName,timezone\nBL-42,12,Corner Mart,UTC\n';
const OWNER = 'owner@example.com';

/** PgBouncer in session mode, with its defaults, in front of a new cluster. */
async function startPooler(t) {
  const [cluster, port] = [await startPostgres(), await freePort()];
  const { folder, drop } = await scratchDatabase('');
  const [settings, users] = ['pgbouncer.ini', 'users.txt'].map((name) => join(folder, name));
  await writeFile(users, '"postgres" ""');
  const lines = [
    '[databases]',
    `postgres = host=127.0.0.1 port=${new URL(cluster.url).port}`,
    '[pgbouncer]',
    'pool_mode = session',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = trust',
    `auth_file = ${users}`,
    'server_login_retry = 1',
  ];
  await writeFile(settings, lines.join('\n'));
  await chmod(folder, 0o755);
  // It refuses to run as root.
  const asUser = process.getuid() === 0 ? ['-u', 'nobody'] : [];
  const stop = await serveOn(port, 'pgbouncer', [...asUser, settings]);
  t.after(() => stop().then(cluster.stop).then(drop));
  return { cluster, folder, url: `postgres://postgres@127.0.0.1:${port}/postgres` };
}

test("through PgBouncer, a connection has the service's own settings", { skip }, async (t) => {
  const database = await openDatabase((await startPooler(t)).url);
  const { rows } = await sql`select current_setting('lock_timeout') as lock,
    current_setting('idle_in_transaction_session_timeout') as idle,
    current_setting('jit') as jit`.execute(database.db);
  await database.close();
  assert.deepEqual(rows, [{ lock: '1s', idle: '10s', jit: 'off' }]);
});

test('through PgBouncer, vmm serves and alerts, and outlasts the database', { skip }, async (t) => {
  const { cluster, folder, url } = await startPooler(t);
  const vmm = async (...args) => {
    const { code, stdout, stderr } = await runVmm(url, args);
    assert.equal(code, 0, stderr);
    return stdout;
  };
  await writeFile(join(folder, 'fleet.csv'), FLEET);
  const [reportToken] = /vmm_m_[\w-]+/.exec(
    await vmm('machines', 'import', join(folder, 'fleet.csv')),
  );
  await vmm('users', 'add', OWNER, '--role', 'owner');
  await vmm('access', 'grant', OWNER, '--all');
  const code = (await vmm('users', 'issue-code', OWNER)).trim();
  const server = await startVmm(url);
  t.after(() => server.stop());
  const [phone, machine] = [undefined, reportToken].map((key) => new Client(() => server.url, key));
  phone.token = (await phone.call('POST', '/sessions', { email: OWNER, code })).token;

  await cluster.halt();
  assert.equal((await phone.send('GET', '/machines')).status, 503);
  await cluster.resume();
  await eventually(async () => (await phone.send('GET', '/machines')).status === 200, 'recovery');

  const stream = await phone.listen();
  const cleanings = [{ at: toIso(Date.now() - 30 * 60 * MINUTE), result: 'complete' }];
  await machine.call('POST', '/reports', { machineId: 'BL-42', cleanings });
  await eventually(() => stream.events.includes('alerts'), 'the event');
  stream.close();
  assert.equal((await phone.ring())[0].type, 'cleaning_overdue');
});
