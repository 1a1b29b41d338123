import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

/**
 * A field that shows `valueText`, or else `placeholder`, and opens a picker when pressed. While it
 * is empty, `requiredMessage` replaces `errorMessage`.
 */
export function PickerField({
  valueText,
  placeholder,
  errorMessage,
  requiredMessage = errorMessage,
  icon = ChevronDown,
  onPress,
  ...frameProps
}) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const shownText = valueText || placeholder;

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame
      errorMessage={errorMessage && (valueText ? errorMessage : requiredMessage)}
      {...frameProps}
    >
      <Touchable
        aria-label={t('common.fieldValue', { label: frameProps.label, value: shownText })}
        onPress={handlePress}
        style={[fieldStyles.box, Boolean(errorMessage) && fieldStyles.invalid]}
      >
        <Text
          variant={valueText ? 'control' : 'body'}
          color={valueText ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {shownText}
        </Text>
        {icon && <Icon source={icon} color="textMuted" size={18} />}
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm },
});
