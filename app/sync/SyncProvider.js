import { QueryClientProvider } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { SECOND } from '../../rules/time/units';
import ClientContext from './ClientContext';
import createClient from './createClient';
import { deviceClient, deviceServices } from './deviceClient';
import keepLive from './keepLive';
import { createQueryClient, refreshQueriesOnChange } from './queries';

const TOAST_LASTS = 7 * SECOND;
const RETRY_SIGN_OUTS_EVERY = 10 * SECOND;

/** Stays live while the app runs, and starts afresh when it or the network comes back. */
function runSession({ state, services }, session) {
  const start = () => keepLive({ state, session, openEvents: services.openEvents });
  let stop = start();
  function restart() {
    stop();
    stop = start();
  }
  const appState = AppState.addEventListener('change', (status) =>
    status === 'active' ? restart() : session.save(),
  );
  const unsubscribe = state.subscribe(({ hasNetwork, networkChanges }, before) => {
    if (hasNetwork && networkChanges !== before.networkChanges) restart();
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
  const [queryClient] = useState(() => createQueryClient(client.state));
  const session = useStore(client.state, (state) => state.session);
  const toast = useStore(client.state, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => client.state.setState({ toast: null }), TOAST_LASTS);
    return () => clearTimeout(timer);
  }, [client, toast]);

  useEffect(() => {
    client.restore();
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'active') client.restore();
    });
    const unwatch = client.services.watchNetwork((hasNetwork) => {
      client.noteNetwork(hasNetwork);
      if (hasNetwork) client.sendSignOuts();
    });
    const retry = setInterval(client.sendSignOuts, RETRY_SIGN_OUTS_EVERY);
    return () => {
      clearInterval(retry);
      appState.remove();
      unwatch();
    };
  }, [client]);

  useEffect(() => {
    if (!session) return;
    // Where the system refuses, Settings shows that no background sync has run.
    Promise.allSettled([client.services.scheduleBackgroundSync()]);
    const stopSession = runSession(client, session);
    const stopRefreshing = refreshQueriesOnChange(client.state, queryClient);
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
