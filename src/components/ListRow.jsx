import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Switch, View } from 'react-native';
import { createStyleHook, radii, spacing, useColors, useIsLargeText } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row of a `ListGroup`. `badge` and `value` stand at the right, or under the title in large
 * text. A row with `onPress` has a chevron unless it is an action (`isAction`, or a `color`).
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  badge,
  value,
  trailing,
  color,
  isAction = Boolean(color),
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...touchableProps}>
      {icon ? <Icon source={icon} color={color} /> : leading}
      <View style={[styles.content, isLargeText && styles.stackedContent]}>
        <View style={isLargeText ? styles.stackedTitles : styles.titles}>
          <Text variant="control" color={color}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {badge}
        {value !== undefined && (
          <Text variant="caption" color="textMuted" style={!isLargeText && styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && !isAction && <Icon source={ChevronRight} color="textMuted" size={18} />}
    </Container>
  );
}

/** A `ListRow` that toggles a setting. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.busy, true: colors.accent }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}

/** The round tick of a control that has its own role and state. */
export function CheckMark({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.checkbox, isChecked && styles.checked]}>
      {isChecked && <Icon source={Check} color="textInverse" size={14} strokeWidth={3} />}
    </View>
  );
}

/** A `ListRow` that is ticked or not. `role` is `checkbox`, or `radio` for one choice of many. */
export function CheckRow({ isChecked, role = 'checkbox', ...rowProps }) {
  return (
    <ListRow
      isAction
      role={role}
      aria-checked={isChecked}
      leading={<CheckMark isChecked={isChecked} />}
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start', gap: spacing.xs },
  titles: { flex: 1 },
  stackedTitles: { alignSelf: 'stretch' },
  value: { maxWidth: '50%', textAlign: 'right' },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.textDisabled,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
