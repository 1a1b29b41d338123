import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { TeamDot } from './TeamDot';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_CHIP_WIDTH = 240;

/** With `isSelected` a filter or choice that shows its state; without it, a shortcut. */
export function Chip({ label, icon, teamColour, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_CHIP_WIDTH * fontScale, width - 2 * spacing.edge);
  const contentColor = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, { maxWidth }, isSelected && styles.selected]}>
        {teamColour && <TeamDot colour={teamColour} />}
        {icon && <Icon source={icon} color={contentColor} size={16} />}
        <Text variant="captionStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, out to the edges of a padded screen or sheet. */
export function ChipRow({ children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(colors => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.edge },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.edge },
}));
