import { setTimeout as sleep } from 'node:timers/promises';

// An open app hears of an alert when the outbox does. It gets a moment to ask for it, short enough
// to publish within a second if it does not, and once it has asked, longer to say that it showed it.
const TO_ASK_MS = 600;
const TO_ANSWER_MS = 3000;
const LOOK_EVERY_MS = 100;

/** `shown` if these devices have shown all the alerts, `offered` if they may be about to, or null. */
async function progressOf({ db }, userId, deviceIds, alertIds) {
  const offers = await db
    .selectFrom('offers')
    .select(['alertIds', 'shownAt'])
    .where('userId', '=', userId)
    .where('refused', '=', 0)
    .where('deviceId', 'in', deviceIds)
    .execute();
  function cover(some) {
    const ids = new Set(some.flatMap((offer) => JSON.parse(offer.alertIds)));
    return alertIds.every((id) => ids.has(Number(id)));
  }
  if (!cover(offers)) return null;
  return cover(offers.filter(({ shownAt }) => shownAt !== null)) ? 'shown' : 'offered';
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
  for (let waitedMs = 0; ; waitedMs += LOOK_EVERY_MS) {
    const progress = await progressOf(database, userId, deviceIds, alertIds);
    if (progress === 'shown') return true;
    if (waitedMs >= (progress ? TO_ANSWER_MS : isOpen ? TO_ASK_MS : 0)) return false;
    await sleep(LOOK_EVERY_MS);
  }
}
