import { isOpen, isUnread } from './alertSearch.js';

// Which alerts "Mark all read" and "Clear read" take. Either may reach the server hours after the
// tap, so `upTo` spares the alerts that the user had not been shown by then.

const wasThere = ({ id, cleared }, upTo = Infinity) => !cleared && Number(id) <= Number(upTo);

export const isDueToRead =
  ({ upTo, unread }) =>
  (alert) =>
    wasThere(alert, upTo) && (unread ? isUnread(alert) : !alert.read);

export const isDueToClear =
  ({ upTo, fixed }) =>
  (alert) =>
    wasThere(alert, upTo) && Boolean(alert.read || (fixed && !isOpen(alert)));
