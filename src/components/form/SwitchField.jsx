import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { SwitchRow } from '../ListRow';

/** Binds the boolean form value `name`. With `isInverted` the switch is on while it is false. */
export function SwitchField({ name, label, hint, isInverted = false }) {
  const { field } = useController({ name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={field.value !== isInverted}
      onChange={isOn => field.onChange(isOn !== isInverted)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
});
