import assert from 'node:assert/strict';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { MINUTE } from '../../rules/time/units.js';
import { runVmm } from './support/commandLine.js';
import { POSTGRES_URL } from './support/database.js';
import { furnishedWorld } from './support/furnished.js';
import { machineIds, startWorld } from './support/world.js';

const skip = Boolean(POSTGRES_URL) && 'PostgreSQL has pg_dump';
const inFolder = ({ scratch }, name) => join(scratch.folder, name);

async function backUp(world) {
  const file = inFolder(world, 'backup.db');
  const { code, stderr } = await runVmm(world.scratch.location, ['backup', file]);
  assert.equal(code, 0, stderr);
  return file;
}

async function restore(world, file) {
  await world.stop();
  await rm(world.scratch.location);
  const { code, stderr } = await runVmm(world.scratch.location, ['restore', file]);
  assert.equal(code, 0, stderr);
  await world.start();
}

test('a backup made during writes is one moment, whole and private', { skip }, async (t) => {
  const ids = machineIds(500);
  const world = await startWorld(t, { machines: ids });
  const cleanAll = () => {
    world.clock.advance(MINUTE);
    const cleanings = [{ at: world.at(), result: 'complete' }];
    return world.report(ids.map((machineId) => ({ machineId, cleanings })));
  };
  await cleanAll();
  let isDone = false;
  const backup = backUp(world).finally(() => (isDone = true));
  while (!isDone) await cleanAll();

  const file = await backup;
  assert.equal((await stat(file)).mode & 0o777, 0o600);
  const names = await readdir(world.scratch.folder);
  assert.deepEqual(
    names.filter((name) => name.startsWith('backup')),
    ['backup.db'],
  );
  const copy = new Database(file, { readonly: true });
  t.after(() => copy.close());
  const one = (query) => copy.prepare(query).pluck().get();
  assert.equal(one('pragma integrity_check'), 'ok');
  const rounds = one('select count(distinct at) from cleanings');
  assert.equal(one('select count(*) from cleanings'), rounds * ids.length);
  assert.equal(
    one('select min(lastCleanedAt) from machineStates'),
    one('select max(at) from cleanings'),
  );
});

test(
  'each restore brings back the data and the tokens, and makes phones resync',
  { skip },
  async (t) => {
    const world = await furnishedWorld(t);
    const { phone } = world;
    const view = async () => [(await phone.get('/machines')).machines, await phone.alerts()];
    const saved = await view();
    const file = await backUp(world);

    for (const flavorName of ['Lost once', 'Lost twice']) {
      await world.report({ machineId: 'BL-42', slots: [{ slot: 3, flavorName }] });
      const { cursor } = await phone.get('/machines');
      await restore(world, file);
      // The restored database passes the phone's version, so only the epoch can tell them apart.
      for (let n = 0; n < 10; n++)
        await world.machine('OTHER').call('POST', '/reports', { machineId: 'OTHER' });
      assert.equal((await phone.get(`/machines?since=${cursor}`)).full, true);
      assert.equal((await phone.get(`/alerts/changes?since=${cursor}`)).reset, true);
      assert.deepEqual(await view(), saved);
    }
  },
);

test('nothing is overwritten, and a failed copy leaves nothing behind', { skip }, async (t) => {
  const world = await startWorld(t);
  const { location, folder } = world.scratch;
  const file = await backUp(world);
  const bytes = await readFile(file);
  const [fresh, text, damaged] = ['new.db', 'text.db', 'damaged.db'].map((name) =>
    inFolder(world, name),
  );
  await writeFile(text, 'These are notes, and no database.');
  await writeFile(damaged, Buffer.from(bytes).fill(7, bytes.length / 2));
  await writeFile(inFolder(world, 'crashed.db-wal'), '');
  const names = await readdir(folder);

  for (const [scratch, args, message] of [
    [location, ['backup', file], /backup.db exists/],
    [location, ['restore', file], /test.db exists/],
    [inFolder(world, 'crashed.db'), ['restore', file], /crashed.db-wal exists/],
    [location, ['backup', inFolder(world, 'no/folder.db')], /no such file or folder/],
    [inFolder(world, 'none.db'), ['backup', fresh], /none.db: there is no such file/],
    [fresh, ['restore', text], /not a database/],
    [fresh, ['restore', damaged], /damaged.db to .*(damaged|malformed)/],
    ['postgres://127.0.0.1/vmm', ['backup', fresh], /pg_dump/],
  ]) {
    const { code, stderr } = await runVmm(scratch, args);
    assert.equal(code, 1, stderr);
    assert.match(stderr, message);
  }
  assert.deepEqual(await readdir(folder), names);
  assert.ok(bytes.equals(await readFile(file)));
});
