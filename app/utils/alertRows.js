import { PER_EVENT } from '../sync/inboxCopy';
import { dayOf } from './format';

// A few alerts read better as rows of their own, and a few warnings are each worth a look.
const isWorthFolding = ({ repeats, alerts, machines, severity }) =>
  repeats || alerts >= PER_EVENT || (severity === 'critical' && machines >= 3);

// Working out a day is dear, and a live list is rebuilt on every change.
const days = new WeakMap();
const dayOfAlert = (alert) => days.get(alert) ?? days.set(alert, dayOf(alert.createdAt)).get(alert);

/**
 * The rows of the Alerts screen, each with an `id` and a `kind`: a `day` heading, an `alert`, or an
 * `event` with the `members` that are at hand, where its newest would be. Without `events`, nothing
 * is folded.
 */
export function toAlertRows(alerts, events) {
  const rows = [];
  const membersOf = new Map();
  let day;
  for (const alert of alerts) {
    const event = events?.get(alert.eventId);
    if (membersOf.get(event)?.push(alert)) continue;
    if (day !== dayOfAlert(alert)) {
      day = dayOfAlert(alert);
      rows.push({ kind: 'day', id: day, at: alert.createdAt });
    }
    if (event && isWorthFolding(event)) {
      const members = [alert];
      membersOf.set(event, members);
      rows.push({ kind: 'event', id: `event ${event.id}`, event, members });
    } else rows.push({ kind: 'alert', id: alert.id, alert });
  }
  return rows;
}
