// Usage: node server/test/support/saveFixture.js FORMAT
// Saves a small database, and what the API said of it, for every later version to open.
// Run it once for a release that changes the tables. A released fixture is never saved again.
import { writeFile } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { DAY, HOUR, MINUTE } from '../../../rules/time/units.js';
import { issueCode } from '../../users/oneTimeCodes.js';
import { importMachines, removeMachine } from '../../fleet/administer.js';
import { listMachines } from '../../fleet/machineTable.js';
import { furnishedWorld } from './furnished.js';
import { PASSWORD } from './world.js';

/** Parents come before their children, as the migrations made them. */
function dump(path) {
  const file = new Database(path, { readonly: true });
  const entries = file.prepare('select * from sqlite_schema where sql is not null').all();
  const lines = entries.map(({ sql }) => sql);
  for (const { name } of entries.filter(({ type }) => type === 'table')) {
    const columns = file.pragma(`table_info("${name}")`).map((each) => `quote("${each.name}")`);
    const rows = file.prepare(`select ${columns} from "${name}"`).raw().all();
    lines.push(...rows.map((values) => `insert into "${name}" values (${values.join(', ')})`));
  }
  file.close();
  return `${lines.join(';\n')};\n`;
}

/** Leaves rows in the tables that a furnished world has none in. */
async function live(world) {
  const { phone } = world;
  await phone.call('PUT', '/preferences', { quietStart: '22:00', quietEnd: '07:00' });
  await phone.call('PATCH', '/machine-access/SILENT', { muted: true });
  await phone.call('PATCH', '/alerts', { ids: world.known.ids.slice(0, 1), read: true });
  await phone.call('PUT', '/machines/SILENT/pause', {
    until: world.at(30 * DAY),
    reason: 'Remodel',
  });
  await world.grant(phone.user, { account: 'first' });
  await removeMachine(world.database, 'OTHER');
  await world.restart(HOUR);
  await world.report({ machineId: 'BL-42', cleanings: [{ at: world.at(), result: 'aborted' }] });
  await world.pass(11 * MINUTE);
  await phone.ring();
  const [machine] = await listMachines(world.database);
  await importMachines(world.database, [{ ...machine, cleaningIntervalHours: 12 }]);
  await world.service.runJobs();
  await phone.send('POST', '/machine-access', { machineId: 'BL-42', code: 'wrong' });
}

const format = Number(process.argv[2]);
if (!(format >= 1)) throw new Error('Give the number of the format, such as 2');
const endings = [];
const world = await furnishedWorld({ after: (end) => endings.push(end) });
await live(world);

const days = `from=${world.at(-3 * DAY).slice(0, 10)}&to=${world.at().slice(0, 10)}`;
const secrets = {
  email: world.phone.user.email,
  password: PASSWORD,
  oneTimeCode: await issueCode(world.database, world.phone.user.id),
  sessionToken: world.phone.token,
  relayToken: world.relay.token,
  ...world.secrets['BL-42'],
};
const replies = {};
for (const path of [
  ...['/sessions/current', '/preferences', '/machines', '/machines/BL-42', '/alerts'],
  ...['/machines/BL-42/timeline', `/daily-summaries?${days}`, `/cleaning-log.csv?${days}`],
]) {
  replies[path] = await world.phone.get(path);
}
await world.stop();

const target = (extension) =>
  new URL(`../fixtures/database-format-${format}.${extension}`, import.meta.url);
const withoutCursors = (key, value) => (key === 'cursor' ? undefined : value);
const facts = JSON.stringify({ savedAt: world.at(), secrets, replies }, withoutCursors, 2);
await writeFile(target('sql'), dump(world.scratch.location));
await writeFile(target('json'), `${facts}\n`);
for (const end of endings) await end();
