import { MINUTE, SECOND } from '../../rules/time/units.js';
import { preparedForList } from '../storage/prepared.js';
import { isRelay } from './senders.js';

/** How exactly a relay's last request is dated. It spares a busy relay a write for each. */
const SEEN_EVERY = 30 * SECOND;
/** Just short of when a machine goes offline, so that a relay is always silent by then. */
const LONGEST_GAP = 9 * MINUTE;

// A relay that reports in turns can lose its first machine a few minutes into its own silence, so
// it is judged by its own pace.
const isSilent = ({ lastSeenAt, usualGapMs }, now) =>
  lastSeenAt !== null &&
  now - lastSeenAt > Math.min(LONGEST_GAP, 1.5 * (usualGapMs ?? LONGEST_GAP) + MINUTE);

const selectRelays = preparedForList((db, names) =>
  db.selectFrom('relays').selectAll().where('name', 'in', names),
);

const updateRelay = ({ db }, name, fields) =>
  db.updateTable('relays').set(fields).where('name', '=', name).execute();

/** Its offline machines' records name a relay only while it is silent, so they must sync again. */
async function setSilence(tx, name, silentSince) {
  await updateRelay(tx, name, { silentSince });
  await tx.db
    .updateTable('machineStates')
    .set({ version: tx.version })
    .where('relay', '=', name)
    .where('onlineSince', 'is', null)
    .execute();
}

export async function noteRelaysHeard(tx, senders) {
  const isDue = (sender) => isRelay(sender) && Math.abs(tx.now - sender.lastSeenAt) >= SEEN_EVERY;
  const names = new Set(senders.filter(isDue).map(({ name }) => name));
  for (const { name, lastSeenAt, usualGapMs, silentSince } of await selectRelays(tx, [...names])) {
    const gap = Math.min(LONGEST_GAP, Math.abs(tx.now - lastSeenAt));
    if (gap < SEEN_EVERY) continue;
    // The longest recent gap, slowly forgotten.
    const usual = lastSeenAt && Math.round(Math.max(gap, 0.9 * usualGapMs));
    await updateRelay(tx, name, { lastSeenAt: tx.now, usualGapMs: usual });
    if (silentSince !== null) await setSilence(tx, name, null);
  }
}

/** Sets `machine.silentRelay` on those that have just gone offline behind a silent relay. */
export async function findSilentRelays(tx, monitored) {
  const goesOffline = ({ raised, type }) => raised && type === 'offline';
  const lost = monitored.filter(
    ({ state, outcome }) => state.relay !== null && outcome.changes.some(goesOffline),
  );
  if (lost.length === 0) return;
  const relays = await selectRelays(tx, [...new Set(lost.map(({ state }) => state.relay))]);
  for (const relay of relays.filter((each) => isSilent(each, tx.now))) {
    const { name, silentSince, lastSeenAt } = relay;
    if (silentSince === null) await setSilence(tx, name, lastSeenAt);
    for (const each of lost.filter(({ state }) => state.relay === name)) {
      each.machine = { ...each.machine, silentRelay: name };
    }
  }
}
