import { useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, spacing, typography, useColors } from '../../theme';
import { ScrollToInputContext } from '../ContentScrollView';
import { useFieldStyles } from './useFieldStyles';

/** A text input in the field box, with optional `leading` and `trailing` elements. */
export function InputBox({ leading, trailing, isInvalid, onBlur, style, ...inputProps }) {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const scrollToFocusedInput = useContext(ScrollToInputContext);

  useEffect(() => {
    if (!isFocused || !scrollToFocusedInput) {
      return undefined;
    }
    // The scroll view shrinks when the keyboard opens, and iOS does not scroll it by itself.
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [isFocused, scrollToFocusedInput]);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View
      style={[
        fieldStyles.box,
        trailing && styles.withTrailing,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          { color: colors.text },
          !inputProps.value && styles.placeholder,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  withTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.control.fontSize,
    fontWeight: typography.control.fontWeight,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontWeight: typography.body.fontWeight },
  multiline: { minHeight: 88, fontWeight: typography.body.fontWeight, textAlignVertical: 'top' },
});
