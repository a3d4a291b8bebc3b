import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `messages` holds what it accepted, parsed, each with its
 * envelope's `recipients`. `onMessage(message)` may throw to refuse one, or wait to hold it.
 */
class Smtp {
  messages = [];
  onMessage = () => {};
  port = 0;

  constructor(options) {
    this.options = options;
  }

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  get subjects() {
    return this.messages.map(({ subject }) => subject);
  }

  /** After `stop`, starts again on the same port. */
  async start() {
    this.server = new SMTPServer({
      authOptional: true,
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, session, done) => this.#receive(stream, session).then(() => done(), done),
      ...this.options,
    });
    // A client that gives up resets its connection.
    this.server.on('error', () => {});
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = listener.address().port;
  }

  stop() {
    return new Promise((resolve) => this.server.close(resolve));
  }

  async #receive(stream, { envelope }) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const message = { ...(await PostalMime.parse(await buffer(stream))), recipients };
    await this.onMessage(message);
    this.messages.push(message);
  }
}

/** It ends with the test `t`. `options` go to smtp-server. */
export async function startSmtp(t, options) {
  const smtp = new Smtp(options);
  await smtp.start();
  t.after(() => smtp.stop());
  return smtp;
}
