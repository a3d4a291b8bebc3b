import { MemoryFleet } from '../../../memory/memoryFleet.js';
import { MINUTE, toIso } from '../../time/units.js';

export const START = Date.parse('2027-01-06T14:00:00Z');
export const MACHINE = {
  id: 'BL-42',
  storeNumber: '1234',
  accountId: 'corner-mart',
  accountName: 'Corner Mart',
  timezone: 'America/Chicago',
  cleaningIntervalHours: 24,
};

/** One machine and one user, on a clock that the test moves. */
export class Timeline {
  fleet = new MemoryFleet();
  changes = [];

  constructor(fields, start = START) {
    this.now = start;
    this.fleet.addMachine({ ...MACHINE, ...fields });
    this.addUser('user');
  }

  addUser(userId) {
    this.fleet.addUser(userId);
    this.fleet.grant(userId, MACHINE.id, this.now);
  }

  get state() {
    return this.fleet.machines.get(MACHINE.id).state;
  }

  /** Past and open, oldest first. */
  get problems() {
    return [...this.fleet.machines.get(MACHINE.id).problems];
  }

  alertsOf(userId) {
    return this.fleet.inboxes.records(userId);
  }

  get messages() {
    return this.alertsOf('user').map(({ message }) => message.replace('Store #1234: ', ''));
  }

  at(offset = 0) {
    return toIso(this.now + offset);
  }

  report(...reports) {
    const full = reports.map((report) => ({ machineId: MACHINE.id, ...report }));
    const readings = this.fleet.machines.get(MACHINE.id).read(full, this.now);
    const outcome = this.fleet.monitor(MACHINE.id, readings, this.now);
    this.changes.push(...outcome.changes);
  }

  intervene(intervention) {
    this.fleet.intervene(MACHINE.id, intervention, this.now);
  }

  /** Reports slot 1, then lets the grouping window close. */
  slot(fields) {
    this.report({ slots: [{ slot: 1, flavorName: 'Mocha', ...fields }] });
    this.waitOnline(MINUTE);
  }

  /** Silence: only deadlines pass. */
  wait(ms) {
    this.now += ms;
    this.report();
  }

  waitOnline(ms) {
    for (let left = ms; left > 0; left -= 10 * MINUTE) {
      this.now += Math.min(left, 10 * MINUTE);
      this.report({});
    }
  }

  ring() {
    return this.fleet.inboxes
      .deliveries('user', { deviceId: 'phone', permission: 'granted' }, this.now)
      .alerts.map(({ type }) => type);
  }
}
