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
const REASONS = ['throttled', 'muted', 'quiet_hours'];

const condition = record({
  type: oneOf(ALERT_TYPES),
  slot: orNull(integer),
  flavorName: orNull(string),
  open: boolean,
  outranked: boolean,
});

export const alerts = listOf(
  record({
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
    createdAt: time,
    resolvedAt: orNull(time),
    delivered: boolean,
    deliveredAt: orNull(time),
    suppressedReason: oneOf(['none', ...REASONS]),
    delivery: oneOf(['delivered', 'waiting', 'in_app_only', 'not_needed', ...REASONS]),
    read: boolean,
    cleared: boolean,
  }),
);

export const updatedCount = replies({ 200: record({ updated: integer }) });
