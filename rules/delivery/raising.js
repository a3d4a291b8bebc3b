import { hold, isCurrent, retire } from '../alerts/alerts.js';
import { repeatsIdOf } from '../alerts/events.js';
import { describe, worstFirst } from '../alerts/messages.js';
import { countOnset, isUnsteady, STEADY_AFTER } from '../alerts/unsteady.js';
import { conditionKey, isFlavorType, TYPES } from '../alertTypes.js';
import { MINUTE } from '../time/units.js';
import { firstHold, toCandidate } from './holds.js';

const GROUPING_WINDOW = MINUTE;
/** How long an alert waits for the next part of a backlog, and for all of them. */
const [NEXT_PART_WITHIN, LONGEST_GATHERING] = [3 * MINUTE, 10 * MINUTE];
/** An alert that ended longer ago than this has no bearing on a new one. */
export const RAISING_MEMORY = STEADY_AFTER;

const REASON_BY_ENDING = { pause: 'paused', move: 'moved', removal: 'removed' };

const newAlert = (id, { userId, machine }, { type, at }) => ({
  id,
  userId,
  machineId: machine.id,
  members: [],
  createdAt: at,
  ringAt: isFlavorType(type) ? at + GROUPING_WINDOW : at,
  silentRelay: (type === 'offline' && machine.silentRelay) || null,
  eventId: null,
  toldAt: null,
  toldBy: null,
  leadId: null,
  failedChannel: null,
});

const gathers = (alert, { type, at }) =>
  isFlavorType(type) && isFlavorType(alert.type) && at < alert.ringAt && alert.toldAt === null;

/** While a backlog is behind, its next part may show that the slot was refilled long ago. */
function awaitBacklog(alert, change) {
  if (alert.resolvedAt !== null || !gathers(alert, change)) return alert;
  const ringAt = change.isBehind
    ? Math.min(change.at + NEXT_PART_WITHIN, alert.createdAt + LONGEST_GATHERING)
    : Math.max(change.at, alert.createdAt + GROUPING_WINDOW);
  return ringAt === alert.ringAt ? alert : { ...alert, ringAt };
}

function addMember(alert, { problem, at }, { onset, follows }, recipient) {
  const { machine, preferences } = recipient;
  const isOther = (other) => other.type !== problem.type || other.slot !== problem.slot;
  const member = { problem, outranked: false, onset };
  const members = [...alert.members.filter((each) => isOther(each.problem)), member];
  members.sort(worstFirst);
  // A spread that gains fields takes eight times as long, which tells in a storm.
  const raised = Object.assign({}, alert, describe(machine, members, at), {
    members,
    conditionKey: conditionKey(machine.id, members[0].problem),
    repeatsId: isUnsteady(member) ? repeatsIdOf(alert, follows) : null,
    resolvedAt: null,
    endedBy: null,
    read: false,
    cleared: false,
    stage: 'waiting',
    reason: null,
  });
  // A later change of the same batch may have ended the problem already.
  const asRaised = members.map((each) =>
    each === member ? { ...member, problem: { ...problem, endedAt: null } } : each,
  );
  const candidate = toCandidate({ ...raised, members: asRaised }, recipient, preferences);
  // Decided now as well as at delivery, so that the reason is true and unmuting replays nothing.
  const decision = firstHold(candidate, { preferences, now: at });
  return decision ? hold(raised, decision) : raised;
}

function outrank(alert, { type, slot }) {
  const isBelow = ({ problem, outranked }) =>
    !outranked && problem.type === TYPES[type].stepBelow && problem.slot === slot;
  if (alert.resolvedAt !== null || !alert.members.some(isBelow)) return alert;
  const members = alert.members.map((each) =>
    isBelow(each) ? { ...each, outranked: true } : each,
  );
  return members.some(isCurrent)
    ? { ...alert, members }
    : retire({ ...alert, members }, 'outranked');
}

function endMember(alert, { problem: { id, endedBy }, at }) {
  if (!alert.members.some(({ problem }) => problem.id === id)) return alert;
  // Its record has changed with the problem, so it must be saved even if it is the same here.
  if (alert.members.some(isCurrent)) return { ...alert };
  if (alert.members.some(({ problem }) => problem.endedAt === null)) {
    return retire({ ...alert }, 'outranked');
  }
  const resolved = { ...alert, resolvedAt: Math.max(at, alert.createdAt), endedBy };
  return retire(resolved, REASON_BY_ENDING[endedBy] ?? endedBy);
}

/**
 * Applies one machine's changes to one user's alerts for it, and returns those that were made or
 * changed. `recent` holds, oldest first, those that are open or ended within `RAISING_MEMORY`.
 * `recipient` is `{userId, machine, access, preferences, isNewcomer}`, the last for a new grant.
 */
export function applyChanges(recent, changes, recipient, nextId) {
  let alerts = recent;
  for (const change of changes) {
    const follow = change.raised ? outrank : 'isBehind' in change ? awaitBacklog : endMember;
    alerts = alerts.map((alert) => follow(alert, change));
    if (!change.raised) continue;
    const open = alerts.find((alert) => gathers(alert, change));
    const others = alerts.filter((alert) => alert !== open);
    const count = countOnset(change, change.at, others);
    const alert = open ?? newAlert(nextId(), recipient, change);
    alerts = [...others, addMember(alert, change, count, recipient)];
  }
  const before = new Set(recent);
  const touched = alerts.filter((alert) => !before.has(alert));
  // Old news has nothing more to gather, and so rings together.
  return recipient.isNewcomer
    ? touched.map((each) => ({ ...each, ringAt: each.createdAt }))
    : touched;
}
