import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { MINUTE, toIso } from '../../../rules/time/units.js';
import { grant, revoke } from '../../access/grants.js';
import { addRelay } from '../../fleet/relays.js';
import { hashPassword } from '../../users/secrets.js';
import { openSession } from '../../users/sessions.js';
import { insertUser } from '../../users/users.js';
import { importMachines, removeMachine } from '../../fleet/administer.js';
import { listMachines } from '../../fleet/machineTable.js';
import { scopesNamed } from '../../fleet/scopes.js';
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

  /** Each is an ID, or a fleet row whose missing fields get defaults. Returns the import's plan. */
  async addMachines(machines, options) {
    const rows = machines.map((each) => ({ ...MACHINE, ...(each.id ? each : { id: each }) }));
    const plan = await importMachines(this.database, rows, options);
    for (const { id, accessCode, reportToken } of plan.added) {
      this.secrets[id] = { accessCode, reportToken: reportToken ?? this.secrets[id].reportToken };
    }
    return plan;
  }

  /** Imports a machine again with some fields changed. `options` may be `{corrects: true}`. */
  async changeMachine(id, fields, options) {
    const known = (await listMachines(this.database)).find((machine) => machine.id === id);
    // What belongs to its store or follows from the account's name is left to the import.
    const { accountId, territory, openHours, ...own } = known;
    const account = fields.accountName ? {} : { accountId };
    return this.addMachines([{ ...own, ...account, ...fields }], options);
  }

  removeMachine(id) {
    return removeMachine(this.database, id);
  }

  /**
   * Returns a signed-in device of the new user. `access` is a list of machine IDs, by default all
   * there are now, or a scope as for `grant`.
   */
  async addUser(email, access, { name, role = 'technician' } = {}) {
    const fields = { email, role, name, passwordHash: await passwordHash };
    const user = await this.database.write((tx) => insertUser(tx, fields));
    access ??= (await listMachines(this.database)).map(({ id }) => id);
    await this.grant(
      user,
      ...(Array.isArray(access) ? access.map((machine) => ({ machine })) : [access]),
    );
    return this.addDevice(user);
  }

  /** Each scope is `{all: true}`, `{account}`, `{account, store}`, `{territory}` or `{machine}`. */
  async grant(user, ...scopes) {
    return grant(this.database, user.id, await scopesNamed(this.database, scopes));
  }

  async revoke(user, ...scopes) {
    return revoke(this.database, user.id, await scopesNamed(this.database, scopes));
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
