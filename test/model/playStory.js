import assert from 'node:assert/strict';
import { healthyReport, quantityReport } from '../../app/standIn/fixtures.js';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { injectAdapter } from './injectAdapter.js';
import * as promises from './promises.js';
import ShakyPhone from './ShakyPhone.js';
import { MACHINE_COUNT, storyOf } from './story.js';

const MOST_HOURS_TO_CATCH_UP = 40;

/** One seed's user, machines and phones, on a server that other seeds have used before. */
class Play {
  silent = new Set();
  everMuted = new Set();
  throttled = new Set();
  isQuiet = false;

  constructor(world, seed) {
    Object.assign(this, { world, seed, clock: world.clock });
    this.ids = Array.from({ length: MACHINE_COUNT }, (_, index) => `S${seed}-M${index}`);
  }

  async send(token, method, url, body, params) {
    const headers = { Authorization: `Bearer ${token}` };
    const config = { baseURL: '/api/v1', method, url, params, headers, data: JSON.stringify(body) };
    return JSON.parse((await injectAdapter(this.world)(config)).data);
  }

  report = (reports) => this.send(this.world.relay.token, 'post', '/reports', reports);
  ask = (...request) => this.send(this.user.token, ...request);
  alerts = async () => (await this.ask('get', '/alerts', undefined, { limit: 500 })).alerts;

  async start() {
    const { world, clock, ids } = this;
    clock.advance(DAY - (clock.now() % DAY));
    // Short intervals, so that some fall overdue while the story runs.
    await world.addMachines(ids.map((id, n) => ({ id, cleaningIntervalHours: n < 3 ? 2 : 72 })));
    await this.report(ids.map((id) => healthyReport(id, clock.now())));
    this.user = await world.addUser(`seed-${this.seed}@example.com`, ids);
    const sessions = [this.user, await world.addDevice(this.user.user)];
    this.phones = sessions.map((each) => new ShakyPhone(world, each, () => this.checkThrottled()));
  }

  /** "Throttled" would be an easy way to lose an alert, so each needs a full hour behind it. */
  async checkThrottled() {
    const rows = await this.world.database.db
      .selectFrom('alerts')
      .select('id')
      .where('userId', '=', this.user.user.id)
      .where('suppressedReason', '=', 'throttled')
      .execute();
    const inUse = promises.placesInUse(this.phones, this.clock.now());
    for (const { id } of rows.filter((row) => !this.throttled.has(row.id))) {
      this.throttled.add(id);
      // A warning also gives the fourth place to a held critical alert.
      assert.ok(inUse >= 4, `Promise 3: ${id} was throttled with ${inUse} places in use`);
    }
  }

  async events({ events }) {
    for (const { machine, slot, what } of events) {
      const machineId = this.ids[machine];
      if (what === 'silence') {
        this.silent.add(machineId);
        continue;
      }
      const at = (offset) => this.world.at(offset);
      this.silent.delete(machineId);
      await this.report(
        {
          low: quantityReport(machineId, 20, slot),
          empty: quantityReport(machineId, 0, slot),
          expire: { machineId, slots: [{ slot, expiresAt: at(5 * MINUTE) }] },
          refill: { machineId, slots: [{ slot, quantityPct: 90, expiresAt: at(30 * DAY) }] },
          clean: { machineId, cleanings: [{ at: at(0), result: 'complete' }] },
        }[what],
      );
    }
  }

  async pause({ ms }) {
    const beats = this.ids.filter((id) => !this.silent.has(id)).map((machineId) => ({ machineId }));
    for (let left = ms; left > 0; left -= 10 * MINUTE) {
      this.clock.advance(Math.min(left, 10 * MINUTE));
      if (beats.length > 0) await this.report(beats);
    }
  }

  async sync({ device, fault }) {
    const phone = this.phones[device];
    await phone.sync(fault);
    if (fault) return;
    const alerts = await this.alerts();
    promises.assertDeliveredMeansShown(alerts, this.phones);
    if (!this.isQuiet) promises.assertNotSwallowed(phone, alerts, this.everMuted, this.clock.now());
  }

  /** Both phones, each with its background task starting while the open app is in mid-sync. */
  syncAtOnce({ faults }) {
    const twice = (session) => Promise.all([session.sync(), Promise.resolve().then(session.sync)]);
    return Promise.all(this.phones.map((phone, index) => phone.sync(faults[index], twice)));
  }

  read({ device, nth }) {
    const phone = this.phones[device];
    const alert = phone.app?.state().alerts[nth];
    return alert && phone.sync(null, (session) => session.markRead(alert.id));
  }

  dismiss({ device }) {
    return this.phones[device].dismissAll();
  }

  setting({ machine, what }) {
    const id = this.ids[machine];
    if (what === 'mute') this.everMuted.add(id);
    if (what.endsWith('mute')) {
      return this.ask('patch', `/machine-access/${id}`, { muted: what === 'mute' });
    }
    this.isQuiet = what === 'quiet';
    const clockAt = (offset) => (this.isQuiet ? this.world.at(offset).slice(11, 16) : null);
    return this.ask('put', '/preferences', { quietStart: clockAt(0), quietEnd: clockAt(HOUR) });
  }

  /** No more faults: both phones sync each hour until nothing more rings. */
  async catchUp() {
    const shownCount = () => this.phones[0].shown.length + this.phones[1].shown.length;
    await this.setting({ what: 'loud' });
    for (let hour = 0, calmHours = 0; calmHours < 2; hour++) {
      assert.ok(hour < MOST_HOURS_TO_CATCH_UP, 'The phones never stopped ringing');
      const before = shownCount();
      await this.pause({ ms: HOUR + 2 * MINUTE });
      for (const phone of this.phones) await phone.sync();
      calmHours = shownCount() === before ? calmHours + 1 : 0;
    }
  }

  async check() {
    const alerts = await this.alerts();
    const { machines } = await this.ask('get', '/machines');
    promises.assertNotTooMany(this.phones);
    promises.assertNoneLost(alerts, this.phones, this.everMuted, this.clock.now());
    const stateOf = ({ id, muted, slots, status }) => [id, { muted, slots, online: status.online }];
    for (const phone of this.phones) {
      promises.assertNoneTwice(phone);
      await phone.sync();
      const copy = phone.app.state();
      assert.deepEqual(copy.alerts, alerts, "A phone's alerts differ from the server's");
      const copied = new Map(copy.assessments.map(({ machine }) => stateOf(machine)));
      assert.deepEqual(copied, new Map(machines.map(stateOf)));
    }
    return alerts;
  }
}

/** Plays one seed's story and checks the promises. Resolves to a list of what came up in it. */
export default async function playStory(world, seed) {
  const play = new Play(world, seed);
  await play.start();
  for (const step of storyOf(seed)) await play[step.kind](step);
  await play.catchUp();
  const alerts = await play.check();
  return [
    ...alerts.map(({ delivery }) => `alert ${delivery}`),
    ...play.phones.flatMap(({ struck }) => struck.map((what) => `fault ${what}`)),
    ...play.phones.flatMap(({ shown }) => shown.map(({ alert }) => `rang ${alert.type}`)),
  ];
}
