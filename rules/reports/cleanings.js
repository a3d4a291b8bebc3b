import { DAY, MINUTE } from '../time/units.js';
import { BacklogTimes } from './backlogTimes.js';
import { cleaningId, turnOf } from './cleaningId.js';
import { bestTime, isRestarting, LONGEST_RETRY, REPORTED_WITHIN } from './senderClock.js';
import { addWarning } from './warnings.js';

// A machine may store this many cleanings at once, and earns the room back at the daily rate.
const MOST_AT_ONCE = 2000;
const MOST_A_DAY = 100;
const COST = DAY / MOST_A_DAY;
const OVER_LIMIT = `A machine may store ${MOST_AT_ONCE} cleanings at once, then ${MOST_A_DAY} a day. Those beyond were not stored`;

// A cleaning's `repeats` stop at HABIT, which no retries reach. OUTLIVES_RESTARTS marks one that
// its machine went on sending after a restart.
const HABIT = 3;
const OUTLIVES_RESTARTS = HABIT + 1;

export const cleaningKey = ({ machineId, id }) => `${id} ${machineId}`;

const mayRecur = ({ statedAt, at }) => isRestarting(statedAt - at);

// Two boots' cleanings may state the same time, and differ only in how long they took.
const byDuration = ({ machineId, id, durationMin }) => ({
  machineId,
  id: `${id}-${durationMin}min`,
});
const differInDuration = ({ durationMin: a }, { durationMin: b }) =>
  a !== null && b !== null && a !== b;

/** Each `{machineId, id}` under which a cleaning may have been stored before. */
export const keysOf = (cleaning) =>
  mayRecur(cleaning) ? [cleaning, byDuration(cleaning)] : [cleaning];

function findStored(cleaning, stored) {
  const first = stored.get(cleaningKey(cleaning));
  if (!first || !mayRecur(cleaning) || !differInDuration(first, cleaning)) return first;
  return stored.get(cleaningKey(Object.assign(cleaning, byDuration(cleaning))));
}

// A clock that restarts gives each day's cleaning the same time. What happened after `first` was
// last sent is another cleaning. `age` is how old it was in its report, by the sender's clock.
function isAnother(cleaning, first, age) {
  const lastSentAt = first.lastSentAt ?? first.receivedAt ?? first.at;
  if (cleaning.newSince > lastSentAt) return true;
  if (age < 0 || first.repeats === OUTLIVES_RESTARTS) return false;
  if (first.repeats === HABIT && (cleaning.isGuess || age > REPORTED_WITHIN)) return false;
  const isOldNews =
    cleaning.timing === 'estimated' && cleaning.receivedAt - cleaning.at > REPORTED_WITHIN;
  if (first.repeats > 0 && isOldNews) return false;
  return cleaning.at > lastSentAt + (cleaning.isGuess ? LONGEST_RETRY : REPORTED_WITHIN);
}

function repeatsAfter({ repeats }, age) {
  if (age < 0 || repeats === OUTLIVES_RESTARTS) return OUTLIVES_RESTARTS;
  return Math.min(HABIT, (repeats ?? 0) + 1);
}

/** `cleaningRoomAt` is when the machine has all its room again. */
function takeRoom(state, now) {
  const latest = now + MOST_AT_ONCE * COST;
  // Only a server clock that was fast leaves it far beyond that.
  const earlier = state.cleaningRoomAt > latest + DAY ? now : state.cleaningRoomAt;
  const roomAt = Math.max(now, earlier) + COST;
  if (roomAt <= latest) state.cleaningRoomAt = roomAt;
  return roomAt <= latest;
}

/**
 * Leaves in a reading only the cleanings that are new, and adds them to `stored`: a Map by
 * `cleaningKey` that holds at least any stored under their `keysOf`. Returns those to write.
 */
export function admitCleanings(reading, stored, state) {
  const [admitted, toWrite] = [[], []];
  let isOverLimit = false;
  for (const cleaning of reading.cleanings) {
    const { statedAt, receivedAt } = cleaning;
    const age = (reading.statedAt ?? statedAt) - statedAt;
    const first = findStored(cleaning, stored);
    const isNew = !first || (mayRecur(cleaning) && isAnother(cleaning, first, age));
    if (isNew && !takeRoom(state, receivedAt)) {
      isOverLimit = true;
      continue;
    }
    const isUndecided = !isNew && cleaning.mayProveNew && first.repeats >= HABIT && age >= 0;
    if (first && mayRecur(cleaning) && !isUndecided) {
      const repeats = isNew ? 0 : repeatsAfter(first, age);
      toWrite.push(Object.assign(first, { lastSentAt: receivedAt, repeats }));
    }
    if (!isNew) continue;
    if (first) cleaning.id += `-${receivedAt}`;
    stored.set(cleaningKey(cleaning), Object.assign(cleaning, { lastSentAt: null, repeats: null }));
    admitted.push(cleaning);
  }
  reading.cleanings = admitted;
  if (isOverLimit) addWarning(reading, 'cleanings', OVER_LIMIT);
  return [...toWrite, ...admitted];
}

const mayRepeat = (later) => (first) =>
  first.statedAt === later.statedAt &&
  first.result === later.result &&
  !differInDuration(first, later) &&
  later.id !== cleaningId(later.statedAt, later.result) &&
  (first.receivedAt - later.receivedAt || turnOf(first.id) - turnOf(later.id)) < 0;

/**
 * Dates again, in place, those of a machine's cleanings that a reading's `revision` covers. Returns
 * those that `moved`, the `doubles` that proved to be another sent again and are to be deleted, and
 * `changedFrom`: the earliest time that any of them has or had, or Infinity.
 */
export function redateCleanings(cleanings, { clock, since, isOfBacklog }) {
  const times = clock.backlog && new BacklogTimes(clock);
  const [moved, carried] = [[], new Set()];
  let changedFrom = Infinity;
  for (const cleaning of cleanings) {
    const { id, userId, statedAt, receivedAt, at, timing } = cleaning;
    const isCovered = timing === 'estimated' ? receivedAt >= since : receivedAt > since;
    const isInBacklog = receivedAt >= clock.backlog?.since;
    if (userId) continue;
    if (isInBacklog && times.isCarried(cleaning)) carried.add(cleaning);
    // Only its own backlog could tell which boot it belongs to.
    if (!isCovered || (turnOf(id) > 0 && !isInBacklog)) continue;
    const alone = isOfBacklog && clock.doubt ? null : bestTime(clock, statedAt, receivedAt);
    const best = (isInBacklog && times.timeOf(cleaning)) || alone;
    if (!best || (best.at === at && best.timing === timing)) continue;
    changedFrom = Math.min(changedFrom, at, best.at);
    moved.push(Object.assign(cleaning, best));
  }
  const isDouble = (later) =>
    cleanings
      .filter(mayRepeat(later))
      .some(({ at }) => carried.has(later) || Math.abs(at - later.at) < 5 * MINUTE);
  const doubles = [...new Set([...carried, ...moved])].filter(isDouble);
  return { moved, doubles, changedFrom: Math.min(changedFrom, ...doubles.map(({ at }) => at)) };
}
