import { FLAVOR_TYPES, isFlavorType, TYPES } from '../alertTypes.js';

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
    const [one, many] = TYPES[type].says;
    return count === 0 ? [] : count === 1 ? `1 flavor ${one}` : `${count} flavors ${many}`;
  }).join(', ');
}

export function alertMessage({ id, storeNumber }, conditions) {
  const [{ type }] = conditions;
  const problem = isFlavorType(type)
    ? flavorPhrase(conditions)
    : `machine ${id} ${TYPES[type].says[0]}`;
  return `Store #${storeNumber}: ${problem}`;
}

/** For an Alert record: "Corner Mart · 12 Main St · BL-42". */
export const alertPlace = ({ accountName, siteName, machineId }) =>
  [accountName, siteName, machineId].filter(Boolean).join(' · ');

/** For an Alert record: "Mocha, Vanilla", or empty when it is not about flavors. */
export const alertFlavors = ({ conditions }) =>
  [...new Set(conditions.map(({ flavorName }) => flavorName).filter(Boolean))].join(', ');
