import { storeName } from '../fleet/names.js';
import { groupBy } from '../groupBy.js';
import { tellCounts, tellList, tellUnwatched } from './importing.js';
import { count, few, tell } from './output.js';

const OWN_DETAILS = ['siteName', 'timezone', 'cleaningIntervalHours', 'openHours'];

const describeRenaming = ({ accountId, accountName, formerName }) =>
  `${formerName} to ${accountName}, which keeps the ID ${accountId} with its relays and grants`;

const describeMove = ({ machine, before, changesHands }) =>
  `${machine.id}: from ${storeName(before)} to ${storeName(machine)}` +
  (changesHands ? ' (another account, so its access code is replaced)' : '');

function tellTerritories({ regrouped, territories: { founded, emptied } }, verb) {
  if (founded.length > 0) tell(`New territories: ${few(founded)}.`);
  const routeOf = (store) =>
    `from ${store.formerTerritory ?? 'none'} to ${store.territory ?? 'none'}`;
  for (const [route, stores] of groupBy(regrouped, routeOf)) {
    const names = few(stores.map(storeName));
    tell(`${verb} the territory of ${count(stores.length, 'store')} ${route}: ${names}.`);
  }
  for (const territory of emptied) {
    tell(`That leaves no store in ${territory}, so grants for it give nothing.`);
  }
}

function tellDetails(changes, verb) {
  const staying = changes.filter(({ isAdded, move }) => !isAdded && !move);
  for (const field of OWN_DETAILS) {
    const changed = staying.filter(({ machine, before }) => machine[field] !== before[field]);
    const ids = changed.map(({ machine }) => machine.id);
    if (ids.length > 0) tell(`${verb} ${field} of ${count(ids.length, 'machine')}: ${few(ids)}.`);
  }
}

/** Says what an import of machines did, or with `dryRun` would do. */
export function tellPlan(plan, unwatchedIds, { dryRun }) {
  const { changes, renamings, unchanged } = plan;
  const verb = (done, would) => (dryRun ? `Would ${would}` : done);
  const movesThat = (areCorrections) =>
    changes.filter(({ move, isCorrection }) => move && isCorrection === areCorrections);
  tellList(verb('Renamed', 'rename'), 'account', renamings.map(describeRenaming));
  tellList(verb('Moved', 'move'), 'machine', movesThat(false).map(describeMove));
  tellList(
    `${verb('Corrected', 'correct')} the store of`,
    'machine',
    movesThat(true).map(describeMove),
  );
  tellTerritories(plan, verb('Changed', 'change'));
  tellDetails(changes, verb('Changed', 'change'));
  const added = changes.filter(({ isAdded }) => isAdded).length;
  tellCounts({ added, updated: changes.length - added, unchanged }, { dryRun });

  // Only the first few are named, so those that this import touches come first.
  const unwatched = new Set(unwatchedIds);
  const touched = changes.map(({ machine }) => machine.id).filter((id) => unwatched.has(id));
  tellUnwatched([...new Set([...touched, ...unwatchedIds])]);
}
