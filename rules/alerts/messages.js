import { FLAVOR_TYPES, isFlavorType } from '../alertTypes.js';

const MACHINE_PHRASES = {
  offline: 'went offline',
  cleaning_due: 'is due for cleaning',
  cleaning_overdue: 'is overdue for cleaning',
};

const FLAVOR_PHRASES = {
  flavor_empty: ['flavor just ran out', 'flavors just ran out'],
  flavor_expired: ['flavor just expired', 'flavors just expired'],
  flavor_expiring: ['flavor expires within 48 hours', 'flavors expire within 48 hours'],
  flavor_low: ['flavor is running low', 'flavors are running low'],
};

export const worstFirst = (a, b) =>
  FLAVOR_TYPES.indexOf(a.type) - FLAVOR_TYPES.indexOf(b.type) || a.slot - b.slot;

/** Each slot once, under its worst change, worst first. */
export const worstPerSlot = (conditions) =>
  [...conditions]
    .sort(worstFirst)
    .filter(({ slot }, index, sorted) => sorted.findIndex((c) => c.slot === slot) === index);

function flavorPhrase(conditions) {
  const counted = worstPerSlot(conditions);
  return FLAVOR_TYPES.flatMap((type) => {
    const count = counted.filter((condition) => condition.type === type).length;
    return count === 0 ? [] : `${count} ${FLAVOR_PHRASES[type][count === 1 ? 0 : 1]}`;
  }).join(', ');
}

export function alertMessage({ id, storeNumber }, conditions) {
  const [{ type }] = conditions;
  const problem = isFlavorType(type)
    ? flavorPhrase(conditions)
    : `machine ${id} ${MACHINE_PHRASES[type]}`;
  return `Store #${storeNumber}: ${problem}`;
}

/** For an Alert record: "Corner Mart · 12 Main St · BL-42". */
export const alertPlace = ({ accountName, siteName, machineId }) =>
  [accountName, siteName, machineId].filter(Boolean).join(' · ');

/** For an Alert record: "Mocha, Vanilla", or empty when it is not about flavors. */
export const alertFlavors = ({ conditions }) =>
  [...new Set(conditions.map(({ flavorName }) => flavorName).filter(Boolean))].join(', ');
