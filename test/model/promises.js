import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '../../rules/time/units.js';

// Written from the promises themselves, with none of the rules' code, so that the two can disagree.

const isCounted = ({ type }) => type !== 'cleaning_overdue';
const isCurrent = ({ open, outranked }) => open && !outranked;
const stillMatters = ({ read, conditions }) => !read && conditions.some(isCurrent);
const isCritical = ({ conditions }) =>
  conditions.some((each) => isCurrent(each) && /offline|overdue|empty|expired/.test(each.type));

/** Whether it has been left out neither by a mute, by its minute of grouping nor as a repeat. */
const isDue = (alert, mutedIds, now) =>
  stillMatters(alert) &&
  !mutedIds.has(alert.machineId) &&
  Date.parse(alert.createdAt) <= now - (alert.unsteady ? 30 : 1) * MINUTE;

function assertAtMostFiveAnHour(showings, who) {
  const times = showings.filter(({ alert }) => isCounted(alert)).map(({ at }) => at);
  times.slice(5).forEach((at, index) => {
    assert.ok(at - times[index] >= HOUR, `Promise 1: ${who} got 6 notifications within an hour`);
  });
}

/** The user's notifications are those that tell something for the first time. */
export function assertNotTooMany(phones) {
  const told = new Set();
  const firsts = phones
    .flatMap(({ shown }) => shown)
    .sort((a, b) => a.turn - b.turn)
    .filter(({ alert }) => told.size < alert.alertIds.reduce((ids, id) => ids.add(id), told).size);
  assertAtMostFiveAnHour(firsts, 'the user');
  for (const { shown } of phones) assertAtMostFiveAnHour(shown, 'a device');
}

export function assertToldMeansShown(alerts, phones) {
  for (const { id, delivered } of alerts.filter(({ toldAt }) => toldAt)) {
    const isShown = phones.some((phone) => (delivered ? phone.hasLed(id) : phone.hasShown(id)));
    assert.ok(isShown, `Promise 2: ${id} is marked told, but no device showed it so`);
  }
}

export function assertNoneTwice({ shown }) {
  const ids = shown.flatMap(({ alert }) => alert.alertIds);
  assert.deepEqual(ids, [...new Set(ids)], 'Promise 3: a device showed an alert twice');
}

/** The notifications that may be holding the hour's places: a lost answer holds 2 minutes longer. */
export function placesInUse(phones, now) {
  const offers = phones.flatMap((phone) => phone.offers);
  const isRecent = ({ at }) => at <= now && at > now - HOUR - 2 * MINUTE;
  const recent = offers.filter((each) => isCounted(each) && isRecent(each));
  return [...new Map(recent.map((offer) => [offer.id, offer])).values()];
}

/** For a phone that has just synced without a fault, outside quiet hours. */
export function assertNotSwallowed(phone, alerts, mutedIds, now) {
  const isGathering = phone.offers.some(({ at }) => at > now - 12 * MINUTE);
  const inUse = placesInUse([phone], now).length;
  if (isGathering || inUse >= 3) return;
  const news = alerts.filter((each) => each.mayRing && isCritical(each));
  // After a ring the phone gathers for 2 minutes, and after its third it is spaced. A repeat that
  // would so make news late rings with that news, and promise 5 checks that it does.
  const wouldBeLate = ({ createdAt }) => inUse === 2 || Date.parse(createdAt) < now - 18 * MINUTE;
  for (const alert of alerts.filter((each) => isDue(each, mutedIds, now))) {
    const isFresh = alert.toldAt && Date.parse(alert.toldAt) > now - HOUR;
    // A warning waits for the critical alerts that go before it.
    const isBehind = isCritical(alert) ? news.some(wouldBeLate) : news.length > 0;
    if (!isFresh || isBehind || phone.refusedIds.has(alert.id)) continue;
    assert.ok(phone.hasShown(alert.id), `Promise 4: ${alert.id} rang only on the other device`);
  }
}

/** For when the faults have ended, and every device has had hours in which to catch up. */
export function assertNoneLost(alerts, phones, mutedIds, now) {
  for (const alert of alerts) {
    const { id, delivery } = alert;
    const isShown = phones.some((phone) => phone.hasShown(id));
    assert.equal(alert.toldAt !== null, isShown, `Promise 3: ${id} was shown but never confirmed`);
    // What arose in the last minutes may still be gathering.
    if (!isDue(alert, mutedIds, now - 10 * MINUTE)) continue;
    const willing = phones.filter(({ refusedIds }) => !refusedIds.has(id));
    const excuses = isCritical(alert) ? [] : ['throttled', 'quiet_hours'];
    const isAccountedFor = isShown || excuses.includes(delivery) || willing.length === 0;
    assert.ok(isAccountedFor, `Promise 3: ${id} (${delivery}) was lost`);
    if (!isCritical(alert)) continue;
    const isEverywhere = willing.every((phone) => phone.hasShown(id));
    assert.ok(isEverywhere, `Promise 4: the critical ${id} never rang on one device`);
  }
}

/** The critical alerts that a phone which connects `now`, and stays so, must be told in time. */
export const owedAlerts = (phone, alerts, mutedIds, now) =>
  alerts.filter(
    (alert) =>
      isDue(alert, mutedIds, now) &&
      isCritical(alert) &&
      !phone.hasShown(alert.id) &&
      !phone.refusedIds.has(alert.id),
  );

/**
 * `owed` are those of `connectedAt`, 22 minutes ago: an offer whose answer was lost may have rung
 * 2 minutes after it was made. Returns how many were told.
 */
export function assertToldInTime(phone, phones, { owed, alerts, connectedAt }) {
  const warningsAt = (some, at) => placesInUse(some, at).filter((each) => !isCritical(each));
  // The exception lasts while at least four places are still those of such an hour.
  const isTakenByWarnings = (some) => {
    const warnings = warningsAt(some, connectedAt);
    return warnings.length >= 4 && warnings.some(({ at }) => warningsAt(some, at).length >= 5);
  };
  if ([phones, [phone]].some(isTakenByWarnings)) return 0;
  const stillOwed = alerts.filter(
    (alert) => isCritical(alert) && owed.some(({ id }) => id === alert.id),
  );
  for (const { id } of stillOwed) {
    assert.ok(phone.hasShown(id), `Promise 5: ${id} waited over 20 minutes`);
  }
  return stillOwed.length;
}
