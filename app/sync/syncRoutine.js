import { badgeCount } from '../../rules/machines/assessment.js';
import { isServerFault, isUnreachable, SERVER_FAULT } from '../api/errors.js';

/**
 * The one sync routine, whatever sets it off. Runs never overlap: calls made during one share the
 * next. It never rejects, since the outcome is in the published state.
 *
 * `sync({reason})` takes `machines` for the event of that name, which has nothing to notify, and
 * `user` when someone is waiting and should hear of a failure even if it is not the first.
 */
export default function createSyncRoutine(parts) {
  const { fleet, history, notify, saveIfDue, gateway, exclusive, signal, publish, store } = parts;

  async function pullMachines() {
    const changed = await fleet.pull();
    const view = fleet.assess();
    const fleetVersion = store.getState().fleetVersion + Number(changed);
    publish({ ...view, fleetVersion, isUnreachable: false });
    // Before notifying: on Android, a badge of 0 also removes the app's notifications.
    await gateway.setBadge(badgeCount(view.assessments));
  }

  async function showNotifications() {
    const permission = await gateway.permission();
    publish({ permission });
    const inMs = await exclusive(() => notify(permission));
    publish({ nextCheck: { inMs } });
  }

  async function pullAlerts() {
    await history.pull();
    publish(history.view());
  }

  async function run(reasons) {
    const onlyMachines = reasons.every((reason) => reason === 'machines');
    // Reads go before notifications, so that what the user has seen does not ring.
    const steps = [pullMachines, history.sendReads, !onlyMachines && showNotifications, pullAlerts];
    publish({ isSyncing: true });
    let error = null;
    // One failed step does not stop the rest: a fleet too large for the signal must not mute alerts.
    for (const step of steps.filter(Boolean)) {
      if (signal.aborted) break;
      try {
        await step();
      } catch (failure) {
        if (!error && isUnreachable(failure)) publish({ isUnreachable: true });
        error ??= failure;
      }
    }
    const isNews = reasons.includes('user') || !store.getState().error;
    if (error && isServerFault(error) && isNews) publish({ toast: { text: SERVER_FAULT } });
    publish({ error, isSyncing: false });
    await saveIfDue();
  }

  let last = Promise.resolve();
  let waiting = null;

  function sync({ reason } = {}) {
    if (!waiting) {
      const reasons = (waiting = []);
      last = last.then(() => {
        waiting = null;
        return run(reasons);
      });
    }
    waiting.push(reason);
    return last;
  }

  return { sync, idle: () => last };
}
