import { badgeCount } from '../../rules/machines/assessment.js';
import { SECOND } from '../../rules/time/units.js';
import createApi from '../api/createApi.js';
import { statusOf } from '../api/errors.js';
import KINDS, { copyOf } from './edits/kinds.js';
import { adoptUnsentReads } from './format1.js';
import createNotifier from './notifier.js';
import openCopies from './openCopies.js';
import createOutbox from './outbox.js';
import createSyncRoutine from './syncRoutine.js';
import { tidyTray } from './tray.js';
import { openOutboxStorage, openUserStorage } from './userStorage.js';

// A live fleet changes every second, and 10,000 machines are worth writing only once a minute. The
// app also saves whenever it leaves the screen.
const saveInterval = (machines) => Math.max(10 * SECOND, 6 * machines);
const CACHE_NOT_SAVED =
  'This device is out of space, so the latest data will not be there offline.';
const EDIT_NOT_SAVED = 'This device is out of space. Keep the app open until your change is sent.';

/** Everything that belongs to one sign-in. Once closed, it publishes and writes nothing more. */
export default async function openSession({ credentials, services, state, onExpired }) {
  const { adapter, gateway, clock, exclusive, giveWay } = services;
  const { user } = credentials;
  const author = { id: user.id, name: user.name ?? user.email };
  const closing = new AbortController();
  const { signal } = closing;
  let isOpen = false;
  const publish = (fields) => isOpen && !signal.aborted && state.setState(fields);

  function connect() {
    const api = createApi({ ...credentials, adapter, signal });
    api.interceptors.response.use(undefined, (error) => {
      if (statusOf(error) === 401 && !signal.aborted) onExpired();
      throw error;
    });
    return api;
  }

  // The sync has an instance of its own, so that starting afresh spares a form or an export.
  const api = connect();
  const storage = openUserStorage(services.storage, user.id, signal);
  const copies = await openCopies({ api, storage, clock, giveWay });
  const { serverNow } = copies.fleet;
  const outbox = createOutbox({
    storage: openOutboxStorage(services.storage, user.id),
    api,
    now: serverNow,
    onChange: () => isOpen && showAll(),
    onDiskFull: () => publish({ toast: { text: EDIT_NOT_SAVED } }),
  });
  await Promise.allSettled([
    outbox.load().then(() => adoptUnsentReads(storage, (...edit) => outbox.add(...edit, author))),
  ]);

  const viewOf = (name) => copies.view(name, outbox.edits());
  const wholeView = () => ({
    ...viewOf('fleet'),
    ...viewOf('inbox'),
    ...viewOf('preferences'),
    edits: outbox.edits(),
  });
  const setBadge = () => gateway.setBadge(badgeCount(state.getState().assessments));

  function showAll() {
    if (signal.aborted) return;
    publish(wholeView());
    // The next sync sets it again, and reports a failure.
    Promise.allSettled([setBadge()]);
  }

  let savedAt = -Infinity;
  let saving = Promise.resolve();
  let hasWarned = false;
  let settledSinceSave = [];

  function warnOfStorage() {
    if (!hasWarned) publish({ toast: { text: CACHE_NOT_SAVED } });
    hasWarned = true;
  }

  function save() {
    if (state.getState().now === null) return saving;
    savedAt = clock();
    const settled = settledSinceSave;
    settledSinceSave = [];
    saving = saving
      .then(() => exclusive(copies.save))
      .catch(warnOfStorage)
      .then(() => signal.aborted || outbox.removeRows(settled))
      .catch(warnOfStorage);
    return saving;
  }

  const saveIfDue = () =>
    Math.abs(clock() - savedAt) >= saveInterval(state.getState().byId.size) && save();

  /** What the server accepted before a pull began is in its reply. */
  async function pull(name) {
    const held = outbox.edits().filter((e) => e.status === 'accepted' && copyOf(e) === name);
    const changedIds = await copies[name].pull();
    settledSinceSave.push(...held);
    if (held.length > 0) outbox.settle(held);
    else publish(viewOf(name));
    if (name === 'fleet' && changedIds.size > 0) publish({ changedIds });
  }

  const notify = createNotifier({ api, storage, gateway, clock, signal });
  const steps = {
    // Mostly nothing waits, and a browser grants the lock only after it has drawn the screen.
    edits: async () => (await outbox.nextToSend()) && exclusive(outbox.flush),
    async fleet() {
      await pull('fleet');
      // Before notifying: on Android, a badge of 0 also removes the app's notifications.
      await setBadge();
    },
    async notifications() {
      const permission = await gateway.permission();
      publish({ permission });
      publish({ nextCheck: { inMs: await exclusive(() => notify(permission)) } });
    },
    // A failure here only leaves an old notification until the next sync.
    tray: () => Promise.allSettled([tidyTray({ api, gateway })]),
    inbox: () => pull('inbox').then(saveIfDue),
    async preferences() {
      const before = copies.preferences.snapshot();
      await pull('preferences');
      if (copies.preferences.snapshot() !== before) await save();
    },
  };
  const routine = createSyncRoutine({ steps, api, signal, publish, state });

  /** Shows at once. Resolves when it is stored and has had its first chance to be sent. */
  async function edit(kind, given) {
    const fields = KINDS[kind].prepare ? KINDS[kind].prepare(given, state.getState()) : given;
    if (fields) await Promise.all([outbox.add(kind, fields, author), routine.sync()]);
  }

  isOpen = true;

  return {
    credentials,
    api: connect(),
    storage,
    serverNow,
    sync: routine.sync,
    syncAfresh: routine.syncAfresh,
    save,
    initialState: wholeView,
    edit,
    discard: outbox.discard,

    markRead: (id) => edit('markAlerts', { ids: [id], marks: { read: true } }),
    async loadAlerts(params) {
      await copies.inbox.loadPage(params);
      publish(viewOf('inbox'));
    },

    async close() {
      closing.abort();
      await Promise.all([routine.idle(), saving]);
    },
  };
}
