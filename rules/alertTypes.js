/**
 * Every kind of problem, worst first within each subject. To add one, give it a row here and a
 * condition in detection/conditions.js.
 *
 * - `subject`: the problems of one `flavor` subject are in a slot, and share an alert
 * - `points`: what it adds to the priority score
 * - `stepBelow`: the milder type that leads up to it, and that it hides
 * - `label`: its name on a switch or in a list
 * - `says`: completes "machine BL-42 …", or "1 flavor …" and "2 flavors …"
 * - `saysLater`: takes the place of words that say "just", once that is no longer true
 * - `keeps`: completes "keeps …", for a type that can come and go on an unsteady machine
 * - `inSummary`: completes "60 machines …", for a critical type
 */
export const TYPES = {
  offline: {
    subject: 'connectivity',
    severity: 'critical',
    points: 100,
    label: 'Offline',
    says: ['went offline'],
    keeps: 'going offline',
    inSummary: 'offline',
  },
  cleaning_overdue: {
    subject: 'cleaning',
    severity: 'critical',
    points: 80,
    stepBelow: 'cleaning_due',
    bypassesThrottle: true,
    label: 'Cleaning overdue',
    says: ['is overdue for cleaning'],
    inSummary: 'overdue for cleaning',
  },
  cleaning_due: {
    subject: 'cleaning',
    severity: 'warning',
    points: 40,
    label: 'Cleaning due',
    says: ['is due for cleaning'],
  },
  flavor_empty: {
    subject: 'flavor',
    severity: 'critical',
    points: 60,
    stepBelow: 'flavor_low',
    label: 'Flavor empty',
    says: ['just ran out', 'just ran out'],
    saysLater: 'ran out',
    keeps: 'running out',
    inSummary: 'out of a flavor',
  },
  flavor_expired: {
    subject: 'flavor',
    severity: 'critical',
    points: 60,
    stepBelow: 'flavor_expiring',
    label: 'Flavor expired',
    says: ['just expired', 'just expired'],
    saysLater: 'expired',
    keeps: 'showing as expired',
    inSummary: 'with an expired flavor',
  },
  flavor_expiring: {
    subject: 'flavor',
    severity: 'warning',
    points: 20,
    label: 'Flavor expiring',
    says: ['expires within 48 hours', 'expire within 48 hours'],
    keeps: 'showing as near expiry',
  },
  flavor_low: {
    subject: 'flavor',
    severity: 'warning',
    points: 20,
    label: 'Flavor low',
    says: ['is running low', 'are running low'],
    keeps: 'running low',
  },
};

export const ALERT_TYPES = Object.keys(TYPES);
export const isFlavorType = (type) => TYPES[type].subject === 'flavor';
export const FLAVOR_TYPES = ALERT_TYPES.filter(isFlavorType);

export const severityOf = (type) => TYPES[type].severity;
export const isCritical = ({ severity }) => severity === 'critical';
export const soundFor = (alert) => (isCritical(alert) ? 'critical' : 'routine');
export const bypassesThrottle = ({ type }) => TYPES[type].bypassesThrottle === true;

/** Whether one problem leaves nothing to say of another. An empty slot has nothing left to spoil. */
export const hides = (top, { type, slot }) =>
  top.slot === slot &&
  top.type !== type &&
  (top.type === 'flavor_empty' || TYPES[top.type].stepBelow === type);

/** Of one machine's open problems, those that no other hides. */
export const worthTelling = (problems) =>
  problems.filter((problem) => !problems.some((top) => hides(top, problem)));

export const conditionKey = (machineId, { type, slot }) =>
  slot === null ? `${machineId}:${type}` : `${machineId}:${type}:${slot}`;
