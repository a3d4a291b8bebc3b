import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '../../rules/time/units.js';

// Written from the promises themselves, with none of the rules' code, so that the two can disagree.

const isCounted = ({ type }) => type !== 'cleaning_overdue';
const stillMatters = ({ read, conditions }) =>
  !read && conditions.some(({ open, outranked }) => open && !outranked);

function assertAtMostFiveAnHour(showings, who) {
  const times = showings.filter(({ alert }) => isCounted(alert)).map(({ at }) => at);
  times.sort((a, b) => a - b);
  times.slice(5).forEach((at, index) => {
    assert.ok(at - times[index] >= HOUR, `Promise 1: ${who} got 6 alerts within an hour`);
  });
}

export function assertNotTooMany(phones) {
  const all = phones.flatMap(({ shown }) => shown).sort((a, b) => b.at - a.at);
  const firsts = new Map(all.map((showing) => [showing.alert.id, showing]));
  assertAtMostFiveAnHour([...firsts.values()], 'the user');
  for (const { shown } of phones) assertAtMostFiveAnHour(shown, 'a device');
}

export function assertDeliveredMeansShown(alerts, phones) {
  for (const { id } of alerts.filter(({ delivered }) => delivered)) {
    const isShown = phones.some((phone) => phone.hasShown(id));
    assert.ok(isShown, `Promise 2: ${id} is marked delivered, but no device showed it`);
  }
}

export function assertNoneTwice({ shown }) {
  const ids = shown.map(({ alert }) => alert.id);
  assert.deepEqual(ids, [...new Set(ids)], 'Promise 3: a device showed an alert twice');
}

/** How many alerts may be holding one of the hour's places: a lost answer holds 2 minutes longer. */
export const placesInUse = (phones, now) =>
  new Set(
    phones.flatMap(({ claims }) =>
      claims.filter(({ at }) => at > now - HOUR - 2 * MINUTE).map(({ id }) => id),
    ),
  ).size;

/** For a phone that has just synced without a fault, outside quiet hours. */
export function assertNotSwallowed(phone, alerts, mutedIds, now) {
  if (placesInUse([phone], now) >= 5) return;
  for (const alert of alerts.filter(stillMatters)) {
    const isFresh = alert.delivered && Date.parse(alert.deliveredAt) > now - HOUR;
    if (!isFresh || mutedIds.has(alert.machineId) || phone.refusedIds.has(alert.id)) continue;
    assert.ok(phone.hasShown(alert.id), `Promise 4: ${alert.id} rang only on the other device`);
  }
}

/** For when the faults have ended, and every device has had hours in which to catch up. */
export function assertNoneLost(alerts, phones, mutedIds, now) {
  for (const alert of alerts) {
    const { id, delivery, severity } = alert;
    const isShown = phones.some((phone) => phone.hasShown(id));
    assert.equal(alert.delivered, isShown, `Promise 3: ${id} was shown but never confirmed`);
    const isGathering = Date.parse(alert.createdAt) > now - MINUTE;
    if (!stillMatters(alert) || isGathering || mutedIds.has(alert.machineId)) continue;
    const willing = phones.filter(({ refusedIds }) => !refusedIds.has(id));
    const excuses = severity === 'critical' ? [] : ['throttled', 'quiet_hours'];
    const isAccountedFor = isShown || excuses.includes(delivery) || willing.length === 0;
    assert.ok(isAccountedFor, `Promise 3: ${id} (${severity}, ${delivery}) was lost`);
    if (severity !== 'critical') continue;
    const isEverywhere = willing.every((phone) => phone.hasShown(id));
    assert.ok(isEverywhere, `Promise 4: the critical ${id} never rang on one device`);
  }
}
