import { isOpen } from '../../rules/alerts/alertSearch';
import { TYPES } from '../../rules/alertTypes';
import { formatCount, plural } from './format';

const MOST_STORES = 3;

/** "60 machines offline", or "Cleaning due on 78 machines". */
export function eventName({ type, machines }) {
  if (type === 'offline') return `${plural(machines, 'machine')} offline`;
  return `${TYPES[type]?.label ?? 'Flavor problems'} on ${plural(machines, 'machine')}`;
}

/** "57 back, 3 still down". */
function progressOf({ type, machines, open, fixed }) {
  const [isFixed, isOpen] = type === 'offline' ? ['back', 'still down'] : ['fixed', 'still open'];
  return [
    [fixed, isFixed],
    [open, isOpen],
    [machines - fixed - open, 'paused or moved'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, state]) => `${count === machines ? 'all' : formatCount(count)} ${state}`)
    .join(', ');
}

export const eventTitle = (event, [newest]) =>
  event.repeats
    ? `${newest.message} · ${plural(event.alerts, 'repeat')}`
    : `${eventName(event)} · ${progressOf(event)}`;

/** "Store #12, #31, #40 and more", from the members at hand. While some are open, only theirs. */
export function eventStores(event, members) {
  const open = members.filter(isOpen);
  const [named, count] = open.length > 0 ? [open, event.open] : [members, event.machines];
  const stores = [...new Set(named.map(({ storeNumber }) => `#${storeNumber}`))];
  const hasOthers = stores.length > MOST_STORES || named.length < count;
  const lead = count < event.machines ? 'Still at store' : 'Store';
  return `${lead} ${stores.slice(0, MOST_STORES).join(', ')}${hasOthers ? ' and more' : ''}`;
}
