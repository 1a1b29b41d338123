import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createClient } from '../sync/createClient';
import { startScheduler } from '../sync/startScheduler';
import { ClientContext } from './ClientContext';
import { connectQueryCache } from './connectQueryCache';
import { createTimeStore } from './createTimeStore';
import { getPreferencesQuery } from './preferencesQuery';

// Queries read local storage and are refreshed by invalidation alone. Without
// `networkMode: 'always'` they would pause while the device is offline.
const QUERY_DEFAULTS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
  retry: false,
};

/** iOS reports `inactive` for system overlays, during which the app is still visible. */
function subscribeToForeground(listener) {
  return AppState.addEventListener('change', appState => listener(appState !== 'background'));
}

/** Provides the services, sign-in state, database and sync to every hook in this directory. */
export function ClientProvider({ services, children }) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  const [context] = useState(() => ({
    services,
    client: createClient({ services }),
    timeStore: createTimeStore(services.clock),
  }));
  const { client, timeStore } = context;
  const account = useSyncExternalStore(client.state.subscribe, client.getAccount);
  const [startError, setStartError] = useState(null);

  useEffect(() => {
    client.start().catch(setStartError);
    queryClient
      .fetchQuery(getPreferencesQuery(services))
      .then(preferences => services.crashReporter.setEnabled(preferences.isCrashReportingEnabled))
      .catch(setStartError);
    return () => {
      client.close();
    };
  }, [client, queryClient, services]);

  useEffect(() => {
    timeStore.setRunning(true);
    const subscription = subscribeToForeground(timeStore.setRunning);
    return () => {
      subscription.remove();
      timeStore.setRunning(false);
    };
  }, [timeStore]);

  useEffect(() => {
    if (!account) {
      return undefined;
    }
    const disconnectQueryCache = connectQueryCache(queryClient, account);
    const scheduler = startScheduler({ account, services });
    const subscription = subscribeToForeground(scheduler.setForeground);
    return () => {
      subscription.remove();
      scheduler.stop();
      disconnectQueryCache();
    };
  }, [account, queryClient, services]);

  if (startError) {
    throw startError;
  }
  return (
    <ClientContext.Provider value={context}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ClientContext.Provider>
  );
}
