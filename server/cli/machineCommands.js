import {
  importMachines,
  removeMachine,
  rotateAccessCode,
  rotateReportToken,
} from '../fleet/administer.js';
import { readFleetFile } from '../fleet/fleetFile.js';
import { listMachines, MACHINE_FIELDS } from '../fleet/machineTable.js';
import { jsonOption, withDatabase } from './options.js';
import { count, print, printRecords, tell } from './output.js';

async function importFile(file, options, command) {
  const rows = await readFleetFile(file);
  tell(`Importing ${count(rows.length, 'machine')}…`);
  const save = async (database) => {
    const { added, updated } = await importMachines(database, rows);
    printRecords(added, ['id', 'accessCode', 'reportToken'], options);
    const unchanged = rows.length - added.length - updated;
    tell(`${added.length} added, ${updated} updated, ${unchanged} unchanged.`);
    if (added.length > 0) tell('Keep the codes and tokens: they cannot be shown again.');
  };
  await withDatabase(save, { creates: true })(command);
}

async function remove(database, id) {
  await removeMachine(database, id);
  tell(`Removed ${id}. Its cleaning log is kept.`);
}

const list = async (database, options) =>
  printRecords(await listMachines(database), MACHINE_FIELDS, options);

export default function machineCommands(program) {
  const machines = program.command('machines').description('import, list and remove machines');
  machines
    .command('import <file>')
    .description("add or update machines from a CSV file, and print the new ones' secrets")
    .addOption(jsonOption())
    .action(importFile);
  machines
    .command('list')
    .description('print the machines, without secrets')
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
