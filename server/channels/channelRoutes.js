import {
  boolean,
  input,
  line,
  listOf,
  oneOf,
  orNull,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';
import { readFailure } from './failureTable.js';
import { currentIds } from './tray.js';

// More than any system lets an app have on screen.
const MOST_NOTIFICATIONS = 100;

const failure = orNull(record({ at: time, message: string }));

export default function channelRoutes(app, { database, channels, limits }) {
  const state = {
    summary: 'Whether e-mail and ntfy are set up, and why their last message to the user failed',
    response: replies({
      200: record({
        email: record({ available: boolean, failure }),
        ntfy: record({ available: boolean, url: orNull(string), failure }),
      }),
    }),
  };
  app.get('/channels', { schema: state }, async ({ session: { userId } }) => {
    const stateOf = async (channel) => ({
      available: Boolean(channel),
      failure: channel ? await readFailure(database, userId, channel.name) : null,
    });
    return {
      email: await stateOf(channels.mailer),
      ntfy: { ...(await stateOf(channels.ntfy)), url: channels.ntfy?.url ?? null },
    };
  });

  const test = {
    summary: 'Send the user a test by e-mail or ntfy, and say how it went',
    body: input({ channel: oneOf(['email', 'ntfy']) }, ['channel']),
    response: replies({ 200: record({ sent: boolean, reason: orNull(string) }) }),
  };
  app.post('/channels/test', { schema: test }, async (request) => {
    await limits.sendTest(request);
    const reason = await channels.sendTest(request.body.channel, request.session.userId);
    return { sent: reason === null, reason };
  });

  const notification = input({ id: line(64), summaryId: orNull(line(200)) }, ['id']);
  const current = {
    summary: 'Which of the notifications on screen tell of something that is still open and unread',
    body: input({ notifications: listOf(notification, MOST_NOTIFICATIONS) }, ['notifications']),
    response: replies({ 200: record({ ids: listOf(string) }) }),
  };
  app.post('/deliveries/current', { schema: current }, async ({ session, body }) => ({
    ids: await currentIds(database, session.userId, body.notifications),
  }));
}
