import { problemSince } from '../../rules/machines/assessment';
import { isCriticalSlot, isWarningSlot, SLOT_PROBLEMS } from '../../rules/machines/slots';
import { toMs } from '../../rules/time/units';
import { formatAge, formatAgo, formatDateTime, plural } from './format';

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
export const FLAVOR_LABELS = { ...SLOT_LABELS, ok: 'Stocked', unused: 'No flavor data' };

export const CLEANING_LOOKS = {
  ok: { label: 'OK', tone: 'ok' },
  due: { label: 'Due', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'critical' },
  paused: { label: 'Paused', tone: 'neutral' },
};

/** For a machine that has reported. */
export function connectionLook({ offline, machine: { status } }) {
  if (offline) return { label: 'Offline', tone: 'critical', icon: 'wifi-off' };
  if (status.online) return { label: 'Online', tone: 'ok', icon: 'wifi' };
  return { label: status.storeClosed ? 'Off, store closed' : 'Off', tone: 'neutral', icon: 'moon' };
}

export function slotTone(severity) {
  if (isCriticalSlot(severity)) return 'critical';
  if (isWarningSlot(severity)) return 'warning';
  return severity === 'ok' ? 'ok' : 'neutral';
}

/** Only live data earns the green of an all-clear. */
export const machineTone = ({ severity }, isLive) =>
  severity === 'none' || (severity === 'ok' && !isLive) ? 'neutral' : severity;

export const storeName = ({ storeNumber, accountName }) => `Store #${storeNumber} · ${accountName}`;

/** The parts that are there, with dots between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** How long a problem of the whole machine has been open, or null until the server has it. */
export function ageOf({ machine }, type, now) {
  const since = problemSince(machine, type);
  return since === undefined ? null : formatAge(now - since);
}

export const cleanedText = ({ lastCleanedAt }, now) =>
  lastCleanedAt === null ? 'Never cleaned' : `Cleaned ${formatAgo(lastCleanedAt, now)}`;

export const claimText = ({ userId, name, at }, viewerId, now) =>
  dotted(userId === viewerId ? 'You’re on it' : `${name} is on it`, formatAgo(toMs(at), now));

export const pausedUntilText = ({ pause, timezone }, now) =>
  `Paused until ${formatDateTime(pause.until, timezone, now)}`;

export const pauseReasonText = ({ reason, name }) => dotted(reason, `set by ${name}`);

export const criticalFirst = (items) => [
  ...items.filter(({ tone }) => tone === 'critical'),
  ...items.filter(({ tone }) => tone !== 'critical'),
];

/** Why a machine ranks where it does, worst first: `{text, tone}`. */
function reasonsFor(assessment, now) {
  const { offline, silentRelay, cleaning, slotCounts, slotSeverities } = assessment;
  const aged = (words, type) => [words, ageOf(assessment, type, now)].filter(Boolean).join(' ');
  const unknown = slotSeverities.filter((severity) => severity === 'unknown').length;
  const reasons = [
    offline && { tone: 'critical', text: aged('Offline', 'offline') },
    silentRelay && { tone: 'critical', text: 'Relay silent' },
    cleaning === 'overdue' && {
      tone: 'critical',
      text: aged('Cleaning overdue', 'cleaning_overdue'),
    },
    cleaning === 'due' && { tone: 'warning', text: 'Cleaning due' },
    ...SLOT_PROBLEMS.filter((problem) => slotCounts[problem] > 0).map((problem) => ({
      tone: slotTone(problem),
      text: `${plural(slotCounts[problem], 'flavor')} ${problem}`,
    })),
    unknown > 0 && { tone: 'neutral', text: `${plural(unknown, 'slot')} unknown` },
  ];
  return criticalFirst(reasons.filter(Boolean));
}

/** The reasons, or the one line that stands in for them. Only live data gives an all-clear. */
export function summaryOf(assessment, now, isLive) {
  if (assessment.paused) return [{ tone: 'info', text: pausedUntilText(assessment.machine, now) }];
  if (!assessment.reported) return [{ tone: 'neutral', text: 'No data yet' }];
  const reasons = reasonsFor(assessment, now);
  if (reasons.length > 0) return reasons;
  return isLive
    ? [{ tone: 'ok', text: 'Nothing to do' }]
    : [{ tone: 'neutral', text: 'No issues at the last sync' }];
}

/** The relays that have gone quiet, each as `{name, count}` with the machines behind it. */
export function silentRelaysOf(assessments) {
  const counts = new Map();
  for (const { silentRelay: name } of assessments) {
    if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts].map(([name, count]) => ({ name, count }));
}
