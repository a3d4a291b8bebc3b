import { CHANNELS, REASONS } from '../../rules/alerts/alerts.js';
import { ALERT_TYPES } from '../../rules/alertTypes.js';
import {
  boolean,
  integer,
  listOf,
  machineId,
  oneOf,
  orNull,
  record,
  replies,
  string,
  time,
} from '../http/schemas.js';

export const MOST_ALERTS = 500;
const SUPPRESSED = ['throttled', 'muted', 'quiet_hours'];
const DELIVERIES = ['delivered', 'in_summary', 'waiting', 'in_app_only', 'not_needed'];

const oneOfOrNull = (values) => orNull(oneOf([...values, null]));
const ending = oneOfOrNull(['fixed', 'pause', 'move', 'removal', 'retracted']);

const condition = record({
  problemId: string,
  type: oneOf(ALERT_TYPES),
  slot: orNull(integer),
  flavorName: orNull(string),
  open: boolean,
  outranked: boolean,
  since: time,
  endedAt: orNull(time),
  endedBy: ending,
});

const alertFields = {
  id: string,
  userId: string,
  machineId,
  type: oneOf(ALERT_TYPES),
  severity: oneOf(['critical', 'warning', 'info']),
  message: string,
  conditionKey: string,
  conditions: listOf(condition),
  storeNumber: string,
  accountName: string,
  siteName: string,
  timezone: string,
  silentRelay: orNull(string),
  eventId: orNull(string),
  unsteady: boolean,
  since: time,
  createdAt: time,
  resolvedAt: orNull(time),
  endedBy: ending,
  delivered: boolean,
  deliveredAt: orNull(time),
  toldAt: orNull(time),
  toldBy: oneOfOrNull(['app', ...CHANNELS]),
  suppressedReason: oneOf(['none', ...SUPPRESSED]),
  delivery: oneOf([...DELIVERIES, ...SUPPRESSED]),
  reason: oneOfOrNull(Object.keys(REASONS)),
  mayRing: boolean,
  heldBack: boolean,
  failedChannel: oneOfOrNull(CHANNELS),
  read: boolean,
  cleared: boolean,
};

export const alert = record(alertFields);
export const alerts = listOf(alert);

export const notifications = listOf(
  record({ ...alertFields, body: string, alertIds: listOf(string), summaryId: orNull(string) }),
);

export const updatedCount = replies({ 200: record({ updated: integer }) });
