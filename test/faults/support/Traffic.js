import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, toIso } from '../../../rules/time/units.js';
import { Client, eventually } from '../../../server/test/support/client.js';

const SENDERS = 4;
const PAUSE_MS = 10;
const PATIENCE_MS = 90_000;

/**
 * Well-behaved clients that keep books: senders that repeat a request until it is acknowledged and
 * never after, and a phone that shows alerts and keeps a copy of the fleet.
 */
export class Traffic {
  /** Each as "machine time". */
  acknowledgedCleanings = [];
  /** The machines whose first report has been sent. It makes each overdue, which no limit holds back. */
  overdue = [];
  shown = new Map();
  confirmed = new Set();
  offeredAfterConfirming = [];
  fleetCopy = new Map();
  /** Replies other than a success. A cut connection is no reply. */
  refusals = [];

  #cursor = '';
  #turn = 0;
  #lastCleaningAt = Date.now() - HOUR;
  #isStopping = false;
  #isAbandoned = false;

  constructor({ urls, machineIds, relayToken, sessionToken }) {
    // Each request goes to the next server, as behind a load balancer.
    const nextUrl = () => urls()[this.#turn++ % urls().length];
    this.unheard = [...machineIds];
    this.relay = new Client(nextUrl, relayToken);
    this.phone = new Client(nextUrl, sessionToken);
    const steps = [...Array(SENDERS).fill(this.#report), this.#ring, this.#sync];
    this.loops = Promise.allSettled(steps.map((step) => this.#repeat(step)));
  }

  /** Resolves once more reports have been acknowledged, and the phone has the fleet. */
  flows() {
    const wanted = this.acknowledgedCleanings.length + 100;
    const hasFlowed = () => this.acknowledgedCleanings.length >= wanted && this.fleetCopy.size > 0;
    return eventually(hasFlowed, 'reports to be acknowledged', PATIENCE_MS);
  }

  /** Resolves once a report has been refused with such a message. */
  isRefused(message) {
    const from = this.refusals.length;
    const matches = ({ path, body }) => path === '/reports' && message.test(body.message);
    return eventually(() => this.refusals.slice(from).some(matches), message, PATIENCE_MS);
  }

  /** Lets every request finish, and the phone catch up. */
  async finish() {
    this.#isStopping = true;
    for (const { reason } of await this.loops) if (reason) throw reason;
    while ((await this.#ring()) > 0 && this.offeredAfterConfirming.length === 0);
    await this.#sync();
  }

  abandon() {
    this.#isStopping = this.#isAbandoned = true;
  }

  async #repeat(step) {
    for (; !this.#isStopping; await sleep(PAUSE_MS)) await step.call(this);
  }

  async #insist(client, method, path, body) {
    const giveUpAt = Date.now() + PATIENCE_MS;
    for (; !this.#isAbandoned && Date.now() < giveUpAt; await sleep(PAUSE_MS)) {
      const reply = await client.send(method, path, body).catch(() => undefined);
      if (reply?.status === 200) return reply.body;
      if (reply) this.refusals.push({ path, ...reply });
    }
    throw new Error(`${method} ${path} never succeeded`);
  }

  async #report() {
    const cleaned = (machineId, at, result) => ({
      machineId,
      cleanings: [{ at: toIso(at), result }],
    });
    const reports = this.overdue
      .slice(-10)
      .map((id) => cleaned(id, ++this.#lastCleaningAt, 'aborted'));
    const newcomer = this.unheard.pop();
    if (newcomer) {
      this.overdue.push(newcomer);
      reports.push(cleaned(newcomer, Date.now() - 30 * HOUR, 'complete'));
    }
    const { rejected } = await this.#insist(this.relay, 'POST', '/reports', reports);
    if (rejected.length > 0) throw new Error(rejected[0].message);
    for (const { machineId, cleanings } of reports) {
      this.acknowledgedCleanings.push(`${machineId} ${cleanings[0].at}`);
    }
  }

  async #ring() {
    const ask = { permission: 'granted' };
    const { alerts } = await this.#insist(this.phone, 'POST', '/deliveries', ask);
    const ids = alerts.slice(0, 500).map(({ id }) => id);
    this.offeredAfterConfirming.push(...ids.filter((id) => this.confirmed.has(id)));
    for (const alert of alerts) this.shown.set(alert.id, alert);
    await this.#insist(this.phone, 'PATCH', '/alerts', { ids, delivered: true });
    for (const id of ids) this.confirmed.add(id);
    return alerts.length;
  }

  async #sync() {
    const path = `/machines?since=${this.#cursor}`;
    const { cursor, machines } = await this.#insist(this.phone, 'GET', path);
    for (const machine of machines) this.fleetCopy.set(machine.id, machine);
    this.#cursor = cursor;
  }
}
