import { DAY, HOUR, MINUTE } from '../../../rules/time/units.js';
import { startWorld } from './world.js';

/** Words that only the owner of the machine BL-42 may ever be told. */
export const PRIVATE = {
  accountName: 'Private Mart',
  siteName: 'Private Street',
  flavorName: 'Private Mocha',
  note: 'Private note',
};

/**
 * A world with some of everything. `phone` sees BL-42, which has a history and alerts, and
 * `stranger` sees only OTHER. `known` has a valid value, the owner's, for each field that needs one.
 */
export async function furnishedWorld(t, options) {
  const { flavorName, note, ...place } = PRIVATE;
  const machines = [{ id: 'BL-42', accountId: 'first', ...place }, 'SILENT'];
  const world = await startWorld(t, { machines, ...options });
  await world.addMachines([{ id: 'OTHER', storeNumber: '77', accountName: 'Other Mart' }]);
  world.stranger = await world.addUser('stranger@example.com', ['OTHER']);

  const slots = [
    { slot: 1, flavorName, quantityPct: 0, expiresAt: world.at(DAY) },
    { slot: 2, flavorName, quantityPct: 80, expiresAt: world.at(HOUR) },
  ];
  const cleanings = [{ at: world.at(-HOUR), durationMin: 12, result: 'complete' }];
  await world.report([{ machineId: 'BL-42', slots, cleanings }, { machineId: 'OTHER' }]);
  await world.pass(2 * DAY);
  await world.phone.ring();
  await world.report({ machineId: 'BL-42' });
  await world.pass(11 * MINUTE);

  const byHand = { id: 'by-hand', at: world.at(-HOUR), note };
  await world.phone.call('POST', '/machines/BL-42/cleanings', byHand);
  await world.phone.call('POST', '/machines/BL-42/notes', { id: 'note', text: note });
  await world.phone.call('PUT', '/machines/BL-42/claim');

  const dateOf = (offset) => world.at(offset).slice(0, 10);
  world.known = {
    id: 'BL-42',
    machineId: 'BL-42',
    machineIds: ['BL-42'],
    ids: (await world.phone.alerts()).map(({ id }) => id),
    accountId: 'first',
    storeNumber: '1234',
    search: '1234',
    email: world.phone.user.email,
    timezone: 'America/Chicago',
    quietStart: '22:00',
    quietEnd: '07:00',
    since: (await world.phone.get('/machines')).cursor.replace(/\d+$/, '0'),
    cursor: '',
    from: dateOf(-3 * DAY),
    to: dateOf(0),
    date: dateOf(-DAY),
    at: world.at(),
    seenAt: world.at(),
    expiresAt: world.at(DAY),
    muted: true,
    mutedUntil: world.at(DAY),
    until: world.at(DAY),
    cleaningId: byHand.id,
  };
  return world;
}
