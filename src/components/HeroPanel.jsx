import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createStyleHook, radii, spacing, ThemeProvider, useTeamColors } from '../theme';

/**
 * The near-black panel, lit from its top right in the team's colour. Its children take the hero
 * palette. `isAttachedToTop` squares the upper corners, for a panel that runs under the status bar.
 */
export function HeroPanel({ teamColour, isAttachedToTop, style, children }) {
  const styles = useStyles();
  const { glow } = useTeamColors(teamColour);
  const gradientId = useId();

  return (
    <View style={[styles.panel, isAttachedToTop && styles.attachedToTop, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId} cx="100%" cy="0%" fx="100%" fy="0%" r="80%">
              <Stop offset="0" stopColor={glow} stopOpacity={1} />
              <Stop offset="1" stopColor={glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeProvider scheme="hero">{children}</ThemeProvider>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    padding: spacing.edge,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
  attachedToTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
}));
