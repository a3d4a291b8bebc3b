export const LAST_BACKGROUND_SYNC = 'lastBackgroundSync';

/** One run for the phone's background task. Resolves to false if it failed. */
export default async function syncInBackground(client) {
  await Promise.all([client.restore(), client.sendSignOuts()]);
  const { session } = client.state.getState();
  if (!session) return true;
  await session.sync();
  await session.save();
  const { error, now } = client.state.getState();
  if (!error) await session.storage.write(LAST_BACKGROUND_SYNC, now);
  return !error;
}
