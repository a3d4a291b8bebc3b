import { compare } from '../../rules/machines/priority';
import { recommendationsFor, recommendationText } from '../../rules/machines/slots';
import { DAY } from '../../rules/time/units';
import { formatDateTime, plural } from './format';
import { groupByStore } from './machineList';
import { storeName } from './machineStatus';

// A level sensor wavers by a point or two. A rise this large is a refill.
const REFILL_RISE_PCT = 5;
// A refill that the phone never heard of must not leave the next shortage ticked off.
const TICK_LIFETIME = 3 * DAY;

export const adviceText = (recommendation, { timezone }) =>
  recommendationText(recommendation, (time) => formatDateTime(time, timezone));

/** One item for each slot that needs something, worst first, with all its `recommendations`. */
export function restockItemsOf({ machine }, now) {
  const items = new Map();
  for (const recommendation of recommendationsFor(machine.slots, now)) {
    const key = `${machine.id}:${recommendation.slot}`;
    if (!items.has(key)) items.set(key, { ...recommendation, key, machine, recommendations: [] });
    items.get(key).recommendations.push(recommendation);
  }
  return [...items.values()];
}

export const itemAdvice = ({ recommendations, machine }) =>
  recommendations.map((recommendation) => adviceText(recommendation, machine)).join(' · ');

export const itemPlace = ({ machine, slot }) => `${machine.id}, slot ${slot}`;

export const levelText = ({ quantityPct }) =>
  quantityPct === null ? 'level unknown' : `${quantityPct}% left`;

/** A tick remembers what the slot held, to tell when that has been replaced. */
export const makeTick = ({ machine, flavorName, quantityPct, expiresAt }, now) => ({
  machineId: machine.id,
  flavorName,
  quantityPct,
  expiresAt,
  at: now,
});

export function isTicked(item, ticks, now) {
  const tick = ticks[item.key];
  return (
    tick !== undefined &&
    now - tick.at < TICK_LIFETIME &&
    tick.flavorName === item.flavorName &&
    tick.expiresAt === item.expiresAt &&
    item.quantityPct - tick.quantityPct < REFILL_RISE_PCT
  );
}

/** The ticks whose slots still wait for their refill. */
export function standingTicks(ticks, byId, now) {
  const stands = ([key, { machineId, at }]) => {
    // After a restart the cache can be older than the tick, and then it tells nothing about it.
    if (now < at) return true;
    const items = byId.has(machineId) ? restockItemsOf(byId.get(machineId), now) : [];
    return items.some((item) => item.key === key && isTicked(item, ticks, now));
  };
  return Object.fromEntries(Object.entries(ticks).filter(stands));
}

/** Most needed first: `{flavorName, total, left}`, where `left` leaves out what is ticked. */
export function totalsByFlavor(items, isDone) {
  const totals = new Map();
  for (const item of items) {
    const { flavorName } = item;
    if (!totals.has(flavorName)) totals.set(flavorName, { flavorName, total: 0, left: 0 });
    totals.get(flavorName).total++;
    if (!isDone(item)) totals.get(flavorName).left++;
  }
  return [...totals.values()].sort(
    (a, b) => b.total - a.total || compare(a.flavorName, b.flavorName),
  );
}

export function restockText(items, isDone, now) {
  const toBring = totalsByFlavor(items, isDone).filter(({ left }) => left > 0);
  const itemLine = (item) =>
    `[${isDone(item) ? 'x' : ' '}] ${itemPlace(item)}: ` +
    `${item.flavorName}, ${levelText(item)}. ${itemAdvice(item)}`;
  const storeLines = (store) => [
    '',
    [storeName(store[0].machine), store[0].machine.siteName].filter(Boolean).join(' · '),
    ...store.map(itemLine),
  ];
  return [
    `Restock list, ${formatDateTime(now)}`,
    '',
    `To bring, for ${plural(items.filter((item) => !isDone(item)).length, 'slot')}:`,
    ...toBring.map(({ flavorName, left }) => `${left} × ${flavorName}`),
    ...groupByStore(items).flatMap(storeLines),
  ].join('\n');
}
