import { Platform } from 'react-native';
import Config from 'react-native-config';

function getGoogleMapsApiKey() {
  return Platform.OS === 'ios'
    ? Config.GOOGLE_MAPS_IOS_API_KEY
    : Config.GOOGLE_MAPS_ANDROID_API_KEY;
}

function MapView(props) {
  // Required on first render, which keeps react-native-maps out of the start-up path.
  const { VenueMap } = require('./VenueMap');
  return <VenueMap {...props} provider={getGoogleMapsApiKey() ? 'google' : undefined} />;
}

/** Returns null on Android without a key, where mounting a map crashes. iOS uses Apple's map. */
export function getMapView() {
  return Platform.OS === 'ios' || getGoogleMapsApiKey() ? MapView : null;
}
