import { MemoryFleet } from '../../../memory/memoryFleet.js';
import { toReadings } from '../../reports/readings.js';
import { MINUTE, toIso } from '../../time/units.js';

export const START = Date.parse('2027-01-06T14:00:00Z');
export const MACHINE = { id: 'BL-42', storeNumber: '1234', cleaningIntervalHours: 24 };

/** One machine and one user, on a clock that the test moves. */
export class Timeline {
  fleet = new MemoryFleet();
  now = START;
  changes = [];

  constructor() {
    this.fleet.addMachine(MACHINE);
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
    return [...this.fleet.users.get(userId).alerts.values()];
  }

  get messages() {
    return this.alertsOf('user').map(({ message }) => message.replace('Store #1234: ', ''));
  }

  at(offset = 0) {
    return toIso(this.now + offset);
  }

  report(...reports) {
    const full = reports.map((report) => ({ machineId: MACHINE.id, ...report }));
    const readings = toReadings(full, { arrivedAt: this.now, fromRelay: false });
    const outcome = this.fleet.monitor(MACHINE.id, readings, this.now);
    this.changes.push(...outcome.changes);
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
      .deliveries('user', 'phone', 'granted', this.now)
      .show.map(({ type }) => type);
  }
}
