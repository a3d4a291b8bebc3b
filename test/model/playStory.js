import assert from 'node:assert/strict';
import { healthyReport, quantityReport } from '../../app/standIn/fixtures.js';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { send } from './backends.js';
import * as promises from './promises.js';
import ShakyPhone from './ShakyPhone.js';
import { MACHINE_COUNT, storyOf } from './story.js';

const MOST_HOURS_TO_CATCH_UP = 40;

/** One seed's user, machines and phones, on a back end that other seeds may have used before. */
export class Play {
  silent = new Set();
  everMuted = new Set();
  throttled = new Set();
  isQuiet = false;
  toldInTime = 0;

  constructor(backend, seed) {
    Object.assign(this, { backend, seed, clock: backend.clock, report: backend.report });
    this.ids = Array.from({ length: MACHINE_COUNT }, (_, index) => `S${seed}-M${index}`);
  }

  at = (offset) => toIso(this.clock.now() + offset);
  ask = (...request) => send(this.backend, this.token, ...request);
  alerts = async () => (await this.ask('get', '/alerts', undefined, { limit: 500 })).alerts;

  async start() {
    const { backend, clock, ids } = this;
    clock.advance(DAY - (clock.now() % DAY));
    // Short intervals, so that some fall overdue while the story runs.
    const machines = ids.map((id, n) => ({ id, cleaningIntervalHours: n < 3 ? 2 : 72 }));
    const sessions = await backend.addUser(`seed-${this.seed}@example.com`, machines);
    await this.report(ids.map((id) => healthyReport(id, clock.now())));
    this.token = sessions[0].token;
    this.phones = sessions.map(
      (each) => new ShakyPhone(backend, each, () => this.checkThrottled()),
    );
  }

  /** "Throttled" would be an easy way to lose a warning, so each needs a busy hour behind it. */
  async checkThrottled() {
    const inUse = promises.placesInUse(this.phones, this.clock.now()).length;
    for (const { id, reason } of await this.alerts()) {
      if (reason !== 'throttled' || this.throttled.has(id)) continue;
      this.throttled.add(id);
      // The last two places may be kept for critical alerts.
      assert.ok(inUse >= 3, `Promise 3: ${id} was throttled with ${inUse} places in use`);
    }
  }

  async events({ events }) {
    for (const { machine, slot, what } of events) {
      const machineId = this.ids[machine];
      if (what === 'silence') {
        this.silent.add(machineId);
        continue;
      }
      const { at } = this;
      this.silent.delete(machineId);
      await this.report([
        {
          low: quantityReport(machineId, 20, slot),
          empty: quantityReport(machineId, 0, slot),
          expire: { machineId, slots: [{ slot, expiresAt: at(5 * MINUTE) }] },
          refill: { machineId, slots: [{ slot, quantityPct: 90, expiresAt: at(30 * DAY) }] },
          clean: { machineId, cleanings: [{ at: at(0), result: 'complete' }] },
        }[what],
      ]);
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
    promises.assertToldMeansShown(alerts, this.phones);
    if (!this.isQuiet) promises.assertNotSwallowed(phone, alerts, this.everMuted, this.clock.now());
  }

  /** One phone stays connected, and asks whenever it is told to. */
  async stayConnected({ device }) {
    const { clock, phones } = this;
    const [phone, connectedAt] = [phones[device], clock.now()];
    const end = connectedAt + 22 * MINUTE;
    const owed = promises.owedAlerts(phone, await this.alerts(), this.everMuted, connectedAt);
    for (await phone.sync(); clock.now() < end; await phone.sync()) {
      const { inMs } = phone.app.state().nextCheck;
      await this.pause({ ms: Math.max(1, Math.min(inMs, end - clock.now())) });
    }
    if (this.isQuiet) return;
    const alerts = await this.alerts();
    this.toldInTime += promises.assertToldInTime(phone, phones, { owed, alerts, connectedAt });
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
    const clockAt = (offset) => (this.isQuiet ? this.at(offset).slice(11, 16) : null);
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
export default async function playStory(backend, seed) {
  const play = new Play(backend, seed);
  await play.start();
  for (const step of storyOf(seed)) await play[step.kind](step);
  await play.catchUp();
  const alerts = await play.check();
  return [
    ...new Array(play.toldInTime).fill('told in time'),
    ...alerts.map(({ delivery }) => `alert ${delivery}`),
    ...play.phones.flatMap(({ struck }) => struck.map((what) => `fault ${what}`)),
    ...play.phones.flatMap(({ shown }) => shown.map(({ alert }) => `rang ${alert.type}`)),
  ];
}
