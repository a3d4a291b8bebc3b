import { badgeCount } from '../../rules/machines/assessment.js';
import { SECOND } from '../../rules/time/units.js';
import createApi from '../api/createApi.js';
import { errorText, statusOf } from '../api/errors.js';
import createCache from './cache.js';
import createFleetCopy from './fleetCopy.js';
import openHistoryCopy from './inboxCopy.js';
import createNotifier from './notifier.js';
import createSyncRoutine from './syncRoutine.js';
import { openUserStorage } from './userStorage.js';

// A live fleet changes every second. The app also saves whenever it leaves the screen.
const SAVE_EVERY = 10 * SECOND;
const CANNOT_SAVE = 'This device is out of space, so the latest data will not be there offline.';

/** Everything that belongs to one sign-in. Once closed, it publishes and writes nothing more. */
export default async function openSession({ credentials, services, store, onExpired }) {
  const { adapter, gateway, clock, exclusive } = services;
  const closing = new AbortController();
  const { signal } = closing;
  const publish = (state) => signal.aborted || store.setState(state);

  const api = createApi({ ...credentials, adapter, signal });
  api.interceptors.response.use(undefined, (error) => {
    if (statusOf(error) === 401 && !signal.aborted) onExpired();
    throw error;
  });

  const storage = openUserStorage(services.storage, credentials.user.id, signal);
  const cache = createCache(storage);
  const saved = await cache.load();
  const fleet = createFleetCopy(api, saved?.fleet);
  const history = await openHistoryCopy(api, storage, saved?.history);

  let savedAt = -Infinity;
  let saving = Promise.resolve();
  let hasWarned = false;

  function warnOfStorage() {
    if (!hasWarned) publish({ toast: { text: CANNOT_SAVE } });
    hasWarned = true;
  }

  function save() {
    if (store.getState().now === null) return saving;
    savedAt = clock();
    const write = () => cache.save({ fleet: fleet.snapshot(), history: history.snapshot() });
    saving = saving.then(() => exclusive(write)).catch(warnOfStorage);
    return saving;
  }

  const { sync, idle } = createSyncRoutine({
    fleet,
    history,
    notify: createNotifier({ api, storage, gateway, clock, signal }),
    saveIfDue: () => Math.abs(clock() - savedAt) >= SAVE_EVERY && save(),
    gateway,
    exclusive,
    signal,
    publish,
    store,
  });

  function showFleet() {
    if (signal.aborted) return;
    const view = fleet.assess();
    publish(view);
    // The next sync sets it again, and reports a failure.
    Promise.allSettled([gateway.setBadge(badgeCount(view.assessments))]);
  }

  let lastEdit = Promise.resolve();

  /** Shows the change at once, and takes it back if the server does not accept it. */
  async function editAccess(ids, access, send) {
    const settle = fleet.beginEdit(ids, access);
    showFleet();
    // In order, so that two quick taps end as the second one says.
    lastEdit = lastEdit.then(send).then(
      () => true,
      (error) => {
        publish({ toast: { text: `Not saved. ${errorText(error)}` } });
        return false;
      },
    );
    const wasAccepted = await lastEdit;
    // A sync that is under way may still bring the old value.
    if (wasAccepted) await idle();
    settle(wasAccepted);
    showFleet();
    await sync();
  }

  return {
    credentials,
    api,
    storage,
    sync,
    save,
    initialState: () => ({ ...fleet.assess(), ...history.view() }),

    setAccess: (id, access) =>
      editAccess([id], access, () =>
        api.patch(`/machine-access/${encodeURIComponent(id)}`, access),
      ),
    setWatched: (machineIds, watched) =>
      editAccess(machineIds, { watched }, () =>
        api.patch('/machine-access', { watched, machineIds }),
      ),

    async loadAlerts(params) {
      const page = await history.loadPage(params);
      publish(history.view());
      return page;
    },
    async markRead(id) {
      const remembered = history.markRead(id).catch(warnOfStorage);
      publish(history.view());
      await Promise.all([remembered, sync()]);
    },

    async close() {
      closing.abort();
      await Promise.all([idle(), saving]);
    },
  };
}
