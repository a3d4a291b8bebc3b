import { neverTaken } from '../../rules/reports/slotReadings.js';

// A machine's slots are rewritten by nearly every report, so they are stored as one flat list:
// flavor, quantity, expiry and par, eight times over. That is half the size of their JSON.
const FIELD_COUNT = 4;

export function toSlotColumn(slots) {
  const values = [];
  for (const { flavorName, quantityPct, expiresAt, parLevelPct } of slots) {
    values.push(flavorName, quantityPct, expiresAt, parLevelPct);
  }
  return JSON.stringify(values);
}

/** The slot records, or none for a machine that has never reported. */
export function fromSlotColumn(text) {
  const values = JSON.parse(text ?? '[]');
  const slots = [];
  for (let at = 0; at < values.length; at += FIELD_COUNT) {
    slots.push({
      slot: slots.length + 1,
      flavorName: values[at],
      quantityPct: values[at + 1],
      expiresAt: values[at + 2],
      parLevelPct: values[at + 3],
    });
  }
  return slots;
}

/**
 * When each field was taken, as its age at the heartbeat, which is mostly a single digit. JSON makes
 * null of an endless age. Slots that were all reported alike are stored as one.
 */
export function toAges(takenAt, heartbeat) {
  const isAlike = takenAt.every((time, index) => time === takenAt[index % FIELD_COUNT]);
  return (isAlike ? takenAt.slice(0, FIELD_COUNT) : takenAt).map((time) => heartbeat - time);
}

export function fromAges(ages, heartbeat) {
  const takenAt = neverTaken();
  for (let index = 0; index < takenAt.length; index++) {
    const age = ages[index % ages.length];
    if (age !== null) takenAt[index] = heartbeat - age;
  }
  return takenAt;
}
