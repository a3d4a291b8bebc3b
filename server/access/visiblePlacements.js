/**
 * The placements, past and present, that a user may see. The caller adds what to select. It starts
 * from `seen`, which is in the order of `seen.machineId`: filter and page by that.
 */
export const visiblePlacements = (db, userId) =>
  db
    .selectFrom('placementAccess as seen')
    // SQLite keeps the order of a cross join.
    .crossJoin('placements')
    .whereRef('placements.id', '=', 'seen.placementId')
    .where('seen.userId', '=', userId);
