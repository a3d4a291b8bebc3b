import { createStore } from 'zustand/vanilla';
import createApi from '../api/createApi.js';
import openSession from './openSession.js';
import { wipeUserStorage } from './userStorage.js';

const SIGNED_OUT = {
  status: 'signedOut',
  session: null,
  justSignedIn: false,
  hasExpired: false,
  assessments: [],
  byId: new Map(),
  now: null,
  fleetVersion: 0,
  alerts: [],
  alertsEdition: 0,
  hasAlerts: false,
  unread: 0,
  heldBack: 0,
  isSyncing: false,
  isUnreachable: false,
  error: null,
  nextCheck: null,
  toast: null,
};

/**
 * The app without its screens: who is signed in, and all that they see, in one store. It knows the
 * device only through `services`, so plain Node can run it.
 *
 * - `storage`: AsyncStorage's multiGet, multiSet, multiRemove and getAllKeys
 * - `tokenStore`: read(), write(credentials) and clear(), for `{server, token, user}`
 * - `gateway`: deliver(alert, sound), setBadge(n), permission(), isShowing(id) and dismissAll()
 * - optional: an axios `adapter`, a `clock`, and `exclusive(task)` where processes share storage
 */
export default function createClient(given) {
  const services = { clock: Date.now, exclusive: (task) => task(), ...given };
  const { adapter, gateway, storage, tokenStore } = services;
  const store = createStore(() => ({
    ...SIGNED_OUT,
    status: 'loading',
    hasNetwork: true,
    permission: null,
  }));

  // Signing in and out take turns, so that one user's wipe cannot land on the next user's data.
  let turn = Promise.resolve();
  function inTurn(task) {
    const result = turn.then(task);
    turn = Promise.allSettled([result]);
    return result;
  }

  const wipeDevice = () =>
    Promise.allSettled([wipeUserStorage(storage), gateway.dismissAll(), gateway.setBadge(0)]);

  async function open(credentials, justSignedIn) {
    const onExpired = () => end(session, true);
    const session = await openSession({ credentials, services, store, onExpired });
    const state = { ...session.initialState(), status: 'signedIn', session, justSignedIn };
    store.setState({ ...SIGNED_OUT, ...state });
  }

  function end(session, hasExpired) {
    const closed = session.close();
    store.setState({ ...SIGNED_OUT, hasExpired });
    return inTurn(async () => {
      // Another browser tab may have signed in since, and what is stored is then its own.
      const stored = await tokenStore.read().catch(() => null);
      if (stored && stored.token !== session.credentials.token) return open(stored, false);
      await Promise.allSettled([tokenStore.clear(), closed]);
      await wipeDevice();
    });
  }

  /** Picks up the stored session, if there is one and none is open. Safe to call at any time. */
  const restore = () =>
    inTurn(async () => {
      if (store.getState().session) return;
      // A locked phone may refuse. That is no sign-out: nothing is wiped, and a later call works.
      const [{ status, value: credentials }] = await Promise.allSettled([tokenStore.read()]);
      if (credentials) return open(credentials, false);
      store.setState({ status: 'signedOut' });
      // The app may have died in the middle of a sign-out.
      if (status === 'fulfilled') await wipeDevice();
    });

  return {
    store,
    services,
    restore,

    /** Trades `{email, password}` or `{email, code}` for credentials, to be given to `signIn`. */
    async authenticate(server, proof) {
      const { data } = await createApi({ server, adapter }).post('/sessions', proof);
      return { server, token: data.token, user: data.user };
    },

    signIn: (credentials) =>
      inTurn(async () => {
        await wipeDevice();
        await tokenStore.write(credentials);
        await open(credentials, true);
      }),

    async signOut() {
      const { session } = store.getState();
      if (!session) return;
      // The device forgets the user whether or not the server can be told.
      const told = createApi({ ...session.credentials, adapter }).delete('/sessions/current');
      await Promise.allSettled([end(session, false), told]);
    },
  };
}
