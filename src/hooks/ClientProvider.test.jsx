import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { buildCreate } from '../../dev/api/changes.mjs';
import { createSyncedDevice, FORBIDDEN } from '../../dev/testing/sync/testDevice';
import { ClientProvider } from './ClientProvider';
import { useAuthActions } from './useAuthActions';
import { useAuthState } from './useAuthState';
import { useBlocks } from './useBlocks';
import { useEventDetail } from './useEventDetail';
import { useEvents } from './useEvents';
import { usePreferences } from './usePreferences';
import { useSaveChanges } from './useSaveChanges';
import { useSyncNotices } from './useSyncNotices';
import { useSyncNow } from './useSyncNow';
import { useSyncStatus } from './useSyncStatus';

const WAIT_OPTIONS = { timeout: 20_000 };

/** Renders `useSubject` on a device that has synced before, and waits for its first sync. */
async function renderWithClient(useSubject) {
  const context = await createSyncedDevice();
  const { services, client } = context.device;
  await client.close();
  const statements = [];
  const openConnection = services.sqlite.open;
  services.sqlite.open = async name => {
    const connection = await openConnection(name);
    const execute = (sql, params) => {
      statements.push(sql);
      return connection.execute(sql, params);
    };
    return { ...connection, execute };
  };
  const view = renderHook(
    props => ({
      subject: useSubject({ ...context, ...props }),
      saveChanges: useSaveChanges(),
      syncNow: useSyncNow(),
      hasSynced: useSyncStatus(status => status.hasSyncedThisLaunch),
    }),
    { wrapper: ({ children }) => <ClientProvider services={services}>{children}</ClientProvider> },
  );
  await waitFor(() => expect(view.result.current.hasSynced).toBe(true), WAIT_OPTIONS);
  return { ...context, ...view, services, statements };
}

const waitForSubject = (result, expected) =>
  waitFor(() => expect(result.current.subject).toMatchObject(expected), WAIT_OPTIONS);

afterEach(() => onlineManager.setOnline(true));

test('shows a saved row while offline', async () => {
  const { result, services } = await renderWithClient(() => useBlocks().data);
  act(() => services.connectivity.setConnected(false));
  onlineManager.setOnline(false);

  await act(() => result.current.saveChanges([buildCreate('personalBlock', { reason: 'family' })]));

  await waitForSubject(result, [{ reason: 'family', isQueued: true }]);
});

test('does not re-render the event list for a sync that changes nothing', async () => {
  const useSubject = jest.fn(() => useEvents().data);
  const { result } = await renderWithClient(useSubject);
  await waitForSubject(result, [{ name: '6 Hours of Spa' }]);
  useSubject.mockClear();

  await act(() => result.current.syncNow());

  expect(useSubject).not.toHaveBeenCalled();
});

test('does not read the events again after a block is saved and synced', async () => {
  const { result, statements } = await renderWithClient(() => useEvents().data);
  statements.length = 0;

  await act(() => result.current.saveChanges([buildCreate('personalBlock')]));
  await act(() => result.current.syncNow());

  expect(statements.filter(sql => sql.includes('crew_count'))).toEqual([]);
});

test('reports an open event as gone when a sync removes it', async () => {
  const { result, server, event } = await renderWithClient(
    context => useEventDetail(context.event.id).data,
  );
  server.removeScope(`event:${event.id}`);

  await act(() => result.current.syncNow());

  await waitFor(() => expect(result.current.subject).toBeNull(), WAIT_OPTIONS);
});

test('never shows an outdated event when it is opened again', async () => {
  const { result, rerender, server, event } = await renderWithClient(
    context => useEventDetail(context.isClosed ? null : context.event.id).data,
  );
  rerender({ isClosed: true });
  server.update('event', event.id, { name: 'Renamed' });
  await act(() => result.current.syncNow());

  rerender({ isClosed: false });

  expect(result.current.subject).toBeUndefined();
  await waitForSubject(result, { event: { name: 'Renamed' } });
});

test('passes a rejection to the notice listener', async () => {
  const listener = jest.fn();
  const { result, server } = await renderWithClient(() => useSyncNotices(listener));
  server.decideResult = () => FORBIDDEN;

  await act(() => result.current.saveChanges([buildCreate('event', { name: 'Track day' })]));
  await act(() => result.current.syncNow());

  expect(listener.mock.calls).toMatchObject([[{ entries: [{ title: 'Track day' }] }]]);
});

test('drops the cached rows on sign-out', async () => {
  const { result } = await renderWithClient(() => ({
    events: useEvents().data,
    status: useAuthState().status,
    signOut: useAuthActions().signOut,
  }));

  await act(() => result.current.subject.signOut());

  await waitForSubject(result, { status: 'signedOut', events: undefined });
});

test('stores the crash reporting preference and applies it', async () => {
  const { result, services } = await renderWithClient(usePreferences);

  await act(() => result.current.subject.setPreference('isCrashReportingEnabled', false));

  await waitForSubject(result, { preferences: { isCrashReportingEnabled: false } });
  expect(services.calls.setEnabled).toEqual([true, false]);
  expect(await services.settingsStorage.getItem('preferences')).toContain(
    '"isCrashReportingEnabled":false',
  );
});
