// Usage: node test/sync/saveFixture.js N. Saves a phone in cache format N, which every later
// version must open. Run it once for each release that raises the format, then `npm run format`.
import { writeFileSync } from 'node:fs';
import { quantityReport } from '../../app/standIn/fixtures.js';
import { DAY, HOUR, toIso } from '../../rules/time/units.js';
import { phoneWith } from './support.js';

const { app, standIn, device, goOffline } = await phoneWith(4);
const { edit } = app.state().session;
const later = (ms) => toIso(standIn.now() + ms);

standIn.addMachine({ id: 'NEW-1', territory: 'North', openHours: '06:00-23:00' });
standIn.grant('NEW-1');
standIn.report(quantityReport('M-2', 20));
standIn.report({ machineId: 'M-4', slots: [{ slot: 2, expiresAt: later(HOUR) }] });
goOffline('M-1');
await app.sync();
await edit('claim', { machineId: 'M-1' });
await edit('mute', { machineId: 'M-2', muted: true, mutedUntil: later(HOUR) });
await edit('pause', { machineId: 'M-3', until: later(DAY), reason: 'Remodel' });
await edit('preferences', { fields: { quietStart: '21:00', quietEnd: '06:00' } });
await edit('note', { machineId: 'GONE', text: 'Refused' });
await app.save();

standIn.simulate('timeout');
await edit('note', { machineId: 'M-1', text: 'Unsent' });
await edit('cleaning', { machineId: 'M-4', cleanedAt: later(0), note: 'By hand' });

const { assessments, alerts, preferences } = app.state();
const phone = {
  rows: Object.fromEntries(device.storage.rows),
  machines: assessments.map(({ machine }) => machine),
  messages: alerts.map(({ message }) => message),
  preferences,
};
const file = new URL(`fixtures/phone-format-${process.argv[2]}.json`, import.meta.url);
writeFileSync(file, JSON.stringify(phone));
