import createDevice from '../../../app/standIn/createDevice.js';
import createStandIn from '../../../app/standIn/createStandIn.js';
import { machineFixture, quantityReport } from '../../../app/standIn/fixtures.js';
import createClient from '../../../app/sync/createClient.js';
import { searchMachines } from '../../../rules/machines/search.js';
import { HOUR, MINUTE, toIso } from '../../../rules/time/units.js';

// The day before Chicago's clocks go forward.
const START = Date.parse('2027-03-13T15:00:00Z');
const SITES = ['Café Zoë', 'Straße 9', "O'Hare 🍦", '12 Main St'];

const FLEET = Array.from({ length: 24 }, (_, index) =>
  machineFixture({
    id: `M-${index + 1}`,
    storeNumber: String(100 + (index % 8)),
    siteName: SITES[index % SITES.length],
    timezone: index % 8 === 3 ? 'Asia/Kolkata' : 'America/Chicago',
  }),
);

function seededPick(seed) {
  return (list) => list[(seed = (seed * 48271) % 2147483647) % list.length];
}

/**
 * Two days of a fleet and its technician's phone, through the stand-in, which runs the rules, and the
 * real sync routine. Resolves with all that the user saw. The same seed gives the same days.
 */
export default async function twoDays(seed) {
  const pick = seededPick(seed);
  const standIn = createStandIn({ machines: FLEET, now: START });
  const device = createDevice({ credentials: standIn.credentialsFor() });
  let client;
  const state = () => client.state.getState();
  const edit = (kind, fields) => state().session.edit(kind, fields);
  const launch = () => {
    client = createClient({ ...device, adapter: standIn.adapter, clock: standIn.now });
    return client.restore();
  };
  const report = (machineId, fields) => standIn.report({ machineId, ...fields });
  const events = [
    (id) => standIn.silence(id),
    (id) => standIn.report(quantityReport(id, pick([0, 20, 90]), pick([1, 2, 3]))),
    (id) => report(id, { slots: [{ slot: 4, expiresAt: toIso(standIn.now() + 3 * HOUR) }] }),
    (id) => report(id, { cleanings: [{ at: toIso(standIn.now()), result: 'complete' }] }),
    (machineId) => edit('claim', { machineId }),
    (machineId) => edit('mute', { machineId, muted: pick([true, false]) }),
    () => state().alerts[0] && state().session.markRead(state().alerts[0].id),
    () => state().session.save().then(launch),
  ];

  await launch();
  await state().session.sync();
  const quiet = { quietStart: '01:30', quietEnd: '04:00', timezone: 'America/Chicago' };
  await edit('preferences', { fields: quiet });
  while (standIn.now() < START + 48 * HOUR) {
    await pick(events)(pick(FLEET).id);
    standIn.advance(pick([1, 4, 12, 35, 90]) * MINUTE);
    await state().session.sync();
    if (state().error) throw state().error;
  }

  const { assessments, alerts, session } = state();
  const records = assessments.map(({ machine }) => machine);
  const ask = async (path, params) => (await session.api.get(path, { params })).data;
  return {
    rung: device.gateway.delivered.map(({ alert, sound }) => [alert.message, alert.body, sound]),
    tray: [...device.gateway.tray.keys()],
    badges: device.gateway.badges,
    assessments,
    alerts,
    found: ['cafe zoe', 'STRASSE', 'ohare', '#103'].map((text) =>
      searchMachines(records, text).map(({ id }) => id),
    ),
    figures: await ask('/daily-summaries', { date: '2027-03-14' }),
  };
}
