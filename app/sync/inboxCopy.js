import { compare } from '../../rules/machines/priority.js';

const PAGE_SIZE = 100;
const KEPT_OFFLINE = 300;
// A tab left open for weeks starts afresh, or its copy would grow without end.
const MOST_CHANGES = 5000;
const MOST_IDS = 500;
const UNSENT_READS = 'unsentReads';

export const compareNewestFirst = (a, b) =>
  compare(b.createdAt, a.createdAt) || compare(b.id, a.id);

/** This device's copy of the alert history: the newest alerts, and the pages read since. */
export default async function openHistoryCopy(api, storage, saved) {
  let alerts = new Map(saved?.alerts.map((alert) => [alert.id, alert]));
  let cursor = saved?.cursor;
  let counts = saved?.counts ?? { unread: 0, heldBack: 0 };
  let changeCount = 0;
  // Rises whenever the copy is dropped, which makes earlier pages worthless.
  let edition = 0;
  let sorted = null;
  const unsentReads = new Set(await storage.read(UNSENT_READS));

  function keep(list) {
    for (const alert of list) alerts.set(alert.id, alert);
    if (list.length > 0) sorted = null;
  }

  const fetchPage = async (params) =>
    (await api.get('/alerts', { params: { limit: PAGE_SIZE, ...params } })).data;

  async function pull() {
    const since = changeCount > MOST_CHANGES ? undefined : cursor;
    const { data } = await api.get('/alerts/changes', { params: { since } });
    if (data.reset) {
      const newest = await fetchPage({ limit: KEPT_OFFLINE });
      [alerts, sorted, changeCount] = [new Map(), null, 0];
      keep(newest.alerts);
      edition++;
    }
    keep(data.alerts);
    changeCount += data.alerts.length;
    cursor = data.cursor;
    counts = { unread: data.unread, heldBack: data.heldBack };
  }

  /** Adds a page of `GET /alerts` to the copy, and tells how far back it reached. */
  async function loadPage(params) {
    const editionAsked = edition;
    const page = await fetchPage(params);
    // What the copy holds already is kept current by `pull`, and may be newer than this page.
    if (edition === editionAsked) keep(page.alerts.filter(({ id }) => !alerts.has(id)));
    return { nextCursor: page.nextCursor, oldest: page.alerts.at(-1) };
  }

  const saveUnsentReads = () => storage.write(UNSENT_READS, [...unsentReads]);

  /** Works offline: the server is told at the next sync. */
  function markRead(id) {
    unsentReads.add(id);
    sorted = null;
    return saveUnsentReads();
  }

  const unreadAmong = (ids) => ids.map((id) => alerts.get(id)).filter((a) => a && !a.read);
  const asRead = (alert) => ({ ...alert, read: true });

  async function sendReads() {
    const ids = [...unsentReads].slice(0, MOST_IDS);
    if (ids.length === 0) return;
    await api.patch('/alerts', { ids, read: true });
    const newlyRead = unreadAmong(ids);
    keep(newlyRead.map(asRead));
    counts = { ...counts, unread: counts.unread - newlyRead.length };
    for (const id of ids) unsentReads.delete(id);
    await saveUnsentReads();
  }

  function view() {
    sorted ??= [...alerts.values()]
      .filter((alert) => !alert.cleared)
      .map((alert) => (unsentReads.has(alert.id) ? asRead(alert) : alert))
      .sort(compareNewestFirst);
    return {
      alerts: sorted,
      alertsEdition: edition,
      hasAlerts: cursor !== undefined,
      unread: Math.max(0, counts.unread - unreadAmong([...unsentReads]).length),
      heldBack: counts.heldBack,
    };
  }

  return {
    pull,
    loadPage,
    markRead,
    sendReads,
    view,
    snapshot: () => ({ alerts: view().alerts.slice(0, KEPT_OFFLINE), cursor, counts }),
  };
}
