import { atPresentAccount } from '../access/grants.js';
import { moveAccount, moveStore, returnToService } from '../detection/interventions.js';

// These work on one machine's placements, oldest first, each with its store's details.

const STORE_FIELDS = ['storeId', 'accountId', 'accountName', 'storeNumber', 'territory'];
const OWN_FIELDS = ['siteName', 'timezone', 'cleaningIntervalHours', 'openHours'];
const ALL_FIELDS = [...STORE_FIELDS, ...OWN_FIELDS];

function copy(fields, machine, placement) {
  for (const field of fields) placement[field] = machine[field] ?? null;
  return placement;
}

/** 'account' or 'store', whichever a machine changes between two places, or else null. */
export function moveBetween(from, to) {
  if (from.accountId !== to.accountId) return 'account';
  return from.storeNumber === to.storeNumber ? null : 'store';
}

export const accountSinceOf = (placements) => atPresentAccount(placements)[0].startedAt;

/** Returns the placement that it ended. A clock that was set back gives it no length. */
export function endPlacement(placements, now) {
  const last = placements.at(-1);
  last.endedAt ??= Math.max(now, last.startedAt);
  return last;
}

/** Starts a placement, unless the present one has the machine's details. Returns those to store. */
export function place(placements, machine, now) {
  const last = placements.at(-1);
  const next = copy(ALL_FIELDS, machine, { machineId: machine.id });
  const isSame = (field) => last[field] === next[field];
  if (last?.endedAt === null && !moveBetween(last, next) && OWN_FIELDS.every(isSame)) return [];
  const startedAt = last ? Math.max(now, endPlacement(placements, now).endedAt) : 0;
  placements.push(Object.assign(next, { id: null, startedAt, endedAt: null }));
  return placements.slice(-2);
}

/** Mends each wrong detail as far back as it held at this store. Returns the placements to store. */
export function correct(placements, machine) {
  const wrong = { ...placements.at(-1) };
  const since = (list, differs) => list.slice(list.findLastIndex(differs) + 1);
  const stay = since(placements, (each) => moveBetween(each, wrong) !== null);
  for (const field of OWN_FIELDS) {
    const mended = since(stay, (each) => each[field] !== wrong[field]);
    for (const each of mended) copy([field], machine, each);
  }
  return stay.map((each) => copy(STORE_FIELDS, machine, each));
}

/** What going from the placement `last` to the machine's place does to its state, if anything. */
export function interventionFor(last, machine) {
  const move = moveBetween(last, machine);
  if (move) return move === 'account' ? moveAccount : moveStore;
  return last.endedAt === null ? null : returnToService;
}
