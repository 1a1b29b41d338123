import { Text as NativeText, StyleSheet } from 'react-native';
import { MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, typography, useColors } from '../theme';

/** `variant` is a key of `typography` and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
