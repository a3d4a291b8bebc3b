import { dayAt, startOfDay } from '../time/days.js';

// A stretch is `{start, end}`, without its end. A list of them is in order, and none overlap.

export const toStretch = ({ startedAt, endedAt }) => ({
  start: startedAt,
  end: endedAt ?? Infinity,
});

/** The time that any of some records with `startedAt` and `endedAt` cover. */
export function union(records) {
  const merged = [];
  for (const stretch of records.map(toStretch).sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last?.end >= stretch.start) last.end = Math.max(last.end, stretch.end);
    else if (stretch.end > stretch.start) merged.push(stretch);
  }
  return merged;
}

export function intersect(these, those) {
  const shared = [];
  for (let i = 0, j = 0; i < these.length && j < those.length;) {
    const start = Math.max(these[i].start, those[j].start);
    const end = Math.min(these[i].end, those[j].end);
    if (start < end) shared.push({ start, end });
    if (these[i].end < those[j].end) i++;
    else j++;
  }
  return shared;
}

export function subtract(these, those) {
  if (those.length === 0) return these;
  const gaps = [...those, { start: Infinity }].map(({ start }, index) => ({
    start: those[index - 1]?.end ?? -Infinity,
    end: start,
  }));
  return intersect(these, gaps);
}

export const between = (stretches, start, end) => intersect(stretches, [{ start, end }]);

export const covers = (stretches, time) =>
  stretches.some(({ start, end }) => start <= time && time < end);

/** The first start or end after `time`. */
export function nextEdge(stretches, time) {
  const next = stretches.find(({ end }) => end > time);
  if (!next) return Infinity;
  return next.start > time ? next.start : next.end;
}

export const lengthOf = (stretches) =>
  stretches.reduce((sum, { start, end }) => sum + end - start, 0);

/** Calls `visit(day, part, msOfWholeDay)` for each local day's part of each stretch. */
export function eachDay(stretches, zone, visit) {
  for (const { start, end } of stretches) {
    for (let day = dayAt(start, zone), from = start; from < end; day++) {
      const midnight = startOfDay(day + 1, zone);
      const to = Math.min(end, midnight);
      visit(day, { start: from, end: to }, midnight - startOfDay(day, zone));
      from = to;
    }
  }
}
