import { isMuted } from '../access/mute.js';
import { isCurrent } from '../alerts/alerts.js';
import { isQuiet, nextQuietCheck } from '../alerts/preferences.js';
import { isRepeat } from '../alerts/unsteady.js';
import { isCritical, severityOf } from '../alertTypes.js';
import { CLAIM_LASTS } from '../teamwork/teamwork.js';
import { openingAround } from '../time/openingHours.js';
import { MINUTE, SECOND } from '../time/units.js';
import { LONGEST_WAIT } from './pacing.js';

// The stages that look at one alert alone. Each takes a candidate and the moment,
// `{preferences, isGrantUnderWay, now}`. It returns nothing to let the alert pass, `{reason, until}`
// to make it wait, or `{reason}` to end it. A pause needs no stage: it ends the problems.

const REPEAT_RINGS_AFTER = 30 * MINUTE;
const GRANT_WAIT = { recheck: 2 * SECOND, longest: 5 * MINUTE };

const cameWithGrant = ({ alert, situation }) => alert.createdAt <= situation.access.addedAt;

/**
 * An alert as it would ring now: only the members that are open and switched on set its `type` and
 * `severity`. `situation` is `{machine, access, claim, score, silentRelay}`.
 */
export function toCandidate(alert, situation, { typesEnabled }) {
  const members = alert.members.filter(
    (member) => isCurrent(member) && typesEnabled[member.problem.type] !== false,
  );
  const type = members[0]?.problem.type ?? alert.type;
  return { alert, situation, members, type, severity: severityOf(type) };
}

function settings({ situation: { access }, members }, { now }) {
  if (!access.watched) return { reason: 'unwatched' };
  if (isMuted(access, now)) return { reason: 'muted' };
  if (members.length === 0) return { reason: 'type_off' };
}

function claimedByAnother(candidate, { now }) {
  const { alert, members } = candidate;
  const { claim } = candidate.situation;
  if (!claim || claim.userId === alert.userId || now >= claim.startedAt + CLAIM_LASTS) return;
  // The alerts that come with a new grant are younger than their problems.
  const knownAt = ({ problem }) => (cameWithGrant(candidate) ? problem.startedAt : alert.createdAt);
  if (members.some((member) => knownAt(member) > claim.startedAt)) return;
  return { reason: 'claimed', until: claim.startedAt + CLAIM_LASTS };
}

function unsteadyRepeat({ alert, members }, { now }) {
  const until = alert.createdAt + REPEAT_RINGS_AFTER;
  if (now < until && members.every(isRepeat)) return { reason: 'unsteady', until };
}

// A chain's stores share their hours, and a round may look at thousands of them.
const openingsByMoment = new WeakMap();
function openingAt(moment, machine) {
  const known = openingsByMoment.get(moment) ?? new Map();
  const key = `${machine.timezone} ${machine.openHours}`;
  if (!known.has(key))
    openingsByMoment.set(moment, known.set(key, openingAround(machine, moment.now)));
  return known.get(key);
}

function closedStore(candidate, moment) {
  const { now } = moment;
  const { machine } = candidate.situation;
  // A machine goes offline only while its store is open.
  if (!machine.openHours || candidate.type === 'offline') return;
  const until = openingAt(moment, machine);
  if (until <= now) return;
  // One that arose just before closing is not left overnight for having waited its turn.
  const { createdAt } = candidate.alert;
  if (now <= createdAt + LONGEST_WAIT && openingAround(machine, createdAt) <= createdAt) return;
  return { reason: 'store_closed', until };
}

function quietHours(candidate, { preferences, now }) {
  if (!isQuiet(preferences, now)) return;
  if (!isCritical(candidate) && candidate.alert.toldAt === null) return { reason: 'quiet_hours' };
  return { reason: 'quiet_hours', until: nextQuietCheck(preferences, now) };
}

function gathering({ alert }, { now }) {
  if (now < alert.ringAt) return { reason: null, until: alert.ringAt };
}

/** A wide grant reaches its machines a few at a time, and its old news is one notification. */
function unfinishedGrant(candidate, { isGrantUnderWay, now }) {
  if (!isGrantUnderWay || !cameWithGrant(candidate)) return;
  if (now < candidate.alert.createdAt + GRANT_WAIT.longest) {
    return { reason: null, until: now + GRANT_WAIT.recheck };
  }
}

const STAGES = [
  settings,
  claimedByAnother,
  unsteadyRepeat,
  closedStore,
  quietHours,
  gathering,
  unfinishedGrant,
];

/** The decision of the first stage that does not let the candidate pass. */
export function firstHold(candidate, moment) {
  for (const stage of STAGES) {
    const decision = stage(candidate, moment);
    if (decision) return decision;
  }
}
