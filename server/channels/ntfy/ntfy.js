import { MINUTE } from '../../../rules/time/units.js';
import { APP_ROOT, pathOf } from '../links.js';
import { SendFailure } from '../sending.js';
import { phoneHasShown } from './ownPhone.js';

// ntfy's Android app has a notification channel for each priority. Below 3 there is no sound.
const PRIORITIES = { critical: 5, routine: 3, silent: 2 };
// ntfy refuses a request of over 8 kB, and turns a message of over 4 kB into an attachment.
const LONGEST_TITLE = 250;
const LONGEST_MESSAGE = 900;
// A fault with one of these codes came before any of the request was sent.
const NOT_CONNECTED = /^(ECONNREFUSED|ENOTFOUND|EAI_|E(HOST|NET)UNREACH|UND_ERR_CONNECT)|CERT/;
const HINTS = {
  401: "it does not accept this server's access token",
  403: 'this server may not publish there',
  429: "this server is over ntfy's rate limit",
};

const clip = (text, most) =>
  text.length > most ? `${text.slice(0, most - 1).toWellFormed()}…` : text;
// ntfy decodes a title as it would a mail header, so one that looks encoded must really be.
const asTitle = (text) =>
  text.includes('=?') ? `=?UTF-8?B?${Buffer.from(text).toString('base64')}?=` : text;
const sequenceIdOf = (id) => `alert-${id}`;

const refusal = ({ status }) =>
  new SendFailure(`The ntfy server refused it: ${HINTS[status] ?? `status ${status}`}.`, {
    isForGood: status === 413,
    mayHaveArrived: status === 504,
  });

/** Publishes to each user's secret topic on the operator's ntfy server. A channel of the Outbox. */
export class Ntfy {
  name = 'ntfy';
  preference = 'ntfy';
  takes = {};
  atOnce = 50;
  longestRetry = MINUTE;

  /** Takes the result of `readNtfySettings`. */
  constructor(context, { url, token }) {
    Object.assign(this, { context, url });
    this.headers = token ? { authorization: `Bearer ${token}` } : {};
  }

  async send(user, notification) {
    const { id, message, body, severity } = notification;
    const tone = severity === 'critical' ? 'critical' : 'routine';
    const isHeard = await phoneHasShown(this.context, user.id, notification);
    await this.#publish(user, {
      sequence_id: sequenceIdOf(id),
      title: asTitle(clip(message, LONGEST_TITLE)),
      message: clip(body, LONGEST_MESSAGE),
      priority: PRIORITIES[isHeard ? 'silent' : tone],
      click: APP_ROOT + pathOf(notification),
    });
  }

  async sendTest(user) {
    if (!user.ntfyTopic) throw new SendFailure('Switch ntfy on first.');
    await this.#publish(user, {
      title: 'A test from Vending Machine Monitoring',
      message: 'This is how a critical alert rings.',
      priority: PRIORITIES.critical,
      click: `${APP_ROOT}/settings`,
    });
  }

  /** Looks in ntfy's cache of the topic. */
  async wasSent({ ntfyTopic }, id) {
    const reply = await this.#request(`/${ntfyTopic}/json?poll=1`);
    if (reply.status >= 500 || reply.status === 429) throw refusal(reply);
    // A token that may only write learns nothing. A repeat then replaces the first on the phone.
    return reply.text.includes(`"sequence_id":"${sequenceIdOf(id)}"`);
  }

  async #publish({ ntfyTopic: topic }, message) {
    const body = JSON.stringify({ topic, ...message });
    const reply = await this.#request('/', { method: 'POST', body });
    if (reply.status >= 300) throw refusal(reply);
    // Any web server answers 200, which must not pass for a delivery.
    if (!/"id"\s*:/.test(reply.text)) {
      throw new SendFailure('What answers at the ntfy address is not an ntfy server.');
    }
  }

  #request(path, options) {
    return this.context.timeLimit.run(async (signal) => {
      try {
        // A redirect would turn the POST into a GET, or take the topic elsewhere.
        const settings = { ...options, headers: this.headers, redirect: 'manual', signal };
        const response = await fetch(this.url + path, settings);
        return { status: response.status, text: await response.text() };
      } catch (cause) {
        const mayHaveArrived = !NOT_CONNECTED.test(cause.cause?.code);
        throw new SendFailure('The ntfy server could not be reached.', { cause, mayHaveArrived });
      }
    });
  }
}
