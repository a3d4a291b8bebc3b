import { setTimeout as sleep } from 'node:timers/promises';

// An open app hears of an alert when ntfy's channel does, and needs a few requests to show it.
const HEAD_START_MS = 2000;
const LOOK_EVERY_MS = 100;

async function alertsShownBy({ db }, userId, deviceIds) {
  const offers = await db
    .selectFrom('offers')
    .select('alertIds')
    .where('userId', '=', userId)
    .where('deviceId', 'in', deviceIds)
    .where('shownAt', 'is not', null)
    .execute();
  return new Set(offers.flatMap(({ alertIds }) => JSON.parse(alertIds)));
}

/**
 * Whether the user's own app has shown all of a notification on a phone. A desktop browser does not
 * count: a tab that was left open at the office must not silence the phone in the pocket.
 */
export async function phoneHasShown({ database, hub }, userId, { alertIds }) {
  const phones = await database.db
    .selectFrom('sessions')
    .select(['id', 'deviceId'])
    .where('userId', '=', userId)
    .where('onPhone', '=', 1)
    .execute();
  if (phones.length === 0) return false;
  const deviceIds = phones.map(({ deviceId }) => deviceId);
  const isOpen = hub.streams.some(({ sessionId }) => phones.some(({ id }) => id === sessionId));
  for (let leftMs = isOpen ? HEAD_START_MS : 0; ; leftMs -= LOOK_EVERY_MS) {
    const shown = await alertsShownBy(database, userId, deviceIds);
    if (alertIds.every((id) => shown.has(Number(id)))) return true;
    if (leftMs <= 0) return false;
    await sleep(LOOK_EVERY_MS);
  }
}
