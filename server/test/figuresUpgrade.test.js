import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { runVmm } from './support/commandLine.js';
import { scratchDatabase } from './support/database.js';
import { rowsOf } from './support/figures.js';

const FORMAT_1 = readFileSync(new URL('fixtures/database-format-1.sql', import.meta.url), 'utf8');

test('a first report that format 1 stored as 1970 adds no rows and no outage', async (t) => {
  const { location, drop } = await scratchDatabase('');
  t.after(drop);
  const since1970 = `
    insert into spells select "machineId", 0, 610000, "firstHeartbeat"
      from "machineStates" where "machineId" = 'BL-42';
    update "machineStates" set "firstHeartbeat" = 10000 where "machineId" = 'BL-42';`;
  new Database(location).exec(FORMAT_1 + since1970).close();

  const args = ['cleanings', 'export', '--machine', 'BL-42', '--to', '2027-01-06'];
  const rows = rowsOf((await runVmm(location, args)).stdout);
  assert.deepEqual([...new Set(rows.map((row) => row.Date))], ['2027-01-06']);
  const upgraded = new Database(location);
  const earliest = upgraded.prepare('select min("startedAt") from problems').pluck().get();
  upgraded.close();
  assert.equal(new Date(earliest).getUTCFullYear(), 2027);
});
