import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { SECOND } from '../../rules/time/units';
import { isServerFault, SERVER_FAULT } from '../api/errors';
import ClientContext from './ClientContext';
import createClient from './createClient';
import { deviceClient, deviceServices } from './deviceClient';
import keepLive from './keepLive';

// Figures cost the server far more than a sync does, and a live fleet changes every second.
const REFRESH_QUERIES_EVERY = 5 * SECOND;
const TOAST_LASTS = 7 * SECOND;

const createQueryClient = (store) =>
  new QueryClient({
    // The sync routine knows about the network and the foreground, and sets off the refetches.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        const isNews = query.state.errorUpdateCount <= 1 || query.state.data === undefined;
        if (isServerFault(error) && isNews) store.setState({ toast: { text: SERVER_FAULT } });
      },
    }),
  });

function refreshQueriesOnChange(store, queryClient) {
  let pause = null;
  let isDue = false;
  function refresh() {
    pause = isDue ? setTimeout(refresh, REFRESH_QUERIES_EVERY) : null;
    if (isDue) queryClient.invalidateQueries({ queryKey: ['server'] }, { cancelRefetch: false });
    isDue = false;
  }
  const unsubscribe = store.subscribe((state, before) => {
    const hasRecovered = before.error && !state.error;
    isDue ||= state.fleetVersion !== before.fleetVersion || hasRecovered;
    if (isDue && !pause) refresh();
  });
  return () => {
    unsubscribe();
    clearTimeout(pause);
  };
}

/** Stays live while the app runs, and starts afresh when it or the network comes back. */
function runSession({ store, services }, session) {
  const start = () => keepLive({ store, session, openEvents: services.openEvents });
  let stop = start();
  function restart() {
    stop();
    stop = start();
  }
  const appState = AppState.addEventListener('change', (state) =>
    state === 'active' ? restart() : session.save(),
  );
  const unsubscribe = store.subscribe((state, before) => {
    if (state.hasNetwork && !before.hasNetwork) restart();
  });
  return () => {
    appState.remove();
    unsubscribe();
    stop();
  };
}

export default function SyncProvider({ services, children }) {
  const [client] = useState(() =>
    services ? (services.client ?? createClient({ ...deviceServices, ...services })) : deviceClient,
  );
  const [queryClient] = useState(() => createQueryClient(client.store));
  const session = useStore(client.store, (state) => state.session);
  const toast = useStore(client.store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => client.store.setState({ toast: null }), TOAST_LASTS);
    return () => clearTimeout(timer);
  }, [client, toast]);

  useEffect(() => {
    const { store } = client;
    client.restore();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') client.restore();
    });
    const unwatch = client.services.watchNetwork((hasNetwork) => store.setState({ hasNetwork }));
    return () => {
      appState.remove();
      unwatch();
    };
  }, [client]);

  useEffect(() => {
    if (!session) return;
    // Where the system refuses, Settings shows that no background sync has run.
    Promise.allSettled([client.services.scheduleBackgroundSync()]);
    const stopSession = runSession(client, session);
    const stopRefreshing = refreshQueriesOnChange(client.store, queryClient);
    return () => {
      stopSession();
      stopRefreshing();
      queryClient.clear();
    };
  }, [client, queryClient, session]);

  return (
    <ClientContext.Provider value={client}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ClientContext.Provider>
  );
}

SyncProvider.propTypes = {
  /** Replaces some of the device's services (see createClient), or the whole `client`. */
  services: PropTypes.object,
  children: PropTypes.node,
};
