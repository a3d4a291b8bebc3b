import { hides } from '../alertTypes.js';
import { ownId } from '../machines/machineRecords.js';
import { toIso } from '../time/units.js';

export const TIMELINE_PAGE = 50;
export const TIMELINE_CURSOR = /^(\d{1,16})_(\d{1,6})$/;

/** What each kind of row adds to its entry. Of entries at one instant, the first kind is listed first. */
const KINDS = {
  note: ({ at, text }) => ({ at, text }),
  cleaning: (row) => ({
    id: ownId(row),
    at: row.at,
    endedAt: row.withdrawnAt,
    endedBy: row.withdrawnAt === null ? null : 'withdrawn',
    text: row.note,
  }),
  pause: ({ startedAt, endedAt, reason }) => ({ at: startedAt, endedAt, text: reason }),
  claim: ({ startedAt, endedAt, endedBy }) => ({ at: startedAt, endedAt, endedBy }),
  problem: ({ startedAt, endedAt, endedBy, type, slot, flavorName }) => ({
    at: startedAt,
    ...{ endedAt, endedBy, type, slot, flavorName },
  }),
};
export const TIMELINE_KINDS = Object.keys(KINDS);

const toEntry = (kind, row) => ({
  kind,
  id: String(row.id),
  ...{ endedAt: null, endedBy: null, type: null, slot: null, flavorName: null, text: null },
  userId: row.userId ?? null,
  name: row.name ?? null,
  ...KINDS[kind](row),
});

/** Where a page starts: at the time `at`, after the `skip` entries of that time already given. */
export function toPosition(cursor) {
  const [, at = Number.MAX_SAFE_INTEGER, skip = 0] = TIMELINE_CURSOR.exec(cursor) ?? [];
  return { at: Number(at), skip: Number(skip) };
}

/** One page, newest first. `rowsByKind` has each kind's rows, newest first, from `position` on. */
export function timelinePage(rowsByKind, position) {
  const all = TIMELINE_KINDS.flatMap((kind) => rowsByKind[kind].map((row) => toEntry(kind, row)))
    .filter(({ at }) => at <= position.at)
    .sort((a, b) => b.at - a.at);
  const given = all.slice(0, position.skip + TIMELINE_PAGE);
  // A slot that ran out at once was also low, which is not worth a line of its own.
  const isHidden = (entry) =>
    entry.type && all.some((top) => top.type && top.at === entry.at && hides(top, entry));
  const last = given.at(-1)?.at;
  return {
    entries: given
      .slice(position.skip)
      .filter((entry) => !isHidden(entry))
      .map((entry) => ({ ...entry, at: toIso(entry.at), endedAt: toIso(entry.endedAt) })),
    nextCursor:
      all.length > given.length ? `${last}_${given.filter(({ at }) => at === last).length}` : null,
  };
}
