import { foldForSearch, searchText } from '../machines/search.js';

// These tests take an alert as the rules hold it or as the API gives it.

export const isOpen = ({ resolvedAt }) => resolvedAt === null;

/** A fixed alert needs nobody's attention, whether or not it was opened. */
export const isUnread = (alert) => isOpen(alert) && !alert.read && !alert.cleared;

/** Kept from ringing by the hourly limit, and not since replaced by a worse alert. */
export const isHeldBack = (alert) =>
  alert.suppressedReason === 'throttled' &&
  isUnread(alert) &&
  alert.conditions.some(({ open, outranked }) => open && !outranked);

const flavorsOf = ({ conditions }) => conditions.flatMap(({ flavorName }) => flavorName ?? []);

/** What an alert says beyond its store and machine. A whole fleet's alerts share a few of these. */
export const alertPhrases = ({ message, machineId, conditions }) => [
  message.replace(/^Store #.*?: /, 'Store #: ').replace(`machine ${machineId} `, 'machine '),
  ...flavorsOf({ conditions }),
];

export const placeSearchText = ({ machineId, storeNumber, accountName, siteName }) =>
  searchText([`Store ${storeNumber}:`, machineId, accountName, siteName]);

/** Every term must be found, in any order. A store's number stays with the word "store". */
export const searchTerms = (search = '') =>
  foldForSearch(search.replaceAll('#', ' ').replace(/\s+/g, ' ')).match(/store \S*\d\S*|\S+/g) ??
  [];

const alertSearchText = (alert) =>
  `${placeSearchText(alert)}\n${searchText([alert.message, ...flavorsOf(alert)])}`;

/** A test for alerts, from the filters of `GET /alerts`. */
export function alertFilter({ unread, open, critical, machineId, eventId, summaryId, search }) {
  const terms = searchTerms(search);
  // Clearing tidies the list. It must not hide what is still wrong, or what a link points at.
  const showsCleared = open || summaryId;
  const isFound = (text) => terms.every((term) => text.includes(term));
  return (alert) =>
    (showsCleared || !alert.cleared) &&
    (!unread || isUnread(alert)) &&
    (!open || isOpen(alert)) &&
    (!critical || alert.severity === 'critical') &&
    (!machineId || alert.machineId === machineId) &&
    (!eventId || String(alert.eventId) === eventId) &&
    (!summaryId || String(alert.summaryId) === summaryId) &&
    (terms.length === 0 || isFound(alertSearchText(alert)));
}
