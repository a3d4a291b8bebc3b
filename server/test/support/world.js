import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { DEFAULT_PREFERENCES } from '../../../rules/alerts/preferences.js';
import { MINUTE, toIso } from '../../../rules/time/units.js';
import { grantAccess } from '../../access/machineAccess.js';
import { addRelay } from '../../fleet/relays.js';
import { hashPassword } from '../../users/secrets.js';
import { openSession } from '../../users/sessions.js';
import { importMachines } from '../../fleet/administer.js';
import { startService } from '../../service.js';
import { openDatabase } from '../../storage/database.js';
import { Client } from './client.js';
import { virtualClock } from './clock.js';
import { scratchDatabase } from './database.js';

export const PASSWORD = randomUUID();
// Hashing is slow on purpose, so all test users share one hash.
const passwordHash = hashPassword(PASSWORD);

const MACHINE = { storeNumber: '1234', accountName: 'Corner Mart', timezone: 'America/Chicago' };

export const machineIds = (count) => Array.from({ length: count }, (_, index) => `M${index + 1}`);

/** The real server on a real database, with a virtual clock and no background timers. */
class World {
  /** By machine ID: `{accessCode, reportToken}`. */
  secrets = {};
  /** The server's log lines. */
  logs = [];

  constructor(scratch, clock, serviceOptions) {
    Object.assign(this, { scratch, clock, serviceOptions });
  }

  async start() {
    const log = pino({}, { write: (line) => this.logs.push(JSON.parse(line)) });
    this.database = await openDatabase(this.scratch.location, {
      clock: this.clock,
      lockWaitMs: 1000,
    });
    this.service = await startService(this.database, {
      log,
      timers: false,
      ...this.serviceOptions,
    });
  }

  async stop() {
    await this.service?.stop();
    await this.database?.close();
    this.service = this.database = undefined;
  }

  async restart(downtimeMs = 0) {
    await this.stop();
    this.clock.stall(downtimeMs);
    await this.start();
  }

  client(token) {
    return new Client(() => this.service.url, token);
  }

  /** Each is an ID, or a fleet row whose missing fields get defaults. */
  async addMachines(machines) {
    const rows = machines.map((each) => ({ ...MACHINE, ...(each.id ? each : { id: each }) }));
    const { added } = await importMachines(this.database, rows);
    for (const { id, ...secrets } of added) this.secrets[id] = secrets;
  }

  /** Returns a signed-in device of the new user, by default with access to every machine. */
  async addUser(email, ids = Object.keys(this.secrets)) {
    const user = { id: randomUUID(), email, role: 'technician', createdAt: this.clock.now() };
    const preferences = JSON.stringify(DEFAULT_PREFERENCES);
    const row = { ...user, passwordHash: await passwordHash, preferences };
    await this.database.write(({ db }) => db.insertInto('users').values(row).execute());
    await grantAccess(this.database, user.id, ids);
    return this.addDevice(user);
  }

  /** One more device for `client.user`. */
  async addDevice(user) {
    const { token } = await this.database.write((tx) => openSession(tx, user));
    return Object.assign(this.client(token), { user });
  }

  /** Sends one report or a list through the relay. */
  report(body) {
    return this.relay.call('POST', '/reports', body);
  }

  /** A client with the machine's own token. */
  machine(id) {
    return this.client(this.secrets[id].reportToken);
  }

  /** The ISO time `offsetMs` from now. */
  at(offsetMs = 0) {
    return toIso(this.clock.now() + offsetMs);
  }

  /** Moves time on and runs the background jobs. The machines in `online` keep reporting. */
  async pass(ms, online = []) {
    const step = online.length > 0 ? 10 * MINUTE : ms;
    for (let left = ms; left > 0; left -= step) {
      this.clock.advance(Math.min(step, left));
      if (online.length > 0) await this.report(online.map((machineId) => ({ machineId })));
    }
    await this.service.runJobs();
  }
}

/**
 * Starts a world with `machines`, a relay for all of them, and `phone`: a device of a user who
 * sees them all. It ends with the test `t`. Other options go to the service.
 */
export async function startWorld(
  t,
  { machines = ['BL-42'], start, clock, ...serviceOptions } = {},
) {
  const world = new World(await scratchDatabase(), clock ?? virtualClock(start), serviceOptions);
  t.after(async () => {
    await world.stop();
    await world.scratch.drop();
  });
  await world.start();
  await world.addMachines(machines);
  world.relay = world.client(await addRelay(world.database, 'test'));
  world.phone = await world.addUser('technician@example.com');
  return world;
}
