import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { boolean, input, line, orNull, record, replies, string } from '../http/schemas.js';
import { readPreferences, updatePreferences } from './preferences.js';

const clockTime = orNull({ type: 'string', format: 'clock-time', description: 'HH:mm' });
const fields = {
  typesEnabled: input(Object.fromEntries(ALERT_TYPES.map((type) => [type, boolean]))),
  quietStart: clockTime,
  quietEnd: clockTime,
  timezone: line(64),
  emailCritical: boolean,
};
const response = replies({ 200: record({ userId: string, ...fields }) });

export default function preferenceRoutes(app, { database }) {
  const read = { summary: "The user's notification preferences", response };
  app.get('/preferences', { schema: read }, ({ session }) =>
    readPreferences(database, session.userId),
  );

  const update = { summary: 'Change the given preferences', body: input(fields), response };
  app.put('/preferences', { schema: update }, async ({ session, body }) =>
    updatePreferences(database, session.userId, body),
  );
}
