// A grant is `{userId, scope, isException, version}`. Its scope is a text that these spell.

export const ALL = 'all';
export const territoryKey = (territory) =>
  territory?.normalize('NFKC').toLowerCase().replace(/\.$/, '') ?? null;
export const accountScope = (accountId) => `account ${accountId}`;
// Neither an account ID nor a store number can hold a line break.
export const storeScope = ({ accountId, storeNumber }) => `store ${accountId}\n${storeNumber}`;
export const territoryScope = (territory) => `territory ${territoryKey(territory)}`;
export const machineScope = (machineId) => `machine ${machineId}`;
/** One machine, for as long as the access code that the user entered is valid. */
export const codeScope = (machineId) => `code ${machineId}`;

/** `{kind, name}`, and for a store its `storeNumber`, with the account's ID as `name`. */
export function readScope(scope) {
  const [kind] = scope.split(' ', 1);
  const [name, storeNumber] = scope.slice(kind.length + 1).split('\n');
  return { kind, name, storeNumber };
}

export const isOneMachine = (scope) => ['machine', 'code'].includes(readScope(scope).kind);

/** Every scope that takes in a placement, given with its store's details. */
export const scopesOver = (placement) => [
  ALL,
  accountScope(placement.accountId),
  storeScope(placement),
  ...(placement.territory ? [territoryScope(placement.territory)] : []),
  machineScope(placement.machineId),
  codeScope(placement.machineId),
];

/** Of a machine's placements, oldest first, those since it came to its present account. */
export function atPresentAccount(placements) {
  const { accountId } = placements.at(-1);
  return placements.slice(placements.findLastIndex((each) => each.accountId !== accountId) + 1);
}

/**
 * Yields `{placement, grant}` for each grant that shows one of a machine's placements to its user.
 * A grant for one machine does not reach back into another account's time, and an exception
 * overrides the grants that were given before it. `grantsIn(scope)` lists a scope's grants.
 */
export function* coverage(placements, grantsIn) {
  const atThisAccount = atPresentAccount(placements);
  for (const placement of placements) {
    const grants = scopesOver(placement).flatMap(grantsIn);
    const exceptions = grants.filter(({ isException }) => isException);
    const reachesBack = !atThisAccount.includes(placement);
    for (const grant of grants) {
      const overrides = ({ userId, version }) => userId === grant.userId && version > grant.version;
      if (grant.isException || exceptions.some(overrides)) continue;
      if (!(reachesBack && isOneMachine(grant.scope))) yield { placement, grant };
    }
  }
}
