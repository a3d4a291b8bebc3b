import { isRetracted } from '../detection/problems.js';
import { OVERDUE_AFTER } from '../machines/cleaning.js';
import { dayAt, startOfDay } from '../time/days.js';
import { soonest } from '../time/units.js';
import { counts, findLapses, serviceOf } from './lapses.js';
import { between, covers, eachDay, intersect, nextEdge, subtract, union } from './stretches.js';

/**
 * What is known of one machine around a span of days. Lists are oldest first.
 * @typedef {object} Past
 * @property {?number} firstHeartbeat
 * @property {?number} lastHeartbeat Null from a removal until it reports again.
 * @property {object[]} placements All that it ever had, each with its store's names.
 * @property {object[]} pauses All that it ever had.
 * @property {import('../records.js').Cleaning[]} cleanings At least those in the span's `timesAt` its placements.
 * @property {?number} cleanedBefore The time of the last one that counts before those.
 * @property {import('../records.js').Problem[]} problems Those of FAULT_TYPES that touch the span.
 */

export const FAULT_TYPES = ['offline', 'cleaning_overdue', 'flavor_empty', 'flavor_expired'];

const HOURS_A_DAY = 24;
// Shares of a day may add up to a hair under a whole number.
const ROUNDING = 1e-9;

/** One machine's day at one store. `placement` is the last that it had there on that day. */
const newTally = (day, placement) => ({
  day,
  placement,
  // The figures, which are stored and added up.
  done: 0,
  expected: 0,
  credited: 0,
  judged: 0,
  lapses: 0,
  observedMs: 0,
  offlineMs: 0,
  flavorOutMs: 0,
  expiredSlots: 0,
  outages: 0,
  outagesCarriedIn: 0,
  fixes: 0,
  fixMs: 0,
  // What they and the log are worked out from.
  runs: [],
  dueTimes: [],
  slotsExpired: [],
  serviceMs: 0,
  unheardMs: 0,
  intervalsInService: 0,
  mostExpected: 0,
  unknown: 0,
  isOwed: false,
  wasOverdue: false,
  isOverdue: false,
});

/** When a machine was offline or unheard, had a flavor out, and held expired flavor in each slot. */
function faultTimes(problems) {
  const ofType = (wanted) => problems.filter(({ type }) => type === wanted);
  const [outages, empty, expired] = ['offline', 'flavor_empty', 'flavor_expired'].map(ofType);
  // A backlog tells what a machine did while it was offline.
  const accounted = outages
    .filter(({ accountedUntil }) => accountedUntil)
    .map(({ accountedFrom, accountedUntil }) => ({
      startedAt: accountedFrom,
      endedAt: accountedUntil,
    }));
  const inSlot = (list, wanted) => union(list.filter(({ slot }) => slot === wanted));
  return {
    offline: union(outages),
    unheard: subtract(union(outages), union(accounted)),
    flavorOut: union([...empty, ...expired]),
    // An expired problem stays open while its slot is empty.
    holdingExpired: [...new Set(expired.map(({ slot }) => slot))].map((slot) =>
      subtract(inSlot(expired, slot), inSlot(empty, slot)),
    ),
  };
}

/** Writes one machine's tallies, a placement at a time, oldest first. */
class Tallying {
  tallies = [];
  /** The figures that grow by a millisecond each millisecond from now on. */
  growing = [];
  /** When time alone next changes anything else. */
  goodUntil = Infinity;
  #byStore = new Map();

  constructor(past, span) {
    const problems = past.problems.filter((problem) => !isRetracted(problem));
    const service = serviceOf(past);
    const schedule = findLapses(past, service, span);
    Object.assign(this, { past, span, problems, service, schedule, faults: faultTimes(problems) });
  }

  add(placement) {
    const days = this.span.in(placement.timezone);
    // A first placement starts at 0, and also takes what a wrong clock dated earlier.
    const start = Math.max(days.start, placement.startedAt || -Infinity);
    const end = Math.min(days.end, placement.endedAt ?? Infinity);
    if (start >= end) return;
    const own = this.service.filter((stretch) => stretch.placement === placement);
    const inService = between(own, start, end);
    this.#addRuns(placement, start, end);
    // No midnight changes the figures of a machine that has never reported.
    const reachesToday = end > startOfDay(days.today, placement.timezone);
    if (reachesToday && this.service.length > 0) this.#changesAt(days.end);
    if (inService.length === 0) return;
    this.#addService(placement, inService);
    this.#addLapses(placement, inService, start, end);
    this.#addDurations(placement, inService);
    this.#addProblems(placement, inService);
  }

  #on(day, placement) {
    if (!this.#byStore.has(placement.storeId)) this.#byStore.set(placement.storeId, new Map());
    const byDay = this.#byStore.get(placement.storeId);
    if (!byDay.has(day)) this.tallies.push(byDay.set(day, newTally(day, placement)).get(day));
    const tally = byDay.get(day);
    tally.placement = placement;
    return tally;
  }

