// Phone keyboards type a curly apostrophe where a spreadsheet has a straight one.
export const foldForSearch = (text) => text.trim().toLowerCase().replace(/[‘’]/g, "'");

// A search box cannot hold a line break, so no match runs from one field into the next.
const searchText = (fields) => foldForSearch(fields.join('\n'));

/** A machine matches when this text includes the folded query. */
export const machineSearchText = ({ id, storeNumber, accountName }) =>
  searchText([id, storeNumber, accountName]);

export const alertSearchText = ({ message, machineId, accountName, siteName, conditions }) =>
  searchText([message, machineId, accountName, siteName, ...conditions.map((c) => c.flavorName)]);

/** A test for Alert records, from the filters of `GET /alerts`. */
export function alertFilter({ unread, open, critical, machineId, search = '' }) {
  const query = foldForSearch(search);
  return (alert) =>
    !alert.cleared &&
    !(unread && alert.read) &&
    !(open && alert.resolvedAt !== null) &&
    !(critical && alert.severity !== 'critical') &&
    (!machineId || alert.machineId === machineId) &&
    (query === '' || alertSearchText(alert).includes(query));
}
