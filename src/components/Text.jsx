import { Text as NativeText, StyleSheet } from 'react-native';
import { createStyleHook, MAX_FONT_SCALE, MAX_FONT_SCALE_BY_VARIANT, typography } from '../theme';

/** `variant` is a key of `typography` and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[styles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);

const useColorStyles = createStyleHook(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
