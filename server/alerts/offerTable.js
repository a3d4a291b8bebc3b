import { LEDGER_MEMORY, OFFER_LIFETIME } from '../../rules/delivery/ledger.js';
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

const selectUnanswered = prepared((db, param) =>
  db
    .selectFrom('offers')
    .select('offeredAt')
    .where('userId', '=', param('userId'))
    .where('refused', '=', 0)
    .where('offeredAt', '>', param('since'))
    .where('deviceId', '=', param('deviceId'))
    .where('shownAt', 'is', null),
);

export const loadOffersFor = preparedForList((db, alertIds) =>
  db.selectFrom('offers').selectAll().where('alertId', 'in', alertIds),
);

const deleteOffer = prepared((db, param) =>
  db
    .deleteFrom('offers')
    .where('alertId', '=', param('alertId'))
    .where('deviceId', '=', param('deviceId'))
    .where('shownAt', 'is', null),
);

/** The offers that may count against the user's throttle now. */
export const loadLedger = (tx, userId) =>
  selectRecent(tx, { userId, since: tx.now - LEDGER_MEMORY });

/** When the offer that the device may still be working on lapses, or null if there is none. */
export async function busyUntil(tx, { userId, deviceId }) {
  const [offer] = await selectUnanswered(tx, { userId, deviceId, since: tx.now - OFFER_LIFETIME });
  return offer ? offer.offeredAt + OFFER_LIFETIME : null;
}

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
