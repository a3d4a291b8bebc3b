import { sql } from 'kysely';
import { markAlert } from '../../rules/alerts/alerts.js';
import { planDeliveries } from '../../rules/delivery/delivery.js';
import { answerOffer } from '../../rules/delivery/ledger.js';
import { loadPreferences } from '../users/preferences.js';
import { takingTurns } from '../takingTurns.js';
import { groupBy } from '../groupBy.js';
import { prepared } from '../storage/prepared.js';
import {
  placedAlertRecord,
  saveAlerts,
  selectPlacedAlerts,
  toAlert,
  watchForChanges,
} from './alertTable.js';
import { busyUntil, dropOffers, loadLedger, loadOffersFor, saveOffers } from './offerTable.js';

// One round looks at the worst alerts of each stage, so a mass outage cannot hold the write lock.
const ROUND_SIZES = { waiting: 500, held: 100, released: 500 };

const unansweredBy = (deviceId) => (eb) =>
  eb.not(
    eb.exists(
      eb
        .selectFrom('offers')
        .select('alertId')
        .whereRef('alertId', '=', 'alerts.id')
        .where('deviceId', '=', deviceId)
        .where(sql`("shownAt" is not null or refused = 1)`),
    ),
  );

// Takes the values of `wishesOf`.
const wanted = (param) => (eb) =>
  eb.and([
    eb('urgency', '<=', param('leastUrgency')),
    eb.or([eb('deliveredAt', 'is', null), eb(eb.val(param('repeats')), '=', eb.lit(1))]),
    unansweredBy(param('deviceId'))(eb),
  ]);

const wishesOf = ({ userId, deviceId, leastUrgency = 2, onlyUndelivered = false }) => ({
  userId,
  deviceId,
  leastUrgency,
  repeats: Number(!onlyUndelivered),
});

const atStage = (param) => (eb) =>
  eb.and([eb('alerts.userId', '=', param('userId')), eb('stage', '=', param('stage'))]);

// The order only picks the round's members; the rules put them in ringing order.
const worstReadyIds = (db, param) =>
  db
    .selectFrom('alerts')
    .crossJoin('machineStates')
    .select('id')
    .whereRef('machineStates.machineId', '=', 'alerts.machineId')
    .where(atStage(param))
    .where('ringAt', '<=', param('readyBy'))
    .where(wanted(param))
    .orderBy('urgency')
    .orderBy('score', 'desc')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(param('limit'));

const selectReady = prepared((db, param) =>
  selectPlacedAlerts(db)
    .crossJoin('machineStates')
    .crossJoin('machineAccess')
    .whereRef('machineStates.machineId', '=', 'alerts.machineId')
    .whereRef('machineAccess.machineId', '=', 'alerts.machineId')
    .whereRef('machineAccess.userId', '=', 'alerts.userId')
    .select(['score', 'watched', 'muted'])
    .where('alerts.id', 'in', worstReadyIds(db, param)),
);

const selectAnyCandidate = prepared((db, param) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where('userId', '=', param('userId'))
    .where('stage', 'is not', null)
    .where(wanted(param))
    .limit(1),
);

const selectNextRing = prepared((db, param) =>
  db
    .selectFrom('alerts')
    .select((eb) => eb.fn.min('ringAt').as('ringAt'))
    .where(atStage(param))
    .where('ringAt', '>', param('readyBy')),
);

async function loadRound(tx, { delay = 0, ...device }) {
  const candidates = [];
  const ringTimes = [];
  for (const [stage, limit] of Object.entries(ROUND_SIZES)) {
    const values = { ...wishesOf(device), stage, limit, readyBy: tx.now - delay };
    for (const row of await selectReady(tx, values)) {
      candidates.push({ alert: toAlert(row), access: row, score: row.score });
    }
    const [{ ringAt }] = await selectNextRing(tx, values);
    if (ringAt !== null) ringTimes.push(ringAt + delay);
  }
  return { candidates, ringTimes };
}

async function playRound(tx, device) {
  const { userId, deviceId, permission, oneAtATime = false } = device;
  const freeAt = oneAtATime ? await busyUntil(tx, device) : null;
  if (freeAt !== null) return { alerts: [], nextCheckAt: freeAt };

  const { candidates, ringTimes } = await loadRound(tx, device);
  const changedAlerts = watchForChanges(candidates.map(({ alert }) => alert));
  const preferences = (await loadPreferences(tx, [userId])).get(userId);
  const offers = await loadLedger(tx, userId);
  const request = { offers, deviceId, permission, preferences, now: tx.now };
  const plan = planDeliveries(candidates, request);
  let changed = changedAlerts();
  if (oneAtATime && plan.show.length > 0) {
    // The first may never be shown, so the others neither take a place nor lose theirs to it yet.
    plan.show.length = plan.offers.length = 1;
    changed = changed.filter((alert) => alert === plan.show[0]);
  }
  await saveAlerts(tx, changed);
  await saveOffers(tx, userId, plan.offers);
  await dropOffers(tx, plan.lapsedOffers);
  const nextCheckAt = Math.min(plan.nextCheckAt ?? Infinity, ...ringTimes);
  return {
    alerts: plan.show.map(placedAlertRecord),
    nextCheckAt: nextCheckAt === Infinity ? null : nextCheckAt,
    mayHaveMore: candidates.length >= ROUND_SIZES.held && changed.length > 0,
  };
}

/**
 * What one device should show now: `{alerts, nextCheckAt}`. `device` is `{userId, deviceId,
 * permission}`. It may also wait `delay` ms after an alert is ready, take only those up to
 * `leastUrgency`, and take `onlyUndelivered` ones. A device that takes `oneAtATime` gets nothing
 * while an offer to it is open, so several servers can act for it.
 */
export async function claimDeliveries(database, device) {
  if ((await selectAnyCandidate(database, wishesOf(device))).length === 0) {
    return { alerts: [], nextCheckAt: null };
  }
  const giveWay = takingTurns();
  for (;;) {
    const round = await database.write((tx) => playRound(tx, device));
    // What is to be shown goes out at once. Its release is a change, so the device asks again.
    if (round.alerts.length > 0 || !round.mayHaveMore) return round;
    await giveWay();
  }
}

/** Frees the place of an alert that the device could not show now, and will ask for again. */
export const withdrawOffer = (database, { deviceId }, id) =>
  database.write((tx) => dropOffers(tx, [{ alertId: Number(id), deviceId }]));

/** `PATCH /alerts`: a device's answers and the user's marks. Returns how many alerts it found. */
export function updateAlerts(database, { userId, deviceId }, { ids, delivered, ...marks }) {
  const alertIds = ids.filter((id) => /^\d{1,16}$/.test(id)).map(Number);
  if (alertIds.length === 0) return 0;
  return database.write(async (tx) => {
    const rows = await tx.db.selectFrom('alerts').selectAll().where('id', 'in', alertIds).execute();
    const alerts = rows.filter((row) => row.userId === userId).map(toAlert);
    const changedAlerts = watchForChanges(alerts);
    if (delivered !== undefined) {
      const offersOf = groupBy(await loadOffersFor(tx, alertIds), ({ alertId }) => alertId);
      const answers = alerts.flatMap((alert) =>
        answerOffer(alert, offersOf.get(alert.id) ?? [], deviceId, delivered, tx.now),
      );
      await saveOffers(tx, userId, answers);
    }
    for (const alert of alerts) markAlert(alert, marks);
    await saveAlerts(tx, changedAlerts());
    return alerts.length;
  });
}
