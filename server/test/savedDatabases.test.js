import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { listGrants } from '../access/accessLists.js';
import { placementsOf } from '../access/coverage.js';
import { rotateAccessCode } from '../fleet/administer.js';
import { openDatabase } from '../storage/database.js';
import { runVmm } from './support/commandLine.js';
import { POSTGRES_URL, scratchDatabase } from './support/database.js';
import { machineIds, startWorld } from './support/world.js';

// The fixtures are what operators have on disk. When this fails, add a migration; never edit them.
const FIXTURES = new URL('fixtures/', import.meta.url);
const read = (name) => readFileSync(new URL(name, FIXTURES), 'utf8');
const dumps = readdirSync(FIXTURES).filter((name) => /^database-format-\d+\.sql$/.test(name));
assert.ok(dumps.includes('database-format-1.sql'));

// These are worked out again by the present rule, from the events, which must not change.
const JUDGED = ['expected', 'outcome', 'cleaningsExpected', 'cleaningsCredited'];

/** A CSV log's runs, in the columns that format 1 had. */
const runsIn = (csv) =>
  parse(csv, { bom: true })
    .map((row) => row.slice(0, 11))
    .filter((row) => ['Complete', 'Aborted'].includes(row[8]));

/** `actual` with only the fields that `saved` has, since later versions may add some. */
function narrowed(actual, saved) {
  if (!actual || !saved || typeof saved !== 'object') return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => narrowed(item, saved[index]));
  return Object.fromEntries(
    Object.keys(saved)
      .filter((key) => !JUDGED.includes(key))
      .map((key) => [key, narrowed(actual[key], saved[key])]),
  );
}

/** A world on the saved database, which is first moved to PostgreSQL in the run on that. */
async function worldFrom(t, dump, start, moreSql = '') {
  const world = await startWorld(t, { start });
  await world.stop();
  await world.scratch.drop();
  world.scratch = await scratchDatabase();
  const { folder, location } = world.scratch;
  const path = POSTGRES_URL ? join(folder, 'saved.db') : location;
  new Database(path).exec(read(dump) + moreSql).close();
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
      const kept = (reply) => (path.includes('.csv') ? runsIn(reply) : narrowed(reply, saved));
      assert.deepEqual(kept(await phone.get(path)), kept(saved), path);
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

const FORMAT_1 = 'database-format-1.sql';
const SAVED_AT = JSON.parse(read('database-format-1.json')).savedAt;

test("format 1's intervals and removals become placements", async (t) => {
  const at = (days) => Date.parse(SAVED_AT) + (days - 10) * DAY;
  // It had two intervals, was removed, and came back with a cleaning from before its first report.
  const world = await worldFrom(
    t,
    FORMAT_1,
    SAVED_AT,
    `insert into machines values ('BACK', '77', 'other-mart', 'Other Mart', '', 'UTC', 6, 'a', 'b', null);
    insert into "machineStates" ("machineId", version, "firstHeartbeat") values ('BACK', 1, ${at(7)});
    insert into "pastSchedules" values ('BACK', 1, ${at(2)}, 24, null), ('BACK', 2, ${at(4)}, 12, ${at(1)});
    insert into cleanings values ('BACK', ${at(7) - HOUR}, ${at(7) - HOUR}, 5, 'complete');`,
  );
  const placements = await placementsOf(world.database, ['BACK', 'OTHER', 'SILENT']);
  const stretchesOf = (id) =>
    placements.get(id).map((each) => [each.startedAt, each.endedAt, each.cleaningIntervalHours]);
  assert.deepEqual(stretchesOf('BACK'), [
    [0, at(2), 24],
    [at(2), at(4), 12],
    [at(7) - HOUR, null, 6],
  ]);
  assert.deepEqual(stretchesOf('OTHER'), [[0, 1799417460000, 24]]);
  assert.deepEqual(stretchesOf('SILENT'), [[0, null, 24]]);

  await world.addMachines([{ id: 'OTHER', storeNumber: '77', accountName: 'Other Mart' }]);
  await world.machine('OTHER').call('POST', '/reports', { machineId: 'OTHER' });
  const manager = await world.addUser('manager@example.com', {
    account: 'other-mart',
    store: '77',
  });
  const { status } = await manager.get('/machines/OTHER');
  assert.equal(status.firstReportAt, '2027-01-06T14:00:00.000Z');
});

test("format 1's access stays as it was given", async (t) => {
  const byCode = `update "machineAccess" set "byCode" = 1 where "machineId" = 'SILENT';`;
  const world = await worldFrom(t, FORMAT_1, SAVED_AT, byCode);
  const scopes = async () => (await listGrants(world.database)).map(({ scope }) => scope);
  await world.addMachines(['NEW']);
  assert.deepEqual(await scopes(), ['machine BL-42', 'code SILENT']);
  for (const id of ['BL-42', 'SILENT']) await rotateAccessCode(world.database, id);
  assert.deepEqual(await scopes(), ['machine BL-42']);
});

// A dump reaches PostgreSQL only once it is upgraded, so this makes the old table in place.
test("format 2's slots are split where they lie, for every page of machines", async (t) => {
  const world = await startWorld(t, { machines: machineIds(1100) });
  const wide = ['Mocha', 55, '2030-01-01T00:00:00.000Z', 20];
  while (wide.length < 32) wide.push(null, null, null, 30);
  await world.stop();
  const database = await openDatabase(world.scratch.location);
  await database.write(async ({ db, now }) => {
    await db.schema.dropTable('machineStock').execute();
    await db.schema.alterTable('machineStates').renameColumn('levels', 'slots').execute();
    const reported = { slots: JSON.stringify(wide), lastHeartbeat: now };
    await db.updateTable('machineStates').set(reported).execute();
    await db.deleteFrom('kysely_migration').where('name', '=', '014-stock').execute();
  });
  await database.close();
  await world.start();
  const { machines } = await world.phone.get('/machines');
  const isKept = ({ slots: [{ flavorName, quantityPct, expiresAt, parLevelPct }] }) =>
    [flavorName, quantityPct, expiresAt, parLevelPct].every((value, at) => value === wide[at]);
  assert.equal(machines.filter(isKept).length, 1100);
});

test('an upgrade shows its progress, and one that fails leaves the old format', async (t) => {
  const { location, drop } = await scratchDatabase('');
  t.after(drop);
  const file = new Database(location).exec(`${read(FORMAT_1)} create table notes (text);`);
  const schema = () => file.prepare('select sql from sqlite_schema').all();
  const before = schema();
  assert.equal((await runVmm(location, ['machines', 'list'])).code, 1);
  assert.deepEqual(schema(), before);

  file.exec('drop table notes').close();
  const { stdout, stderr } = await runVmm(location, ['machines', 'list']);
  assert.match(stderr, /^Upgrading[^]*Step 1 of \d+: stores\n[^]*Upgraded the database in/);
  assert.match(stdout, /^id,.*\nBL-42,/);
});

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
