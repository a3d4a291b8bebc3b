import { formatDay, plural } from './format';

// The words and marks for a machine's days, so that every screen says the same.

export const OUTCOME_LOOKS = {
  cleaned: { label: 'Cleaned', icon: 'check', tone: 'ok' },
  late: { label: 'Cleaned late', icon: 'clock', tone: 'warning' },
  aborted: { label: 'Aborted only', icon: 'slash', tone: 'critical' },
  missed: { label: 'Missed', icon: 'x', tone: 'critical' },
  no_data: { label: 'No data', icon: 'wifi-off', tone: 'neutral' },
  pending: { label: 'Not cleaned yet', icon: 'more-horizontal', tone: 'neutral' },
  not_due: { label: 'Not due', icon: 'minus', tone: 'neutral' },
};

export function dayText({ date, outcome, done, aborted, expected }) {
  const parts = [
    OUTCOME_LOOKS[outcome].label,
    expected > 1 && `${done} of ${expected}`,
    aborted > 0 && plural(aborted, 'aborted run'),
  ];
  return `${formatDay(date, 'weekday')}, ${formatDay(date)}: ${parts.filter(Boolean).join(', ')}`;
}

export function runText({ result, durationMin }) {
  const word = result === 'complete' ? 'Complete' : 'Aborted';
  return durationMin === null ? word : `${word} · ${durationMin} min`;
}
