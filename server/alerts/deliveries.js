import { isDeepStrictEqual } from 'node:util';
import { markAlert, markAnswered } from '../../rules/alerts/alerts.js';
import { completePlan, standingWaits } from '../../rules/delivery/backlog.js';
import { answerOffers } from '../../rules/delivery/ledger.js';
import { toEntry, toRingingRecord } from '../../rules/delivery/notification.js';
import { planInSteps } from '../../rules/delivery/plan.js';
import { groupBy } from '../groupBy.js';
import { writeInBatches } from '../storage/batches.js';
import { runInTurns } from '../takingTurns.js';
import { loadPreferences } from '../users/preferences.js';
import { changeAlerts, loadAlerts } from './alertTable.js';
import { dropOffers, loadLedger, loadOffers, saveAnswers, saveOffers } from './offerTable.js';
import { hasGrantUnderWay, hasPending, hasThrottledLately, loadPending } from './pendingAlerts.js';

const MOST_MEMBERS_LISTED = 50;

const idsOf = (alerts) => alerts.map(({ id }) => id);

async function loadRequest(database, device) {
  const { userId } = device;
  const now = database.clock.now();
  return {
    device,
    now,
    offers: await loadLedger(database, userId, now),
    preferences: (await loadPreferences(database, [userId])).get(userId),
    hasThrottledLately: await hasThrottledLately(database, userId, now),
    isGrantUnderWay: await hasGrantUnderWay(database, userId),
  };
}

async function makePlan(database, request, waits = standingWaits(request)) {
  const { pending, leftOut } = await loadPending(database, request.device, waits);
  const plan = completePlan(await runInTurns(planInSteps(pending, request)), leftOut);
  return plan ?? makePlan(database, request, new Map());
}

/** Takes the plan's places, unless another round has changed the `ledger` that it was made from. */
async function takePlaces(database, userId, { notifications, lapsed }, { offers: ledger, now }) {
  if (notifications.length + lapsed.length === 0) return true;
  return database.write(async (tx) => {
    if (!isDeepStrictEqual(await loadLedger(tx, userId, now), ledger)) return false;
    const offers = notifications.map(({ offer }) => offer);
    await dropOffers(tx, lapsed);
    await saveOffers(tx, userId, offers);
    return true;
  });
}

/** An alert that has changed since it was read is left for the round that its change sets off. */
const saveDecisions = (database, userId, changed) =>
  writeInBatches(database, changed, async (tx, batch) => {
    const decided = new Map(batch.map((alert) => [alert.id, alert]));
    await changeAlerts(tx, await loadAlerts(tx, userId, idsOf(batch)), (stored) =>
      decided.get(stored.id).version === stored.version ? decided.get(stored.id) : stored,
    );
  });

/** Records an answered offer on some of its alerts. */
async function settleAlerts(tx, userId, ids, offer) {
  const alerts = await loadAlerts(tx, userId, ids);
  await saveAnswers(tx, offer.deviceId, alerts);
  await changeAlerts(tx, alerts, (alert) => markAnswered(alert, offer));
}

/**
 * What one device should show now: `{alerts, nextCheckAt}`, with one entry for each notification.
 * `device` is as for `planDeliveries`, with its `userId`. An entry's `members` are the records of
 * its first alerts. Nothing is written unless something was decided.
 */
export async function claimDeliveries(database, device) {
  const { userId } = device;
  while (await hasPending(database, device)) {
    // The ledger is read first, so that any answer which the alerts miss shows as a change in it.
    const request = await loadRequest(database, device);
    const { now } = request;
    const plan = await makePlan(database, request);
    if (!(await takePlaces(database, userId, plan, request))) continue;

    await saveDecisions(database, userId, plan.changed);
    const refusal = { deviceId: device.deviceId, refused: true };
    await writeInBatches(database, idsOf(plan.denied), (tx, ids) =>
      settleAlerts(tx, userId, ids, refusal),
    );
    const alerts = plan.notifications.map((notification) => ({
      ...toEntry(notification, now),
      members: notification.candidates
        .slice(0, MOST_MEMBERS_LISTED)
        .map((candidate) => toRingingRecord(candidate, now)),
    }));
    return { alerts, nextCheckAt: plan.nextCheckAt };
  }
  return { alerts: [], nextCheckAt: null };
}

/** Frees the place of a notification that the device could not show now, and will ask for again. */
export const withdrawOffer = (database, { deviceId }, id) =>
  database.write((tx) => dropOffers(tx, [{ alertId: Number(id), deviceId }]));

/**
 * A long summary takes several transactions. Its lead and its offer are in the last, so after a
 * failure the device's next try finishes the rest.
 */
async function recordAnswers(database, device, alerts, { ids, shown }) {
  const { userId, deviceId } = device;
  const answer = { deviceId, shown, now: database.clock.now() };
  const members = answerOffers(await loadOffers(database, device, ids), alerts, answer).flatMap(
    (offer) => offer.alertIds.toReversed().map((id) => ({ id, offer })),
  );
  await writeInBatches(database, members, async (tx, batch) => {
    for (const [offer, own] of groupBy(batch, (member) => member.offer)) {
      await settleAlerts(tx, userId, idsOf(own), offer);
      if (own.at(-1).id === offer.alertId) await saveOffers(tx, userId, [offer]);
    }
  });
}

/** `PATCH /alerts`: a device's answers and the user's marks. Returns how many alerts it found. */
export async function updateAlerts(database, device, { ids, delivered, ...marks }) {
  const alertIds = [...new Set(ids.filter((id) => /^\d{1,16}$/.test(id)).map(Number))];
  const load = (source) => loadAlerts(source, device.userId, alertIds);
  const found = await load(database);
  if (delivered !== undefined) {
    await recordAnswers(database, device, found, { ids: alertIds, shown: delivered });
  }
  if (found.length > 0 && Object.keys(marks).length > 0) {
    await database.write(async (tx) =>
      changeAlerts(tx, await load(tx), (alert) => markAlert(alert, marks)),
    );
  }
  return found.length;
}
