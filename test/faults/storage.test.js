import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';
import { sql } from 'kysely';
import { eventually } from '../../server/test/support/client.js';
import { startRig, withDatabase } from './support/rig.js';

const PRLIMIT_MISSING =
  Boolean(spawnSync('prlimit', ['--version']).error) &&
  'filling the disk needs prlimit, from util-linux, which only Linux has';

// To the server this is a full disk. Only the soft limit moves, so any user may raise it again.
const limitFileSize = ({ pid }, bytes) =>
  execFileSync('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`]);

test('the disk fills, and is then freed', { skip: PRLIMIT_MISSING }, async (t) => {
  const rig = await startRig(t, { on: 'sqlite' });
  const [server] = rig.servers;
  const { size } = await stat(`${rig.scratch.location}-wal`);
  // A little room is left, so that a commit fails half-written.
  limitFileSize(server, size + 10_000);
  await rig.traffic.isRefused(/disk that holds the database is full/);
  limitFileSize(server, 0);
  assert.ok((await rig.traffic.phone.alerts()).length > 0, 'reading goes on');
  await eventually(() => /"warn".*disk that holds/.test(server.stderr), 'a line in the log');

  limitFileSize(server, 'unlimited');
  await rig.verify(t);
});

test('another program holds the write lock, and then lets go', async (t) => {
  const rig = await startRig(t);
  async function holdUntilRefused({ db }) {
    // PostgreSQL ends a transaction that idles.
    const keepBusy = setInterval(() => sql`select 1`.execute(db), 1000);
    try {
      await rig.traffic.isRefused(/locked by another program/);
      assert.ok((await rig.traffic.phone.alerts()).length > 0, 'reading goes on');
    } finally {
      clearInterval(keepBusy);
    }
  }
  await withDatabase(rig.scratch.location, (database) => database.write(holdUntilRefused));
  await rig.verify(t);
});
