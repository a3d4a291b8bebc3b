import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { MINUTE } from '../../rules/time/units.js';
import { openDatabase } from '../storage/database.js';
import { runVmm } from './support/commandLine.js';
import { POSTGRES_URL, scratchDatabase } from './support/database.js';
import { startWorld } from './support/world.js';

// The fixtures are what operators have on disk. When this fails, add a migration; never edit them.
const FIXTURES = new URL('fixtures/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FIXTURES), 'utf8');
const dumps = readdirSync(FIXTURES).filter((name) => /^database-format-\d+\.sql$/.test(name));
assert.ok(dumps.includes('database-format-1.sql'));

/** `actual` with only the fields that `saved` has, since later versions may add some. */
function narrowed(actual, saved) {
  if (!actual || !saved || typeof saved !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => narrowed(item, saved[index]));
  return Object.fromEntries(
    Object.keys(saved).map((key) => [key, narrowed(actual[key], saved[key])]),
  );
}

/** A world on the saved database, which is first moved to PostgreSQL in the run on that. */
async function worldFrom(t, dump, start) {
  const world = await startWorld(t, { start });
  await world.stop();
  await world.scratch.drop();
  world.scratch = await scratchDatabase();
  const { folder, location } = world.scratch;
  const path = POSTGRES_URL ? join(folder, 'saved.db') : location;
  new Database(path).exec(read(dump)).close();
  if (POSTGRES_URL) assert.equal((await runVmm(path, ['move-to-postgres', location])).code, 0);
  await world.start();
  return world;
}

for (const dump of dumps) {
  test(`${dump} opens whole, and the service carries on from it`, async (t) => {
    const { savedAt, secrets, replies } = JSON.parse(read(dump.replace('.sql', '.json')));
    const { email, password, oneTimeCode, accessCode } = secrets;
    const world = await worldFrom(t, dump, savedAt);
    const phone = world.client(secrets.sessionToken);
    for (const [path, saved] of Object.entries(replies)) {
      assert.deepEqual(narrowed(await phone.get(path), saved), saved, path);
    }
    assert.deepEqual(await phone.ask(), [], 'nothing rings again');

    await world.client().call('POST', '/sessions', { email, password });
    await world.client().call('POST', '/sessions', { email, code: oneTimeCode });
    await phone.call('POST', '/machine-access', { machineId: 'BL-42', code: accessCode });
    for (const token of [secrets.reportToken, secrets.relayToken]) {
      await world.client(token).call('POST', '/reports', { machineId: 'BL-42' });
    }
    await world.pass(11 * MINUTE);
    const news = (await phone.alerts()).slice(replies['/alerts'].alerts.length);
    assert.deepEqual(
      news.map(({ type }) => type),
      ['offline'],
    );
  });
}

test('a database from a newer version is refused clearly, and left alone', async (t) => {
  const { location, drop } = await scratchDatabase();
  const database = await openDatabase(location);
  t.after(() => database.close().then(drop));
  await sql`insert into kysely_migration values ('999-future', '2030-01-01')`.execute(database.db);
  const before = await database.service();
  for (const args of [
    ['serve', '--port', '0'],
    ['relays', 'add', 'new', '--all'],
  ]) {
    const { code, stderr } = await runVmm(location, args);
    assert.equal(code, 1);
    assert.match(
      stderr,
      /^error: Cannot open .*a newer version of vmm wrote it\. Upgrade vmm.*\n$/,
    );
  }
  assert.deepEqual(await database.service(), before);
});
