import { packMachines, unpackMachines } from './packMachines.js';

const FORMAT = 1;
// Android holds 2 MB a row. With this many parts, 10,000 machines make rows of about 55 KB.
const PARTS = Array.from({ length: 64 }, (_, index) => `machines/${index}`);

function partOf(id) {
  let hash = 0;
  for (let i = 0; i < id.length; i++) hash = (hash * 31 + id.charCodeAt(i)) % 65521;
  return hash % PARTS.length;
}

function split(machines) {
  const parts = PARTS.map(() => []);
  for (const machine of machines) parts[partOf(machine.id)].push(machine);
  return parts;
}

const isSame = (a, b) => a.length === b?.length && a.every((item, index) => item === b[index]);

/**
 * Keeps `{fleet: {machines, ...}, history: {alerts, ...}}` between runs. Records are never changed
 * in place, so comparing identities finds the rows to write.
 */
export default function createCache(storage) {
  let saved = null;

  async function load() {
    const [header, alerts, ...packed] = await storage.readMany(['header', 'alerts', ...PARTS]);
    if (header?.format !== FORMAT || !alerts || packed.includes(null)) return null;
    const parts = packed.map(unpackMachines);
    saved = { revision: header.revision, parts, alerts };
    return {
      fleet: { ...header.fleet, machines: parts.flat() },
      history: { ...header.history, alerts },
    };
  }

  async function save({ fleet: { machines, ...fleet }, history: { alerts, ...history } }) {
    // Another browser tab may have written its own rows since.
    const stored = await storage.read('header');
    const known = stored && stored.revision === saved?.revision ? saved : null;
    const parts = split(machines);
    const rows = parts.flatMap((part, index) =>
      isSame(part, known?.parts[index]) ? [] : [[PARTS[index], packMachines(part)]],
    );
    if (!isSame(alerts, known?.alerts)) rows.push(['alerts', alerts]);
    const revision = Math.random();
    // The cursors go last: after a crash, rows that are ahead of them are only fetched again.
    await storage.writeMany([...rows, ['header', { format: FORMAT, revision, fleet, history }]]);
    saved = { revision, parts, alerts };
  }

  return { load, save };
}
