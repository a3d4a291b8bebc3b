import { SECOND } from '../../rules/time/units.js';
import { readRecipient } from '../users/preferences.js';
import { noteFailure, noteSuccess } from './failureTable.js';
import { Ntfy } from './ntfy/ntfy.js';
import { Outbox } from './outbox.js';
import { reasonOf, SendFailure, TimeLimit } from './sending.js';

// How long a stopping server waits for messages that are under way.
const STOP_GRACE = 3 * SECOND;

/** The ways to reach a user outside the app. `mailer` and `ntfy` are there if they are set up. */
export async function openChannels({ database, log, hub }, options) {
  const timeLimit = new TimeLimit(options.sendTimeout);
  const stopping = new AbortController();
  const context = { database, log, hub, timeLimit, signal: stopping.signal };
  // Nodemailer takes time and memory to load, so a server without SMTP does not.
  const mailer =
    options.mail && new (await import('./mail/mailer.js')).Mailer(context, options.mail);
  const ntfy = options.ntfy && new Ntfy(context, options.ntfy);
  const channels = [mailer, ntfy].filter(Boolean);
  const outboxes = channels.map((channel) => new Outbox(context, channel));
  const idle = () => Promise.all(outboxes.map((outbox) => outbox.idle()));

  return {
    mailer,
    ntfy,
    idle,
    sendAlerts: () => Promise.all(outboxes.map((outbox) => outbox.dispatch())),

    listensAt(url) {
      if (mailer) mailer.publicUrl ??= url;
    },

    /** Resolves with why the test did not go out, or with null. */
    async sendTest(name, userId) {
      const channel = channels.find((each) => each.name === name);
      if (!channel) return 'Your administrator has not set this up on the server.';
      try {
        await channel.sendTest(await readRecipient(database, userId));
        await noteSuccess(database, userId, name);
        return null;
      } catch (error) {
        if (!(error instanceof SendFailure)) throw error;
        log.error({ userId, channel: name, reason: reasonOf(error) }, 'could not send a test');
        await noteFailure(database, userId, name, error);
        return error.message;
      }
    },

    async stop() {
      stopping.abort();
      const giveUp = setTimeout(() => timeLimit.endAll(), STOP_GRACE);
      await Promise.all([idle(), mailer?.codesSent()]);
      clearTimeout(giveUp);
    },
  };
}
