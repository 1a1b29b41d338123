import { Platform } from 'react-native';

import { version } from '../../app.json';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { getApiUrl } from './apiUrl';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { haptics } from './haptics';
import { launchScreen } from './launchScreen';
import { links } from './links';
import { getMapView } from './mapView';
import { createSecureStorage } from './secureStorage';
import { settingsStorage } from './settingsStorage';
import { createSharing } from './sharing';
import { sqlite } from './sqlite';

/** Builds the `services` object of App from the phone's native modules. */
export function createNativeServices() {
  const apiUrl = getApiUrl();
  const crashReporter = createCrashReporter();

  return {
    apiUrl,
    appVersion: version,
    fetch: (...parameters) => fetch(...parameters),
    sqlite,
    secureStorage: createSecureStorage(settingsStorage),
    settingsStorage,
    connectivity: createConnectivity(),
    clock,
    crashReporter,
    sharing: createSharing(crashReporter),
    haptics,
    links,
    launchScreen,
    MapView: getMapView(),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
