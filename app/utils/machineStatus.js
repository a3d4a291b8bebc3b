import { isCriticalSlot, isWarningSlot, SLOT_PROBLEMS } from '../../rules/machines/slots';
import { toMs } from '../../rules/time/units';
import { formatAgo, formatDuration, plural } from './format';

// The words and colours for an assessment, so that every screen says the same.

export const SLOT_LABELS = {
  empty: 'Empty',
  expired: 'Expired',
  expiring: 'Expiring',
  low: 'Low',
  unknown: 'Unknown',
  ok: 'OK',
  unused: 'Not in use',
};

/** For a machine's worst slot. */
export const FLAVOR_LABELS = { ...SLOT_LABELS, ok: 'Stocked', unused: 'No flavors' };

export const connectionLabel = (offline) => (offline ? 'Offline' : 'Online');

export const CLEANING_LOOKS = {
  ok: { label: 'OK', tone: 'ok' },
  due: { label: 'Due', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'critical' },
  paused: { label: 'Paused', tone: 'neutral' },
};

export function slotTone(severity) {
  if (isCriticalSlot(severity)) return 'critical';
  if (isWarningSlot(severity)) return 'warning';
  return severity === 'ok' ? 'ok' : 'neutral';
}

export const machineTone = ({ severity }) => (severity === 'none' ? 'neutral' : severity);

export const storeName = ({ storeNumber, accountName }) => `Store #${storeNumber} · ${accountName}`;

export const silenceOf = ({ machine }, now) =>
  formatDuration(now - toMs(machine.status.lastHeartbeat));

export const cleanedText = ({ lastCleanedAt }, now) =>
  lastCleanedAt === null ? 'Never cleaned' : `Cleaned ${formatAgo(lastCleanedAt, now)}`;

export const criticalFirst = (items) => [
  ...items.filter(({ tone }) => tone === 'critical'),
  ...items.filter(({ tone }) => tone !== 'critical'),
];

/** Why a machine ranks where it does, worst first: `{text, tone}`. */
export function reasonsFor(assessment, now) {
  const { offline, cleaning, dueAt, slotCounts } = assessment;
  const reasons = [
    offline && { tone: 'critical', text: `Offline ${silenceOf(assessment, now)}` },
    cleaning === 'overdue' && {
      tone: 'critical',
      text: `Cleaning overdue ${formatDuration(now - dueAt)}`,
    },
    cleaning === 'due' && { tone: 'warning', text: 'Cleaning due' },
    ...SLOT_PROBLEMS.filter((problem) => slotCounts[problem] > 0).map((problem) => ({
      tone: slotTone(problem),
      text: `${plural(slotCounts[problem], 'flavor')} ${problem}`,
    })),
  ];
  return criticalFirst(reasons.filter(Boolean));
}

/** The reasons, or the one line that stands in for them. */
export function summaryOf(assessment, now) {
  if (!assessment.reported) return [{ tone: 'neutral', text: 'No data yet' }];
  const reasons = reasonsFor(assessment, now);
  return reasons.length > 0 ? reasons : [{ tone: 'ok', text: 'Nothing to do' }];
}

/** A card as a screen reader says it. Voice control needs the words in the order they are seen. */
export function spokenSummary(assessment, now, withStore) {
  const { machine, reported, offline, worstSlot } = assessment;
  return [
    machine.id,
    reported && connectionLabel(offline),
    withStore && storeName(machine),
    ...summaryOf(assessment, now).map(({ text }) => text),
    reported && FLAVOR_LABELS[worstSlot],
    reported && cleanedText(assessment, now),
    !machine.watched && 'Not watched',
    machine.muted && 'Muted',
  ]
    .filter(Boolean)
    .join(', ');
}
