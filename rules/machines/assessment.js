import { cleaningDueAt, cleaningState, nextCleaningChange } from './cleaning.js';
import { priorityScore } from './priority.js';
import { expiryOf, isInUse, nextFreshnessChange, SLOT_PROBLEMS, slotSeverity } from './slots.js';
import { toMs } from '../time/units.js';

const NO_DATA = {
  reported: false,
  offline: false,
  cleaning: null,
  dueAt: null,
  lastCleanedAt: null,
  slotSeverities: [],
  slotCounts: { empty: 0, expired: 0, expiring: 0, low: 0 },
  worstSlot: null,
  severity: 'none',
  score: 0,
  validUntil: Infinity,
};

/**
 * What every screen shows of a machine record at `now`, the server's time of the last sync.
 * The result holds until `validUntil`, so a large fleet need not be assessed again on each sync.
 */
export function assessMachine(machine, now) {
  const { status, slots } = machine;
  if (!status) return { machine, ...NO_DATA };

  const lastCleanedAt = toMs(status.lastCleanedAt);
  const firstReportAt = toMs(status.firstReportAt);
  const dueAt = cleaningDueAt(lastCleanedAt, firstReportAt, status.cleaningIntervalHours);
  const cleaning = cleaningState(dueAt, now);
  const slotCounts = { ...NO_DATA.slotCounts };
  let validUntil = nextCleaningChange(dueAt, now);
  const slotSeverities = slots.map((slot) => {
    const expiry = expiryOf(slot);
    const severity = slotSeverity(slot, now, expiry);
    if (severity in slotCounts) slotCounts[severity]++;
    validUntil = Math.min(validUntil, nextFreshnessChange(expiry, now));
    return severity;
  });

  const offline = !status.online;
  const score = priorityScore(offline, cleaning, slotSeverities);
  const critical = offline || cleaning === 'overdue' || slotCounts.empty + slotCounts.expired > 0;
  return {
    machine,
    reported: true,
    offline,
    cleaning,
    dueAt,
    lastCleanedAt,
    slotSeverities,
    slotCounts,
    worstSlot:
      SLOT_PROBLEMS.find((problem) => slotCounts[problem] > 0) ??
      (slots.some(isInUse) ? 'ok' : 'unused'),
    severity: critical ? 'critical' : score > 0 ? 'warning' : 'ok',
    score,
    validUntil,
  };
}

/** Tests on an assessment. Tiles, chips and lists share them, so their counts cannot differ. */
export const MACHINE_FILTERS = {
  offline: ({ offline }) => offline,
  cleaning: ({ cleaning }) => cleaning === 'due' || cleaning === 'overdue',
  flavor: ({ worstSlot }) => SLOT_PROBLEMS.includes(worstSlot),
  watched: ({ machine }) => machine.watched,
  overdue: ({ cleaning }) => cleaning === 'overdue',
  expired: ({ slotCounts }) => slotCounts.expired > 0,
  low: ({ slotCounts }) => slotCounts.low + slotCounts.empty > 0,
};

export const badgeCount = (assessments) =>
  assessments.filter(({ machine, score }) => machine.watched && score > 0).length;
