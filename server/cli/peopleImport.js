import { readScope } from '../../rules/access/grants.js';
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

const isWide = (scope) => ['all', 'account'].includes(readScope(scope).kind);

async function tellPeople(database, plan, options) {
  const directory = await readDirectory(database);
  const describe = (scopes) => few(scopes.map((scope) => describeScope(scope, directory)));
  function tellScopes(heading, people, list) {
    const own = people.filter((person) => person[list].length > 0);
    const lines = own.map((person) => `${person.email}: ${describe(person[list])}`);
    tellList(heading, 'user', lines);
  }
  const known = plan.filter(({ isNew }) => !isNew);
  if (options.dryRun) tellScopes('Would give grants to', plan, 'gains');
  else {
    // An empty store cell gives a whole account, which should not go unseen.
    const wide = plan.filter(({ isNew, gains }) => isNew && gains.some(isWide));
    tellScopes('Gave whole accounts to', wide, 'gains');
    tellScopes('Gave more grants to', known, 'gains');
  }
  tellScopes(`${options.dryRun ? 'Would take' : 'Took'} grants from`, known, 'losses');
  tellScopes('Without --replace, grants that the file lacks stay with', known, 'kept');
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
