import { act, configure, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { storeSignIn } from '../api/storeSignIn';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { FakeMapView } from '../fakes/FakeMapView';
import { createNodeServices } from '../fakes/nodeServices';
import { createMemoryServer } from '../memoryServer/createMemoryServer';

// Screens load on first use, and Jest transforms them at that moment when its cache is cold.
configure({ asyncUtilTimeout: 60_000 });

/**
 * Renders the whole app on real SQLite, the fakes and an in-memory server. With `account` (from
 * `createAccount(createMemoryServer())`) it starts signed in and syncs from that account's server.
 * Other options go to createNodeServices: `now`, `timeZone`, or a service to replace.
 */
export async function renderApp({
  account,
  backend = account?.backend ?? createMemoryServer(),
  ...serviceOptions
} = {}) {
  const services = createNodeServices({
    apiUrl: backend.apiUrl,
    fetch: backend.fetch,
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    ...serviceOptions,
  });
  if (account) {
    await storeSignIn(services, account);
  }
  // Sync and queries update the app at any moment, outside act(); tests wait with findBy queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} />);

  return {
    backend,
    services,
    setConnected: isConnected => act(async () => services.connectivity.setConnected(isConnected)),
  };
}
