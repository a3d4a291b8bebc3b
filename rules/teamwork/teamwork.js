import { DAY, HOUR, MINUTE, toIso } from '../time/units.js';

// What the server, the stand-in and the app's forms all check. Each `…Fault` returns what is wrong,
// or undefined.

export const CLAIM_LASTS = 8 * HOUR;
export const LONGEST_PAUSE_DAYS = 90;
export const LONGEST_REASON = 200;
export const LONGEST_NOTE = 2000;
export const LONGEST_CLEANING_MIN = 24 * 60;
export const HAND_CLEANING_BACK_HOURS = 24;
const NOTE_BACK_AT_MOST = 7 * DAY;
// A phone's clock may be a little ahead of the server's.
const AHEAD_AT_MOST = 5 * MINUTE;

/** What a claim, note, pause or cleaning keeps of its author. */
export const signatureOf = ({ id, name, email }) => ({ userId: id, name: name || email });

/**
 * `seen` is the `at` of the claim that the user saw, or "none". A claim that was queued offline
 * sends it, so as not to take over from a colleague who came in the meantime.
 */
export function claimFault(held, seen) {
  if (held && seen !== undefined && seen !== toIso(held.startedAt))
    return `${held.name} is already on it.`;
}

/** A note that was written offline keeps its time, within reason. */
export const noteTime = (writtenAt, now) =>
  Math.max(now - NOTE_BACK_AT_MOST, Math.min(now, writtenAt ? Date.parse(writtenAt) : now));

export function pauseFault({ until, reason }, now) {
  if (reason.trim() === '') return 'A pause needs a reason';
  if (until <= now) return 'A pause must end in the future';
  if (until > now + LONGEST_PAUSE_DAYS * DAY) {
    return `A pause must end within ${LONGEST_PAUSE_DAYS} days`;
  }
}

/**
 * `seenAt` is the time of the data that the user saw. A resume that was queued offline sends it, so
 * as not to end a pause that a colleague has set in the meantime.
 */
export const resumeEnds = (pause, userId, seenAt) =>
  seenAt === undefined || pause.userId === userId || pause.startedAt <= Date.parse(seenAt);

export const noteFault = (text) => (text.trim() === '' ? 'A note needs some text' : undefined);

export function handCleaningFault(at, now) {
  if (at > now + AHEAD_AT_MOST) return 'A cleaning cannot be recorded before it is done';
  if (at < now - HAND_CLEANING_BACK_HOURS * HOUR) {
    return `A cleaning can be dated up to ${HAND_CLEANING_BACK_HOURS} hours back`;
  }
}

/** Two people's devices may choose the same ID, so the stored one starts with the author's. */
export const signedId = (userId, id) => `${userId} ${id}`;

/** @returns {import('../records.js').Cleaning} */
export const handCleaning = (machineId, { id, at, durationMin, note }, signature, now) => ({
  machineId,
  id: signedId(signature.userId, id),
  statedAt: at,
  at: Math.min(at, now),
  timing: 'stated',
  receivedAt: now,
  durationMin: durationMin == null ? null : Math.round(durationMin),
  result: 'complete',
  note: note?.trim() || null,
  withdrawnAt: null,
  ...signature,
});

export const toNoteRecord = ({ id, text, at, userId, name }) => ({
  id,
  text,
  at: toIso(at),
  userId,
  name,
});
