import { LEDGER_MEMORY } from '../../rules/ledger.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';

const upsertOffers = preparedUpsert('offers', {
  key: ['alertId', 'deviceId'],
  fixed: ['userId'],
  changing: ['offeredAt', 'shownAt', 'refused', 'throttled', 'holdsPlace'],
});

const selectRecent = prepared((db, param) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('userId', '=', param('userId'))
    .where('refused', '=', 0)
    .where('offeredAt', '>', param('since'))
    .where('throttled', '=', 1),
);

const selectForAlerts = preparedForList((db, alertIds) =>
  db.selectFrom('offers').selectAll().where('alertId', 'in', alertIds),
);

const deleteOffer = prepared((db, param) =>
  db
    .deleteFrom('offers')
    .where('alertId', '=', param('alertId'))
    .where('deviceId', '=', param('deviceId')),
);

/** The offers that may count against the user's throttle now. */
export const loadLedger = (tx, userId) =>
  selectRecent(tx, { userId, since: tx.now - LEDGER_MEMORY });

export const loadOffersFor = selectForAlerts;

export const saveOffers = (tx, userId, offers) =>
  upsertOffers(
    tx,
    offers.map((offer) => ({
      ...offer,
      userId,
      refused: Number(offer.refused),
      throttled: Number(offer.throttled),
      holdsPlace: Number(offer.holdsPlace),
    })),
  );

export async function dropOffers(tx, offers) {
  for (const offer of offers) await deleteOffer(tx, offer);
}
