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

/** "Store #12, #31, #40 and others", from the members at hand. Open ones come first. */
export function eventStores(event, members) {
  const storesOf = (alerts) => alerts.map(({ storeNumber }) => `#${storeNumber}`);
  const open = members.filter(({ resolvedAt }) => resolvedAt === null);
  const stores = [...new Set(storesOf([...open, ...members]))];
  const hasOthers = stores.length > MOST_STORES || members.length < event.alerts;
  return `Store ${stores.slice(0, MOST_STORES).join(', ')}${hasOthers ? ' and more' : ''}`;
}
