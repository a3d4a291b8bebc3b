import { isUnread } from '../../../rules/alerts/alertSearch.js';
import { isDueToClear, isDueToRead } from '../../../rules/alerts/bulkMarks.js';
import { MINUTE } from '../../../rules/time/units.js';

// What the user does to their inbox. The form of a kind is in kinds.js.

// The server works through a long inbox in batches, and answers when it is done.
const post = (api, url, params) => api.post(url, {}, { params, timeout: MINUTE });

const countOf = (alerts, test) => alerts.filter(test).length;
const isHeldBack = (alert) => alert.heldBack && isUnread(alert);

function withUnread(events, id, unreadOf) {
  const event = events.get(id);
  return event ? events.set(id, { ...event, unread: Math.max(0, unreadOf(event)) }) : events;
}

/** Marks the held alerts that pass `test`, and moves the counts by as much as they changed. */
function withMarks(view, test, marks) {
  const counts = { unread: view.unread, heldBack: view.heldBack };
  const alertEvents = new Map(view.alertEvents);
  const alerts = view.alerts.map((alert) => {
    if (!test(alert)) return alert;
    const marked = { ...alert, ...marks };
    const change = isUnread(marked) - isUnread(alert);
    counts.unread = Math.max(0, counts.unread + change);
    counts.heldBack = Math.max(0, counts.heldBack + (alert.heldBack ? change : 0));
    if (change !== 0) withUnread(alertEvents, alert.eventId, ({ unread }) => unread + change);
    return marked;
  });
  return { ...view, ...counts, alerts, alertEvents };
}

function isAmong(ids) {
  const wanted = new Set(ids);
  return ({ id }) => wanted.has(id);
}

// These reach alerts that the device does not hold. What stays unread came later, and is held.

function withEventRead(view, { eventId, upTo }) {
  const isMember = (alert) => alert.eventId === eventId;
  const isDue = isDueToRead({ upTo, unread: true });
  const marked = withMarks(view, (alert) => isMember(alert) && isDue(alert), { read: true });
  const left = countOf(marked.alerts, (alert) => isMember(alert) && isUnread(alert));
  const notHeld = (marked.alertEvents.get(eventId)?.unread ?? left) - left;
  withUnread(marked.alertEvents, eventId, () => left);
  return { ...marked, unread: Math.max(0, marked.unread - notHeld) };
}

function withAllRead(view, { upTo }) {
  const marked = withMarks(view, isDueToRead({ upTo, unread: true }), { read: true });
  const left = marked.alerts.filter(isUnread);
  for (const id of view.alertEvents.keys()) {
    withUnread(marked.alertEvents, id, () => countOf(left, ({ eventId }) => eventId === id));
  }
  return { ...marked, unread: left.length, heldBack: countOf(left, isHeldBack) };
}

export default {
  /** `{ids, marks: {read?, cleared?}}`, for up to 500 alerts. */
  markAlerts: {
    name: () => 'Your change to the alerts',
    send: (api, { ids, marks }) => api.patch('/alerts', { ids, ...marks }),
    inbox: (view, { ids, marks }) => withMarks(view, isAmong(ids), marks),
  },

  /** `{upTo, eventId?}`, or `{upTo, summaryId, ids}` with those of its alerts that are held. */
  readAlerts: {
    name: () => 'Marking alerts read',
    send: (api, { upTo, eventId, summaryId }) =>
      post(api, '/alerts/read-all', { unread: true, upTo, eventId, summaryId }),
    inbox(view, edit) {
      if (edit.summaryId) return withMarks(view, isAmong(edit.ids), { read: true });
      return edit.eventId ? withEventRead(view, edit) : withAllRead(view, edit);
    },
  },

  /** `{upTo, clearing}`, where `clearing` is a name by which to undo it. */
  clearAlerts: {
    name: () => 'Clearing the read alerts',
    send: (api, { upTo, clearing }) =>
      post(api, '/alerts/clear-read', { fixed: true, upTo, clearing }),
    inbox: (view, { upTo }) =>
      withMarks(view, isDueToClear({ upTo, fixed: true }), { cleared: true }),
  },

  /** `{clearing, ids}`, with those of its alerts that were held. */
  undoClearing: {
    name: () => 'Bringing back the cleared alerts',
    send: (api, { clearing }) => post(api, '/alerts/undo-clear', { clearing }),
    inbox: (view, { ids }) => withMarks(view, isAmong(ids), { cleared: false }),
  },
};
