import { DAY, MINUTE } from '../time/units.js';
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

/** What makes a cleaning the same one when it is sent again. */
export const cleaningId = (statedAt, result) =>
  result === 'complete' ? String(statedAt) : `${statedAt}-${result}`;

export const cleaningKey = ({ machineId, id }) => `${id} ${machineId}`;

const mayRecur = ({ statedAt, at }) => isRestarting(statedAt - at);

// A clock that restarts gives each day's cleaning the same time. What happened after `first` was
// last sent is another cleaning. `age` is how old it was in its report, by the sender's clock.
function isAnother(cleaning, first, age) {
  const lastSentAt = first.lastSentAt ?? first.receivedAt ?? first.at;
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
 * `cleaningKey` that holds at least any stored under the keys sent. Returns those to write.
 */
export function admitCleanings(reading, stored, state) {
  const [admitted, toWrite] = [[], []];
  let isOverLimit = false;
  for (const cleaning of reading.cleanings) {
    const { statedAt, receivedAt } = cleaning;
    const age = (reading.statedAt ?? statedAt) - statedAt;
    const first = stored.get(cleaningKey(cleaning));
    const isNew = !first || (mayRecur(cleaning) && isAnother(cleaning, first, age));
    if (isNew && !takeRoom(state, receivedAt)) {
      isOverLimit = true;
      continue;
    }
    if (first && mayRecur(cleaning)) {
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

/**
 * Dates again, in place, those of a machine's cleanings that a reading's `revision` covers, and
 * returns `{moved, doubles}`. Each of `moved` has the time that it `wasAt`. `doubles` turned out to
 * be a retry of another in `cleanings`, and are to be deleted.
 */
export function redateCleanings(cleanings, { clock, since }) {
  const moved = [];
  for (const cleaning of cleanings) {
    const { userId, statedAt, receivedAt, at: wasAt, timing } = cleaning;
    const isCovered = timing === 'estimated' ? receivedAt >= since : receivedAt > since;
    const best = isCovered && !userId && bestTime(clock, statedAt, receivedAt);
    if (!best || (best.at === wasAt && best.timing === timing)) continue;
    moved.push(Object.assign(cleaning, best, { wasAt }));
  }
  const isDouble = (later) =>
    later.id !== cleaningId(later.statedAt, later.result) &&
    cleanings.some(
      ({ statedAt, result, receivedAt, at }) =>
        statedAt === later.statedAt &&
        result === later.result &&
        receivedAt < later.receivedAt &&
        Math.abs(at - later.at) < 5 * MINUTE,
    );
  return { moved, doubles: moved.filter(isDouble) };
}
