import { assessMachine } from '../../rules/machines/assessment.js';
import {
  FORMAT,
  isCurrent,
  packAssessments,
  unpackAssessments,
} from '../../rules/machines/packMachines.js';
import { unpackFormat1, upgradeHeader } from './format1.js';

// Android holds 2 MB a row. With this many parts, 10,000 machines make rows of about 55 KB.
const PARTS = Array.from({ length: 64 }, (_, index) => `machines/${index}`);
// Packing and writing more than this in one go would freeze a slow phone's screen.
const MACHINES_A_WRITE = 500;

function partOf(id) {
  let hash = 0;
  for (let i = 0; i < id.length; i++) hash = (hash * 31 + id.charCodeAt(i)) % 65521;
  return hash % PARTS.length;
}

function split(assessments) {
  const parts = PARTS.map(() => []);
  for (const each of assessments) parts[partOf(each.machine.id)].push(each);
  return parts;
}

const isSame = (a, b) => a.length === b?.length && a.every((item, index) => item === b[index]);

// Each part names its own format, because a browser can die between two of them.
const unpack = (part, now) =>
  part.format
    ? unpackAssessments(part, now)
    : unpackFormat1(part).map((machine) => assessMachine(machine, now));

/**
 * Keeps `{fleet: {assessments, ...}, inbox: {alerts, ...}, preferences}` between runs. Records are
 * never changed in place, so comparing identities finds the rows to write.
 */
export default function createCache(storage, giveWay) {
  let saved = null;

  async function load() {
    const [stored, alerts, ...packed] = await storage.readMany(['header', 'alerts', ...PARTS]);
    if (!(stored?.format <= FORMAT) || !alerts || packed.includes(null)) return null;
    const header = stored.format === FORMAT ? stored : upgradeHeader(stored);
    const parts = packed.map((part) => unpack(part, header.fleet.now));
    if (packed.every(isCurrent)) saved = { revision: header.revision, parts, alerts };
    return {
      fleet: { ...header.fleet, assessments: parts.flat() },
      inbox: { ...header.inbox, alerts },
      preferences: header.preferences,
    };
  }

  async function save({
    fleet: { assessments, ...fleet },
    inbox: { alerts, ...inbox },
    preferences,
  }) {
    // Another browser tab may have written its own rows since.
    const stored = await storage.read('header');
    const known = stored && stored.revision === saved?.revision ? saved : null;
    const parts = split(assessments);
    let [rows, machines] = [[], 0];
    for (const [index, part] of parts.entries()) {
      if (isSame(part, known?.parts[index])) continue;
      rows.push([PARTS[index], packAssessments(part)]);
      machines += part.length;
      if (machines < MACHINES_A_WRITE) continue;
      await storage.writeMany(rows);
      await giveWay();
      [rows, machines] = [[], 0];
    }
    if (!isSame(alerts, known?.alerts)) rows.push(['alerts', alerts]);
    const header = { format: FORMAT, revision: Math.random(), fleet, inbox, preferences };
    // The cursors go last: after a crash, rows that are ahead of them are only fetched again.
    await storage.writeMany([...rows, ['header', header]]);
    saved = { revision: header.revision, parts, alerts };
  }

  return { load, save };
}
