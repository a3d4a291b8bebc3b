import { FLAVOR_TYPES, isFlavorType, severityOf, TYPES } from '../alertTypes.js';
import { DAY, HOUR, MINUTE } from '../time/units.js';
import { isUnsteady } from './unsteady.js';

/** How long after a problem's true start it is still news. */
export const NEWS_FOR = 30 * MINUTE;

export const countOf = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export function ageInWords(ms) {
  if (ms >= 2 * DAY) return countOf(Math.floor(ms / DAY), 'day');
  if (ms >= 2 * HOUR) return countOf(Math.floor(ms / HOUR), 'hour');
  return countOf(Math.max(1, Math.floor(ms / MINUTE)), 'minute');
}

export const worstFirst = ({ problem: a }, { problem: b }) =>
  FLAVOR_TYPES.indexOf(a.type) - FLAVOR_TYPES.indexOf(b.type) || a.slot - b.slot;

// Stock may have expired days before it was loaded, or before a pause or a move ended.
const happenedAt = ({ type, startedAt, expiresAt }) =>
  type === 'flavor_expired' && expiresAt && expiresAt < startedAt - DAY ? expiresAt : startedAt;

/** What members of one type do, such as "just ran out" or "expired 5 days ago". */
function verbOf(members, now, newsFor) {
  const { says, saysLater, keeps } = TYPES[members[0].problem.type];
  const isOne = members.length === 1;
  const ages = members.map(({ problem }) => now - happenedAt(problem));
  const isNews = ages.every((age) => age < newsFor);
  if (isNews && members.every(isUnsteady)) return `${isOne ? 'keeps' : 'keep'} ${keeps}`;
  if (isNews || !saysLater) return says[isOne ? 0 : 1];
  const [age, otherAge] = new Set(ages.map(ageInWords));
  return otherAge ? saysLater : `${saysLater} ${age} ago`;
}

function flavorPhrase(members, now, newsFor) {
  const isWorstInSlot = ({ problem }, index) =>
    members.findIndex((other) => other.problem.slot === problem.slot) === index;
  const counted = members.filter(isWorstInSlot);
  return FLAVOR_TYPES.map((type) => counted.filter(({ problem }) => problem.type === type))
    .filter((same) => same.length > 0)
    .map((same) => `${countOf(same.length, 'flavor')} ${verbOf(same, now, newsFor)}`)
    .join(', ');
}

/** The `type`, `severity` and `message` that these members, worst first, have at `now`. */
export function describe({ id, storeNumber }, members, now, newsFor = NEWS_FOR) {
  const { type } = members[0].problem;
  const phrase = isFlavorType(type)
    ? flavorPhrase(members, now, newsFor)
    : `machine ${id} ${verbOf(members, now, newsFor)}`;
  return { type, severity: severityOf(type), message: `Store #${storeNumber}: ${phrase}` };
}

/** For an Alert record: "Corner Mart · 12 Main St · BL-42". */
export const alertPlace = ({ accountName, siteName, machineId }) =>
  [accountName, siteName, machineId].filter(Boolean).join(' · ');

/** For an Alert record: "Mocha, Vanilla", or empty when it is not about flavors. */
export const alertFlavors = ({ conditions }) =>
  [...new Set(conditions.map(({ flavorName }) => flavorName).filter(Boolean))].join(', ');
