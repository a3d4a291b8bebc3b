import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import { MINUTE } from '../../../rules/time/units.js';
import { sendCode } from '../../users/oneTimeCodes.js';
import { findUser } from '../../users/users.js';
import { reasonOf, SendFailure } from '../sending.js';
import { alertMail, codeMail, testMail } from './messages.js';

const LONGEST_QUOTE = 200;

function toFailure(error) {
  const { command, response, responseCode } = error;
  if (!responseCode) {
    return new SendFailure('The mail server could not be reached.', { cause: error });
  }
  // Any other fault may be in the settings or the network, and be mended while the alert matters.
  const isForGood = command === 'DATA' && responseCode >= 500;
  const quote = response.replace(/\p{Cc}+/gu, ' ').slice(0, LONGEST_QUOTE);
  return new SendFailure(`The mail server refused it: ${quote}`, { cause: error, isForGood });
}

/** All that the service sends through the operator's SMTP server. It is a channel of the Outbox. */
export class Mailer {
  name = 'email';
  preference = 'emailCritical';
  takes = { onlyCritical: true, onlyUntold: true, delay: 2 * MINUTE };
  atOnce = 4;
  longestRetry = 5 * MINUTE;

  #transport;
  #codesUnderWay = new Set();

  /** Takes the result of `readMailSettings`. `publicUrl` may be set later, before any alert. */
  constructor({ database, log, timeLimit }, { smtp, from, publicUrl }) {
    Object.assign(this, { database, log, timeLimit, from, publicUrl });
    const headers = { 'Auto-Submitted': 'auto-generated' };
    this.#transport = createTransport(smtp, { from, headers });
  }

  send(user, notification) {
    // The same for a retry, so that a mailbox can drop a message that did arrive after all.
    const key = hash('sha1', [user.id, ...[...notification.alertIds].sort()].join());
    return this.#send(user, {
      ...alertMail(notification, this.publicUrl, this.database.clock.now()),
      messageId: `<alert-${key}@${this.from.address.split('@')[1]}>`,
    });
  }

  sendTest(user) {
    return this.#send(user, testMail);
  }

  /** Returns at once, so that the caller's timing cannot tell whether the address is known. */
  sendCode(email) {
    const underWay = this.#sendCodeIfKnown(email)
      .catch((error) => this.log.error({ reason: reasonOf(error) }, 'could not e-mail a code'))
      .finally(() => this.#codesUnderWay.delete(underWay));
    this.#codesUnderWay.add(underWay);
  }

  codesSent() {
    return Promise.all(this.#codesUnderWay);
  }

  async #sendCodeIfKnown(email) {
    await nextTurn();
    const user = await findUser(this.database, email);
    if (user) await sendCode(this.database, user.id, (code) => this.#send(user, codeMail(code)));
  }

  #send({ email: address }, message) {
    return this.timeLimit.run((signal) =>
      this.#transport.sendMail({ ...message, to: { address }, signal }).catch((error) => {
        throw toFailure(signal.reason ?? error);
      }),
    );
  }
}
