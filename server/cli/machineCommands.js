import { unwatchedMachineIds } from '../access/accessLists.js';
import {
  importMachines,
  removeMachine,
  rotateAccessCode,
  rotateReportToken,
} from '../fleet/administer.js';
import { readFleetFile } from '../fleet/fleetFile.js';
import { planImport } from '../fleet/importPlan.js';
import { listMachines, MACHINE_FIELDS, readFleet } from '../fleet/machineTable.js';
import { storeName } from '../fleet/names.js';
import {
  dryRunOption,
  explainOutcome,
  runImport,
  tellCounts,
  tellIgnored,
  tellList,
  tellUnwatched,
} from './importing.js';
import { jsonOption, withDatabase } from './options.js';
import { count, print, printRecords, printSecrets, progress, tell } from './output.js';

const SECRET_COLUMNS = ['id', 'accessCode', 'reportToken'];

function describeMove({ machine, before, move, isAdded, isCorrection }) {
  const hasNewCode = move === 'account' && !isAdded && !isCorrection;
  const note = hasNewCode ? ' (another account, so its access code is replaced)' : '';
  return `${machine.id}: from ${storeName(before)} to ${storeName(machine)}${note}`;
}

function tellPlan({ changes, renamings, regrouped, unchanged }, { dryRun }) {
  const verb = (done, would) => (dryRun ? `Would ${would}` : done);
  const moves = changes.filter(({ move }) => move);
  const linesOf = (areCorrections) =>
    moves.filter(({ isCorrection }) => isCorrection === areCorrections).map(describeMove);
  const toRenaming = ({ accountId, accountName, formerName }) =>
    `${formerName} to ${accountName}, which keeps the ID ${accountId} with its relays and grants`;
  const toRegrouping = (store) =>
    `${storeName(store)}: from ${store.formerTerritory ?? 'none'} to ${store.territory ?? 'none'}`;
  tellList(verb('Renamed', 'rename'), 'account', renamings.map(toRenaming));
  tellList(verb('Moved', 'move'), 'machine', linesOf(false));
  tellList(`${verb('Corrected', 'correct')} the store of`, 'machine', linesOf(true));
  tellList(`${verb('Changed', 'change')} the territory of`, 'store', regrouped.map(toRegrouping));
  const added = changes.filter(({ isAdded }) => isAdded).length;
  tellCounts({ added, updated: changes.length - added, unchanged }, { dryRun });
}

async function rehearse(database, rows, options) {
  const plan = planImport(rows, await readFleet(database), { corrects: options.correct });
  const planned = plan.changes.map(({ machine, move, isCorrection }) => ({
    machine,
    keepsOwnGrants: move !== 'account' || isCorrection,
  }));
  tellPlan(plan, options);
  tellUnwatched(await unwatchedMachineIds(database, planned));
}

async function save(database, rows, options) {
  tell(`Importing ${count(rows.length, 'machine')}…`);
  const plan = await importMachines(database, rows, {
    corrects: options.correct,
    handOver: (secrets) => printSecrets(secrets, SECRET_COLUMNS, options),
    onProgress: progress('Machines'),
  }).catch((error) => explainOutcome(database.explain(error)));
  tellPlan(plan, options);
  tellUnwatched(await unwatchedMachineIds(database));
  if (plan.added.length > 0) tell('Keep the codes and tokens: they cannot be shown again.');
}

async function importFile(file, options, command) {
  const rows = await readFleetFile(file, tellIgnored);
  const run = options.dryRun ? rehearse : save;
  await runImport(command, (database) => run(database, rows, options));
}

async function remove(database, id) {
  await removeMachine(database, id);
  tell(`Removed ${id}. Its cleaning log is kept.`);
}

async function list(database, options) {
  const only = options.unwatched && new Set(await unwatchedMachineIds(database));
  const machines = (await listMachines(database)).filter(({ id }) => !only || only.has(id));
  printRecords(machines, MACHINE_FIELDS, options);
}

export default function machineCommands(program) {
  const machines = program.command('machines').description('import, list and remove machines');
  machines
    .command('import <file>')
    .description("add, update or move machines from a CSV file, and print the new ones' secrets")
    .addOption(dryRunOption())
    .option('--correct', 'mend typing errors, back to when each machine came to its store')
    .addOption(jsonOption())
    .action(importFile);
  machines
    .command('list')
    .description('print the machines, without secrets')
    .option('--unwatched', 'only those that nobody watches')
    .addOption(jsonOption())
    .action(withDatabase(list));
  machines
    .command('rotate-code <id>')
    .description('print a new access code, and revoke the access gained with the old one')
    .action(withDatabase(async (database, id) => print(await rotateAccessCode(database, id))));
  machines
    .command('rotate-token <id>')
    .description('print a new report token; the old one stops working')
    .action(withDatabase(async (database, id) => print(await rotateReportToken(database, id))));
  machines
    .command('remove <id>')
    .description('take a machine out of service, keeping its cleaning log')
    .action(withDatabase(remove));
}
