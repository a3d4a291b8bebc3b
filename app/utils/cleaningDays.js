import { RESULT_LABELS, STATUS_LABELS } from '../../rules/compliance/cleaningLog';
import { dayOf, formatDateTime, formatDay, plural } from './format';

// The words and marks for a machine's days, so that every screen says the same.

/** `unknown` is the app's own: a day that could not be fetched. */
export const DAY_LOOKS = {
  cleaned: { icon: 'check', tone: 'ok' },
  on_schedule: { icon: 'check', tone: 'ok', isSoft: true },
  late: { icon: 'clock', tone: 'warning' },
  overdue: { icon: 'alert-triangle', tone: 'critical' },
  missed: { icon: 'x', tone: 'critical' },
  aborted: { icon: 'slash', tone: 'critical' },
  no_data: { icon: 'wifi-off', tone: 'critical', isSoft: true, isDashed: true },
  pending: { icon: 'more-horizontal', tone: 'neutral', isSoft: true },
  not_due: { icon: 'minus', tone: 'neutral', isSoft: true },
  paused: { icon: 'pause', tone: 'info', isSoft: true },
  service_down: { icon: 'cloud-off', tone: 'neutral', isSoft: true },
  not_in_service: { tone: 'neutral', isDashed: true },
  unknown: { icon: 'help-circle', tone: 'neutral', isDashed: true },
};

export const statusLabel = (status) => STATUS_LABELS[status] ?? 'Not known';

export const dateText = (date) => `${formatDay(date, 'weekday')}, ${formatDay(date)}`;

export function dayText({ date, status, credited, judged, expected, aborted, remarks }) {
  const parts = [
    statusLabel(status),
    expected > 1 && judged > 0 && `${credited} of ${judged} on schedule`,
    aborted > 0 && plural(aborted, 'aborted run'),
    remarks.length > 0 && plural(remarks.length, 'remark'),
  ];
  return `${dateText(date)}: ${parts.filter(Boolean).join(', ')}`;
}

export const needsExplaining = ({ status, lapses }) =>
  lapses > 0 || ['late', 'overdue', 'missed', 'aborted', 'no_data', 'unknown'].includes(status);

export const rowText = ({ result, durationMin }) =>
  durationMin == null ? RESULT_LABELS[result] : `${RESULT_LABELS[result]} · ${durationMin} min`;

/** A cleaning record as a line of the log. */
export function toLogRow(cleaning, zone) {
  const { id, at, durationMin, recordedBy, withdrawnAt, timeCorrected, timeEstimated } = cleaning;
  const notes = [
    recordedBy && `Recorded by hand by ${recordedBy.name}, ${formatDateTime(recordedBy.at, zone)}`,
    timeCorrected && (timeEstimated ? 'Time estimated' : 'Time corrected'),
    cleaning.note,
  ];
  return {
    ...{ date: dayOf(at, zone), at, durationMin },
    result: withdrawnAt ? 'withdrawn' : cleaning.result,
    note: notes.filter(Boolean).join('. '),
    ...(recordedBy && { cleaningId: id, userId: recordedBy.userId }),
  };
}
