import assert from 'node:assert/strict';
import createDevice from '../../app/standIn/createDevice.js';
import { launch } from '../support/phone.js';

const INJECTED = 'An injected fault';
let showings = 0;
const forever = () => new Promise(() => {});

/** The app's real client on a phone whose requests, storage and gateway can fail at any call. */
export default class ShakyPhone {
  /** `{at, turn, alert}` for each notification that the gateway accepted. Turns run over all phones. */
  shown = [];
  /** Each notification that was offered to this phone, with the time `at` which it was. */
  offers = [];
  refusedIds = new Set();
  struck = [];
  app = null;
  /** True from a crash until the next sync without a fault. */
  isShaken = false;

  constructor(backend, { token, user }, onOffer) {
    Object.assign(this, { backend, onOffer });
    this.device = createDevice({ credentials: { server: '', token, user } });
  }

  /** Wraps a call of one run of the app, which does nothing more once it has crashed. */
  #shaky(run, kindOf, call) {
    return async (...args) => {
      if (run.isDead) return forever();
      const { fault } = run;
      const isStruck = fault?.call === kindOf(...args) && ++run.calls === fault.nth;
      const strike = () => {
        this.struck.push(fault.what);
        if (fault.what === 'sleep') return this.backend.clock.advance(fault.sleepMs);
        if (fault.what === 'refuse') args[0].alertIds.forEach((id) => this.refusedIds.add(id));
        if (fault.what !== 'crash') throw new Error(INJECTED);
        run.isDead = true;
        run.onDeath();
        return forever();
      };
      const isAfter = fault?.isAfter && fault.what !== 'refuse';
      if (isStruck && !isAfter) await strike();
      const result = await call(...args);
      if (isStruck && isAfter) await strike();
      return result;
    };
  }

  async #request(config) {
    const response = await this.backend.adapter(config);
    if (config.url === '/deliveries') {
      const at = this.backend.clock.now();
      for (const entry of JSON.parse(response.data).alerts) this.offers.push({ ...entry, at });
      await this.onOffer();
    }
    return response;
  }

  async #launch() {
    const { storage, gateway } = this.device;
    const { clock } = this.backend;
    const run = (this.run = { isDead: false });
    const deliver = (alert, sound) => {
      this.shown.push({ at: clock.now(), turn: ++showings, alert });
      return gateway.deliver(alert, sound);
    };
    const methodOf = ({ method }) => method.toUpperCase();
    this.app = await launch(this.device, {
      // A phone's clock is never quite the server's.
      clock: () => clock.now() + 7_654_321,
      adapter: this.#shaky(run, methodOf, (config) => this.#request(config)),
      storage: { ...storage, multiSet: this.#shaky(run, () => 'write', storage.multiSet) },
      gateway: { ...gateway, deliver: this.#shaky(run, () => 'deliver', deliver) },
    });
  }

  /** Runs `work(session)`, by default one sync, starting the app first if it has crashed. */
  async sync(fault = null, work = (session) => session.sync()) {
    if (!this.app) await this.#launch();
    const { run, app } = this;
    const death = new Promise((onDeath) => Object.assign(run, { fault, calls: 0, onDeath }));
    await Promise.race([work(app.state().session), death]);
    if (run.isDead) Object.assign(this, { app: null, isShaken: true });
    else if (!fault) this.isShaken = false;
    const { error } = app.state();
    if (error?.message !== INJECTED) assert.ifError(error);
  }

  /**
   * The user swipes the notifications away. Not just after a crash: if the app dies in the instant
   * of showing one and it is then dismissed unread, nothing on the phone can tell that it rang.
   */
  dismissAll() {
    return this.isShaken || this.device.gateway.dismissAll();
  }

  hasShown(id) {
    return this.shown.some(({ alert }) => alert.alertIds.includes(id));
  }

  hasLed(id) {
    return this.shown.some(({ alert }) => alert.id === id);
  }
}
