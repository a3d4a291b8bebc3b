export const LAST_BACKGROUND_SYNC = 'lastBackgroundSync';

/** One run for the phone's background task. Resolves to false if it failed. */
export default async function syncInBackground(client) {
  await client.restore();
  const { session } = client.store.getState();
  if (!session) return true;
  await session.sync();
  await session.save();
  const { error, now } = client.store.getState();
  if (!error) await session.storage.write(LAST_BACKGROUND_SYNC, now);
  return !error;
}
