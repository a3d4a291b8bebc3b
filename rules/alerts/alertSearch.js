import { foldForSearch, searchText } from '../machines/search.js';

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
