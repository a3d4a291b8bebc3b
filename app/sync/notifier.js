import { DAY, HOUR, MINUTE, toMs } from '../../rules/time.js';

const HOURLY_LIMIT = 5;
const OFFER_LASTS = 2 * MINUTE;
const LEDGER = 'ledger';

/**
 * Shows what the server offers this device. Its ledger has an entry for each alert,
 * `{at, counted, shown, answered}`, written before the gateway is called. `shown` stays null if the
 * app dies during that call: the alert is then offered again, and the gateway skips one that is
 * still on screen. Times are the server's, so a wrong phone clock changes nothing.
 */
export default function createNotifier({ api, storage, gateway, clock, signal }) {
  let ledger = {};
  let isSaved = true;

  // A full disk must not silence alerts, so the ledger then lives on in memory.
  async function save() {
    const [{ status }] = await Promise.allSettled([storage.write(LEDGER, ledger)]);
    isSaved = status === 'fulfilled';
  }

  const isOwed = ({ shown, answered }) => shown !== null && !answered;

  async function sendAnswers() {
    for (const delivered of [true, false]) {
      const ids = Object.keys(ledger).filter(
        (id) => isOwed(ledger[id]) && ledger[id].shown === delivered,
      );
      if (ids.length === 0) continue;
      await api.patch('/alerts', { ids, delivered });
      for (const id of ids) ledger[id].answered = true;
      await save();
    }
  }

  /** When this device next has room for the alert: `now` or later. */
  function roomAt(alert, now) {
    if (alert.type === 'cleaning_overdue') return now;
    const times = Object.entries(ledger)
      .filter(([id, { counted, shown }]) => id !== alert.id && counted && shown !== false)
      .map(([, { at }]) => at)
      .sort((a, b) => b - a);
    return times.length < HOURLY_LIMIT ? now : Math.max(now, times[HOURLY_LIMIT - 1] + HOUR);
  }

  async function show(alert, at) {
    const entry = { at, counted: alert.type !== 'cleaning_overdue', shown: null, answered: false };
    ledger[alert.id] = entry;
    await save();
    if (signal.aborted) return;
    try {
      await gateway.deliver(alert, alert.severity === 'critical' ? 'critical' : 'routine');
      entry.shown = true;
    } catch {
      entry.shown = false;
    }
    await save();
  }

  /** Resolves to the milliseconds until it should run again: Infinity if nothing is waiting. */
  return async function notify(permission) {
    // Read each time, because browser tabs share it.
    if (isSaved) ledger = (await storage.read(LEDGER)) ?? {};
    await sendAnswers();
    if (permission === 'undetermined') return Infinity;

    const askedAt = clock();
    const { data } = await api.post('/deliveries', { permission });
    const offeredAt = toMs(data.serverTime);
    const elapsed = () => Math.abs(clock() - askedAt);
    let nextCheckAt = toMs(data.nextCheckAt) ?? Infinity;
    ledger = Object.fromEntries(
      Object.entries(ledger).filter(([, entry]) => isOwed(entry) || entry.at > offeredAt - DAY),
    );

    for (const alert of data.alerts) {
      const entry = ledger[alert.id];
      if (entry && entry.shown !== null) {
        entry.answered = false;
        continue;
      }
      const showAt = elapsed() < OFFER_LASTS ? roomAt(alert, offeredAt) : offeredAt + OFFER_LASTS;
      if (showAt === offeredAt) await show(alert, offeredAt + elapsed());
      else nextCheckAt = Math.min(nextCheckAt, showAt);
    }
    await sendAnswers();
    return nextCheckAt - offeredAt;
  };
}
