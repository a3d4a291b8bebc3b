import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { selectPlacedAlerts, toAlertRecords } from '../alerts/alertTable.js';
import { claimDeliveries } from '../alerts/deliveries.js';
import { openDatabase } from '../storage/database.js';
import { virtualClock } from './support/clock.js';
import { scratchDatabase } from './support/database.js';

const read = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
const { savedAt } = JSON.parse(read('database-format-1.json'));
const NOW = Date.parse(savedAt);
const LONG_AGO = NOW - 9 * DAY;
const [TECHNICIAN, COLLEAGUE] = [
  'e85b42ae-99bf-453d-9539-b26aaecaf5bd',
  'e9db6a3f-b4ea-4814-8d4d-897313fdfb1f',
];

/** An alert as format 1 stored it, of a problem that ended an hour after it began. */
function oldAlert(id, userId, type, createdAt, fields = {}) {
  const slot = type.startsWith('flavor') ? 1 : null;
  const open = fields.resolvedAt === null;
  return {
    ...{ id, userId, machineId: 'BL-42', version: 1, createdAt, ringAt: createdAt },
    ...{ resolvedAt: createdAt + HOUR, deliveredAt: null, stage: null, urgency: 1 },
    ...{ suppressedReason: 'none', inAppOnly: 0, read: 0, cleared: 0, type, severity: 'critical' },
    ...{ message: type, conditionKey: type },
    conditions: JSON.stringify([
      { type, slot, flavorName: slot && 'Mocha', open, outranked: false },
    ]),
    ...fields,
  };
}

/** The saved database of format 1 with more rows, by table, once it has been upgraded. */
async function upgraded(t, rowsByTable) {
  const scratch = await scratchDatabase();
  const path = join(scratch.folder, 'format-1.db');
  const old = new Database(path).exec(read('database-format-1.sql'));
  old.exec(`insert into machineAccess values ('${COLLEAGUE}', 'BL-42', 1, 0, 0, 0, 1)`);
  for (const [table, rows] of Object.entries(rowsByTable)) {
    for (const row of rows) {
      const names = Object.keys(row);
      old.prepare(`insert into ${table} (${names}) values (@${names.join(', @')})`).run(row);
    }
  }
  old.close();
  const database = await openDatabase(path, { clock: virtualClock(savedAt) });
  t.after(() => database.close().then(scratch.drop));
  const rows = await selectPlacedAlerts(database.db)
    .where('alerts.id', '<', 100)
    .orderBy('alerts.id')
    .execute();
  return { database, alerts: await toAlertRecords(database, rows) };
}

test('a past problem becomes one record for all users, and no outage is doubled', async (t) => {
  const { database, alerts } = await upgraded(t, {
    spells: [0, 1].map((slot) => ({
      machineId: 'BL-42',
      slot,
      startedAt: LONG_AGO,
      endedAt: LONG_AGO + HOUR,
    })),
    alerts: [
      oldAlert(1, TECHNICIAN, 'flavor_low', LONG_AGO),
      oldAlert(2, COLLEAGUE, 'flavor_low', LONG_AGO + MINUTE, { resolvedAt: LONG_AGO + HOUR }),
      oldAlert(3, TECHNICIAN, 'flavor_low', LONG_AGO + HOUR),
      oldAlert(4, TECHNICIAN, 'offline', LONG_AGO),
      oldAlert(5, COLLEAGUE, 'offline', LONG_AGO),
      // Late heartbeats had taken this one's outage back.
      oldAlert(6, TECHNICIAN, 'offline', LONG_AGO + DAY),
      oldAlert(7, TECHNICIAN, 'flavor_expired', LONG_AGO),
    ],
  });
  const ids = alerts.map(({ conditions }) => conditions[0].problemId);
  assert.deepEqual(
    ids.map((id) => ids.indexOf(id)),
    [0, 0, 2, 3, 3, 5, 6],
  );
  assert.deepEqual([alerts[6].conditions[0].flavorName, alerts[6].endedBy], ['Mocha', 'fixed']);
  const outages = await database.db
    .selectFrom('problems')
    .select(['startedAt', 'endedAt'])
    .where('type', '=', 'offline')
    .where('startedAt', '<', LONG_AGO + 2 * DAY)
    .execute();
  const lengths = outages.map(({ startedAt, endedAt }) => endedAt - startedAt);
  assert.deepEqual(lengths.sort(), [0, HOUR]);
});

test('the throttle carries on, and what it held back rings as one when it may', async (t) => {
  const held = { resolvedAt: null, stage: 'held', suppressedReason: 'throttled' };
  const shownAt = NOW - 50 * MINUTE;
  const offer = { userId: COLLEAGUE, deviceId: 'phone', offeredAt: shownAt, shownAt, refused: 0 };
  const { database, alerts } = await upgraded(t, {
    alerts: [
      oldAlert(1, COLLEAGUE, 'offline', NOW - MINUTE, held),
      oldAlert(2, COLLEAGUE, 'flavor_empty', NOW - HOUR, held),
      oldAlert(3, COLLEAGUE, 'flavor_low', LONG_AGO, { suppressedReason: 'muted' }),
      oldAlert(4, COLLEAGUE, 'cleaning_due', LONG_AGO, { inAppOnly: 1 }),
    ],
    offers: [11, 12, 13, 14, 15].map((alertId) => ({
      ...offer,
      alertId,
      throttled: 1,
      holdsPlace: 1,
    })),
  });
  assert.deepEqual(
    alerts.map(({ delivery, heldBack }) => `${delivery} ${heldBack}`),
    ['throttled true', 'throttled true', 'muted false', 'in_app_only false'],
  );
  const ask = () => claimDeliveries(database, { ...offer, permission: 'granted' });
  assert.deepEqual(await ask(), { alerts: [], nextCheckAt: shownAt + HOUR });
  database.clock.advance(10 * MINUTE);
  assert.deepEqual((await ask()).alerts[0].alertIds, ['2', '1']);
});
