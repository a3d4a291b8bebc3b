import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { MINUTE, SECOND, toIso } from '../../rules/time/units.js';
import { runVmm } from './support/commandLine.js';
import { scratchDatabase } from './support/database.js';
import { machineIds } from './support/world.js';

const START = Date.parse('2027-01-06T14:00:00Z');

test('replay --notifications prints what the phone showed of a power cut', async (t) => {
  const { folder, location, drop } = await scratchDatabase();
  t.after(drop);
  const ids = machineIds(60);
  const [fleet, recording] = ['fleet.csv', 'reports.jsonl'].map((name) => join(folder, name));
  const rows = ids.map((id, index) => `${id},${index + 1},Corner Mart,UTC,North`);
  await writeFile(fleet, ['id,storeNumber,accountName,timezone,territory', ...rows].join('\n'));
  const reports = ids.map((machineId, index) => ({ machineId, at: toIso(START + index * SECOND) }));
  await writeFile(recording, reports.map((report) => JSON.stringify(report)).join('\n'));
  const replay = async (...flags) => {
    const args = ['replay', '--fleet', fleet, '--until', toIso(START + 210 * MINUTE), recording];
    return (await runVmm(location, [...args, ...flags])).stdout.trim().split('\n').map(JSON.parse);
  };

  const [alerts, [first, summary, ...more]] = await Promise.all([
    replay(),
    replay('--notifications'),
  ]);
  assert.deepEqual(first, {
    at: toIso(START + 10 * MINUTE + 1),
    title: 'Store #1: machine M1 went offline',
    body: 'Corner Mart · M1',
    sound: 'critical',
    alertIds: [alerts[0].id],
  });
  assert.equal(
    summary.title,
    '59 machines offline: Store #2, Store #3 and 57 more stores in North',
  );
  const told = alerts.filter(({ toldAt }) => toldAt === summary.at).map(({ id }) => id);
  assert.deepEqual([summary.alertIds, told.length, more], [told, 59, []]);
});
