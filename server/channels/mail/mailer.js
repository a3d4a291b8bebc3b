import { setImmediate as nextTurn } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { SECOND } from '../../../rules/time/units.js';
import { issueCode } from '../../users/oneTimeCodes.js';
import { findUser } from '../../users/users.js';
import { AlertMailing } from './alertMailing.js';
import { alertMail, codeMail } from './messages.js';

// Well inside the time for which an alert is reserved, so that no other server sends it meanwhile.
const SEND_TIMEOUT = 30 * SECOND;
// How long a stopping server waits for messages that are under way.
const STOP_GRACE = 3 * SECOND;

/** All that the service sends through the operator's SMTP server. */
export class Mailer {
  #transport;
  #alerts;
  #sending = new Set();
  #codesUnderWay = new Set();
  #hasStopped = false;

  /** Takes the result of `readMailSettings`. `publicUrl` may be set later, before any alert. */
  constructor(database, log, { smtp, from, publicUrl, sendTimeout = SEND_TIMEOUT }) {
    Object.assign(this, { database, log, from, publicUrl, sendTimeout });
    const headers = { 'Auto-Submitted': 'auto-generated' };
    this.#transport = createTransport(smtp, { from, headers });
    this.#alerts = new AlertMailing(database, log, (address, alert) =>
      this.#send(address, {
        ...alertMail(alert, this.publicUrl),
        // The same for a retry, so that a mailbox can drop a message that did arrive after all.
        messageId: `<alert-${alert.id}@${from.address.split('@')[1]}>`,
      }),
    );
  }

  sendAlerts() {
    return this.#alerts.run();
  }

  /** Returns at once, so that the caller's timing cannot tell whether the address is known. */
  sendCode(email) {
    const underWay = this.#issueAndSendCode(email)
      .catch(({ message }) => this.log.error({ reason: message }, 'could not e-mail a code'))
      .finally(() => this.#codesUnderWay.delete(underWay));
    this.#codesUnderWay.add(underWay);
  }

  async stop() {
    const giveUp = setTimeout(() => {
      this.#hasStopped = true;
      for (const attempt of this.#sending) attempt.abort(new Error('the server is stopping'));
    }, STOP_GRACE);
    await Promise.allSettled([this.#alerts.stop(), ...this.#codesUnderWay]);
    clearTimeout(giveUp);
    this.#transport.close();
  }

  async #issueAndSendCode(email) {
    await nextTurn();
    const user = await findUser(this.database, email);
    if (user) await this.#send(user.email, codeMail(await issueCode(this.database, user.id)));
  }

  async #send(address, message) {
    if (this.#hasStopped) throw new Error('the server is stopping');
    const attempt = new AbortController();
    const timer = setTimeout(
      () => attempt.abort(new Error('the SMTP server did not answer in time')),
      this.sendTimeout,
    );
    this.#sending.add(attempt);
    try {
      await this.#transport.sendMail({ ...message, to: { address }, signal: attempt.signal });
    } catch (error) {
      throw attempt.signal.reason ?? error;
    } finally {
      clearTimeout(timer);
      this.#sending.delete(attempt);
    }
  }
}
