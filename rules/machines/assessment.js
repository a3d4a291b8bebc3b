import { cleaningDueAt, cleaningState, nextCleaningChange } from './cleaning.js';
import { priorityScore } from './priority.js';
import { expiryOf, isLow, nextFreshnessChange, SLOT_PROBLEMS, slotSeverity } from './slots.js';
import { soonest, toMs } from '../time/units.js';

/** Worst first. */
export const SLOT_SEVERITIES = [...SLOT_PROBLEMS, 'unknown', 'ok', 'unused'];

const NO_SLOTS = { empty: 0, expired: 0, expiring: 0, low: 0 };

const NO_DATA = {
  reported: false,
  offline: false,
  silentRelay: null,
  cleaning: null,
  dueAt: null,
  lastCleanedAt: null,
  slotSeverities: [],
  slotCounts: NO_SLOTS,
  worstSlot: null,
  severity: 'none',
  score: 0,
  validUntil: Infinity,
};

/** When an open problem of the whole machine began, as the server has it, or else undefined. */
export function problemSince({ problems }, type) {
  const problem = problems?.find((each) => each.type === type);
  return problem && toMs(problem.since);
}

function assessReports(machine, now) {
  const { status, slots } = machine;
  const lastCleanedAt = toMs(status.lastCleanedAt);
  const firstReportAt = toMs(status.firstReportAt);
  const dueAt = cleaningDueAt(lastCleanedAt, firstReportAt, status.cleaningIntervalHours);
  const cleaning = cleaningState(dueAt, now);
  const slotCounts = { ...NO_SLOTS };
  let validUntil = nextCleaningChange(dueAt, now);
  const slotSeverities = slots.map((slot) => {
    const expiry = expiryOf(slot);
    const severity = slotSeverity(slot, now, expiry);
    if (severity in slotCounts) slotCounts[severity]++;
    // A slot shows one severity, but a date does not make it any fuller.
    if ((severity === 'expired' || severity === 'expiring') && isLow(slot)) slotCounts.low++;
    validUntil = Math.min(validUntil, nextFreshnessChange(expiry, now));
    return severity;
  });

  // Only the server knows whether a silence is expected, as in a closed store.
  const offline = problemSince(machine, 'offline') !== undefined;
  const score = priorityScore(offline, cleaning, slotSeverities);
  const critical = offline || cleaning === 'overdue' || slotCounts.empty + slotCounts.expired > 0;
  return {
    machine,
    paused: false,
    reported: true,
    offline,
    silentRelay: (offline && status.silentRelay) || null,
    cleaning,
    dueAt,
    lastCleanedAt,
    slotSeverities,
    slotCounts,
    worstSlot: SLOT_SEVERITIES.find((each) => slotSeverities.includes(each)) ?? 'unused',
    severity: critical ? 'critical' : score > 0 ? 'warning' : 'ok',
    score,
    validUntil,
  };
}

/**
 * What every screen shows of a machine record at `now`, the server's time of the last sync.
 * The result holds until `validUntil`, so a large fleet need not be assessed again on each sync.
 * A paused machine keeps its readings, but has no problems, and its `cleaning` is `paused`.
 */
export function assessMachine(machine, now) {
  const found = machine.status
    ? assessReports(machine, now)
    : { machine, paused: false, ...NO_DATA };
  const pausedUntil = machine.pause ? toMs(machine.pause.until) : -Infinity;
  if (pausedUntil <= now) return found;
  return {
    ...found,
    paused: true,
    offline: false,
    silentRelay: null,
    cleaning: found.reported ? 'paused' : null,
    slotCounts: NO_SLOTS,
    severity: 'none',
    score: 0,
    validUntil: soonest(found.validUntil, pausedUntil, now),
  };
}

/**
 * Tests on an assessment and the viewer's user ID. Tiles, chips and lists share them, so their
 * counts cannot differ.
 */
export const MACHINE_FILTERS = {
  offline: ({ offline }) => offline,
  cleaning: ({ cleaning }) => cleaning === 'due' || cleaning === 'overdue',
  flavor: ({ paused, worstSlot }) => !paused && SLOT_PROBLEMS.includes(worstSlot),
  watched: ({ machine }) => machine.watched,
  mine: ({ machine: { claim } }, userId) => Boolean(claim) && claim.userId === userId,
  unclaimed: ({ machine, score }) => score > 0 && !machine.claim,
  unreported: ({ reported }) => !reported,
  paused: ({ paused }) => paused,
  overdue: ({ cleaning }) => cleaning === 'overdue',
  expired: ({ slotCounts }) => slotCounts.expired > 0,
  low: ({ slotCounts }) => slotCounts.low + slotCounts.empty > 0,
};

export const badgeCount = (assessments) =>
  assessments.filter(({ machine, score }) => score > 0 && machine.watched).length;
