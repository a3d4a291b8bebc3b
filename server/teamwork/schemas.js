import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { TIMELINE_KINDS } from '../../rules/teamwork/timeline.js';
import {
  boolean,
  integer,
  listOf,
  machineId,
  oneOf,
  orNull,
  record,
  string,
  time,
} from '../http/schemas.js';

export const claim = orNull(record({ userId: string, name: string, at: time }));
export const pause = orNull(record({ until: time, reason: string, name: string }));
export const notes = listOf(
  record({ id: string, text: string, at: time, userId: string, name: string }),
);

export const cleaning = record({
  id: string,
  machineId,
  at: time,
  durationMin: orNull(integer),
  result: oneOf(['complete', 'aborted']),
  timeCorrected: boolean,
  timeEstimated: boolean,
  recordedBy: orNull(record({ userId: string, name: string, at: time })),
  note: orNull(string),
  withdrawnAt: orNull(time),
});

export const timelineEntry = record({
  kind: oneOf(TIMELINE_KINDS),
  id: string,
  at: time,
  endedAt: orNull(time),
  endedBy: orNull(string),
  type: orNull(oneOf([...ALERT_TYPES, null])),
  slot: orNull(integer),
  flavorName: orNull(string),
  userId: orNull(string),
  name: orNull(string),
  text: orNull(string),
});
