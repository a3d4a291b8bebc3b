import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../storage/database.js';
import { rowsOf } from '../storage/prepared.js';
import { bulkPages } from '../storage/readingAhead.js';
import { SideConnection } from '../storage/sideConnection.js';
import { scratchDatabase } from './support/database.js';

/** A database with a table of the numbers 1 to 5, and a way to run SQL on one of its sources. */
async function withNumbers(t, postgresUrl) {
  const scratch = await scratchDatabase(postgresUrl);
  const database = await openDatabase(scratch.location);
  t.after(() => database.close().then(scratch.drop));
  await database.write(async ({ db }) => {
    await sql`create table numbers (n integer)`.execute(db);
    await sql`insert into numbers values (1), (2), (3), (4), (5)`.execute(db);
  });
  return { database, read: async (source, query) => rowsOf(source, query.compile(database.db)) };
}

test('a bulk read sees every commit, and nothing of a write under way', async (t) => {
  const { database, read } = await withNumbers(t);
  const count = () => read(database.bulk, sql`select count(*) as count from numbers`);
  const meanwhile = await database.write(async ({ db }) => {
    await sql`delete from numbers where n > 2`.execute(db);
    return count();
  });
  assert.deepEqual([meanwhile, await count()], [[{ count: 5 }], [{ count: 2 }]]);
});

test('a bulk read that fails gives its own error, and those around it their own rows', async (t) => {
  const { database, read } = await withNumbers(t);
  const only = (n) => read(database.bulk, sql`select n from numbers where n = ${n}`);
  const [before, failing, after] = [only(1), read(database.bulk, sql`select lost`), only(2)];
  await assert.rejects(failing, { message: /lost/, code: /^(SQLITE_ERROR|42703)$/ });
  assert.deepEqual([await before, await after], [[{ n: 1 }], [{ n: 2 }]]);
});

for (const [size, expected] of [
  [2, ['1,2', '3,4', '5']],
  [5, ['1,2,3,4,5']],
  [9, ['1,2,3,4,5']],
]) {
  test(`bulk pages of ${size} hold each row once`, async (t) => {
    const { database, read } = await withNumbers(t);
    const readPage = (source, last) =>
      read(source, sql`select n from numbers where n > ${last?.n ?? 0} order by n limit ${size}`);
    const pages = [];
    for await (const rows of bulkPages(database, readPage, size)) {
      pages.push(rows.map(({ n }) => n).join());
    }
    assert.deepEqual(pages, expected);
  });
}

test('on SQLite, a checkpoint goes ahead of a crowd of bulk reads, and the log starts afresh', async (t) => {
  const { database, read } = await withNumbers(t, null);
  const run = (query) => database.write(({ db }) => query.execute(db));
  await run(sql`create table filler as select zeroblob(40000000) as bytes`);
  let answered = 0;
  const reading = () => read(database.bulk, sql`select n from numbers`).then(() => answered++);
  const crowd = Array.from({ length: 1000 }, reading);
  await database.checkpoint();
  assert.ok(answered < 100);
  await run(sql`insert into numbers values (6)`);
  const [{ log }] = await read(database, sql`pragma wal_checkpoint(NOOP)`);
  assert.ok(log < 100);
  await Promise.all(crowd);
});

test('closing a side connection settles every read, and refuses later ones', async (t) => {
  const { database } = await withNumbers(t, null);
  const [{ file }] = database.runAtOnce('pragma database_list', []);
  const side = new SideConnection(file);
  const reading = () => side.read('select n from numbers', []);
  const crowd = Promise.allSettled(Array.from({ length: 20 }, reading));
  await side.close();
  assert.equal((await crowd).at(-1).reason.message, 'The database is closed');
  await assert.rejects(reading(), /closed/);
});
