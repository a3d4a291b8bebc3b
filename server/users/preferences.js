import { randomBytes } from 'node:crypto';
import {
  faultOfPreferences,
  mergePreferences,
  withDefaults,
} from '../../rules/alerts/preferences.js';
import { invalidInput } from '../errors.js';
import { preparedForList } from '../storage/prepared.js';
import { canonicalTimezone } from '../timezones.js';

// Whoever knows a topic may be able to read it, so it is as hard to guess as a token.
const newNtfyTopic = () => `vmm-${randomBytes(16).toString('hex')}`;

const selectUsers = preparedForList((db, ids) =>
  db.selectFrom('users').select(['id', 'email', 'preferences', 'ntfyTopic']).where('id', 'in', ids),
);

const preferencesOf = (user) => withDefaults(JSON.parse(user.preferences));

/** A map from each user's ID to their preferences. */
export async function loadPreferences(source, userIds) {
  const users = await selectUsers(source, userIds);
  return new Map(users.map((user) => [user.id, preferencesOf(user)]));
}

/** `{id, email, ntfyTopic, preferences}`, or undefined for a user who has been removed. */
export async function readRecipient(source, userId) {
  const [user] = await selectUsers(source, [userId]);
  return user && { ...user, preferences: preferencesOf(user) };
}

export async function readPreferences(source, userId) {
  const { preferences, ntfyTopic } = await readRecipient(source, userId);
  return { userId, ...preferences, ntfyTopic };
}

export function updatePreferences(database, userId, update) {
  if (update.timezone !== undefined && !canonicalTimezone(update.timezone)) {
    throw invalidInput(`timezone "${update.timezone}" is not an IANA name such as America/Chicago`);
  }
  return database.write(async (tx) => {
    const [user] = await selectUsers(tx, [userId]);
    const merged = mergePreferences(preferencesOf(user), update);
    const fault = faultOfPreferences(merged);
    if (fault) throw invalidInput(fault);
    // The topic outlasts the switch, so that a phone stays subscribed.
    const ntfyTopic = user.ntfyTopic ?? (merged.ntfy ? newNtfyTopic() : null);
    // An end to quiet hours can release held alerts, so devices are told to ask again.
    const changes = { preferences: JSON.stringify(merged), ntfyTopic, alertsVersion: tx.version };
    await tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    tx.announce();
    return { userId, ...merged, ntfyTopic };
  });
}

export const replaceNtfyTopic = (database, userId) =>
  database.write(async (tx) => {
    const changes = { ntfyTopic: newNtfyTopic(), alertsVersion: tx.version };
    await tx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
    return readPreferences(tx, userId);
  });
