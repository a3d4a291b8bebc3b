import { mergePreferences } from '../../rules/alerts/preferences.js';
import { invalidInput } from '../errors.js';
import { preparedForList } from '../storage/prepared.js';
import { canonicalTimezone } from '../timezones.js';

const selectPreferences = preparedForList((db, ids) =>
  db.selectFrom('users').select(['id', 'preferences']).where('id', 'in', ids),
);

/** A map from each user's ID to their preferences. */
export async function loadPreferences(source, userIds) {
  const rows = await selectPreferences(source, userIds);
  return new Map(rows.map(({ id, preferences }) => [id, JSON.parse(preferences)]));
}

export async function readPreferences(source, userId) {
  return { userId, ...(await loadPreferences(source, [userId])).get(userId) };
}

export function updatePreferences(database, userId, update) {
  if (update.timezone !== undefined && !canonicalTimezone(update.timezone)) {
    throw invalidInput(`timezone "${update.timezone}" is not an IANA name such as America/Chicago`);
  }
  return database.write(async (tx) => {
    const merged = mergePreferences((await loadPreferences(tx, [userId])).get(userId), update);
    if ((merged.quietStart === null) !== (merged.quietEnd === null)) {
      throw invalidInput('quietStart and quietEnd must both be times, or both be null');
    }
    // An end to quiet hours can release held alerts, so devices are told to ask again.
    const changes = { preferences: JSON.stringify(merged), alertsVersion: tx.version };
    await tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    tx.announce();
    return { userId, ...merged };
  });
}
