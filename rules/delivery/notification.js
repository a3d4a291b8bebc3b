import { toAlertRecord } from '../alerts/alertRecord.js';
import {
  ageInWords,
  alertFlavors,
  alertPlace,
  countOf,
  describe,
  NEWS_FOR,
} from '../alerts/messages.js';
import { ALERT_TYPES, TYPES } from '../alertTypes.js';
import { summaryIdOf } from './ledger.js';

// What a lock screen shows before it cuts the text off.
const STORES_IN_TITLE = 2;
const BODY_LENGTH = 200;

const machineOf = ({ situation }) => situation.machine;
const silentRelayOf = ({ type, situation }) => (type === 'offline' ? situation.silentRelay : null);
const relayNote = (relay) => `Relay ${relay} is silent, so the fault may lie with the relay.`;

/** The one value that all the candidates have, if they do. */
function shared(candidates, valueOf) {
  const value = valueOf(candidates[0]);
  return candidates.every((candidate) => valueOf(candidate) === value) ? value : null;
}

/** The groups of candidates that have one key, the largest first. */
function largestFirst(candidates, keyOf) {
  const groups = new Map();
  for (const candidate of candidates) {
    const key = keyOf(candidate);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(candidate);
  }
  return [...groups.values()].sort((a, b) => b.length - a.length);
}

/** Names the first `shown` of the items, and counts the rest. */
function listOf(items, nameOf, shown, noun) {
  const rest = items.length - shown;
  const names = items.slice(0, shown).map(nameOf);
  const parts = rest > 0 ? [...names, countOf(rest, `more ${noun}`)] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

function listToFit(items, nameOf, noun) {
  const list = (shown) => listOf(items, nameOf, shown, noun);
  let shown = 1;
  while (shown < items.length && list(shown + 1).length <= BODY_LENGTH) shown++;
  return list(shown);
}

const machineIdsOf = (candidates) => [...new Set(candidates.map((each) => machineOf(each).id))];

/** "60 machines offline, 2 overdue for cleaning" */
function problemsOf(candidates) {
  const machinesWith = new Map(ALERT_TYPES.map((type) => [type, new Set()]));
  for (const each of candidates) {
    for (const { problem } of each.members) machinesWith.get(problem.type).add(machineOf(each).id);
  }
  return ALERT_TYPES.filter((type) => TYPES[type].inSummary)
    .map((type) => [machinesWith.get(type).size, TYPES[type].inSummary])
    .filter(([count]) => count > 0)
    .map(([count, words], index) =>
      index === 0
        ? `${countOf(count, 'machine')} ${words}`
        : `${count.toLocaleString('en-US')} ${words}`,
    )
    .join(', ');
}

function summaryRelayNote(candidates) {
  const [behind] = largestFirst(candidates.filter(silentRelayOf), silentRelayOf);
  if (!behind) return null;
  const who = behind.length === candidates.length ? 'All' : `${behind.length} of them`;
  return `${who} report through one relay. ${relayNote(silentRelayOf(behind[0]))}`;
}

const storeByNumber = ({ storeNumber }) => `Store #${storeNumber}`;
const storeByAccount = ({ accountName, storeNumber }) => `${accountName} #${storeNumber}`;

function summaryWords(candidates) {
  const storeOf = (each) => `${machineOf(each).accountName}\n${machineOf(each).storeNumber}`;
  const stores = largestFirst(candidates, storeOf).map(([first]) => machineOf(first));
  const machineIds = stores.length === 1 ? machineIdsOf(candidates) : [];
  const territory = stores.length > 1 && shared(candidates, (each) => machineOf(each).territory);
  const relay = shared(candidates, silentRelayOf);
  const where =
    machineIds.length > 1
      ? `all at ${storeByNumber(stores[0])}`
      : listOf(stores, storeByNumber, STORES_IN_TITLE, 'store');
  const cause = [territory && ` in ${territory}`, relay && ` (relay ${relay} is silent)`];
  const places =
    stores.length === 1
      ? alertPlace({ ...stores[0], machineId: listToFit(machineIds, String, 'machine') })
      : listToFit(stores, storeByAccount, 'store');
  return {
    message: `${problemsOf(candidates)}: ${where}${cause.filter(Boolean).join('')}`,
    lines: [summaryRelayNote(candidates), places],
  };
}

function singleWords(record) {
  const { message, silentRelay } = record;
  const note = silentRelay && relayNote(silentRelay);
  return { message, lines: [note, alertFlavors(record), alertPlace(record)] };
}

function ageNote(candidates, now) {
  const older = (oldest, { members }) => Math.min(oldest, members[0].problem.startedAt);
  const age = now - candidates.reduce(older, now);
  if (age < NEWS_FOR) return null;
  return `${candidates.length > 1 ? 'The oldest began' : 'It began'} ${ageInWords(age)} ago.`;
}

/** A candidate's Alert record, with only what is true and switched on at `now`. */
export function toRingingRecord(candidate, now) {
  const { alert, members } = candidate;
  const [machine, silentRelay] = [machineOf(candidate), silentRelayOf(candidate)];
  const newsFor = alert.reason === 'quiet_hours' ? 0 : NEWS_FOR;
  const words = describe(machine, members, now, newsFor);
  return toAlertRecord({ ...alert, ...words, members, silentRelay }, machine);
}

/** One of `planDeliveries`' notifications, as an entry of `POST /deliveries`. */
export function toEntry({ offer, candidates }, now) {
  const lead = toRingingRecord(candidates[0], now);
  const isSummary = candidates.length > 1;
  const { message, lines } = isSummary ? summaryWords(candidates) : singleWords(lead);
  const toldBy = shared(candidates, ({ alert }) => alert.toldBy);
  return {
    ...lead,
    message,
    body: [...lines, ageNote(candidates, now)].filter(Boolean).join('\n'),
    alertIds: offer.alertIds.map(String),
    summaryId: isSummary ? summaryIdOf(offer) : null,
    toldBy,
  };
}
