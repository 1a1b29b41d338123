import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createStyleHook, radii, spacing, useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * Binds the form value `name` to one of up to four tiles. `label` is read aloud only.
 *
 * @param {{ options: { value: string, label: string, icon: Function }[] }} props
 */
export function ChoiceField({ name, label, options, onPick }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const { field } = useController({ name });

  const handleSelect = value => {
    haptics.notifySelection();
    field.onChange(value);
    onPick?.(value);
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === field.value;
        const contentColor = isSelected ? 'textInverse' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handleSelect(option.value)}
            style={[styles.tile, isLargeText && styles.wideTile, isSelected && styles.selected]}
          >
            <Icon source={option.icon} color={contentColor} />
            <Text variant="captionStrong" color={contentColor}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '45%' },
  selected: { backgroundColor: colors.text },
}));
