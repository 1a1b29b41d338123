import { version } from '../../../package.json';
import { createFakeClock } from '../clock';
import { createConnectivityFetch, createFakeConnectivity } from '../connectivity';
import { FakeDateTimePicker } from '../FakeDateTimePicker';
import { FakeMapView } from '../FakeMapView';
import { createRecordingServices } from '../recordingServices';
import { createBrowserStorage } from './browserStorage';
import { showNotice } from './previewNotice';

function downloadFile({ fileName, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/**
 * The preview's services, except `sqlite`. The parameter is the emulated state that a test chose:
 * `{ clockOffsetMs, isOffline }`.
 */
export function createBrowserServices({ clockOffsetMs = 0, isOffline = false }) {
  const connectivity = createFakeConnectivity(navigator.onLine && !isOffline);
  window.addEventListener('online', () => connectivity.setConnected(true));
  window.addEventListener('offline', () => connectivity.setConnected(false));

  return {
    apiUrl: `${location.origin}/api`,
    appVersion: version,
    clock: createFakeClock({
      now: new Date(Date.now() + clockOffsetMs).toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
    connectivity,
    fetch: createConnectivityFetch(connectivity, window.fetch),
    secureStorage: createBrowserStorage('secure'),
    settingsStorage: createBrowserStorage('settings'),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    ...createRecordingServices({
      openMap: ({ address, latitude, longitude }) =>
        showNotice(`A phone opens its map app at:\n${address || `${latitude}, ${longitude}`}`),
      recordError: error => console.error(error),
      shareFile: downloadFile,
      shareText: ({ message }) => showNotice(`A phone opens its share sheet with:\n${message}`),
    }),
  };
}
