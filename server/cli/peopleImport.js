import { unwatchedMachineIds } from '../access/accessLists.js';
import { readDirectory } from '../fleet/directory.js';
import { readPeopleFile } from '../fleet/peopleFile.js';
import { importPeople, planPeople } from '../fleet/peopleImport.js';
import { describeScope } from '../fleet/scopes.js';
import {
  explainOutcome,
  runImport,
  tellCounts,
  tellIgnored,
  tellList,
  tellUnwatched,
} from './importing.js';
import { count, few, printSecrets, progress, tell } from './output.js';

async function tellPeople(database, plan, options) {
  const directory = await readDirectory(database);
  const linesOf = (people, list) =>
    people
      .filter((person) => person[list].length > 0)
      .map(
        (person) => `${person.email}: ${few(person[list].map((s) => describeScope(s, directory)))}`,
      );
  const [verb, known] = [
    options.dryRun ? 'Would give' : 'Gave',
    plan.filter(({ isNew }) => !isNew),
  ];
  tellList(`${verb} grants to`, 'user', linesOf(options.dryRun ? plan : known, 'gains'));
  tellList(
    `${options.dryRun ? 'Would take' : 'Took'} grants from`,
    'user',
    linesOf(known, 'losses'),
  );
  tellList(
    'Grants that the file lacks stay, unless you add --replace, with',
    'user',
    linesOf(known, 'kept'),
  );
  const without = plan.filter(({ scopes, kept }) => scopes.size + kept.length === 0);
  if (without.length > 0) {
    tell(
      `The file gives no machines to ${count(without.length, 'user')}: ` +
        `${few(without.map(({ email }) => email))}. For every machine, put "all" in the account column.`,
    );
  }
  const updated = known.filter(({ isChanged }) => isChanged).length;
  tellCounts(
    { added: plan.length - known.length, updated, unchanged: known.length - updated },
    options,
  );
}

async function save(database, people, options) {
  const plan = await importPeople(database, people, {
    replaces: options.replace,
    handOver: (added) => printSecrets(added, ['email', 'name', 'role', 'password'], options),
    onProgress: progress('Changes'),
  }).catch((error) => explainOutcome(database.explain(error)));
  await tellPeople(database, plan, options);
  tellUnwatched(await unwatchedMachineIds(database));
  if (plan.some(({ isNew }) => isNew)) tell('Pass the passwords on: they cannot be shown again.');
}

async function rehearse(database, people, options) {
  const plan = await planPeople(database, people, { replaces: options.replace });
  await tellPeople(database, plan, options);
}

export async function importPeopleFile(file, options, command) {
  const people = await readPeopleFile(file, tellIgnored);
  const run = options.dryRun ? rehearse : save;
  await runImport(command, (database) => run(database, people, options));
}
