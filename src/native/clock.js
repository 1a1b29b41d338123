import { getTimeZone } from 'react-native-localize';

export const clock = {
  getNow: () => Date.now(),
  // Hermes' Date and Intl keep the zone of the launch after the phone changes zone.
  getTimeZone,
};
