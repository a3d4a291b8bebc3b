import { Refusal } from '../errors.js';
import { groupBy } from '../groupBy.js';
import { hashMadePassword, newPassword } from '../users/secrets.js';
import { readDirectory } from './directory.js';
import { refuseFaults } from './faults.js';
import { beginImport, toSteps } from './importSteps.js';
import { scopeOfPlace } from './scopes.js';

const EVERY_ACCOUNT = /^(\*|all|all (accounts|machines|stores))$/i;

function scopesOf({ places }, directory, faults) {
  const scopes = new Set();
  for (const { line, account, ...rest } of places) {
    const all = EVERY_ACCOUNT.test(account ?? '') && !directory.hasAccount(account);
    try {
      scopes.add(scopeOfPlace(directory, all ? { all, ...rest } : { account, ...rest }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      faults.push(`Line ${line}: ${error.message}`);
    }
  }
  return scopes;
}

/**
 * What importing people would do. For each: `{email, role, name, isNew, isChanged}`, the `scopes`
 * in the file, the `gains` and `losses` of scopes, and those `kept` although the file lacks them.
 * Only with `replaces` is anything lost, and access by a machine's code never is.
 */
export async function planPeople(database, people, { replaces = false } = {}) {
  const { db } = database;
  const directory = await readDirectory(database);
  const users = await db.selectFrom('users').select(['id', 'email', 'role', 'name']).execute();
  const userByEmail = new Map(users.map((user) => [user.email, user]));
  const grants = await db
    .selectFrom('grants')
    .select(['userId', 'scope'])
    .where('isException', '=', 0)
    .where('scope', 'not like', 'code %')
    .execute();
  const grantsOf = groupBy(grants, ({ userId }) => userId);
  const faults = [];
  const plan = people.map((person) => {
    const known = userByEmail.get(person.email);
    const { email, role, name = known?.name ?? null } = person;
    const scopes = scopesOf(person, directory, faults);
    const held = new Set(grantsOf.get(known?.id)?.map(({ scope }) => scope));
    const gains = [...scopes].filter((scope) => !held.has(scope));
    const others = [...held].filter((scope) => !scopes.has(scope));
    const [losses, kept] = replaces ? [others, []] : [[], others];
    const isChanged =
      role !== known?.role || name !== known.name || gains.length + losses.length > 0;
    return { email, role, name, isNew: !known, isChanged, gains, losses, kept, scopes };
  });
  refuseFaults(faults);
  return plan;
}

/**
 * Adds and updates people, all or nothing, and returns the plan. `handOver(added)` gets the new
 * ones' `{email, name, role, password}`, and if it fails, nothing changes.
 */
export async function importPeople(database, people, { replaces, handOver, onProgress } = {}) {
  const run = await beginImport(database);
  const plan = await planPeople(database, people, { replaces });
  const changed = plan.filter(({ isChanged }) => isChanged);
  const [added, users] = [[], []];
  for (const { email, role, name, isNew } of changed) {
    const password = isNew ? newPassword() : undefined;
    if (isNew) added.push({ email, name, role, password });
    users.push({ email, role, name, passwordHash: password && (await hashMadePassword(password)) });
  }
  const grantsIn = (list) =>
    changed.flatMap((person) => person[list].map((scope) => ({ email: person.email, scope })));
  // Gains come first, so that a machine that someone keeps never leaves them for a moment.
  const steps = [
    ...toSteps('users', users),
    ...toSteps('gains', grantsIn('gains')),
    ...toSteps('losses', grantsIn('losses')),
  ];
  await run(steps, { beforeAccepting: () => handOver?.(added), onProgress });
  return plan;
}
