import { isFlavorType, TYPES, worthTelling } from '../alertTypes.js';

const isSameKind = (a) => (b) => a.type === b.type && a.slot === b.slot;

/** A problem that later readings showed never to have happened has no length. */
export const isRetracted = ({ endedBy }) => endedBy === 'retracted';

/**
 * What one run of the monitor leaves to do. `problems` are those to store. `allClearBy` is how the
 * machine's last problem ended, if it did, since that ends a claim. `corrections` are for
 * `correctPast`.
 */
export const emptyOutcome = () => ({
  problems: new Set(),
  changes: [],
  corrections: [],
  allClearBy: null,
  changed: false,
});

/** @returns {import('../records.js').Problem} */
export const newProblem = (
  type,
  slot,
  startedAt,
  { flavorName = null, expiresAt = null } = {},
) => ({
  id: null,
  type,
  slot,
  flavorName,
  expiresAt,
  startedAt,
  endedAt: null,
  endedBy: null,
  clearsAt: null,
  accountedFrom: null,
  accountedUntil: null,
});

export function endProblem(problem, at, endedBy = 'fixed') {
  const neverWas =
    at < problem.startedAt || (at === problem.startedAt && problem.type === 'offline');
  problem.endedAt = Math.max(at, problem.startedAt);
  problem.endedBy = neverWas && endedBy === 'fixed' ? 'retracted' : endedBy;
  problem.clearsAt = null;
  return problem;
}

const toChange = (raised, problem, at) => {
  const { type, slot, flavorName } = problem;
  return { raised, problem, type, slot, flavorName, at };
};

/**
 * Opens and ends one machine's problems at their true times, in `state.problems`. Alerts follow
 * only what differs at each `settle`, so a problem that a backlog starts and ends raises none.
 */
export class ProblemBook {
  #opened = [];
  #ended = [];
  /** No problem that is opened from here on starts earlier. */
  notBefore = 0;

  constructor(state, outcome) {
    this.state = state;
    this.outcome = outcome;
  }

  find(type, slot) {
    for (const problem of this.state.problems) {
      if (problem.type === type && problem.slot === slot) return problem;
    }
  }

  /** Does nothing while such a problem is open. `flavor` is `{flavorName, expiresAt}`. */
  open(type, slot, since, flavor) {
    if (this.find(type, slot)) return;
    const startedAt = Math.max(since, this.state.inServiceSince, this.notBefore);
    const problem = newProblem(type, slot, startedAt, flavor);
    this.state.problems.push(problem);
    this.#opened.push(problem);
  }

  end(type, slot, at, endedBy) {
    const problem = this.find(type, slot);
    if (!problem) return;
    this.state.problems.splice(this.state.problems.indexOf(problem), 1);
    endProblem(problem, at, endedBy);
    const index = this.#opened.indexOf(problem);
    if (index < 0) return void this.#ended.push(problem);
    this.#opened.splice(index, 1);
    this.#keepPast(problem);
  }

  endAll(at, endedBy) {
    for (const { type, slot } of [...this.state.problems]) this.end(type, slot, at, endedBy);
  }

  /** Records a problem of the whole machine that was over before anything else was known. */
  addPast(type, startedAt, endedAt) {
    this.#keepPast(endProblem(newProblem(type, null, startedAt), endedAt));
  }

  update(problem, fields) {
    this.outcome.problems.add(Object.assign(problem, fields));
  }

  /** Turns what opened and ended since the last call into changes, dated `at`. */
  settle(at) {
    if (this.#opened.length + this.#ended.length === 0) return;
    const { outcome } = this;
    const cleared = this.#ended.filter((problem) => !this.#carryOn(problem));
    for (const problem of [...cleared, ...this.#opened]) outcome.problems.add(problem);
    for (const problem of cleared) outcome.changes.push(toChange(false, problem, at));
    for (const problem of this.#opened.filter((each) => !this.#isUnderTopStep(each))) {
      // A machine is offline from the instant after its deadline, and the alert is dated at that.
      const isOnTime = problem.type === 'offline';
      outcome.changes.push(toChange(true, problem, isOnTime ? problem.startedAt : at));
    }
    if (this.state.problems.length === 0) outcome.allClearBy = cleared[0].endedBy;
    outcome.changed = true;
    this.#opened = [];
    this.#ended = [];
  }

  /** Tells the alerts of open flavor problems whether a backlog is still behind. It clears none. */
  noteBacklog(isBehind, at) {
    const problem = this.state.problems.find(({ type }) => isFlavorType(type));
    if (problem) this.outcome.changes.push({ ...toChange(false, problem, at), isBehind });
  }

  #keepPast(problem) {
    if (problem.endedAt > problem.startedAt) this.outcome.problems.add(problem);
  }

  // People have been told of a problem that a backlog ends and starts again. So the record that
  // their alerts point at stays open, with its new start, and the earlier stretch gets its own.
  #carryOn(ended) {
    const index = this.#opened.findIndex(isSameKind(ended));
    if (index < 0) return false;
    const [again] = this.#opened.splice(index, 1);
    this.#keepPast({ ...ended, id: null });
    this.update(ended, { ...again, id: ended.id });
    this.state.problems[this.state.problems.indexOf(again)] = ended;
    return true;
  }

  // The lower step opens silently under the top one, so that getting better never alerts.
  #isUnderTopStep({ type, slot }) {
    return this.state.problems.some(
      (top) => top.slot === slot && TYPES[top.type].stepBelow === type,
    );
  }
}

/** The open problems as changes at `at`, for a user who has only now gained the machine. */
export const openProblemsAsChanges = ({ problems }, at) =>
  worthTelling(problems).map((problem) => toChange(true, problem, at));
