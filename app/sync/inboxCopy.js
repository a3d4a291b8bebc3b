import { isOpen, isUnread } from '../../rules/alerts/alertSearch.js';
import { compare } from '../../rules/machines/priority.js';

const PAGE_SIZE = 100;
const KEPT_OFFLINE = 300;
// A tab left open for weeks starts afresh, or its copy would grow without end.
const MOST_CHANGES = 5000;

/** A folded list holds this many of an event's alerts. The event's own record counts the rest. */
export const PER_EVENT = 10;

export const compareNewestFirst = (a, b) =>
  compare(b.createdAt, a.createdAt) || Number(b.id) - Number(a.id);

/** Names the list that these parameters of `GET /alerts` give. */
export const listKey = (params) => JSON.stringify(Object.entries(params).sort());

const byId = (records = []) => new Map(records.map((record) => [record.id, record]));

/** The newest alerts, with no event crowding out the others, and the newest that are still open. */
function worthKeeping(sorted) {
  const taken = new Map();
  const hasRoom = ({ eventId }) =>
    !eventId || taken.set(eventId, (taken.get(eventId) ?? 0) + 1).get(eventId) <= PER_EVENT;
  const newest = sorted.filter((alert) => !alert.cleared && hasRoom(alert));
  const open = sorted.filter(isOpen);
  return [...new Set([newest, open].flatMap((list) => list.slice(0, KEPT_OFFLINE)))];
}

/**
 * How far one list has been read from the server.
 * @typedef {object} AlertList
 * @property {?string} [nextCursor] Null after the last page, and missing before the first.
 * @property {object} [oldest] The last alert that it reached.
 * @property {Set<string>} [ids] Those of its pages.
 * @property {boolean} [isStalled] The last page had no alerts, yet was not the last.
 * @property {Error} [error]
 */

/** This device's copy of the inbox: the newest alerts, the pages read since, and their events. */
export default function createInboxCopy(api, saved) {
  let alerts = byId(saved?.alerts);
  let events = byId(saved?.events);
  // Format 1 had no events, so what it kept is shown only until the next sync replaces it.
  let cursor = saved?.events && saved.cursor;
  let counts = saved?.counts && {
    open: saved.alerts.filter(isOpen).length,
    upTo: String(Math.max(0, ...alerts.keys())),
    ...saved.counts,
  };
  /** By `listKey`. */
  let lists = {};
  let loading = new Set();
  let changeCount = 0;
  let held = null;

  function keep(news) {
    for (const alert of news.alerts) alerts.set(alert.id, alert);
    for (const event of news.events) events.set(event.id, event);
    if (news.alerts.length + news.events.length > 0) held = null;
  }

  const fetchPage = async (params) =>
    (await api.get('/alerts', { params: { limit: PAGE_SIZE, ...params } })).data;

  // What the copy holds already is kept current by `pull`, and may be newer than a page.
  const keepMissing = (page) =>
    keep({
      alerts: page.alerts.filter(({ id }) => !alerts.has(id)),
      events: page.events.filter(({ id }) => !events.has(id)),
    });

  function addPage(key, page) {
    keepMissing(page);
    const { oldest, ids = [] } = lists[key] ?? {};
    const list = {
      nextCursor: page.nextCursor,
      oldest: page.alerts.at(-1) ?? oldest,
      ids: new Set([...ids, ...page.alerts.map(({ id }) => id)]),
      isStalled: page.alerts.length === 0,
    };
    lists = { ...lists, [key]: list };
  }

  async function startAfresh(openCount) {
    const read = async (params) => [params, await fetchPage({ ...params, limit: KEPT_OFFLINE })];
    const pages = [await read({ perEvent: PER_EVENT })];
    // An open alert may be old or cleared, and is the one most wanted without a connection.
    if (pages[0][1].alerts.filter(isOpen).length < openCount) {
      pages.push(await read({ perEvent: PER_EVENT, open: true }));
    }
    [alerts, events, lists, loading] = [new Map(), new Map(), {}, new Set()];
    [held, changeCount] = [null, 0];
    for (const [params, page] of pages) addPage(listKey(params), page);
  }

  /** Once an event's held alerts are fixed or read, others must stand in, or its row would go. */
  async function topUp(event) {
    if (event.alerts <= PER_EVENT) return;
    for (const [filter, test] of Object.entries({ open: isOpen, unread: isUnread })) {
      const count = view().alerts.filter((a) => a.eventId === event.id && test(a)).length;
      if (count >= Math.min(event[filter], PER_EVENT)) continue;
      keepMissing(await fetchPage({ eventId: event.id, [filter]: true }));
    }
  }

  async function pull() {
    const since = changeCount > MOST_CHANGES ? undefined : cursor;
    const { data } = await api.get('/alerts/changes', { params: { since } });
    const { upTo, open, unread, heldBack } = data;
    if (data.reset) await startAfresh(open);
    keep(data);
    for (const event of data.events) await topUp(event);
    changeCount += data.alerts.length;
    cursor = data.cursor;
    counts = { upTo, open, unread, heldBack };
  }

  /** Reads a list's next page. It never rejects: a failure is the list's `error`. */
  async function loadPage(params) {
    const key = listKey(params);
    const { nextCursor } = lists[key] ?? {};
    if (nextCursor === null || loading.has(key)) return;
    const asked = loading.add(key);
    const [{ value: page, reason: error }] = await Promise.allSettled([
      fetchPage({ ...params, cursor: nextCursor }),
    ]);
    // The copy may have started afresh meanwhile, which makes this page worthless.
    if (asked !== loading) return;
    loading.delete(key);
    if (page) addPage(key, page);
    else lists = { ...lists, [key]: { ...lists[key], error } };
  }

  function view() {
    held ??= {
      alerts: [...alerts.values()].sort(compareNewestFirst),
      alertEvents: new Map(events),
    };
    return {
      ...held,
      alertLists: lists,
      hasAlerts: Boolean(counts),
      alertsUpTo: counts?.upTo,
      openAlerts: counts?.open ?? 0,
      unread: counts?.unread ?? 0,
      heldBack: counts?.heldBack ?? 0,
    };
  }

  function snapshot() {
    const kept = worthKeeping(view().alerts);
    const eventIds = new Set(kept.map(({ eventId }) => eventId));
    return {
      alerts: kept,
      events: [...eventIds].flatMap((id) => events.get(id) ?? []),
      cursor,
      counts,
    };
  }

  return { pull, loadPage, view, snapshot };
}
