import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { fill: 'text', content: 'textInverse' },
  secondary: { fill: 'surface', content: 'text' },
  danger: { fill: 'danger', content: 'textInverse' },
  link: { content: 'accent' },
  dangerLink: { content: 'danger' },
};

/** A pill button. `variant` is a key of `COLORS_BY_VARIANT`. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { fill, content } = COLORS_BY_VARIANT[variant];
  const contentColor = isDisabled ? 'textDisabled' : content;
  const fillStyle = fill && { backgroundColor: colors[isDisabled ? 'border' : fill] };

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, (isCompact || !fill) && styles.compact, fillStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon source={icon} color={contentColor} />}
      <Text variant="rowTitle" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
