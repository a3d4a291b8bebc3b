import { foldForSearch } from '../machines/search.js';

export const isOpen = ({ resolvedAt }) => resolvedAt === null;

/** A fixed alert needs nobody's attention, whether or not it was opened. */
export const isUnread = (alert) => isOpen(alert) && !alert.read && !alert.cleared;

const flavorsOf = ({ conditions }) => conditions.flatMap(({ flavorName }) => flavorName ?? []);

/** What an alert says beyond its store and machine. A whole fleet's alerts share a few of these. */
export const alertPhrases = ({ message, machineId, conditions }) => [
  message.replace(/^Store #.*?: /, 'Store: ').replace(`machine ${machineId} `, 'machine '),
  ...flavorsOf({ conditions }),
];

/** Every term must be found, in any order. "#12" and "Store #12" are the one term "store 12". */
export const searchTerms = (search = '') =>
  foldForSearch(search)
    .replace(/^# ?|store ?# ?/g, 'store ')
    .match(/store \S*\d\S*|\S+/g) ?? [];

// The bar keeps "Corner Store" and "12 Main St" from reading as store 12.
const searchText = (fields) => foldForSearch(fields.join(' | '));

const placeFields = ({ machineId, storeNumber, accountName, siteName }) => [
  `Store ${storeNumber}:`,
  machineId,
  accountName,
  siteName,
];

export const placeSearchText = (place) => searchText(placeFields(place));

export const alertSearchText = (alert) =>
  searchText([...placeFields(alert), alert.message.replace('#', ''), ...flavorsOf(alert)]);

/** Clearing tidies the list. It must not hide what is still wrong, or what a link points at. */
export const showsCleared = ({ open, summaryId }) => Boolean(open || summaryId);

/** A test for Alert records, from the filters of `GET /alerts`. A summary's members are not its job. */
export function alertFilter(filters, textOf = alertSearchText) {
  const { unread, open, critical, machineId, eventId, search } = filters;
  const terms = searchTerms(search);
  const isFound = (text) => terms.every((term) => text.includes(term));
  return (alert) =>
    (showsCleared(filters) || !alert.cleared) &&
    (!unread || isUnread(alert)) &&
    (!open || isOpen(alert)) &&
    (!critical || alert.severity === 'critical') &&
    (!machineId || alert.machineId === machineId) &&
    (!eventId || alert.eventId === String(eventId)) &&
    (terms.length === 0 || isFound(textOf(alert)));
}
