import { Pressable, StyleSheet, useColorScheme } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const PALETTES = {
  light: {
    land: '#ECEEE7',
    forest: '#CFE5C8',
    water: '#B5D7F2',
    road: '#FFFFFF',
    track: '#8A909C',
  },
  dark: { land: '#1F232B', forest: '#1E3128', water: '#172B40', road: '#3A404D', track: '#8A909C' },
};
const DEFAULT_COORDINATE = { latitude: 50.4372, longitude: 5.9714 };

/**
 * The `MapView` service: an imaginary circuit, drawn without tiles. A tap selects the current
 * coordinate, or DEFAULT_COORDINATE when there is none.
 */
export function FakeMapView({ latitude, longitude, onSelectCoordinate, style }) {
  const palette = PALETTES[useColorScheme()] ?? PALETTES.light;
  const hasPin = typeof latitude === 'number' && typeof longitude === 'number';

  return (
    <Pressable
      focusable={false}
      onPress={() => onSelectCoordinate?.(hasPin ? { latitude, longitude } : DEFAULT_COORDINATE)}
      style={[styles.map, style]}
      tabIndex={-1}
      testID="map"
    >
      <Svg
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
        viewBox="0 0 360 240"
        width="100%"
      >
        <Rect width={360} height={240} fill={palette.land} />
        <Path
          d="M0 0h130c-6 34-44 38-60 66S30 118 0 112zM360 84c-40-6-62 22-60 56s-38 50-30 100h90zM60 240c4-34 40-52 76-44s50 24 56 44z"
          fill={palette.forest}
        />
        <Path
          d="M226 0c6 26 30 44 62 42s50 10 72 22V44c-24-12-44-20-70-20S250 14 246 0z"
          fill={palette.water}
        />
        <Path
          d="M0 168c60-14 110 22 180 18s120-30 180-14M52 0c14 60-20 140 4 240M0 46c90 18 150-6 220 10s80 60 104 184M170 0l-8 52M52 120l44 6"
          fill="none"
          stroke={palette.road}
          strokeWidth={5}
        />
        <Path
          d="M112 150l104 8c22 2 44-2 46-16s-22-14-26-28 18-26 2-34-34 14-54 10-30-18-48-10-2 28-18 36-32 30-6 34z"
          fill="none"
          stroke={palette.track}
          strokeLinejoin="round"
          strokeWidth={5}
        />
        {hasPin && (
          <>
            <Path d="M180 134c-8-12-14-18-14-26a14 14 0 0 1 28 0c0 8-6 14-14 26z" fill="#E5383B" />
            <Circle cx={180} cy={108} r={5} fill="#FFFFFF" />
          </>
        )}
      </Svg>
    </Pressable>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
