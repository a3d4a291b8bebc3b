import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { openDatabase } from '../storage/database.js';
import { scratchDatabase } from './support/database.js';

/** A SQLite database whose flushes end only when the test says, through the `disk` list. */
async function onSlowDisk(t) {
  const scratch = await scratchDatabase(null);
  const database = await openDatabase(scratch.location);
  t.after(() => database.close().then(scratch.drop));
  const disk = [];
  database.backend.flusher.sync = () =>
    new Promise((resolve, reject) => disk.push({ resolve, reject }));
  return { database, disk };
}

test('a write is answered only by a flush that began after it, which later writes share', async (t) => {
  const { database, disk } = await onSlowDisk(t);
  const done = [];
  const write = (name) => database.write(() => {}).then(() => done.push(name));
  write('first');
  await nextTurn();
  const later = [write('second'), write('third')];
  await nextTurn();
  const reading = database.flushed().then(() => done.push('read'));
  assert.deepEqual([done, disk.length], [[], 1]);

  disk[0].resolve();
  await nextTurn();
  assert.deepEqual([done, disk.length], [['first'], 2]);
  disk[1].resolve();
  await Promise.all([...later, reading]);
  assert.deepEqual([done.sort(), disk.length], [['first', 'read', 'second', 'third'], 2]);
});

test('after a flush has failed, no write is acknowledged or made', async (t) => {
  const { database, disk } = await onSlowDisk(t);
  const refusal = { code: 'unavailable', message: /must be restarted/ };
  const failing = assert.rejects(
    database.write(() => {}),
    refusal,
  );
  await nextTurn();
  disk[0].reject(new Error('EIO'));
  await failing;
  const { version } = await database.service();
  await assert.rejects(
    database.write(() => {}),
    refusal,
  );
  assert.equal((await database.service()).version, version);
});

test('a checkpoint lets a long log start afresh, and keeps what was written meanwhile', async (t) => {
  const scratch = await scratchDatabase(null);
  const database = await openDatabase(scratch.location);
  t.after(() => database.close().then(scratch.drop));
  const run = (query) => database.write(({ db }) => query.execute(db));
  const first = async (query) => (await query.execute(database.db)).rows[0];
  await run(sql`create table filler as select zeroblob(40000000) as bytes`);
  await Promise.all([database.checkpoint(), run(sql`insert into filler values ('meanwhile')`)]);
  await run(sql`insert into filler values ('after')`);
  assert.ok((await first(sql`pragma wal_checkpoint(NOOP)`)).log < 100);
  assert.equal((await first(sql`select count(*) as count from filler`)).count, 3);
});
