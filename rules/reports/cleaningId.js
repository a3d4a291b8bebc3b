/** What makes a cleaning the same one when it is sent again. */
export const cleaningId = (statedAt, result) =>
  result === 'complete' ? String(statedAt) : `${statedAt}-${result}`;

/** The ID of a cleaning that the backlog of `since` has stated in `turn` other boots already. */
export const idInTurn = (id, since, turn) => `${id}-${since}-boot${turn}`;

export const turnOf = (id) => parseInt(id.split('-boot')[1] ?? 0, 10);
