import fc from 'fast-check';

// Random changes to a small fleet, and a model of who may see what that shares no code with the server.

export const MACHINES = ['MX-1', 'MX-2', 'MX-3'];
export const USERS = [0, 1, 2];
const TERRITORIES = ['North', 'South'];
export const STORES = [
  {
    accountId: 'alpha',
    accountName: 'Alpha Mart',
    storeNumber: 'ALPHA1',
    timezone: 'America/Chicago',
  },
  {
    accountId: 'alpha',
    accountName: 'Alpha Mart',
    storeNumber: 'ALPHA2',
    timezone: 'America/Denver',
  },
  { accountId: 'omega', accountName: 'Omega Mart', storeNumber: 'OMEGA1', timezone: 'Asia/Tokyo' },
];

const [machine, user, store, territory] = [MACHINES, USERS, STORES, TERRITORIES].map((values) =>
  fc.constantFrom(...values),
);
const scope = fc.oneof(
  fc.constant({ all: true }),
  store.map(({ accountId }) => ({ account: accountId })),
  store.map(({ accountId, storeNumber }) => ({ account: accountId, store: storeNumber })),
  fc.record({ territory }, { noNullPrototype: true }),
  fc.record({ machine }, { noNullPrototype: true }),
);
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const changes = fc.array(
  fc.oneof(
    step('import', 5, { machine, store, territory, interval: fc.constantFrom(8, 24) }),
    step('remove', 1, { machine }),
    step('grant', 4, { user, scope }),
    step('revoke', 2, { user, scope }),
    step('addByCode', 1, { user, machine }),
    step('rotateCode', 1, { machine }),
  ),
  { minLength: 10, maxLength: 14 },
);

const opening = MACHINES.map((id, n) => ({
  kind: 'import',
  machine: id,
  store: STORES[n],
  territory: 'North',
}));
export const stories = changes.map((steps) => [...opening, ...steps]);

const isSame = (a, b) =>
  a.account === b.account &&
  a.store === b.store &&
  a.all === b.all &&
  a.territory === b.territory &&
  a.machine === b.machine;

export class FleetModel {
  /** Each time that a machine spent at a store: `{machine, store, mark, isOver}`, oldest first. */
  stays = [];
  territoryOf = new Map();
  /** By user, oldest first: `{scope, isException, byCode}`. */
  rules = USERS.map(() => []);

  lastStay(machine) {
    return this.stays.findLast((stay) => stay.machine === machine);
  }

  allows({ kind, machine, scope }) {
    if (scope?.territory) return [...this.territoryOf.values()].includes(scope.territory);
    return kind === 'import' || machine === undefined || !this.lastStay(machine).isOver;
  }

  import({ machine, store, territory }) {
    const last = this.lastStay(machine);
    this.territoryOf.set(store, territory);
    if (last?.store === store && !last.isOver) return;
    if (last) last.isOver = true;
    if (last && last.store.accountId !== store.accountId) {
      for (const stay of this.stays) stay.isFormerOwners ||= stay.machine === machine;
      this.#endGrants(({ scope }) => scope.machine === machine);
    }
    this.stays.push({ machine, store, mark: `mark${this.stays.length}x`, isOver: false });
  }

  remove({ machine }) {
    this.lastStay(machine).isOver = true;
    this.rotateCode({ machine });
  }

  grant({ user, scope, byCode = false }) {
    const isReplaced = (rule) => isSame(rule.scope, scope) && Boolean(rule.byCode) === byCode;
    this.rules[user] = [...this.rules[user].filter((rule) => !isReplaced(rule)), { scope, byCode }];
  }

  addByCode({ user, machine }) {
    this.grant({ user, scope: { machine }, byCode: true });
  }

  rotateCode({ machine }) {
    this.#endGrants(({ scope, byCode }) => byCode && scope.machine === machine);
  }

  revoke({ user, scope }) {
    const isHeld = this.rules[user].some(
      (r) => !r.isException && !r.byCode && isSame(r.scope, scope),
    );
    const isInside = (inner) => {
      if (scope.all || isSame(inner, scope)) return true;
      if (scope.territory) return false;
      if (inner.machine) return this.#takesIn(scope, this.lastStay(inner.machine));
      return inner.store && !scope.store && inner.account === scope.account;
    };
    this.#endGrants((rule) => isInside(rule.scope), [user]);
    if (isHeld || !this.staysSeenBy(user).some((stay) => this.#takesIn(scope, stay))) return;
    this.grant({ user, scope });
    this.rules[user].at(-1).isException = true;
  }

  /** The latest rule that speaks of a stay decides. */
  staysSeenBy(user) {
    return this.stays.filter((stay) => {
      const speaks = ({ scope, isException }) =>
        this.#takesIn(scope, stay) && (isException || !(scope.machine && stay.isFormerOwners));
      const rule = this.rules[user].findLast(speaks);
      return rule && !rule.isException;
    });
  }

  #takesIn(scope, { machine, store }) {
    if (scope.machine) return scope.machine === machine;
    if (scope.territory) return scope.territory === this.territoryOf.get(store);
    if (scope.store) return scope.store === store.storeNumber;
    return scope.all || scope.account === store.accountId;
  }

  #endGrants(isEnded, users = USERS) {
    for (const user of users) {
      this.rules[user] = this.rules[user].filter((rule) => rule.isException || !isEnded(rule));
    }
  }
}
