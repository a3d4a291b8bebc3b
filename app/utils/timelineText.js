import { TYPES } from '../../rules/alertTypes';
import { toMs } from '../../rules/time/units';
import { formatAge, formatDateTime, formatDuration } from './format';
import { dotted } from './machineStatus';

const SUBJECT_ICONS = { connectivity: 'wifi-off', cleaning: 'wind', flavor: 'droplet' };

const PROBLEM_ENDS = {
  fixed: 'Fixed',
  pause: 'Paused',
  move: 'Machine moved',
  removal: 'Machine removed',
};

const CLAIM_ENDS = {
  fixed: 'All fixed',
  released: 'Released',
  taken_over: 'Taken over',
  expired: 'Lapsed',
};

const after = (words, { at, endedAt }) =>
  `${words ?? 'Ended'} after ${formatDuration(toMs(endedAt) - toMs(at))}`;

const KINDS = {
  problem(entry, { now }) {
    const { subject, label, severity } = TYPES[entry.type];
    const isOpen = entry.endedAt === null;
    return {
      icon: SUBJECT_ICONS[subject],
      tone: isOpen ? severity : 'neutral',
      title: dotted(label, entry.slot && `slot ${entry.slot}`, entry.flavorName),
      outcome: isOpen
        ? `Open for ${formatAge(now - toMs(entry.at))}`
        : after(PROBLEM_ENDS[entry.endedBy], entry),
    };
  },
  claim: (entry, { who }) => ({
    icon: 'user-check',
    tone: entry.endedAt === null ? 'info' : 'neutral',
    title: `${who} took it`,
    outcome: entry.endedAt && after(CLAIM_ENDS[entry.endedBy], entry),
  }),
  note: (entry, { who }) => ({ icon: 'message-square', tone: 'info', title: `${who} wrote` }),
  pause(entry, { who, now, zone }) {
    const isOver = entry.endedAt !== null && toMs(entry.endedAt) <= now;
    return {
      icon: 'pause-circle',
      tone: isOver ? 'neutral' : 'info',
      title: `${who} paused it`,
      outcome: isOver
        ? after('Resumed', entry)
        : entry.endedAt && `Until ${formatDateTime(entry.endedAt, zone, now)}`,
    };
  },
  cleaning: ({ endedAt }, { who, now, zone }) => ({
    icon: 'edit-3',
    tone: endedAt ? 'neutral' : 'ok',
    title: `${who} recorded a cleaning by hand`,
    outcome: endedAt && `Withdrawn ${formatDateTime(endedAt, zone, now)}`,
    isStruck: Boolean(endedAt),
  }),
};

/** A newer server may have kinds of entries or problems that this app cannot put into words. */
export const isKnownEntry = ({ kind, type }) =>
  kind in KINDS && (kind !== 'problem' || type in TYPES);

/** `{icon, tone, title, when, outcome, isStruck}` for an entry of a machine's timeline. */
export function timelineWords(entry, { userId, now, zone }) {
  const who = entry.userId === userId ? 'You' : entry.name;
  return {
    ...KINDS[entry.kind](entry, { who, now, zone }),
    when: dotted(formatDateTime(entry.at, zone, now), entry.isPending && 'not sent yet'),
  };
}
