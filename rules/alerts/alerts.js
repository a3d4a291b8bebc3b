/**
 * One user's notice of one problem, or of a machine's flavor problems of one minute. No function
 * here changes an alert: each returns a new one, or the same one if there is nothing to change.
 * @typedef {object} Alert
 * @property {number} id
 * @property {string} userId
 * @property {string} machineId
 * @property {Member[]} members Worst first.
 * @property {string} type As raised, like `severity`, `message` and `conditionKey`.
 * @property {number} createdAt
 * @property {number} ringAt When it has gathered its members.
 * @property {?number} resolvedAt When its last problem ended, and `endedBy` how.
 * @property {?string} silentRelay The relay whose silence a machine went offline with.
 * @property {?number} eventId See events.js.
 * @property {?('waiting'|'told')} stage Null once it can ring on no device.
 * @property {?string} reason One of REASONS: why it has not rung. It is final once `stage` is null.
 * @property {?number} toldAt When a device first showed it, and `toldBy` which kind of device.
 * @property {?number} leadId The alert that led that notification.
 * @property {?('email'|'ntfy')} failedChannel A channel that refused it for good.
 * @property {boolean} read
 * @property {boolean} cleared
 */

/**
 * @typedef {object} Member
 * @property {import('../records.js').Problem} problem
 * @property {boolean} outranked Whether the step above it has had an alert of its own.
 * @property {number} onset 1, or more when the problem has come back. See unsteady.js.
 */

/** Each reason, with the `suppressedReason` of the specification that it falls under. */
export const REASONS = {
  muted: 'muted',
  unwatched: 'muted',
  type_off: 'muted',
  quiet_hours: 'quiet_hours',
  throttled: 'throttled',
  store_closed: 'none',
  claimed: 'none',
  unsteady: 'none',
  not_allowed: 'none',
  read: 'none',
  outranked: 'none',
  fixed: 'none',
  paused: 'none',
  moved: 'none',
  removed: 'none',
  retracted: 'none',
};

/** The device IDs of the ways to a user that need no app. */
export const CHANNELS = ['email', 'ntfy'];

export const isCurrent = ({ problem, outranked }) => problem.endedAt === null && !outranked;

const stillMatters = ({ members, read, cleared }) => !read && !cleared && members.some(isCurrent);

export const isHeldBack = (alert) => alert.reason === 'throttled' && stillMatters(alert);

/** Ends an alert's chance to ring. Whatever was keeping it quiet stays its reason. */
export function retire(alert, reason) {
  if (alert.stage === null) return alert;
  return { ...alert, stage: null, reason: alert.toldAt === null ? (alert.reason ?? reason) : null };
}

/** Applies a stage's decision. Without `until`, the alert will never ring. */
export function hold(alert, { reason, until }) {
  const isSame = alert.toldAt !== null || alert.reason === reason;
  const held = isSame ? alert : { ...alert, reason };
  return until === undefined ? retire(held) : held;
}

/** Reading or clearing an alert ends its need to ring. Taking that back does not renew it. */
export function markAlert(alert, { read = alert.read, cleared = alert.cleared }) {
  if (read === alert.read && cleared === alert.cleared) return alert;
  const marked = { ...alert, read, cleared };
  return read || cleared ? retire(marked, 'read') : marked;
}

/** A device has shown the alert, in the notification that `offer` describes. */
function markTold(alert, { alertId, deviceId, shownAt }) {
  if (alert.toldAt !== null) return alert;
  // While this answer was on its way, another device's round may have given up on a warning.
  const isDueElsewhere = stillMatters(alert) && REASONS[alert.reason] !== 'muted';
  return {
    ...alert,
    stage: isDueElsewhere ? 'told' : null,
    reason: null,
    toldAt: shownAt,
    toldBy: CHANNELS.includes(deviceId) ? deviceId : 'app',
    leadId: alertId,
  };
}

/** A device could not show the alert. The others still may. */
function markRefused(alert, deviceId) {
  if (CHANNELS.includes(deviceId)) return { ...alert, failedChannel: deviceId };
  return alert.stage === 'waiting'
    ? hold(alert, { reason: 'not_allowed', until: Infinity })
    : alert;
}

/** For an alert in an offer that its device has answered. */
export const markAnswered = (alert, offer) =>
  offer.refused ? markRefused(alert, offer.deviceId) : markTold(alert, offer);
