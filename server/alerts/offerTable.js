import { sql } from 'kysely';
import { LEDGER_MEMORY, parseSummaryId } from '../../rules/delivery/ledger.js';
import { prepared, preparedForList, preparedForRows, preparedUpsert } from '../storage/prepared.js';

const upsertOffers = preparedUpsert('offers', {
  key: ['alertId', 'deviceId'],
  fixed: ['userId'],
  changing: ['alertIds', 'kind', 'isNews', 'offeredAt', 'shownAt', 'refused'],
});

const selectRecent = prepared((db, param) =>
  db
    .selectFrom('offers')
    .select(['alertId', 'deviceId', 'kind', 'isNews', 'offeredAt', 'shownAt', 'refused'])
    // The list can be long, and a round needs it only to repeat an offer.
    .select(sql`case when "shownAt" is null then "alertIds" else '[]' end`.as('alertIds'))
    .where('userId', '=', param('userId'))
    .where('refused', '=', 0)
    .where('offeredAt', '>', param('since'))
    .orderBy('offeredAt')
    .orderBy('alertId')
    .orderBy('deviceId'),
);

const selectByLead = preparedForList((db, alertIds, param) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('alertId', 'in', alertIds)
    .where('deviceId', '=', param('deviceId')),
);

const selectUnanswered = prepared((db, param) =>
  db
    .selectFrom('offers')
    .select(['alertId', 'offeredAt'])
    .where('userId', '=', param('userId'))
    .where('refused', '=', 0)
    .where('deviceId', '=', param('deviceId'))
    .where('shownAt', 'is', null),
);

const deleteOffer = prepared((db, param) =>
  db
    .deleteFrom('offers')
    .where('alertId', '=', param('alertId'))
    .where('deviceId', '=', param('deviceId'))
    .where('shownAt', 'is', null),
);

const insertAnswers = preparedForRows(['alertId', 'deviceId'], (db, rows) =>
  db
    .insertInto('answers')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

const toOffer = (row) => ({
  ...row,
  alertIds: JSON.parse(row.alertIds),
  isNews: row.isNews === 1,
  refused: row.refused === 1,
});

/** The offers that may count against the user's throttle. Those that were shown list no alerts. */
export const loadLedger = async (source, userId, now) =>
  (await selectRecent(source, { userId, since: now - LEDGER_MEMORY })).map(toOffer);

/** The device's offers that these alerts lead. */
export const loadOffers = async (source, { userId, deviceId }, alertIds) =>
  (await selectByLead(source, alertIds, { deviceId }))
    .filter((row) => row.userId === userId)
    .map(toOffer);

/** `{id, offeredAt}` for each notification that the device has not answered, however old. */
export const openOffers = async (source, device) =>
  (await selectUnanswered(source, device)).map(({ alertId, offeredAt }) => ({
    id: String(alertId),
    offeredAt,
  }));

/** The alerts that a summary told of. There are none once its offer is past retention. */
export async function summaryAlertIds(source, userId, summaryId) {
  const { alertId, deviceId } = parseSummaryId(summaryId);
  const [offer] = await loadOffers(source, { userId, deviceId }, [alertId]);
  return offer?.alertIds ?? [];
}

export const saveOffers = (tx, userId, offers) =>
  upsertOffers(
    tx,
    offers.map((offer) => ({
      ...offer,
      userId,
      alertIds: JSON.stringify(offer.alertIds),
      isNews: Number(offer.isNews),
      refused: Number(offer.refused),
    })),
  );

export async function dropOffers(tx, offers) {
  for (const offer of offers) await deleteOffer(tx, offer);
}

/** Notes that the device has shown or refused these alerts, and so is not offered them again. */
export const saveAnswers = (tx, deviceId, alerts) =>
  insertAnswers(
    tx,
    alerts.map(({ id }) => ({ alertId: id, deviceId })),
  );
