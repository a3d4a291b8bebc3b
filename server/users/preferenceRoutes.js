import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { boolean, input, line, orNull, record, replies, string } from '../http/schemas.js';
import { readPreferences, replaceNtfyTopic, updatePreferences } from './preferences.js';

const clockTime = orNull({ type: 'string', format: 'clock-time', description: 'HH:mm' });
const fields = {
  typesEnabled: input(Object.fromEntries(ALERT_TYPES.map((type) => [type, boolean]))),
  quietStart: clockTime,
  quietEnd: clockTime,
  timezone: line(64),
  emailCritical: boolean,
  ntfy: boolean,
};
const readOnly = {
  userId: string,
  lastQuietHours: record({ start: string, end: string }),
  ntfyTopic: orNull(string),
};
const response = replies({ 200: record({ ...readOnly, ...fields }) });

export default function preferenceRoutes(app, { database }) {
  const read = { summary: "The user's notification preferences", response };
  app.get('/preferences', { schema: read }, ({ session }) =>
    readPreferences(database, session.userId),
  );

  const update = { summary: 'Change the given preferences', body: input(fields), response };
  app.put('/preferences', { schema: update }, async ({ session, body }) =>
    updatePreferences(database, session.userId, body),
  );

  const replace = { summary: 'Replace the secret ntfy topic. The old one gets no more', response };
  app.post('/preferences/ntfy-topic', { schema: replace }, ({ session }) =>
    replaceNtfyTopic(database, session.userId),
  );
}
