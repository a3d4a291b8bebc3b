import { cleaningDueAt, cleaningState, nextCleaningChange } from '../machines/cleaning.js';
import { ConditionCheck } from './conditions.js';
import { priorityScore } from '../machines/priority.js';
import { applySlotReading, neverTaken, unusedSlots } from '../reports/slotReadings.js';
import { expiryOf, nextFreshnessChange, slotSeverity } from '../machines/slots.js';
import {
  closeSpell,
  holdsExpiredFlavor,
  holdsFlavor,
  OFFLINE_AFTER,
  openSpell,
  OUTAGE,
} from './spells.js';
import { DAY, soonest } from '../time/units.js';

// A heartbeat further back than this is likelier a reset clock than the machine's true first day.
const LONGEST_BACKLOG = 90 * DAY;

/** All that is known of a machine that has never reported. Times are in milliseconds. */
export const newMachineState = () => ({
  firstHeartbeat: null,
  lastHeartbeat: null,
  onlineSince: null,
  lastCleanedAt: null,
  updatedAt: null,
  clockErrorMs: 0,
  slots: unusedSlots(),
  takenAt: neverTaken(),
  open: [],
  openSpells: {},
  score: 0,
  nextDeadline: null,
});

/** The last instant at which a silent machine is still online. Server downtime does not count. */
function onlineUntil({ lastHeartbeat, onlineSince }, resumedAt) {
  const outlivedDowntime = onlineSince !== null && onlineSince < resumedAt;
  return (outlivedDowntime ? Math.max(lastHeartbeat, resumedAt) : lastHeartbeat) + OFFLINE_AFTER;
}

function applyHeartbeat(state, heartbeat, { now, resumedAt }, outcome) {
  const { spells } = outcome;
  if (state.lastHeartbeat === null) {
    state.firstHeartbeat = state.lastHeartbeat = heartbeat;
    outcome.changed = true;
  } else if (heartbeat > state.lastHeartbeat) {
    const until = onlineUntil(state, resumedAt);
    if (heartbeat > until) openSpell(state.openSpells, OUTAGE, until, spells);
    closeSpell(state.openSpells, OUTAGE, heartbeat, spells);
    state.lastHeartbeat = heartbeat;
    if (state.onlineSince === null) outcome.changed = true;
  } else if (heartbeat >= state.firstHeartbeat) {
    if (heartbeat < state.lastHeartbeat) outcome.lateHeartbeats.push(heartbeat);
  } else if (heartbeat > now - LONGEST_BACKLOG) {
    const gap = {
      slot: OUTAGE,
      startedAt: heartbeat + OFFLINE_AFTER,
      endedAt: state.firstHeartbeat,
    };
    if (gap.endedAt > gap.startedAt) spells.push(gap);
    state.firstHeartbeat = heartbeat;
    outcome.changed = true;
  }
}

function applySlot(state, reading, at, outcome) {
  const slot = state.slots[reading.slot - 1];
  const before = { ...slot };
  if (!applySlotReading(state, reading, at)) return;
  outcome.changed = true;
  if (slot.expiresAt === before.expiresAt && holdsFlavor(slot) === holdsFlavor(before)) return;

  // In a backlog, what the slot held may have expired since the reading before.
  const { openSpells } = state;
  if (holdsExpiredFlavor(before, at))
    openSpell(openSpells, slot.slot, expiryOf(before), outcome.spells);
  if (holdsExpiredFlavor(slot, at)) openSpell(openSpells, slot.slot, at, outcome.spells);
  else closeSpell(openSpells, slot.slot, at, outcome.spells);
}

function applyReading(state, reading, context, outcome) {
  applyHeartbeat(state, reading.heartbeat, context, outcome);
  state.clockErrorMs = reading.clockErrorMs ?? state.clockErrorMs;
  for (const slot of reading.slots) applySlot(state, slot, reading.at, outcome);
  for (const { at, result } of reading.cleanings) {
    if (result === 'complete') state.lastCleanedAt = Math.max(at, state.lastCleanedAt ?? at);
    outcome.changed = true;
  }
}

/** Brings the conditions up to the instant `at`, and finds when time alone next changes one. */
function evaluate(state, at, { intervalHours, resumedAt }, outcome) {
  const check = new ConditionCheck(state.open, at, outcome.changes);

  const until = onlineUntil(state, resumedAt);
  const offline = at > until;
  check.connectivity(offline, until);
  if (offline) openSpell(state.openSpells, OUTAGE, until, outcome.spells);
  state.onlineSince = offline ? null : (state.onlineSince ?? at);

  const dueAt = cleaningDueAt(state.lastCleanedAt, state.firstHeartbeat, intervalHours);
  const cleaning = cleaningState(dueAt, at);
  check.cleaning(cleaning);

  let deadline = soonest(nextCleaningChange(dueAt, at), until + 1, at);
  const severities = state.slots.map((slot) => {
    const expiry = expiryOf(slot);
    check.slot(slot, expiry);
    if (holdsExpiredFlavor(slot, at, expiry)) {
      openSpell(state.openSpells, slot.slot, expiry, outcome.spells);
    }
    deadline = Math.min(deadline, nextFreshnessChange(expiry, at));
    return slotSeverity(slot, at, expiry);
  });
  for (const { clearsAt } of state.open) deadline = soonest(deadline, clearsAt ?? Infinity, at);

  state.score = priorityScore(offline, cleaning, severities);
  state.nextDeadline = deadline === Infinity ? null : deadline;
}

/**
 * The one step of change detection: passes the machine's deadlines up to `now`, each at its own
 * time, then applies the readings of one request. Updates `state` in place.
 *
 * `context` is `{now, intervalHours, resumedAt}`, the last being the end of the latest server
 * downtime. Readings must hold only cleanings that are new. The outcome gathers the conditions
 * that were raised or cleared, the spells to store, and whether clients need the machine again.
 */
export function monitorMachine(state, readings, context, outcome = emptyOutcome()) {
  const { now } = context;
  // At one instant, reports come before deadlines.
  const deadlinesUntil = readings.length > 0 ? now - 1 : now;
  while (state.nextDeadline !== null && state.nextDeadline <= deadlinesUntil) {
    evaluate(state, state.nextDeadline, context, outcome);
  }
  if (readings.length > 0) {
    const inOrder = readings.length > 1 ? [...readings].sort((a, b) => a.at - b.at) : readings;
    for (const reading of inOrder) applyReading(state, reading, context, outcome);
    evaluate(state, now, context, outcome);
  }
  if (outcome.changes.length > 0) outcome.changed = true;
  if (outcome.changed) state.updatedAt = now;
  return outcome;
}

export const emptyOutcome = () => ({ changes: [], spells: [], lateHeartbeats: [], changed: false });
