/** Worst first within each kind. */
export const FLAVOR_TYPES = ['flavor_empty', 'flavor_expired', 'flavor_expiring', 'flavor_low'];
export const ALERT_TYPES = ['offline', 'cleaning_overdue', 'cleaning_due', ...FLAVOR_TYPES];

/** The top of each ladder, and the step below it. */
export const STEP_BELOW = {
  cleaning_overdue: 'cleaning_due',
  flavor_empty: 'flavor_low',
  flavor_expired: 'flavor_expiring',
};

/** The alert types that each switch in Settings covers. */
export const TYPE_TOGGLES = {
  offline: ['offline'],
  cleaning: ['cleaning_due', 'cleaning_overdue'],
  flavor_expired: ['flavor_expiring', 'flavor_expired'],
  flavor_low: ['flavor_low', 'flavor_empty'],
};

export const isFlavorType = (type) => FLAVOR_TYPES.includes(type);
export const severityOf = (type) =>
  type === 'offline' || type in STEP_BELOW ? 'critical' : 'warning';
export const soundFor = ({ severity }) => (severity === 'critical' ? 'critical' : 'routine');
export const bypassesThrottle = ({ type }) => type === 'cleaning_overdue';

/** Lower rings first. */
export function urgencyOf(alert) {
  if (bypassesThrottle(alert)) return 0;
  return alert.severity === 'critical' ? 1 : 2;
}

export const conditionKey = (machineId, { type, slot }) =>
  slot === null ? `${machineId}:${type}` : `${machineId}:${type}:${slot}`;
