import { Linking, Platform } from 'react-native';

import { links } from './links';

const ADDRESS = 'Hôtel B&B (Spa) #2';
const ENCODED_ADDRESS = 'H%C3%B4tel%20B%26B%20%28Spa%29%20%232';
const PIN = { latitude: 50.4372, longitude: 5.9714 };

beforeEach(() => Linking.openURL.mockReset());

test.each([
  ['ios', { address: ADDRESS }, `https://maps.apple.com/?q=${ENCODED_ADDRESS}`],
  ['ios', { address: 'Spa', ...PIN }, 'https://maps.apple.com/?ll=50.437200,5.971400&q=Spa'],
  ['ios', PIN, 'https://maps.apple.com/?ll=50.437200,5.971400&q=50.437200,5.971400'],
  [
    'android',
    { address: ADDRESS, latitude: null, longitude: null },
    `geo:0,0?q=${ENCODED_ADDRESS}`,
  ],
  ['android', { address: 'Spa', ...PIN }, 'geo:50.437200,5.971400?q=50.437200,5.971400(Spa)'],
  [
    'android',
    { address: '', latitude: 0, longitude: 1e-7 },
    'geo:0.000000,0.000000?q=0.000000,0.000000',
  ],
])('on %s, %j opens %s', async (platform, location, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openMap(location);

  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

test('opens the browser on an Android phone without a map app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await links.openMap({ address: ADDRESS });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `https://www.google.com/maps/search/?api=1&query=${ENCODED_ADDRESS}`,
  );
});

test('rejects a location with neither an address nor a pin', async () => {
  await expect(links.openMap({ address: ' ' })).rejects.toThrow('requires an address');
});
