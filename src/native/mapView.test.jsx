import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';

import { getMapView } from './mapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: props => <View testID="marker" {...props} />,
  };
});

const SPA = { latitude: 50.4372, longitude: 5.9714 };
const NO_PIN = { latitude: null, longitude: null };

function getMapViewForBuild({ platform = 'android', apiKey = 'key' } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  Config[`GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`] = apiKey;
  return getMapView();
}

beforeEach(() => mockAnimateToRegion.mockClear());

test('offers no map on Android without a key', () => {
  expect(getMapViewForBuild({ apiKey: '' })).toBeNull();
});

test.each([
  ['key', 'google'],
  ['', undefined],
])('on iOS with the key %p uses the provider %p', (apiKey, expectedProvider) => {
  const MapView = getMapViewForBuild({ platform: 'ios', apiKey });

  render(<MapView {...SPA} />);

  expect(screen.getByTestId('map').props.provider).toBe(expectedProvider);
});

test('shows the pin without moving the map, which has no size on mount', () => {
  const MapView = getMapViewForBuild();

  render(<MapView {...SPA} />);

  expect(screen.getByTestId('marker').props.coordinate).toEqual(SPA);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('moves to a pasted pin', () => {
  const MapView = getMapViewForBuild();
  render(<MapView {...NO_PIN} />);

  screen.rerender(<MapView {...SPA} />);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining(SPA), 0);
});

test.each(['press', 'poiClick'])('selects a pin on %s and keeps the zoom', eventName => {
  const MapView = getMapViewForBuild();
  const onSelectCoordinate = jest.fn();
  render(<MapView {...NO_PIN} onSelectCoordinate={onSelectCoordinate} />);

  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent: { coordinate: SPA } });
  screen.rerender(<MapView {...SPA} onSelectCoordinate={onSelectCoordinate} />);

  expect(onSelectCoordinate).toHaveBeenCalledWith(SPA);
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});
