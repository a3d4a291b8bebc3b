import { SECOND } from '../../rules/time/units.js';
import { isServerFault, isUnreachable, SERVER_FAULT } from '../api/errors.js';

// The banner goes up long before a request is given up on.
const STALLED_AFTER = 4 * SECOND;

const ALL_STEPS = ['edits', 'fleet', 'notifications', 'inbox', 'preferences', 'tray'];
// Edits go first, so that what the user has read, muted or claimed does not ring.
const STEPS_BY_REASON = { pulse: ['edits', 'fleet'], machines: ['edits', 'fleet', 'inbox'] };
// When one of these fails, what the screens show is old.
const PULLS = ['fleet', 'inbox', 'preferences'];

/**
 * The one sync routine, whatever sets it off. Runs never overlap: calls made during one share the
 * next. It never rejects, since the outcome is in the published state.
 *
 * `sync({reason})` takes `pulse` to see that the line is alive, `machines` for the event of that
 * name, which has nothing to notify, and `user` when someone is waiting and should hear of a
 * failure even if it is not the first.
 */
export default function createSyncRoutine({ steps, api, signal, publish, state }) {
  let current = null;

  async function run(reasons) {
    const thisRun = (current = { isAbandoned: false });
    const before = state.getState();
    const isWanted = (name) =>
      before.error || reasons.some((why) => (STEPS_BY_REASON[why] ?? ALL_STEPS).includes(name));
    const failures = new Map();
    const stall = setTimeout(() => publish({ isFailing: true }), STALLED_AFTER);
    publish({ isSyncing: true });

    // One failed step does not stop the rest: a fleet too large for the signal must not mute alerts.
    for (const name of ALL_STEPS.filter(isWanted)) {
      if (signal.aborted || thisRun.isAbandoned) break;
      try {
        await steps[name]();
        if (name !== 'fleet') continue;
        clearTimeout(stall);
        publish({ isUnreachable: false, isConfirmed: true });
      } catch (error) {
        failures.set(name, error);
        if (thisRun.isAbandoned || !PULLS.includes(name)) continue;
        publish({
          isFailing: true,
          ...(name === 'fleet' && { isUnreachable: isUnreachable(error) }),
        });
      }
    }
    clearTimeout(stall);
    if (thisRun.isAbandoned) return;

    const [error = null] = failures.values();
    const isNews = reasons.includes('user') || !before.error;
    if (error && isServerFault(error) && isNews) publish({ toast: { text: SERVER_FAULT } });
    publish({ error, isFailing: PULLS.some((name) => failures.has(name)), isSyncing: false });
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

  /** Does not wait behind a run that may be stuck on a dead connection. */
  function syncAfresh(options) {
    if (current) current.isAbandoned = true;
    api.abandonRequests();
    return sync(options);
  }

  return { sync, syncAfresh, idle: () => last };
}