  #at(time, placement) {
    return this.#on(dayAt(time, placement.timezone), placement);
  }

  #changesAt(time) {
    this.goodUntil = soonest(this.goodUntil, time, this.span.now);
  }

  #overdueAt({ storeId }) {
    return this.schedule.leftOverdue.filter((stretch) => stretch.storeId === storeId);
  }

  #addRuns(placement, start, end) {
    const endedOverdue = new Set(this.#overdueAt(placement).map(({ endedBy }) => endedBy));
    for (const cleaning of this.past.cleanings) {
      if (cleaning.at < start || cleaning.at >= end) continue;
      const isLate = endedOverdue.has(cleaning);
      this.#at(cleaning.at, placement).runs.push({ cleaning, placement, isLate });
    }
  }

  #addService(placement, inService) {
    const aDay = HOURS_A_DAY / placement.cleaningIntervalHours;
    eachDay(inService, placement.timezone, (day, { start, end }, dayMs) => {
      const tally = this.#on(day, placement);
      tally.serviceMs += end - start;
      tally.intervalsInService += (aDay * (end - start)) / dayMs;
      tally.mostExpected = Math.max(tally.mostExpected, 1, Math.floor(aDay));
    });
  }

  #addLapses(placement, inService, start, end) {
    eachDay(intersect(inService, this.#overdueAt(placement)), placement.timezone, (day) => {
      this.#on(day, placement).wasOverdue = true;
    });
    for (const { dueAt, state } of this.schedule.lapses) {
      if (dueAt < start || dueAt >= end) continue;
      const tally = this.#at(dueAt, placement);
      if (state === 'lapsed') tally.dueTimes.push(dueAt);
      else if (state === 'coming') tally.isOwed = true;
      else tally.unknown++;
      // An awaited lapse is past this time already, so its day is looked at until that is settled.
      if (state === 'coming' || state === 'awaited') {
        this.goodUntil = Math.min(this.goodUntil, dueAt + OVERDUE_AFTER);
      }
    }
  }

  #addDurations(placement, inService) {
    const { span, faults } = this;
    const open = intersect(inService, span.openTimes(placement, inService[0].start));
    const observed = subtract(open, span.down);
    const add = (figure, stretches) => {
      eachDay(between(stretches, -Infinity, span.now), placement.timezone, (day, part) => {
        this.#on(day, placement)[figure] += part.end - part.start;
      });
      if (covers(stretches, span.now)) this.growing.push(figure);
      this.#changesAt(nextEdge(stretches, span.now));
    };
    add('observedMs', observed);
    add('offlineMs', intersect(observed, faults.offline));
    add('unheardMs', intersect(observed, faults.unheard));
    add('flavorOutMs', intersect(observed, faults.flavorOut));
  }

  #addProblems(placement, inService) {
    const { timezone } = placement;
    const { now } = this.span;
    const soFar = between(inService, -Infinity, now + 1);
    this.faults.holdingExpired.forEach((stretches, slot) =>
      eachDay(intersect(soFar, stretches), timezone, (day) => {
        const tally = this.#on(day, placement);
        if (!tally.slotsExpired.includes(slot)) tally.expiredSlots = tally.slotsExpired.push(slot);
      }),
    );
    for (const { type, startedAt, endedAt, endedBy } of this.problems) {
      if (endedBy === 'fixed' && endedAt > startedAt && covers(soFar, endedAt)) {
        const tally = this.#at(endedAt, placement);
        tally.fixes++;
        tally.fixMs += Math.max(0, endedAt - Math.max(startedAt, this.past.firstHeartbeat));
      }
      if (type === 'cleaning_overdue' && endedAt === null && covers(soFar, now)) {
        this.#at(now, placement).isOverdue = true;
      }
      if (type !== 'offline') continue;
      eachDay(between(soFar, startedAt, endedAt ?? Infinity), timezone, (day, { start }) => {
        if (start === startedAt) this.#on(day, placement).outages++;
        else if (start === startOfDay(day, timezone)) this.#on(day, placement).outagesCarriedIn++;
      });
    }
  }
}

/** Works out what was expected of a day, and how much of that was on schedule. */
function judge(tally, isRunning) {
  const done = tally.runs.filter(({ cleaning }) => counts(cleaning));
  const lapses = tally.dueTimes.length;
  // Where no whole interval fits, a day is judged by what happened. A second run adds nothing.
  const happened = lapses + (done[0]?.isLate === false ? 1 : 0);
  const planned = Math.floor(tally.intervalsInService + ROUNDING) - tally.unknown;
  const owed = isRunning && (tally.isOwed || tally.isOverdue) ? 1 : 0;
  const expected = Math.min(tally.mostExpected, Math.max(planned, happened, owed));

  // A machine that is overdue now counts against today, whenever its cleaning fell due.
  const failed = Math.min(expected, Math.max(lapses, tally.isOverdue ? 1 : 0));
  const onTime = isRunning ? done.filter(({ isLate }) => !isLate).length : Infinity;
  tally.done = done.length;
  tally.lapses = lapses;
  tally.expected = expected;
  tally.credited = Math.min(onTime, expected - failed);
  tally.judged = tally.credited + failed;
}

/**
 * A machine's `tallies` for each store and day of the span on which it was in service or ran.
 * If the span reaches today, they hold until `goodUntil`, apart from the `growing` figures.
 * @param {Past} past
 * @param {import('./span.js').Span} span
 */
export function tallyMachine(past, span) {
  const tallying = new Tallying(past, span);
  for (const placement of past.placements) tallying.add(placement);
  const { tallies, growing, goodUntil } = tallying;
  for (const tally of tallies) judge(tally, tally.day >= span.in(tally.placement.timezone).today);
  return { tallies, growing, goodUntil };
}
