import { SLOT_COUNT } from '../../rules/machines/slots.js';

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

// Subtracting twice gives the time back.
const relativeTo = (base, time) => (time === null ? null : base - time);

/**
 * When each field was taken, as its age at the heartbeat, which is mostly a single digit.
 * Slots that were all reported alike are stored as one.
 */
export function toAges(takenAt, heartbeat) {
  const isAlike = takenAt.every((time, index) => time === takenAt[index % FIELD_COUNT]);
  return (isAlike ? takenAt.slice(0, FIELD_COUNT) : takenAt).map((t) => relativeTo(heartbeat, t));
}

export function fromAges(ages, heartbeat) {
  const takenAt = ages.map((age) => relativeTo(heartbeat, age));
  while (takenAt.length < SLOT_COUNT * FIELD_COUNT)
    takenAt.push(takenAt[takenAt.length - FIELD_COUNT]);
  return takenAt;
}
