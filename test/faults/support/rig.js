import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { MINUTE, toIso } from '../../../rules/time/units.js';
import { machineScope } from '../../../rules/access/grants.js';
import { grant } from '../../../server/access/grants.js';
import { addRelay } from '../../../server/fleet/relays.js';
import { newPassword } from '../../../server/users/secrets.js';
import { openSession } from '../../../server/users/sessions.js';
import { addUser } from '../../../server/users/users.js';
import { importMachines } from '../../../server/fleet/administer.js';
import { claimDeliveries } from '../../../server/alerts/deliveries.js';
import { systemClock } from '../../../server/clock.js';
import { openDatabase } from '../../../server/storage/database.js';
import { startVmm } from '../../../server/test/support/commandLine.js';
import { scratchDatabase } from '../../../server/test/support/database.js';
import { startPostgres } from '../../../server/test/support/postgresCluster.js';
import { machineIds as makeIds } from '../../../server/test/support/world.js';
import { Traffic } from './Traffic.js';

const PLACE = { storeNumber: '1234', accountName: 'Corner Mart', timezone: 'America/Chicago' };

export async function withDatabase(location, work) {
  const database = await openDatabase(location);
  return work(database).finally(() => database.close());
}

async function furnish(database, machineIds) {
  await importMachines(
    database,
    machineIds.map((id) => ({ id, ...PLACE })),
  );
  const person = { email: 'technician@example.com', role: 'technician', password: newPassword() };
  const { id } = await addUser(database, person);
  await grant(database, id, machineIds.map(machineScope));
  const { token } = await database.write((tx) => openSession(tx, { id, createdAt: tx.now }));
  return { relayToken: await addRelay(database, 'test'), sessionToken: token };
}

async function readBack({ db, dialect }) {
  if (dialect === 'sqlite') {
    const { rows } = await sql`pragma integrity_check`.execute(db);
    assert.deepEqual(rows, [{ integrity_check: 'ok' }]);
  }
  const cleanings = await db.selectFrom('cleanings').select(['machineId', 'statedAt']).execute();
  return {
    cleanings: cleanings.map(({ machineId, statedAt }) => `${machineId} ${toIso(statedAt)}`),
    alerts: await db
      .selectFrom('alerts')
      .selectAll()
      .where('type', '=', 'cleaning_overdue')
      .execute(),
  };
}

/** What the phone is offered once the wait between two overdue notifications is over. */
async function nextNotifications(location) {
  const clock = { ...systemClock, now: () => Date.now() + 10 * MINUTE };
  const database = await openDatabase(location, { clock });
  try {
    const { id, userId } = await database.db.selectFrom('sessions').selectAll().executeTakeFirst();
    return (await claimDeliveries(database, { userId, deviceId: id, permission: 'granted' }))
      .alerts;
  } finally {
    await database.close();
  }
}

// A heartbeat alone is no change, so a copy may lag in that one field.
const comparable = ({ status, ...machine }) => ({ ...machine, ...status, lastHeartbeat: null });
const sorted = (list) => list.toSorted();

/** Real `vmm serve` processes on one database, under traffic. */
class Rig {
  servers = [];

  async startServer(index = this.servers.length, location = this.scratch.location) {
    return (this.servers[index] = await startVmm(location));
  }

  /** Ends the traffic, and checks every promise that must outlast a fault. */
  async verify(t) {
    const { traffic } = this;
    await traffic.flows();
    await traffic.finish();
    const stored = await withDatabase(this.scratch.location, readBack);
    const machinesOf = (alerts) => sorted(alerts.map(({ machineId }) => machineId));
    const idsIn = (notifications) => sorted(notifications.flatMap(({ alertIds }) => alertIds));
    const idsOf = (alerts) => sorted(alerts.map(({ id }) => String(id)));

    assert.deepEqual(sorted(stored.cleanings), sorted(traffic.acknowledgedCleanings));
    assert.deepEqual(
      machinesOf(stored.alerts),
      sorted(traffic.overdue),
      'each alert is raised once',
    );
    const shown = [...traffic.shown.values()];
    const told = stored.alerts.filter(({ toldAt }) => toldAt !== null);
    assert.ok(told.length > 0);
    assert.deepEqual(idsIn(shown), idsOf(told), 'what is told was shown');
    assert.deepEqual(traffic.offeredAfterConfirming, []);
    for (const { status, headers, body } of traffic.refusals) {
      assert.deepEqual([status, body.code], [503, 'unavailable'], body.message);
      assert.ok(headers.get('retry-after') > 0);
    }
    for (const machine of (await traffic.phone.get('/machines')).machines) {
      assert.deepEqual(comparable(traffic.fleetCopy.get(machine.id)), comparable(machine));
    }
    const all = [...shown, ...(await nextNotifications(this.scratch.location))];
    assert.deepEqual(idsIn(all), idsOf(stored.alerts), 'each alert is shown once');
    for (const { url } of this.servers)
      assert.equal((await fetch(`${url}/api/v1/health`)).status, 200);
    const counts = [stored.cleanings.length, shown.length, traffic.refusals.length];
    t.diagnostic(`${counts[0]} reports, ${counts[1]} alerts, ${counts[2]} refusals`);
  }
}

/**
 * Resolves once traffic flows. `on` is 'sqlite', 'own postgres' for a cluster that the test may
 * harm (`rig.postgres`), or by default whichever database the suite is run on.
 */
export async function startRig(t, { on, servers = 1, machines = 2000 } = {}) {
  const rig = new Rig();
  t.after(async () => {
    rig.traffic?.abandon();
    await Promise.all(rig.servers.map((server) => server.stop('SIGKILL')));
    await rig.scratch?.drop().catch(() => {});
    await rig.postgres?.stop();
  });
  if (on === 'own postgres') rig.postgres = await startPostgres();
  rig.scratch = await scratchDatabase(on === 'sqlite' ? null : rig.postgres?.url);
  const machineIds = makeIds(machines);
  const tokens = await withDatabase(rig.scratch.location, (database) =>
    furnish(database, machineIds),
  );
  while (rig.servers.length < servers) await rig.startServer();
  const urls = () => rig.servers.map(({ url }) => url);
  rig.traffic = new Traffic({ urls, machineIds, ...tokens });
  await rig.traffic.flows();
  return rig;
}
