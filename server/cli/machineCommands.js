import { unwatchedAfter, unwatchedMachineIds } from '../access/accessLists.js';
import {
  importMachines,
  removeMachine,
  rotateAccessCode,
  rotateReportToken,
} from '../fleet/administer.js';
import { readFleetFile } from '../fleet/fleetFile.js';
import { planImport } from '../fleet/importPlan.js';
import { listMachines, MACHINE_FIELDS, readFleet } from '../fleet/machineTable.js';
import { tellPlan } from './fleetSummary.js';
import { dryRunOption, explainOutcome, runImport, tellIgnored } from './importing.js';
import { jsonOption, withDatabase } from './options.js';
import { count, print, printRecords, printSecrets, progress, tell } from './output.js';

const SECRET_COLUMNS = ['id', 'accessCode', 'reportToken'];

async function rehearse(database, rows, options) {
  const plan = planImport(rows, await readFleet(database), { corrects: options.correct });
  tellPlan(plan, await unwatchedAfter(database, plan.changes), options);
}

async function save(database, rows, options) {
  tell(`Importing ${count(rows.length, 'machine')}…`);
  const plan = await importMachines(database, rows, {
    corrects: options.correct,
    handOver: (secrets) => printSecrets(secrets, SECRET_COLUMNS, options),
    onProgress: progress('Machines'),
  }).catch((error) => explainOutcome(database.explain(error)));
  tellPlan(plan, await unwatchedMachineIds(database), options);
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
