import { useEffect, useRef } from 'react';
import { useColorScheme } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const VENUE_SPAN = { latitudeDelta: 0.03, longitudeDelta: 0.03 };
const WORLD_REGION = { latitude: 30, longitude: 10, latitudeDelta: 100, longitudeDelta: 100 };

/** A map that selects a pin when it has `onSelectCoordinate`, and otherwise ignores touches. */
export function VenueMap({ latitude, longitude, onSelectCoordinate, provider, style }) {
  const mapRef = useRef(null);
  // True for the initial pin and for a tapped one, which are already in the visible region.
  const isPinVisibleRef = useRef(true);
  const colorScheme = useColorScheme();
  const hasPin = Number.isFinite(latitude) && Number.isFinite(longitude);
  const isSelectable = Boolean(onSelectCoordinate);

  useEffect(() => {
    if (hasPin && !isPinVisibleRef.current) {
      mapRef.current.animateToRegion({ latitude, longitude, ...VENUE_SPAN }, 0);
    }
    isPinVisibleRef.current = false;
  }, [hasPin, latitude, longitude]);

  function handlePress({ nativeEvent: { coordinate } }) {
    isPinVisibleRef.current = true;
    onSelectCoordinate({ latitude: coordinate.latitude, longitude: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={provider}
      style={style}
      initialRegion={hasPin ? { latitude, longitude, ...VENUE_SPAN } : WORLD_REGION}
      userInterfaceStyle={colorScheme === 'dark' ? 'dark' : 'light'}
      pointerEvents={isSelectable ? 'auto' : 'none'}
      scrollEnabled={isSelectable}
      zoomEnabled={isSelectable}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={isSelectable ? handlePress : undefined}
      // Google's map reports a tap on a labelled place, such as a circuit, as a separate event.
      onPoiClick={isSelectable ? handlePress : undefined}
    >
      {hasPin && <Marker coordinate={{ latitude, longitude }} />}
    </MapView>
  );
}
