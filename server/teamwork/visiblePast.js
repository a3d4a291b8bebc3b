import { visiblePlacements } from '../access/visiblePlacements.js';

/** The stretches of time, as `{from, to}`, in which the machine was where the user may see it. */
export async function visibleTimes({ db }, { userId, machineId }) {
  const placements = await visiblePlacements(db, userId)
    .select(['placements.startedAt', 'placements.endedAt'])
    .where('seen.machineId', '=', machineId)
    .orderBy('placements.id')
    .execute();
  const stretches = [];
  for (const { startedAt, endedAt } of placements) {
    const to = endedAt ?? Number.MAX_SAFE_INTEGER;
    if (stretches.at(-1)?.to === startedAt) stretches.at(-1).to = to;
    else stretches.push({ from: startedAt, to });
  }
  return stretches;
}

export const isVisibleAt = async (source, target, at) =>
  (await visibleTimes(source, target)).some(({ from, to }) => from <= at && at < to);

/** Returns `select(table, column)`: the machine's rows that the user may see, newest first. */
export async function visiblePast(source, target) {
  const stretches = await visibleTimes(source, target);
  return (table, column) =>
    source.db
      .selectFrom(table)
      .selectAll()
      .where('machineId', '=', target.machineId)
      .where((eb) =>
        eb.or(stretches.map(({ from, to }) => eb(column, '>=', from).and(column, '<', to))),
      )
      .orderBy(column, 'desc')
      .orderBy('id', 'desc');
}
