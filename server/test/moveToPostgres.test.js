import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '../../rules/time/units.js';
import { addRelay } from '../fleet/relays.js';
import { openDatabase } from '../storage/database.js';
import { countRows, tableNames } from '../storage/tables.js';
import { runVmm } from './support/commandLine.js';
import { POSTGRES_URL, scratchDatabase } from './support/database.js';
import { furnishedWorld } from './support/furnished.js';
import { POSTGRES_MISSING, startPostgres } from './support/postgresCluster.js';
import { machineIds, PASSWORD } from './support/world.js';

const skip = POSTGRES_MISSING || (Boolean(POSTGRES_URL) && 'part of the run on SQLite');

async function allRows(database) {
  const tables = {};
  for (const table of await tableNames(database)) {
    const rows = await database.db.selectFrom(table).selectAll().execute();
    tables[table] = rows.map((row) => JSON.stringify({ ...row, epoch: undefined })).sort();
  }
  return tables;
}

async function inDatabase(location, work) {
  const database = await openDatabase(location);
  return work(database).finally(() => database.close());
}

describe('vmm move-to-postgres', { skip }, () => {
  let postgres;
  before(async () => (postgres = await startPostgres()));
  after(() => postgres.stop());

  async function newTarget(t) {
    const target = await scratchDatabase(postgres.url);
    t.after(target.drop);
    return target.location;
  }
  const move = (world, url) => runVmm(world.scratch.location, ['move-to-postgres', url]);

  test('every row of every table arrives, and the service carries on', async (t) => {
    const world = await furnishedWorld(t);
    const url = await newTarget(t);
    const { phone } = world;
    await world.addMachines(machineIds(4500).map((id) => ({ id, siteName: `"Café" \\ '😀'` })));
    const { cursor, machines } = await phone.get('/machines');
    const alerts = await phone.alerts();
    await world.stop();
    const rows = await inDatabase(world.scratch.location, allRows);

    const { code, stderr } = await move(world, url);
    assert.equal(code, 0, stderr);
    assert.deepEqual(await inDatabase(url, allRows), rows);
    assert.deepEqual(
      await inDatabase(world.scratch.location, allRows),
      rows,
      'the source is as it was',
    );

    world.scratch.location = url;
    await world.start();
    const synced = await phone.get(`/machines?since=${cursor}`);
    assert.deepEqual([synced.full, synced.machines], [true, machines]);
    assert.deepEqual(await phone.alerts(), alerts);
    await world.client().call('POST', '/sessions', { email: phone.user.email, password: PASSWORD });
    await world.machine('M1').call('POST', '/reports', { machineId: 'M1' });
    await world.report({ machineId: 'SILENT' });
    await world.pass(DAY / 2);
    const news = (await phone.alerts()).slice(alerts.length);
    assert.deepEqual(
      news.map(({ conditionKey }) => conditionKey.split(':', 2)),
      [['SILENT', 'offline']],
    );
  });

  test('a source in use and a target that is not empty are refused', async (t) => {
    const world = await furnishedWorld(t);
    const [empty, used, foreign] = [await newTarget(t), await newTarget(t), await newTarget(t)];
    const faultOf = async (url) => (await move(world, url)).stderr;
    assert.match(await faultOf(empty), /in use. Stop "vmm serve"/);
    await world.stop();

    await inDatabase(used, (database) => addRelay(database, 'theirs'));
    assert.match(await faultOf(used), /not empty: it has relays/);
    assert.equal(await inDatabase(used, (database) => countRows(database, 'relays')), 1);
    await inDatabase(foreign, ({ db }) => sql`create table invoices (id text)`.execute(db));
    assert.match(await faultOf(foreign), /not empty: it has a table invoices/);
    assert.match(await faultOf(`${empty}_typo`), /Cannot open the PostgreSQL.*does not exist/);
    await inDatabase(empty, async ({ backend }) => {
      const presence = await backend.joinServers(() => {});
      await presence.admitOthers();
      assert.match(await faultOf(empty).finally(presence.leave), /a server is running on it/);
    });
  });

  test('a move that fails half-way leaves the target empty, and can be run again', async (t) => {
    const world = await furnishedWorld(t);
    const url = await newTarget(t);
    await world.stop();
    const alter = (change) =>
      inDatabase(url, ({ db }) => sql.raw(`alter table offers ${change}`).execute(db));
    await alter('add constraint never check (false)');
    assert.equal((await move(world, url)).code, 1);
    assert.equal(await inDatabase(url, (database) => countRows(database, 'users')), 0);
    await alter('drop constraint never');
    assert.equal((await move(world, url)).code, 0);
  });
});
