import { pino } from 'pino';
import { Ntfy } from '../../server/channels/ntfy/ntfy.js';
import { Outbox } from '../../server/channels/outbox.js';
import { TimeLimit } from '../../server/channels/sending.js';

/**
 * The server's real outbox in front of a real ntfy, as one more device of the model. The `line`
 * between them can be down or lose a reply, and the server can die just before or after it publishes.
 */
export default class ShakyNtfy {
  /** As on a ShakyPhone. `shown` is what ntfy itself has taken. */
  shown = [];
  offers = [];
  refusedIds = new Set();
  struck = [];
  #outbox;
  #run;

  constructor(world, line, phones) {
    Object.assign(this, { world, line });
    line.onPublished = () => {
      // After the phones' last showing, and before their next.
      const turn =
        Math.max(0, ...phones.flatMap(({ shown }) => shown.map((each) => each.turn))) + 0.5;
      this.shown.push({ at: world.clock.now(), turn, alert: this.offers.at(-1) });
    };
  }

  #start() {
    const { database, clock, service } = this.world;
    const { signal } = new AbortController();
    const log = pino({ level: 'silent' });
    const context = { database, log, signal, hub: service.hub, timeLimit: new TimeLimit() };
    const channel = new Ntfy(context, this.line);
    const send = channel.send.bind(channel);
    channel.send = async (user, notification) => {
      const { fault, die } = this.#run;
      this.offers.push({ ...notification, at: clock.now() });
      if (fault) this.struck.push(fault);
      if (fault === 'crashBefore') return die();
      await send(user, notification);
      if (fault === 'crashAfter') return die();
    };
    return new Outbox(context, channel);
  }

  /** Lets the outbox do what is due, starting it first if it has crashed. */
  async sync(fault = null) {
    const outbox = (this.#outbox ??= this.#start());
    this.line.fault = fault;
    await new Promise((resolve, reject) => {
      const die = () => {
        this.#outbox = undefined;
        resolve();
        return new Promise(() => {});
      };
      this.#run = { fault, die };
      outbox
        .dispatch()
        .then(() => outbox.idle())
        .then(resolve, reject);
    });
  }

  hasShown(id) {
    return this.shown.some(({ alert }) => alert.alertIds.includes(id));
  }

  hasLed(id) {
    return this.shown.some(({ alert }) => alert.id === id);
  }
}
