import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../storage/database.js';
import { rowsOf } from '../storage/prepared.js';
import { bulkPages } from '../storage/readingAhead.js';
import { scratchDatabase } from './support/database.js';

/** A database with a table of the numbers 1 to 5, and a way to run SQL on one of its sources. */
async function withNumbers(t) {
  const scratch = await scratchDatabase();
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
