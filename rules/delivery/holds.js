import { isMuted } from '../access/mute.js';
import { isCurrent } from '../alerts/alerts.js';
import { isQuiet, nextQuietCheck } from '../alerts/preferences.js';
import { isRepeat } from '../alerts/unsteady.js';
import { isCritical, severityOf } from '../alertTypes.js';
import { openingAround } from '../time/openingHours.js';
import { HOUR, MINUTE } from '../time/units.js';
import { LONGEST_WAIT } from './pacing.js';

// The stages that look at one alert alone. Each takes a candidate and `{preferences, now}`, and
// returns nothing to let it pass, `{reason, until}` to make it wait, or `{reason}` to end it.
// A pause needs no stage, since it ends the machine's problems.

const CLAIM_LIFETIME = 8 * HOUR;
// Nothing tells a device that a claim was released, so it asks again this often.
const CLAIM_RECHECK = 2 * MINUTE;
const REPEAT_RINGS_AFTER = 30 * MINUTE;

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

function claimedByAnother({ alert, situation: { claim, access }, members }, { now }) {
  if (!claim || claim.userId === alert.userId || now >= claim.startedAt + CLAIM_LIFETIME) return;
  // The alerts that come with a new grant are younger than their problems.
  const knownAt = ({ problem }) =>
    alert.createdAt <= access.addedAt ? problem.startedAt : alert.createdAt;
  if (members.some((member) => knownAt(member) > claim.startedAt)) return;
  return { reason: 'claimed', until: now + CLAIM_RECHECK };
}

function unsteadyRepeat({ alert, members }, { now }) {
  const until = alert.createdAt + REPEAT_RINGS_AFTER;
  if (now < until && members.every(isRepeat)) return { reason: 'unsteady', until };
}

function closedStore(candidate, { now }) {
  const { machine } = candidate.situation;
  // A machine goes offline only while its store is open.
  if (!machine.openHours || candidate.type === 'offline') return;
  const until = openingAround(machine, now);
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

const STAGES = [settings, claimedByAnother, unsteadyRepeat, closedStore, quietHours, gathering];

/** The decision of the first stage that does not let the candidate pass. */
export function firstHold(candidate, moment) {
  for (const stage of STAGES) {
    const decision = stage(candidate, moment);
    if (decision) return decision;
  }
}
