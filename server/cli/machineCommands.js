import {
  importMachines,
  removeMachine,
  rotateAccessCode,
  rotateReportToken,
} from '../machines/administer.js';
import { readFleetFile } from '../machines/fleetFile.js';
import { listMachines, MACHINE_FIELDS } from '../machines/machineStore.js';
import { jsonOption, withStore } from './options.js';
import { count, print, printRecords, tell } from './output.js';

async function importFile(file, options, command) {
  const rows = await readFleetFile(file);
  tell(`Importing ${count(rows.length, 'machine')}…`);
  const save = async (store) => {
    const { added, updated } = await importMachines(store, rows);
    printRecords(added, ['id', 'accessCode', 'reportToken'], options);
    const unchanged = rows.length - added.length - updated;
    tell(`${added.length} added, ${updated} updated, ${unchanged} unchanged.`);
    if (added.length > 0) tell('Keep the codes and tokens: they cannot be shown again.');
  };
  await withStore(save, { creates: true })(command);
}

async function remove(store, id) {
  await removeMachine(store, id);
  tell(`Removed ${id}. Its cleaning log is kept.`);
}

const list = async (store, options) =>
  printRecords(await listMachines(store), MACHINE_FIELDS, options);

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
    .action(withStore(list));
  machines
    .command('rotate-code <id>')
    .description('print a new access code, and revoke the access gained with the old one')
    .action(withStore(async (store, id) => print(await rotateAccessCode(store, id))));
  machines
    .command('rotate-token <id>')
    .description('print a new report token; the old one stops working')
    .action(withStore(async (store, id) => print(await rotateReportToken(store, id))));
  machines
    .command('remove <id>')
    .description('take a machine out of service, keeping its cleaning log')
    .action(withStore(remove));
}
