import { createStore } from 'zustand/vanilla';
import createApi from '../api/createApi.js';
import openSession from './openSession.js';
import randomId from './randomId.js';
import createSignOuts from './signOuts.js';
import takeTurns from './takeTurns.js';
import { wipeUserStorage } from './userStorage.js';

const STILL_SENDING = 'Signed out. Your last changes are sent as soon as the server answers.';

const SIGNED_OUT = {
  status: 'signedOut',
  session: null,
  justSignedIn: false,
  hasExpired: false,
  assessments: [],
  byId: new Map(),
  now: null,
  changedIds: new Set(),
  alerts: [],
  hasAlerts: false,
  unread: 0,
  heldBack: 0,
  preferences: null,
  edits: [],
  isSyncing: false,
  isConfirmed: false,
  isFailing: false,
  isUnreachable: false,
  error: null,
  nextCheck: null,
  toast: null,
};

/**
 * The app without its screens: who is signed in, and all that they see, in one `state`. It knows the
 * device only through `services`, so plain Node can run it.
 *
 * - `storage`: AsyncStorage's multiGet, multiSet, multiRemove and getAllKeys
 * - `tokenStore`: read(), write(credentials) and clear(), for `{server, token, user}`
 * - `endedSessions` and `installation`: two more secrets, with the same three functions
 * - `gateway`: deliver(alert, sound), setBadge(n), permission(), isShowing(id) and dismissAll()
 * - optional: an axios `adapter`, a `clock`, `exclusive(task)` where processes share storage, and
 *   `giveWay()`, which lets the screen draw in the middle of long work
 */
export default function createClient(given) {
  const services = { clock: Date.now, exclusive: (task) => task(), giveWay() {}, ...given };
  const { adapter, gateway, installation, storage, tokenStore } = services;
  const state = createStore(() => ({
    ...SIGNED_OUT,
    status: 'loading',
    hasNetwork: true,
    networkChanges: 0,
    permission: null,
  }));

  // Signing in and out take turns, so that one user's wipe cannot land on the next user's data.
  const inTurn = takeTurns();
  const signOuts = createSignOuts(
    services,
    (userId) => state.getState().session?.credentials.user.id === userId,
  );

  const wipeDevice = () =>
    Promise.allSettled([wipeUserStorage(storage), gateway.dismissAll(), gateway.setBadge(0)]);

  async function open(credentials, justSignedIn) {
    const onExpired = () => end(session, true);
    const session = await openSession({ credentials, services, state, onExpired });
    const view = session.initialState();
    state.setState({ ...SIGNED_OUT, ...view, status: 'signedIn', session, justSignedIn });
  }

  function end(session, hasExpired) {
    const closed = session.close();
    state.setState({ ...SIGNED_OUT, hasExpired });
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
      if (state.getState().session) return;
      // A locked phone may refuse. That is no sign-out: nothing is wiped, and a later call works.
      const [{ status, value: credentials }] = await Promise.allSettled([tokenStore.read()]);
      if (credentials) return open(credentials, false);
      state.setState({ status: 'signedOut' });
      // The app may have died in the middle of a sign-out.
      if (status === 'fulfilled') await wipeDevice();
    });

  /** It outlives sign-outs, so that signing in again does not make a new device to the server. */
  async function installationId() {
    const id = (await installation.read()) ?? randomId() + randomId();
    await installation.write(id);
    return id;
  }

  return {
    state,
    services,
    restore,
    sendSignOuts: signOuts.sendAll,

    /** For every change of network, such as from Wi-Fi to mobile data. */
    noteNetwork: (hasNetwork) =>
      state.setState(({ networkChanges }) => ({ hasNetwork, networkChanges: networkChanges + 1 })),

    /** Trades `{email, password}` or `{email, code}` for credentials, to be given to `signIn`. */
    async authenticate(server, proof) {
      const body = { ...proof, installationId: await installationId() };
      const { data } = await createApi({ server, adapter }).post('/sessions', body);
      return { server, token: data.token, user: data.user };
    },

    signIn: (credentials) =>
      inTurn(async () => {
        await wipeDevice();
        await tokenStore.write(credentials);
        await open(credentials, true);
      }),

    async signOut() {
      const { session, edits } = state.getState();
      if (!session) return;
      // The device forgets the user whether or not the server can be told.
      const steps = [signOuts.add(session.credentials), end(session, false)];
      const hasUnsent = edits.some(({ status }) => status === 'waiting');
      if (hasUnsent) state.setState({ toast: { text: STILL_SENDING } });
      await Promise.allSettled(steps);
    },
  };
}
