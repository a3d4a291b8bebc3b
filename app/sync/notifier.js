import { bypassesThrottle, soundFor } from '../../rules/alertTypes.js';
import { deviceMayShow, OFFER_LIFETIME } from '../../rules/delivery/ledger.js';
import { DAY, toMs } from '../../rules/time/units.js';

const LEDGER = 'ledger';

/**
 * Shows what the server offers this device. The device's own ledger has an entry for each
 * notification, under the ID of the alert that leads it: `{at, throttled, shown, answered}`. It is
 * written before the gateway is called, so `shown` stays null if the app dies during that call.
 * Times are the server's: a wrong phone clock changes nothing.
 */
export default function createNotifier({ api, storage, gateway, clock, signal }) {
  let ledger = {};
  let isSaved = true;

  // A full disk must not silence alerts, so the ledger then lives on in memory.
  async function save() {
    const [{ status }] = await Promise.allSettled([storage.write(LEDGER, ledger)]);
    isSaved = status === 'fulfilled';
  }

  const idsWhere = (test) => Object.keys(ledger).filter((id) => test(ledger[id], id));
  const isOwed = ({ shown, answered }) => shown !== null && !answered;

  /** After a crash, only the screen knows. What is not on it is offered again. */
  async function settleInterrupted() {
    for (const id of idsWhere(({ shown }) => shown === null)) {
      if (!(await gateway.isShowing(id))) continue;
      ledger[id].shown = true;
      await save();
    }
  }

  async function sendAnswers() {
    for (const delivered of [true, false]) {
      const ids = idsWhere((entry) => isOwed(entry) && entry.shown === delivered);
      if (ids.length === 0) continue;
      await api.patch('/alerts', { ids, delivered });
      for (const id of ids) {
        // An answered alert is not offered again, so only its place in the throttle matters.
        if (ledger[id].throttled) ledger[id].answered = true;
        else delete ledger[id];
      }
      await save();
    }
  }

  function hasRoomFor(alert, now) {
    const counts = ({ throttled, shown }, id) => throttled && shown !== false && id !== alert.id;
    const shownTimes = idsWhere(counts).map((id) => ledger[id].at);
    return deviceMayShow(alert, shownTimes, now);
  }

  async function wasShown(alert) {
    try {
      await gateway.deliver(alert, soundFor(alert));
      return true;
    } catch {
      return false;
    }
  }

  /** Resolves to false if the offer lapsed first. `age()` is how long ago it was asked for. */
  async function showInTime(alert, offeredAt, age) {
    const throttled = !bypassesThrottle(alert);
    const entry = { at: offeredAt + age(), throttled, shown: null, answered: false };
    ledger[alert.id] = entry;
    await save();
    if (signal.aborted) return true;
    // A phone can be suspended at any await, so none may come between this test and the gateway.
    const isInTime = age() < OFFER_LIFETIME;
    if (isInTime) entry.shown = await wasShown(alert);
    else delete ledger[alert.id];
    await save();
    return isInTime;
  }

  /** Resolves to the milliseconds until it should run again: Infinity if nothing is waiting. */
  return async function notify(permission) {
    // Read each time, because browser tabs share it.
    if (isSaved) ledger = (await storage.read(LEDGER)) ?? {};
    await settleInterrupted();
    await sendAnswers();
    if (permission === 'undetermined') return Infinity;

    const askedAt = clock();
    const age = () => Math.abs(clock() - askedAt);
    const { data } = await api.post('/deliveries', { permission });
    const offeredAt = toMs(data.serverTime);
    let wait = (toMs(data.nextCheckAt) ?? Infinity) - offeredAt;
    for (const id of idsWhere((entry) => !isOwed(entry) && entry.at < offeredAt - DAY)) {
      delete ledger[id];
    }

    for (const alert of data.alerts) {
      const entry = ledger[alert.id];
      if (entry && entry.shown !== null) entry.answered = false;
      else if (!hasRoomFor(alert, offeredAt)) wait = Math.min(wait, OFFER_LIFETIME);
      else if (!(await showInTime(alert, offeredAt, age))) wait = 0;
    }
    await sendAnswers();
    return wait;
  };
}
